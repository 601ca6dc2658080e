import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from './databases';
import { startServerProcess, type ServerProcess } from './serverProcess';

export interface TemporaryServer {
  url: string;
  /** The settings of the process, with which another one can share its database and media directory. */
  environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  getProcess(): ServerProcess;
  killServer(): Promise<void>;
  /** Kills the process and starts another at the same address. `overrides` are environment variables. */
  restartServer(overrides?: Record<string, string>): Promise<void>;
  close(): Promise<void>;
}

/** Starts the development API as a child process, on a temporary database and media directory. */
export async function startTemporaryServer(settings: Record<string, string> = {}): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'primed-media-'));
  const environment = { ...settings, DATABASE_URL: database.url, MEDIA_DIRECTORY: mediaDirectory };
  let serverProcess = await startServerProcess(environment);
  const { url } = serverProcess;
  return {
    url,
    environment,
    getProcess: () => serverProcess,
    killServer: () => serverProcess.stop(),
    async restartServer(overrides) {
      await serverProcess.stop();
      serverProcess = await startServerProcess({ ...environment, PORT: new URL(url).port, ...overrides });
    },
    async close() {
      await serverProcess.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
