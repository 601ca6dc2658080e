import type { Team } from '@primed/domain';
import { sql } from 'kysely';
import { lockUser } from '../account/users';
import { getTimestamp } from '../clock';
import type { Database } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { insertMembership } from './members';
import { createTeamNotFoundError, runTeamTransaction, type TeamActor } from './teamAccess';

/** Lists the teams of `userId` by name. */
export function listTeams(database: Database, userId: string): Promise<Team[]> {
  return database
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .selectAll('teams')
    .select('memberships.role')
    .select(sql<number>`(SELECT count(*) FROM memberships WHERE team_id = teams.id)`.as('memberCount'))
    .where('memberships.userId', '=', userId)
    .orderBy(sql`lower(teams.name)`)
    .orderBy('teams.id')
    .execute();
}

export async function getTeam(database: Database, { teamId, userId }: TeamActor): Promise<Team> {
  const team = (await listTeams(database, userId)).find(({ id }) => id === teamId);
  if (!team) throw createTeamNotFoundError();
  return team;
}

/** Creates a team with `userId` as its owner and only admin. */
export function createTeam({ database, clock }: Dependencies, userId: string, name: string): Promise<Team> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const createdAt = getTimestamp(clock);
    const { id: teamId } = await transaction
      .insertInto('teams')
      .values({ name, ownerId: userId, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await insertMembership(transaction, { teamId, userId, role: 'admin', joinedAt: createdAt });
    return getTeam(transaction, { teamId, userId });
  });
}

export function renameTeam(database: Database, actor: TeamActor, name: string): Promise<Team> {
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    await transaction.updateTable('teams').set({ name }).where('id', '=', actor.teamId).execute();
    return getTeam(transaction, actor);
  });
}

/** Deletes the team with its memberships, invites and items. The hourly cleanup deletes its unused files. */
export function deleteTeam(database: Database, actor: TeamActor): Promise<void> {
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    await transaction.deleteFrom('teams').where('id', '=', actor.teamId).execute();
  });
}
