import type { SessionRequest } from '@primed/domain';
import { getTimestamp, MINUTE_MS } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { generateSecret, hashSecret } from '../secrets';

const AUTHORIZATION_CODE_LIFETIME_MS = 5 * MINUTE_MS;

export async function createAuthorizationCode(
  { database, clock }: Dependencies,
  userId: string,
  codeChallenge: string,
): Promise<string> {
  const code = generateSecret();
  const expiresAt = getTimestamp(clock, AUTHORIZATION_CODE_LIFETIME_MS);
  await database
    .insertInto('authorizationCodes')
    .values({ codeHash: hashSecret(code), userId, codeChallenge, expiresAt })
    .execute();
  return code;
}

/**
 * Deletes the code and returns its user id. A wrong `codeVerifier` leaves the code valid, so an app that
 * intercepted the deep link cannot make the real app's sign-in fail.
 */
export async function redeemAuthorizationCode(
  { database, clock }: Dependencies,
  { authorizationCode, codeVerifier }: SessionRequest,
): Promise<string> {
  const row = await database
    .deleteFrom('authorizationCodes')
    .where('codeHash', '=', hashSecret(authorizationCode))
    .where('codeChallenge', '=', hashSecret(codeVerifier))
    .where('expiresAt', '>', getTimestamp(clock))
    .returning('userId')
    .executeTakeFirst();
  if (!row) {
    throw new ApiError(
      401,
      'invalid_authorization_code',
      'authorizationCode is unknown, used or expired, or does not match codeVerifier',
    );
  }
  return row.userId;
}
