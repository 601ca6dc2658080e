import { readdir, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { runCleanup } from './cleanup';
import { buildRecord, PDF_BYTES, syncRecords } from './testing/fixtures';
import { setUpTestServer } from './testing/setUpTestServer';

const { createAccount, clock, dependencies, mediaDirectory } = await setUpTestServer();

async function uploadDocument() {
  const account = await createAccount();
  const { url } = (await account.uploadFile(PDF_BYTES)).json();
  const record = buildRecord('note', { data: { kind: 'document', fileUrl: url } });
  return { account, record, getFileStatus: async () => (await account.sendRequest('GET', url)).statusCode };
}

async function runCleanupAfterDays(dayCount) {
  clock.advanceDays(dayCount);
  await runCleanup(dependencies);
}

describe('runCleanup', () => {
  it.each([
    [29, 200],
    [31, 404],
  ])('after %i days, a file that nothing refers to returns %i', async (dayCount, expectedStatus) => {
    const { getFileStatus } = await uploadDocument();

    await runCleanupAfterDays(dayCount);

    expect(await getFileStatus()).toBe(expectedStatus);
  });

  it('keeps a file that a record refers to', async () => {
    const { account, record, getFileStatus } = await uploadDocument();
    await syncRecords(account, [record]);

    await runCleanupAfterDays(60);

    expect(await getFileStatus()).toBe(200);
  });

  it.each([
    [29, 200],
    [31, 404],
  ])('%i days after the deletion of its record, a file returns %i', async (dayCount, expectedStatus) => {
    const { account, record, getFileStatus } = await uploadDocument();
    await syncRecords(account, [record]);
    await runCleanupAfterDays(40);
    await syncRecords(account, [{ ...record, isDeleted: true, updatedAt: new Date().toISOString() }]);
    await runCleanupAfterDays(0);

    await runCleanupAfterDays(dayCount);

    expect(await getFileStatus()).toBe(expectedStatus);
  });

  it('deletes the partial upload of a killed process', async () => {
    await writeFile(`${mediaDirectory}/partial/upload`, PDF_BYTES);

    await runCleanupAfterDays(1);

    expect(await readdir(`${mediaDirectory}/partial`)).toEqual([]);
  });
});
