import { createCaseDataSchema, getCertificationPeriod, getCertificationProgress } from '@primed/domain';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createSampleCases } from './seedCases';

const GOAL = { kind: 'abcpRecertification' } as const;

afterEach(() => vi.useRealTimers());

describe.each(['2027-01-08', '2027-06-30', '2027-07-01'])('createSampleCases on %s', (today) => {
  function createCasesToday() {
    vi.setSystemTime(`${today}T12:00:00`);
    return createSampleCases();
  }

  it('has 34 cases that count toward the current ABCP cycle', () => {
    const cases = createCasesToday().map((data) => ({ ...data, id: data.caseRef }));

    const progress = getCertificationProgress(GOAL, getCertificationPeriod(GOAL, today), cases);

    expect(progress.counted).toBe(34);
  });

  it('has only valid cases', () => {
    const schema = createCaseDataSchema(() => today);

    const invalidCases = createCasesToday().filter((data) => !schema.safeParse(data).success);

    expect(invalidCases).toEqual([]);
  });
});
