import { describe, expect, it } from 'vitest';
import { getGoalFormValues, goalFormSchema } from './goalForm';

const CUSTOM_GOAL = { kind: 'custom', caseCount: 50, startDate: '2026-02-01', endDate: '2026-08-31' };

describe('goalFormSchema', () => {
  it.each([CUSTOM_GOAL, { kind: 'ebcpRenewal' }])(
    'parses the form values of $kind to the same goal',
    (goal) => {
      expect(goalFormSchema.parse(getGoalFormValues(goal, '2026-03-01'))).toEqual(goal);
    },
  );

  it.each(['', '0', '10001', '1.000', '1e2', '-5'])('rejects the caseCount "%s"', (caseCount) => {
    const { error } = goalFormSchema.safeParse({ ...CUSTOM_GOAL, caseCount });

    expect(error.issues).toMatchObject([{ path: ['caseCount'] }]);
  });
});
