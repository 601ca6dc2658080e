import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { REPOSITORY_DIRECTORY } from '../environment';

/** The parts of `expo config --type introspect` that describe the generated native projects. */
interface NativeProjects {
  ios: { infoPlist: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[] } };
  };
}

const EXPECTED_IOS_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'RECORD_AUDIO',
  'VIBRATE',
];

export function findPermissionErrors({ ios, android }: NativeProjects): string[] {
  const iosKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const errors = [
    ...compareLists('iOS usage descriptions', iosKeys, EXPECTED_IOS_KEYS),
    ...compareLists('Android permissions', listAndroidPermissions(android), EXPECTED_ANDROID_PERMISSIONS),
    ...iosKeys
      .filter((key) => !String(ios.infoPlist[key]).startsWith('Primed '))
      .map((key) => `${key} has a library's default text`),
  ];
  if (JSON.stringify(ios.infoPlist).includes('NSAllowsArbitraryLoads'))
    errors.push('Info.plist has NSAllowsArbitraryLoads');
  return errors;
}

/** Merges the app's manifest with those of the installed libraries, as the Android build does. */
function listAndroidPermissions({ manifest }: NativeProjects['android']): string[] {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', ''));
}

function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync(join(REPOSITORY_DIRECTORY, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((packagePath) => join(REPOSITORY_DIRECTORY, packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .flatMap(
      (path) => readFileSync(path, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? [],
    );
}

function compareLists(description: string, actual: string[], expected: string[]): string[] {
  return isDeepStrictEqual(actual.toSorted(), expected.toSorted())
    ? []
    : [`${description} are ${actual.join(', ')}; expected ${expected.join(', ')}`];
}
