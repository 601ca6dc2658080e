import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import { ApiError } from '../errors';

/** Throws a 409 ApiError if `query` already matches `maxCount` rows. `description` names them in the message. */
export async function assertBelowLimit<Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
  maxCount: number,
  description: string,
): Promise<void> {
  const { rowCount } = await query
    .select(sql<number>`count(*)`.as('rowCount'))
    .$castTo<{ rowCount: number }>()
    .executeTakeFirstOrThrow();
  if (rowCount >= maxCount) {
    throw new ApiError(409, 'limit_exceeded', `The limit of ${maxCount} ${description} is reached`);
  }
}
