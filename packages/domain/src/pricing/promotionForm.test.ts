import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPromotionTerms, THREE_FOR_25 } from '@dev/memory/promotions';

import { getPromotionFormValues, promotionFormSchema } from './promotionForm';
import { previewPromotion } from './promotionPreview';
import { listTargetPresentations } from './promotionTargets';

const store = new MemoryStore();
const product = store.addProduct({ name: 'Mazapán', category: 'Dulces', costCents: 600 });

function parseForm({ rule, ...fields }) {
  const values = getPromotionFormValues(buildPromotionTerms({ product }));
  return promotionFormSchema.safeParse({ ...values, ...fields, rule: { ...values.rule, ...rule } });
}

test.each([
  THREE_FOR_25,
  { type: 'tier', minQuantityMilli: 6000, unitPriceCents: 950 },
  { type: 'multiBuy', takeCount: 3, payCount: 2 },
  { type: 'percentage', basisPoints: 1250 },
])('an unedited $type keeps its terms', (rule) => {
  const terms = buildPromotionTerms({ product, rule, endDate: '2027-01-06', weekdays: [2, 4] });
  expect(promotionFormSchema.parse(getPromotionFormValues(terms))).toEqual(terms);
});

test.each([
  [{ target: null }, 'target', 'promotion_target_required'],
  [{ unit: null }, 'target', 'promotion_target_empty'],
  [{ rule: { quantity: '' } }, 'rule.quantity', 'required'],
  [{ rule: { quantity: '2.5' } }, 'rule.quantity', 'promotion_quantity_fractional'],
  [{ rule: { bundlePrice: '0' } }, 'rule.bundlePrice', 'promotion_value_zero'],
  [{ rule: { type: 'multiBuy', payCount: '2' } }, 'rule.payCount', 'pay_count_too_high'],
  [{ rule: { type: 'multiBuy', takeCount: '100' } }, 'rule.takeCount', 'invalid_multi_buy'],
  [
    { rule: { type: 'percentage', percentage: '100' } },
    'rule.percentage',
    'invalid_list_percentage',
  ],
  [{ startDate: '2027-01-02', endDate: '2027-01-01' }, 'endDate', 'promotion_ends_before_start'],
])('%j is refused at %s', (fields, path, message) => {
  expect(parseForm(fields).error.issues).toMatchObject([{ path: path.split('.'), message }]);
});

test('kilos can be fractional', () => {
  const form = { unit: { kind: 'kilo', factorMilli: 1000 }, rule: { quantity: '2.5' } };
  expect(parseForm(form).data.rule.quantityMilli).toBe(2500);
});

test('the preview counts the products that get cheaper, and those that fall below cost', () => {
  store.addProduct({ category: 'Dulces', priceCents: 1200, costCents: 900 });
  store.addProduct({ category: 'Dulces', priceCents: 500 });
  const terms = buildPromotionTerms({ product, target: { type: 'category', category: 'Dulces' } });
  const presentations = listTargetPresentations(terms.target, store.getDocuments('products'));

  expect(previewPromotion(terms, presentations, store)).toMatchObject({
    example: { name: 'Mazapán', subtotalCents: 3000, totalCents: 2500 },
    productCount: 2,
    belowCostCount: 1,
  });
});
