/** AsyncStorage in memory. `beforeWrite` runs before each single-key write, and throws to fail it. */
export class MemoryStorage {
  values = new Map<string, string>();
  beforeWrite = (_key: string) => {};
  /** In characters of keys and values. A write that would exceed it fails, and a removal never does. */
  quota = Infinity;

  async getItem(key) {
    return this.values.get(key) ?? null;
  }

  async setItem(key, value) {
    this.beforeWrite(key);
    const previousSize = this.values.has(key) ? key.length + this.values.get(key).length : 0;
    const growth = key.length + value.length - previousSize;
    if (growth > 0 && this.quota < Infinity && this.getSize() + growth > this.quota)
      throw new Error('database or disk is full');
    this.values.set(key, value);
  }

  async removeItem(key) {
    this.beforeWrite(key);
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys) {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  // As on iOS, the multi-key writes are not atomic.
  async multiSet(entries) {
    for (const [key, value] of entries) await this.setItem(key, value);
  }

  async multiRemove(keys) {
    for (const key of keys) await this.removeItem(key);
  }

  getSize() {
    let size = 0;
    for (const [key, value] of this.values) size += key.length + value.length;
    return size;
  }

  /** Makes every write fail, as on a full phone. */
  simulateFullDisk() {
    this.beforeWrite = () => {
      throw new Error('database or disk is full');
    };
  }
}
