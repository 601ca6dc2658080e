import { randomUUID } from 'node:crypto';
import { PDF_BYTES } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { saveNote } from '../database/notes';
import { openDevices, syncInOrder } from '../testing/syncScenario';
import { uploadSync } from './uploadSync';

const testServer = await setUpTestServer();
const { clock, database, settings } = testServer;
const id = randomUUID();

const openTwoDevices = () => openDevices(testServer, [clock, clock]);

async function restoreEmptyBackup() {
  await database.deleteFrom('records').execute();
  await database.deleteFrom('media').execute();
  await database.updateTable('users').set({ syncRevision: 0 }).execute();
  settings.SYNC_EPOCH = randomUUID();
}

function writeNote(device, fields) {
  clock.advanceMinutes(1);
  return device.database.runTransaction((transaction) => saveNote(transaction, { id, ...fields }));
}

async function uploadDocument(device) {
  const { url } = await device.files.addFile(
    randomUUID(),
    await device.storage.writeCacheFile('picked', PDF_BYTES),
  );
  await writeNote(device, { kind: 'document', fileUrl: url });
  await device.runSync(uploadSync);
}

async function syncWithUploads(device) {
  await device.runSync();
  await device.runSync(uploadSync);
  await device.runSync();
}

describe('rule 9: a new sync epoch', () => {
  it('restores the records that the server lost', async () => {
    const [first, second] = await openTwoDevices();
    await writeNote(first, { html: 'written after the backup' });
    await first.runSync();
    await restoreEmptyBackup();

    await syncInOrder(first, second);

    expect(await second.listRecords('note')).toMatchObject([{ data: { html: 'written after the backup' } }]);
  });

  it('detects the conflict of an edit that is pushed with a revision of the old epoch', async () => {
    const [first, second] = await openTwoDevices();
    await writeNote(first, { html: 'original' });
    await syncInOrder(first, second);
    await writeNote(first, { html: 'earlier' });
    await writeNote(second, { html: 'later' });
    await restoreEmptyBackup();

    await syncInOrder(first, second);

    const notes = await second.listRecords('note');
    expect(notes.map((note) => note.data.html).sort()).toEqual(['earlier', 'later']);
  });

  it('uploads the file of a document that was still pending again', async () => {
    const [device] = await openTwoDevices();
    await device.runSync();
    await uploadDocument(device);
    await restoreEmptyBackup();

    await syncWithUploads(device);

    expect(await device.findRecord('note', id)).toMatchObject({ syncStatus: 'synced' });
  });

  it('clears the rejection of a document once the device that has its file restores it', async () => {
    const [first, second] = await openTwoDevices();
    await uploadDocument(first);
    await syncInOrder(first, second);
    await restoreEmptyBackup();
    await syncWithUploads(second);

    await syncWithUploads(first);
    await second.runSync();

    expect(await second.findRecord('note', id)).toMatchObject({ syncStatus: 'synced' });
  });
});
