import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RowAction } from '../../components/SwipeableRow';
import { showToast } from '../../components/toasts';
import { deleteRecords, type LocalRecord } from '../../database/records';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { formatFullDate } from '../../localization/formatters';
import { confirmAction } from '../../store/overlayStore';
import { formatCaseTitle } from './caseText';

interface CaseActionHandlers {
  onDuplicate(caseId: string): void;
  onDeleted?(): void;
}

/** Returns a function that lists the Duplicate and Delete actions of a saved case. */
export function useCaseActions({
  onDuplicate,
  onDeleted,
}: CaseActionHandlers): (record: LocalRecord<'case'>) => RowAction[] {
  const { t } = useTranslation();
  const deletion = useLocalMutation((transaction, caseId: string) =>
    deleteRecords(transaction, 'case', [caseId]),
  );

  async function confirmDeletion({ id, data }: LocalRecord<'case'>): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('logbook.actions.deleteTitle'),
      message: t('logbook.actions.deleteMessage', {
        title: formatCaseTitle(data),
        date: formatFullDate(data.date),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(id, {
      onSuccess() {
        showToast(t('logbook.actions.deleted'));
        onDeleted?.();
      },
    });
  }

  return (record) => [
    {
      icon: Copy,
      label: t('logbook.actions.duplicate'),
      description: t('logbook.actions.duplicateDescription'),
      onPress: () => onDuplicate(record.id),
    },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: () => confirmDeletion(record) },
  ];
}
