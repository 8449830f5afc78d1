import { openAsync } from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Audio from 'expo-audio';
import * as BackgroundTask from 'expo-background-task';
import * as ExpoCamera from 'expo-camera';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Manipulator from 'expo-image-manipulator';
import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as Location from 'expo-location';
import { printToFileAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import { fetch } from 'expo/fetch';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import Raygun from 'raygun4reactnative';
import { createClientLoader } from '../client/client-loader';
import type { Services } from '../services';
import { parseApiUrl } from './api-url';
import { watchForeground } from './app-state';
import { registerBackgroundSync } from './background-sync';
import { createCamera } from './camera';
import { createClipboard } from './clipboard';
import { watchConnectivity } from './connectivity';
import { createCrashReporter, type HermesRuntime } from './crash-reporter';
import { getDeviceLanguage } from './device-language';
import { createDocumentPicker } from './document-picker';
import { createCacheFiles, createFileStore } from './file-store';
import { createIdGenerator } from './id-generator';
import { createLinks } from './links';
import { createPhotoCompressor } from './photo-compressor';
import { createPositionWatcher } from './position';
import { createBlePrinter } from './printer/ble-printer';
import { createScanFeedback } from './scan-feedback';
import { SCAN_SOUNDS } from './scan-sounds';
import { createSecretStore } from './secret-store';
import { createSharing } from './sharing';
import { createDatabaseOpener } from './sqlite';
import { SYSTEM_CLOCK } from './system-clock';

/** Connects each adapter to its device library. */
export function createDeviceServices(): Services {
  const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const createId = createIdGenerator(Crypto);
  const crashReporter = createCrashReporter({
    raygun: Raygun,
    storage: AsyncStorage,
    errorUtils: ErrorUtils,
    hermes: HermesInternal as HermesRuntime,
    createId,
    apiKey: process.env.EXPO_PUBLIC_RAYGUN_API_KEY,
    appVersion: Constants.expoConfig?.version,
  });
  const isForeground = watchForeground(AppState);
  const loadClient = createClientLoader({
    apiUrl,
    openDatabase: createDatabaseOpener({ openAsync }),
    fetch,
    clock: SYSTEM_CLOCK,
    createId,
    secrets: createSecretStore(SecureStore),
    files: createFileStore({ Directory, File, Paths }),
    isConnected: watchConnectivity(NetInfo, apiUrl),
    isForeground,
    reportError: crashReporter.reportError,
  });
  registerBackgroundSync({
    taskManager: TaskManager,
    backgroundTask: BackgroundTask,
    loadClient,
    reportError: crashReporter.reportError,
  });

  return {
    ...crashReporter,
    loadClient,
    clipboard: createClipboard(Clipboard),
    compressPhoto: createPhotoCompressor(Manipulator, createCacheFiles({ File })),
    watchPosition: createPositionWatcher(Location),
    getDeviceLanguage: () => getDeviceLanguage(Localization),
    camera: createCamera(ExpoCamera, isForeground),
    links: createLinks(Linking),
    scanFeedback: createScanFeedback({
      audio: Audio,
      haptics: Haptics,
      sounds: SCAN_SOUNDS,
      reportError: crashReporter.reportError,
    }),
    pickDocument: createDocumentPicker({ getDocumentAsync }, createCacheFiles({ File })),
    printer: createBlePrinter({
      createCentral: () => new BleManager(),
      platform: Platform,
      permissionsAndroid: PermissionsAndroid,
      linking: Linking,
      keepAwake: KeepAwake,
      isForeground,
    }),
    sharing: createSharing({ File, Paths, printToFileAsync, shareAsync }),
  };
}
