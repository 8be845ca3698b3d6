import {
  getItemTypeDefinition,
  getOriginalId,
  type ErrorCode,
  type Item,
  type OutboxItem,
} from '@marchante/domain';
import PQueue from 'p-queue';

import type { Unsubscribe } from '@/services/backend/types';

import { removeDurableValues, writeDurableValue } from './durableStorage';
import { runStorageWrite } from './storage';
import {
  getCountersKey,
  getItemKeyPrefix,
  readStoredOutbox,
  type Counters,
  type OutboxEntry,
  type OutboxServices,
} from './storedOutbox';

export type ItemDraft = Omit<Item, 'id' | 'phoneId' | 'sequence'>;

export interface OutboxEvent {
  /** Items that now wait for upload. */
  queued: OutboxItem[];
  /** Items that were confirmed or rejected. */
  settled: OutboxItem[];
}

/** The phone's durable queue of user actions, shared by all its members. Each item has its own storage key. */
export class Outbox {
  /** By item id, in sequence order. */
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly rejectedIds = new Set<string>();
  private readonly listeners = new Set<(event: OutboxEvent) => void>();
  // One write at a time, so that an item is never visible before one with a lower sequence.
  private readonly writeQueue = new PQueue({ concurrency: 1 });

  private constructor(
    private readonly services: OutboxServices,
    private readonly storeId: string,
    private counters: Counters,
    private readonly unreadableCount: number,
  ) {}

  static async load(services: OutboxServices, storeId: string): Promise<Outbox> {
    const { counters, entries, unreadableCount } = await readStoredOutbox(services, storeId);
    const outbox = new Outbox(services, storeId, counters, unreadableCount);
    for (const entry of entries) outbox.setEntry(entry);
    return outbox;
  }

  getPhoneId(): string {
    return this.counters.phoneId;
  }

  /** The parts of the next receipt number. Without a `letter`, the session's applies. */
  getNextReceipt(): { letter: string | undefined; counter: number } {
    return { letter: this.counters.registration?.letter, counter: this.counters.saleCount + 1 };
  }

  /** Whether the server accepts this member's items from this phone id. */
  isRegistered(memberId: string): boolean {
    return this.counters.registration?.memberIds.includes(memberId) ?? true;
  }

  saveRegistration(memberId: string, letter: string): Promise<void> {
    return this.writeQueue.add(() => {
      const memberIds = [...new Set([...(this.counters.registration?.memberIds ?? []), memberId])];
      return this.saveCounters({ ...this.counters, registration: { letter, memberIds } });
    });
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

  isQueued(itemId: string): boolean {
    return this.entries.has(itemId) && !this.rejectedIds.has(itemId);
  }

  /** Queued and rejected items, oldest first. It also yields the items that are appended meanwhile. */
  *getItems(): Generator<OutboxItem> {
    for (const { item } of this.entries.values()) yield item;
  }

  getRejectedItems(): OutboxItem[] {
    return this.getEntries([...this.rejectedIds]).map((entry) => entry.item);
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
      const storageKey = getItemKeyPrefix(this.storeId) + item.id;
      const receiptCount = getItemTypeDefinition(item)?.takesReceiptNumber ? 1 : 0;
      await this.storeEntry({ storageKey, item }, receiptCount);
      this.emit({ queued: [item], settled: [] });
      return item;
    });
  }

  /**
   * Deletes confirmed items, or a rejected item that is settled. When storage refuses, they still leave the
   * queue, and return at the next launch.
   */
  remove(itemIds: string[]): Promise<void> {
    return this.writeQueue.add(async () => {
      const entries = this.getEntries(itemIds);
      try {
        await removeDurableValues(
          this.services,
          entries.map((entry) => entry.storageKey),
        );
      } finally {
        for (const { item } of entries) this.deleteEntry(item.id);
        this.emit({ queued: [], settled: entries.map((entry) => entry.item) });
      }
    });
  }

  /** Never rejects: an item whose failure was not stored is sent again, and gets the same outcome. */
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
      ).catch(() => undefined);
      for (const entry of entries) this.setEntry(entry);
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
        const requeuedItem = {
          ...this.buildItem(item),
          originalId: getOriginalId(item),
          attempts: item.attempts,
        };
        await this.storeEntry({ storageKey, item: requeuedItem }, 0);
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

  /** The counters are written first: a crash between the two writes then skips a number instead of reusing one. */
  private async storeEntry(entry: OutboxEntry, receiptCount: number): Promise<void> {
    const { saleCount } = this.counters;
    const counters = { ...this.counters, sequence: entry.item.sequence };
    await this.saveCounters({ ...counters, saleCount: saleCount + receiptCount });
    try {
      await writeDurableValue(this.services, entry.storageKey, entry.item);
    } catch (error) {
      this.counters = counters;
      throw error;
    }
    this.setEntry(entry);
  }

  private async saveCounters(counters: Counters): Promise<void> {
    await writeDurableValue(this.services, getCountersKey(this.storeId), counters);
    this.counters = counters;
  }

  private getEntries(itemIds: string[]) {
    return itemIds.flatMap((itemId) => this.entries.get(itemId) ?? []);
  }

  private setEntry(entry: OutboxEntry): void {
    this.entries.set(entry.item.id, entry);
    if (entry.item.isRejected) this.rejectedIds.add(entry.item.id);
  }

  private deleteEntry(itemId: string): void {
    this.entries.delete(itemId);
    this.rejectedIds.delete(itemId);
  }

  private emit(event: OutboxEvent): void {
    for (const listener of this.listeners) listener(event);
  }
}
