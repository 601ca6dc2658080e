import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { BLANK_NOTE } from '../../database/notes';
import { openDevices, syncInOrder } from '../../testing/syncScenario';
import { listStoredNotes, openSession } from './testing/openSession';

const ORIGINAL_NOTE = { ...BLANK_NOTE, title: 'Setup', html: '<p>original</p>' };
const LOCAL_HTML = '<p>local</p>';
const REMOTE_HTML = '<p>remote</p>';
const BOTH_VERSIONS = [{ html: LOCAL_HTML }, { html: REMOTE_HTML, isConflictCopy: true }];

const testServer = await setUpTestServer();

/** Opens a note on `local` that `remote` also has. */
async function openSharedNote() {
  const [local, remote] = await openDevices(testServer);
  const noteId = randomUUID();
  const editRemotely = (fields) => remote.saveRecord('note', noteId, { ...ORIGINAL_NOTE, ...fields });
  const syncDevices = () => syncInOrder(remote, local, remote);
  await editRemotely({});
  await syncDevices();
  return { local, remote, editRemotely, syncDevices, session: await openSession(local, noteId) };
}

describe('an edit on another device', () => {
  it('survives when the stale copy is only viewed here', async () => {
    const { local, session, editRemotely, syncDevices } = await openSharedNote();
    await editRemotely({ html: REMOTE_HTML });

    await session.finishEditing();
    await syncDevices();

    expect(await listStoredNotes(local)).toMatchObject([{ html: REMOTE_HTML }]);
  });

  it('replaces a body that is only viewed', async () => {
    const { session, editRemotely, syncDevices } = await openSharedNote();

    await editRemotely({ html: REMOTE_HTML });
    await syncDevices();

    expect(session.store.getState()).toMatchObject({ draft: { html: REMOTE_HTML }, bodyVersion: 1 });
  });

  it('becomes a conflict copy when a keystroke from the replaced editor arrives late', async () => {
    const { local, session, editRemotely, syncDevices } = await openSharedNote();
    await editRemotely({ html: REMOTE_HTML });
    await syncDevices();

    session.editBody(LOCAL_HTML, ORIGINAL_NOTE.html);
    await session.finishEditing();

    expect(await listStoredNotes(local)).toMatchObject(BOTH_VERSIONS);
  });

  it('becomes a conflict copy on both devices when the body is edited here', async () => {
    const { remote, session, editRemotely, syncDevices } = await openSharedNote();
    await editRemotely({ html: REMOTE_HTML });
    session.editBody(LOCAL_HTML, ORIGINAL_NOTE.html);
    await syncDevices();

    await session.finishEditing();
    await syncDevices();

    expect(await listStoredNotes(remote)).toMatchObject(BOTH_VERSIONS);
  });

  it('merges without a copy when it changed only the title and folder', async () => {
    const { local, session, editRemotely, syncDevices } = await openSharedNote();
    const remoteFields = { title: 'Room 4', folderId: randomUUID() };
    await editRemotely(remoteFields);
    await syncDevices();

    session.editBody(LOCAL_HTML, ORIGINAL_NOTE.html);
    await session.finishEditing();

    expect(await listStoredNotes(local)).toMatchObject([{ ...remoteFields, html: LOCAL_HTML }]);
  });
});

describe('an edit on another device after a synced edit here', () => {
  async function openReplacedNote() {
    const { local, session, editRemotely, syncDevices } = await openSharedNote();
    session.editBody(LOCAL_HTML, ORIGINAL_NOTE.html);
    await session.saveEdits();
    await syncDevices();
    await editRemotely({ html: REMOTE_HTML });
    await syncDevices();
    return { local, session };
  }

  it('is reported without replacing the body', async () => {
    const { session } = await openReplacedNote();

    expect(session.store.getState()).toMatchObject({ draft: { html: LOCAL_HTML }, remoteChange: 'replaced' });
  });

  it('replaces the body on reloadNote', async () => {
    const { session } = await openReplacedNote();

    await session.reloadNote();

    expect(session.store.getState()).toMatchObject({ draft: { html: REMOTE_HTML }, remoteChange: null });
  });

  it('becomes the only conflict copy when reloadNote is called between two keystrokes', async () => {
    const { local, session } = await openReplacedNote();
    session.editBody('<p>local 1</p>', ORIGINAL_NOTE.html);

    await session.reloadNote();
    session.editBody('<p>local 12</p>', ORIGINAL_NOTE.html);
    await session.finishEditing();

    expect(await listStoredNotes(local)).toMatchObject([{ html: '<p>local 12</p>' }, { html: REMOTE_HTML }]);
  });
});

describe('a deletion on another device', () => {
  it('stands when the note is only viewed here', async () => {
    const { local, remote, session, syncDevices } = await openSharedNote();
    await remote.deleteRecord('note', session.noteId);
    await syncDevices();

    await session.finishEditing();

    expect(await listStoredNotes(local)).toEqual([]);
  });

  it('can be undone while the note is open', async () => {
    const { remote, session, syncDevices } = await openSharedNote();
    await remote.deleteRecord('note', session.noteId);
    await syncDevices();

    await session.restoreNote();
    await syncDevices();

    expect(await listStoredNotes(remote)).toEqual([ORIGINAL_NOTE]);
  });

  it('is undone when the body was edited here', async () => {
    const { remote, session, syncDevices } = await openSharedNote();
    session.editBody(LOCAL_HTML, ORIGINAL_NOTE.html);
    await session.saveEdits();
    await syncDevices();

    await remote.deleteRecord('note', session.noteId);
    await syncDevices();
    await syncDevices();

    expect(await listStoredNotes(remote)).toMatchObject([{ html: LOCAL_HTML }]);
  });
});
