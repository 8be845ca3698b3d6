import { addOrder, addSupplier } from '@dev/memory/inventoryFixtures';
import { createPurchasingFixture } from '@test/purchasingFixture';

import { calculateShortfall, getBackorderId, getOrderShortfall } from '..';

const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };

describe('receiving 5 of 9', () => {
  let shop, supplierId;

  beforeEach(() => {
    shop = createPurchasingFixture();
    supplierId = addSupplier(shop.store);
  });

  function receiveFive(fields = {}) {
    const orderId = addOrder(shop.store, { supplierId, lines: [shop.buildLine(9)] });
    return shop.receive(
      5,
      1000,
      { orderId, supplierId, ...fields },
      { createdAtMs: Date.now() - 1000 },
    );
  }

  test('shows that 4 are missing', () => {
    expect(getOrderShortfall(shop.getOrder(receiveFive()))).toMatchObject([
      { quantityMilli: 4000 },
    ]);
  });

  test('suggests the 4 to that supplier, though the stock is not low', () => {
    receiveFive();

    expect(shop.suggest(supplierId)).toMatchObject([{ name: 'Leche', quantityMilli: 4000 }]);
  });

  test('stops suggesting them after the next delivery', () => {
    receiveFive();
    shop.receive(2, 1000, { supplierId });

    expect(shop.suggest(supplierId)).toEqual([]);
  });

  test('can keep the 4 on a sent order', () => {
    const orderId = receiveFive({ backorderLines: [shop.buildLine(4)] });

    expect(shop.getOrder(getBackorderId(orderId))).toMatchObject({
      supplierId,
      status: 'sent',
      lines: [{ quantityMilli: 4000 }],
    });
  });

  test('does not suggest the 4 again while they stay on order', () => {
    receiveFive({ backorderLines: [shop.buildLine(4)] });

    expect(shop.suggest(supplierId)).toEqual([]);
  });
});

test('a product that did not arrive at all is suggested to that supplier', () => {
  const shop = createPurchasingFixture();
  const supplierId = addSupplier(shop.store);
  const bread = shop.store.addProduct({ name: 'Pan' });
  const lines = [shop.buildLine(9), shop.buildLine(3, 100, { productId: bread.id })];
  shop.receive(9, 1000, { supplierId, orderId: addOrder(shop.store, { supplierId, lines }) });

  expect(shop.suggest(supplierId)).toMatchObject([{ name: 'Pan', quantityMilli: 3000 }]);
});

test.each([
  ['24 pieces leave 1 box', 24, [{ presentationKind: 'box', quantityMilli: 1000 }]],
  ['30 pieces leave 18 pieces', 30, [{ presentationKind: 'piece', quantityMilli: 18_000 }]],
  ['50 pieces leave nothing', 50, []],
])('of 2 boxes, %s', (_name, pieceCount, expectedLines) => {
  const { buildLine } = createPurchasingFixture({ otherPresentations: [BOX] });
  const boxes = buildLine(2, 24_000, { presentationIndex: 1 });

  expect(calculateShortfall([boxes], [buildLine(pieceCount)])).toMatchObject(expectedLines);
});

test.each([
  [19.5, []],
  [12.5, [{ quantityMilli: 7500 }]],
])('of 20 kg, %d kg leave %j', (weight, expectedLines) => {
  const { buildLine } = createPurchasingFixture({ baseUnit: 'kg' });

  expect(calculateShortfall([buildLine(20)], [buildLine(weight)])).toMatchObject(expectedLines);
});

describe('a sent order that is edited', () => {
  function editSentOrder() {
    const shop = createPurchasingFixture({ lowStockMilli: 10_000 });
    const orderId = addOrder(shop.store, { lines: [shop.buildLine(20)] });
    shop.store.applyItem('orderDispatch.create', orderId, {});
    shop.store.applyItem('purchaseOrder.update', orderId, { lines: [shop.buildLine(30)] });
    return { shop, orderId };
  }

  test('no longer reads as sent', () => {
    const { shop, orderId } = editSentOrder();

    expect(shop.getOrder(orderId).status).toBe('draft');
  });

  test('still counts as coming', () => {
    expect(editSentOrder().shop.suggest()).toEqual([]);
  });
});
