import { randomUUID } from 'node:crypto';
import { request as createRequest } from 'node:http';
import { MAX_FILE_BYTES } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { countStoredFiles, JPEG_BYTES, PDF_BYTES, PNG_BYTES } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';

const {
  createAccount,
  mediaDirectory,
  url: serverUrl,
} = await setUpTestServer({ environment: { STORAGE_QUOTA_MB: '20' } });

const buildPdf = (sizeBytes) => Buffer.concat([PDF_BYTES], sizeBytes);

describe('POST /media', () => {
  it.each([
    ['image/jpeg', JPEG_BYTES],
    ['image/png', PNG_BYTES],
    ['application/pdf', buildPdf(MAX_FILE_BYTES)],
  ])('stores %s with the type of its content', async (expectedType, content) => {
    const account = await createAccount();

    const { url } = (await account.uploadFile(content)).json();

    const response = await account.sendRequest('GET', url);
    expect(response.headers['content-type']).toBe(expectedType);
    expect(response.rawPayload.equals(content)).toBe(true);
  });

  it.each([
    ['HTML', 415, Buffer.from('<html></html>')],
    ['GIF', 415, Buffer.from('GIF89a......')],
    ['an empty file', 415, Buffer.alloc(0)],
    ['one byte over the limit', 413, buildPdf(MAX_FILE_BYTES + 1)],
    ['a megabyte over the limit', 413, buildPdf(MAX_FILE_BYTES + 2 ** 20)],
  ])('rejects %s with %i and stores nothing', async (_description, expectedStatus, content) => {
    const account = await createAccount();
    const initialFileCount = await countStoredFiles(mediaDirectory);

    const response = await account.uploadFile(content);

    expect(response.statusCode).toBe(expectedStatus);
    expect(await countStoredFiles(mediaDirectory)).toBe(initialFileCount);
  });

  it('returns 400 for a body that is not multipart', async () => {
    const account = await createAccount();

    const response = await account.sendRequest('POST', '/media', { file: 'text' });

    expect(response.statusCode).toBe(400);
  });

  it('rejects a file that exceeds the quota of the account', async () => {
    const account = await createAccount();
    await account.uploadFile(buildPdf(MAX_FILE_BYTES));

    const response = await account.uploadFile(JPEG_BYTES);

    expect(response.json().code).toBe('storage_quota_exceeded');
  });

  it('stores one file when the owner repeats an id', async () => {
    const account = await createAccount();
    const id = randomUUID();
    await account.uploadFile(JPEG_BYTES, `/media?id=${id}`);
    const initialFileCount = await countStoredFiles(mediaDirectory);

    const response = await account.uploadFile(JPEG_BYTES, `/media?id=${id}`);

    expect(response.json()).toEqual({ url: `/media/${id}` });
    expect(await countStoredFiles(mediaDirectory)).toBe(initialFileCount);
  });

  it('returns 409 for the id of a file of another account', async () => {
    const path = `/media?id=${randomUUID()}`;
    await (await createAccount()).uploadFile(JPEG_BYTES, path);

    const response = await (await createAccount()).uploadFile(PDF_BYTES, path);

    expect(response.statusCode).toBe(409);
  });

  it('leaves no file when the connection drops during the upload', async () => {
    const account = await createAccount();
    const initialFileCount = await countStoredFiles(mediaDirectory);
    const headers = { ...account.headers, 'content-type': 'multipart/form-data; boundary=b' };
    const request = createRequest(`${serverUrl}/media`, { method: 'POST', headers }).on('error', () => {});
    request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
    request.write(buildPdf(100_000));
    await expect.poll(() => countStoredFiles(mediaDirectory)).toBe(initialFileCount + 1);

    request.destroy();

    await expect.poll(() => countStoredFiles(mediaDirectory)).toBe(initialFileCount);
  });
});

describe('GET /media/:id', () => {
  it('returns 404 to another account', async () => {
    const { url } = (await (await createAccount()).uploadFile(JPEG_BYTES)).json();

    const response = await (await createAccount()).sendRequest('GET', url);

    expect(response.statusCode).toBe(404);
  });

  it('forbids caching', async () => {
    const account = await createAccount();
    const { url } = (await account.uploadFile(JPEG_BYTES)).json();

    const response = await account.sendRequest('GET', url);

    expect(response.headers['cache-control']).toBe('no-store');
  });
});
