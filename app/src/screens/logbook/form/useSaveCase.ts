import type { CaseFields } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/toasts';
import { saveRecords, type LocalRecord } from '../../../database/records';
import { useLocalMutation } from '../../../hooks/useLocalMutation';
import { formatFullDate, toLocalDate } from '../../../localization/formatters';
import { playSuccessHaptic } from '../../../services/haptics';
import { publishSavedCase } from '../savedCaseStore';

interface CaseSaving {
  saveCase(fields: CaseFields): void;
  /** Stays true after a successful save, while the form closes. */
  isSaving: boolean;
}

/** Replaces the fields of `editedCase`, or creates a case if there is none. */
export function useSaveCase(editedCase: LocalRecord<'case'> | undefined, onSaved: () => void): CaseSaving {
  const { t } = useTranslation();
  // The id is fixed when the form opens, so a repeated submission writes the same record.
  const [caseId] = useState(() => editedCase?.id ?? randomUUID());
  const mutation = useLocalMutation((transaction, fields: CaseFields) => {
    const createdAt = editedCase?.data.createdAt ?? new Date(transaction.startTime).toISOString();
    return saveRecords(transaction, 'case', [{ id: caseId, data: { ...fields, createdAt } }]);
  });

  function handleSuccess({ date }: CaseFields): void {
    playSuccessHaptic();
    showToast(
      date === toLocalDate()
        ? t('logbook.form.saved')
        : t('logbook.form.savedOnDate', { date: formatFullDate(date) }),
    );
    publishSavedCase({ caseId, isNew: !editedCase });
    onSaved();
  }

  return {
    saveCase: (fields) => mutation.mutate(fields, { onSuccess: () => handleSuccess(fields) }),
    isSaving: mutation.isPending || mutation.isSuccess,
  };
}
