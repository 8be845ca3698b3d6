import { addOrder, addSupplier, buildPurchaseLine } from '@dev/memory/inventoryFixtures';
import { createBoxFixture } from '@test/boxFixture';

import { buildOrderLine, DAY_MS, getPresentations, replaceOrderLine } from '..';

describe('order lines', () => {
  test('repeat the last box cost when the piece cost was rounded', () => {
    const { store, product, buildBoxes, receive } = createBoxFixture();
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
    const { store, product, buildBoxes } = createBoxFixture();
    const pieces = buildPurchaseLine(store, { product });

    expect(replaceOrderLine([buildBoxes(2), pieces], pieces, buildBoxes(1))).toEqual([
      buildBoxes(3),
    ]);
  });
});

describe('a suggested order', () => {
  test('rounds a low product up to whole boxes', () => {
    expect(createBoxFixture({ lowStockMilli: 20_000 }).suggest()).toMatchObject([
      { presentationKind: 'box', quantityMilli: 2000, unitCostCents: 24_000 },
    ]);
  });

  test('covers a week of recent sales', () => {
    const { store, product, suggest } = createBoxFixture({
      stockMilli: 50_000,
      otherPresentations: [],
    });
    store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 42_000 }] });

    expect(suggest()).toMatchObject([{ quantityMilli: 21_000 - 8000 }]);
  });

  test('averages sales over the days that the phone holds', () => {
    const { store, product, suggest } = createBoxFixture({ otherPresentations: [] });
    store.addSale({ shiftId: store.openShift(), lines: [{ product, quantityMilli: 6000 }] });
    const nowMs = Date.now();

    expect(suggest({ nowMs, historyStartMs: nowMs - 2 * DAY_MS })).toMatchObject([
      { quantityMilli: 21_000 },
    ]);
  });

  test('ignores sales older than two weeks', () => {
    const { store, product, suggest } = createBoxFixture();
    store.addSale(
      { shiftId: store.openShift(), lines: [{ product, quantityMilli: 6000 }] },
      { createdAtMs: Date.now() - 15 * DAY_MS },
    );

    expect(suggest()).toEqual([]);
  });

  test('omits what a sent order already covers', () => {
    const { store, buildBoxes, suggest } = createBoxFixture({ lowStockMilli: 6000 });
    store.applyItem('orderDispatch.create', addOrder(store, { lines: [buildBoxes(1)] }), {});

    expect(suggest()).toEqual([]);
  });

  test('omits the products of another supplier', () => {
    const { store, buildBoxes, receive, suggest } = createBoxFixture({ lowStockMilli: 90_000 });
    receive([buildBoxes(1)], { supplierId: addSupplier(store) });

    expect(suggest({ supplierId: addSupplier(store) })).toEqual([]);
  });
});
