/** The subset of AsyncStorage that the app uses. Only a single-key write is atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Files that hold a second copy of some keys. */
export type BackupStorage = Pick<
  KeyValueStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys'
>;

/** The keychain or keystore, for tokens and PIN hashes. */
export type SecretStorage = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;
