// Stand-ins for the native code that jest-expo does not provide, and for Metro's `require.context`.
import { runInThisContext } from 'node:vm';
import { NativeModules } from 'react-native';
import { openSqliteConnection } from '../../support/sqlite-connection';

// Jest's sandbox hides Node's fetch behind Expo's, which needs native code.
globalThis.fetch = runInThisContext('fetch');
jest.mock('expo/fetch', () => ({ fetch: globalThis.fetch }));

// React's development build reads the time and captures a stack for every element. The preset's
// mock would record each call, and Jest's limit of 100 frames would make each capture slow.
performance.now = Date.now;
Error.stackTraceLimit = 10;

NativeModules.OPSQLite = {};
globalThis.__OPSQLiteProxy = {
  open() {
    const connection = openSqliteConnection(':memory:');
    return {
      async execute(sql, parameters) {
        const rows = await connection.execute(sql, parameters);
        // better-sqlite3 creates its rows outside the sandbox, with another Object.prototype.
        return { rows: Array.from(rows, (row) => ({ ...row })) };
      },
      close: connection.close,
    };
  },
};

NativeModules.RaygunNativeBridge = { DEVICE_ID: 'hardware-device-id' };
globalThis.HermesInternal = { enablePromiseRejectionTracker: () => undefined };

// React Native's own mock of this module lacks the commands that an Android ripple sends.
jest.mock('react-native/Libraries/Components/View/ViewNativeComponent', () => ({
  __esModule: true,
  default: 'View',
  Commands: { hotspotUpdate: jest.fn(), setPressed: jest.fn() },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
// jest-expo imitates Expo Go, and the app runs only as a build of its own.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `courierops://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

jest.mock('@courier/mobile/src/routes', () => ({
  routeFiles: jest.requireActual('./require-context').createRequireContext('app', /\.tsx$/),
}));
jest.mock('@courier/mobile/src/i18n/catalog-files', () => ({
  catalogFiles: jest.requireActual('./require-context').createRequireContext('.', /\.po$/),
}));
