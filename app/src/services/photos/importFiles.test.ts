import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@primed/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openLocalDatabase } from '../../database/localDatabase';
import { createNodeStorage, openNodeConnection } from '../../testing/nodeStorage';
import { createFileStore } from '../fileStore';
import { deletePickedFiles, importFiles } from './importFiles';

const HEIC = '\0\0\0\x18ftypheic';
const ENCODED_JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

async function setUpImport(purpose) {
  const { directory, fileSystem, writeCacheFile, deleteAll } = createNodeStorage();
  onTestFinished(deleteAll);
  const database = await openLocalDatabase(openNodeConnection(':memory:'));
  const files = createFileStore({
    directory: 'files',
    database,
    fileSystem,
    signal: new AbortController().signal,
  });
  const encodeImage = vi.fn(() => writeCacheFile(randomUUID(), ENCODED_JPEG));
  return {
    directory,
    context: { purpose, files, fileSystem, encodeImage, createId: randomUUID },
    pickFile: async (fileName, content) => ({ fileName, uri: await writeCacheFile(randomUUID(), content) }),
    readStoredFile: async ({ url }) => readFile(await files.getLocalUri(url)),
  };
}

describe('importFiles', () => {
  it('stores a PDF unchanged', async () => {
    const { context, pickFile, readStoredFile } = await setUpImport('document');

    const { importedFiles } = await importFiles([await pickFile('Manual.pdf', '%PDF-1.7 text')], context);

    expect(String(await readStoredFile(importedFiles[0]))).toBe('%PDF-1.7 text');
  });

  it('stores the encoded copy of a photo that is named like a PDF', async () => {
    const { context, pickFile, readStoredFile } = await setUpImport('document');

    const { importedFiles } = await importFiles([await pickFile('Scan.pdf', HEIC)], context);

    expect(await readStoredFile(importedFiles[0])).toEqual(ENCODED_JPEG);
  });

  it('names a camera photo after the date', async () => {
    const { context, pickFile } = await setUpImport('document');

    const { importedFiles } = await importFiles([await pickFile(undefined, HEIC)], context);

    expect(importedFiles[0].fileName).toMatch(/^Photo \w{3} \d+, \d{4}\.jpg$/);
  });

  it('rejects a PDF above the size limit', async () => {
    const { context, pickFile } = await setUpImport('document');
    const pickedFile = await pickFile('Manual.pdf', '%PDF-1.7'.padEnd(MAX_FILE_BYTES + 1));

    const result = await importFiles([pickedFile], context);

    expect(result).toEqual({ importedFiles: [], failureMessage: 'That file is larger than 20 MB.' });
  });

  it('keeps the other photos when one has an unsupported type', async () => {
    const { context, pickFile } = await setUpImport('question');
    const pickedFiles = [await pickFile('first.jpg', 'GIF89a'), await pickFile('second.heic', HEIC)];

    const result = await importFiles(pickedFiles, context);

    expect(result).toMatchObject({
      importedFiles: [{ fileName: 'second.jpg' }],
      failureMessage: expect.stringContaining('Only JPEG and HEIC'),
    });
  });

  it('reports a photo that cannot be decoded', async () => {
    const { context, pickFile } = await setUpImport('question');
    context.encodeImage.mockRejectedValue(new Error('Decoding failed'));

    const { failureMessage } = await importFiles([await pickFile('pump.heic', HEIC)], context);

    expect(failureMessage).toContain('couldn’t be read');
  });
});

describe('deletePickedFiles', () => {
  it('deletes the remaining copies when one no longer exists', async () => {
    const { context, pickFile, directory } = await setUpImport('document');
    const pickedFiles = [{ uri: `${directory}/cache/moved.pdf` }, await pickFile('pump.heic', HEIC)];

    await deletePickedFiles(pickedFiles, context);

    expect(await readdir(directory, { recursive: true })).toEqual(['cache']);
  });
});
