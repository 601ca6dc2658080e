import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createTestTeam } from '@primed/server/teams/testing/teamFixtures';
import { onTestFinished } from 'vitest';
import { queueItemDeletion, queueItemSave } from '../../../database/itemEdits';
import { findLocalItem, listItemSummaries, searchItems } from '../../../database/sharedItemsView';
import { teamSync } from '../../../sync/teamSync';
import { openTestDevice } from '../../../testing/testDevice';

const FIRST_PAGE = { limit: 100, offset: 0 };

/** Opens a device of `account` for the current test. Its clock follows the server's unless `getTime` is given. */
export async function openTeamDevice(testServer, teamId, account, getTime = testServer.clock.getTime) {
  const device = await openTestDevice(testServer.url, account, { getTime });
  const { database } = device;
  onTestFinished(device.close);
  return {
    ...device,
    syncTeams: () => device.runSync(teamSync),
    findItem: ({ id }) => findLocalItem(database, id),
    listProtocols: () => listItemSummaries(database, teamId, 'protocol', FIRST_PAGE),
    searchItems: (searchText) => searchItems(database, teamId, searchText, FIRST_PAGE),
    listFileNames: () => readdir(`${device.storage.directory}/files`),
    addFile: async (content) =>
      device.files.addFile(randomUUID(), await device.storage.writeCacheFile('picked', content)),
    deleteItem: ({ id }) => database.runTransaction((transaction) => queueItemDeletion(transaction, id)),

    async saveItem({ id = randomUUID(), kind = 'protocol', ...fields } = {}) {
      const content = { title: 'Heparin dosing', body: '', ...fields };
      await database.runTransaction((transaction) =>
        queueItemSave(transaction, { itemId: id, teamId, kind, content }),
      );
      return { id };
    },
  };
}

/** Creates a team with one protocol, and the synced device of a second user who has `role`. */
export async function setUpTeam(testServer, role = 'member') {
  const team = await createTestTeam(testServer);
  const item = await team.createItem({ body: 'original' });
  const account = await (role === 'admin' ? team.addAdmin() : team.addMember());
  const device = await openTeamDevice(testServer, team.id, account);
  await device.syncTeams();
  return { team, item, account, device };
}
