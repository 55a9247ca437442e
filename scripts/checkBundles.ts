/** Checks the source maps that `expo export --source-maps` wrote to the directory in the first argument. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

type Platform = 'ios' | 'android';

/** Each of these throws at import on the other platform, where its native half is not linked. */
const PLATFORM_ONLY_SOURCES: Record<Platform, RegExp[]> = {
  ios: [
    /^node_modules\/react-native-watch-connectivity\//,
    /^node_modules\/expo-widgets\//,
    // expo-router itself uses the Jetpack Compose half of @expo/ui on Android.
    /^node_modules\/@expo\/ui\/\w+\/swift-ui\//,
    /^modules\/backup-exclusion\//,
    /^modules\/text-recognition\//,
  ],
  android: [/^node_modules\/@react-native-ml-kit\//, /^modules\/ongoing-notification\//],
};
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|tests|e2e|bench)\/|^(app|src)\/.*\.test\.tsx?$/;

/** Returns the bundle's source paths, relative to the project root. */
function readSourcePaths(exportDirectory: string, platform: Platform): string[] {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    )
    .map((sourcePath) => sourcePath.replace(/^\//, ''));
}

function checkBundle(exportDirectory: string, platform: Platform, otherPlatform: Platform): void {
  const sourcePaths = readSourcePaths(exportDirectory, platform);
  const findSources = (pattern: RegExp): string[] =>
    sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

  // These also prove that the patterns match the form in which the map lists paths.
  for (const pattern of [/^src\/AppRoot\.tsx$/, ...PLATFORM_ONLY_SOURCES[platform]]) {
    assert.ok(findSources(pattern).length > 0, `The ${platform} bundle has no source matching ${pattern}`);
  }
  for (const pattern of [DEVELOPMENT_SOURCE_PATTERN, ...PLATFORM_ONLY_SOURCES[otherPlatform]]) {
    const forbiddenPaths = findSources(pattern);
    assert.ok(forbiddenPaths.length === 0, `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
  }
  console.log(
    `${platform} bundle: ${sourcePaths.length} sources, none for development or for ${otherPlatform}`,
  );
}

const exportDirectory = process.argv[2];
assert.ok(exportDirectory, 'Usage: tsx scripts/checkBundles.ts <export directory>');
checkBundle(exportDirectory, 'ios', 'android');
checkBundle(exportDirectory, 'android', 'ios');
