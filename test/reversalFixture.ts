import { randomUUID } from 'node:crypto';

import { calculateExpectedCash } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';

// The fixture of the void and return tests. `setUpStore` replaces these three for every importer.
export let store;
export let shiftId;
export let product;

/** A store with one product and a shift that opened with 500.00. */
export function setUpStore(
  productOptions = { priceCents: 10_000, costCents: 6000, stockMilli: 10_000 },
) {
  store = new MemoryStore();
  shiftId = store.openShift(50_000);
  product = store.addProduct(productOptions);
}

/** Three units, which cost 300.00 with the default product. */
export const addSale = (options = {}, itemOptions = {}) =>
  store.addSale({ shiftId, lines: [{ product, quantityMilli: 3000 }], ...options }, itemOptions);
export const addCreditSale = (options = {}) =>
  addSale({
    method: 'credit',
    customerId: store.addCustomer({ creditLimitCents: 100_000 }),
    ...options,
  });
export const closeShift = () =>
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0 });
export const tryReturn = (payload, options = {}) =>
  store.tryItem('saleReturn.create', randomUUID(), payload, options);
export const getStockMilli = () => store.getDocument('stock', product.id).quantityMilli;
export const getBalanceCents = (sale) =>
  store.getDocument('balances', sale.customerId).balanceCents;
export const getExpectedCash = (id = shiftId) =>
  calculateExpectedCash(store.getDocument('shifts', id));
