import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { PdfTextStatus } from '@primed/domain';
import fastq from 'fastq';

export interface PdfText {
  status: PdfTextStatus;
  pageCount: number | null;
  /** `pages[0]` is the text of page 1. */
  pages: string[];
}

interface ExtractionLimits {
  timeoutMs: number;
  maxMemoryBytes: number;
}

interface ExtractionTask extends ExtractionLimits {
  openFile(): Promise<Readable>;
}

const DEFAULT_LIMITS: ExtractionLimits = { timeoutMs: 30_000, maxMemoryBytes: 512 * 1024 * 1024 };
const MAX_PROCESS_COUNT = 2;

const extractionQueue = fastq.promise(runExtractionProcess, MAX_PROCESS_COUNT);

/** Returns the text of each page. `openFile` is called when a process is free, so a queued PDF uses no memory. */
export function extractPdfText(
  openFile: () => Promise<Readable>,
  limits: Partial<ExtractionLimits> = {},
): Promise<PdfText> {
  return extractionQueue.push({ openFile, ...DEFAULT_LIMITS, ...limits });
}

/** Uses a process because a worker thread's `resourceLimits` exclude the buffers of decompressed streams. */
async function runExtractionProcess(task: ExtractionTask): Promise<PdfText> {
  const content = await buffer(await task.openFile());
  const child = fork(join(import.meta.dirname, 'extractionProcess.ts'), [String(task.maxMemoryBytes)], {
    cwd: import.meta.dirname,
    execArgv: ['--import', 'tsx'],
    // The parser reads untrusted files: it gets none of the server's secrets, and its warnings are not logged.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: task.timeoutMs,
    killSignal: 'SIGKILL',
  });
  let pdfText: PdfText | undefined;
  child.once('message', (message: PdfText) => (pdfText = message));
  // A write fails only if the process has ended, which the close event reports.
  child.send(content, () => {});

  const [, signal] = await once(child, 'close');
  return pdfText ?? { status: signal ? 'tooLarge' : 'corrupt', pageCount: null, pages: [] };
}
