// The entry point of the process that extractPdfText forks. It receives one PDF and replies with its PdfText.
import { Worker } from 'node:worker_threads';
import { parsePdf } from './parsePdf';

new Worker(new URL('memoryWatchdog.mjs', import.meta.url), {
  workerData: { maxMemoryBytes: Number(process.argv[2]) },
  execArgv: [],
}).once('message', () => {
  process.once('message', async (content: Buffer) => {
    process.send?.(await parsePdf(new Uint8Array(content)), () => process.exit(0));
  });
});
