import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getTimestamp } from '../clock';
import { setUpTestServer } from '../testing/setUpTestServer';
import { buildItem, createTestTeam } from './testing/teamFixtures';

const CREATED_AT = '2024-03-02T10:00:00.000Z';
const EDITED_AT = '2024-03-02T11:00:00.000Z';
const FAR_FUTURE = '2999-01-01T00:00:00.000Z';

const testServer = await setUpTestServer();
let team;

beforeEach(async () => {
  team = await createTestTeam(testServer);
});

async function saveAsSecondAdmin(item) {
  const secondAdmin = await team.addAdmin();
  return (
    await secondAdmin.sendRequest('PUT', team.getItemPath(item), buildItem({ body: 'Other edit' }))
  ).json();
}

describe('last write wins', () => {
  it('applies an edit with a later updatedAt', async () => {
    const item = await team.createItem({ updatedAt: CREATED_AT });

    const response = await team.putItem(item, { body: 'Edited', updatedAt: EDITED_AT });

    expect(response.json()).toMatchObject({ body: 'Edited', version: 2, updatedAt: EDITED_AT });
  });

  it.each([CREATED_AT, EDITED_AT, '2024-03-02T12:30:00+02:00'])(
    'returns stale_edit for updatedAt %s, which is not later than the stored one',
    async (updatedAt) => {
      const item = await team.createItem({ updatedAt: EDITED_AT });

      const response = await team.putItem(item, { body: 'Edited', updatedAt });

      expect([response.statusCode, response.json().code]).toEqual([409, 'stale_edit']);
    },
  );

  it('applies an edit that follows a save dated far in the future', async () => {
    const item = await team.createItem({ updatedAt: FAR_FUTURE });
    testServer.clock.advanceMinutes(1);

    const response = await team.putItem(item, { updatedAt: getTimestamp(testServer.clock) });

    expect(response.json().version).toBe(2);
  });

  it('dates a save without updatedAt after a stored one that is ahead of the server', async () => {
    const item = await team.createItem({ updatedAt: getTimestamp(testServer.clock, 60_000) });

    const savedItem = (await team.putItem(item)).json();

    expect(Date.parse(savedItem.updatedAt)).toBeGreaterThan(Date.parse(item.updatedAt));
  });

  it('gives each concurrent save without updatedAt its own version', async () => {
    const item = await team.createItem();

    const responses = await Promise.all(Array.from({ length: 8 }, () => team.putItem(item)));

    expect(responses.map((response) => response.json().version).sort()).toEqual([2, 3, 4, 5, 6, 7, 8, 9]);
  });

  it('returns stale_edit for a deletion that is older than the last save', async () => {
    const item = await team.createItem({ updatedAt: EDITED_AT });

    const response = await team.admin.sendRequest(
      'DELETE',
      `${team.getItemPath(item)}?updatedAt=${CREATED_AT}`,
    );

    expect(response.json().code).toBe('stale_edit');
  });

  it('returns 404 for an edit of a deleted item', async () => {
    const item = await team.createItem();
    await team.deleteItem(item);

    expect((await team.putItem(item)).statusCode).toBe(404);
  });
});

describe.each([CREATED_AT, FAR_FUTURE, undefined])('a retried create with updatedAt %s', (updatedAt) => {
  it('saves one version when the requests are concurrent', async () => {
    const fields = { id: randomUUID(), updatedAt };

    const items = await Promise.all([team.createItem(fields), team.createItem(fields)]);

    expect(items).toMatchObject(Array(2).fill({ id: fields.id, version: 1 }));
  });

  it("returns another admin's later version unchanged", async () => {
    const item = await team.createItem({ id: randomUUID(), updatedAt });
    const laterItem = await saveAsSecondAdmin(item);

    expect(await team.createItem({ id: item.id, updatedAt })).toEqual(laterItem);
  });

  it('returns stale_edit after the item is deleted', async () => {
    const item = await team.createItem({ id: randomUUID(), updatedAt });
    await team.deleteItem(item);

    expect((await team.postItem({ id: item.id, updatedAt })).json().code).toBe('stale_edit');
  });
});

describe('a create with an existing id', () => {
  it('is an update when its content was edited since', async () => {
    const { id } = await team.createItem({ updatedAt: CREATED_AT });

    const item = await team.createItem({ id, body: 'Edited', updatedAt: EDITED_AT });

    expect(item).toMatchObject({ body: 'Edited', version: 2 });
  });

  it("returns conflict for the id of another team's item", async () => {
    const { id } = await (await createTestTeam(testServer)).createItem();

    expect((await team.postItem({ id })).json().code).toBe('conflict');
  });
});

describe.each([EDITED_AT, FAR_FUTURE])('a retried save with updatedAt %s', (updatedAt) => {
  it('increments version once when the requests are concurrent', async () => {
    const item = await team.createItem({ updatedAt: CREATED_AT });

    const responses = await Promise.all([
      team.putItem(item, { updatedAt }),
      team.putItem(item, { updatedAt }),
    ]);

    expect(responses.map((response) => response.json().version)).toEqual([2, 2]);
  });

  it("returns another admin's later version unchanged", async () => {
    const item = await team.createItem({ updatedAt: CREATED_AT });
    await team.putItem(item, { updatedAt });
    const laterItem = await saveAsSecondAdmin(item);

    expect((await team.putItem(item, { updatedAt })).json()).toEqual(laterItem);
  });
});

describe('a retried deletion', () => {
  it('returns 204', async () => {
    const item = await team.createItem();
    await team.deleteItem(item);

    expect((await team.deleteItem(item)).statusCode).toBe(204);
  });
});
