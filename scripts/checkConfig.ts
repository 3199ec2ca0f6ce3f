// Asserts on the AndroidManifest.xml and Info.plist that the config plugins generate.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { AndroidConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins';

interface IntrospectedConfig {
  ios: {
    bundleIdentifier: string;
    supportsTablet: boolean;
    privacyManifests: {
      NSPrivacyAccessedAPITypes: { NSPrivacyAccessedAPITypeReasons: string[] }[];
    };
  };
  android: { package: string };
  _internal: {
    pluginHistory: Record<string, unknown>;
    modResults: {
      android: { manifest: AndroidManifest };
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
    };
  };
}

const config: IntrospectedConfig = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android;
const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

function listIntentData(action: string, attribute: string): string[] {
  return (mainActivity['intent-filter'] ?? [])
    .filter((filter) => filter.action?.some(({ $ }) => $['android:name'] === action))
    .flatMap((filter) => filter.data ?? [])
    .flatMap(({ $ }) => (($ ?? {}) as Record<string, string>)[`android:${attribute}`] ?? []);
}

/** Gradle merges these into the app's manifest. A library's Maven dependencies are not read. */
function listLibraryPermissions(): string[] {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

function listMergedPermissions(): string[] {
  const names = new Set(listLibraryPermissions());
  for (const { $ } of manifest.manifest['uses-permission'] ?? []) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
    else names.add($['android:name']);
  }
  return Array.from(names, (name) => name.replace('android.permission.', '')).sort();
}

test('both platforms have the same identifier', () => {
  assert.equal(config.ios.bundleIdentifier, config.android.package);
});

test('iOS handles the woolwren scheme', () => {
  const actual = infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);
  assert.ok(actual?.includes('woolwren'));
});

test('Android handles the woolwren scheme', () => {
  assert.ok(listIntentData('android.intent.action.VIEW', 'scheme').includes('woolwren'));
});

test('Android handles links to the Ravelry hosts and no other', () => {
  const actual = listIntentData('android.intent.action.VIEW', 'host');
  assert.deepEqual(actual, ['www.ravelry.com', 'ravelry.com', 'ravel.me']);
});

test('Android claims only the Ravelry paths that have a screen, never the consent page', () => {
  const actual = listIntentData('android.intent.action.VIEW', 'pathPrefix');
  assert.deepEqual(actual, ['/patterns/library/', '/yarns/library/', '/projects/', '/discuss/']);
});

test('Android accepts shared text', () => {
  assert.deepEqual(listIntentData('android.intent.action.SEND', 'mimeType'), ['text/plain']);
});

test('iOS has an app group for the share extension', () => {
  const expected = `group.${config.ios.bundleIdentifier}`;
  assert.equal(infoPlist.ExpoShareIntoAppGroupId, expected);
  assert.deepEqual(entitlements['com.apple.security.application-groups'], [expected]);
});

test('the iOS privacy manifest declares the app group defaults that expo-sharing reads', () => {
  const actual = config.ios.privacyManifests.NSPrivacyAccessedAPITypes.flatMap(
    (apiType) => apiType.NSPrivacyAccessedAPITypeReasons,
  );
  assert.ok(actual.includes('1C8F.1'));
});

test('Android and its libraries request only the permissions in use', () => {
  const actual = listMergedPermissions();
  assert.deepEqual(actual, ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android removes the microphone and storage permissions that libraries declare', () => {
  const actual = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  for (const name of ['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']) {
    assert.ok(actual.includes(`android.permission.${name}`), `${name} is not removed`);
  }
});

test('Android backups use the rules that exclude the secure store', () => {
  assert.equal(application.$['android:fullBackupContent'], '@xml/secure_store_backup_rules');
  assert.equal(
    application.$['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );
});

test('Android delivers a link or the auth redirect to the running activity', () => {
  assert.equal(mainActivity.$['android:launchMode'], 'singleTask');
});

test('Android predictive back is off, so JavaScript handles every back gesture', () => {
  assert.equal(application.$['android:enableOnBackInvokedCallback'], 'false');
});

test('Android resizes for the keyboard, as react-native-keyboard-controller requires', () => {
  assert.equal(mainActivity.$['android:windowSoftInputMode'], 'adjustResize');
});

test('iOS describes only the permissions in use', () => {
  const actual = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
  // expo-dev-client adds the local network key, and its build phase strips it from a release.
  const expected = [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ];
  assert.deepEqual(actual, expected);
});

test('the iOS camera prompt has our own text', () => {
  assert.match(String(infoPlist.NSCameraUsageDescription), /^Woolwren /);
});

test('the app rotates and runs on tablets', () => {
  assert.equal(mainActivity.$['android:screenOrientation'], 'unspecified');
  assert.equal(infoPlist.UISupportedInterfaceOrientations?.length, 4);
  assert.ok(config.ios.supportsTablet);
});

test('the app follows the system appearance', () => {
  assert.equal(infoPlist.UIUserInterfaceStyle, 'Automatic');
});

test('the plugins that edit native build files are applied', () => {
  for (const name of ['@sentry/react-native', 'react-native-pdf', 'react-native-blob-util']) {
    assert.ok(name in config._internal.pluginHistory, `the ${name} plugin is not applied`);
  }
});

test('every image that app.json names exists', () => {
  const paths = readFileSync('app.json', 'utf8').match(/\.\/src\/assets\/[^"]+/g) ?? [];
  assert.deepEqual(
    paths.filter((path) => !existsSync(path)),
    [],
  );
});
