import type { SyncTask } from './syncTask';

export const TEAM_SYNC_TASKS: SyncTask[] = [];
