import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  calculateVarianceValues,
  createAdjustmentFormSchema,
  getPackageEquivalent,
  getStockStatus,
  summarizeInventory,
} from '..';

function adjustStock(fields, role = 'stock') {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 12_000 });
  const rejection = store.tryItem(
    'stockAdjustment.create',
    randomUUID(),
    { productId: product.id, deltaMilli: -3000, reason: 'waste', note: '', ...fields },
    { authorId: store.addMember(role) },
  );
  return { rejection, stockMilli: store.getDocument('stock', product.id).quantityMilli };
}

describe('an adjustment', () => {
  test('subtracts a loss', () => {
    expect(adjustStock({}).stockMilli).toBe(9000);
  });

  test('adds a correction', () => {
    expect(adjustStock({ reason: 'correction', deltaMilli: 3000 }).stockMilli).toBe(15_000);
  });

  test.each([
    ['no reason', { reason: undefined }],
    ['a loss that adds stock', { deltaMilli: 3000 }],
    ['a zero quantity', { deltaMilli: 0 }],
  ])('is rejected with %s', (_description, fields) => {
    expect(adjustStock(fields).rejection).toBe('invalid_item');
  });

  test('is rejected from a cashier', () => {
    expect(adjustStock({}, 'cashier').rejection).toBe('permission_denied');
  });
});

describe('the adjustment form', () => {
  const values = { reason: 'waste', isIncrease: false, quantity: '0,750', note: '' };

  test('accepts kilograms with a decimal comma', () => {
    expect(createAdjustmentFormSchema('kg').parse(values).deltaMilli).toBe(-750);
  });

  test('refuses a fraction of a piece', () => {
    const { error } = createAdjustmentFormSchema('piece').safeParse(values);

    expect(error.issues[0].message).toBe('quantity_not_whole');
  });

  test('subtracts a loss even when the increase option was left on', () => {
    const adjustment = createAdjustmentFormSchema('kg').parse({ ...values, isIncrease: true });

    expect(adjustment.deltaMilli).toBe(-750);
  });
});

describe('the package equivalent', () => {
  const product = new MemoryStore().addProduct({
    otherPresentations: [
      { kind: 'other', factorMilli: 6000, priceCents: 1 },
      { kind: 'box', factorMilli: 24_000, priceCents: 1 },
    ],
  });

  test.each([
    [54_000, 'box', 2, 6000],
    [13_000, 'other', 2, 1000],
  ])('of %i uses the largest package that fits', (milli, kind, packageCount, remainderMilli) => {
    expect(getPackageEquivalent(product, milli)).toMatchObject({
      presentation: { kind },
      packageCount,
      remainderMilli,
    });
  });

  test.each([5000, 0, -48_000])('of %i is undefined', (milli) => {
    expect(getPackageEquivalent(product, milli)).toBeUndefined();
  });
});

test('the stock value omits negative stock and products without a cost', () => {
  const store = new MemoryStore();
  const products = [
    store.addProduct({ baseUnit: 'kg', stockMilli: 350, costCents: 2290 }),
    store.addProduct({ stockMilli: -5000, costCents: 1000 }),
    store.addProduct({ stockMilli: 4000 }),
  ];

  expect(summarizeInventory(products, (product) => getStockStatus(product, store))).toMatchObject({
    valueCents: 802,
    missingCostCount: 1,
  });
});

test.each([
  ['null when the only product has no cost', { stockMilli: 4000 }, null],
  ['null when the only product has no stock figure', { stockMilli: null }, null],
  ['0 when the only product is sold out', { stockMilli: 0 }, 0],
])('the stock value is %s', (_, fields, expected) => {
  const store = new MemoryStore();
  const products = [store.addProduct(fields)];

  const summary = summarizeInventory(products, (product) => getStockStatus(product, store));

  expect(summary.valueCents).toBe(expected);
});

test('a surplus does not hide a shortage in the value of a count', () => {
  const store = new MemoryStore();
  const lines = [-2000, 1000].map((deltaMilli) => ({
    productId: store.addProduct({ costCents: 1500 }).id,
    deltaMilli,
  }));

  expect(calculateVarianceValues(lines, store)).toEqual({
    shortageCents: 3000,
    surplusCents: 1500,
    missingCostCount: 0,
  });
});

test('the value of a count reports its products without a cost', () => {
  const store = new MemoryStore();
  const lines = [{ productId: store.addProduct().id, deltaMilli: -2000 }];

  expect(calculateVarianceValues(lines, store).missingCostCount).toBe(1);
});
