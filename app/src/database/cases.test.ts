import { describe, expect, it } from 'vitest';
import { openCaseDatabase } from '../testing/caseDatabase';
import { countCasesByProcedure, hasMatchingCase, listCases } from './cases';

const CASES = [
  { caseRef: 'A', date: '2020-02-29', cardioplegia: '4:1 blood', notes: 'Alpha-stat, SvO₂ above 70' },
  { caseRef: 'B', date: '2020-03-01', cardioplegia: 'del Nido', hospital: 'Klinik Müller' },
  { caseRef: 'C', date: '2020-03-31', procedureType: 'ECMO_VA', notes: 'Not weaned' },
  { caseRef: 'D', date: '2020-04-01', cardioplegia: 'del Nido' },
];

async function listCaseRefs(cases, filter, page = { limit: 50, offset: 0 }) {
  const { database } = await openCaseDatabase(cases);
  return (await listCases(database, filter, page)).map(({ data }) => data.caseRef);
}

describe('listCases', () => {
  it.each([
    ['no filter', {}, ['D', 'C', 'B', 'A']],
    ['a type', { procedureType: 'ECMO_VA' }, ['C']],
    ['a date range, both ends included', { startDate: '2020-03-01', endDate: '2020-03-31' }, ['C', 'B']],
    ['all filters together', { procedureType: 'CPB', endDate: '2020-03-31', searchText: 'nido' }, ['B']],
  ])('lists the matches of %s, newest first', async (_title, filter, expectedRefs) => {
    expect(await listCaseRefs(CASES, filter)).toEqual(expectedRefs);
  });

  it.each([
    ['alpha-stat', ['A']],
    ['4:1', ['A']],
    ['SvO2', ['A']],
    ['"del', ['D', 'B']],
    ['muller', ['B']],
    ['NOT', ['C']],
    ['va ecmo', ['C']],
    ['*', ['D', 'C', 'B', 'A']],
  ])('finds the cases that match the search %s', async (searchText, expectedRefs) => {
    expect(await listCaseRefs(CASES, { searchText })).toEqual(expectedRefs);
  });

  it('lists the later entry first within a day', async () => {
    const cases = [
      { caseRef: 'afternoon', createdAt: '2020-03-10T16:00:00.000Z' },
      { caseRef: 'morning', createdAt: '2020-03-10T09:00:00.000Z' },
    ];

    expect(await listCaseRefs(cases, {})).toEqual(['afternoon', 'morning']);
  });

  it('returns the requested page', async () => {
    expect(await listCaseRefs(CASES, {}, { limit: 2, offset: 1 })).toEqual(['C', 'B']);
  });
});

describe('countCasesByProcedure', () => {
  it('counts the matching cases of each type', async () => {
    const { database } = await openCaseDatabase(CASES);

    const counts = await countCasesByProcedure(database, { startDate: '2020-03-01' });

    expect(counts).toEqual([
      { procedureType: 'CPB', caseCount: 2 },
      { procedureType: 'ECMO_VA', caseCount: 1 },
    ]);
  });
});

describe('hasMatchingCase', () => {
  it.each([
    ['blood', true],
    ['nido', false],
  ])('checks only the case caseId against the search %s', async (searchText, isMatchExpected) => {
    const { database, caseIds } = await openCaseDatabase(CASES);

    expect(await hasMatchingCase(database, { caseId: caseIds[0], searchText })).toBe(isMatchExpected);
  });
});
