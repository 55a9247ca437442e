/** Checks the project that `expo prebuild` wrote to ios/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const EXPECTED_BUNDLE_IDS = ['app.circletake', 'app.circletake.watchkitapp', 'app.circletake.widgets'];
const EXPECTED_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
];
/** expo-dev-launcher adds it, with a build phase that removes it from release builds. */
const DEBUG_ONLY_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const PLIST_KEY_PATTERN = /<key>(.+?)<\/key>/g;
const USAGE_KEY_PATTERN = /(NS\w+UsageDescription)/g;

/** Returns the distinct values of the first capture group in the file, sorted. */
function findValues(filePath: string, pattern: RegExp): string[] {
  const matches = readFileSync(filePath, 'utf8').matchAll(pattern);
  return [...new Set(Array.from(matches, ([, value = '']) => value))].sort();
}

function checkTargets(): void {
  const projectPath = 'ios/Circletake.xcodeproj/project.pbxproj';
  assert.deepEqual(findValues(projectPath, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), EXPECTED_BUNDLE_IDS);
  assert.deepEqual(findValues(projectPath, /WATCHOS_DEPLOYMENT_TARGET = ([\d.]+)/g), ['9.0']);
  for (const setting of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']) {
    const values = findValues(projectPath, new RegExp(`${setting} = "?([\\d.]+)`, 'g'));
    assert.equal(values.length, 1, `${setting} differs between targets: ${values.join(', ')}`);
  }
}

/** In particular, there is no push entitlement. */
function checkEntitlements(): void {
  for (const target of ['Circletake', 'ExpoWidgetsTarget']) {
    const keys = findValues(`ios/${target}/${target}.entitlements`, PLIST_KEY_PATTERN);
    assert.deepEqual(keys, ['com.apple.security.application-groups']);
  }
}

function checkInfoPlist(): void {
  const infoPlistPath = 'ios/Circletake/Info.plist';
  const keys = findValues(infoPlistPath, PLIST_KEY_PATTERN);
  assert.ok(keys.includes('NSSupportsLiveActivities'), 'Info.plist lacks NSSupportsLiveActivities');
  assert.ok(!keys.includes('UIBackgroundModes'), 'Info.plist declares UIBackgroundModes');

  const usageKeys = findValues(infoPlistPath, USAGE_KEY_PATTERN).filter(
    (key) => key !== DEBUG_ONLY_USAGE_KEY,
  );
  assert.deepEqual(usageKeys, EXPECTED_USAGE_KEYS);
  assert.deepEqual(
    findValues(infoPlistPath, /(Allow \$\(PRODUCT_NAME\).*)</g),
    [],
    "A plugin's default prompt remains",
  );
  for (const language of ['en', 'ja']) {
    const stringsPath = `ios/Circletake/Supporting/${language}.lproj/InfoPlist.strings`;
    assert.deepEqual(findValues(stringsPath, USAGE_KEY_PATTERN), EXPECTED_USAGE_KEYS);
  }
}

/** An app built with the iOS 27 SDK is terminated at launch unless it uses the scene life cycle. */
function checkSceneLifeCycle(): void {
  const keys = findValues('ios/Circletake/Info.plist', PLIST_KEY_PATTERN);
  assert.ok(keys.includes('UISceneDelegateClassName'), 'Info.plist declares no scene delegate');
}

function checkPrivacyManifest(): void {
  const reasons = findValues('ios/Circletake/PrivacyInfo.xcprivacy', /<string>(\w{4}\.\d)<\/string>/g);
  assert.ok(reasons.includes('35F9.1'), 'PrivacyInfo.xcprivacy lacks reason 35F9.1 for the continuous clock');
}

/** ML Kit sends usage metrics, and iOS has no permission that would block them. */
function checkMlKitIsUnlinked(): void {
  const commandArguments = ['expo-modules-autolinking', 'react-native-config', '--platform', 'ios', '--json'];
  const { dependencies } = JSON.parse(execFileSync('npx', commandArguments, { encoding: 'utf8' }));
  assert.ok(!('@react-native-ml-kit/text-recognition' in dependencies), 'ML Kit is linked on iOS');
}

checkTargets();
checkEntitlements();
checkInfoPlist();
checkSceneLifeCycle();
checkPrivacyManifest();
checkMlKitIsUnlinked();
console.log(`ios project: ${EXPECTED_BUNDLE_IDS.length} targets, no push entitlement, prompts in en and ja`);
