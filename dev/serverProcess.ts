import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { REPOSITORY_DIRECTORY } from './environment';

export interface ServerProcess {
  url: string;
  processId: number;
  /** Sends `signal` and waits for the process to exit. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/**
 * Starts the development API as a child process, by default on a free loopback port and with the fake assistant.
 * `environment` must set DATABASE_URL and MEDIA_DIRECTORY.
 */
export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      ASSISTANT_BASE_URL: '',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('API: ')) resolve(line.slice('API: '.length));
    });
    void exit.then(([exitCode]) =>
      reject(new Error(`The server exited with code ${exitCode} before listening`)),
    );
  });
  return {
    url,
    processId: Number(child.pid),
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await exit;
    },
  };
}
