import { getCertificationPeriod, type CertificationGoal } from '@primed/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { getGoalStatus, type GoalStatus } from '../../database/goalStatus';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Reads the progress toward `goal` in the period that contains `date`. */
export function useGoalStatus(goal: CertificationGoal, date: string): UseQueryResult<GoalStatus> {
  const period = getCertificationPeriod(goal, date);
  return useLocalQuery({
    key: ['goalStatus', goal, period],
    tables: ['cases'],
    read: (reader) => getGoalStatus(reader, goal, period),
    shouldKeepPreviousData: true,
  });
}
