import { defineConfig } from 'vitest/config';

// Vitest runs every *.test.ts in Node. Jest runs every *.test.tsx under the iOS and Android presets.
const WORKSPACES = ['domain', 'server', 'app', 'dev'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
    projects: WORKSPACES.map((name) => ({
      extends: true,
      test: { name, include: [`${name}/**/*.test.ts`] },
    })),
  },
});
