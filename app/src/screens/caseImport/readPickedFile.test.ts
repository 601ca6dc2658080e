import { readdirSync } from 'node:fs';
import { MAX_CASE_FILE_BYTES } from '@primed/domain';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createNodeStorage } from '../../testing/nodeStorage';
import { readPickedFile } from './readPickedFile';

const OVERSIZED_CONTENT = new Uint8Array(MAX_CASE_FILE_BYTES + 1);

let storage;

beforeEach(() => {
  storage = createNodeStorage();
});
afterEach(() => storage.deleteAll());

async function pickFile(content) {
  return readPickedFile(storage.fileSystem, {
    name: 'cases.csv',
    uri: await storage.writeCacheFile('cases.csv', content),
  });
}

function listFiles() {
  return readdirSync(storage.directory, { recursive: true, withFileTypes: true }).filter((entry) =>
    entry.isFile(),
  );
}

describe('readPickedFile', () => {
  it('refuses an oversized file without reading it', async () => {
    const readBytes = vi.spyOn(storage.fileSystem, 'readBytes');

    const { fileError } = await pickFile(OVERSIZED_CONTENT);

    expect(fileError.code).toBe('file_too_large');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    { description: 'a valid file', content: 'Date,Type\n2020-03-15,CPB' },
    { description: 'a workbook', content: 'PK\x03\x04' },
    { description: 'an oversized file', content: OVERSIZED_CONTENT },
  ])('leaves no copy of $description', async ({ content }) => {
    await pickFile(content);

    expect(listFiles()).toEqual([]);
  });

  it('leaves no copy when reading fails', async () => {
    vi.spyOn(storage.fileSystem, 'readBytes').mockRejectedValue(new Error('EIO'));

    await expect(pickFile('Date')).rejects.toThrow('EIO');

    expect(listFiles()).toEqual([]);
  });
});
