import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showToast } from '../../components/toasts';
import { checkStep, uncheckStep } from '../../database/checklistRuns';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { t } from '../../localization/i18n';
import { playSelectionHaptic, playSuccessHaptic } from '../../services/haptics';
import type { StepStatus } from './RunStepRow';

export type StepToggle = (stepIndex: number, status: StepStatus) => void;

/** Returns a stable function that checks the next step, unchecks the last checked one, and refuses any other. */
export function useStepToggle(runId: string, stepCount: number): StepToggle {
  const { mutate: saveCheck } = useLocalMutation(checkStep);
  const { mutate: deleteCheck } = useLocalMutation(uncheckStep);
  return useCallback(
    (stepIndex, status) => {
      if (status === 'next') {
        const onSuccess = stepIndex === stepCount - 1 ? announceCompletion : playSelectionHaptic;
        saveCheck({ runId, stepIndex }, { onSuccess });
      } else if (status === 'lastChecked') {
        deleteCheck({ runId, stepIndex }, { onSuccess: playSelectionHaptic });
      } else {
        showToast(t(`sharedItem.checklist.${status === 'checked' ? 'undoInOrder' : 'outOfOrder'}`), 'info');
      }
    },
    [runId, stepCount, saveCheck, deleteCheck],
  );
}

function announceCompletion(): void {
  playSuccessHaptic();
  AccessibilityInfo.announceForAccessibility(t('sharedItem.checklist.complete'));
}
