import { randomUUID } from 'node:crypto';

import { addOrder, buildCountPayload } from '@dev/memory/inventoryFixtures';
import { buildDrawerPayment, createPurchasingFixture } from '@test/purchasingFixture';

import {
  calculateOrderDebt,
  countRecountedProducts,
  getBackorderId,
  getCorrectionId,
  getReversalRefund,
} from '..';

const EARLIER = { createdAtMs: Date.now() - 30_000 };

let shop;

beforeEach(() => {
  shop = createPurchasingFixture();
});

const buildCount = (quantity, countedAtMs = Date.now() - 10_000) =>
  buildCountPayload({ product: shop.getProduct(), quantityMilli: quantity * 1000, countedAtMs });
const applyCount = (count) => shop.store.applyItem('count.create', randomUUID(), count);

describe('stock', () => {
  test('loses what was received', () => {
    const orderId = shop.receive(100, 1000);
    shop.sell(3);
    shop.reverse(orderId);

    expect(shop.getStock()).toBe(7);
  });

  test('falls once when two phones reverse the receipt', () => {
    const orderId = shop.receive(100, 1000);
    shop.reverse(orderId);

    expect([shop.reverse(orderId), shop.getStock()]).toEqual(['receipt_already_reversed', 10]);
  });

  test('keeps a later count', () => {
    const orderId = shop.receive(100, 1000, {}, EARLIER);
    applyCount(buildCount(20));
    shop.reverse(orderId);

    expect(shop.getStock()).toBe(20);
  });

  test('keeps a later count that is applied after the reversal', () => {
    const orderId = shop.receive(100, 1000, {}, EARLIER);
    shop.reverse(orderId);
    applyCount(buildCount(20));

    expect(shop.getStock()).toBe(20);
  });

  test('keeps a later count when the receipt is entered again', () => {
    const orderId = shop.receive(100, 1000, {}, EARLIER);
    applyCount(buildCount(20));
    shop.reverse(orderId);
    shop.receive(10, 1000, { orderId: getCorrectionId(orderId), reversedOrderId: orderId });

    expect(shop.getStock()).toBe(20);
  });

  test('tells how many products a later count has settled', () => {
    const orderId = shop.receive(100, 1000, {}, EARLIER);
    applyCount(buildCount(20));

    expect(countRecountedProducts(shop.getOrder(orderId).receipt, shop.store)).toBe(1);
  });
});

describe('the cost', () => {
  test('returns to the earlier average', () => {
    shop.reverse(shop.receive(10, 20_000));

    expect(shop.getCost().costCents).toBe(1000);
  });

  test('returns to the earlier purchase cost', () => {
    shop.receive(10, 2000);
    shop.reverse(shop.receive(10, 20_000));

    expect(shop.buildLine(1).unitCostCents).toBe(2000);
  });

  test('keeps a later delivery, averaged over the true stock', () => {
    const orderId = shop.receive(100, 20_000);
    shop.receive(10, 2000);
    shop.reverse(orderId);

    expect(shop.getCost().costCents).toBe(1500);
  });

  test('returns after two reversals, oldest first', () => {
    const orderIds = [shop.receive(10, 20_000), shop.receive(5, 30_000)];
    for (const orderId of orderIds) shop.reverse(orderId);

    expect(shop.getCost().costCents).toBe(1000);
  });

  test('is unknown again when the receipt gave the first one', () => {
    shop = createPurchasingFixture({ costCents: undefined });
    shop.reverse(shop.receive(10, 20_000));

    expect(shop.getCost()).toBeUndefined();
  });

  test('stays as it was typed after the receipt', () => {
    const orderId = shop.receive(10, 20_000);
    const cost = { versionId: randomUUID(), costCents: 1800 };
    shop.store.applyItem('product.update', shop.productId, {
      details: {},
      presentations: {},
      cost,
    });
    shop.reverse(orderId);

    expect(shop.getCost().costCents).toBe(1800);
  });

  test('of an earlier sale does not change', () => {
    const orderId = shop.receive(10, 2000);
    const sale = shop.sell(1);
    shop.reverse(orderId);

    expect(shop.getSaleCost(sale)).toBe(1500);
  });
});

describe('a payment of 200.00 from a drawer of 500.00', () => {
  let shiftId, orderId;
  const getRefund = (authorShiftId) =>
    getReversalRefund(shop.getOrder(orderId).receipt, authorShiftId, shop.store);
  const reverseInto = (refundShiftId) =>
    shop.reverse(orderId, { shiftId: refundShiftId, amountCents: 20_000, reason: 'Anulación' });

  beforeEach(() => {
    const clerk = { authorId: shop.store.addMember('stock') };
    shiftId = shop.store.openShift(50_000, clerk);
    orderId = shop.receive(10, 2000, { payment: buildDrawerPayment(shiftId, 20_000) }, clerk);
  });

  test('is offered back to that drawer while it is open', () => {
    expect(getRefund(null)).toEqual({ amountCents: 20_000, shiftId, isPayingShift: true });
  });

  test("is offered to the owner's drawer after that one closed", () => {
    const close = { countedCashCents: 30_000, displayedCashCents: 30_000 };
    shop.store.applyItem('forcedClose.create', shiftId, close);

    expect(getRefund('ownerShift')).toMatchObject({ shiftId: 'ownerShift', isPayingShift: false });
  });

  test('goes back into that drawer', () => {
    reverseInto(shiftId);

    expect(shop.getCash(shiftId)).toBe(50_000);
  });

  test('goes back as a supplier payment that came in', () => {
    reverseInto(shiftId);

    expect(shop.store.getDocuments('cashMovements').at(-1)).toMatchObject({
      direction: 'in',
      kind: 'supplierPayment',
    });
  });

  test("does not go back with a clerk's reversal", () => {
    const refund = { shiftId, amountCents: 20_000, reason: 'Anulación' };
    const authorId = shop.store.addMember('stock');
    shop.reverse(orderId, refund, { authorId });

    expect(shop.getCash(shiftId)).toBe(30_000);
  });

  test('is not offered back once its cash movement is voided', () => {
    const [movement] = shop.store.getDocuments('cashMovements');
    shop.store.applyItem('cashMovementVoid.create', movement.id, {});

    expect(getRefund(null)).toBeUndefined();
  });

  test('stays out of the drawer without a refund', () => {
    shop.reverse(orderId);

    expect(shop.getCash(shiftId)).toBe(30_000);
  });
});

test('no low stock is announced', () => {
  shop = createPurchasingFixture({ lowStockMilli: 10_000 });
  shop.reverse(shop.receive(100, 1000));

  expect(shop.store.getDocuments('notifications').map(({ event }) => event.type)).toEqual([
    'orderReceived',
  ]);
});

test('the debt is cancelled', () => {
  const orderId = shop.receive(10, 2000, { isOnCredit: true });
  shop.reverse(orderId);

  expect(calculateOrderDebt(shop.getOrder(orderId))).toBe(0);
});

test('the backorder is deleted', () => {
  const orderId = shop.receive(5, 1000, { backorderLines: [shop.buildLine(4)] });
  shop.reverse(orderId);

  expect(shop.getOrder(getBackorderId(orderId))).toBeUndefined();
});

test('a reversed order cannot be received by a second phone', () => {
  const orderId = shop.receive(5, 1000);
  shop.reverse(orderId);

  expect(() => shop.receive(5, 1000, { orderId })).toThrow('order_already_received');
});

test('a correction takes the ordered lines of the reversed order', () => {
  const lines = [shop.buildLine(9)];
  const orderId = shop.receive(90, 1000, { orderId: addOrder(shop.store, { lines }) });
  shop.reverse(orderId);

  expect(shop.getOrder(shop.receive(9, 1000, { reversedOrderId: orderId })).lines).toEqual(lines);
});
