import type { ChecklistRun } from '../../database/checklistRuns';
import { t } from '../../localization/i18n';
import { formatRecentTime } from '../sharedItem/itemText';

export function formatRunProgress({ checkTimes, stepTexts }: ChecklistRun): string {
  return t('sharedItem.checklist.progress', { checkedCount: checkTimes.length, stepCount: stepTexts.length });
}

export function formatRunStart({ startedAt }: ChecklistRun): string {
  return t('sharedItem.checklist.started', { time: formatRecentTime(startedAt) });
}
