import type { UseQueryResult } from '@tanstack/react-query';
import { TEAM_TABLES } from '../database/sharedItems';
import { findLocalItem, type LocalItem } from '../database/sharedItemsView';
import { findTeam, listTeams, type CachedTeam } from '../database/teams';
import { useLocalQuery } from './useLocalQuery';

/** Reads the user's teams, sorted by name. */
export function useTeams(): UseQueryResult<CachedTeam[]> {
  return useLocalQuery({ key: ['teams'], tables: TEAM_TABLES, read: listTeams });
}

/** Reads one team. `data` is null if the user is not in it. */
export function useTeam(teamId: string): UseQueryResult<CachedTeam | null> {
  return useLocalQuery({
    key: ['team', teamId],
    tables: TEAM_TABLES,
    read: (reader) => findTeam(reader, teamId),
  });
}

/** Reads an item with its queued or rejected edit and the content last read. `data` is null if it is gone. */
export function useSharedItem(itemId: string): UseQueryResult<LocalItem | null> {
  return useLocalQuery({
    key: ['sharedItem', itemId],
    tables: TEAM_TABLES,
    read: (reader) => findLocalItem(reader, itemId),
  });
}
