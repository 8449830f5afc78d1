import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../../dev/preview/host/run-expo';

const IOS_PERMISSION_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

let config;
let manifest;
let infoPlist;

beforeAll(async () => {
  config = JSON.parse(await runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']));
  manifest = config._internal.modResults.android.manifest.manifest;
  infoPlist = config._internal.modResults.ios.infoPlist;
});

test('Android declares each permission in use once, and no other', () => {
  const permissions = [
    ...manifest['uses-permission'],
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ]
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares only the permissions in use', () => {
  // expo-dev-client adds the local network key, and removes it from release builds.
  const keys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(keys.sort()).toEqual(IOS_PERMISSION_KEYS);
});

test('iOS runs in the background only to sync', () => {
  expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
});

test('iOS allows plain HTTP only on the local network', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test.each(['en', 'id'])('every iOS permission has its text in %s', (language) => {
  expect(Object.keys(config.locales[language].ios).sort()).toEqual(IOS_PERMISSION_KEYS);
});
