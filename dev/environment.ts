import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

const environmentPath = `${REPOSITORY_DIRECTORY}.env`;
if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/primed_dev';
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8082);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
