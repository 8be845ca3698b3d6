import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  buildStarterChanges,
  listStarterProducts,
  starterFormSchema,
  TRADES,
} from './starterProducts';
import { getProductPictogram } from '../pictograms';
import { splitIntoBatches } from '../productChanges';

const buildChanges = (product) =>
  buildStarterChanges(product, { priceCents: 2800, unitLabel: 'Unidad' }, randomUUID);
const findStarter = (name) =>
  listStarterProducts(TRADES, 'es').find((product) => product.name === name);

test.each(['es', 'en'])('no name repeats in %s', (language) => {
  const names = listStarterProducts(TRADES, language).map(({ name }) => name);

  expect(new Set(names).size).toBe(names.length);
});

test('both languages show the same pictograms', () => {
  const listPictograms = (language) =>
    listStarterProducts(TRADES, language).map(getProductPictogram);

  expect(listPictograms('en')).toEqual(listPictograms('es'));
});

test('the server accepts every starter product on the Free plan', () => {
  const store = new MemoryStore({ plan: 'free' });
  const allChanges = listStarterProducts(TRADES, 'es').flatMap(buildChanges);

  for (const changes of splitIntoBatches(allChanges))
    store.applyItem('productBatch.create', randomUUID(), { changes });

  expect(store.getDocuments('products')).toHaveLength(allChanges.length);
});

test('a starter product has no stock or cost yet', () => {
  expect(buildChanges(findStarter('Jitomate'))).toMatchObject([
    { startingStockMilli: null, cost: null, details: { baseUnit: 'kg', taxRate: 'iva0' } },
  ]);
});

test('a garment is a model with one variant for each size', () => {
  const variants = buildChanges(findStarter('Playera')).map(({ details }) => details.variant);

  expect(variants).toMatchObject(
    ['CH', 'M', 'G', 'XG'].map((size) => ({ size, groupId: variants[0].groupId })),
  );
});

test.each([
  [{ isTicked: true, price: '$28.5' }, 2850],
  [{ isTicked: false, price: 'abc' }, null],
  [{ isTicked: true, price: '' }, undefined],
  [{ isTicked: true, price: '0' }, undefined],
])('the row %j gives the price %s', (row, expected) => {
  expect(starterFormSchema.safeParse({ rows: [row] }).data?.rows[0].price).toBe(expected);
});
