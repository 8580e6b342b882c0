import * as SecureStore from 'expo-secure-store';
import { nativeTokenStorage } from './nativeTokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    deleteItemAsync: async (key: string) => values.delete(key),
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) =>
      values.set(key, value),
    ),
  };
});

beforeEach(() => nativeTokenStorage.setToken('token-1'));

it('reads the stored token', async () => {
  expect(await nativeTokenStorage.getToken()).toBe('token-1');
});

it('returns null after the token is deleted', async () => {
  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});

it('stores the token so that it is readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(
    'sessionToken',
    'token-1',
    { keychainAccessible: 'afterFirstUnlock' },
  );
});
