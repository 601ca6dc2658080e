import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getCertificationPeriod } from './certificationPeriod';
import { getCertificationProgress } from './certificationProgress';
import { createCase } from './testing/createCase';

function createCases(count, overrides = {}) {
  return Array.from({ length: count }, () => ({ id: randomUUID(), ...createCase(overrides) }));
}

function getProgress(goal, ...caseGroups) {
  return getCertificationProgress(goal, getCertificationPeriod(goal, '2026-03-31'), caseGroups.flat());
}

describe('ABCP recertification', () => {
  const goal = { kind: 'abcpRecertification' };

  it.each([
    ['2025-06-30', 0],
    ['2025-07-01', 1],
    ['2026-06-30', 1],
    ['2026-07-01', 0],
  ])('counts a case on %s as %i', (date, expected) => {
    expect(getProgress(goal, createCases(1, { date })).counted).toBe(expected);
  });

  it.each([
    [0, 0, 40],
    [25, 15, 0],
    [25, 14, 1],
    [24, 16, 1],
    [0, 40, 25],
    [45, 0, 0],
  ])('with %i primary and %i secondary cases has %i remaining', (primaryCount, secondaryCount, remaining) => {
    const progress = getProgress(
      goal,
      createCases(primaryCount),
      createCases(secondaryCount, { role: 'assist' }),
    );

    expect(progress).toMatchObject({ target: 40, remaining, isComplete: remaining === 0 });
  });

  it('reports each requirement', () => {
    const progress = getProgress(goal, createCases(20), createCases(18, { role: 'assist' }));

    expect(progress.requirements).toEqual([
      { id: 'activities', counted: 35, target: 40, remaining: 5 },
      { id: 'primaryActivities', counted: 20, target: 25, remaining: 5 },
    ]);
  });

  it('lists the latest secondary case as over the limit', () => {
    const latestCases = createCases(1, { role: 'assist', date: '2026-04-01' });

    const progress = getProgress(goal, latestCases, createCases(15, { role: 'assist' }));

    expect(progress.overLimitCaseIds).toEqual([latestCases[0].id]);
  });

  it('lists each counted case with its credit', () => {
    const creditedCases = createCases(1, { procedureType: 'IABP', activityCredit: 'secondary' });

    const progress = getProgress(goal, creditedCases, createCases(1, { isObserved: true }));

    expect(progress.countedCases).toEqual([{ id: creditedCases[0].id, categories: ['secondary'] }]);
  });
});

describe('ABCP exam eligibility', () => {
  const goal = { kind: 'abcpExamEligibility' };

  it.each([
    [{ role: 'student', date: '2019-01-01' }, [1, 0]],
    [{ role: 'primary', isPediatric: true }, [1, 1]],
    [{ role: 'student', isPediatric: true, isObserved: true }, [0, 1]],
    [{ role: 'assist' }, [0, 0]],
    [{ procedureType: 'ECMO_VA', isPediatric: true }, [0, 0]],
  ])('counts %j toward the CPB and pediatric requirements as %j', (overrides, expected) => {
    const { requirements } = getProgress(goal, createCases(1, overrides));

    expect(requirements.map(({ counted }) => counted)).toEqual(expected);
  });

  it('counts a performed pediatric case once, out of 75', () => {
    const progress = getProgress(goal, createCases(46), createCases(6, { isPediatric: true }));

    expect(progress).toMatchObject({ counted: 52, target: 75, remaining: 23 });
  });

  it('is complete with 75 cases of which 10 are pediatric', () => {
    expect(getProgress(goal, createCases(65), createCases(10, { isPediatric: true })).isComplete).toBe(true);
  });

  it('does not replace pediatric cases with surplus adult ones', () => {
    expect(getProgress(goal, createCases(100))).toMatchObject({
      remaining: 10,
      isComplete: false,
    });
  });
});

describe('EBCP renewal', () => {
  it('counts only primary credit', () => {
    const progress = getProgress({ kind: 'ebcpRenewal' }, createCases(3), createCases(2, { role: 'assist' }));

    expect(progress).toMatchObject({ counted: 3, target: 40 });
  });
});

describe('custom goal', () => {
  it('counts every case in its period', () => {
    const goal = { kind: 'custom', caseCount: 5, startDate: '2026-03-01', endDate: '2026-03-31' };

    const progress = getProgress(
      goal,
      createCases(2, { role: 'student' }),
      createCases(1, { date: '2026-04-01' }),
    );

    expect(progress).toMatchObject({ counted: 2, remaining: 3 });
  });
});
