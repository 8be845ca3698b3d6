import {
  outboxItemSchema,
  upgradeItem,
  type ErrorCode,
  type Item,
  type OutboxItem,
} from '@marchante/domain';
import PQueue from 'p-queue';
import { z } from 'zod';

import type { Unsubscribe } from '@/services/backend/types';
import type { Services } from '@/services/types';

import {
  getStorePrefix,
  readStoredValue,
  readStoredValues,
  removeStoredValues,
  runStorageWrite,
  writeStoredValue,
} from './storage';

const countersSchema = z.object({ phoneId: z.string(), sequence: z.int(), saleCount: z.int() });
type Counters = z.infer<typeof countersSchema>;

export type ItemDraft = Omit<Item, 'id' | 'phoneId' | 'sequence'>;

export interface OutboxEvent {
  /** Items that now wait for upload. */
  queued: OutboxItem[];
  /** Items that were confirmed or rejected. */
  settled: OutboxItem[];
}

type OutboxServices = Pick<Services, 'storage' | 'device'>;

/** The phone's durable queue of user actions, shared by all its members. Each item has its own storage key. */
export class Outbox {
  /** By item id, in sequence order. */
  private readonly entries = new Map<string, { storageKey: string; item: OutboxItem }>();
  private readonly rejectedIds = new Set<string>();
  private readonly listeners = new Set<(event: OutboxEvent) => void>();
  // One write at a time, so that an item is never visible before one with a lower sequence.
  private readonly writeQueue = new PQueue({ concurrency: 1 });
  private unreadableCount = 0;

  private constructor(
    private readonly services: OutboxServices,
    private readonly prefix: string,
    private counters: Counters,
  ) {}

  static async load(services: OutboxServices, storeId: string): Promise<Outbox> {
    const { storage, device } = services;
    const prefix = getStorePrefix(storeId);
    let counters = await readStoredValue(storage, `${prefix}counters`, countersSchema);
    if (!counters) {
      counters = { phoneId: device.createId(), sequence: 0, saleCount: 0 };
      await writeStoredValue(storage, `${prefix}counters`, counters);
    }

    const outbox = new Outbox(services, prefix, counters);
    const storageKeys = (await storage.getAllKeys()).filter((key) =>
      key.startsWith(`${prefix}outbox/`),
    );
    const entries: { storageKey: string; item: OutboxItem }[] = [];
    await readStoredValues(storage, storageKeys, (storageKey, value) => {
      const item = outboxItemSchema.safeParse(value).data;
      if (item) entries.push({ storageKey, item: upgradeItem(item) });
      else outbox.unreadableCount++;
    });
    entries.sort((first, second) => first.item.sequence - second.item.sequence);
    for (const { storageKey, item } of entries) outbox.setEntry(storageKey, item);
    return outbox;
  }

  getPhoneId(): string {
    return this.counters.phoneId;
  }

  /** How many sales this phone has numbered. */
  getSaleCount(): number {
    return this.counters.saleCount;
  }

  /** Unreadable items stay in storage and are only counted. */
  getCounts() {
    const rejectedCount = this.rejectedIds.size;
    return {
      queuedCount: this.entries.size - rejectedCount,
      rejectedCount,
      unreadableCount: this.unreadableCount,
    };
  }

  hasItem(itemId: string): boolean {
    return this.entries.has(itemId);
  }

  /** Queued and rejected items, oldest first. */
  *getItems(): Generator<OutboxItem> {
    for (const { item } of this.entries.values()) yield item;
  }

  subscribe(listener: (event: OutboxEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves once the item is stored. `validate` runs after every earlier append, and throws to refuse the item. */
  append(draft: ItemDraft, validate: (item: Item) => void): Promise<OutboxItem> {
    return this.writeQueue.add(async () => {
      const item = this.buildItem(draft);
      validate(item);
      await this.storeItem(
        `${this.prefix}outbox/${item.id}`,
        item,
        draft.entity === 'sale' ? 1 : 0,
      );
      this.emit({ queued: [item], settled: [] });
      return item;
    });
  }

  /** Deletes confirmed items, or a rejected item that the owner discards. */
  remove(itemIds: string[]): Promise<void> {
    return this.writeQueue.add(async () => {
      const entries = this.getEntries(itemIds);
      await removeStoredValues(
        this.services.storage,
        entries.map((entry) => entry.storageKey),
      );
      for (const { item } of entries) this.deleteEntry(item.id);
      this.emit({ queued: [], settled: entries.map((entry) => entry.item) });
    });
  }

  recordFailures(
    failures: { itemId: string; error: ErrorCode; isRejected: boolean }[],
  ): Promise<void> {
    return this.writeQueue.add(async () => {
      const entries = failures.flatMap(({ itemId, error, isRejected }) =>
        this.getEntries([itemId]).map(({ storageKey, item }) => ({
          storageKey,
          item: { ...item, attempts: item.attempts + 1, lastError: error, isRejected },
        })),
      );
      if (entries.length === 0) return;
      await runStorageWrite(
        this.services.storage.multiSet(
          entries.map(({ storageKey, item }) => [storageKey, JSON.stringify(item)] as const),
        ),
      );
      for (const { storageKey, item } of entries) this.setEntry(storageKey, item);
      this.emit({
        queued: [],
        settled: entries.map((entry) => entry.item).filter((item) => item.isRejected),
      });
    });
  }

  /**
   * Queues the rejected items again. Each needs a new id, because its old one has an outcome, and a new
   * sequence. It overwrites its own key, so a crash cannot leave both versions.
   */
  requeueRejected(): Promise<void> {
    return this.writeQueue.add(async () => {
      for (const { storageKey, item } of this.getEntries([...this.rejectedIds])) {
        const requeuedItem = { ...this.buildItem(item), attempts: item.attempts };
        await this.storeItem(storageKey, requeuedItem, 0);
        this.deleteEntry(item.id);
        this.emit({ queued: [requeuedItem], settled: [] });
      }
    });
  }

  private buildItem(draft: ItemDraft): OutboxItem {
    const { phoneId, sequence } = this.counters;
    return {
      ...draft,
      id: this.services.device.createId(),
      phoneId,
      sequence: sequence + 1,
      attempts: 0,
      lastError: null,
      isRejected: false,
    };
  }

  /** The counters go first: a crash between the two writes then skips a sequence instead of reusing one. */
  private async storeItem(
    storageKey: string,
    item: OutboxItem,
    addedSaleCount: number,
  ): Promise<void> {
    const counters = {
      ...this.counters,
      sequence: item.sequence,
      saleCount: this.counters.saleCount + addedSaleCount,
    };
    await writeStoredValue(this.services.storage, `${this.prefix}counters`, counters);
    this.counters = counters;
    await writeStoredValue(this.services.storage, storageKey, item);
    this.setEntry(storageKey, item);
  }

  private getEntries(itemIds: string[]) {
    return itemIds.flatMap((itemId) => this.entries.get(itemId) ?? []);
  }

  private setEntry(storageKey: string, item: OutboxItem): void {
    this.entries.set(item.id, { storageKey, item });
    if (item.isRejected) this.rejectedIds.add(item.id);
  }

  private deleteEntry(itemId: string): void {
    this.entries.delete(itemId);
    this.rejectedIds.delete(itemId);
  }

  private emit(event: OutboxEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
