import { randomUUID } from 'node:crypto';
import { createSeedClient } from '@primed/dev/seed/seedAccount';
import { signInOverHttp } from '@primed/dev/signInOverHttp';
import { startTemporaryServer } from '@primed/dev/temporaryServer';
import { DISCLAIMER_VERSION } from '@primed/domain';

/** Starts the development API as a process of its own, on a temporary database with the seed data. */
export async function startBackend() {
  const server = await startTemporaryServer({ PREVIEW_PORT: process.env.RUNNING_PREVIEW_PORT });
  const { url } = server;

  return {
    ...server,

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
  };
}
