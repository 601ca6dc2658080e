import { describe, expect, it } from 'vitest';
import { parseScheduleDate } from './scheduleDates';
import { countLeadingPastRows, getRowTimings } from './scheduleRows';

const TODAY = '2027-01-08';

describe('parseScheduleDate', () => {
  it.each([
    ['Fri, Jan 8, 2027', '2027-01-08'],
    ['January 8 2027', '2027-01-08'],
    ['2027-01-08', '2027-01-08'],
    ['Dec 30', '2026-12-30'],
    ['Thu, Jan 8', '2026-01-08'],
    ['Feb 31, 2027', null],
    ['2027-02-31', null],
    ['Sept 3, 2027', '2027-09-03'],
    ['1/8/2027', null],
    ['Jan 8 to 10', null],
    ['Room 3', null],
    ['Marker 3', null],
  ])('reads %s as %s', (cell, expected) => {
    expect(parseScheduleDate(cell, TODAY)).toBe(expected);
  });
});

describe('getRowTimings', () => {
  it('compares the date column with today', () => {
    const rows = ['Jan 7', 'Jan 8', 'Jan 9', 'To be set'].map((date) => ['Drill', date]);

    expect(getRowTimings({ header: ['Session', 'Day'], rows }, TODAY)).toEqual([
      'past',
      'today',
      'future',
      'undated',
    ]);
  });

  it('marks a row whose range includes today', () => {
    const table = { header: ['Date', 'End date'], rows: [['Jan 4', 'Jan 10']] };

    expect(getRowTimings(table, TODAY)).toEqual(['today']);
  });
});

describe('countLeadingPastRows', () => {
  it.each([
    [['past', 'past', 'today', 'past'], 2],
    [['past', 'undated', 'past', 'future'], 1],
    [['past', 'past'], 0],
  ])('counts %j as %i', (timings, expected) => {
    expect(countLeadingPastRows(timings)).toBe(expected);
  });
});
