import { countPendingItemEdits } from '../database/itemEdits';
import { listMissingFileUrls } from '../database/sharedItems';
import { countTeamsToReload } from '../database/teams';
import { deleteUnusedDownloads } from '../services/teams/deleteUnusedDownloads';
import { runAllSteps } from '../services/teams/runAllSteps';
import type { SyncTask } from './syncTask';
import { pushItemEdits } from './teamEditPush';
import { refreshTeams } from './teamRefresh';

/** Pushes and refreshes in one task, so a page fetched before a save cannot overwrite that save's result. */
export const teamSync: SyncTask = {
  // A new sync epoch in sync_metadata marks every team for a reload.
  queueTables: ['item_edits', 'sync_metadata'],
  countPendingChanges: async (reader) =>
    (await countPendingItemEdits(reader)) + (await countTeamsToReload(reader)),
  run: (context) => runAllSteps([() => pushItemEdits(context), () => refreshTeams(context)]),
};

/** Downloads the files attached to items. A separate task, so that a slow download does not delay edits. */
export const teamFileSync: SyncTask = {
  queueTables: ['shared_items'],
  isBackground: true,
  countPendingChanges: async (reader) => (await listMissingFileUrls(reader)).length,

  async run(context) {
    const urls = await listMissingFileUrls(context.database);
    await runAllSteps([
      ...urls.map((url) => () => context.files.getLocalUri(url)),
      () => deleteUnusedDownloads(context),
    ]);
  },
};

export const TEAM_SYNC_TASKS: SyncTask[] = [teamSync, teamFileSync];
