import { createTestTeam } from '@primed/server/teams/testing/teamFixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { setUpTeam } from '../services/teams/testing/teamScenario';
import { markItemRead } from './itemReads';
import { findTeam } from './teams';

const testServer = await setUpTestServer();

describe('read state', () => {
  async function receiveSave({ team, item, device }, body) {
    await team.putItem(item, { body });
    await device.syncTeams();
  }

  it('marks nothing on first joining', async () => {
    const { team, device } = await setUpTeam(testServer);

    expect((await findTeam(device.database, team.id)).unreadCount).toBe(0);
  });

  it('marks an item that is added later as new', async () => {
    const { team, device } = await setUpTeam(testServer);
    await team.createItem({ title: 'Protamine reversal' });

    await device.syncTeams();

    expect(await device.listProtocols()).toMatchObject([{ status: 'read' }, { status: 'new' }]);
  });

  it('keeps the content last read through several changes', async () => {
    const scenario = await setUpTeam(testServer);

    await receiveSave(scenario, 'second');
    await receiveSave(scenario, 'third');

    expect((await scenario.device.findItem(scenario.item)).lastReadContent.body).toBe('original');
  });

  it.each([
    ['read', 2],
    ['updated', 1],
  ])('is "%s" after version %i of 2 is marked as read', async (status, version) => {
    const scenario = await setUpTeam(testServer);
    const { item, device } = scenario;
    await receiveSave(scenario, 'second');

    await device.database.runTransaction((transaction) =>
      markItemRead(transaction, { id: item.id, version }),
    );

    expect(await device.listProtocols()).toMatchObject([{ status }]);
  });

  it('is cleared by the user’s own edit on another phone', async () => {
    const scenario = await setUpTeam(testServer, 'admin');
    const { team, item, account, device } = scenario;
    await receiveSave(scenario, 'second');
    await account.sendRequest('PUT', team.getItemPath(item), { title: item.title, body: 'own edit' });

    await device.syncTeams();

    expect(await device.listProtocols()).toMatchObject([{ version: 3, status: 'read' }]);
  });
});

describe('searchItems', () => {
  async function openDeviceWithItems(...itemFields) {
    const { team, device } = await setUpTeam(testServer);
    for (const fields of itemFields) await team.createItem(fields);
    await device.syncTeams();
    return device;
  }

  it.each([
    ['a title', 'on-cal', { kind: 'policy', title: 'On-call response' }],
    ['a table cell', 'svo2', { kind: 'equipment', body: '| Item |\n| --- |\n| SvO₂ probe |' }],
    ['a step', 'crank', { kind: 'checklist', items: [{ id: 'a', text: 'Hand crank ready', order: 0 }] }],
    ['text that looks like query syntax', '"NOT (ok*', { kind: 'knowledge', body: 'Not OK' }],
  ])('finds %s', async (_description, searchText, fields) => {
    const device = await openDeviceWithItems(fields);

    expect(await device.searchItems(searchText)).toMatchObject([{ kind: fields.kind }]);
  });

  it('lists matches in the title first', async () => {
    const device = await openDeviceWithItems(
      { title: 'Air embolism', body: 'ECMO' },
      { title: 'Weaning from ECMO' },
    );

    expect(await device.searchItems('ecmo')).toMatchObject([
      { title: 'Weaning from ECMO' },
      { title: 'Air embolism' },
    ]);
  });

  it.each([
    ['## Target\n\n- **ACT** \\> 480, see [STS](https://example.test)', 'Target ACT > 480, see STS'],
    ['| Target | 480 |\n| --- | --- |', 'Target, 480;'],
    ['Target 2*3*4 or 5 * 6', 'Target 2*3*4 or 5 * 6'],
  ])('shows the body %j as the snippet %j', async (body, snippet) => {
    const device = await openDeviceWithItems({ body });

    expect(await device.searchItems('target')).toMatchObject([{ snippet }]);
  });

  it('matches a queued save instead of the version that it replaces', async () => {
    const { item, device } = await setUpTeam(testServer, 'admin');

    await device.saveItem({ id: item.id, body: 'edited' });

    expect(await device.searchItems('edited')).toHaveLength(1);
    expect(await device.searchItems('original')).toEqual([]);
  });

  it('leaves out the items of other teams', async () => {
    const { account, device } = await setUpTeam(testServer);
    const otherTeam = await createTestTeam(testServer);
    await otherTeam.addMember(account);
    await otherTeam.createItem({ title: 'Protamine reversal' });
    await device.syncTeams();

    expect(await device.searchItems('protamine')).toEqual([]);
  });
});
