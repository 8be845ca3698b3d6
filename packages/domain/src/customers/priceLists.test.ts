import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  applyPercentage,
  buildPercentageEdits,
  buildRemovalEdits,
  percentageTextSchema,
} from './listPricing';
import { MAX_LIST_PRICE_EDIT_COUNT } from './priceListItems';
import { getUnitPrice } from './unitPrice';
import { MAX_PRICE_CENTS } from '../core/units';
import { MAX_UPLOAD_BYTE_COUNT } from '../documents/upload';
import { PROFILE_ID } from '../shapes/account';
import { getPresentations, MAX_PRESENTATION_COUNT } from '../shapes/product';

function createWholesaleList() {
  const store = new MemoryStore();
  const product = store.addProduct({
    priceCents: 1900,
    otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 40_000 }],
  });
  const priceListId = store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  const customerId = store.addCustomer();
  store.applyItem('customerPriceList.update', customerId, { priceListId });
  const applyEdits = (edits) => store.applyItem('listPrices.update', priceListId, { edits });
  applyEdits(buildPercentageEdits([product], -1000));
  const getPrices = () =>
    getPresentations(product).map((presentation) =>
      getUnitPrice({ productId: product.id, presentation, customerId }, store),
    );
  return { store, product, customerId, priceListId, applyEdits, getPrices };
}

test('a percentage prices every presentation', () => {
  expect(createWholesaleList().getPrices()).toEqual([1710, 36_000]);
});

test('a second percentage replaces the first', () => {
  const { product, applyEdits, getPrices } = createWholesaleList();
  applyEdits(buildPercentageEdits([product], -500));

  expect(getPrices()).toEqual([1805, 38_000]);
});

test("removing one presentation's list price keeps the other", () => {
  const { product, applyEdits, getPrices } = createWholesaleList();
  applyEdits([{ productId: product.id, pricesCents: { [getPresentations(product)[0].id]: null } }]);

  expect(getPrices()).toEqual([1900, 36_000]);
});

test("removing a product's last list price deletes its document", () => {
  const { store, applyEdits } = createWholesaleList();
  applyEdits(buildRemovalEdits(store.getDocuments('listPrices')));

  expect(store.getDocuments('listPrices')).toEqual([]);
});

test('list prices stop applying after a downgrade', () => {
  const { store, getPrices } = createWholesaleList();
  store.setDocument('profile', PROFILE_ID, { plan: 'basic' });

  expect(getPrices()).toEqual([1900, 40_000]);
});

test("a sale at the customer's list price raises no flag", () => {
  const { store, product, customerId } = createWholesaleList();
  store.addSale({
    shiftId: store.openShift(),
    customerId,
    lines: [{ product, unitPriceCents: 1710 }],
  });

  expect(store.getDocuments('reviewFlags')).toEqual([]);
});

test('the customers of a deleted list pay the regular prices', () => {
  const { store, priceListId, getPrices } = createWholesaleList();
  store.applyItem('priceList.delete', priceListId, {});

  expect(getPrices()).toEqual([1900, 40_000]);
});

test('the largest batch of edits fits in an upload', () => {
  const pricesCents = Object.fromEntries(
    Array.from({ length: MAX_PRESENTATION_COUNT }, () => [randomUUID(), MAX_PRICE_CENTS]),
  );
  const edits = Array(MAX_LIST_PRICE_EDIT_COUNT).fill({ productId: randomUUID(), pricesCents });

  expect(JSON.stringify(edits).length).toBeLessThan(MAX_UPLOAD_BYTE_COUNT - 1000);
});

test('a percentage rounds half a centavo up', () => {
  expect(applyPercentage(2290, -500)).toBe(2176);
});

test.each([
  ['10', 1000],
  ['7.5', 750],
  ['7,5 %', 750],
  ['0', undefined],
  ['100', undefined],
  ['-5', undefined],
  ['diez', undefined],
])('the percentage %j parses to %s basis points', (text, expectedBasisPoints) => {
  expect(percentageTextSchema.safeParse(text).data).toBe(expectedBasisPoints);
});
