import * as ExpoSecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { SecureStore } from '../secureStore';

// A token refresh may finish while the screen is locked. A backup must not carry the tokens.
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureStore(): SecureStore {
  // The iOS keychain outlives an uninstall and MMKV does not, so an item whose key is absent here
  // belongs to a previous installation.
  const writtenKeys = createMMKV({ id: 'secure-store-keys' });

  async function deleteItem(key: string): Promise<void> {
    writtenKeys.remove(key);
    await ExpoSecureStore.deleteItemAsync(key, OPTIONS);
  }

  return {
    async getItem(key) {
      if (writtenKeys.contains(key)) return ExpoSecureStore.getItemAsync(key, OPTIONS);
      await deleteItem(key);
      return null;
    },
    async setItem(key, value) {
      await ExpoSecureStore.setItemAsync(key, value, OPTIONS);
      writtenKeys.set(key, true);
    },
    deleteItem,
  };
}
