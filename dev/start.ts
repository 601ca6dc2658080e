import { readSettings } from '@primed/server/configuration';
import { exitOnStartupError } from '@primed/server/runServer';
import { concurrently } from 'concurrently';
import { createDevelopmentDatabase } from './databases';
import { PREVIEW_PORT, PREVIEW_URL } from './environment';
import { copyPreviewAssets, PREVIEW_DIRECTORY } from './previewAssets';

const METRO_PORT = 8081;

const { HOST, PORT } = readSettings(process.env);
const expoEnvironment = {
  EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}`,
  // Development needs no Expo account or service.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

// Fails with one line, before the bundlers start, if PostgreSQL is unreachable.
await createDevelopmentDatabase().catch(exitOnStartupError);
copyPreviewAssets();

console.log(`Metro for the development build: http://${HOST}:${METRO_PORT}`);
console.log(`Browser preview: ${PREVIEW_URL}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev:server',
      env: { LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
    },
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      cwd: 'app',
      env: { ...expoEnvironment, REACT_NATIVE_PACKAGER_HOSTNAME: HOST },
    },
    {
      name: 'preview',
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: PREVIEW_DIRECTORY,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
