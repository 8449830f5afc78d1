import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'id.courierops.app';
const BRAND_COLOR = '#12439b';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera scans labels and takes proof-of-delivery photos.',
    NSBluetoothAlwaysUsageDescription: 'Bluetooth connects to your label printer.',
    NSLocationWhenInUseUsageDescription:
      'Your position is saved with a delivery outcome as proof. You are not tracked.',
  },
  id: {
    NSCameraUsageDescription: 'Kamera dipakai untuk memindai label dan memotret bukti penerimaan.',
    NSBluetoothAlwaysUsageDescription: 'Bluetooth dipakai untuk menyambung ke printer label Anda.',
    NSLocationWhenInUseUsageDescription:
      'Posisi Anda disimpan bersama hasil pengantaran sebagai bukti. Anda tidak dilacak.',
  },
};

/**
 * The react-native-ble-plx plugin declares the location permissions a second time, limited to
 * Android 11 and older. Google Play rejects such duplicates, and expo-location's cover both uses.
 */
const withoutDuplicateLocationPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    delete modConfig.modResults.manifest['uses-permission-sdk-23'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Courier Ops',
  slug: 'courier-delivery-operations',
  version: packageJson.version,
  scheme: 'courierops',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, id: { ios: PERMISSION_TEXTS.id } },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A restored database would reuse the receipt numbers that were reserved for another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: ['en', 'id'] }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-ble-plx',
      {
        bluetoothAlwaysPermission: PERMISSION_TEXTS.en.NSBluetoothAlwaysUsageDescription,
        neverForLocation: true,
      },
    ],
    'expo-background-task',
  ],
  experiments: { reactCompiler: true },
};

export default withoutDuplicateLocationPermissions(config);
