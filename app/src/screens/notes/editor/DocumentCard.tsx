import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SPACING } from '../../../constants/layout';
import { useAppNavigation } from '../../../navigation/screenParams';
import type { NoteSession } from '../../../services/notes/noteSession';
import { formatFileDetails, getNoteIcon } from '../noteLabels';
import { openDocument } from '../openDocument';

/** Replaces the body when the open note is a document. */
export function DocumentCard({ session }: { session: NoteSession }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const note = useStore(session.store, (state) => state.draft);
  return (
    <RowGroup style={styles.card}>
      <ListRow
        icon={getNoteIcon(note)}
        title={t('notes.editor.openDocument')}
        subtitle={formatFileDetails(note)}
        onPress={() => openDocument(navigation, note)}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ card: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm } });
