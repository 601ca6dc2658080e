import { randomInt } from 'node:crypto';
import { getTimestamp, MINUTE_MS } from '../clock';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit, resetRateLimits } from '../rateLimit';
import { hashSecret } from '../secrets';
import { renderSignInEmail } from './signInEmail';
import { CODE_LIFETIME_MINUTES, EMAILS_PER_ADDRESS, MAX_GUESSES_PER_CODE } from './signInLimits';

/** One address in one browser flow. A code is valid only for the attempt that requested it. */
export interface SignInAttempt {
  email: string;
  codeChallenge: string;
}

export type VerificationResult = 'verified' | 'wrongCode' | 'expiredCode' | 'tooManyGuesses';

/** E-mails a new code, which replaces the attempt's previous one. Throws a 429 ApiError above the address's limit. */
export async function sendVerificationCode(
  dependencies: Dependencies,
  attempt: SignInAttempt,
): Promise<void> {
  const { database, clock, mailer, generateVerificationCode = generateRandomCode } = dependencies;
  for (const limit of EMAILS_PER_ADDRESS) await consumeRateLimit(dependencies, limit, attempt.email);

  const code = generateVerificationCode();
  await mailer.sendMail({ to: attempt.email, ...renderSignInEmail(code) });
  const columns = {
    codeHash: hashCode(attempt, code),
    guessCount: 0,
    expiresAt: getTimestamp(clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('verificationCodes')
    .values({ attemptHash: hashAttempt(attempt), ...columns })
    .onConflict((conflict) => conflict.column('attemptHash').doUpdateSet(columns))
    .execute();
}

export async function verifyCode(
  { database, clock }: Dependencies,
  attempt: SignInAttempt,
  code: string,
): Promise<VerificationResult> {
  const attemptHash = hashAttempt(attempt);
  return database.transaction().execute(async (transaction) => {
    // The update locks the row, so concurrent guesses are counted one by one and a code is accepted once.
    const row = await transaction
      .updateTable('verificationCodes')
      .set((expression) => ({ guessCount: expression('guessCount', '+', 1) }))
      .where('attemptHash', '=', attemptHash)
      .where('expiresAt', '>', getTimestamp(clock))
      .returning(['codeHash', 'guessCount'])
      .executeTakeFirst();
    if (!row) return 'expiredCode';
    if (row.guessCount > MAX_GUESSES_PER_CODE) return 'tooManyGuesses';
    if (row.codeHash !== hashCode(attempt, code)) {
      return row.guessCount === MAX_GUESSES_PER_CODE ? 'tooManyGuesses' : 'wrongCode';
    }
    await transaction.deleteFrom('verificationCodes').where('attemptHash', '=', attemptHash).execute();
    await resetRateLimits(transaction, attempt.email);
    return 'verified';
  });
}

function generateRandomCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

function hashAttempt({ codeChallenge, email }: SignInAttempt): string {
  return hashSecret(`${codeChallenge} ${email}`);
}

/** `codeChallenge` is not stored with the hash, so a database dump does not reveal the six digits. */
function hashCode({ codeChallenge }: SignInAttempt, code: string): string {
  return hashSecret(`${codeChallenge} ${code}`);
}
