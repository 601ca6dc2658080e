import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '@primed/dev/databases';
import { createSeedClient } from '@primed/dev/seed/seedAccount';
import { startServerProcess } from '@primed/dev/serverProcess';
import { signInOverHttp } from '@primed/dev/signInOverHttp';
import { DISCLAIMER_VERSION } from '@primed/domain';

/** Starts the development API as a process of its own, on a temporary database with the seed data. */
export async function startBackend() {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'primed-media-'));
  const environment = {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: mediaDirectory,
    PREVIEW_PORT: process.env.RUNNING_PREVIEW_PORT,
  };
  let serverProcess = await startServerProcess(environment);
  const { url } = serverProcess;

  return {
    url,
    databaseUrl: database.url,
    mediaDirectory,

    /** Signs in over HTTP as `email`, by default a new account, and accepts the disclaimer. */
    async createAccount(email = `${randomUUID().slice(0, 8)}@example.test`) {
      const session = await signInOverHttp(url, email);
      async function sendRequest(method, path, payload?) {
        const isJson = payload && !(payload instanceof FormData);
        const response = await fetch(url + path, {
          method,
          headers: {
            authorization: `Bearer ${session.token}`,
            ...(isJson && { 'content-type': 'application/json' }),
          },
          body: isJson ? JSON.stringify(payload) : payload,
        });
        const text = await response.text();
        if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
        return text ? JSON.parse(text) : undefined;
      }
      const acceptance = {
        disclaimerAcceptedAt: new Date().toISOString(),
        disclaimerVersion: DISCLAIMER_VERSION,
      };
      return {
        token: session.token,
        ...createSeedClient(await sendRequest('PATCH', '/me', acceptance), sendRequest),
      };
    },

    killServer: () => serverProcess.stop(),

    /** Starts the server again at the same address. `overrides` are environment variables. */
    async restartServer(overrides = {}) {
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
