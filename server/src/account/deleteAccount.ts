import type { Dependencies } from '../dependencies';
import { deleteOwnerlessMedia } from '../media/mediaCleanup';
import { resetRateLimits } from '../rateLimit';
import { lockUser } from './users';

/** Deletes `userId` with all of its rows and files. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await dependencies.database.transaction().execute(async (transaction) => {
    const { email } = await lockUser(transaction, userId);
    await resetRateLimits(transaction, userId);
    await resetRateLimits(transaction, email);
    await transaction.deleteFrom('users').where('id', '=', userId).execute();
  });
  // If the process ends before this completes, the hourly cleanup deletes the remaining files.
  await deleteOwnerlessMedia(dependencies);
}
