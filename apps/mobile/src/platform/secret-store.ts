import type { SecretStore } from '@courier/client/ports';
import type * as ExpoSecureStore from 'expo-secure-store';

export type SecureStore = Pick<
  typeof ExpoSecureStore,
  'getItemAsync' | 'setItemAsync' | 'deleteItemAsync' | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
>;

export function createSecretStore(secureStore: SecureStore): SecretStore {
  // Background sync reads the tokens on a locked iPhone, and a backup must not copy them.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    get: (key) => secureStore.getItemAsync(key, options),
    set: (key, value) => secureStore.setItemAsync(key, value, options),
    delete: (key) => secureStore.deleteItemAsync(key, options),
  };
}
