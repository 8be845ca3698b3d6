import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addPromotion, buildPromotionTerms, removePromotion } from '@dev/memory/promotions';

import { findFeaturedPromotion, getPromotionLabelValues } from './featuredPromotion';
import { createPromotionLookup } from './promotionLookup';
import { getPresentations } from '../shapes/product';

const TUESDAY = '2026-03-10';
const TEN_PERCENT = { type: 'percentage', basisPoints: 1000 };
const variant = { groupId: randomUUID(), groupName: 'Playera', size: 'M', color: 'Rojo' };
let store, product;

function findPromotions({ presentationIndex = 0 } = {}) {
  const lookup = createPromotionLookup(store.getDocuments('promotions'), () => TUESDAY);
  return lookup(product, getPresentations(product)[presentationIndex]);
}

beforeEach(() => {
  store = new MemoryStore();
  product = store.addProduct({
    category: 'Ropa',
    variant,
    otherPresentations: [{ kind: 'box', factorMilli: 6000, priceCents: 5500 }],
  });
});

test.each([
  ['its model', { target: { type: 'model', groupId: variant.groupId } }, 1],
  ['another model', { target: { type: 'model', groupId: randomUUID() } }, 0],
  ['its category', { target: { type: 'category', category: 'Ropa' } }, 1],
  ['another category', { target: { type: 'category', category: 'Calzado' } }, 0],
  ['today alone', { startDate: TUESDAY, endDate: TUESDAY }, 1],
  ['tomorrow on', { startDate: '2026-03-11' }, 0],
  ['until yesterday', { endDate: '2026-03-09' }, 0],
  ['Tuesdays', { weekdays: [2] }, 1],
  ['weekends', { weekdays: [0, 6] }, 0],
])('a promotion for %s', (_name, terms, expectedCount) => {
  addPromotion(store, { product, ...terms });
  expect(findPromotions()).toHaveLength(expectedCount);
});

test('a bundle of pieces does not cover a box, and a percentage does', () => {
  addPromotion(store, { product });
  const percentage = addPromotion(store, { product, rule: TEN_PERCENT });
  expect(findPromotions({ presentationIndex: 1 })).toEqual([percentage]);
});

test.each(['isOpenPrice', 'isBillPayment'])('a product with %s has no promotion', (field) => {
  product = store.addProduct({ [field]: true });
  addPromotion(store, { product });
  expect(findPromotions()).toEqual([]);
});

test('a removed promotion is not found', () => {
  removePromotion(store, addPromotion(store, { product }).id);
  expect(findPromotions()).toEqual([]);
});

test('adding a removed id restores its own terms', () => {
  const promotion = addPromotion(store, { product });
  removePromotion(store, promotion.id);
  const terms = buildPromotionTerms({ product, rule: TEN_PERCENT });
  const additions = [{ id: promotion.id, terms }];
  store.applyItem('promotionBatch.create', randomUUID(), { additions, removedIds: [] });

  expect(findPromotions()).toEqual([promotion]);
});

test('the featured promotion has the lowest unit price', () => {
  const bundle = addPromotion(store, { product });
  addPromotion(store, { product, rule: TEN_PERCENT });
  expect(findFeaturedPromotion(findPromotions(), 1000)).toEqual(bundle);
});

test('a promotion that saves nothing is not featured', () => {
  expect(findFeaturedPromotion([addPromotion(store, { product })], 800)).toBeUndefined();
});

test("a label's quantity has the unit of a measured product", () => {
  const rule = { type: 'bundle', quantityMilli: 1500, priceCents: 5000 };
  expect(getPromotionLabelValues(rule, 'kilo')).toEqual({ quantity: '1.5\u00A0kg', offer: '$50' });
});
