import { randomUUID } from 'node:crypto';

import {
  DAY_MS,
  getBusinessDate,
  getStoreTimezone,
  toCents,
  toMilli,
  type ExpenseCategory,
} from '@marchante/domain';

import { findProduct } from './demoHistory';
import type { MemoryStore } from '../memory/MemoryStore';

const EXPENSES: [ageDayCount: number, ExpenseCategory, amountCents: number, note: string][] = [
  [12, 'wages', 120_000, 'Semana de Beto'],
  [9, 'rent', 200_000, 'Renta del local'],
  [7, 'utilities', 48_000, 'Recibo de luz'],
  [5, 'wages', 120_000, 'Semana de Beto'],
  [3, 'transport', 15_000, 'Flete de la central'],
  [1, 'supplies', 9500, ''],
];

/** Adds two weeks of expenses, some stale bread, and a product that has not sold in 75 days. */
export function addExpensesAndLosses(store: MemoryStore, nowMs: number): void {
  const getOptions = (ageDayCount: number) => ({ createdAtMs: nowMs - ageDayCount * DAY_MS });
  const timezone = getStoreTimezone(store);
  for (const [ageDayCount, category, amountCents, note] of EXPENSES) {
    const options = getOptions(ageDayCount);
    const businessDate = getBusinessDate({ timestampMs: options.createdAtMs, timezone });
    const expense = { businessDate, category, note, amountCents: toCents(amountCents) };
    store.applyItem('expense.create', randomUUID(), expense, options);
  }

  const lines = [{ productId: findProduct(store, 'Bolillo').id, quantityMilli: toMilli(6000) }];
  store.applyItem(
    'waste.create',
    randomUUID(),
    { reason: 'waste', note: '', lines },
    getOptions(1),
  );
  store.addProduct(
    {
      name: 'Piñata de estrella',
      category: 'Dulces y galletas',
      priceCents: 18_000,
      costCents: 11_000,
      stockMilli: 4000,
    },
    getOptions(75),
  );
}
