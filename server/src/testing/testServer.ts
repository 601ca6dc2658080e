import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { createTemporaryDatabase } from '@primed/dev/databases';
import { findOrCreateUser } from '../account/users';
import { createSession } from '../auth/sessions';
import { readSettings } from '../configuration';
import { createServer } from '../createServer';
import { openDatabase } from '../database/openDatabase';
import { createDiskMediaStorage } from '../media/mediaStorage';
import { createTestClock } from './testClock';

/**
 * Starts the real server on a loopback port, with a temporary database and media directory.
 * `environment` overrides settings, and the other options override dependencies.
 */
export async function startTestServer({ environment = {}, ...overrides } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'primed-media-'));
  const sentMails = [];
  const logLines = [];
  const dependencies = {
    database: await openDatabase(temporaryDatabase.url),
    mediaStorage: await createDiskMediaStorage(mediaDirectory),
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    clock: createTestClock(),
    settings: readSettings(environment),
    logStream: new Writable({
      write(line, _encoding, callback) {
        logLines.push(String(line));
        callback();
      },
    }),
    ...overrides,
  };
  const server = await createServer(dependencies);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  function createClient(token?) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const sendRequest = (method, path, payload?) => server.inject({ method, url: path, headers, payload });
    function uploadFile(content, path = '/media') {
      const form = new FormData();
      form.append('file', new Blob([content]), 'file');
      return sendRequest('POST', path, form);
    }
    return { headers, sendRequest, uploadFile };
  }

  return {
    ...dependencies,
    dependencies,
    server,
    url,
    databaseUrl: temporaryDatabase.url,
    mediaDirectory,
    sentMails,
    logLines,
    anonymous: createClient(),

    /** Signs in as `email`, by default a new account, and returns a client that sends its token. */
    async createAccount(email = `${randomUUID()}@example.test`) {
      const user = await findOrCreateUser(dependencies, email);
      const token = await createSession(dependencies, user.id);
      return { user, token, ...createClient(token) };
    },

    async close() {
      server.server.closeAllConnections();
      await server.close();
      await temporaryDatabase.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
