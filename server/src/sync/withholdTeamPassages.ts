import { blankTeamPassages, type SyncRecord } from '@primed/domain';
import type { Database } from '../database/tables';
import { listTeams } from '../teams/teams';

/**
 * Blanks the passages in `records` that belong to a team of which `userId` is not a member. A phone does this
 * when it drops a cached team, but a phone that signs in after the membership ended never cached it.
 */
export async function withholdTeamPassages(
  database: Database,
  userId: string,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  if (!records.some((record) => record.type === 'message')) return records;
  const teamIds = (await listTeams(database, userId)).map((team) => team.id);
  return records.map((record) =>
    record.data && 'sources' in record.data
      ? { ...record, data: blankTeamPassages(record.data, (teamId) => !teamIds.includes(teamId)) }
      : record,
  );
}
