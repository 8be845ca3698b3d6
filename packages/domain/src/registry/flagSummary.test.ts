import { randomUUID } from 'node:crypto';

import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { addVoid } from '@dev/memory/reversals';

import { summarizeFlag } from './flagSummary';
import { upgradeDocument } from '../migrations/upgrade';

let store, customerId, shiftId, product;

beforeEach(() => {
  store = new MemoryStore();
  customerId = store.addCustomer({ name: 'Doña Mari' });
  product = store.addProduct({ priceCents: 2500 });
  shiftId = store.openShift(10_000);
});

function closeShift() {
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 10_000 });
}

function addPayment() {
  store.applyItem('customerPayment.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents: 5000,
  });
}

/** Summarizes the flag of `itemType` as format 1 stored it, with no summary. */
function summarizeReleasedFlag(itemType) {
  const { summary, schemaVersion, ...flag } = store
    .getDocuments('reviewFlags')
    .find((candidate) => candidate.itemType === itemType);
  return summarizeFlag(upgradeDocument('reviewFlags', flag), store);
}

describe('a flag of format 1', () => {
  test('on a payment has its amount, customer and shift', () => {
    addPayment();

    expect(summarizeReleasedFlag('customerPayment.create')).toEqual({
      amountCents: 5000,
      customerId,
      shiftId,
    });
  });

  test('on a cash movement has its amount, reason and shift', () => {
    closeShift();
    store.applyItem('cashMovement.create', randomUUID(), {
      shiftId,
      direction: 'out',
      amountCents: 3000,
      reason: 'Garrafón',
      kind: null,
    });

    expect(summarizeReleasedFlag('cashMovement.create')).toEqual({
      amountCents: 3000,
      name: 'Garrafón',
      shiftId,
    });
  });

  test('on a void has its refund and sale', () => {
    const sale = store.addSale({ shiftId, lines: [{ product }] });
    closeShift();
    addVoid(store, sale.id, { authorShiftId: shiftId });

    expect(summarizeReleasedFlag('saleVoid.create')).toEqual({
      amountCents: 2500,
      receiptNumber: sale.receiptNumber,
      saleId: sale.id,
    });
  });
});

test("a sale's flag names its customer", () => {
  store.addSale({ shiftId, customerId, lines: [{ product, unitPriceCents: 1 }] });

  expect(summarizeFlag(store.getDocuments('reviewFlags')[0], store).customerId).toBe(customerId);
});

test("a layaway's flag names its customer", () => {
  const lines = [{ product, unitPriceCents: 2000 }];
  addLayaway(store, { shiftId, customerId, lines, payments: [buildPayment('cash', 500)] });

  expect(summarizeFlag(store.getDocuments('reviewFlags')[0], store).customerId).toBe(customerId);
});

test('a flag whose document the phone lacks keeps its stored summary', () => {
  addPayment();
  store.collections.delete('creditMovements');

  expect(summarizeFlag(store.getDocuments('reviewFlags')[0], store)).toMatchObject({
    amountCents: 5000,
    customerId,
  });
});
