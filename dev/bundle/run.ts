import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../environment';
import { findPermissionErrors } from './permissions';

// Exports the release bundles for both platforms and checks them. It needs no native SDK.
const OUTPUT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'app/dist');
const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_MODULE_PATTERN =
  /^\/?(dev|e2e|benchmarks|server)\/|^\/?(app|domain)\/.*\/testing\/|\/react-native-web\//;

function runExpo(commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    cwd: join(REPOSITORY_DIRECTORY, 'app'),
    env: {
      EXPO_PUBLIC_API_URL: 'https://primed.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    maxBuffer: 64 * 1024 * 1024,
  });
}

function findBundleErrors(platform: string): string[] {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sizeBytes = statSync(bundlePath).size;
  const modulePaths: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  console.log(
    `${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of Hermes bytecode from ${modulePaths.length} modules`,
  );

  const errors = modulePaths
    .filter((path) => DEVELOPMENT_MODULE_PATTERN.test(path))
    .map((path) => `contains ${path}`);
  // Guards the check above against a change in the source map's path format.
  if (!modulePaths.some((path) => /^\/?app\/src\/App\.tsx$/.test(path)))
    errors.push('has no module app/src/App.tsx');
  if (readFileSync(bundlePath).includes('example.test')) errors.push('contains a test login');
  if (sizeBytes > MAX_BUNDLE_BYTES)
    errors.push(`has ${sizeBytes} bytes, above the limit of ${MAX_BUNDLE_BYTES}`);
  return errors.map((error) => `The ${platform} bundle ${error}`);
}

runExpo(['export', '--source-maps']);
const errors = [
  ...['ios', 'android'].flatMap(findBundleErrors),
  ...findPermissionErrors(
    JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal.modResults,
  ),
];
for (const error of errors) console.error(error);
process.exitCode = errors.length > 0 ? 1 : 0;
