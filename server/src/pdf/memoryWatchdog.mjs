// Runs in its own thread, because the parser blocks the main one. On Node 20, tsx does not load in a worker.
import process from 'node:process';
import { setInterval } from 'node:timers';
import { parentPort, workerData } from 'node:worker_threads';

const POLL_INTERVAL_MS = 20;

function enforceMemoryLimit() {
  if (process.memoryUsage.rss() > workerData.maxMemoryBytes) process.kill(process.pid, 'SIGKILL');
}

enforceMemoryLimit();
setInterval(enforceMemoryLimit, POLL_INTERVAL_MS);
parentPort.postMessage('started');
