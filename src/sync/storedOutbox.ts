import { getPhoneLetter, outboxItemSchema, upgradeItem, type OutboxItem } from '@marchante/domain';
import { z } from 'zod';

import type { Services } from '@/services/types';

import { readDurableValue, writeDurableValue, type DurableServices } from './durableStorage';
import { getStorePrefix, readStoredValue, readStoredValues } from './storage';

export type OutboxServices = DurableServices & Pick<Services, 'device'>;

const countersSchema = z.object({
  phoneId: z.string(),
  sequence: z.int(),
  /** How many receipt numbers the phone has used. */
  saleCount: z.int(),
  /** Absent in format 1, where every enrolled member is registered and the session holds the letter. */
  registration: z.object({ letter: z.string(), memberIds: z.array(z.string()) }).optional(),
});
export type Counters = z.infer<typeof countersSchema>;

export interface OutboxEntry {
  storageKey: string;
  item: OutboxItem;
}

export const getCountersKey = (storeId: string) => `${getStorePrefix(storeId)}counters`;
export const getItemKeyPrefix = (storeId: string) => `${getStorePrefix(storeId)}outbox/`;

/** The indexes of `getPhoneLetter` that have four letters, which no store's own phones reach. */
const FIRST_PROVISIONAL_INDEX = 26 + 26 ** 2 + 26 ** 3;
const PROVISIONAL_INDEX_COUNT = 26 ** 4;

/** A phone that lost its counters cannot know its last receipt, so it sells under a letter of its own. */
function createCounters(phoneId: string): Counters {
  const randomIndex = Number.parseInt(phoneId.slice(0, 8), 16) % PROVISIONAL_INDEX_COUNT;
  const letter = getPhoneLetter(FIRST_PROVISIONAL_INDEX + randomIndex);
  return { phoneId, sequence: 0, saleCount: 0, registration: { letter, memberIds: [] } };
}

/** A schema would take longer than parsing thousands of items. The view and the server validate the rest. */
function isOutboxItem(value: unknown): value is OutboxItem {
  const item = value as Partial<OutboxItem> | null | undefined;
  return (
    typeof item?.id === 'string' &&
    typeof item.authorId === 'string' &&
    typeof item.sequence === 'number' &&
    typeof item.schemaVersion === 'number' &&
    typeof item.createdAtMs === 'number' &&
    typeof item.payload === 'object' &&
    item.payload !== null
  );
}

/** A payload that its migration cannot read stays as it is, for the server to reject and report. */
function upgradeStoredItem(item: OutboxItem): OutboxItem {
  try {
    return upgradeItem(item);
  } catch {
    return item;
  }
}

async function readEntries({ storage, backupStorage }: OutboxServices, storeId: string) {
  const keyPrefix = getItemKeyPrefix(storeId);
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries: OutboxEntry[] = [];
  const damagedKeys: string[] = [];
  await readStoredValues(storage, storageKeys, (storageKey, value) => {
    if (isOutboxItem(value)) entries.push({ storageKey, item: upgradeStoredItem(value) });
    else damagedKeys.push(storageKey);
  });
  for (const storageKey of damagedKeys) {
    const copy = await readStoredValue(backupStorage, storageKey, outboxItemSchema);
    if (copy) entries.push({ storageKey, item: upgradeStoredItem(copy) });
  }
  entries.sort((first, second) => first.item.sequence - second.item.sequence);
  return { entries, unreadableCount: storageKeys.length - entries.length };
}

/** Returns the counters, and the items in sequence order. A damaged value is read from its copy. */
export async function readStoredOutbox(services: OutboxServices, storeId: string) {
  const { entries, unreadableCount } = await readEntries(services, storeId);
  let counters = await readDurableValue(services, getCountersKey(storeId), countersSchema);
  if (!counters) {
    counters = createCounters(services.device.createId());
    await writeDurableValue(services, getCountersKey(storeId), counters);
  }
  // New items must sort after the stored ones, also under new counters.
  const sequence = Math.max(counters.sequence, entries.at(-1)?.item.sequence ?? 0);
  return { counters: { ...counters, sequence }, entries, unreadableCount };
}
