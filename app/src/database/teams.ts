import type { Team, TeamMember } from '@primed/domain';
import { countRows, type Reader, type Transaction } from './localDatabase';
import { removeTeamPassages } from './messages';

export interface CachedTeam extends Team {
  /** The phone's time of the last complete refresh. Null until the first download has finished. */
  refreshedAt: number | null;
  /** The number of items that others added or changed and the user has not opened since. */
  unreadCount: number;
  rejectedEditCount: number;
}

interface ItemCursor {
  revision: number;
  needsReload: 0 | 1;
}

/** Lists the user's teams by name. */
export async function listTeams(reader: Reader): Promise<CachedTeam[]> {
  const rows = await reader.selectRows<Omit<CachedTeam, keyof Team> & { data: string }>(
    `SELECT data, refreshed_at AS refreshedAt,
       (SELECT count(*) FROM unread_items CROSS JOIN shared_items USING (id) WHERE team_id = teams.id) AS unreadCount,
       (SELECT count(rejection_code) FROM item_edits WHERE team_id = teams.id) AS rejectedEditCount
     FROM teams ORDER BY lower(data ->> 'name'), id`,
  );
  return rows.map(({ data, ...row }) => ({ ...JSON.parse(data), ...row }));
}

export async function findTeam(reader: Reader, teamId: string): Promise<CachedTeam | null> {
  return (await listTeams(reader)).find((team) => team.id === teamId) ?? null;
}

export async function hasTeam(reader: Reader, teamId: string): Promise<boolean> {
  return (await countRows(reader, 'teams WHERE id = ?', [teamId])) > 0;
}

/** Caches `team`. An `itemsRevision` below the cached one means that the server was restored from a backup. */
export async function saveTeam(transaction: Transaction, team: Team): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO teams (id, data) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET data = excluded.data, needs_reload = needs_reload OR cached_revision > ?`,
    [team.id, JSON.stringify(team), team.itemsRevision],
  );
}

/** Deletes the team with its members, items and edits, and its passages in past answers. */
export async function deleteCachedTeam(transaction: Transaction, teamId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM teams WHERE id = ?', [teamId]);
  await removeTeamPassages(transaction, teamId);
}

export async function findItemCursor(reader: Reader, teamId: string): Promise<ItemCursor | null> {
  const [cursor] = await reader.selectRows<ItemCursor>(
    'SELECT cached_revision AS revision, needs_reload AS needsReload FROM teams WHERE id = ?',
    [teamId],
  );
  return cursor ?? null;
}

export async function saveItemRevision(
  transaction: Transaction,
  teamId: string,
  revision: number,
): Promise<void> {
  await transaction.runStatement('UPDATE teams SET cached_revision = ? WHERE id = ?', [revision, teamId]);
}

export async function markTeamReloaded(transaction: Transaction, teamId: string): Promise<void> {
  await transaction.runStatement('UPDATE teams SET needs_reload = 0 WHERE id = ?', [teamId]);
}

export async function markTeamRefreshed(transaction: Transaction, teamId: string): Promise<void> {
  await transaction.runStatement('UPDATE teams SET refreshed_at = ? WHERE id = ?', [
    transaction.startTime,
    teamId,
  ]);
}

export function countTeamsToReload(reader: Reader): Promise<number> {
  return countRows(reader, 'teams WHERE needs_reload');
}

/** Lists the admins, then the other members, each by name. */
export async function listTeamMembers(reader: Reader, teamId: string): Promise<TeamMember[]> {
  const rows = await reader.selectRows<{ data: string }>(
    `SELECT data FROM team_members WHERE team_id = ?
     ORDER BY data ->> 'role' <> 'admin', lower(data ->> 'displayName'), user_id`,
    [teamId],
  );
  return rows.map((row) => JSON.parse(row.data));
}

export async function hasOtherAdmin(reader: Reader, teamId: string, userId: string): Promise<boolean> {
  const members = await listTeamMembers(reader, teamId);
  return members.some((member) => member.role === 'admin' && member.userId !== userId);
}

/** Does nothing if the team is not cached. */
export async function replaceTeamMembers(
  transaction: Transaction,
  teamId: string,
  members: TeamMember[],
): Promise<void> {
  await transaction.runStatement('DELETE FROM team_members WHERE team_id = ?', [teamId]);
  await transaction.runStatement(
    `INSERT INTO team_members (team_id, user_id, data)
     SELECT teams.id, value ->> 'userId', value FROM teams, json_each(?) WHERE teams.id = ?`,
    [JSON.stringify(members), teamId],
  );
}

/** Lists the teams that have other members but no admin besides `userId`. */
export function listTeamsBlockingAccountDeletion(
  reader: Reader,
  userId: string,
): Promise<{ id: string; name: string }[]> {
  return reader.selectRows(
    `SELECT id, teams.data ->> 'name' AS name FROM teams JOIN team_members ON team_id = id
     WHERE user_id <> ? GROUP BY id HAVING sum(team_members.data ->> 'role' = 'admin') = 0 ORDER BY lower(name)`,
    [userId],
  );
}
