import { describe, expect, it } from 'vitest';
import { describeDeadline, formatProgressCounts, formatRemainingCases } from './progressText';

const PERIOD = { startDate: '2025-07-01', endDate: '2026-06-30', filingDeadline: '2026-07-31' };

describe('formatRemainingCases', () => {
  it.each([
    [6, '2026-06-30', '6 cases to go'],
    [1, '2026-06-30', '1 case to go'],
    [6, '2026-07-01', '6 cases short'],
    [0, '2026-07-01', 'Goal reached'],
  ])('formats %i remaining on %s as "%s"', (remaining, today, expected) => {
    expect(formatRemainingCases({ remaining, isComplete: remaining === 0 }, PERIOD, today)).toBe(expected);
  });
});

describe('formatProgressCounts', () => {
  it('states the pediatric count apart from the total', () => {
    const requirements = [{ id: 'pediatricCases', counted: 6, target: 10 }];

    expect(formatProgressCounts({ counted: 52, target: 75, requirements })).toMatch(
      /^52 of 75\s·\s6\sof\s10\spediatric$/,
    );
  });
});

describe('describeDeadline', () => {
  it.each([
    ['2026-01-08', 'Period ends Jun 30, 2026', '173 days left · File by Jul 31, 2026'],
    ['2026-06-30', 'Period ends Jun 30, 2026', 'Last day · File by Jul 31, 2026'],
    ['2026-07-31', 'Period ended Jun 30, 2026', 'File by Jul 31, 2026'],
    ['2026-08-01', 'Period ended Jun 30, 2026', 'Filing was due Jul 31, 2026'],
  ])('describes the deadline on %s', (today, title, subtitle) => {
    expect(describeDeadline(PERIOD, today)).toEqual({ title, subtitle });
  });
});
