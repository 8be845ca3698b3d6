import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildProductPayload } from '@dev/memory/payloads';

import { calculateMargin, repricePresentations } from './pricing';
import { splitIntoBatches } from './productChanges';
import { MAX_BATCH_PRODUCT_COUNT } from './productItems';
import { sortByName, sortFirstByName } from './productLists';
import { addVariantOptions, sortSizes } from './variants';
import { MAX_UPLOAD_BYTE_COUNT } from '../documents/upload';

const buildCreate = (options) => ({
  op: 'create',
  productId: randomUUID(),
  ...buildProductPayload(options),
});

describe('productBatch.create', () => {
  const tryBatch = (store, changes, options) =>
    store.tryItem('productBatch.create', randomUUID(), { changes }, options);

  test('records one stock movement for all its products', () => {
    const store = new MemoryStore();

    tryBatch(store, [buildCreate({ stockMilli: 1000 }), buildCreate({ stockMilli: 2000 })]);

    expect(store.getDocuments('stockMovements').map(({ lines }) => lines.length)).toEqual([2]);
  });

  test('rejects a product that already exists', () => {
    const store = new MemoryStore();
    const change = buildCreate({ stockMilli: 1000 });
    tryBatch(store, [change]);

    expect(tryBatch(store, [change])).toBe('duplicate_id');
  });

  test('rejects a product that it lists twice', () => {
    const change = buildCreate({ stockMilli: 1000 });

    expect(tryBatch(new MemoryStore(), [change, change])).toBe('invalid_item');
  });

  test('rejects a cost from a member without viewCost', () => {
    const store = new MemoryStore();
    const authorId = store.addMember('cashier', { permissions: ['editCatalog'] });

    expect(tryBatch(store, [buildCreate({ costCents: 500 })], { authorId })).toBe(
      'permission_denied',
    );
  });
});

describe('splitIntoBatches', () => {
  test('limits the products of a batch', () => {
    const changes = Array.from({ length: MAX_BATCH_PRODUCT_COUNT + 1 }, () => buildCreate());

    expect([...splitIntoBatches(changes)].map((batch) => batch.length)).toEqual([
      MAX_BATCH_PRODUCT_COUNT,
      1,
    ]);
  });

  test('limits the bytes of a batch', () => {
    const barcodes = Array(20).fill('Ñ'.repeat(64));
    const changes = Array.from({ length: MAX_BATCH_PRODUCT_COUNT }, () =>
      buildCreate({ barcodes }),
    );

    const byteCounts = [...splitIntoBatches(changes)].map((batch) =>
      Buffer.byteLength(JSON.stringify(batch)),
    );

    expect(Math.max(...byteCounts)).toBeLessThan(MAX_UPLOAD_BYTE_COUNT);
  });
});

test('the margin of a box uses the cost of its pieces', () => {
  expect(calculateMargin({ priceCents: 30_000, factorMilli: 24_000, costCents: 1000 })).toEqual({
    profitCents: 6000,
    percent: 20,
  });
});

test('repricing moves a proportional presentation and keeps one with its own price', () => {
  const { details } = buildProductPayload({
    baseUnit: 'kg',
    priceCents: 3000,
    otherPresentations: [
      { kind: 'halfKilo', factorMilli: 500, priceCents: 1500 },
      { kind: 'box', factorMilli: 12_000, priceCents: 32_000 },
    ],
  });

  const presentations = Object.values(repricePresentations(details, 3450));

  expect(presentations.map(({ priceCents }) => priceCents)).toEqual([3450, 1725, 32_000]);
});

test('names sort without regard to accents, with numbers by value', () => {
  const products = ['Zanahoria', 'Ábaco 10', 'abaco 9'].map((name) => ({ name }));

  expect(sortByName(products).map(({ name }) => name)).toEqual([
    'abaco 9',
    'Ábaco 10',
    'Zanahoria',
  ]);
});

test('letter sizes sort from the smallest', () => {
  expect(sortSizes(['XG', 'G', 'CH', 'M'])).toEqual(['CH', 'M', 'G', 'XG']);
});

test('typed options are split at commas and not repeated', () => {
  expect(addVariantOptions(['Café'], 'cafe, Negro,, ')).toEqual(['Café', 'Negro']);
});

test.each([
  [1, ['9 Lunas', '10 Soles']],
  [3, ['9 Lunas', '10 Soles', 'aceite', 'Ámbar', 'Arroz']],
  [99, ['9 Lunas', '10 Soles', 'aceite', 'Ámbar', 'Arroz', 'Sal']],
])('the first %i names are sorted with the rest of their initial', (minCount, expectedNames) => {
  const products = ['Sal', 'Arroz', '10 Soles', 'Ámbar', 'aceite', '9 Lunas'].map((name) => ({
    name,
  }));
  expect(sortFirstByName(products, minCount).map(({ name }) => name)).toEqual(expectedNames);
});
