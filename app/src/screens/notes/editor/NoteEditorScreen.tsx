import type { ReactNode } from 'react';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { BLANK_NOTE } from '../../../database/notes';
import { findRecord } from '../../../database/records';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { ScreenProps } from '../../../navigation/screenParams';
import { NoteEditor } from './NoteEditor';

/** Edits the note `noteId`. If there is none, the first edit creates it in `folderId`. */
export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
  const { noteId, folderId = null } = route.params;
  // Read once per route: the editor's session follows later changes.
  const query = useLocalQuery({
    key: ['initialNote', route.key, noteId],
    tables: [],
    read: (reader) => findRecord(reader, 'note', noteId),
  });
  return (
    <Screen>
      {query.data === undefined && <ScreenHeader title={null} />}
      <QueryView query={query}>
        {(record) => (
          <NoteEditor
            key={noteId}
            noteId={noteId}
            note={record?.data ?? { ...BLANK_NOTE, folderId }}
            isNew={!record}
          />
        )}
      </QueryView>
    </Screen>
  );
}
