import { getTimestamp, HOUR_MS } from './clock';
import type { Dependencies, Server } from './dependencies';
import { deleteUnreferencedMedia } from './media/mediaCleanup';

const EXPIRING_TABLES = ['sessions', 'verificationCodes', 'authorizationCodes', 'rateLimits'] as const;

/** Deletes expired rows and files. Safe to run in several processes at once. */
export async function runCleanup(dependencies: Dependencies): Promise<void> {
  const { database, mediaStorage, clock } = dependencies;
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expiresAt', '<=', getTimestamp(clock)).execute();
  }
  await deleteUnreferencedMedia(dependencies);
  await mediaStorage.deletePartialFiles(clock.getTime() - HOUR_MS);
}

/** Runs the cleanup when `server` starts to listen, and then hourly. */
export function scheduleCleanup(server: Server, dependencies: Dependencies): void {
  let timer: NodeJS.Timeout | undefined;
  let activeCleanup: Promise<void> | undefined;

  function startCleanup(): void {
    activeCleanup = runCleanup(dependencies).catch((error) =>
      server.log.error({ err: error }, 'Cleanup failed'),
    );
  }

  server.addHook('onListen', async () => {
    startCleanup();
    timer = setInterval(startCleanup, HOUR_MS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await activeCleanup;
  });
}
