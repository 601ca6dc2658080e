import { DAY_MS, getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { generateSecret, hashSecret } from '../secrets';

/** A session expires after this long without a request. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

/** Creates a session for `userId` and returns its token. Only the token's hash is stored. */
export async function createSession({ database, clock }: Dependencies, userId: string): Promise<string> {
  const token = generateSecret();
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, expiresAt: getTimestamp(clock, SESSION_LIFETIME_MS) })
    .execute();
  return token;
}

/** Returns the user id of the unexpired session of `token`, and extends that session at most once a day. */
export async function resumeSession(
  { database, clock }: Dependencies,
  token: string,
): Promise<string | undefined> {
  const tokenHash = hashSecret(token);
  const session = await database
    .selectFrom('sessions')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', getTimestamp(clock))
    .executeTakeFirst();
  if (session && session.expiresAt < getTimestamp(clock, SESSION_LIFETIME_MS - DAY_MS)) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: getTimestamp(clock, SESSION_LIFETIME_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return session?.userId;
}

export async function deleteSession({ database }: Dependencies, token: string): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashSecret(token)).execute();
}
