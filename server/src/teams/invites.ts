import { randomInt } from 'node:crypto';
import {
  DEFAULT_INVITE_USE_COUNT,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_DAYS,
  MAX_ACTIVE_INVITES_PER_TEAM,
  type Invite,
} from '@primed/domain';
import type { SelectQueryBuilder } from 'kysely';
import { DAY_MS, getTimestamp, type Clock } from '../clock';
import type { Database, Tables } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { runTeamTransaction, type TeamActor } from './teamAccess';
import { assertBelowLimit } from './teamLimits';

/** One error for every cause, so that a guess reveals nothing about a code. */
export function createInviteNotFoundError(): ApiError {
  return new ApiError(404, 'invite_not_found', 'code does not match a usable invite');
}

/** Lists the unexpired invites that have uses left, newest first. */
export function listInvites({ database, clock }: Dependencies, teamId: string): Promise<Invite[]> {
  return selectActiveInvites(database, clock, teamId).selectAll().orderBy('expiresAt', 'desc').execute();
}

/** Creates an invite, and deletes the team's expired ones. */
export function createInvite(
  { database, clock }: Dependencies,
  actor: TeamActor,
  usesLeft = DEFAULT_INVITE_USE_COUNT,
): Promise<Invite> {
  const { teamId } = actor;
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    await transaction
      .deleteFrom('invites')
      .where('teamId', '=', teamId)
      .where('expiresAt', '<=', getTimestamp(clock))
      .execute();
    await assertBelowLimit(
      selectActiveInvites(transaction, clock, teamId),
      MAX_ACTIVE_INVITES_PER_TEAM,
      'active invites per team',
    );
    const expiresAt = getTimestamp(clock, INVITE_LIFETIME_DAYS * DAY_MS);
    return insertWithUniqueCode(transaction, { teamId, expiresAt, usesLeft });
  });
}

export function revokeInvite(database: Database, actor: TeamActor, code: string): Promise<void> {
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    await transaction
      .deleteFrom('invites')
      .where('teamId', '=', actor.teamId)
      .where('code', '=', code)
      .returning('code')
      .executeTakeFirstOrThrow(createInviteNotFoundError);
  });
}

function selectActiveInvites(
  database: Database,
  clock: Clock,
  teamId: string,
): SelectQueryBuilder<Tables, 'invites', object> {
  return database
    .selectFrom('invites')
    .where('teamId', '=', teamId)
    .where('expiresAt', '>', getTimestamp(clock))
    .where('usesLeft', '>', 0);
}

async function insertWithUniqueCode(transaction: Database, fields: Omit<Invite, 'code'>): Promise<Invite> {
  const invite = await transaction
    .insertInto('invites')
    .values({ ...fields, code: generateInviteCode() })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returningAll()
    .executeTakeFirst();
  return invite ?? insertWithUniqueCode(transaction, fields);
}

function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
