import { parseApiUrl } from '@courier/mobile/src/platform/api-url';
import { watchForeground } from '@courier/mobile/src/platform/app-state';
import { watchConnectivity } from '@courier/mobile/src/platform/connectivity';
import { getDeviceLanguage } from '@courier/mobile/src/platform/device-language';
import { createIdGenerator } from '@courier/mobile/src/platform/id-generator';
import { createLinks } from '@courier/mobile/src/platform/links';
import { createSecretStore } from '@courier/mobile/src/platform/secret-store';
import { createDatabaseOpener } from '@courier/mobile/src/platform/sqlite';
import { SYSTEM_CLOCK } from '@courier/mobile/src/platform/system-clock';
import { describe, expect, test, vi } from 'vitest';

describe('connectivity', () => {
  function startWatching() {
    const netInfo = { configure: vi.fn(), addEventListener: vi.fn() };
    const isConnected = watchConnectivity(netInfo, 'https://api.example.com');
    return { netInfo, isConnected, emitState: netInfo.addEventListener.mock.calls[0][0] };
  }

  test("probes the server's health endpoint", async () => {
    const [configuration] = startWatching().netInfo.configure.mock.calls[0];

    expect(configuration.reachabilityUrl).toBe('https://api.example.com/health');
    expect(await configuration.reachabilityTest(new Response(null, { status: 200 }))).toBe(true);
  });

  test.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: false }, false],
  ])('reads %o as %s', (state, expected) => {
    const { isConnected, emitState } = startWatching();

    emitState(state);

    expect(isConnected.get()).toBe(expected);
  });

  test('notifies only of changes', () => {
    const { isConnected, emitState } = startWatching();
    const values = [];
    isConnected.subscribe((value) => values.push(value));

    for (const value of [true, false, false, true]) emitState({ isConnected: value });

    expect(values).toEqual([false, true]);
  });
});

describe('app state', () => {
  test('a launch by a background task is not the foreground', () => {
    expect(watchForeground({ currentState: 'background', addEventListener: vi.fn() }).get()).toBe(
      false,
    );
  });

  test.each([
    ['active', true],
    ['inactive', true],
    ['background', false],
  ])('a change to %s sets the foreground flag to %s', (state, expected) => {
    const addEventListener = vi.fn();
    const isForeground = watchForeground({ currentState: 'active', addEventListener });
    const [, emitState] = addEventListener.mock.calls[0];

    emitState(state);

    expect(isForeground.get()).toBe(expected);
  });
});

describe('device language', () => {
  test.each([
    [['id-ID', 'en-US'], 'id'],
    [['in-ID'], 'id'],
    [['en-ID', 'id-ID'], 'en'],
    [['zh-CN', 'id-ID'], 'id'],
    [['jv-ID'], 'id'],
    [['de-DE'], 'en'],
  ])('%j selects %s', (tags, expected) => {
    const locales = tags.map((tag) => ({
      languageCode: tag.slice(0, 2),
      regionCode: tag.slice(3),
    }));

    expect(getDeviceLanguage({ getLocales: () => locales })).toBe(expected);
  });
});

describe('API address', () => {
  test('loses its trailing slash', () => {
    expect(parseApiUrl('https://example.com/courier/')).toBe('https://example.com/courier');
  });

  test.each([undefined, '', 'api.example.com'])(
    '%j is refused with the name of the setting',
    (setting) => {
      expect(() => parseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});

test('a secret is readable after the first unlock, on this device only', async () => {
  const secureStore = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: vi.fn() };

  await createSecretStore(secureStore).set('installId', 'abc');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('installId', 'abc', {
    keychainAccessible: 1,
  });
});

test('each database name has its own file', async () => {
  const openAsync = vi.fn();

  await createDatabaseOpener({ openAsync })('user-1');

  expect(openAsync).toHaveBeenCalledWith({ name: 'user-1.sqlite' });
});

test('ids are in lower case', () => {
  const createId = createIdGenerator({ randomUUID: () => '9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D' });

  expect(createId()).toBe('9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d');
});

test('opening a link that no app handles rejects', async () => {
  const links = createLinks({ openURL: () => Promise.reject(new Error('No activity found')) });

  await expect(links.openUrl('tel:+6281234567890')).rejects.toThrow('No activity found');
});

test('a cancelled timer does not fire', async () => {
  const callback = vi.fn();
  const cancelTimer = SYSTEM_CLOCK.setTimer(callback, 0);

  cancelTimer();
  await new Promise((resolve) => SYSTEM_CLOCK.setTimer(resolve, 0));

  expect(callback).not.toHaveBeenCalled();
});
