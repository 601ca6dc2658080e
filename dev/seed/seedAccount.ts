import { randomUUID } from 'node:crypto';
import { MAX_PUSH_RECORD_COUNT, type RecordType, type SyncResponse, type User } from '@primed/domain';
import { findOrCreateUser } from '@primed/server/account/users';
import { createSession } from '@primed/server/auth/sessions';
import type { Dependencies, Server } from '@primed/server/dependencies';

export interface SeedRecord {
  type: RecordType;
  /** Fields with a default may be omitted. */
  data: object;
  id?: string;
  updatedAt?: string;
}

/** A signed-in client of the in-process API. Sample data goes through the same validation as a phone's. */
export interface SeedAccount {
  user: User;
  sendRequest<Body>(method: 'GET' | 'POST' | 'PUT' | 'PATCH', url: string, payload?: object): Promise<Body>;
  /** Returns the media URL. */
  uploadFile(content: Uint8Array): Promise<string>;
  pushRecords(records: SeedRecord[]): Promise<void>;
}

export async function createSeedAccount(
  server: Server,
  dependencies: Dependencies,
  email: string,
): Promise<SeedAccount> {
  const user = await findOrCreateUser(dependencies, email);
  const headers = { authorization: `Bearer ${await createSession(dependencies, user.id)}` };

  const sendRequest: SeedAccount['sendRequest'] = async (method, url, payload) => {
    const response = await server.inject({ method, url, headers, payload });
    if (response.statusCode >= 400)
      throw new Error(`${method} ${url} returned ${response.statusCode}: ${response.body}`);
    return response.json();
  };
  return createSeedClient(user, sendRequest);
}

export function createSeedClient(user: User, sendRequest: SeedAccount['sendRequest']): SeedAccount {
  return {
    user,
    sendRequest,

    async uploadFile(content) {
      const form = new FormData();
      form.append('file', new Blob([Buffer.from(content)]), 'sample');
      return (await sendRequest<{ url: string }>('POST', '/media', form)).url;
    },

    async pushRecords(seedRecords) {
      for (let index = 0; index < seedRecords.length; index += MAX_PUSH_RECORD_COUNT) {
        const records = seedRecords
          .slice(index, index + MAX_PUSH_RECORD_COUNT)
          .map((record) => ({ id: randomUUID(), updatedAt: new Date().toISOString(), ...record }));
        const { rejectedRecords } = await sendRequest<SyncResponse>('POST', '/sync', {
          cursor: 0,
          deviceId: 'seed',
          records,
        });
        if (rejectedRecords[0]) throw new Error(`Invalid seed record: ${rejectedRecords[0].message}`);
      }
    },
  };
}
