import { randomUUID } from 'node:crypto';

import { addReturn, addVoid, buildReturnPayload, buildVoidPayload } from '@dev/memory/reversals';
import { buildSampleItem } from '@test/itemSamples';
import {
  addSale,
  getExpectedCash,
  getStockMilli,
  setUpStore,
  shiftId,
  store,
} from '@test/reversalFixture';

import { calculateExpectedCash } from '../shifts/shiftTotals';

const ITEM_FAILURE = { rejection: 'item_failed', retainsEffects: true };

const getFlagReasons = () => store.getDocuments('reviewFlags').map((flag) => flag.reasons);
const closeShift = (id, cashCents, options) =>
  store.applyItem(
    'shiftClose.create',
    id,
    { countedCashCents: cashCents, displayedCashCents: cashCents },
    options,
  );
const getClose = (id) => store.getDocument('shifts', id).close;

beforeEach(() => setUpStore());

describe("a cashier's refund of 40.00 that arrives after they lost the permission", () => {
  let cashierShiftId;

  beforeEach(() => {
    setUpStore({ priceCents: 4000, stockMilli: 10_000 });
    const cashier = { authorId: store.addMember('cashier') };
    cashierShiftId = store.openShift(10_000, cashier);
    addReturn(store, addSale().id, { shiftId: cashierShiftId, ...cashier });
    closeShift(cashierShiftId, 6000, cashier);
  });

  test('leaves their close exact', () => {
    expect(getClose(cashierShiftId).differenceCents).toBe(0);
  });

  test('restores the stock', () => {
    expect(getStockMilli()).toBe(8000);
  });

  test('is flagged with its amount and receipt', () => {
    expect(store.getDocuments('reviewFlags')).toMatchObject([
      { reasons: ['permission_denied'], summary: { amountCents: 4000, receiptNumber: 'Z-0001' } },
    ]);
  });
});

test.each([true, false])('a void by a cashier whose `active` is %s takes no cash', (active) => {
  const authorId = store.addMember('cashier', { active });

  store.tryItem('saleVoid.create', addSale().id, { shiftId, cashCents: 30_000 }, { authorId });

  expect(getExpectedCash()).toBe(80_000);
});

test("a rejected return takes no cash from another member's shift", () => {
  const payload = { ...buildReturnPayload(addSale()), saleId: randomUUID() };

  store.tryItem('saleReturn.create', randomUUID(), payload, {
    authorId: store.addMember('cashier'),
  });

  expect(getExpectedCash()).toBe(80_000);
});

test('a return that repeats the id of an applied one takes its cash once', () => {
  const payload = buildReturnPayload(addSale());
  const returnId = store.applyItem('saleReturn.create', randomUUID(), payload);

  store.tryItem('saleReturn.create', returnId, payload);

  expect(getExpectedCash()).toBe(70_000);
});

describe.each([
  [
    'return',
    (sale, payingShiftId) =>
      store.buildItem(
        'saleReturn.create',
        randomUUID(),
        buildReturnPayload(sale, { quantitiesMilli: [3000], shiftId: payingShiftId }),
      ),
  ],
  [
    'void',
    (sale, payingShiftId) =>
      store.buildItem('saleVoid.create', sale.id, { shiftId: payingShiftId, cashCents: 30_000 }),
  ],
])("a second phone's %s of a sale of 300.00 that is already voided", (_name, buildReversal) => {
  let secondShiftId, item;

  beforeEach(() => {
    const sale = addSale();
    addVoid(store, sale.id);
    secondShiftId = store.openShift(40_000);
    item = buildReversal(sale, secondShiftId);
    store.processItem(item);
  });

  test('takes its cash from its drawer', () => {
    expect(getExpectedCash(secondShiftId)).toBe(10_000);
  });

  test('restores no stock', () => {
    expect(getStockMilli()).toBe(10_000);
  });

  test('takes its cash once when it is retried', () => {
    store.processItem(store.buildRetry(item));

    expect(getExpectedCash(secondShiftId)).toBe(10_000);
  });

  test('has one flag for all its attempts', () => {
    store.processItem(store.buildRetry(item));

    expect(getFlagReasons()).toEqual([['rejected_with_cash']]);
  });
});

describe('a void that handed over 300.00 after another phone returned 100.00', () => {
  let sale;

  beforeEach(() => {
    sale = addSale();
    addReturn(store, sale.id, { shiftId: store.openShift(40_000) });
    store.applyItem('saleVoid.create', sale.id, buildVoidPayload(sale, null, store));
  });

  test('takes 300.00 from its drawer', () => {
    expect(getExpectedCash()).toBe(50_000);
  });

  test('refunds the sale no more than its total', () => {
    expect(store.getDocument('sales', sale.id).refunds).toEqual({ cash: 30_000 });
  });

  test('is flagged', () => {
    expect(getFlagReasons()).toEqual([['void_cash_mismatch']]);
  });
});

describe.each([
  ['sale.create', 2500],
  ['saleReturn.create', -500],
  ['saleVoid.create', -2500],
  ['customerPayment.create', 5000],
  ['customerPaymentVoid.create', -5000],
  ['cashMovement.create', -3000],
  ['goodsReceipt.create', -700],
  ['receiptReversal.create', 700],
  ['supplierPayment.create', -300],
])('a %s that moved %d centavos and keeps failing', (type, cashCents) => {
  function rejectSample() {
    const sample = buildSampleItem(type);
    const getCash = () => calculateExpectedCash(sample.store.getDocument('shifts', sample.shiftId));
    const initialCents = getCash();
    sample.store.processItem(sample.item, ITEM_FAILURE);
    return { ...sample, getCashChange: () => getCash() - initialCents };
  }

  test('counts in its drawer', () => {
    expect(rejectSample().getCashChange()).toBe(cashCents);
  });

  test('counts once when its retry is applied', () => {
    const sample = rejectSample();

    expect(sample.store.processItem(sample.store.buildRetry(sample.item))).toBeNull();
    expect(sample.getCashChange()).toBe(cashCents);
  });
});

describe('a rejected refund that is applied after its shift closed', () => {
  let item;

  beforeEach(() => {
    item = store.buildItem('saleReturn.create', randomUUID(), buildReturnPayload(addSale()));
    store.processItem(item, ITEM_FAILURE);
    closeShift(shiftId, 70_000);
    store.processItem(store.buildRetry(item));
  });

  test('leaves the close exact', () => {
    expect([getExpectedCash(), getClose(shiftId).differenceCents]).toEqual([70_000, 0]);
  });

  test('is not listed as cash that the close lacks', () => {
    expect(store.getDocument('saleReturns', item.entityId).isLate).toBe(false);
  });

  test('resolves the flag of its rejection', () => {
    expect(store.getDocument('reviewFlags', item.id).isResolved).toBe(true);
  });
});

describe.each(['shiftClose.create', 'forcedClose.create'])('%s of a drawer of 500.00', (type) => {
  const close = (displayedCashCents) =>
    store.applyItem(type, shiftId, { countedCashCents: 46_000, displayedCashCents });

  test('keeps both figures when the phone expected 460.00', () => {
    close(46_000);

    expect(getClose(shiftId)).toMatchObject({
      expectedCashCents: 50_000,
      displayedCashCents: 46_000,
    });
  });

  test.each([46_000, -100])(
    'is flagged when the phone expected %d centavos',
    (displayedCashCents) => {
      close(displayedCashCents);

      expect(getFlagReasons()).toEqual([['expected_cash_mismatch']]);
    },
  );

  test.each([50_000, null])(
    "is not flagged when the phone's figure is %s",
    (displayedCashCents) => {
      close(displayedCashCents);

      expect(getFlagReasons()).toEqual([]);
    },
  );
});
