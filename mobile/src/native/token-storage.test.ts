import { beforeEach, expect, jest, test } from '@jest/globals';
import { tokenStorage } from './token-storage';

const mockStoredValues = new Map<string, string>();
let mockKeychainPassword: string | null = null;

jest.mock('./key-value-storage', () => ({
  keyValueStorage: {
    getItem: async (key: string) => mockStoredValues.get(key) ?? null,
    setItem: async (key: string, value: string) => mockStoredValues.set(key, value),
    removeItem: async (key: string) => mockStoredValues.delete(key),
  },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => mockKeychainPassword !== null && { password: mockKeychainPassword },
  setGenericPassword: async (_username: string, password: string) => (mockKeychainPassword = password),
  resetGenericPassword: async () => (mockKeychainPassword = null),
}));

beforeEach(() => tokenStorage.writeRefreshToken('token-1'));

test('returns the written token until it is cleared', async () => {
  expect(await tokenStorage.readRefreshToken()).toBe('token-1');
  await tokenStorage.clearRefreshToken();
  expect(mockKeychainPassword).toBeNull();
  expect(await tokenStorage.readRefreshToken()).toBeNull();
});

test('deletes a keychain item from a previous installation', async () => {
  mockStoredValues.clear();
  expect(await tokenStorage.readRefreshToken()).toBeNull();
  expect(mockKeychainPassword).toBeNull();
});
