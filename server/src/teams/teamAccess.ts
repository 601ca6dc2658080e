import { idSchema, type TeamRole } from '@primed/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';

/** The requesting user, and the team that the request addresses. */
export interface TeamActor {
  teamId: string;
  userId: string;
}

export const teamParamsSchema = z.object({ id: idSchema });

/** A non-member gets the same error as for a team that does not exist. */
export function createTeamNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'The user is not a member of a team with this id');
}

export function getTeamActor(request: Pick<FastifyRequest, 'params' | 'userId'>): TeamActor {
  const { data: params } = teamParamsSchema.safeParse(request.params);
  if (!params) throw createTeamNotFoundError();
  return { teamId: params.id, userId: request.userId };
}

export async function findRole(
  database: Database,
  teamId: string,
  userId: string,
): Promise<TeamRole | undefined> {
  const membership = await database
    .selectFrom('memberships')
    .select('role')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return membership?.role;
}

/** Returns the role of `actor`. Throws a 404 ApiError for a non-member, and 403 below `minimumRole`. */
export async function requireRole(
  database: Database,
  { teamId, userId }: TeamActor,
  minimumRole: TeamRole,
): Promise<TeamRole> {
  const role = await findRole(database, teamId, userId);
  if (!role) throw createTeamNotFoundError();
  if (minimumRole === 'admin' && role !== 'admin') {
    throw new ApiError(403, 'forbidden', `userId ${userId} is not an admin of teamId ${teamId}`);
  }
  return role;
}

/** Creates a `preParsing` hook, so that 403 and 404 take precedence over any error in the request body. */
export function createRoleHook(
  database: Database,
  minimumRole: TeamRole,
): (request: Pick<FastifyRequest, 'params' | 'userId'>) => Promise<void> {
  return async (request) => {
    await requireRole(database, getTeamActor(request), minimumRole);
  };
}

/**
 * Locks the row of `teamId` until `transaction` ends, which serializes all writes to that team.
 * To prevent deadlocks, a transaction locks its user before any team, and teams in the order of their ids.
 */
export async function lockTeam(transaction: Database, teamId: string): Promise<void> {
  await transaction.selectFrom('teams').select('id').where('id', '=', teamId).forUpdate().execute();
}

/** Runs `callback` under the team's lock. The role is checked again, since it can change during the wait. */
export function runTeamTransaction<Result>(
  database: Database,
  actor: TeamActor,
  minimumRole: TeamRole,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await lockTeam(transaction, actor.teamId);
    await requireRole(transaction, actor, minimumRole);
    return callback(transaction);
  });
}
