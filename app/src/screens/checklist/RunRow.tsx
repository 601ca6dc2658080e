import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { ChecklistRun } from '../../database/checklistRuns';
import { useAppNavigation } from '../../navigation/screenParams';
import { formatDateAndTime } from '../sharedItem/itemText';
import { formatRunProgress } from './runText';

const STATUS_TONES = { complete: 'success', resumable: 'accent', unfinished: 'neutral' } as const;

export function RunRow({ run, isNewest }: { run: ChecklistRun; isNewest: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const status = getStatus(run, isNewest);
  return (
    <ListRow
      title={formatDateAndTime(run.startedAt)}
      subtitle={formatRunProgress(run)}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`sharedItem.checklist.status.${status}`)} />}
      onPress={() =>
        navigation.navigate(status === 'resumable' ? 'ChecklistRun' : 'PastChecklistRun', { runId: run.id })
      }
    />
  );
}

function getStatus(run: ChecklistRun, isNewest: boolean): keyof typeof STATUS_TONES {
  if (run.completedAt !== null) return 'complete';
  return isNewest ? 'resumable' : 'unfinished';
}
