import { getJson } from '@primed/server/teams/testing/teamFixtures';
import { PNG_BYTES } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, vi } from 'vitest';
import { countPendingItemEdits, discardItemEdit, listRejectedItemEdits } from '../database/itemEdits';
import { AppError } from '../services/appError';
import { openTeamDevice, setUpTeam } from '../services/teams/testing/teamScenario';
import { interceptNextResponse, syncWithLostResponse } from '../testing/syncScenario';
import { teamSync } from './teamSync';

const DAY_MS = 24 * 60 * 60 * 1000;

const testServer = await setUpTestServer({ environment: { STORAGE_QUOTA_MB: '1' } });
const setUpAdmin = () => setUpTeam(testServer, 'admin');
const listServerItems = (team) => getJson(team.admin, `${team.path}/items`);

describe('a queued save', () => {
  it('shows before it is sent', async () => {
    const { item, device } = await setUpAdmin();

    await device.saveItem({ id: item.id, title: 'Heparin and ACT' });

    expect(await device.listProtocols()).toMatchObject([{ title: 'Heparin and ACT', status: 'pending' }]);
  });

  it('becomes the next version', async () => {
    const { item, device } = await setUpAdmin();
    await device.saveItem({ id: item.id, body: 'edited' });

    await device.syncTeams();

    expect(await device.findItem(item)).toMatchObject({ item: { body: 'edited', version: 2 }, edit: null });
  });

  it('uploads its file first', async () => {
    const { team, item, device } = await setUpAdmin();
    const { url } = await device.addFile(PNG_BYTES);
    await device.saveItem({ id: item.id, fileUrl: url, fileName: 'circuit.png' });

    await device.syncTeams();

    expect((await team.admin.sendRequest('GET', url)).rawPayload).toEqual(PNG_BYTES);
  });

  it('increments the version once when it is retried', async () => {
    const { item, device } = await setUpAdmin();
    await device.saveItem({ id: item.id, body: 'edited' });
    await syncWithLostResponse(device, teamSync);

    await device.syncTeams();

    expect(await device.findItem(item)).toMatchObject({ item: { version: 2 }, edit: null });
  });

  it('is not lost when it is made while the item’s creation is in flight', async () => {
    const { device } = await setUpAdmin();
    const item = await device.saveItem({ body: 'first' });
    interceptNextResponse(device, () => device.saveItem({ id: item.id, body: 'second' }));

    await device.syncTeams();
    await device.syncTeams();

    expect((await device.findItem(item)).serverItem).toMatchObject({ body: 'second', version: 2 });
  });

  it('stays queued after a temporary failure, without blocking other saves', async () => {
    const { device } = await setUpAdmin();
    await device.saveItem();
    await device.saveItem();
    vi.spyOn(device.api, 'sendRequest').mockRejectedValueOnce(new AppError('internal_error', 'HTTP 500'));

    await expect(device.syncTeams()).rejects.toMatchObject({ code: 'internal_error' });

    expect(await countPendingItemEdits(device.database)).toBe(1);
  });

  it('is stamped after the cached version when the phone’s clock is behind', async () => {
    const { team, item, account } = await setUpAdmin();
    const device = await openTeamDevice(testServer, team.id, account, () => Date.now() - DAY_MS);
    await device.syncTeams();
    await device.saveItem({ id: item.id, body: 'edited' });

    await device.syncTeams();

    expect(await listServerItems(team)).toMatchObject([{ body: 'edited' }]);
  });

  it('loses to a later save although the phone’s clock is ahead', async () => {
    const { team, item, account } = await setUpAdmin();
    const device = await openTeamDevice(testServer, team.id, account, () => Date.now() + DAY_MS);
    await device.runSync();
    await device.syncTeams();
    await device.saveItem({ id: item.id, body: 'earlier' });
    testServer.clock.advanceMinutes(1);
    await team.putItem(item, { body: 'later' });

    await device.syncTeams();

    expect(await listServerItems(team)).toMatchObject([{ body: 'later' }]);
  });
});

describe('a rejected save', () => {
  async function rejectSave(changeServer) {
    const scenario = await setUpAdmin();
    await scenario.device.saveItem({ id: scenario.item.id, body: 'draft' });
    testServer.clock.advanceMinutes(1);
    await changeServer(scenario);
    await scenario.device.syncTeams();
    return scenario;
  }

  const saveLaterVersion = ({ team, item }) => team.putItem(item, { body: 'later' });

  it.each([
    ['stale_edit', 'later', saveLaterVersion],
    ['forbidden', 'original', ({ team, account }) => team.setRole(account, 'member')],
    ['not_found', 'draft', ({ team, item }) => team.deleteItem(item)],
  ])(
    'stays as a draft after %s, and the item shows the %s body',
    async (rejectionCode, body, changeServer) => {
      const { item, device } = await rejectSave(changeServer);

      expect(await device.findItem(item)).toMatchObject({
        item: { body },
        edit: { item: { body: 'draft' }, rejectionCode },
      });
      expect(await device.listProtocols()).toMatchObject([{ status: 'draft' }]);
    },
  );

  it('stays as a draft when its file is refused', async () => {
    const { device } = await setUpAdmin();
    const { url } = await device.addFile(Buffer.concat([PNG_BYTES, Buffer.alloc(1024 * 1024)]));
    const item = await device.saveItem({ fileUrl: url, fileName: 'circuit.png' });

    await device.syncTeams();

    expect(await listRejectedItemEdits(device.database)).toMatchObject([
      { itemId: item.id, code: 'storage_quota_exceeded' },
    ]);
  });

  it('applies when it is saved again', async () => {
    const { team, item, device } = await rejectSave(saveLaterVersion);

    await device.saveItem({ id: item.id, body: 'draft' });
    await device.syncTeams();

    expect(await listServerItems(team)).toMatchObject([{ body: 'draft', version: 3 }]);
  });

  it('leaves the server’s version when it is discarded', async () => {
    const { item, device } = await rejectSave(saveLaterVersion);

    await device.database.runTransaction((transaction) => discardItemEdit(transaction, item.id));

    expect(await device.findItem(item)).toMatchObject({ item: { body: 'later' }, edit: null });
  });
});

describe('a queued deletion', () => {
  it('hides the item before it is sent', async () => {
    const { item, device } = await setUpAdmin();

    await device.deleteItem(item);

    expect(await device.listProtocols()).toEqual([]);
  });

  it('deletes an item whose creation was in flight', async () => {
    const { team, item, device } = await setUpAdmin();
    const newItem = await device.saveItem();
    interceptNextResponse(device, () => device.deleteItem(newItem));

    await device.syncTeams();
    await device.syncTeams();

    expect(await listServerItems(team)).toEqual([item]);
  });

  it('completes for an item that never reached the server', async () => {
    const { device } = await setUpAdmin();
    await device.deleteItem(await device.saveItem());

    await device.syncTeams();

    expect(await countPendingItemEdits(device.database)).toBe(0);
    expect(await listRejectedItemEdits(device.database)).toEqual([]);
  });

  it('is undone by a later save', async () => {
    const { team, item, device } = await setUpAdmin();
    await device.deleteItem(item);
    testServer.clock.advanceMinutes(1);
    await team.putItem(item);

    await device.syncTeams();

    expect(await device.listProtocols()).toMatchObject([{ version: 2, status: 'deletionRejected' }]);
  });
});
