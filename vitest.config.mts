import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts in Node. Jest runs every *.test.tsx under the iOS and Android presets.
const WORKSPACES = ['domain', 'server', 'app', 'dev'];

export default defineConfig({
  test: {
    // Each worker's servers open up to 20 of PostgreSQL's 100 default connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: WORKSPACES.map((name) => ({
      extends: true,
      test: { name, include: [`${name}/**/*.test.ts`] },
    })),
  },
});
