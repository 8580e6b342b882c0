import * as SecureStore from 'expo-secure-store';
import type { TokenStorageAdapter } from '../tokenStorage';

const TOKEN_KEY = 'sessionToken';

// The default accessibility makes reads throw while an iPhone is locked.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const nativeTokenStorage: TokenStorageAdapter = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
