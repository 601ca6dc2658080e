import { sql } from 'kysely';
import { getTimestamp } from './clock';
import type { Database } from './database/tables';
import type { Dependencies } from './dependencies';
import { ApiError } from './errors';
import { hashSecret } from './secrets';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/**
 * Counts one request of `subject` (a user id, e-mail address or IP address) in a fixed window, and throws a
 * 429 ApiError above `limit.maxCount`. The counters are in PostgreSQL, so all server processes share them.
 */
export async function consumeRateLimit(
  { database, clock }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const isExpired = sql`rate_limits.expires_at <= ${getTimestamp(clock)}`;
  const { requestCount } = await database
    .insertInto('rateLimits')
    .values({
      subjectHash: hashSecret(subject),
      name: limit.name,
      requestCount: 1,
      expiresAt: getTimestamp(clock, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.columns(['subjectHash', 'name']).doUpdateSet({
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.request_count + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
      }),
    )
    .returning('requestCount')
    .executeTakeFirstOrThrow();
  if (requestCount > limit.maxCount) {
    throw new ApiError(
      429,
      'rate_limited',
      `Rate limit ${limit.name} of ${limit.maxCount} requests exceeded`,
    );
  }
}

export async function resetRateLimits(database: Database, subject: string): Promise<void> {
  await database.deleteFrom('rateLimits').where('subjectHash', '=', hashSecret(subject)).execute();
}
