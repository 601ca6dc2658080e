import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SwipeableRow, type RowAction } from '../../components/SwipeableRow';
import { SyncStatusIcon } from '../../components/SyncStatusIcon';
import { SPACING } from '../../constants/layout';
import type { NoteSummary } from '../../database/notesList';
import { formatRelativeDate, joinDetails } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { useUploadProgress } from '../files/useUploadProgress';
import { formatFileDetails, formatNoteTitle, getNoteIcon } from './noteLabels';
import { openDocument } from './openDocument';

interface NoteRowProps {
  note: NoteSummary;
  actions: RowAction[];
  searchText: string;
  /** Shown in place of the date, for a search result from a folder. */
  folderName?: string;
}

export function NoteRow({ note, actions, searchText, folderName }: NoteRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadedFraction = useUploadProgress(note.fileUrl);
  const title = formatNoteTitle(note);
  const subtitle =
    uploadedFraction === undefined
      ? joinDetails([
          note.syncStatus === 'rejected' && t('common.syncRejected'),
          note.isConflictCopy && t('notes.conflictCopy'),
          folderName ?? formatRelativeDate(note.updatedAt),
          formatFileDetails(note),
          note.snippet,
        ])
      : t('notes.uploadProgress', { percent: Math.round(uploadedFraction * 100) });

  function openItem(): void {
    // The editor screen gives the reason for a rejection and offers Retry, for a document too.
    if (note.kind === 'document' && note.syncStatus !== 'rejected') openDocument(navigation, note);
    else navigation.navigate('NoteEditor', { noteId: note.id });
  }

  return (
    <SwipeableRow itemId={note.id} title={title} actions={actions} onPress={openItem}>
      {(pressProps) => (
        <>
          <ListRow
            {...pressProps}
            title={title}
            subtitle={subtitle}
            subtitleLineCount={searchText ? 2 : 1}
            searchText={searchText}
            leading={
              note.isConflictCopy ? (
                <IconTile icon={Files} tone="warning" />
              ) : (
                <IconTile icon={getNoteIcon(note)} />
              )
            }
            trailing={
              <View style={styles.trailing}>
                <SyncStatusIcon status={note.syncStatus} />
                <Icon icon={ChevronRight} size={18} />
              </View>
            }
          />
          {uploadedFraction !== undefined && (
            <View style={styles.progress}>
              <ProgressBar fraction={uploadedFraction} label={t('notes.uploading')} />
            </View>
          )}
        </>
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  progress: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
