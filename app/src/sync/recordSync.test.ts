import { randomUUID } from 'node:crypto';
import { MAX_PUSH_RECORD_COUNT } from '@primed/domain';
import { DAY_MS } from '@primed/server/clock';
import { PDF_BYTES } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { deleteChat } from '../database/chats';
import { listRejectedChanges } from '../database/pendingRecords';
import { saveRecords } from '../database/records';
import { buildData } from '../testing/recordData';
import { interceptNextResponse, openDevices, syncInOrder } from '../testing/syncScenario';
import { recordSync } from './recordSync';

const testServer = await setUpTestServer();
const { clock } = testServer;
const id = randomUUID();

const openTwoDevices = () => openDevices(testServer, [clock, clock]);
const saveCase = (device, notes) => device.saveRecord('case', id, buildData('case', { notes }));
const getCaseNotes = async (device) => (await device.findRecord('case', id))?.data.notes;

function saveManyRecords(device, type, recordCount, overrides) {
  const records = Array.from({ length: recordCount }, () => ({
    id: randomUUID(),
    data: buildData(type, overrides),
  }));
  return device.database.runTransaction((transaction) => saveRecords(transaction, type, records));
}

describe('rule 1: tombstones', () => {
  it('deletes a case on the other device', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'original');
    await syncInOrder(first, second);

    await first.deleteRecord('case', id);
    await syncInOrder(first, second);

    expect(await second.listRecords('case')).toEqual([]);
  });
});

describe('rule 2: the cursor is a revision', () => {
  it('delivers a case that was logged before, and uploaded after, the last sync of the other device', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'Monday');
    clock.advanceDays(1);
    await second.saveRecord('case', randomUUID(), buildData('case'));
    await second.runSync();
    clock.advanceDays(1);

    await syncInOrder(first, second);

    expect(await getCaseNotes(second)).toBe('Monday');
  });
});

describe('rule 3: separate validation', () => {
  it('keeps a rejected record on the device, marked', async () => {
    const [device] = await openTwoDevices();
    await saveCase(device, 'a\0b');

    await device.runSync();

    expect(await listRejectedChanges(device.database)).toMatchObject([
      { id, code: 'invalid_record', data: { notes: 'a\0b' } },
    ]);
  });

  it('syncs a valid record that is pushed with a rejected one', async () => {
    const [first, second] = await openTwoDevices();
    await first.saveRecord('case', randomUUID(), buildData('case', { notes: '\uD83E' }));
    await saveCase(first, 'valid');

    await syncInOrder(first, second);

    expect(await second.listRecords('case')).toMatchObject([{ id }]);
  });

  it('pushes a rejected record again once it is edited', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'a\0b');
    await first.runSync();

    await saveCase(first, 'corrected');
    await syncInOrder(first, second);

    expect(await getCaseNotes(second)).toBe('corrected');
  });
});

describe('rule 4: the last write wins', () => {
  it('gives the winner to the device whose earlier edit arrives last', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'earlier');
    clock.advanceMinutes(1);
    await saveCase(second, 'later');

    await syncInOrder(second, first);

    expect(await getCaseNotes(first)).toBe('later');
  });
});

describe('rule 5: paging', () => {
  it.each([
    ['count', 'case', MAX_PUSH_RECORD_COUNT + 1, {}],
    ['bytes', 'note', 4, { html: '心'.repeat(499_000) }],
  ])('transfers more than one request holds by %s', async (_limit, type, recordCount, overrides) => {
    const [first, second] = await openTwoDevices();
    await saveManyRecords(first, type, recordCount, overrides);

    await syncInOrder(first, second);

    expect(await second.listRecords(type)).toHaveLength(recordCount);
  });

  it('reports the progress of a paged pull', async () => {
    const [first, second] = await openTwoDevices();
    await saveManyRecords(first, 'folder', 2000);
    await first.runSync();
    const fractions = [];

    await second.runSync(recordSync, (fraction) => fractions.push(fraction));

    expect(fractions).toEqual([0.5, null]);
  });
});

describe('rule 6: timestamps', () => {
  const yearAheadClock = { getTime: () => clock.getTime() + 365 * DAY_MS };

  it('lets a later concurrent edit win over a device whose clock is a year ahead', async () => {
    const [first, second] = await openDevices(testServer, [yearAheadClock, clock]);
    await syncInOrder(first, second);
    await saveCase(first, 'earlier');
    clock.advanceMinutes(1);
    await saveCase(second, 'later');

    await syncInOrder(first, second, first);

    expect(await getCaseNotes(first)).toBe('later');
  });

  it('lets an edit replace a version that is stamped a year ahead', async () => {
    const [first, second] = await openDevices(testServer, [yearAheadClock, clock]);
    await saveCase(first, 'stamped before the offset was known');
    await syncInOrder(first, second);

    await saveCase(second, 'later');
    await syncInOrder(second, first);

    expect(await getCaseNotes(first)).toBe('later');
  });
});

describe('rule 7: changes during a push', () => {
  it('syncs an edit that is made while the push is in flight', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'sent');
    interceptNextResponse(first, () => saveCase(first, 'edited in flight'));

    await syncInOrder(first, second);

    expect(await getCaseNotes(second)).toBe('edited in flight');
  });

  it('keeps a case deleted that is deleted while its push is in flight', async () => {
    const [first, second] = await openTwoDevices();
    await saveCase(first, 'sent');
    interceptNextResponse(first, () => first.deleteRecord('case', id));

    await syncInOrder(first, second);

    expect([await first.listRecords('case'), await second.listRecords('case')]).toEqual([[], []]);
  });
});

describe('rule 8: folder deletion', () => {
  it('leaves the notes of the folder unchanged', async () => {
    const [first, second] = await openTwoDevices();
    await first.saveRecord('folder', id, buildData('folder'));
    await first.saveRecord('note', randomUUID(), buildData('note', { folderId: id }));
    await first.runSync();
    const expectedNotes = await first.listRecords('note');

    await first.deleteRecord('folder', id);
    await syncInOrder(first, second);

    expect(await second.listRecords('note')).toEqual(expectedNotes);
  });
});

describe('rule 11: incomplete records', () => {
  it.each([
    ['sending', 0],
    ['streaming', 0],
    ['done', 1],
    ['failed', 1],
  ])('for a message that is %s, pushes %i records', async (status, expectedCount) => {
    const [first, second] = await openTwoDevices();
    await first.saveRecord('message', id, buildData('message', { status }));

    await syncInOrder(first, second);

    expect(await second.listRecords('message')).toHaveLength(expectedCount);
  });

  it('keeps a record pending until its file is uploaded', async () => {
    const [device] = await openTwoDevices();
    const file = await device.files.addFile(
      randomUUID(),
      await device.storage.writeCacheFile('a.pdf', PDF_BYTES),
    );
    await device.saveRecord('note', id, buildData('note', { fileUrl: file.url }));

    await device.runSync();

    expect(await device.findRecord('note', id)).toMatchObject({ syncStatus: 'pending' });
  });
});

describe('rule 12: chat deletion', () => {
  async function openSharedChat() {
    const [first, second] = await openTwoDevices();
    await first.saveRecord('chat', id, buildData('chat'));
    await syncInOrder(first, second);
    await second.saveRecord('message', randomUUID(), buildData('message', { chatId: id }));
    return [first, second];
  }

  it.each([
    ['before', [1, 0, 1]],
    ['after', [0, 1]],
  ])('deletes a message that reaches the server %s the deletion', async (_description, syncOrder) => {
    const devices = await openSharedChat();

    await devices[0].deleteRecord('chat', id);
    await syncInOrder(...syncOrder.map((index) => devices[index]));

    expect(await devices[1].listRecords('message')).toEqual([]);
  });

  it.each([
    ['before', [1, 0, 1]],
    ['after', [0, 1, 0]],
  ])(
    'keeps only the new message of a later continuation that is pushed %s the deletion',
    async (_description, syncOrder) => {
      const devices = await openSharedChat();
      await syncInOrder(devices[1], devices[0]);
      await devices[0].database.runTransaction((transaction) => deleteChat(transaction, id));
      clock.advanceMinutes(1);
      const messageId = randomUUID();

      await devices[1].saveRecord('chat', id, buildData('chat'));
      await devices[1].saveRecord('message', messageId, buildData('message', { chatId: id }));
      await syncInOrder(...syncOrder.map((index) => devices[index]));

      expect(await devices[0].listRecords('chat')).toMatchObject([{ id }]);
      expect(await devices[0].listRecords('message')).toMatchObject([{ id: messageId }]);
    },
  );
});
