import type { FolderNode, FolderTree } from '@primed/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState, NoResults } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { QueryView } from '../../components/QueryView';
import { SPACING } from '../../constants/layout';
import { listNotes, searchNotes } from '../../database/notesList';
import { usePagedLocalQuery } from '../../hooks/usePagedLocalQuery';
import { NoteList } from './NoteList';
import { useNoteCreation } from './useNoteCreation';

interface FolderContentsProps {
  tree: FolderTree;
  /** Undefined for the root. */
  folder?: FolderNode;
  /** When not empty, the matching notes of all folders are shown instead. */
  searchText?: string;
}

/** The body of the Notes and Folder screens: the list, its empty states and the create button. */
export function FolderContents({ tree, folder, searchText = '' }: FolderContentsProps): ReactNode {
  const { t } = useTranslation();
  const { openNewNote, showCreationSheet, documentPicker } = useNoteCreation(folder);
  const folderId = folder?.id ?? null;
  const { query, loadNextPage } = usePagedLocalQuery({
    key: ['notes', folderId, searchText],
    tables: ['notes', 'folders', 'sync_states'],
    readPage: (reader, page) =>
      searchText ? searchNotes(reader, searchText, page) : listNotes(reader, folderId, page),
  });

  const hasNestedNotes = (folder?.children ?? tree.roots).some((node) => node.noteCount > 0);
  const emptyFolderState = query.isPlaceholderData ? null : (
    <EmptyState
      icon={folder ? FolderOpen : NotebookPen}
      title={t(hasNestedNotes ? 'notes.empty.nestedTitle' : 'notes.empty.title')}
      hint={t(folder ? 'notes.empty.folderHint' : 'notes.empty.hint')}
    >
      <Button icon={SquarePen} label={t('notes.empty.action')} onPress={openNewNote} />
    </EmptyState>
  );
  const emptyState = searchText ? <NoResults /> : emptyFolderState;
  const banner = documentPicker.isProcessing ? (
    <Banner icon={FileUp} tone="accent" message={t('notes.create.processing')} />
  ) : (
    documentPicker.banner
  );

  return (
    <>
      {banner ? <View style={styles.banner}>{banner}</View> : null}
      <QueryView query={query}>
        {(notes) => (
          <NoteList
            tree={tree}
            folder={folder}
            notes={notes}
            searchText={searchText}
            emptyState={emptyState}
            onEndReached={loadNextPage}
          />
        )}
      </QueryView>
      {!searchText && <FloatingButton label={t('notes.create.label')} onPress={showCreationSheet} />}
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm } });
