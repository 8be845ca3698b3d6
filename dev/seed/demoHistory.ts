import { randomUUID } from 'node:crypto';

import {
  calculateExpectedCash,
  DAY_MS,
  getBusinessDate,
  HOUR_MS,
  isMeasuredUnit,
  MINUTE_MS,
  PROFILE_ID,
  toCents,
  type PaymentMethod,
  type StoreDocument,
} from '@marchante/domain';

import type { Random } from './random';
import type { MemoryStore } from '../memory/MemoryStore';

const DAY_COUNT = 14;
const SHIFT_DURATION_MS = 6 * HOUR_MS;
const CASH_DIFFERENCES_CENTS = [0, 0, 0, 0, -1000, -350, 200];

type Product = StoreDocument<'products'>;

interface SalesPattern {
  /** One shift a day for each, one after another. */
  authorIds: string[];
  /** A product or a method is picked as often as it is repeated. */
  products: Product[];
  methods: PaymentMethod[];
  maxLineCount: number;
  maxPieceCount: number;
  /** The mean time between two sales. */
  saleIntervalMinutes: number;
  /** What one shift in three pays from its drawer. */
  supplierPayment?: { reason: string; amountCents: number };
}

/** The first opening of the history that ends at `nowMs`. */
function getFirstOpeningMs(store: MemoryStore, nowMs: number): number {
  const { timezone } = store.requireDocument('profile', PROFILE_ID);
  const today = getBusinessDate({ timestampMs: nowMs, timezone });
  return Date.parse(`${today}T08:00:00-06:00`) - DAY_COUNT * DAY_MS;
}

/** The item options that date a product or a customer before the first sale. */
export const getSetupOptions = (store: MemoryStore, nowMs: number) => ({
  createdAtMs: getFirstOpeningMs(store, nowMs) - HOUR_MS,
});

/** Repeats the first of `products` most often and the last once, so that they rank in about that order. */
export const repeatByRank = (products: Product[]) =>
  products.flatMap((product, index) => Array<Product>(products.length - index).fill(product));

function pickLines(random: Random, { products, maxLineCount, maxPieceCount }: SalesPattern) {
  const soldProducts = new Set(
    Array.from({ length: 1 + random.getInteger(maxLineCount) }, () => random.pickValue(products)),
  );
  return [...soldProducts].map((product) => ({
    product,
    quantityMilli: isMeasuredUnit(product.baseUnit)
      ? 250 + 50 * random.getInteger(16)
      : 1000 * (1 + random.getInteger(maxPieceCount)),
  }));
}

function addShift(
  store: MemoryStore,
  random: Random,
  pattern: SalesPattern,
  { authorId, openedAtMs }: { authorId: string; openedAtMs: number },
): void {
  const { methods, saleIntervalMinutes, supplierPayment } = pattern;
  const customerIds = store.getDocuments('customers').map((customer) => customer.id);
  const closedAtMs = openedAtMs + SHIFT_DURATION_MS;
  const shiftId = store.openShift(50_000, { authorId, createdAtMs: openedAtMs });

  for (
    let createdAtMs = openedAtMs + MINUTE_MS;
    createdAtMs < closedAtMs;
    createdAtMs += (1 + random.getInteger(2 * saleIntervalMinutes)) * MINUTE_MS
  ) {
    const method = random.pickValue(methods);
    const customerId = method === 'credit' ? random.pickValue(customerIds) : null;
    const lines = pickLines(random, pattern);
    store.addSale({ shiftId, lines, method, customerId }, { authorId, createdAtMs });
  }

  const options = { authorId, createdAtMs: closedAtMs };
  if (supplierPayment && random.getInteger(3) === 0) {
    const { reason, amountCents } = supplierPayment;
    store.applyItem(
      'cashMovement.create',
      randomUUID(),
      {
        shiftId,
        direction: 'out',
        amountCents: toCents(amountCents),
        reason,
        kind: 'supplierPayment',
      },
      options,
    );
  }
  const displayedCashCents = calculateExpectedCash(store.requireDocument('shifts', shiftId));
  const countedCashCents = toCents(displayedCashCents + random.pickValue(CASH_DIFFERENCES_CENTS));
  store.applyItem('shiftClose.create', shiftId, { countedCashCents, displayedCashCents }, options);
}

/** Adds the closed shifts of the two weeks before `nowMs`. */
export function addSalesHistory(
  store: MemoryStore,
  { random, nowMs }: { random: Random; nowMs: number },
  pattern: SalesPattern,
): void {
  const firstOpeningMs = getFirstOpeningMs(store, nowMs);
  for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex++)
    pattern.authorIds.forEach((authorId, shiftIndex) => {
      const openedAtMs = firstOpeningMs + dayIndex * DAY_MS + shiftIndex * SHIFT_DURATION_MS;
      if (openedAtMs + SHIFT_DURATION_MS < nowMs)
        addShift(store, random, pattern, { authorId, openedAtMs });
    });
  // Otherwise the first launch would show two weeks of low-stock alerts.
  store.collections.delete('notifications');
}

export function findProduct(store: MemoryStore, name: string): Product {
  const product = store.getDocuments('products').find((other) => other.name === name);
  if (!product) throw new Error(`The demo store has no product named "${name}"`);
  return product;
}
