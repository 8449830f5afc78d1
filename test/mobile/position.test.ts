import { createPositionWatcher } from '@courier/mobile/src/platform/position';
import { expect, test, vi } from 'vitest';

const COORDINATES = { latitude: -6.88512, longitude: 107.61364, accuracy: 11.4 };

/** Starts the adapter on the interface of expo-location. */
async function startWatching({ status = 'granted', hasServicesEnabled = true } = {}) {
  const listeners = new Set();
  const positions = [];
  const requestPermission = vi.fn(async () => ({ status: 'granted', granted: true }));
  const watchPosition = createPositionWatcher({
    Accuracy: { High: 4 },
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    hasServicesEnabledAsync: async () => hasServicesEnabled,
    getForegroundPermissionsAsync: async () => ({ status, granted: status === 'granted' }),
    requestForegroundPermissionsAsync: requestPermission,
    async watchPositionAsync(_options, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  const stopWatching = await watchPosition((position) => positions.push(position));

  function emitFix({ coords = COORDINATES, ageMs = 0 } = {}) {
    for (const listener of listeners) listener({ coords, timestamp: Date.now() - ageMs });
  }
  return { positions, emitFix, stopWatching, requestPermission };
}

test('a fix is reported with its accuracy in whole meters', async () => {
  const { positions, emitFix } = await startWatching();
  emitFix();
  expect(positions).toEqual([{ latitude: -6.88512, longitude: 107.61364, accuracyMeters: 12 }]);
});

test.for([
  ['a cached fix of an earlier stop', { ageMs: 300_000 }],
  ['an invalid fix', { coords: { ...COORDINATES, accuracy: -1 } }],
] as const)('%s is ignored', async ([, fix]) => {
  const { positions, emitFix } = await startWatching();
  emitFix(fix);
  expect(positions).toEqual([]);
});

test('nothing is reported after the watch has stopped', async () => {
  const { positions, emitFix, stopWatching } = await startWatching();
  stopWatching();
  emitFix();
  expect(positions).toEqual([]);
});

test('no watch starts while Location is switched off', async () => {
  const { positions, emitFix } = await startWatching({ hasServicesEnabled: false });
  emitFix();
  expect(positions).toEqual([]);
});

test('the permission is requested on first use', async () => {
  const { requestPermission } = await startWatching({ status: 'undetermined' });
  expect(requestPermission).toHaveBeenCalledOnce();
});

test('a denied permission is not requested again', async () => {
  const { requestPermission } = await startWatching({ status: 'denied' });
  expect(requestPermission).not.toHaveBeenCalled();
});
