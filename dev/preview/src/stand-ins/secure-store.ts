import type { SecureStore } from '@courier/mobile/src/platform/secret-store';
import type { PhoneStorage } from '../phone-storage';

/** Keeps secrets in plain `localStorage`, and accepts only the keys that expo-secure-store does. */
export function createSecureStoreStandIn(storage: PhoneStorage): SecureStore {
  function toStorageKey(key: string): Promise<string> {
    return /^[\w.-]+$/.test(key)
      ? Promise.resolve(`secret.${key}`)
      : Promise.reject(new Error(`Invalid secure store key "${key}".`));
  }

  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => storage.getItem(await toStorageKey(key)),
    setItemAsync: async (key, value) => storage.setItem(await toStorageKey(key), value),
    deleteItemAsync: async (key) => storage.removeItem(await toStorageKey(key)),
  };
}
