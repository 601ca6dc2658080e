import { randomUUID } from 'node:crypto';
import { ITEM_CHANGES_PAGE_SIZE } from '@primed/domain';
import { createTestTeam } from '@primed/server/teams/testing/teamFixtures';
import { PNG_BYTES } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { countPendingItemEdits } from '../database/itemEdits';
import { countMissingFiles } from '../database/sharedItems';
import { findTeam, listTeamMembers, listTeams } from '../database/teams';
import { joinTeam } from '../services/teams/teamApi';
import { setUpTeam } from '../services/teams/testing/teamScenario';
import { buildData } from '../testing/recordData';
import { interceptNextResponse } from '../testing/syncScenario';
import { createSyncScheduler } from './syncScheduler';
import { TEAM_SYNC_TASKS, teamFileSync } from './teamSync';

const testServer = await setUpTestServer();

async function attachImage(team, item) {
  const { url } = (await team.admin.uploadFile(PNG_BYTES)).json();
  await team.putItem(item, { fileUrl: url, fileName: 'circuit.png' });
  return url;
}

describe('refreshing a team', () => {
  it('caches the team', async () => {
    const { team, device } = await setUpTeam(testServer);

    expect(await listTeams(device.database)).toMatchObject([
      { id: team.id, role: 'member', refreshedAt: expect.any(Number) },
    ]);
  });

  it('caches the members', async () => {
    const { team, device } = await setUpTeam(testServer);

    expect(await listTeamMembers(device.database, team.id)).toMatchObject([
      { role: 'admin' },
      { role: 'member' },
    ]);
  });

  it('caches the items', async () => {
    const { item, device } = await setUpTeam(testServer);

    expect((await device.findItem(item)).item).toEqual(item);
  });

  it('downloads more than one page of changes', async () => {
    const { team, device } = await setUpTeam(testServer);
    await Promise.all(Array.from({ length: ITEM_CHANGES_PAGE_SIZE + 1 }, () => team.createItem()));

    await device.syncTeams();

    expect(await device.listProtocols()).toHaveLength(ITEM_CHANGES_PAGE_SIZE + 2);
  });

  it('requests no items when the team is unchanged', async () => {
    const { team, device } = await setUpTeam(testServer);
    const sendRequest = vi.spyOn(device.api, 'sendRequest');

    await device.syncTeams();

    expect(sendRequest.mock.calls.map(([, request]) => request.url)).toEqual([
      '/teams',
      `${team.path}/members`,
    ]);
  });

  it('removes an item that was deleted', async () => {
    const { team, item, device } = await setUpTeam(testServer);
    await team.deleteItem(item);

    await device.syncTeams();

    expect(await device.findItem(item)).toBeNull();
  });

  it('keeps a team that is joined while the list of teams is in flight', async () => {
    const { device } = await setUpTeam(testServer);
    const otherTeam = await createTestTeam(testServer);
    interceptNextResponse(device, async () => joinTeam(device, (await otherTeam.createInvite()).code));

    await device.syncTeams();

    expect(await findTeam(device.database, otherTeam.id)).not.toBeNull();
  });
});

describe('after a database restore', () => {
  /** Caches a second item, then returns the server to its state before that item was created. */
  async function cacheItemAndRestore(team, device) {
    const lostItem = await team.createItem({ title: 'Lost in the restore' });
    await device.syncTeams();
    await testServer.database.deleteFrom('sharedItems').where('id', '=', lostItem.id).execute();
    await testServer.database
      .updateTable('teams')
      .set({ itemsRevision: 1 })
      .where('id', '=', team.id)
      .execute();
  }

  it('replaces the items when the revision has gone back', async () => {
    const { team, item, device } = await setUpTeam(testServer);
    await cacheItemAndRestore(team, device);

    await device.syncTeams();

    expect(await device.listProtocols()).toMatchObject([{ id: item.id, status: 'read' }]);
  });

  it('replaces the items on a new sync epoch although the revision is equal', async () => {
    const { team, item, device } = await setUpTeam(testServer);
    await device.runSync();
    await cacheItemAndRestore(team, device);
    const laterItem = await team.createItem({ title: 'Saved after the restore' });
    testServer.settings.SYNC_EPOCH = '2';
    onTestFinished(() => void (testServer.settings.SYNC_EPOCH = '1'));

    await device.runSync();
    await device.syncTeams();

    expect(await device.listProtocols()).toMatchObject([{ id: item.id }, { id: laterItem.id }]);
  });
});

describe('attached files', () => {
  function startScheduler(device) {
    const abortController = new AbortController();
    onTestFinished(() => abortController.abort());
    return createSyncScheduler(device, TEAM_SYNC_TASKS, abortController.signal);
  }

  it('are downloaded without being opened', async () => {
    const { team, item, device } = await setUpTeam(testServer);
    await attachImage(team, item);

    await startScheduler(device).syncNow();

    await expect.poll(() => countMissingFiles(device.database, team.id)).toBe(0);
    expect(await device.listFileNames()).toHaveLength(1);
  });

  it('count as missing after a failed download, which does not stop the others', async () => {
    const { team, item, device } = await setUpTeam(testServer);
    await attachImage(team, item);
    await attachImage(team, await team.createItem());
    await device.syncTeams();
    vi.spyOn(device.storage.fileSystem, 'downloadFile').mockRejectedValueOnce(new Error('Connection reset'));

    await expect(device.runSync(teamFileSync)).rejects.toMatchObject({ code: 'network_failed' });

    expect(await countMissingFiles(device.database, team.id)).toBe(1);
  });

  it('do not delay an edit while their download is stalled', async () => {
    const { team, item, device } = await setUpTeam(testServer, 'admin');
    await attachImage(team, item);
    await device.syncTeams();
    const downloadFile = vi
      .spyOn(device.storage.fileSystem, 'downloadFile')
      .mockReturnValue(new Promise(() => {}));
    void startScheduler(device).syncNow();
    await expect.poll(() => downloadFile).toHaveBeenCalled();

    await device.saveItem();

    await expect.poll(() => countPendingItemEdits(device.database)).toBe(0);
  });
});

describe('a removed member', () => {
  it('loses the team with its items, edits and files', async () => {
    const { team, item, account, device } = await setUpTeam(testServer, 'admin');
    await attachImage(team, item);
    await device.syncTeams();
    await device.runSync(teamFileSync);
    await device.saveItem({ id: item.id });
    await team.removeMember(account);

    await device.syncTeams();

    expect(await listTeams(device.database)).toEqual([]);
    expect(await device.findItem(item)).toBeNull();
    expect(await device.listFileNames()).toEqual([]);
  });

  it('loses the file of a past version', async () => {
    const { team, item, account, device } = await setUpTeam(testServer);
    const url = await attachImage(team, item);
    await team.putItem(item, { fileUrl: null });
    await device.files.getLocalUri(url);
    await team.removeMember(account);

    await device.syncTeams();

    expect(await device.listFileNames()).toEqual([]);
  });

  it('loses a file whose download ends after the team was dropped', async () => {
    const { team, item, account, device } = await setUpTeam(testServer);
    await attachImage(team, item);
    await device.syncTeams();
    const { downloadFile } = device.storage.fileSystem;
    vi.spyOn(device.storage.fileSystem, 'downloadFile').mockImplementation(async (...parameters) => {
      await downloadFile(...parameters);
      await team.removeMember(account);
      await device.syncTeams();
    });

    await device.runSync(teamFileSync);

    expect(await device.listFileNames()).toEqual([]);
  });

  it('keeps past answers without the team’s passages', async () => {
    const { team, item, account, device } = await setUpTeam(testServer);
    const messageId = randomUUID();
    const source = { citationIndex: 1, kind: 'teamItem', id: item.id, title: item.title, teamId: team.id };
    await device.saveRecord(
      'message',
      messageId,
      buildData('message', { sources: [{ ...source, passage: item.body }] }),
    );
    await team.removeMember(account);

    await device.syncTeams();

    expect((await device.findRecord('message', messageId)).data.sources).toEqual([
      { ...source, passage: '' },
    ]);
  });
});
