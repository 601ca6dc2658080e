import type { AnswerSource } from '@primed/domain';

export type TeamSourceStatus = 'current' | 'changed' | 'deleted' | 'formerTeam' | 'notDownloaded';

interface CachedTeamState {
  team: { refreshedAt: number | null } | null;
  item: { version: number } | null;
}

/** Compares the team item that an answer cited at `answeredAt` with this phone's copy. */
export function getTeamSourceStatus(
  { passage, version }: AnswerSource,
  answeredAt: string,
  { team, item }: CachedTeamState,
): TeamSourceStatus {
  // Leaving a team empties its passages, so a passage without a team means that the team has not synced yet.
  if (!team) return passage === '' ? 'formerTeam' : 'notDownloaded';
  // Only a refresh after the answer tells a deleted item from one that is newer than the cache.
  if (!item) return (team.refreshedAt ?? 0) > Date.parse(answeredAt) ? 'deleted' : 'notDownloaded';
  if (version === undefined || item.version === version) return 'current';
  return item.version > version ? 'changed' : 'notDownloaded';
}
