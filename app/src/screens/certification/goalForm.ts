import { certificationGoalSchema, type CertificationGoal } from '@primed/domain';
import { z } from 'zod';

/** The fields after `kind` apply to a custom goal only. */
export interface GoalFormValues {
  kind: CertificationGoal['kind'] | null;
  caseCount: string;
  startDate: string;
  endDate: string;
}

export const goalFormSchema = z.preprocess(
  // Digits only: Number would read "1.000" as 1.
  (values: GoalFormValues) => ({
    ...values,
    caseCount: /^\d+$/.test(values.caseCount) ? Number(values.caseCount) : null,
  }),
  certificationGoalSchema,
);

/** A new custom goal starts with the calendar year of `today`. */
export function getGoalFormValues(goal: CertificationGoal | null, today: string): GoalFormValues {
  if (goal?.kind === 'custom') return { ...goal, caseCount: String(goal.caseCount) };
  const year = today.slice(0, 4);
  return { kind: goal?.kind ?? null, caseCount: '', startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
