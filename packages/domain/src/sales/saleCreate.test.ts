import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment, buildSalePayload } from '@dev/memory/payloads';

import { calculateQuantityForAmount, summarizeShifts } from '..';

let store;
let shiftId;
let product;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
  product = store.addProduct({ priceCents: 10_000, costCents: 6000, stockMilli: 10_000 });
});

const buildPayload = (options = {}) =>
  buildSalePayload({ shiftId, lines: [{ product }], ...options });
const trySale = (payload, options) => store.tryItem('sale.create', randomUUID(), payload, options);
const getProfitCents = () =>
  summarizeShifts(store.getDocuments('shifts'), store.getDocuments('shiftCosts')).profitCents;

describe('totals', () => {
  test('a box of 24 sold at 300 with a cost of 10 a piece earns 60', () => {
    const water = store.addProduct({
      costCents: 1000,
      otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 30_000 }],
    });

    store.addSale({ shiftId, lines: [{ product: water, presentationIndex: 1 }] });

    expect(getProfitCents()).toBe(6000);
  });

  test('20 pesos at 130.00 a kg with a cost of 90.00 is 0.154 kg, 20.00 and a cost of 13.86', () => {
    const ham = store.addProduct({ baseUnit: 'kg', priceCents: 13_000, costCents: 9000 });
    const quantityMilli = calculateQuantityForAmount({ amountCents: 2000, unitPriceCents: 13_000 });

    const sale = store.addSale({
      shiftId,
      lines: [{ product: ham, quantityMilli, fixedAmountCents: 2000 }],
    });

    expect(sale.lines[0]).toMatchObject({ baseQuantityMilli: 154, totalCents: 2000 });
    expect(store.getDocument('saleCosts', sale.id).lineCostsCents).toEqual([1386]);
  });

  test('a discount reduces the profit', () => {
    store.addSale({ shiftId, lines: [{ product, discountCents: 1500 }] });

    expect(getProfitCents()).toBe(2500);
  });

  test('a queued sale keeps the cost from before a cost change', () => {
    const payload = buildPayload();
    const costVersionId = randomUUID();
    store.setDocument('costVersions', costVersionId, { productId: product.id, costCents: 9000 });
    store.setDocument('products', product.id, { costVersionId });

    trySale(payload);

    expect(getProfitCents()).toBe(4000);
  });

  test('a sale at 23:00 in Mexico City belongs to that local day', () => {
    const sale = store.addSale(
      { shiftId, lines: [{ product }] },
      { createdAtMs: Date.parse('2026-03-10T23:00:00-06:00') },
    );

    expect(sale.businessDate).toBe('2026-03-10');
  });

  test('a three-line cash sale writes nine documents', () => {
    const lines = [1, 2, 3].map(() => ({ product: store.addProduct({ costCents: 500 }) }));
    const recordWrites = jest.fn();
    store.subscribe(recordWrites);

    store.addSale({ shiftId, lines });

    expect(recordWrites.mock.calls.flat(2)).toHaveLength(9);
  });
});

describe('rejections', () => {
  test.each([0, -1000])('a quantity of %d', (quantityMilli) => {
    expect(trySale(buildPayload({ lines: [{ product, quantityMilli }], payments: [] }))).toBe(
      'invalid_item',
    );
  });

  test('a negative payment', () => {
    const payments = [buildPayment('cash', 15_000), buildPayment('card', -5000)];

    expect(trySale(buildPayload({ payments }))).toBe('invalid_item');
  });

  test.each([9999, 10_001])('payments of %d centavos for a total of 10,000', (amountCents) => {
    expect(trySale(buildPayload({ payments: [buildPayment('cash', amountCents)] }))).toBe(
      'payments_mismatch',
    );
  });

  test('credit without a customer', () => {
    expect(trySale(buildPayload({ method: 'credit' }))).toBe('customer_required');
  });

  test('an unregistered phone', () => {
    store.setDocument('phones', store.phoneId, { memberIds: [] });

    expect(trySale(buildPayload())).toBe('phone_not_registered');
  });

  test("another member's shift", () => {
    expect(trySale(buildPayload(), { authorId: store.addMember('cashier') })).toBe(
      'shift_of_other_member',
    );
  });

  test('an existing sale id', () => {
    const sale = store.addSale({ shiftId, lines: [{ product }] });

    expect(store.tryItem('sale.create', sale.id, buildPayload())).toBe('duplicate_id');
  });
});

describe('review flags', () => {
  function expectAppliedWithReasons(rejection, expectedReasons) {
    expect(rejection).toBeNull();
    expect(store.getFlagReasons()).toEqual(expectedReasons);
  }

  function sellAsCashier(memberFields, line = {}) {
    const authorId = store.addMember('cashier');
    const cashierShiftId = store.openShift(0, { authorId });
    store.setDocument('members', authorId, memberFields);
    return trySale(buildPayload({ shiftId: cashierShiftId, lines: [{ product, ...line }] }), {
      authorId,
    });
  }

  test('an ordinary sale has none', () => {
    expectAppliedWithReasons(trySale(buildPayload()), []);
  });

  test('a credit sale after a downgrade', () => {
    const customerId = store.addCustomer({ creditLimitCents: 100_000 });
    store.setDocument('profile', 'current', { plan: 'free' });

    expectAppliedWithReasons(trySale(buildPayload({ method: 'credit', customerId })), [
      'plan_required',
    ]);
  });

  test('a sale by a deactivated member', () => {
    expectAppliedWithReasons(sellAsCashier({ active: false }), ['member_inactive']);
  });

  test('a discount without the permission', () => {
    expectAppliedWithReasons(sellAsCashier({}, { discountCents: 100 }), ['discount_not_permitted']);
  });

  test('a sale after its shift closed', () => {
    store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0 });

    expectAppliedWithReasons(trySale(buildPayload()), ['shift_closed']);
  });

  test('a price that differs from the catalog', () => {
    expectAppliedWithReasons(
      trySale(buildPayload({ lines: [{ product, unitPriceCents: 9000 }] })),
      ['price_mismatch'],
    );
  });

  test('a factor that differs from the catalog', () => {
    const payload = buildPayload();
    payload.lines[0].factorMilli = 2000;

    expectAppliedWithReasons(trySale(payload), ['factor_mismatch']);
  });

  test('a missing product', () => {
    expectAppliedWithReasons(
      trySale(buildPayload({ lines: [{ product: { ...product, id: randomUUID() } }] })),
      ['missing_product'],
    );
  });

  test('a line that deducts stock without naming a presentation', () => {
    const payload = buildPayload();
    payload.lines[0].presentationId = null;

    expectAppliedWithReasons(trySale(payload), ['missing_product']);
  });

  test('a Point payment without an approved charge', () => {
    expectAppliedWithReasons(trySale(buildPayload({ method: 'terminal_point' })), [
      'terminal_charge_mismatch',
    ]);
  });
});

describe('credit with a limit of 1,000 and a balance of 900', () => {
  let customerId;

  beforeEach(() => {
    customerId = store.addCustomer({ creditLimitCents: 100_000, balanceCents: 90_000 });
  });

  const getBalanceCents = () => store.getDocument('balances', customerId).balanceCents;

  test('100 on credit is accepted', () => {
    store.addSale({ shiftId, customerId, method: 'credit', lines: [{ product }] });

    expect(getBalanceCents()).toBe(100_000);
    expect(store.getFlagReasons()).toEqual([]);
  });

  test('200 paid as 100 cash and 100 credit is accepted', () => {
    const payments = [buildPayment('cash', 10_000), buildPayment('credit', 10_000)];

    store.addSale({ shiftId, customerId, payments, lines: [{ product, quantityMilli: 2000 }] });

    expect(getBalanceCents()).toBe(100_000);
    expect(store.getFlagReasons()).toEqual([]);
  });

  test('two sales of 80 are both applied, and the second is flagged', () => {
    const sale = {
      shiftId,
      customerId,
      method: 'credit',
      lines: [{ product: store.addProduct({ priceCents: 8000 }) }],
    };

    store.addSale(sale);
    const secondSale = store.addSale(sale);

    expect(getBalanceCents()).toBe(106_000);
    expect(store.getDocuments('reviewFlags')).toMatchObject([
      { entityId: secondSale.id, reasons: ['over_credit_limit'] },
    ]);
  });
});
