import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from '@/services/auth/createTokenStore';

// A sync that outlasts the screen lock must still be able to store rotated tokens, and a backup
// must not carry the session to another phone.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStore = createTokenStore({
  getItemAsync: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItemAsync: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItemAsync: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
});
