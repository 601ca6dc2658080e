import { HOUR_MS } from '@primed/server/clock';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { listTeams, listTeamsBlockingAccountDeletion } from '../../database/teams';
import {
  createInvite,
  deleteTeam,
  getOrCreateInvite,
  leaveTeam,
  listInvites,
  removeMember,
  renameTeam,
  revokeInvite,
  setMemberRole,
} from './teamApi';
import { setUpTeam } from './testing/teamScenario';

const testServer = await setUpTestServer();
const setUpAdmin = () => setUpTeam(testServer, 'admin');

describe('online team actions', () => {
  it('renameTeam keeps the cached items', async () => {
    const { team, device } = await setUpAdmin();

    await renameTeam(device, team.id, 'Northside ECMO');

    expect(await listTeams(device.database)).toMatchObject([{ name: 'Northside ECMO' }]);
    expect(await device.listProtocols()).toHaveLength(1);
  });

  it('deleteTeam evicts a team that another admin has already deleted', async () => {
    const { team, device } = await setUpAdmin();
    await team.admin.sendRequest('DELETE', team.path);

    await deleteTeam(device, team.id);

    expect(await listTeams(device.database)).toEqual([]);
  });

  it('leaveTeam keeps the team when the user has become its last admin', async () => {
    const { team, device } = await setUpAdmin();
    await team.setRole(team.admin, 'member');

    const leaving = leaveTeam(device, { teamId: team.id, userId: device.userId });

    await expect(leaving).rejects.toMatchObject({ code: 'last_admin' });
    expect(await listTeams(device.database)).toHaveLength(1);
  });

  it('setMemberRole updates the user’s own cached role', async () => {
    const { team, device } = await setUpAdmin();

    await setMemberRole(device, { teamId: team.id, userId: device.userId }, 'member');

    expect(await listTeams(device.database)).toMatchObject([{ role: 'member' }]);
  });

  it('revokeInvite removes the invite from the list', async () => {
    const { team, device } = await setUpAdmin();
    const earlierInvites = await listInvites(device, team.id);

    await revokeInvite(device, await createInvite(device, team.id));

    expect(await listInvites(device, team.id)).toEqual(earlierInvites);
  });

  it('revokeInvite succeeds for an invite that is already revoked', async () => {
    const { team, device } = await setUpAdmin();
    const invite = await createInvite(device, team.id);
    await revokeInvite(device, invite);

    await expect(revokeInvite(device, invite)).resolves.toBeUndefined();
  });
});

describe('getOrCreateInvite', () => {
  it.each([
    [22, 0],
    [26, 1],
  ])('when the newest invite is %i hours old, creates %i', async (ageHours, expectedCount) => {
    const { team, device } = await setUpAdmin();
    const earlierInvites = await listInvites(device, team.id);
    vi.setSystemTime(testServer.clock.getTime() + ageHours * HOUR_MS);
    onTestFinished(() => void vi.useRealTimers());

    await getOrCreateInvite(device, team.id);

    expect(await listInvites(device, team.id)).toHaveLength(earlierInvites.length + expectedCount);
  });
});

describe('listTeamsBlockingAccountDeletion', () => {
  it.each([
    ['is a member', 1, (device, otherUser) => setMemberRole(device, otherUser, 'member')],
    ['is an admin', 0, (device, otherUser) => setMemberRole(device, otherUser, 'admin')],
    ['was removed', 0, removeMember],
  ])('when the only other user %s, lists %i teams', async (_description, expectedCount, changeOtherUser) => {
    const { team, device } = await setUpAdmin();

    await changeOtherUser(device, { teamId: team.id, userId: team.admin.user.id });

    expect(await listTeamsBlockingAccountDeletion(device.database, device.userId)).toHaveLength(
      expectedCount,
    );
  });
});
