import type { Dependencies } from '../dependencies';
import { deleteOwnerlessMedia } from '../media/mediaCleanup';
import { resetRateLimits } from '../rateLimit';
import { leaveAllTeams } from '../teams/leaveAllTeams';
import { lockUser } from './users';

/**
 * Deletes `userId` with all of its rows and files, except team items and their files.
 * Throws a 409 ApiError, and deletes nothing, if the user is the only admin of a team with other members.
 */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    await leaveAllTeams(transaction, userId);
    await resetRateLimits(transaction, userId);
    await resetRateLimits(transaction, email);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
  // If the process ends before this completes, the hourly cleanup deletes the remaining files.
  await deleteOwnerlessMedia(dependencies);
}
