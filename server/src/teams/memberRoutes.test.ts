import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createTestTeam, getJson, getSortedStatusCodes } from './testing/teamFixtures';

const testServer = await setUpTestServer();
let team;

beforeEach(async () => {
  team = await createTestTeam(testServer);
});

describe('GET /teams/:id/members', () => {
  it('lists the members to an admin in the order in which they joined', async () => {
    const { user } = await team.addMember();

    const members = await getJson(team.admin, `${team.path}/members`);

    expect(members).toMatchObject([
      { userId: team.admin.user.id, role: 'admin' },
      { userId: user.id, role: 'member', displayName: user.displayName, email: user.email },
    ]);
  });

  it('withholds e-mail addresses from a member', async () => {
    const member = await team.addMember();

    const members = await getJson(member, `${team.path}/members`);

    expect(members).toMatchObject([{ email: null }, { email: null }]);
  });
});

describe('PATCH /teams/:id/members/:userId', () => {
  it('demotes an admin', async () => {
    const secondAdmin = await team.addAdmin();

    await team.setRole(secondAdmin, 'member');

    expect((await getJson(secondAdmin, team.path)).role).toBe('member');
  });

  it('returns 403 when a member promotes themselves', async () => {
    const member = await team.addMember();

    const response = await member.sendRequest('PATCH', team.getMemberPath(member), { role: 'admin' });

    expect(response.statusCode).toBe(403);
  });

  it('applies one request when two admins demote each other concurrently', async () => {
    const secondAdmin = await team.addAdmin();

    const responses = await Promise.all([
      team.setRole(secondAdmin, 'member'),
      secondAdmin.sendRequest('PATCH', team.getMemberPath(team.admin), { role: 'member' }),
    ]);

    expect(getSortedStatusCodes(responses)).toEqual([200, 403]);
  });
});

describe('DELETE /teams/:id/members/:userId', () => {
  it('removes a member who rejoined after an earlier removal', async () => {
    const member = await team.addMember();
    await team.removeMember(member);
    await team.addMember(member);

    const response = await team.removeMember(member);

    expect(response.statusCode).toBe(204);
  });

  it('lets a member leave', async () => {
    const member = await team.addMember();

    await member.sendRequest('DELETE', team.getMemberPath(member));

    expect(await getJson(member, '/teams')).toEqual([]);
  });
});

describe.each([
  ['leaves', 204, (admin) => admin.sendRequest('DELETE', team.getMemberPath(admin))],
  [
    'demotes themselves',
    200,
    (admin) => admin.sendRequest('PATCH', team.getMemberPath(admin), { role: 'member' }),
  ],
  ['deletes their account', 204, (admin) => admin.sendRequest('DELETE', '/me')],
])('an admin who %s', (_description, successStatusCode, dropAdminRole) => {
  it('gets last_admin if no other member is an admin', async () => {
    await team.addMember();

    const response = await dropAdminRole(team.admin);

    expect([response.statusCode, response.json().code]).toEqual([409, 'last_admin']);
  });

  it('passes ownership to the admin who joined first', async () => {
    const member = await team.addMember();
    const secondAdmin = await team.addAdmin();
    await team.addAdmin();

    await dropAdminRole(team.admin);

    expect((await getJson(member, team.path)).ownerId).toBe(secondAdmin.user.id);
  });

  it('cannot succeed concurrently with the only other admin', async () => {
    await team.addMember();
    const secondAdmin = await team.addAdmin();

    const responses = await Promise.all([dropAdminRole(team.admin), dropAdminRole(secondAdmin)]);

    expect(getSortedStatusCodes(responses)).toEqual([successStatusCode, 409]);
  });
});
