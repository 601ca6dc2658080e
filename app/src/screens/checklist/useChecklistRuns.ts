import type { UseQueryResult } from '@tanstack/react-query';
import { findResumableRun, findRun, type ChecklistRun } from '../../database/checklistRuns';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Includes `teams`, because deleting a team deletes its runs by cascade. */
export const RUN_TABLES = ['checklist_runs', 'teams'];

export function useRun(runId: string): UseQueryResult<ChecklistRun | null> {
  return useLocalQuery({
    key: ['checklistRun', runId],
    tables: RUN_TABLES,
    read: (reader) => findRun(reader, runId),
  });
}

export function useResumableRun(itemId: string): UseQueryResult<ChecklistRun | null> {
  return useLocalQuery({
    key: ['resumableChecklistRun', itemId],
    tables: RUN_TABLES,
    read: (reader) => findResumableRun(reader, itemId),
  });
}
