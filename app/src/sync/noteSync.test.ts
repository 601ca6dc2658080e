import { randomUUID } from 'node:crypto';
import { MAX_NOTE_HTML_LENGTH } from '@primed/domain';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { saveNote, updateNote } from '../database/notes';
import {
  interceptNextResponse,
  openDevices,
  syncInOrder,
  syncWithLostResponse,
} from '../testing/syncScenario';

const testServer = await setUpTestServer();
const { clock } = testServer;
const id = randomUUID();

function editNote(device, fields) {
  clock.advanceMinutes(1);
  return device.database.runTransaction((transaction) => updateNote(transaction, { id, ...fields }));
}

async function openSharedNote() {
  const [first, second] = await openDevices(testServer, [clock, clock]);
  await first.database.runTransaction((transaction) => saveNote(transaction, { id, html: 'original' }));
  await syncInOrder(first, second);
  return [first, second];
}

async function listNoteTexts(device) {
  const notes = await device.listRecords('note');
  return notes.map(({ data }) => (data.isConflictCopy ? `copy: ${data.html}` : data.html)).sort();
}

describe('rule 10: concurrent edits of the html', () => {
  it.each([
    ['earlier', [0, 1, 0]],
    ['later', [1, 0]],
  ])('keeps the earlier edit as a copy when the %s edit is pushed first', async (_description, syncOrder) => {
    const devices = await openSharedNote();
    await editNote(devices[0], { html: 'earlier' });
    await editNote(devices[1], { html: 'later' });

    await syncInOrder(...syncOrder.map((index) => devices[index]));

    expect(await listNoteTexts(devices[0])).toEqual(['copy: earlier', 'later']);
  });

  it('creates one copy when the losing push is retried', async () => {
    const [first, second] = await openSharedNote();
    await editNote(first, { html: 'earlier' });
    await editNote(second, { html: 'later' });
    await second.runSync();

    await syncWithLostResponse(first);
    await first.runSync();

    expect(await listNoteTexts(first)).toEqual(['copy: earlier', 'later']);
  });

  it('creates no copy for edits of one device around a lost response', async () => {
    const [device] = await openSharedNote();
    await editNote(device, { html: 'earlier' });
    await syncWithLostResponse(device);

    await editNote(device, { html: 'later' });
    await device.runSync();

    expect(await listNoteTexts(device)).toEqual(['later']);
  });

  it('creates no copy for an edit that is made while the push is in flight', async () => {
    const [device] = await openSharedNote();
    await editNote(device, { html: 'sent' });
    interceptNextResponse(device, () => editNote(device, { html: 'edited in flight' }));

    await device.runSync();

    expect(await listNoteTexts(device)).toEqual(['edited in flight']);
  });

  it('creates no copy for an edit of the current revision', async () => {
    const [, second] = await openSharedNote();

    await editNote(second, { html: 'later' });
    await second.runSync();

    expect(await listNoteTexts(second)).toEqual(['later']);
  });

  it('keeps both edits when a phone backup has duplicated the deviceId', async () => {
    const [first, second] = await openSharedNote();
    for (const { database } of [first, second]) {
      await database.runTransaction((transaction) =>
        transaction.runStatement("UPDATE sync_metadata SET device_id = 'duplicate'"),
      );
    }
    await second.runSync();
    await editNote(first, { html: 'earlier' });
    await editNote(second, { html: 'later' });

    await syncInOrder(first, second);

    expect(await listNoteTexts(second)).toEqual(['copy: earlier', 'later']);
  });
});

describe('a rename and move of a stale copy', () => {
  const metadata = { title: 'Renamed', folderId: randomUUID() };
  const body = { html: 'edited' };

  it.each([
    ['later', 'last', [body, metadata], [0, 1, 0]],
    ['later', 'first', [body, metadata], [1, 0, 1]],
    ['earlier', 'first', [metadata, body], [0, 1, 0]],
    ['earlier', 'last', [metadata, body], [1, 0, 1]],
  ])('merges with an html edit when it is %s and pushed %s', async (_time, _order, edits, syncOrder) => {
    const devices = await openSharedNote();
    await editNote(devices[0], edits[0]);
    await editNote(devices[1], edits[1]);

    await syncInOrder(...syncOrder.map((index) => devices[index]));

    for (const device of devices)
      expect(await device.listRecords('note')).toMatchObject([{ data: { ...metadata, ...body } }]);
  });

  it('keeps the merged html when its push is retried', async () => {
    const [first, second] = await openSharedNote();
    await editNote(first, body);
    await editNote(second, metadata);
    await first.runSync();

    await syncWithLostResponse(second);
    await second.runSync();

    expect(await listNoteTexts(second)).toEqual(['edited']);
  });

  it('keeps the merged html as a copy when the stale html is edited next', async () => {
    const [first, second] = await openSharedNote();
    await editNote(first, body);
    await editNote(second, metadata);
    await first.runSync();
    await syncWithLostResponse(second);

    await editNote(second, { html: 'later' });
    await second.runSync();

    expect(await listNoteTexts(second)).toEqual(['copy: edited', 'later']);
  });

  it('does not replace a note that is too long to sync', async () => {
    const [first, second] = await openSharedNote();
    await editNote(first, { html: 'x'.repeat(MAX_NOTE_HTML_LENGTH + 1) });
    await first.runSync();

    await editNote(second, metadata);
    await syncInOrder(second, first);

    expect((await first.findRecord('note', id)).data.html).toHaveLength(MAX_NOTE_HTML_LENGTH + 1);
  });
});
