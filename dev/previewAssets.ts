import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { REPOSITORY_DIRECTORY } from './environment';

export const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/preview');

/** Copies SQLite's WebAssembly build and PDF.js to the preview's static files. */
export function copyPreviewAssets(): void {
  copyModuleFiles('@sqlite.org/sqlite-wasm/sqlite3.wasm', ['sqlite3.mjs', 'sqlite3.wasm'], 'sqlite');
  copyModuleFiles('unpdf', ['pdfjs.mjs'], 'pdfjs');
}

/** Copies `fileNames` from the directory that `moduleName` resolves into, to public/`outputDirectory`. */
function copyModuleFiles(moduleName: string, fileNames: string[], outputDirectory: string): void {
  const sourceDirectory = dirname(createRequire(import.meta.url).resolve(moduleName));
  for (const fileName of fileNames) {
    cpSync(join(sourceDirectory, fileName), join(PREVIEW_DIRECTORY, 'public', outputDirectory, fileName));
  }
}
