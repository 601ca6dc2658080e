import { useKeepAwake } from 'expo-keep-awake';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import type { ChecklistRun } from '../../database/checklistRuns';
import { useAppNavigation, type ScreenProps } from '../../navigation/screenParams';
import { formatRecentTime } from '../sharedItem/itemText';
import { MissingItem } from '../sharedItem/MissingItem';
import { ScreenFooter } from '../../components/ScreenFooter';
import { LocalOnlyNote } from './LocalOnlyNote';
import { RunProgress } from './RunProgress';
import { RunStepRow, type StepStatus } from './RunStepRow';
import { useRun } from './useChecklistRuns';
import { useStepScrolling } from './useStepScrolling';
import { useStepToggle, type StepToggle } from './useStepToggle';

export function ChecklistRunScreen({ route }: ScreenProps<'ChecklistRun'>): ReactNode {
  const { t } = useTranslation();
  const { runId } = route.params;
  const query = useRun(runId);
  const toggleStep = useStepToggle(runId, query.data?.stepTexts.length ?? 0);
  const checkedCount = query.data?.checkTimes.length ?? 0;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen>
      <ScreenHeader backIcon="close" title={query.data?.title}>
        <IconButton
          icon={RotateCcw}
          label={t('sharedItem.checklist.undo')}
          isDisabled={checkedCount === 0}
          onPress={() => toggleStep(checkedCount - 1, 'lastChecked')}
        />
      </ScreenHeader>
      <QueryView query={query}>
        {(run) => (run ? <ActiveRun run={run} onStepPress={toggleStep} /> : <MissingItem />)}
      </QueryView>
    </Screen>
  );
}

function ActiveRun({ run, onStepPress }: { run: ChecklistRun; onStepPress: StepToggle }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const nextIndex = run.checkTimes.length;
  const lastIndex = run.stepTexts.length - 1;
  const { scrollViewProps, recordStepLayout } = useStepScrolling(Math.min(nextIndex, lastIndex));

  return (
    <>
      <RunProgress run={run} />
      <ScreenScrollView {...scrollViewProps}>
        <RowGroup>
          {run.stepTexts.map((text, stepIndex) => (
            <RunStepRow
              key={stepIndex}
              text={text}
              stepIndex={stepIndex}
              status={getStepStatus(stepIndex, nextIndex)}
              onPress={onStepPress}
              onLayout={recordStepLayout}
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

function getStepStatus(stepIndex: number, nextIndex: number): StepStatus {
  if (stepIndex === nextIndex) return 'next';
  if (stepIndex === nextIndex - 1) return 'lastChecked';
  return stepIndex < nextIndex ? 'checked' : 'unchecked';
}
