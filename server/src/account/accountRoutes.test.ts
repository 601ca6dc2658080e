import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { buildRecord, countStoredFiles, JPEG_BYTES, syncRecords } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';

const { createAccount, database, mediaDirectory } = await setUpTestServer();

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const account = await createAccount();
    const update = { credential: 'CCP', certificationGoal: { kind: 'ebcpRenewal' } };

    await account.sendRequest('PATCH', '/me', update);

    expect((await account.sendRequest('GET', '/me')).json()).toEqual({ ...account.user, ...update });
  });

  it('ignores email', async () => {
    const account = await createAccount();

    const response = await account.sendRequest('PATCH', '/me', { email: 'other@example.test' });

    expect(response.json().email).toBe(account.user.email);
  });

  it('returns 400 for a blank displayName', async () => {
    const account = await createAccount();

    const response = await account.sendRequest('PATCH', '/me', { displayName: ' ' });

    expect(response.json()).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('displayName'),
    });
  });
});

describe('DELETE /me', () => {
  async function deleteAccountWithData() {
    const account = await createAccount();
    await syncRecords(account, [buildRecord('case'), buildRecord('note'), buildRecord('chat')]);
    await account.uploadFile(JPEG_BYTES);
    await account.sendRequest('DELETE', '/me');
    return account.user;
  }

  async function dumpDatabase() {
    const tables = await database.introspection.getTables();
    const results = await Promise.all(
      tables.map(({ name }) => sql`TABLE ${sql.table(name)}`.execute(database)),
    );
    return JSON.stringify(results.map((result) => result.rows));
  }

  it('leaves no row with the id or address of the user', async () => {
    const user = await deleteAccountWithData();

    expect(await dumpDatabase()).not.toMatch(new RegExp(`${user.id}|${user.email}`));
  });

  it('leaves no file', async () => {
    await deleteAccountWithData();

    expect(await countStoredFiles(mediaDirectory)).toBe(0);
  });

  it('rejects a later push from another signed-in phone', async () => {
    const firstPhone = await createAccount();
    const secondPhone = await createAccount(firstPhone.user.email);
    await firstPhone.sendRequest('DELETE', '/me');

    const body = await syncRecords(secondPhone, [buildRecord('case')]);

    expect(body.code).toBe('unauthorized');
  });
});
