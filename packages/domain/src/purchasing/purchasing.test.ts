import { randomUUID } from 'node:crypto';

import {
  addOrder,
  addSupplier,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  buildMailUrl,
  buildOrderLine,
  calculateExpectedCash,
  DAY_MS,
  getBaseUnitCost,
  getPresentations,
  getStockQuantity,
  GRANTABLE_PERMISSIONS,
  replaceOrderLine,
  suggestOrderLines,
} from '..';

const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };

function createFixture(productOptions = {}) {
  const store = new MemoryStore();
  const product = store.addProduct({
    costCents: 1000,
    stockMilli: 6000,
    otherPresentations: [BOX],
    ...productOptions,
  });
  const buildBoxes = (boxCount, unitCostCents) =>
    buildPurchaseLine(store, {
      product,
      presentationIndex: 1,
      quantityMilli: boxCount * 1000,
      unitCostCents,
    });
  return {
    store,
    product,
    buildBoxes,
    receive: (lines, { orderId = randomUUID(), authorId, ...fields } = {}) =>
      store.tryItem('goodsReceipt.create', orderId, buildReceiptPayload(store, lines, fields), {
        authorId,
      }),
    getCost: () => getBaseUnitCost(store.getDocument('products', product.id), store),
    suggest: (fields = {}) =>
      suggestOrderLines(
        {
          products: store.getDocuments('products'),
          orders: store.getDocuments('purchaseOrders'),
          supplierId: null,
          nowMs: Date.now(),
          historyStartMs: 0,
          limit: 10,
          ...fields,
        },
        store,
      ),
  };
}

describe('a supplier', () => {
  test.each(['+52 1 (55) 1234-5678', '044 55 1234 5678', '55.1234.5678'])(
    'stores the phone number %s as 10 digits',
    (phoneNumber) => {
      const store = new MemoryStore();
      const supplierId = addSupplier(store, { phoneNumber });

      expect(store.getDocument('suppliers', supplierId).phoneNumber).toBe('5512345678');
    },
  );

  test('keeps its other fields when it is archived', () => {
    const store = new MemoryStore();
    const supplierId = addSupplier(store, { email: 'ventas@valle.mx' });
    store.applyItem('supplier.update', supplierId, { isArchived: true });

    expect(store.getDocument('suppliers', supplierId)).toMatchObject({
      email: 'ventas@valle.mx',
      isArchived: true,
    });
  });
});

describe('receiving', () => {
  test('adds what arrived, in base units, and not what was ordered', () => {
    const { store, product, buildBoxes, receive } = createFixture();
    receive([buildBoxes(2)], { orderId: addOrder(store, { lines: [buildBoxes(3)] }) });

    expect(getStockQuantity(product.id, store)).toBe(54_000);
  });

  test('sets the cost per base unit', () => {
    const { buildBoxes, receive, getCost } = createFixture({ stockMilli: 0 });
    receive([buildBoxes(2, 26_400)]);

    expect(getCost()).toBe(1100);
  });

  test('spreads the cost over a free line of the same product', () => {
    const { buildBoxes, receive, getCost } = createFixture({ stockMilli: 0 });
    receive([buildBoxes(3, 24_000), buildBoxes(1, 0)]);

    expect(getCost()).toBe(750);
  });

  test('adds no stock to an untracked product', () => {
    const { store, product, buildBoxes, receive } = createFixture({
      tracksStock: false,
      stockMilli: 0,
    });
    receive([buildBoxes(1)]);

    expect(getStockQuantity(product.id, store)).toBe(0);
  });

  test('notifies the owner', () => {
    const { store, buildBoxes, receive } = createFixture();
    receive([buildBoxes(1)], {
      supplierId: addSupplier(store, { name: 'La Costeña' }),
      authorId: store.addMember('stock'),
    });

    expect(store.getDocuments('notifications')).toMatchObject([
      { memberId: store.ownerId, event: { type: 'orderReceived', supplierName: 'La Costeña' } },
    ]);
  });

  test('takes a payment from the drawer', () => {
    const { store, buildBoxes, receive } = createFixture();
    const shiftId = store.openShift(50_000);
    receive([buildBoxes(1)], {
      payment: { shiftId, amountCents: 24_000, reason: 'Pago', movementId: randomUUID() },
    });

    expect(calculateExpectedCash(store.getDocument('shifts', shiftId))).toBe(26_000);
  });

  test('flags a payment from a member who may not move cash', () => {
    const { store, buildBoxes, receive } = createFixture();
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
    const { store, buildBoxes, receive } = createFixture();
    const authorId = store.addMember('stock', { permissions: ['managePurchasing'] });

    expect(receive([buildBoxes(1, 100)], { authorId })).toBe('permission_denied');
  });

  test('adds the goods of an order that another phone deleted', () => {
    const { store, product, buildBoxes, receive } = createFixture();
    const orderId = addOrder(store, { lines: [buildBoxes(1)] });
    store.applyItem('purchaseOrder.delete', orderId, {});
    receive([buildBoxes(1)], { orderId });

    expect(getStockQuantity(product.id, store)).toBe(30_000);
  });
});

describe('a receipt that paid 240 from a drawer of 500', () => {
  function createPaidReceipt() {
    const { store, product, buildBoxes, receive } = createFixture();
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
    const { store, buildBoxes, receive } = createFixture();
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

describe('order lines', () => {
  test('repeat the last box cost when the piece cost was rounded', () => {
    const { store, product, buildBoxes, receive } = createFixture();
    const lastLine = buildBoxes(1, 10_000);
    receive([lastLine]);
    const source = {
      product: store.getDocument('products', product.id),
      presentation: getPresentations(product)[1],
      quantityMilli: 1000,
      lastLine,
    };

    expect(buildOrderLine(source, store).unitCostCents).toBe(10_000);
  });

  test('merge when one changes to the presentation of another', () => {
    const { store, product, buildBoxes } = createFixture();
    const pieces = buildPurchaseLine(store, { product });

    expect(replaceOrderLine([buildBoxes(2), pieces], pieces, buildBoxes(1))).toEqual([
      buildBoxes(3),
    ]);
  });
});

describe('a suggested order', () => {
  test('rounds a low product up to whole boxes', () => {
    expect(createFixture({ lowStockMilli: 20_000 }).suggest()).toMatchObject([
      { presentationKind: 'box', quantityMilli: 2000, unitCostCents: 24_000 },
    ]);
  });

  test('covers a week of recent sales', () => {
    const { store, product, suggest } = createFixture({
      stockMilli: 50_000,
      otherPresentations: [],
    });
    store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 42_000 }] });

    expect(suggest()).toMatchObject([{ quantityMilli: 21_000 - 8000 }]);
  });

  test('averages sales over the days that the phone holds', () => {
    const { store, product, suggest } = createFixture({ otherPresentations: [] });
    store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 6000 }] });
    const nowMs = Date.now();

    expect(suggest({ nowMs, historyStartMs: nowMs - 2 * DAY_MS })).toMatchObject([
      { quantityMilli: 21_000 },
    ]);
  });

  test('ignores sales older than two weeks', () => {
    const { store, product, suggest } = createFixture();
    store.addSale(
      { shiftId: store.openShift(), lines: [{ product, quantityMilli: 6000 }] },
      { createdAtMs: Date.now() - 15 * DAY_MS },
    );

    expect(suggest()).toEqual([]);
  });

  test('omits what a sent order already covers', () => {
    const { store, buildBoxes, suggest } = createFixture({ lowStockMilli: 6000 });
    store.applyItem('orderDispatch.create', addOrder(store, { lines: [buildBoxes(1)] }), {});

    expect(suggest()).toEqual([]);
  });

  test('omits the products of another supplier', () => {
    const { store, buildBoxes, receive, suggest } = createFixture({ lowStockMilli: 90_000 });
    receive([buildBoxes(1)], { supplierId: addSupplier(store) });

    expect(suggest({ supplierId: addSupplier(store) })).toEqual([]);
  });
});

test('a mail link keeps reserved characters as text', () => {
  expect(buildMailUrl('a+b@valle.mx', 'M&M?', '1\n2')).toBe(
    'mailto:a%2Bb@valle.mx?subject=M%26M%3F&body=1%0D%0A2',
  );
});
