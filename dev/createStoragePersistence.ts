import type { SecretStorage } from '@/services/storage/types';
import type { Persistence } from 'firebase/auth';

/** Stands in for `getReactNativePersistence`, which the SDK's browser and Node builds lack. */
export function createStoragePersistence(storage: SecretStorage): Persistence {
  // The SDK instantiates the class, and calls these methods.
  return class {
    static readonly type = 'LOCAL';
    readonly type = 'LOCAL';
    _isAvailable = async () => true;
    _get = async (key: string) => JSON.parse((await storage.getItem(key)) ?? 'null');
    _set = (key: string, value: unknown) => storage.setItem(key, JSON.stringify(value));
    _remove = (key: string) => storage.removeItem(key);
    _addListener() {}
    _removeListener() {}
  };
}
