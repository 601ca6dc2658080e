import type { Settings } from './configuration';
import type { Server } from './dependencies';
import { StartupError } from './errors';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Listens until SIGINT or SIGTERM, then lets open requests finish for up to SHUTDOWN_TIMEOUT_MS. */
export async function runServer(server: Server, settings: Settings): Promise<void> {
  await server.listen({ host: settings.HOST, port: settings.PORT }).catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot listen on HOST ${settings.HOST} and PORT ${settings.PORT}: ${error.code}`);
  });

  async function closeServer(signal: string): Promise<void> {
    server.log.info({ signal }, 'Shutting down');
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
  }
  process.once('SIGINT', closeServer);
  process.once('SIGTERM', closeServer);
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}
