import { describe, expect, it } from 'vitest';
import {
  getCertificationPeriod,
  getPeriodDueForFiling,
  listCertificationPeriods,
} from './certificationPeriod';

const ABCP = { kind: 'abcpRecertification' };
const EBCP = { kind: 'ebcpRenewal' };
const EXAM = { kind: 'abcpExamEligibility' };
const CUSTOM = { kind: 'custom', caseCount: 5, startDate: '2026-02-01', endDate: '2026-02-28' };

describe('getCertificationPeriod', () => {
  it.each([
    [ABCP, '2026-06-30', '2025-07-01', '2026-06-30', '2026-07-31'],
    [ABCP, '2026-07-01', '2026-07-01', '2027-06-30', '2027-07-31'],
    [EBCP, '2026-12-31', '2026-01-01', '2026-12-31', null],
    [EBCP, '2027-01-01', '2027-01-01', '2027-12-31', null],
    [CUSTOM, '2027-01-01', '2026-02-01', '2026-02-28', null],
  ])('for %j on %s returns %s to %s', (goal, date, startDate, endDate, filingDeadline) => {
    expect(getCertificationPeriod(goal, date)).toEqual({ startDate, endDate, filingDeadline });
  });

  it('returns null for exam eligibility', () => {
    expect(getCertificationPeriod(EXAM, '2026-07-01')).toBeNull();
  });
});

describe('listCertificationPeriods', () => {
  it.each([
    [ABCP, '2025-06-30', ['2026-07-01', '2025-07-01', '2024-07-01']],
    [ABCP, '2025-07-01', ['2026-07-01', '2025-07-01']],
    [ABCP, null, ['2026-07-01']],
    [CUSTOM, '2020-01-01', ['2026-02-01']],
    [EXAM, '2020-01-01', []],
  ])('for %j and a first case on %s starts periods on %j', (goal, earliestCaseDate, expected) => {
    const periods = listCertificationPeriods(goal, '2026-07-15', earliestCaseDate);

    expect(periods.map(({ startDate }) => startDate)).toEqual(expected);
  });
});

describe('getPeriodDueForFiling', () => {
  it.each(['2026-07-01', '2026-07-31'])('on %s returns the ABCP year that just ended', (today) => {
    expect(getPeriodDueForFiling(ABCP, today).endDate).toBe('2026-06-30');
  });

  it.each(['2026-06-30', '2026-08-01'])('on %s returns null', (today) => {
    expect(getPeriodDueForFiling(ABCP, today)).toBeNull();
  });
});
