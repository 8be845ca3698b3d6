import { randomUUID } from 'node:crypto';

import { DAY_MS, PROFILE_ID } from '@marchante/domain';

import { buildReceiptPayload } from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { addInvoice, markStamped, setTestIssuer } from '../dev/sat/testInvoices';

/** Item options for an action of `dayCount` days ago. */
export const getPastOptions = (dayCount, options = {}) => ({
  ...options,
  createdAtMs: Date.now() - dayCount * DAY_MS,
});

/** A store that is older than a phone's history, and can invoice. */
export function createOldStore(dayCount = 800) {
  const store = new MemoryStore();
  store.setDocument('profile', PROFILE_ID, getPastOptions(dayCount));
  setTestIssuer(store);
  return store;
}

/** A shift with one sale of `product` in cash, counted exactly. */
export function addClosedShift(store, product, options) {
  const shiftId = store.openShift(0, options);
  const sale = store.addSale({ shiftId, lines: [{ product }] }, options);
  const close = { countedCashCents: sale.totalCents, displayedCashCents: sale.totalCents };
  store.applyItem('shiftClose.create', shiftId, close, options);
  return { shiftId, sale };
}

/** Returns the id of the received order. */
export const addReceipt = (store, { lines, supplierId = null }, options) =>
  store.applyItem(
    'goodsReceipt.create',
    randomUUID(),
    buildReceiptPayload(store, lines, { supplierId }),
    options,
  );

/** Returns the id of a stamped invoice for a new sale of `product`. */
export function addStampedInvoice(store, { product, folio, ...details }, options) {
  const { sale } = addClosedShift(store, product, options);
  const invoiceId = addInvoice(store, [sale], details, options);
  markStamped(store, invoiceId, folio);
  return invoiceId;
}
