import { randomUUID } from 'node:crypto';

import { buildCountPayload, buildReceiptPayload } from '@dev/memory/inventoryFixtures';
import { buildDrawerPayment, createPurchasingFixture } from '@test/purchasingFixture';

import { addOrderLine, calculateOrderTotal, createOrderLineFormSchema } from '..';

const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };

test('5 at 15.00 and 5 received at 20.00 cost 175.00 when all are sold', () => {
  const shop = createPurchasingFixture({ stockMilli: 5000, costCents: 1500 });
  shop.receive(5, 2000);

  expect(shop.getSaleCost(shop.sell(10))).toBe(17_500);
});

test.each([
  ['a stock of -3', { stockMilli: -3000 }],
  ['no earlier cost', { costCents: undefined }],
  ['an untracked product', { tracksStock: false }],
])("the cost is the delivery's with %s", (_name, productOptions) => {
  const shop = createPurchasingFixture(productOptions);
  shop.receive(12, 800);

  expect(shop.getCost().costCents).toBe(800);
});

test('a line without a cost leaves the cost as it is', () => {
  const shop = createPurchasingFixture();
  shop.receiveLines([{ ...shop.buildLine(10), unitCostCents: null }]);

  expect(shop.getCost().costCents).toBe(1000);
});

test('a free delivery lowers the average', () => {
  const shop = createPurchasingFixture();
  shop.receive(10, 0);

  expect(shop.getCost().costCents).toBe(500);
});

test('a long run of deliveries gives the running average', () => {
  const shop = createPurchasingFixture();
  for (const costCents of [2000, 3000, 4000, 5000, 6000]) shop.receive(10, costCents);

  expect(shop.getCost().costCents).toBe(3500);
});

describe('the next order', () => {
  test('takes the last purchase cost, not the average', () => {
    const shop = createPurchasingFixture();
    shop.receive(10, 2000);

    expect(shop.buildLine(1).unitCostCents).toBe(2000);
  });

  test('ignores a free delivery', () => {
    const shop = createPurchasingFixture();
    shop.receive(10, 0);

    expect(shop.buildLine(1).unitCostCents).toBe(1000);
  });

  test('ignores the free goods of a paid delivery', () => {
    const shop = createPurchasingFixture({ otherPresentations: [BOX] });
    shop.receiveLines([shop.buildLine(1, 26_400, { presentationIndex: 1 }), shop.buildLine(6, 0)]);

    expect(shop.buildLine(1).unitCostCents).toBe(1100);
  });

  test('takes a cost that was typed after the delivery', () => {
    const shop = createPurchasingFixture();
    shop.receive(10, 2000);
    const cost = { versionId: randomUUID(), costCents: 1800 };
    shop.store.applyItem('product.update', shop.productId, {
      details: {},
      presentations: {},
      cost,
    });

    expect(shop.buildLine(1).unitCostCents).toBe(1800);
  });
});

describe('two offline phones that each saw 10 at 10.00', () => {
  function receiveOnBoth(firstCostCents, secondCostCents) {
    const shop = createPurchasingFixture();
    const payloads = [firstCostCents, secondCostCents].map((costCents) =>
      buildReceiptPayload(shop.store, [shop.buildLine(10, costCents)]),
    );
    for (const payload of payloads)
      shop.store.applyItem('goodsReceipt.create', randomUUID(), payload);
    return { shop, payloads };
  }

  test.each([
    [2000, 6000, 3000],
    [6000, 2000, 3000],
    [4000, 1000, 2000],
  ])('receive 10 at %d and 10 at %d for an average of %d', (first, second, expectedCents) => {
    expect(receiveOnBoth(first, second).shop.getCost().costCents).toBe(expectedCents);
  });

  test("give the second phone's next sale the average of both deliveries", () => {
    const { shop, payloads } = receiveOnBoth(2000, 6000);
    const costVersionId = payloads[1].costs[shop.productId].versionId;
    const lines = [{ product: { ...shop.getProduct(), costVersionId } }];

    expect(shop.getSaleCost(shop.store.addSale({ shiftId: randomUUID(), lines }))).toBe(3000);
  });
});

describe('a rejected receipt of 10 at 20.00', () => {
  function rejectReceipt() {
    const shop = createPurchasingFixture();
    const payload = buildReceiptPayload(shop.store, [shop.buildLine(10, 2000)]);
    const item = shop.store.buildItem('goodsReceipt.create', randomUUID(), payload);
    shop.store.processItem(item, { rejection: 'item_failed', retainsEffects: true });
    return { shop, item };
  }

  test("leaves the product's cost as it is", () => {
    expect(rejectReceipt().shop.getCost().costCents).toBe(1000);
  });

  test("gives its phone's next sale the average that the phone held", () => {
    const { shop, item } = rejectReceipt();
    const costVersionId = item.payload.costs[shop.productId].versionId;
    const lines = [{ product: { ...shop.getProduct(), costVersionId } }];

    expect(shop.getSaleCost(shop.store.addSale({ shiftId: randomUUID(), lines }))).toBe(1500);
  });

  test('is averaged again when its retry follows another delivery', () => {
    const { shop, item } = rejectReceipt();
    shop.receive(10, 6000);
    shop.store.processItem(shop.store.buildRetry(item));

    expect(shop.getCost().costCents).toBe(3000);
  });
});

test('a delivery that a later count already includes is weighed once', () => {
  const shop = createPurchasingFixture();
  const count = buildCountPayload({ product: shop.getProduct(), quantityMilli: 20_000 });
  shop.store.applyItem('count.create', randomUUID(), count);
  shop.receive(10, 2000, {}, { createdAtMs: Date.now() - 30_000, phoneId: shop.store.addPhone() });

  expect(shop.getCost().costCents).toBe(1500);
});

test('a queued receipt from format 1 sets the cost that its phone showed', () => {
  const shop = createPurchasingFixture();
  const payload = buildReceiptPayload(shop.store, [shop.buildLine(10, 2000)]);
  const item = shop.store.buildItem('goodsReceipt.create', randomUUID(), payload);
  shop.store.processItem({ ...item, schemaVersion: 1 });

  expect(shop.getCost().costCents).toBe(2000);
});

test("a receipt's payment is marked as a supplier payment", () => {
  const shop = createPurchasingFixture();
  shop.receive(1, 1000, { payment: buildDrawerPayment(shop.store.openShift(), 1000) });

  expect(shop.store.getDocuments('cashMovements')).toMatchObject([{ kind: 'supplierPayment' }]);
});

describe('a crate of 18.400 kg for 280.00', () => {
  const createShop = () => createPurchasingFixture({ baseUnit: 'kg', stockMilli: 0 });
  const buildCrate = (shop, quantity = '18.4', cost = '280') =>
    createOrderLineFormSchema(shop.buildLine(1)).parse({
      quantity,
      cost,
      isCostTotal: true,
      expiryDate: null,
    });

  test('totals exactly what was paid', () => {
    expect(calculateOrderTotal([buildCrate(createShop())])).toBe(28_000);
  });

  test('costs 15.22 a kilo', () => {
    const shop = createShop();
    shop.receiveLines([buildCrate(shop)]);

    expect(shop.getCost().costCents).toBe(1522);
  });

  test('adds its weight and total to a second crate', () => {
    const shop = createShop();

    expect(addOrderLine([buildCrate(shop)], buildCrate(shop, '21.6', '360'))).toMatchObject([
      { quantityMilli: 40_000, totalCostCents: 64_000, unitCostCents: 1600 },
    ]);
  });
});
