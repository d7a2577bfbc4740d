import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => {
      if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
      valuesByKey.set(key, value);
    }),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

beforeEach(() => tokenStore.setToken('token'));

it('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null after a deletion', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('keeps the token on this device, readable while it is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
