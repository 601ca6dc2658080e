import { randomUUID } from 'node:crypto';
import { MAX_NOTE_HTML_LENGTH } from '@primed/domain';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';
import { openLocalDatabase } from '../../database/localDatabase';
import { MAX_LOCAL_HTML_LENGTH } from '../../database/notes';
import { countPendingRecords } from '../../database/pendingRecords';
import { openDevices } from '../../testing/syncScenario';
import { getSaveStatus } from './noteSessionState';
import { listStoredNotes, openSession } from './testing/openSession';

const testServer = await setUpTestServer();

async function openNewNote(signal?) {
  const [device] = await openDevices(testServer, [{}]);
  return { device, session: await openSession(device, randomUUID(), signal) };
}

describe('saving', () => {
  it('saves an edit automatically', async () => {
    const { device, session } = await openNewNote();

    session.editTitle('Handoff');

    await expect.poll(() => listStoredNotes(device)).toMatchObject([{ title: 'Handoff' }]);
  });

  it('saves the last keystroke when the note is closed during a write', async () => {
    const { device, session } = await openNewNote();
    const removeListener = device.database.addChangeListener(() => session.editBody('<p>480</p>', null));
    session.editBody('<p>48</p>', null);
    await session.saveEdits();
    removeListener();

    await session.finishEditing();

    expect(await listStoredNotes(device)).toMatchObject([{ html: '<p>480</p>' }]);
  });

  it('keeps the edits of a failed write for the next one', async () => {
    const { device, session } = await openNewNote();
    vi.spyOn(device.database, 'runTransaction').mockRejectedValueOnce(new Error('Disk full'));
    session.editTitle('Handoff');

    const results = [await session.finishEditing(), await session.finishEditing()];

    expect(results).toEqual([false, true]);
    expect(await listStoredNotes(device)).toMatchObject([{ title: 'Handoff' }]);
  });

  it('saves before the database of an expired account closes', async () => {
    const abortController = new AbortController();
    const { device, session } = await openNewNote(abortController.signal);
    session.editTitle('Handoff');

    abortController.abort();
    await device.database.close();

    const database = await openLocalDatabase(await device.storage.sqlite.openDatabase('test.db'));
    expect(await listStoredNotes({ database }).finally(database.close)).toMatchObject([{ title: 'Handoff' }]);
  });

  it('keeps a note that is too long to sync on the phone, marked as rejected', async () => {
    const { device, session } = await openNewNote();
    session.editBody('a'.repeat(MAX_NOTE_HTML_LENGTH + 1), null);

    await session.finishEditing();
    await device.runSync();

    const { syncStatus, data } = await device.findRecord('note', session.noteId);
    expect([syncStatus, data.html.length]).toEqual(['rejected', MAX_NOTE_HTML_LENGTH + 1]);
  });

  it('reports a note that is too long to store as not saved', async () => {
    const { session } = await openNewNote();
    session.editBody('a'.repeat(MAX_LOCAL_HTML_LENGTH + 1), null);

    await session.finishEditing();

    expect(getSaveStatus(session.store.getState())).toBe('failed');
  });

  it('does not save a pending edit after the note is deleted', async () => {
    const { device, session } = await openNewNote();
    session.editTitle('Hand');
    await session.saveEdits();
    session.editTitle('Handoff');

    await session.deleteNote();
    await session.finishEditing();

    expect(await listStoredNotes(device)).toEqual([]);
  });
});

describe('a new note', () => {
  it('leaves no record or tombstone if it never had text', async () => {
    const { device, session } = await openNewNote();
    await session.moveNote(randomUUID());
    session.editBody('<ul><li><p></p></li></ul>', null);

    await session.saveEdits();
    await session.finishEditing();

    expect(await countPendingRecords(device.database)).toBe(0);
  });

  it('is deleted if its text is erased again', async () => {
    const { device, session } = await openNewNote();
    session.editTitle('Handoff');
    await session.saveEdits();

    session.editTitle('');
    await session.finishEditing();

    expect(await listStoredNotes(device)).toEqual([]);
  });

  it('is created in the folder that was chosen before the first edit', async () => {
    const { device, session } = await openNewNote();
    const folderId = randomUUID();
    await session.moveNote(folderId);

    session.editTitle('Handoff');
    await session.finishEditing();

    expect(await listStoredNotes(device)).toMatchObject([{ folderId }]);
  });
});
