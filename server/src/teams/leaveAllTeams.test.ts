import { getMediaId } from '@primed/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { JPEG_BYTES } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createTestTeam, getJson, getSortedStatusCodes, joinTeam } from './testing/teamFixtures';

const testServer = await setUpTestServer();
let team;

beforeEach(async () => {
  team = await createTestTeam(testServer);
});

async function createItemWithFile() {
  return team.createItem({ fileUrl: (await team.admin.uploadFile(JPEG_BYTES)).json().url });
}

async function listTablesContaining(text) {
  const tableNames = [];
  for (const { name } of await testServer.database.introspection.getTables()) {
    const query = sql`SELECT 1 FROM ${sql.table(name)} AS entry WHERE strpos(entry::text, ${text}) > 0`;
    if ((await query.execute(testServer.database)).rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('DELETE /me', () => {
  it('deletes a team that has no other member', async () => {
    await team.createItem();

    await team.admin.sendRequest('DELETE', '/me');

    expect(await listTablesContaining(team.id)).toEqual([]);
  });

  it('deletes the files of a team that has no other member', async () => {
    const { fileUrl } = await createItemWithFile();

    await team.admin.sendRequest('DELETE', '/me');

    expect(await listTablesContaining(getMediaId(fileUrl))).toEqual([]);
  });

  it('deletes no team when another team causes last_admin', async () => {
    await team.addMember();
    await team.admin.sendRequest('POST', '/teams', { name: 'A team without other members' });

    await team.admin.sendRequest('DELETE', '/me');

    expect(await getJson(team.admin, '/teams')).toHaveLength(2);
  });

  it("keeps the user's items, without an author", async () => {
    const secondAdmin = await team.addAdmin();
    const item = await team.createItem();

    await team.admin.sendRequest('DELETE', '/me');

    expect(await getJson(secondAdmin, team.getItemPath(item))).toEqual({
      ...item,
      updatedBy: null,
      updatedByName: null,
    });
  });

  it("keeps the files of the user's items", async () => {
    const secondAdmin = await team.addAdmin();
    const { fileUrl } = await createItemWithFile();

    await team.admin.sendRequest('DELETE', '/me');

    expect((await secondAdmin.sendRequest('GET', fileUrl)).rawPayload).toEqual(JPEG_BYTES);
  });

  it('leaves no row with the id of a user who was an owner, an author and a removed member', async () => {
    await team.addAdmin();
    await createItemWithFile();
    const formerTeam = await createTestTeam(testServer);
    await formerTeam.removeMember(await formerTeam.addMember(team.admin));

    await team.admin.sendRequest('DELETE', '/me');

    expect(await listTablesContaining(team.admin.user.id)).toEqual([]);
  });

  it(
    'deletes both accounts when the two admins of two teams request it concurrently',
    { repeats: 4 },
    async () => {
      const secondTeam = await createTestTeam(testServer);
      await team.addAdmin(secondTeam.admin);
      await secondTeam.addAdmin(team.admin);

      const responses = await Promise.all(
        [team, secondTeam].map(({ admin }) => admin.sendRequest('DELETE', '/me')),
      );

      expect(getSortedStatusCodes(responses)).toEqual([204, 204]);
    },
  );

  it('causes no server error during concurrent team writes', { repeats: 9 }, async () => {
    const secondAdmin = await team.addAdmin();
    const item = await createItemWithFile();
    const { code } = await (await createTestTeam(testServer)).createInvite();

    const responses = await Promise.all([
      team.putItem(item, { fileUrl: item.fileUrl }),
      joinTeam(team.admin, code),
      secondAdmin.sendRequest('DELETE', team.getMemberPath(team.admin)),
      secondAdmin.sendRequest('DELETE', team.path),
      team.admin.sendRequest('POST', '/teams', { name: 'Northside ECMO' }),
      team.admin.sendRequest('DELETE', '/me'),
    ]);

    expect(getSortedStatusCodes(responses).at(-1)).toBeLessThan(500);
  });
});
