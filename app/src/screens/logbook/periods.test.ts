import { describe, expect, it } from 'vitest';
import { formatDateRange, listPresetPeriods, resolvePreset } from './periods';

const ABCP_GOAL = { kind: 'abcpRecertification' };
const CUSTOM_GOAL = { kind: 'custom', caseCount: 10, startDate: '2026-09-01', endDate: '2027-02-28' };
const TODAY = '2027-01-08';

describe('resolvePreset', () => {
  it.each([
    ['allTime', TODAY, null, null],
    ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['thisCycle', '2027-06-30', '2026-07-01', '2027-06-30'],
    ['thisCycle', '2027-07-01', '2027-07-01', '2028-06-30'],
    ['lastCycle', '2027-07-01', '2026-07-01', '2027-06-30'],
    ['twelveMonths', '2027-01-31', '2026-02-01', '2027-01-31'],
    ['lastYear', TODAY, '2026-01-01', '2026-12-31'],
  ])('resolves %s on %s to the range from %s to %s', (preset, today, startDate, endDate) => {
    expect(resolvePreset(preset, ABCP_GOAL, today).range).toEqual({ startDate, endDate });
  });

  it('takes the cycle of a custom goal from its dates', () => {
    expect(resolvePreset('thisCycle', CUSTOM_GOAL, TODAY).range).toEqual({
      startDate: '2026-09-01',
      endDate: '2027-02-28',
    });
  });

  it.each([null, { kind: 'abcpExamEligibility' }])(
    'replaces the cycle with the calendar year for the goal %o',
    (goal) => {
      expect(resolvePreset('thisCycle', goal, TODAY)).toMatchObject({
        label: 'This year',
        range: { startDate: '2027-01-01', endDate: '2027-12-31' },
      });
    },
  );
});

describe('listPresetPeriods', () => {
  it('offers no last cycle for a goal that does not recur', () => {
    expect(listPresetPeriods(CUSTOM_GOAL, TODAY).map(({ preset }) => preset)).not.toContain('lastCycle');
  });
});

describe('formatDateRange', () => {
  it.each([
    ['2026-07-01', '2027-06-30', 'Jul 1, 2026 – Jun 30, 2027'],
    ['2027-01-01', '2027-03-31', 'Jan 1 – Mar 31, 2027'],
    ['2027-01-08', '2027-01-08', 'Jan 8, 2027'],
  ])('formats %s to %s as "%s"', (startDate, endDate, expectedText) => {
    expect(formatDateRange({ startDate, endDate })).toBe(expectedText);
  });
});
