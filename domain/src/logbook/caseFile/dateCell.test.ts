import { describe, expect, it } from 'vitest';
import { DEFAULT_ANSWERS, parseLines } from '../testing/parseText';

function parseDates(cells, options = {}) {
  return parseLines(['Date,Type', ...cells.map((cell) => `"${cell}",CPB`)], {
    ...DEFAULT_ANSWERS,
    ...options,
  });
}

describe('date cells', () => {
  it.each([
    '2026-03-15',
    '2026/3/15',
    '20260315',
    '3/15/2026',
    '15/03/26',
    '15.3.2026',
    '15-Mar-26',
    'March 15th, 2026',
    '15. März 2026',
    '15MAR2026',
    'Sun 3/15/26',
    'Sunday, March 15, 2026',
    '3/15/2026 7:30 AM',
    '2026-03-15T23:30:00-07:00',
    '46096',
    '46096.75',
  ])('parses %j', (cell) => {
    expect(parseDates([cell]).cases[0].date).toBe('2026-03-15');
  });

  it('puts the two-digit year 98 in the 1900s', () => {
    expect(parseDates(['3/15/98']).cases[0].date).toBe('1998-03-15');
  });

  it.each([
    ['2026-02-31', 'date_invalid'],
    ['31/02/2026', 'date_invalid'],
    ['15-Mar', 'date_invalid'],
    ['2026', 'date_invalid'],
    ['', 'date_missing'],
    ['2027-01-09', 'date_in_future'],
    ['3/15/28', 'date_in_future'],
  ])('rejects %j with %s', (value, code) => {
    expect(parseDates([value]).rowErrors).toEqual([{ rowNumber: 2, field: 'date', value, code }]);
  });
});

describe('date order', () => {
  it('is asked with an example when both orders fit', () => {
    expect(parseDates(['05/05/2026', '03/04/2026']).questions).toEqual([
      {
        kind: 'dateOrder',
        rowCount: 1,
        exampleValue: '03/04/2026',
        choices: [
          { dateOrder: 'monthFirst', date: '2026-03-04' },
          { dateOrder: 'dayFirst', date: '2026-04-03' },
        ],
      },
    ]);
  });

  it('leaves only the ambiguous rows pending', () => {
    const result = parseDates(['05/05/2026', '03/04/2026']);

    expect(result).toMatchObject({ cases: [{ date: '2026-05-05' }], pendingRowNumbers: [3] });
  });

  it('follows options.dateOrder', () => {
    expect(parseDates(['03/04/2026'], { dateOrder: 'dayFirst' }).cases[0].date).toBe('2026-04-03');
  });

  it('is inferred from another row', () => {
    expect(parseDates(['03/04/2026', '25/04/2026']).cases[0].date).toBe('2026-04-03');
  });

  it('is read from the header', () => {
    expect(parseLines(['Date (dd/mm/yyyy)', '03/04/2026']).cases[0].date).toBe('2026-04-03');
  });

  it('is day first for dotted dates between semicolons', () => {
    expect(parseLines(['Datum;Typ', '03.04.2026;EKZ']).cases[0].date).toBe('2026-04-03');
  });

  it('is asked when rows contradict each other', () => {
    expect(parseDates(['25/04/2026', '04/25/2026', '03/04/2026']).pendingRowNumbers).toEqual([2, 3, 4]);
  });

  it('is asked when the dates may start with a two-digit year', () => {
    const { questions } = parseDates(['26-03-14', '26-03-15']);

    expect(questions[0].choices.map(({ dateOrder }) => dateOrder)).toEqual(['dayFirst', 'yearFirst']);
  });
});
