import { randomUUID } from 'node:crypto';

import { addOrder, addSupplier } from '@dev/memory/inventoryFixtures';
import { createBoxFixture } from '@test/boxFixture';

import { calculateExpectedCash, getStockQuantity, GRANTABLE_PERMISSIONS } from '..';

describe('receiving', () => {
  test('adds what arrived, in base units, and not what was ordered', () => {
    const { store, product, buildBoxes, receive } = createBoxFixture();
    receive([buildBoxes(2)], { orderId: addOrder(store, { lines: [buildBoxes(3)] }) });

    expect(getStockQuantity(product.id, store)).toBe(54_000);
  });

  test('sets the cost per base unit', () => {
    const { buildBoxes, receive, getCost } = createBoxFixture({ stockMilli: 0 });
    receive([buildBoxes(2, 26_400)]);

    expect(getCost()).toBe(1100);
  });

  test('spreads the cost over a free line of the same product', () => {
    const { buildBoxes, receive, getCost } = createBoxFixture({ stockMilli: 0 });
    receive([buildBoxes(3, 24_000), buildBoxes(1, 0)]);

    expect(getCost()).toBe(750);
  });

  test('adds no stock to an untracked product', () => {
    const { store, product, buildBoxes, receive } = createBoxFixture({
      tracksStock: false,
      stockMilli: 0,
    });
    receive([buildBoxes(1)]);

    expect(getStockQuantity(product.id, store)).toBe(0);
  });

  test('notifies the owner', () => {
    const { store, buildBoxes, receive } = createBoxFixture();
    receive([buildBoxes(1)], {
      supplierId: addSupplier(store, { name: 'La Costeña' }),
      authorId: store.addMember('stock'),
    });

    expect(store.getDocuments('notifications')).toMatchObject([
      { memberId: store.ownerId, event: { type: 'orderReceived', supplierName: 'La Costeña' } },
    ]);
  });

  test('takes a payment from the drawer', () => {
    const { store, buildBoxes, receive } = createBoxFixture();
    const shiftId = store.openShift(50_000);
    receive([buildBoxes(1)], {
      payment: { shiftId, amountCents: 24_000, reason: 'Pago', movementId: randomUUID() },
    });

    expect(calculateExpectedCash(store.getDocument('shifts', shiftId))).toBe(26_000);
  });

  test('flags a payment from a member who may not move cash', () => {
    const { store, buildBoxes, receive } = createBoxFixture();
    const authorId = store.addMember('stock');
    const payment = {
      shiftId: store.openShift(0, { authorId }),
      amountCents: 24_000,
      reason: 'Pago',
      movementId: randomUUID(),
    };

    expect(receive([buildBoxes(1)], { payment, authorId })).toBeNull();
    expect(store.getDocuments('reviewFlags').at(-1)).toMatchObject({
      itemType: 'goodsReceipt.create',
      reasons: ['permission_denied'],
    });
  });

  test('rejects a cost from a member who may not see costs', () => {
    const { store, buildBoxes, receive } = createBoxFixture();
    const authorId = store.addMember('stock', { permissions: ['managePurchasing'] });

    expect(receive([buildBoxes(1, 100)], { authorId })).toBe('permission_denied');
  });

  test('adds the goods of an order that another phone deleted', () => {
    const { store, product, buildBoxes, receive } = createBoxFixture();
    const orderId = addOrder(store, { lines: [buildBoxes(1)] });
    store.applyItem('purchaseOrder.delete', orderId, {});
    receive([buildBoxes(1)], { orderId });

    expect(getStockQuantity(product.id, store)).toBe(30_000);
  });
});

describe('a receipt that paid 240 from a drawer of 500', () => {
  function createPaidReceipt() {
    const { store, product, buildBoxes, receive } = createBoxFixture();
    const lines = [buildBoxes(1)];
    const orderId = addOrder(store, { lines });
    const authorId = store.addMember('stock', { permissions: GRANTABLE_PERMISSIONS.stock });
    const shiftId = store.openShift(50_000, { authorId });
    const payment = { shiftId, amountCents: 24_000, reason: 'Pago', movementId: randomUUID() };
    return {
      store,
      product,
      authorId,
      receiveElsewhere: () => receive(lines, { orderId }),
      receiveAndPay: () => receive(lines, { orderId, payment, authorId }),
      getExpectedCash: () => calculateExpectedCash(store.getDocument('shifts', shiftId)),
    };
  }

  test('keeps its payment when the order was already received', () => {
    const { receiveElsewhere, receiveAndPay, getExpectedCash } = createPaidReceipt();
    receiveElsewhere();
    expect(receiveAndPay()).toBe('order_already_received_payment_kept');
    expect(getExpectedCash()).toBe(26_000);
  });

  test('adds no stock when the order was already received', () => {
    const { store, product, receiveElsewhere, receiveAndPay } = createPaidReceipt();
    receiveElsewhere();
    receiveAndPay();
    expect(getStockQuantity(product.id, store)).toBe(30_000);
  });

  test('pays once when its retry is rejected too', () => {
    const { receiveElsewhere, receiveAndPay, getExpectedCash } = createPaidReceipt();
    receiveElsewhere();
    receiveAndPay();
    receiveAndPay();
    expect(getExpectedCash()).toBe(26_000);
  });

  test('is flagged when the order was already received', () => {
    const { store, receiveElsewhere, receiveAndPay } = createPaidReceipt();
    receiveElsewhere();
    receiveAndPay();
    expect(store.getDocuments('reviewFlags')).toMatchObject([{ reasons: ['rejected_with_cash'] }]);
  });

  test('is applied and flagged after a downgrade', () => {
    const { store, receiveAndPay } = createPaidReceipt();
    store.setDocument('profile', 'current', { plan: 'free' });
    expect(receiveAndPay()).toBeNull();
    expect(store.getDocuments('reviewFlags')).toMatchObject([{ reasons: ['plan_required'] }]);
  });

  test("keeps its payment when its author's new role cannot receive goods", () => {
    const { store, authorId, receiveAndPay, getExpectedCash } = createPaidReceipt();
    store.setDocument('members', authorId, { role: 'cashier', permissions: ['sell'] });
    expect(receiveAndPay()).toBe('permission_denied');
    expect(getExpectedCash()).toBe(26_000);
  });

  test('pays once when its retry is applied', () => {
    const { store, authorId, receiveAndPay, getExpectedCash } = createPaidReceipt();
    const author = store.getDocument('members', authorId);
    store.setDocument('members', authorId, { role: 'cashier', permissions: ['sell'] });
    receiveAndPay();
    store.setDocument('members', authorId, author);
    expect(receiveAndPay()).toBeNull();
    expect(getExpectedCash()).toBe(26_000);
  });
});

describe('a received order', () => {
  function createReceivedOrder() {
    const { store, buildBoxes, receive } = createBoxFixture();
    const orderId = addOrder(store, { lines: [buildBoxes(1)] });
    receive([buildBoxes(1)], { orderId });
    return { store, orderId };
  }

  test.each(['purchaseOrder.update', 'purchaseOrder.delete'])('rejects %s', (type) => {
    const { store, orderId } = createReceivedOrder();

    expect(store.tryItem(type, orderId, {})).toBe('order_not_editable');
  });

  test('stays received when its dispatch arrives late', () => {
    const { store, orderId } = createReceivedOrder();
    store.applyItem('orderDispatch.create', orderId, {});

    expect(store.getDocument('purchaseOrders', orderId).status).toBe('received');
  });
});
