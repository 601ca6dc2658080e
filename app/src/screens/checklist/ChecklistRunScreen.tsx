import { useKeepAwake } from 'expo-keep-awake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { showToast } from '../../components/toasts';
import { checkStep, uncheckStep, type ChecklistRun } from '../../database/checklistRuns';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenParams';
import { playSelectionHaptic, playSuccessHaptic } from '../../services/haptics';
import { formatRecentTime } from '../sharedItem/itemText';
import { MissingItem } from '../sharedItem/MissingItem';
import { ScreenFooter } from '../sharedItem/ScreenFooter';
import { LocalOnlyNote } from './LocalOnlyNote';
import { RunProgress } from './RunProgress';
import { RunStepRow } from './RunStepRow';
import { useRun } from './useChecklistRuns';
import { useStepScrolling } from './useStepScrolling';

export function ChecklistRunScreen({ route }: ScreenProps<'ChecklistRun'>): ReactNode {
  const { t } = useTranslation();
  const { runId } = route.params;
  const query = useRun(runId);
  const uncheck = useLocalMutation(uncheckStep);
  const checkedCount = query.data?.checkTimes.length ?? 0;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function undoLastCheck(): void {
    playSelectionHaptic();
    uncheck.mutate({ runId, stepIndex: checkedCount - 1 });
  }

  return (
    <Screen>
      <Header backIcon="close" title={query.data?.title}>
        <IconButton
          icon={RotateCcw}
          label={t('sharedItem.checklist.undo')}
          isDisabled={checkedCount === 0}
          onPress={undoLastCheck}
        />
      </Header>
      <QueryView query={query}>
        {(run) => (run ? <ActiveRun run={run} onUndo={undoLastCheck} /> : <MissingItem />)}
      </QueryView>
    </Screen>
  );
}

function ActiveRun({ run, onUndo }: { run: ChecklistRun; onUndo(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const check = useLocalMutation(checkStep);
  const nextIndex = run.checkTimes.length;
  const lastIndex = run.stepTexts.length - 1;
  const { scrollViewProps, recordStepLayout } = useStepScrolling(Math.min(nextIndex, lastIndex));

  function announceCompletion(): void {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(t('sharedItem.checklist.complete'));
  }

  function handleStepPress(stepIndex: number): void {
    if (stepIndex === nextIndex) {
      const onSuccess = stepIndex === lastIndex ? announceCompletion : playSelectionHaptic;
      check.mutate({ runId: run.id, stepIndex }, { onSuccess });
    } else if (stepIndex === nextIndex - 1) {
      onUndo();
    } else if (stepIndex < nextIndex) {
      showToast(t('sharedItem.checklist.undoInOrder'), 'info');
    } else {
      showToast(t('sharedItem.checklist.outOfOrder'), 'info');
    }
  }

  return (
    <>
      <RunProgress run={run} />
      <ScreenScrollView {...scrollViewProps}>
        <RowGroup>
          {run.stepTexts.map((text, stepIndex) => (
            <RunStepRow
              key={stepIndex}
              text={text}
              isChecked={stepIndex < nextIndex}
              isNext={stepIndex === nextIndex}
              onPress={() => handleStepPress(stepIndex)}
              onLayout={(layout) => recordStepLayout(stepIndex, layout)}
            />
          ))}
        </RowGroup>
        <LocalOnlyNote />
      </ScreenScrollView>
      {run.completedAt !== null && (
        <ScreenFooter>
          <Banner
            icon={CircleCheck}
            tone="success"
            message={t('sharedItem.checklist.completedAt', { time: formatRecentTime(run.completedAt) })}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ScreenFooter>
      )}
    </>
  );
}
