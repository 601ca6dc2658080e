import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@primed/domain';
import { PDF_BYTES } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';
import { updateNote } from '../database/notes';
import { listRejectedChanges, requeueRecords } from '../database/pendingRecords';
import { buildData } from '../testing/recordData';
import { interceptNextResponse, openDevices, syncWithLostResponse } from '../testing/syncScenario';
import { uploadSync } from './uploadSync';

const testServer = await setUpTestServer({ environment: { STORAGE_QUOTA_MB: '1' } });
const noteId = randomUUID();

async function addDocument(device, content = PDF_BYTES, id = noteId) {
  const { url } = await device.files.addFile(
    randomUUID(),
    await device.storage.writeCacheFile('picked', content),
  );
  await device.saveRecord('note', id, buildData('note', { kind: 'document', fileUrl: url }));
  return url;
}

const readDocument = async (device, url) => readFile(await device.files.getLocalUri(url));
const listFileNames = (device) => readdir(`${device.storage.directory}/files`);

describe('adding a file', () => {
  it('makes it readable before the upload', async () => {
    const [device] = await openDevices(testServer);

    const url = await addDocument(device);

    expect(await readDocument(device, url)).toEqual(PDF_BYTES);
  });

  it.each([
    ['payload_too_large', Buffer.concat([PDF_BYTES], MAX_FILE_BYTES + 1)],
    ['unsupported_media_type', Buffer.from('plain text')],
  ])('fails with %s', async (code, content) => {
    const [device] = await openDevices(testServer);

    await expect(addDocument(device, content)).rejects.toMatchObject({ code });
  });
});

describe('uploadSync', () => {
  it('makes the file readable on another device', async () => {
    const [first, second] = await openDevices(testServer);
    const url = await addDocument(first);

    await first.runSync(uploadSync);

    expect(await readDocument(second, url)).toEqual(PDF_BYTES);
  });

  it('lets the record sync after an upload whose response was lost', async () => {
    const [device] = await openDevices(testServer);
    await addDocument(device);
    await syncWithLostResponse(device, uploadSync);

    await device.runSync(uploadSync);
    await device.runSync();

    expect(await device.findRecord('note', noteId)).toMatchObject({ syncStatus: 'synced' });
  });

  it('marks the record as rejected when the file exceeds the quota', async () => {
    const [device] = await openDevices(testServer);
    await addDocument(device, Buffer.concat([PDF_BYTES], 2 ** 21));

    await device.runSync(uploadSync);

    expect(await listRejectedChanges(device.database)).toMatchObject([{ code: 'storage_quota_exceeded' }]);
  });

  it.each([
    ['retried', (transaction) => requeueRecords(transaction, 'rejected')],
    ['saved', (transaction) => updateNote(transaction, { id: noteId })],
  ])(
    'uploads a file that the server has lost again when its record is %s',
    async (_description, queueRecord) => {
      const [first, second] = await openDevices(testServer);
      const url = await addDocument(first);
      await first.runSync(uploadSync);
      await testServer.database.deleteFrom('media').execute();
      await first.runSync();

      await first.database.runTransaction(queueRecord);
      await first.runSync(uploadSync);

      expect(await readDocument(second, url)).toEqual(PDF_BYTES);
    },
  );

  it('skips the file of a document that is deleted during an earlier upload', async () => {
    const [device] = await openDevices(testServer);
    const noteIds = [randomUUID(), randomUUID()];
    for (const id of noteIds) await addDocument(device, PDF_BYTES, id);
    interceptNextResponse(device, () => Promise.all(noteIds.map((id) => device.deleteRecord('note', id))));
    const uploadFile = vi.spyOn(device.files, 'uploadFile');

    await device.runSync(uploadSync);

    expect(uploadFile).toHaveBeenCalledOnce();
  });

  it('deletes the local file of a deleted record', async () => {
    const [device] = await openDevices(testServer);
    await addDocument(device);
    await device.runSync(uploadSync);

    await device.deleteRecord('note', noteId);
    await device.runSync(uploadSync);

    expect(await listFileNames(device)).toEqual([]);
  });

  it('keeps the local file of a renamed record', async () => {
    const [device] = await openDevices(testServer);
    const fileUrl = await addDocument(device);
    await device.runSync(uploadSync);

    await device.saveRecord('note', noteId, buildData('note', { title: 'Renamed', fileUrl }));
    await device.runSync(uploadSync);

    expect(await listFileNames(device)).toHaveLength(1);
  });
});

describe('downloading a file', () => {
  async function uploadFromOtherDevice() {
    const [first, second] = await openDevices(testServer);
    const url = await addDocument(first);
    await first.runSync(uploadSync);
    return { device: second, url };
  }

  it('happens once for concurrent and later reads', async () => {
    const { device, url } = await uploadFromOtherDevice();
    const downloadFile = vi.spyOn(device.storage.fileSystem, 'downloadFile');

    await Promise.all([readDocument(device, url), readDocument(device, url)]);
    await readDocument(device, url);

    expect(downloadFile).toHaveBeenCalledOnce();
  });

  it.each([
    ['unauthorized', 'sessions'],
    ['file_not_found', 'media'],
  ])('fails with %s when the server has no row in %s', async (code, tableName) => {
    const { device, url } = await uploadFromOtherDevice();
    await testServer.database.deleteFrom(tableName).execute();

    await expect(device.files.getLocalUri(url)).rejects.toMatchObject({ code });
  });

  it('stores nothing when the response is not a media file', async () => {
    const { device } = await uploadFromOtherDevice();

    await expect(device.files.getLocalUri('/openapi.json')).rejects.toMatchObject({
      code: 'invalid_response',
    });

    expect(await listFileNames(device)).toEqual([]);
  });
});
