import type { CaseFields } from '@primed/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/Screen';
import { importCases } from '../../database/importCases';
import { playSuccessHaptic } from '../../services/haptics';
import { useAccount } from '../../store/AuthContext';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { revertStep } from './importDraft';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { PreviewStep } from './PreviewStep';
import { QuestionsStep } from './QuestionsStep';
import { StageProgress } from './StageProgress';
import { useImportDraft } from './useImportDraft';
import { waitForPaint } from './waitForPaint';

export function CaseImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { draft, fileError, isBusy, setDraft, pickFile, confirmDraft } = useImportDraft();
  const [writtenFraction, setWrittenFraction] = useState(0);
  const importMutation = useMutation({
    async mutationFn(cases: CaseFields[]) {
      await waitForPaint();
      return database.runTransaction((transaction) =>
        importCases(transaction, cases, { createId: randomUUID, onProgress: setWrittenFraction }),
      );
    },
    onMutate: () => setWrittenFraction(0),
    onSuccess: playSuccessHaptic,
    meta: { isErrorShownInline: true },
  });
  const step = draft?.step ?? 'file';
  const isUnfinished = draft !== null && !importMutation.isSuccess;
  const isSubmitted = importMutation.isPending || importMutation.isSuccess;

  // The header's button, the iOS gesture and Android's back button all return to the previous step.
  usePreventRemove(isUnfinished, () => {
    if (!draft || isBusy || importMutation.isPending) return;
    importMutation.reset();
    setDraft(revertStep(draft));
  });

  function renderStep(): ReactNode {
    if (!draft) return <FileStep fileError={fileError} isBusy={isBusy} onPickFile={pickFile} />;

    const { preview } = draft;
    const stepProps = { draft, isBusy, onChange: setDraft, onConfirm: () => confirmDraft(draft) };
    if (step === 'questions') return <QuestionsStep {...stepProps} />;
    if (step === 'columns' || !preview) return <ColumnsStep {...stepProps} />;

    if (importMutation.isPending) return <ImportProgress fraction={writtenFraction} />;
    if (importMutation.isSuccess)
      return <ImportResult preview={preview} importedCount={importMutation.data} />;
    return (
      <PreviewStep
        preview={preview}
        importError={importMutation.error}
        onImport={() => importMutation.mutate(preview.validCases)}
        onRestart={() => setDraft(null)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('caseImport.title')} backIcon={isUnfinished ? 'back' : 'close'} />
      {!isSubmitted && <StageProgress stage={step === 'questions' ? 'columns' : step} />}
      {renderStep()}
    </Screen>
  );
}
