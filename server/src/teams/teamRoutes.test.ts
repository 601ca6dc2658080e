import { MAX_TEAMS_PER_USER } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createTestTeam, getJson, getSortedStatusCodes } from './testing/teamFixtures';

const testServer = await setUpTestServer();

describe('GET /teams', () => {
  it("lists only the user's teams, with their role and the member count", async () => {
    const team = await createTestTeam(testServer);
    await createTestTeam(testServer);
    const member = await team.addMember();

    const teams = await getJson(member, '/teams');

    expect(teams).toMatchObject([
      { id: team.id, ownerId: team.admin.user.id, role: 'member', memberCount: 2 },
    ]);
  });

  it('counts every item save and deletion in itemsRevision', async () => {
    const team = await createTestTeam(testServer);

    const item = await team.createItem();
    await team.putItem(item);
    await team.deleteItem(item);

    expect(await getJson(team.admin, '/teams')).toMatchObject([{ itemsRevision: 3 }]);
  });
});

describe('POST /teams', () => {
  it.each([' ', 'a\0', 'a'.repeat(81), undefined])('returns 400 for name %j', async (name) => {
    const account = await testServer.createAccount();

    const response = await account.sendRequest('POST', '/teams', { name });

    expect(response.statusCode).toBe(400);
  });

  it('keeps concurrent requests within MAX_TEAMS_PER_USER', async () => {
    const account = await testServer.createAccount();

    const responses = await Promise.all(
      Array.from({ length: MAX_TEAMS_PER_USER + 1 }, () =>
        account.sendRequest('POST', '/teams', { name: 'ECMO' }),
      ),
    );

    expect(getSortedStatusCodes(responses)).toEqual([...Array(MAX_TEAMS_PER_USER).fill(201), 409]);
  });
});

describe('PATCH /teams/:id', () => {
  it('renames the team', async () => {
    const team = await createTestTeam(testServer);

    await team.admin.sendRequest('PATCH', team.path, { name: ' Northside ECMO ' });

    expect((await getJson(team.admin, team.path)).name).toBe('Northside ECMO');
  });
});

describe('DELETE /teams/:id', () => {
  it("removes the team from a member's list", async () => {
    const team = await createTestTeam(testServer);
    const member = await team.addMember();

    await team.admin.sendRequest('DELETE', team.path);

    expect(await getJson(member, '/teams')).toEqual([]);
  });
});
