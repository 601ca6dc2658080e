import { MAX_PUSH_RECORD_COUNT } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { getTimestamp, HOUR_MS } from '../clock';
import { buildRecord, PDF_BYTES, syncRecords } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';

const { createAccount, clock } = await setUpTestServer();
const LATER = '2026-04-01T00:00:00.000Z';

const listIds = (records) => records.map((record) => record.id);

describe('POST /sync', () => {
  it('returns a pushed record with its revision', async () => {
    const record = buildRecord('case');

    const body = await syncRecords(await createAccount(), [record]);

    expect(body).toMatchObject({ records: [{ ...record, revision: 1 }], cursor: 1, hasMore: false });
  });

  it('keeps records with the same id of two users apart', async () => {
    const account = await createAccount();
    const record = buildRecord('case');
    await syncRecords(account, [record]);

    await syncRecords(await createAccount(), [{ ...record, isDeleted: true, updatedAt: LATER }]);

    expect((await syncRecords(account, [])).records).toMatchObject([record]);
  });

  it('stores a deletion without content', async () => {
    const body = await syncRecords(await createAccount(), [buildRecord('case', { isDeleted: true })]);

    expect(body.records).toMatchObject([{ isDeleted: true, data: null }]);
  });

  it.each([
    { cpbMinutes: 90, crossClampMinutes: 120 },
    { caseRef: 'MRN1234567' },
    { date: '2999-01-01' },
    { notes: 'a\0b' },
    { notes: 'a\uD83E' },
  ])('rejects a case with %j and stores the other record', async (data) => {
    const [invalidRecord, validRecord] = [buildRecord('case', { data }), buildRecord('case')];

    const body = await syncRecords(await createAccount(), [invalidRecord, validRecord]);

    expect(listIds(body.rejectedRecords)).toEqual([invalidRecord.id]);
    expect(listIds(body.records)).toEqual([validRecord.id]);
  });

  it('accepts a case date that is today at UTC+14', async () => {
    const date = getTimestamp(clock, 14 * HOUR_MS).slice(0, 10);

    const body = await syncRecords(await createAccount(), [buildRecord('case', { data: { date } })]);

    expect(body.rejectedRecords).toEqual([]);
  });

  it('rejects a record that refers to a file of another user', async () => {
    const { url } = (await (await createAccount()).uploadFile(PDF_BYTES)).json();

    const body = await syncRecords(await createAccount(), [buildRecord('note', { data: { fileUrl: url } })]);

    expect(body.rejectedRecords).toMatchObject([{ code: 'file_not_found' }]);
  });

  it('rejects a change of type', async () => {
    const account = await createAccount();
    const record = buildRecord('case');
    await syncRecords(account, [record]);

    const body = await syncRecords(account, [buildRecord('note', { id: record.id, updatedAt: LATER })]);

    expect(listIds(body.rejectedRecords)).toEqual([record.id]);
  });

  it('keeps the latest version when a request repeats an id', async () => {
    const record = buildRecord('case');

    const body = await syncRecords(await createAccount(), [{ ...record, updatedAt: LATER }, record]);

    expect(body.records).toMatchObject([{ updatedAt: LATER }]);
  });

  it('returns the stored record to a push with an equal updatedAt', async () => {
    const account = await createAccount();
    const record = buildRecord('case');
    const { cursor } = await syncRecords(account, [record]);

    const body = await syncRecords(account, [{ ...record, isDeleted: true }], { cursor });

    expect(body.records).toMatchObject([record]);
  });

  it('gives concurrent pushes distinct consecutive revisions', async () => {
    const account = await createAccount();

    await Promise.all(Array.from({ length: 5 }, () => syncRecords(account, [buildRecord('case')])));

    const { records } = await syncRecords(account, []);
    expect(records.map((record) => record.revision)).toEqual([1, 2, 3, 4, 5]);
  });

  it('limits a page by bytes', async () => {
    const notes = Array.from({ length: 8 }, () =>
      buildRecord('note', { data: { html: 'x'.repeat(450_000) } }),
    );

    const body = await syncRecords(await createAccount(), notes);

    expect(body).toMatchObject({ cursor: 5, hasMore: true, latestRevision: 8 });
  });

  it('refuses more than MAX_PUSH_RECORD_COUNT records', async () => {
    const body = await syncRecords(await createAccount(), Array(MAX_PUSH_RECORD_COUNT + 1).fill({}));

    expect(body.code).toBe('invalid_request');
  });
});
