import { randomUUID } from 'node:crypto';
import { formatCaseFile, parseCaseFile, timestampSchema } from '@primed/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { openNodeConnection } from '../testing/nodeStorage';
import { buildData } from '../testing/recordData';
import { findLastCreatedCase, listCasesInRange } from './cases';
import { IMPORT_BATCH_SIZE, importCases } from './importCases';
import { countRows, openLocalDatabase } from './localDatabase';

let connection;
let database;

beforeEach(async () => {
  connection = openNodeConnection(':memory:');
  database = await openLocalDatabase(connection);
});
afterEach(() => database.close());

function buildCases(caseCount) {
  const fields = buildData('case');
  return Array.from({ length: caseCount }, (_, index) => ({ ...fields, caseRef: `OR-${index}` }));
}

function runImport(cases, onProgress?) {
  return database.runTransaction((transaction) =>
    importCases(transaction, cases, { createId: randomUUID, onProgress }),
  );
}

describe('importCases', () => {
  it('queues the imported cases for sync', async () => {
    await runImport(buildCases(2));

    expect(await listCasesInRange(database)).toMatchObject([
      { syncStatus: 'pending' },
      { syncStatus: 'pending' },
    ]);
  });

  it('adds nothing when the same cases are imported twice at once', async () => {
    const cases = buildCases(3);

    const importedCounts = await Promise.all([runImport(cases), runImport(cases)]);

    expect(importedCounts).toEqual([3, 0]);
  });

  it('stores two identical rows as two cases', async () => {
    await runImport([...buildCases(1), ...buildCases(1)]);

    expect(await countRows(database, 'cases')).toBe(2);
  });

  it('stores a file so that its export is identical, row order included', async () => {
    const csv = formatCaseFile(buildCases(IMPORT_BATCH_SIZE + 1));

    await runImport(parseCaseFile(new TextEncoder().encode(csv)).cases);

    expect(formatCaseFile((await listCasesInRange(database)).map(({ data }) => data))).toBe(csv);
  });

  it('treats the newest case of a file as the last one created', async () => {
    await runImport(['2024-03-01', '2015-03-01'].map((date) => ({ ...buildData('case'), date })));

    expect((await findLastCreatedCase(database)).data.date).toBe('2024-03-01');
  });

  it('keeps the last created case when an older log is imported', async () => {
    await runImport([{ ...buildData('case'), date: '2024-03-01' }]);

    await runImport([{ ...buildData('case'), date: '2015-03-01' }]);

    expect((await findLastCreatedCase(database)).data.date).toBe('2024-03-01');
  });

  it('gives a case dated before 1970 a createdAt that the server accepts', async () => {
    await runImport([{ ...buildData('case'), date: '1969-03-01' }]);

    const { data } = await findLastCreatedCase(database);
    expect(timestampSchema.safeParse(data.createdAt).success).toBe(true);
  });

  it('reports progress after each batch', async () => {
    const onProgress = vi.fn();

    await runImport(buildCases(2 * IMPORT_BATCH_SIZE), onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('imports nothing when a write of the second batch fails', async () => {
    await connection.runScript(`CREATE TRIGGER fail_insert AFTER INSERT ON cases WHEN new.row_id > ${IMPORT_BATCH_SIZE}
      BEGIN SELECT raise(ABORT, 'disk is full'); END`);

    await expect(runImport(buildCases(IMPORT_BATCH_SIZE + 1))).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(await countRows(database, 'cases')).toBe(0);
    expect(await countRows(database, 'sync_states')).toBe(0);
  });
});
