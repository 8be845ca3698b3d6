import { secureSecretStorage } from './secureSecretStorage';

const mockValues = new Map();
const mockKeychainClasses = new Set();
let mockRemainingWriteCount;

// Enforces SecureStore's key alphabet and the iOS value limit.
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
  getItemAsync: async (key) => mockValues.get(key) ?? null,
  deleteItemAsync: async (key) => mockValues.delete(key),
  setItemAsync: async (key, value, options) => {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048 || mockRemainingWriteCount-- <= 0)
      throw new Error(`Cannot write ${key}`);
    mockValues.set(key, value);
    mockKeychainClasses.add(options?.keychainAccessible);
  },
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';

beforeEach(() => {
  mockValues.clear();
  mockKeychainClasses.clear();
  mockRemainingWriteCount = Infinity;
});

test('stores a long value under a Firebase key', async () => {
  const value = 'añ🌮'.repeat(1000);
  await secureSecretStorage.setItem(KEY, value);

  expect(await secureSecretStorage.getItem(KEY)).toBe(value);
});

test('every keychain item stays readable while the phone is locked', async () => {
  await secureSecretStorage.setItem(KEY, 'a'.repeat(2100));

  expect([...mockKeychainClasses]).toEqual(['afterFirstUnlock']);
});

test('an interrupted write leaves the previous value', async () => {
  await secureSecretStorage.setItem(KEY, 'a'.repeat(2100));
  mockRemainingWriteCount = 2;

  await expect(secureSecretStorage.setItem(KEY, 'b'.repeat(2100))).rejects.toThrow();
  expect(await secureSecretStorage.getItem(KEY)).toBe('a'.repeat(2100));
});

test('removing a value leaves no chunk behind', async () => {
  await secureSecretStorage.setItem(KEY, 'a'.repeat(2100));
  await secureSecretStorage.setItem(KEY, 'b');
  await secureSecretStorage.removeItem(KEY);

  expect(mockValues.size).toBe(0);
});
