import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { addReturn, addVoid, buildReturnPayload } from '@dev/memory/reversals';
import fc from 'fast-check';

import {
  calculateExpectedCash,
  getDefaultExchangeMethod,
  getDefaultRefundMethod,
  getDocumentChanges,
  getSequenceKey,
  sumAllMethods,
  sumCents,
} from '..';

let store;
let shiftId;
let product;

function setUpStore() {
  store = new MemoryStore();
  shiftId = store.openShift(50_000);
  product = store.addProduct({ priceCents: 10_000, costCents: 6000, stockMilli: 10_000 });
}

beforeEach(setUpStore);

/** Three units for 300.00. */
const addSale = (options = {}, itemOptions = {}) =>
  store.addSale({ shiftId, lines: [{ product, quantityMilli: 3000 }], ...options }, itemOptions);
const addCreditSale = (options = {}) =>
  addSale({
    method: 'credit',
    customerId: store.addCustomer({ creditLimitCents: 100_000 }),
    ...options,
  });
const closeShift = () => store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0 });
const tryReturn = (payload, options) =>
  store.tryItem('saleReturn.create', randomUUID(), payload, options);
const getStockMilli = () => store.getDocument('stock', product.id).quantityMilli;
const getBalanceCents = (sale) => store.getDocument('balances', sale.customerId).balanceCents;
const getExpectedCash = (id = shiftId) => calculateExpectedCash(store.getDocument('shifts', id));

describe('void', () => {
  test('restores stock', () => {
    addVoid(store, addSale().id);

    expect(getStockMilli()).toBe(10_000);
  });

  test('reverses only the credit part of a split payment', () => {
    const sale = addCreditSale({
      payments: [buildPayment('cash', 10_000), buildPayment('credit', 20_000)],
    });

    addVoid(store, sale.id);

    expect(getBalanceCents(sale)).toBe(0);
  });

  test('is rejected the second time', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    expect(store.tryItem('saleVoid.create', sale.id, { shiftId })).toBe('sale_already_voided');
    expect(getStockMilli()).toBe(10_000);
  });

  test('is rejected for a cashier', () => {
    const authorId = store.addMember('cashier', { permissions: ['sell', 'processReturns'] });

    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId }, { authorId })).toBe(
      'permission_denied',
    );
  });

  test("takes the sale out of a cashier's open shift", () => {
    const authorId = store.addMember('cashier');
    const cashierShiftId = store.openShift(0, { authorId });
    const sale = addSale({ shiftId: cashierShiftId }, { authorId });

    addVoid(store, sale.id, { authorShiftId: shiftId });

    expect(store.getDocument('shifts', cashierShiftId).totals).toMatchObject({
      saleCount: 0,
      sales: { cash: 0 },
    });
    expect(getExpectedCash()).toBe(50_000);
  });

  test("of a closed shift's sale is refunded from the author's open shift", () => {
    const sale = addSale();
    closeShift();
    const closedShift = store.getDocument('shifts', shiftId);
    const authorShiftId = store.openShift(40_000);

    addVoid(store, sale.id, { authorShiftId });

    expect(getExpectedCash(authorShiftId)).toBe(10_000);
    expect(store.getDocument('shifts', shiftId)).toBe(closedShift);
  });

  test('needs a shift to refund cash', () => {
    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId: null })).toBe(
      'shift_required',
    );
  });

  test('needs no shift to refund a card', () => {
    const sale = addSale({ method: 'card' });
    closeShift();

    expect(addVoid(store, sale.id)).toMatchObject({ shiftId: null, refunds: { card: 30_000 } });
  });

  test("is rejected when it names another member's shift", () => {
    const cashierShiftId = store.openShift(0, { authorId: store.addMember('cashier') });

    expect(store.tryItem('saleVoid.create', addSale().id, { shiftId: cashierShiftId })).toBe(
      'shift_of_other_member',
    );
  });

  test('that arrives after its shift closed is late and leaves the close as it is', () => {
    const sale = addSale();
    closeShift();

    store.applyItem('saleVoid.create', sale.id, { shiftId });

    expect(store.getDocument('saleReturns', sale.id).isLate).toBe(true);
    expect(getExpectedCash()).toBe(80_000);
  });

  test('after a partial return reverses only the rest', () => {
    const sale = addSale();
    addReturn(store, sale.id);

    expect(addVoid(store, sale.id).refunds).toEqual({ cash: 20_000 });
    expect([getStockMilli(), getExpectedCash()]).toEqual([10_000, 50_000]);
  });

  test('after a cash return of a Point sale owes the terminal only the rest', () => {
    const sale = addSale({ method: 'terminal_point' });
    addReturn(store, sale.id, { firstMethod: 'cash' });

    addVoid(store, sale.id);

    expect(store.getDocument('sales', sale.id).refunds).toEqual({
      cash: 10_000,
      terminal_point: 20_000,
    });
  });
});

describe('return', () => {
  test('restores the base quantity of a box', () => {
    product = store.addProduct({
      stockMilli: 48_000,
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 9600 }],
    });

    addReturn(
      store,
      addSale({ lines: [{ product, presentationIndex: 1, quantityMilli: 2000 }] }).id,
    );

    expect(getStockMilli()).toBe(24_000);
  });

  test('adds no stock for a product without stock tracking', () => {
    product = store.addProduct({ tracksStock: false });

    addReturn(store, addSale().id);

    expect(store.getDocument('stock', product.id)?.quantityMilli ?? 0).toBe(0);
  });

  test('refunds the discounted price', () => {
    const sale = addSale({ lines: [{ product, quantityMilli: 3000, discountCents: 3000 }] });

    expect(addReturn(store, sale.id).refunds).toEqual({ cash: 9000 });
  });

  test("takes cash from its author's shift", () => {
    addReturn(store, addSale().id);

    expect(getExpectedCash()).toBe(70_000);
  });

  test('of a credit sale reduces the balance', () => {
    const sale = addCreditSale();

    addReturn(store, sale.id);

    expect([getBalanceCents(sale), getExpectedCash()]).toEqual([20_000, 50_000]);
  });

  test('of a split payment uses up the credit part before cash', () => {
    const sale = addCreditSale({
      payments: [buildPayment('cash', 25_000), buildPayment('credit', 5000)],
    });

    expect(addReturn(store, sale.id).refunds).toEqual({ credit: 5000, cash: 5000 });
  });

  test('from two offline phones applies both while the quantity lasts', () => {
    const sale = addSale({ lines: [{ product, quantityMilli: 2000, discountCents: 1 }] });
    const payload = buildReturnPayload(sale);

    expect([tryReturn(payload), tryReturn(payload), tryReturn(payload)]).toEqual([
      null,
      null,
      'return_over_quantity',
    ]);
  });

  test('is rejected above the price paid', () => {
    const lines = [{ lineIndex: 0, quantityMilli: 1000, refundCents: 10_001 }];

    expect(tryReturn({ ...buildReturnPayload(addSale()), lines, refunds: { cash: 10_001 } })).toBe(
      'refund_mismatch',
    );
  });

  test.each([
    ['do not add up to its lines', { cash: 12_000 }],
    ['go to a method that did not pay', { credit: 10_000 }],
  ])('is rejected when its refunds %s', (_, refunds) => {
    expect(tryReturn({ ...buildReturnPayload(addSale()), refunds })).toBe('refund_mismatch');
  });

  test('is rejected when it lists a line twice', () => {
    const payload = buildReturnPayload(addSale(), { quantitiesMilli: [2000] });

    expect(tryReturn({ ...payload, lines: [...payload.lines, ...payload.lines] })).toBe(
      'invalid_item',
    );
  });

  test('is rejected after a void', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    expect(tryReturn(buildReturnPayload(sale))).toBe('sale_already_voided');
  });

  test('is rejected without the permission', () => {
    expect(tryReturn(buildReturnPayload(addSale()), { authorId: store.addMember('cashier') })).toBe(
      'permission_denied',
    );
  });

  test('needs a shift to refund cash', () => {
    expect(tryReturn(buildReturnPayload(addSale(), { shiftId: null }))).toBe('shift_required');
  });
});

describe('on a phone that already holds the updated sale', () => {
  function getShiftCostAfter(item) {
    const change = getDocumentChanges(item, store).find(
      ({ collection }) => collection === 'shiftCosts',
    );
    return change.reduce(undefined).costCents;
  }

  /** The item that `store` applied last to the sale. */
  function buildAppliedItem(sale, fields) {
    const { phoneId, ownerId: authorId } = store;
    const { appliedSequences } = store.getDocument('sales', sale.id);
    const sequence = appliedSequences[getSequenceKey({ phoneId, authorId })];
    return {
      ...fields,
      op: 'create',
      id: randomUUID(),
      createdAtMs: 0,
      phoneId,
      authorId,
      sequence,
    };
  }

  test('a return gives back the same cost as on the server', () => {
    const cheese = store.addProduct({ baseUnit: 'kg', costCents: 1001 });
    const sale = addSale({ lines: [{ product: cheese }] });
    const payload = buildReturnPayload(sale, { quantitiesMilli: [500] });
    tryReturn(payload);

    const item = buildAppliedItem(sale, { entity: 'saleReturn', entityId: randomUUID(), payload });

    expect(getShiftCostAfter(item)).toBe(-501);
  });

  test('a void gives back the same cost as on the server', () => {
    const sale = addSale();
    addVoid(store, sale.id);

    const item = buildAppliedItem(sale, {
      entity: 'saleVoid',
      entityId: sale.id,
      payload: { shiftId },
    });

    expect(getShiftCostAfter(item)).toBe(-18_000);
  });
});

describe('default refund method', () => {
  test('is credit while the customer owes money', () => {
    expect(getDefaultRefundMethod(addCreditSale(), 30_000)).toBe('credit');
  });

  test('is cash once the customer has paid the debt', () => {
    expect(getDefaultRefundMethod(addCreditSale(), 0)).toBe('cash');
  });

  test('of a card sale is the card, and cash in an exchange', () => {
    const sale = addSale({ method: 'card' });

    expect([getDefaultRefundMethod(sale, 0), getDefaultExchangeMethod(sale, 0)]).toEqual([
      'card',
      'cash',
    ]);
  });
});

describe('returning a discounted sale piece by piece', () => {
  const lineArbitrary = fc.record({
    baseUnit: fc.constantFrom('piece', 'kg'),
    priceCents: fc.integer({ min: 100, max: 99_999 }),
    costCents: fc.integer({ min: 0, max: 99_999 }),
    discountPercent: fc.integer({ min: 0, max: 90 }),
    partSizes: fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 1, maxLength: 6 }),
  });

  function sellAndReturnInParts(lineSpecs) {
    setUpStore();
    const lines = lineSpecs.map(({ discountPercent, partSizes, ...details }) => {
      const partsMilli = partSizes.map((size) => size * (details.baseUnit === 'kg' ? 137 : 1000));
      const quantityMilli = sumCents(partsMilli);
      const discountCents = Math.floor(
        (details.priceCents * quantityMilli * discountPercent) / 100_000,
      );
      return { product: store.addProduct(details), quantityMilli, discountCents, partsMilli };
    });
    const sale = addSale({ lines });
    const returns = lines.flatMap(({ partsMilli }, lineIndex) =>
      partsMilli.map((partMilli) =>
        addReturn(store, sale.id, { quantitiesMilli: { [lineIndex]: partMilli } }),
      ),
    );
    return { sale, returns };
  }

  const assertForAllSales = (check) =>
    fc.assert(
      fc.property(fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }), (lineSpecs) => {
        check(sellAndReturnInParts(lineSpecs));
      }),
      { seed: 5, numRuns: 100 },
    );

  test('refunds exactly what was paid', () => {
    assertForAllSales(({ sale, returns }) => {
      expect(sumCents(returns.map(({ refunds }) => sumAllMethods(refunds)))).toBe(sale.totalCents);
    });
  });

  test('leaves no revenue or cost in the reports', () => {
    assertForAllSales(() => {
      expect(store.getDocuments('salesSummaries')).toMatchObject([
        { revenue: { cash: 0 }, costCents: 0 },
      ]);
    });
  });
});
