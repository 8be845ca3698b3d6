import { randomUUID } from 'node:crypto';

import { addSupplier } from '@dev/memory/inventoryFixtures';
import { createPurchasingFixture } from '@test/purchasingFixture';

import { calculateOrderDebt, getLastUseMs, ITEM_TYPES, listSupplierDebts } from '..';

let shop, orderId, shiftId, supplierId;

beforeEach(() => {
  shop = createPurchasingFixture();
  shiftId = shop.store.openShift(50_000);
  supplierId = addSupplier(shop.store);
  orderId = shop.receive(10, 2000, { supplierId, isOnCredit: true });
});

const buildPayment = (amountCents, fields = {}, options) =>
  shop.store.buildItem(
    'supplierPayment.create',
    randomUUID(),
    { orderId, amountCents, shiftId: null, reason: 'Pago a proveedor', ...fields },
    options,
  );
const pay = (...parameters) => shop.store.processItem(buildPayment(...parameters));
const getDebt = () => calculateOrderDebt(shop.getOrder(orderId));

test('a delivery on credit owes its total', () => {
  expect(getDebt()).toBe(20_000);
});

test('any other delivery owes nothing', () => {
  expect(calculateOrderDebt(shop.getOrder(shop.receive(10, 2000)))).toBe(0);
});

test('payments in parts lower the debt', () => {
  pay(5000);
  pay(7000, { shiftId });

  expect(getDebt()).toBe(8000);
});

test('a payment from a drawer leaves it as a supplier payment', () => {
  pay(5000, { shiftId });

  expect([shop.getCash(shiftId), shop.store.getDocuments('cashMovements')[0].kind]).toEqual([
    45_000,
    'supplierPayment',
  ]);
});

test('a payment from elsewhere moves no cash', () => {
  pay(5000);

  expect(shop.store.getDocuments('cashMovements')).toEqual([]);
});

test('a payment whose cash movement is voided is owed again', () => {
  const item = buildPayment(5000, { shiftId });
  shop.store.processItem(item);
  shop.store.applyItem('cashMovementVoid.create', item.entityId, {});

  expect(getDebt()).toBe(20_000);
});

test('a repeated payment id counts once', () => {
  const item = buildPayment(5000, { shiftId });
  shop.store.processItem(item);
  shop.store.tryItem('supplierPayment.create', item.entityId, item.payload);

  expect([getDebt(), shop.getCash(shiftId)]).toEqual([15_000, 45_000]);
});

test('the phone refuses more than the debt', () => {
  const { getPhoneRejection } = ITEM_TYPES['supplierPayment.create'];

  expect(getPhoneRejection(buildPayment(20_001), shop.store).code).toBe('payment_exceeds_debt');
});

test("a second phone's payment of the same debt is recorded and flagged", () => {
  pay(20_000);
  pay(20_000, { shiftId });

  expect([shop.getCash(shiftId), shop.store.getFlagReasons()]).toEqual([
    30_000,
    ['payment_over_balance'],
  ]);
});

test('a payment of a receipt that the server lacks stays out of its drawer', () => {
  expect(pay(5000, { shiftId, orderId: randomUUID() })).toBe('not_found');
  expect(shop.getCash(shiftId)).toBe(45_000);
});

test("a payment cannot come from another member's drawer", () => {
  const authorId = shop.store.addMember('stock');

  expect(pay(5000, { shiftId }, { authorId })).toBe('shift_of_other_member');
});

test('debts are listed by supplier, without the paid deliveries', () => {
  const laterId = shop.receive(1, 500, { supplierId, isOnCredit: true });
  shop.receive(1, 700, { supplierId, isOnCredit: true });
  pay(500, { orderId: laterId });

  expect(listSupplierDebts(shop.getSources().orders)).toMatchObject([
    { supplierId, debtCents: 20_700, orders: [{ id: orderId }, {}] },
  ]);
});

describe('a phone keeps the order', () => {
  const getUseMs = () => getLastUseMs('purchaseOrders', shop.getOrder(orderId), shop.store);

  test('while it is owed', () => {
    expect(getUseMs()).toBe(Infinity);
  });

  test('from its last payment on', () => {
    const createdAtMs = Date.now() + 5000;
    pay(20_000, {}, { createdAtMs });

    expect(getUseMs()).toBe(createdAtMs);
  });
});
