import { itemChangesSchema, teamSchema, type Team } from '@primed/domain';
import { z } from 'zod';
import { deleteServerItems, listServerItemIds, saveServerItems } from '../database/sharedItems';
import {
  deleteCachedTeam,
  findItemCursor,
  hasTeam,
  listTeams,
  markTeamRefreshed,
  markTeamReloaded,
  saveItemRevision,
  saveTeam,
} from '../database/teams';
import { deleteUnusedDownloads } from '../services/teams/deleteUnusedDownloads';
import { runAllSteps } from '../services/teams/runAllSteps';
import { refreshMembers } from '../services/teams/teamApi';
import type { SyncContext } from './syncTask';

// Long enough for a full page on a weak signal.
const PAGE_TIMEOUT_MS = 120_000;

export async function refreshTeams(context: SyncContext): Promise<void> {
  const teams = await refreshTeamList(context);
  await runAllSteps([
    ...teams.map((team) => () => refreshTeam(context, team)),
    () => deleteUnusedDownloads(context),
  ]);
}

async function refreshTeamList({ database, api }: SyncContext): Promise<Team[]> {
  // Read before the request: a team that the user joins meanwhile can be missing from the response, and must stay.
  const cachedTeams = await listTeams(database);
  const teams = await api.sendRequest(z.array(teamSchema), { url: '/teams' });
  const removedTeams = cachedTeams.filter(({ id }) => !teams.some((team) => team.id === id));
  await database.runTransaction(async (transaction) => {
    for (const team of removedTeams) await deleteCachedTeam(transaction, team.id);
    for (const team of teams) await saveTeam(transaction, team);
  });
  return teams;
}

async function refreshTeam(context: SyncContext, team: Team): Promise<void> {
  const cursor = await findItemCursor(context.database, team.id);
  if (!cursor) return;
  await refreshMembers(context, team.id);
  if (cursor.needsReload) await reloadItems(context, team.id);
  else if (cursor.revision !== team.itemsRevision) await pullItemChanges(context, team.id, cursor.revision);
  await context.database.runTransaction((transaction) => markTeamRefreshed(transaction, team.id));
}

/** Replaces the cached items. They stay readable until the download is complete, and an interrupted one restarts. */
async function reloadItems(context: SyncContext, teamId: string): Promise<void> {
  const receivedIds = await pullItemChanges(context, teamId, 0);
  await context.database.runTransaction(async (transaction) => {
    const cachedIds = await listServerItemIds(transaction, teamId);
    await deleteServerItems(
      transaction,
      cachedIds.filter((id) => !receivedIds.has(id)),
    );
    await markTeamReloaded(transaction, teamId);
  });
}

/** Stores each page of changes after `startRevision`, and returns the ids of the items received. */
async function pullItemChanges(
  { database, api }: SyncContext,
  teamId: string,
  startRevision: number,
): Promise<Set<string>> {
  const receivedIds = new Set<string>();
  let sinceRevision = startRevision;
  let hasMore = true;
  while (hasMore) {
    const page = await api.sendRequest(itemChangesSchema, {
      url: `/teams/${teamId}/item-changes`,
      params: { sinceRevision },
      timeout: PAGE_TIMEOUT_MS,
    });
    await database.runTransaction(async (transaction) => {
      if (!(await hasTeam(transaction, teamId))) return;
      await saveServerItems(transaction, page.items);
      await deleteServerItems(transaction, page.deletedItemIds);
      await saveItemRevision(transaction, teamId, page.revision);
    });
    for (const item of page.items) receivedIds.add(item.id);
    sinceRevision = page.revision;
    hasMore = page.hasMore;
  }
  return receivedIds;
}
