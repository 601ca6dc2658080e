import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface MediaStorage {
  /** Stores `content` under `key` and returns its size in bytes. Stores nothing if `content` fails. */
  writeFile(key: string, content: Readable): Promise<number>;
  readFile(key: string): Promise<Readable>;
  deleteFile(key: string): Promise<void>;
  /** Deletes what killed processes left of their uploads, if last written before `cutoffTime`. */
  deletePartialFiles(cutoffTime: number): Promise<void>;
}

export async function createDiskMediaStorage(mediaDirectory: string): Promise<MediaStorage> {
  const partialDirectory = join(mediaDirectory, 'partial');
  await mkdir(partialDirectory, { recursive: true, mode: 0o700 });

  return {
    async writeFile(key, content) {
      const partialPath = join(partialDirectory, key);
      const output = createWriteStream(partialPath, { mode: 0o600, flush: true });
      // pipeline can reject while the file is still being opened, so wait for its close before deleting it.
      const outputClosed = new Promise<void>((resolve) => output.once('close', resolve));
      try {
        await pipeline(content, output);
        await rename(partialPath, join(mediaDirectory, key));
        return output.bytesWritten;
      } finally {
        await outputClosed;
        await rm(partialPath, { force: true });
      }
    },

    async readFile(key) {
      const file = await open(join(mediaDirectory, key));
      return file.createReadStream();
    },

    deleteFile: (key) => rm(join(mediaDirectory, key), { force: true }),

    async deletePartialFiles(cutoffTime) {
      for (const fileName of await readdir(partialDirectory)) {
        const path = join(partialDirectory, fileName);
        // An active upload can be renamed between readdir and stat.
        const stats = await stat(path).catch(() => undefined);
        if (stats && stats.mtimeMs < cutoffTime) await rm(path, { force: true });
      }
    },
  };
}
