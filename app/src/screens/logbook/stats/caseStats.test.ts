import { describe, expect, it } from 'vitest';
import { openCaseDatabase } from '../../../testing/caseDatabase';
import { readCaseStats } from './caseStats';

const TODAY = '2020-04-30';
const ALL_TIME = { startDate: null, endDate: null };

async function readStats(cases, range = ALL_TIME) {
  const { database } = await openCaseDatabase(cases);
  return readCaseStats(database, range, TODAY);
}

function toCountsByKey(totals) {
  return Object.fromEntries(totals.map(({ key, caseCount }) => [key, caseCount]));
}

describe('readCaseStats', () => {
  it('totals the cases per procedure type', async () => {
    const stats = await readStats([{}, { role: 'assist' }, { procedureType: 'VAD' }]);

    expect(toCountsByKey(stats.procedureTotals)).toMatchObject({ CPB: 2, VAD: 1, IABP: 0 });
  });

  it('totals the cases per role', async () => {
    const stats = await readStats([{}, { role: 'assist' }, { procedureType: 'VAD' }]);

    expect(toCountsByKey(stats.roleTotals)).toEqual({ primary: 2, assist: 1, student: 0 });
  });

  it('leaves out the cases of a month that are outside the period', async () => {
    const cases = [{ date: '2020-03-09' }, { date: '2020-03-10' }, { date: '2020-03-21' }];

    const stats = await readStats(cases, { startDate: '2020-03-10', endDate: '2020-03-20' });

    expect(stats.caseCount).toBe(1);
  });

  it('averages the CPB time over the cases that have one', async () => {
    const stats = await readStats([{ cpbMinutes: 60 }, { cpbMinutes: 120 }, { cpbMinutes: 0 }, {}]);

    expect(stats).toMatchObject({ cpbMinutes: 180, averageCpbMinutes: 90 });
  });

  it('charts every month of the period up to today, with or without cases', async () => {
    const stats = await readStats([{ date: '2020-03-10' }], {
      startDate: '2020-02-01',
      endDate: '2020-12-31',
    });

    expect(toCountsByKey(stats.monthPages[0].monthTotals)).toEqual({
      '2020-02': 0,
      '2020-03': 1,
      '2020-04': 0,
    });
  });

  it('charts a case that another time zone dated in the next month', async () => {
    const stats = await readStats([{ date: '2020-05-01' }]);

    expect(toCountsByKey(stats.monthPages[0].monthTotals)).toEqual({ '2020-04': 0, '2020-05': 1 });
  });

  it('keeps 12 months that span two years on one page', async () => {
    const stats = await readStats([{ date: '2019-05-31' }, { date: TODAY }]);

    expect(stats.monthPages.map(({ monthTotals }) => monthTotals.length)).toEqual([12]);
  });

  it('splits ten years into one page of 12 months per year, newest first', async () => {
    const years = Array.from({ length: 10 }, (_, index) => String(2020 - index));

    const stats = await readStats(years.map((year) => ({ date: `${year}-03-10` })));

    expect(stats.monthPages.map(({ year, monthTotals }) => [year, monthTotals.length])).toEqual(
      years.map((year) => [year, 12]),
    );
  });

  it('starts the first page of a long period at its start month', async () => {
    const stats = await readStats([{ date: '2017-12-10' }], { startDate: '2017-11-15', endDate: TODAY });

    expect(toCountsByKey(stats.monthPages[0].monthTotals)).toEqual({ '2017-11': 0, '2017-12': 1 });
  });
});
