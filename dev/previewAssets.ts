import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './environment';

export const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/preview');

/** Copies SQLite's WebAssembly build to the preview's static files. */
export function copyPreviewAssets(): void {
  const sourceDirectory = dirname(
    createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'),
  );
  for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
    cpSync(join(sourceDirectory, fileName), join(PREVIEW_DIRECTORY, 'public/sqlite', fileName));
  }
}
