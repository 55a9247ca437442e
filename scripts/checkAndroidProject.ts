/**
 * Checks the project that `expo prebuild` wrote to android/. It merges the manifests of the app and of
 * the linked packages as Gradle would. Manifests inside Maven artifacts are out of its reach.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

type Attributes = Record<string, string | undefined>;

interface Manifest {
  'uses-permission'?: Attributes[];
  'uses-permission-sdk-23'?: Attributes[];
  application?: Attributes;
}

/** docs/building.md gives the purpose of each. */
const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION up to API 30',
  'android.permission.ACCESS_FINE_LOCATION up to API 30',
  'android.permission.BLUETOOTH up to API 30',
  'android.permission.BLUETOOTH_ADMIN up to API 30',
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.CAMERA',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => tagName.startsWith('uses-permission'),
});

function readManifest(projectDirectory: string, sourceSet: string): Manifest {
  const manifestPath = path.join(projectDirectory, 'src', sourceSet, 'AndroidManifest.xml');
  return existsSync(manifestPath) ? manifestParser.parse(readFileSync(manifestPath, 'utf8')).manifest : {};
}

function runAutolinking<Result>(command: string): Result {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));
}

function findLibraryDirectories(): string[] {
  const { modules } = runAutolinking<{ modules: { projects?: { sourceDir: string }[] }[] }>('resolve');
  const { dependencies } = runAutolinking<{
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  }>('react-native-config');
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Returns the permissions of one build type. The declaration with the highest priority wins. */
function mergePermissions(projectDirectories: string[], buildType: 'debug' | 'release'): string[] {
  const declarationByName = new Map<string | undefined, Attributes>();
  const declarations = projectDirectories
    .flatMap((directory) => [readManifest(directory, buildType), readManifest(directory, 'main')])
    .flatMap((manifest) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ]);
  for (const declaration of declarations.reverse()) {
    declarationByName.set(declaration['android:name'], declaration);
  }
  return [...declarationByName.values()]
    .filter((declaration) => declaration['tools:node'] !== 'remove')
    .map(({ 'android:name': name, 'android:maxSdkVersion': maxSdkVersion }) =>
      maxSdkVersion === undefined ? `${name}` : `${name} up to API ${maxSdkVersion}`,
    )
    .sort();
}

const projectDirectories = ['android/app', ...findLibraryDirectories()];
assert.deepEqual(mergePermissions(projectDirectories, 'release'), EXPECTED_RELEASE_PERMISSIONS);
assert.ok(
  mergePermissions(projectDirectories, 'debug').includes('android.permission.INTERNET'),
  'The debug build lacks INTERNET and cannot reach Metro',
);

const { application } = readManifest('android/app', 'main');
assert.equal(application?.['android:allowBackup'], 'false');
assert.equal(application?.['android:dataExtractionRules'], '@xml/data_extraction_rules');

console.log(
  `android project: ${EXPECTED_RELEASE_PERMISSIONS.length} release permissions, no INTERNET, no backup`,
);
