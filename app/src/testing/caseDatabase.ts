import { randomUUID } from 'node:crypto';
import { createCaseFieldsSchema } from '@primed/domain';
import { openLocalDatabase } from '../database/localDatabase';
import { saveRecords } from '../database/records';
import { openNodeConnection } from './nodeStorage';

const DEFAULT_DATE = '2020-03-10';
const DEFAULT_FIELDS = createCaseFieldsSchema(() => DEFAULT_DATE).parse({
  date: DEFAULT_DATE,
  procedureType: 'CPB',
  role: 'primary',
});

export function buildCase(overrides = {}) {
  return { ...DEFAULT_FIELDS, createdAt: `${DEFAULT_DATE}T12:00:00.000Z`, ...overrides };
}

/** Saves one case for each of `overridesList`, and returns their ids. */
export async function saveCases(database, overridesList) {
  const records = overridesList.map((overrides) => ({ id: randomUUID(), data: buildCase(overrides) }));
  await database.runTransaction((transaction) => saveRecords(transaction, 'case', records));
  return records.map(({ id }) => id);
}

/** Opens an in-memory database with one case for each of `overridesList`. */
export async function openCaseDatabase(overridesList) {
  const database = await openLocalDatabase(openNodeConnection(':memory:'));
  return { database, caseIds: await saveCases(database, overridesList) };
}
