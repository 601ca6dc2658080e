import { MAX_NOTE_HTML_LENGTH } from '@primed/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Files from 'lucide-react-native/icons/files';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { showErrorToast } from '../../../components/toasts';
import { SPACING } from '../../../constants/layout';
import { findRejectionCode, updateNote } from '../../../database/notes';
import { useLocalMutation } from '../../../hooks/useLocalMutation';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { NoteSession } from '../../../services/notes/noteSession';

type Notice = ComponentProps<typeof Banner>;

/** Shows the most urgent fact about the saving and syncing of the open note, if there is one. */
export function NoteNotice({ session }: { session: NoteSession }): ReactNode {
  const { t } = useTranslation();
  const { noteId } = session;
  const { draft, saveErrorCode, remoteChange } = useStore(session.store);
  const update = useLocalMutation(updateNote);
  const { data: rejectionCode } = useLocalQuery({
    key: ['noteRejectionCode', noteId],
    tables: ['sync_states'],
    read: (reader) => findRejectionCode(reader, noteId),
  });

  function getSaveNotice(): Notice | null {
    if (!saveErrorCode) return null;
    const appearance = { icon: TriangleAlert, tone: 'error' } as const;
    if (saveErrorCode === 'limit_exceeded')
      return { ...appearance, message: t('notes.notices.tooLongToSave') };
    const action = { label: t('common.retry'), onPress: session.saveEdits };
    return { ...appearance, message: t(`errors.${saveErrorCode}`), action };
  }

  function getSyncNotice(): Notice | null {
    if ((draft.html?.length ?? 0) > MAX_NOTE_HTML_LENGTH)
      return { icon: CloudAlert, message: t('notes.notices.tooLongToSync') };
    if (!rejectionCode) return null;
    return {
      icon: CloudAlert,
      tone: 'error',
      message: t('notes.notices.rejected', { reason: t(`errors.${rejectionCode}`) }),
      action: { label: t('common.retry'), onPress: () => update.mutate({ id: noteId }) },
    };
  }

  function getRemoteChangeNotice(): Notice | null {
    if (!remoteChange) return null;
    const notice = { icon: RefreshCw, message: t(`notes.notices.${remoteChange}`) };
    switch (remoteChange) {
      case 'replaced':
        return {
          ...notice,
          action: {
            label: t('notes.notices.showLatest'),
            onPress: () => session.reloadNote().catch(showErrorToast),
          },
        };
      case 'deleted':
        return {
          ...notice,
          action: {
            label: t('notes.notices.restore'),
            onPress: () => session.restoreNote().catch(showErrorToast),
          },
        };
      default:
        return { ...notice, tone: 'accent', onDismiss: session.dismissRemoteChange };
    }
  }

  function getConflictCopyNotice(): Notice | null {
    if (!draft.isConflictCopy) return null;
    return {
      icon: Files,
      message: t('notes.notices.conflictCopy'),
      action: {
        label: t('notes.notices.keepCopy'),
        onPress: () => update.mutate({ id: noteId, isConflictCopy: false }),
      },
    };
  }

  const notice = getSaveNotice() ?? getSyncNotice() ?? getRemoteChangeNotice() ?? getConflictCopyNotice();
  return notice && <Banner {...notice} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs } });
