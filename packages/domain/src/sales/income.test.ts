import { randomUUID } from 'node:crypto';

import { addReturn } from '@dev/memory/reversals';
import { createPricingShop } from '@test/pricingShop';

import { calculateNetTotal } from './refunds';

const HALF_OFF = { type: 'percent', basisPoints: 5000 };
let shop;

beforeEach(() => {
  shop = createPricingShop();
});

describe('a returnable product', () => {
  function sellSodas(line = {}, sale = {}) {
    const product = shop.store.addProduct({
      priceCents: 3200,
      costCents: 2500,
      depositCents: 1000,
      otherPresentations: [{ kind: 'box', factorMilli: 8000, priceCents: 24_000 }],
    });
    return shop.addSale({ lines: [{ product, quantityMilli: 2000, ...line }], ...sale });
  }

  function refundDeposit() {
    return shop.store.applyItem('cashMovement.create', randomUUID(), {
      shiftId: shop.shiftId,
      direction: 'out',
      kind: 'depositRefund',
      amountCents: 1000,
      reason: '1 × Refresco',
    });
  }

  test.each([
    [0, 8400],
    [1, 7400],
    [2, 6400],
    [3, 6400],
  ])('two units with %i containers brought cost %i', (broughtCount, expectedCents) => {
    expect(sellSodas({ broughtCount }).totalCents).toBe(expectedCents);
  });

  test('a box has a container for each piece', () => {
    expect(sellSodas({ presentationIndex: 1, quantityMilli: 1000 }).totalCents).toBe(32_000);
  });

  test('no discount reaches the deposit', () => {
    expect(sellSodas({}, { discount: HALF_OFF }).totalCents).toBe(5200);
  });

  test('its deposit is in the drawer', () => {
    sellSodas();
    expect(shop.getExpectedCash()).toBe(8400);
  });

  test('its deposit is neither sales nor profit in the close', () => {
    sellSodas();
    expect(shop.getShiftSummary()).toMatchObject({ netSalesCents: 6400, profitCents: 1400 });
  });

  test('its deposit is neither sales nor profit in the report', () => {
    sellSodas();
    expect(shop.getReport()).toMatchObject({
      revenueCents: 6400,
      profitCents: 1400,
      nonIncome: { deposit: 2000 },
    });
  });

  test("returning a container with its ticket leaves the shop's sales unchanged", () => {
    addReturn(shop.store, sellSodas().id, { quantitiesMilli: { 1: 1000 } });
    expect(shop.getShiftSummary().netSalesCents).toBe(6400);
  });

  test('a deposit paid back with no ticket leaves the drawer', () => {
    sellSodas();
    refundDeposit();
    expect(shop.getExpectedCash()).toBe(7400);
  });

  test('a deposit paid back with no ticket is neither a lost sale nor a cash out', () => {
    sellSodas();
    refundDeposit();
    expect(shop.getShiftSummary()).toMatchObject({
      netSalesCents: 6400,
      totals: { cashOutCents: 0, depositRefundCents: 1000 },
    });
  });

  test('voiding that refund puts its cash back', () => {
    shop.store.applyItem('cashMovementVoid.create', refundDeposit(), {});
    expect(shop.getShiftSummary().totals).toMatchObject({ cashOutCents: 0, depositRefundCents: 0 });
  });
});

describe('a top-up of 100.00 with a commission of 2.00', () => {
  function sellTopUp(sale = {}) {
    const product = shop.store.addProduct({
      priceCents: 200,
      costCents: 9500,
      isBillPayment: true,
    });
    return shop.addSale({ lines: [{ product, principalCents: 10_000 }], ...sale });
  }

  test('puts 102.00 in the drawer', () => {
    sellTopUp();
    expect(shop.getExpectedCash()).toBe(10_200);
  });

  test('earns only its commission', () => {
    expect(calculateNetTotal(sellTopUp())).toBe(200);
  });

  test('has its commission as sales and profit, whatever cost the product has', () => {
    sellTopUp();
    expect(shop.getReport()).toMatchObject({
      revenueCents: 200,
      profitCents: 200,
      nonIncome: { principal: 10_000 },
    });
  });

  test('takes a discount off the commission alone', () => {
    expect(sellTopUp({ discount: HALF_OFF }).totalCents).toBe(10_100);
  });

  test('raises no review flag', () => {
    sellTopUp();
    expect(shop.store.getDocuments('reviewFlags')).toEqual([]);
  });
});
