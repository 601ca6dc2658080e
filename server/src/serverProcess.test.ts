import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { REPOSITORY_DIRECTORY } from '@primed/dev/environment';
import { startServerProcess } from '@primed/dev/serverProcess';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runCleanup } from './cleanup';
import { startDatabaseProxy } from './testing/databaseProxy';
import { buildRecord, JPEG_BYTES, syncRecords } from './testing/fixtures';
import { setUpTestServer } from './testing/setUpTestServer';

// The server in this process and each child process share one database and media directory.
const testServer = await setUpTestServer();

async function startChildServer(databaseUrl = testServer.databaseUrl) {
  const account = await testServer.createAccount();
  const child = await startServerProcess({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: testServer.mediaDirectory,
  });
  onTestFinished(() => child.stop());
  const headers = { ...account.headers, 'content-type': 'application/json' };
  const postJson = (path, body) =>
    fetch(child.url + path, { method: 'POST', headers, body: JSON.stringify(body) });
  const pushRecord = (record) => postJson('/sync', { cursor: 0, deviceId: 'device-b', records: [record] });
  return { ...child, account, postJson, pushRecord };
}

describe('two server processes', () => {
  it('give concurrent pushes of one account consecutive revisions', async () => {
    const { account, pushRecord } = await startChildServer();

    await Promise.all(
      Array.from({ length: 10 }, () => [
        pushRecord(buildRecord('case')),
        syncRecords(account, [buildRecord('case')]),
      ]).flat(),
    );

    const { records } = await syncRecords(account, []);
    expect(records.map((record) => record.revision)).toEqual(
      Array.from({ length: 20 }, (_value, index) => index + 1),
    );
  });

  it('serve a file that the other one stored', async () => {
    const { account, url } = await startChildServer();
    const upload = (await account.uploadFile(JPEG_BYTES)).json();

    const response = await fetch(url + upload.url, { headers: account.headers });

    expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG_BYTES);
  });
});

describe('a killed server process', () => {
  const POLL_OPTIONS = { timeout: 20_000 };
  const listPartialFiles = () => readdir(join(testServer.mediaDirectory, 'partial'));

  async function listBlockedRecordWrites() {
    const query = sql`SELECT FROM pg_locks WHERE relation = 'records'::regclass AND NOT granted`;
    return (await query.execute(testServer.database)).rows;
  }

  it('leaves nothing of the push that it was writing', async () => {
    const { account, pushRecord, stop } = await startChildServer();

    await testServer.database.transaction().execute(async (transaction) => {
      await sql`LOCK TABLE records IN SHARE MODE`.execute(transaction);
      pushRecord(buildRecord('case')).catch(() => {});
      await expect.poll(listBlockedRecordWrites, POLL_OPTIONS).toHaveLength(1);
      await stop('SIGKILL');
    });

    const nextRecord = buildRecord('case');
    const { records } = await syncRecords(account, [nextRecord]);
    expect(records).toMatchObject([{ id: nextRecord.id, revision: 1 }]);
  });

  it('leaves the upload that it was receiving to the cleanup', async () => {
    const { account, url, stop } = await startChildServer();
    const headers = { ...account.headers, 'content-type': 'multipart/form-data; boundary=boundary' };
    const body = new PassThrough();
    body.write('--boundary\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n');
    body.write(JPEG_BYTES);
    fetch(`${url}/media`, { method: 'POST', headers, body, duplex: 'half' }).catch(() => {});
    await expect.poll(listPartialFiles, POLL_OPTIONS).toHaveLength(1);

    await stop('SIGKILL');
    testServer.clock.advanceMinutes(61);
    await runCleanup(testServer.dependencies);

    expect(await listPartialFiles()).toEqual([]);
  });
});

describe('a server process', () => {
  it('keeps every acknowledged write through a database outage under load', async () => {
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    onTestFinished(proxy.stopListening);
    const { account, pushRecord } = await startChildServer(proxy.url);
    const acknowledgedIds = [];
    const pushConcurrently = () =>
      Array.from({ length: 40 }, async () => {
        const record = buildRecord('case');
        const { ok } = await pushRecord(record);
        if (ok) acknowledgedIds.push(record.id);
        return ok;
      });

    const interruptedPushes = pushConcurrently();
    await Promise.race(interruptedPushes);
    proxy.stopListening();
    const outageResults = await Promise.all([...interruptedPushes, ...pushConcurrently()]);
    await proxy.resumeListening();
    const recoveryResults = await Promise.all(pushConcurrently());

    expect(outageResults).toContain(false);
    expect(recoveryResults).not.toContain(false);
    const { records } = await syncRecords(account, []);
    expect(records.map((record) => record.id)).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('completes an open answer before it exits on SIGTERM', async () => {
    const { postJson, stop } = await startChildServer();
    const response = await postJson('/chat', {
      chatId: randomUUID(),
      text: 'Target ACT on CPB?',
      source: 'general',
    });

    const [body] = await Promise.all([response.text(), stop('SIGTERM')]);

    expect(body).toContain('event: done');
  });
});

describe('the production entry point', () => {
  it('exits with one line that names the missing settings', () => {
    const result = spawnSync(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
      cwd: REPOSITORY_DIRECTORY,
      env: {},
      encoding: 'utf8',
    });

    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Missing or invalid settings: DATABASE_URL, .*\n$/),
    });
  });
});
