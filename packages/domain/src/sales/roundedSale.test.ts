import { randomUUID } from 'node:crypto';

import { buildPayment, buildSalePayload } from '@dev/memory/payloads';
import { addReturn, addVoid, buildReturnPayload } from '@dev/memory/reversals';
import { buildRoundedCash, createPricingShop } from '@test/pricingShop';

import { calculateNetTotal } from './refunds';
import { buildCashPayment } from '../checkout/cartPayments';
import { calculateChange } from '../payment/paymentTotals';
import { DEFAULT_CASH_ROUNDING } from '../shapes/payments';

const NEAREST_PESO = { stepCents: 100, direction: 'nearest' };
let shop;

function sell(pricesCents, payments) {
  const lines = pricesCents.map((priceCents) => ({
    product: shop.store.addProduct({ priceCents }),
  }));
  return shop.addSale({ lines, payments });
}

beforeEach(() => {
  shop = createPricingShop();
});

describe('38.28 paid in cash', () => {
  let sale;
  beforeEach(() => {
    sale = sell([3828], [buildCashPayment(3828, 5000, DEFAULT_CASH_ROUNDING)]);
  });

  test('leaves 38.00 in the drawer', () => {
    expect(shop.getExpectedCash()).toBe(3800);
  });

  test('gives 12.00 back from 50.00', () => {
    expect(calculateChange(sale.payments)).toBe(1200);
  });

  test('stays a sale of 38.28', () => {
    expect(calculateNetTotal(sale)).toBe(3828);
  });

  test('shows its rounding in the close, beside exact sales', () => {
    expect(shop.getShiftSummary()).toMatchObject({
      netSalesCents: 3828,
      totals: { nonIncome: { rounding: -28 } },
    });
  });

  test('shows its rounding in the report, beside exact sales', () => {
    expect(shop.getReport()).toMatchObject({ revenueCents: 3828, nonIncome: { rounding: -28 } });
  });

  test('pays 38.00 back when it is all returned', () => {
    expect(shop.returnEverything(sale).refunds).toEqual({ cash: 3800 });
  });

  test('pays 38.00 back when it is voided', () => {
    expect(addVoid(shop.store, sale.id).refunds).toEqual({ cash: 3800 });
  });
});

test('38.28 paid by card pays 38.28 back', () => {
  const sale = sell([3828], [buildPayment('card', 3828)]);
  expect(shop.returnEverything(sale).refunds).toEqual({ card: 3828 });
});

describe('138.28 with 55.00 by card and the rest in cash', () => {
  const sellSplit = () => sell([13_828], [buildPayment('card', 5500), buildRoundedCash(8328)]);

  test('takes 83.00 in cash', () => {
    sellSplit();
    expect(shop.getExpectedCash()).toBe(8300);
  });

  test('pays 138.00 back when it is all returned', () => {
    expect(shop.returnEverything(sellSplit()).refunds).toEqual({ card: 5500, cash: 8300 });
  });
});

test('cash below the rounded amount is an exact part payment', () => {
  expect(buildCashPayment(3828, 2000, DEFAULT_CASH_ROUNDING)).toEqual(buildPayment('cash', 2000));
});

test('a remainder that rounds to nothing is settled with no cash', () => {
  sell([5028], [buildPayment('card', 5000), buildCashPayment(28, 0, DEFAULT_CASH_ROUNDING)]);
  expect(shop.getExpectedCash()).toBe(0);
});

test('a sale that was rounded up pays back what was paid', () => {
  const sale = sell([3860], [buildRoundedCash(3860, NEAREST_PESO)]);
  expect(shop.returnEverything(sale).refunds).toEqual({ cash: 3900 });
});

test('a partial return pays the exact value of its line', () => {
  const sale = sell([1828, 2000], [buildRoundedCash(3828)]);
  expect(addReturn(shop.store, sale.id).refunds).toEqual({ cash: 1828 });
});

test('a partial return never pays more than was paid', () => {
  const sale = sell([3810, 18], [buildRoundedCash(3828)]);
  expect(addReturn(shop.store, sale.id).refunds).toEqual({ cash: 3800 });
});

test("a return is applied when its phone missed the other phone's", () => {
  const sale = sell([1828, 2000], [buildRoundedCash(3828)]);
  addReturn(shop.store, sale.id);
  const payload = buildReturnPayload(sale, { quantitiesMilli: { 1: 1000 } });

  expect(shop.store.tryItem('saleReturn.create', randomUUID(), payload)).toBeNull();
});

test.each([
  ['a whole peso', { ...buildPayment('cash', 3828), roundingCents: -100 }],
  ['a card payment', { ...buildPayment('card', 3828), roundingCents: -28 }],
])('the server rejects the rounding of %s', (_name, payment) => {
  const lines = [{ product: shop.store.addProduct({ priceCents: 3828 }) }];
  const payload = buildSalePayload({ shiftId: shop.shiftId, lines, payments: [payment] });

  expect(shop.store.tryItem('sale.create', randomUUID(), payload)).toBe('invalid_item');
});
