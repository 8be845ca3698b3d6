import { SCHEMA_VERSION, upgradeDraft } from '@marchante/domain';
import type { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage/types';
import { removeStoredValues, runStorageWrite, writeStoredValue } from '@/sync/storage';
import type { SyncEngine } from '@/sync/SyncEngine';

/** One member's work in progress on this phone, such as the cart. Each draft has a name and a schema. */
export class Drafts {
  private readonly latestValues = new Map<string, object | null>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
    private readonly engine: Pick<SyncEngine, 'reportUnreadableValue' | 'runWrite'>,
  ) {}

  /** Upgrades and validates the draft. An unreadable one is reported, and copied before a save replaces it. */
  async read<Draft>(name: string, schema: z.ZodType<Draft>): Promise<Draft | undefined> {
    const key = this.prefix + name;
    let text: string | null = null;
    try {
      text = await this.storage.getItem(key);
      const stored = JSON.parse(text ?? 'null');
      return stored === null ? undefined : schema.parse(upgradeDraft(name, stored));
    } catch {
      this.engine.reportUnreadableValue();
      if (text !== null) await runStorageWrite(this.storage.setItem(`${key}.unreadable`, text));
      return undefined;
    }
  }

  /** Null removes the draft. Rejects with `storage_failed`. */
  write(name: string, draft: object | null): Promise<void> {
    const value = draft && { ...draft, schemaVersion: SCHEMA_VERSION };
    const key = this.prefix + name;
    this.latestValues.set(key, value);
    // A write that is repeated after freeing space must not replace a later one.
    return this.engine.runWrite(() => {
      const latestValue = this.latestValues.get(key);
      return latestValue
        ? writeStoredValue(this.storage, key, latestValue)
        : removeStoredValues(this.storage, [key]);
    });
  }
}
