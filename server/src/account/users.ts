import {
  MAX_DISPLAY_NAME_LENGTH,
  truncateText,
  userSchema,
  type ProfileUpdate,
  type User,
} from '@primed/domain';
import { getTimestamp } from '../clock';
import type { Database } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

const USER_COLUMNS = userSchema.keyof().options;

/** An account can be deleted between a request's authentication and its next query. */
function createDeletedUserError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The account of this session is deleted');
}

export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
}

/** Locks the row of `userId` until `transaction` ends, which serializes that user's writes. */
export function lockUser(
  transaction: Database,
  userId: string,
): Promise<{ email: string; syncRevision: number }> {
  return transaction
    .selectFrom('users')
    .select(['email', 'syncRevision'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createDeletedUserError);
}

export function findOrCreateUser({ database, clock }: Dependencies, email: string): Promise<User> {
  return database
    .insertInto('users')
    .values({ email, displayName: deriveDisplayName(email), createdAt: getTimestamp(clock) })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateProfile(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  if (Object.keys(update).length > 0)
    await database.updateTable('users').set(update).where('id', '=', userId).execute();
  return getUser(database, userId);
}

/** Returns "First Last" for first.last@hospital.org. */
function deriveDisplayName(email: string): string {
  const localPart = email.slice(0, email.indexOf('@'));
  const words = localPart.split(/[._+-]/).filter(Boolean);
  const name = words.map((word) => word.charAt(0).toUpperCase() + word.slice(1)).join(' ');
  return truncateText(name || email, MAX_DISPLAY_NAME_LENGTH);
}
