import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { deleteRun, type ChecklistRun } from '../../database/checklistRuns';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { formatTime } from '../../localization/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { confirmAction } from '../../store/overlayStore';
import { MissingItem } from '../sharedItem/MissingItem';
import { LocalOnlyNote } from './LocalOnlyNote';
import { RunProgress } from './RunProgress';
import { RunStepRow } from './RunStepRow';
import { useRun } from './useChecklistRuns';

export function PastRunScreen({ route, navigation }: ScreenProps<'PastChecklistRun'>): ReactNode {
  const { t } = useTranslation();
  const { runId } = route.params;
  const query = useRun(runId);
  const deletion = useLocalMutation(deleteRun);
  const title = query.data?.title ?? '';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sharedItem.checklist.deleteRunTitle', { title }),
      message: t('sharedItem.checklist.deleteRunMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(runId, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen>
      <ScreenHeader title={title}>
        {query.data && (
          <IconButton icon={Trash} label={t('sharedItem.checklist.deleteRun')} onPress={confirmDeletion} />
        )}
      </ScreenHeader>
      <QueryView query={query}>
        {(run) => (run ? <PastRun run={run} /> : deletion.isIdle && <MissingItem />)}
      </QueryView>
    </Screen>
  );
}

function PastRun({ run }: { run: ChecklistRun }): ReactNode {
  const checkTimes = run.checkTimes.map(formatTime);
  return (
    <>
      <RunProgress run={run} />
      <ScreenScrollView>
        <RowGroup>
          {run.stepTexts.map((text, index) => (
            <RunStepRow
              key={index}
              text={text}
              stepIndex={index}
              status={index < checkTimes.length ? 'checked' : 'unchecked'}
              detail={checkTimes[index]}
            />
          ))}
        </RowGroup>
        <LocalOnlyNote />
      </ScreenScrollView>
    </>
  );
}
