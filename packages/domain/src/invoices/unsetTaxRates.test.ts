import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { buildGlobalConcepts } from './concepts';
import {
  buildTaxRateAnswers,
  buildTaxRateQuestions,
  groupTaxRateQuestions,
} from './taxRateQuestions';
import { applyTaxRates, createTaxRateLookup, listUnratedItems } from './unsetTaxRates';

let store, shiftId;

beforeEach(() => {
  store = new MemoryStore();
  shiftId = store.openShift();
});

const addUnratedProduct = (fields = {}) => store.addProduct({ taxRate: null, ...fields });

const sellProducts = (...products) =>
  store.addSale({ shiftId, lines: products.map((product) => ({ product })) });

function sellBareAmounts(...pricesCents) {
  const sale = sellProducts(
    ...pricesCents.map((priceCents) => addUnratedProduct({ name: 'Varios', priceCents })),
  );
  return { ...sale, lines: sale.lines.map((line) => ({ ...line, productId: null })) };
}

function getAppliedRates(sale, unlistedTaxRates = []) {
  const [ratedSale] = applyTaxRates([sale], createTaxRateLookup(unlistedTaxRates, store));
  return ratedSale.lines.map((line) => line.taxRate);
}

const buildQuestions = (sale, earlierRates = []) =>
  buildTaxRateQuestions(
    listUnratedItems([sale], 'named'),
    store.getDocuments('products'),
    earlierRates,
  );

test('no concept is built from an unset rate', () => {
  expect(() => buildGlobalConcepts([sellProducts(addUnratedProduct())])).toThrow(
    'tax_rate_missing',
  );
});

describe('a line', () => {
  test.each([
    [null, 'iva16'],
    ['iva0', 'iva0'],
  ])('sold at rate %s is invoiced at %s once its product has 16%%', (taxRate, expected) => {
    const product = store.addProduct({ taxRate });
    const sale = sellProducts(product);
    store.setDocument('products', product.id, { taxRate: 'iva16' });

    expect(getAppliedRates(sale)).toEqual([expected]);
  });

  test("of a product never takes the invoice's rate for that name", () => {
    const rates = [{ name: 'Pan', unitPriceCents: null, taxRate: 'iva0' }];

    expect(getAppliedRates(sellProducts(addUnratedProduct({ name: 'Pan' })), rates)).toEqual([
      null,
    ]);
  });

  test("whose product is missing takes the invoice's rate", () => {
    const sale = sellBareAmounts(2000);
    const lines = [{ ...sale.lines[0], productId: 'missing' }];
    const rates = [{ name: 'Varios', unitPriceCents: null, taxRate: 'iva16' }];

    expect(getAppliedRates({ ...sale, lines }, rates)).toEqual(['iva16']);
  });

  test('of a bare amount takes the rate chosen for its price', () => {
    const rates = [{ name: 'Varios', unitPriceCents: 2000, taxRate: 'iva16' }];

    expect(getAppliedRates(sellBareAmounts(2000, 3000), rates)).toEqual(['iva16', null]);
  });

  test('that is free needs no rate', () => {
    const sale = sellProducts(store.addProduct(), addUnratedProduct({ priceCents: 0 }));

    expect(listUnratedItems([sale], 'named')).toEqual([]);
  });
});

test.each([
  ['named', [2000, 3000]],
  ['global', [null]],
])('a %s invoice lists bare amounts with the prices %j', (kind, expected) => {
  const items = listUnratedItems([sellBareAmounts(2000, 3000, 2000)], kind);

  expect(items.map((item) => item.unitPriceCents)).toEqual(expected);
});

describe('the questions', () => {
  test('leave out products that were not sold', () => {
    addUnratedProduct({ name: 'Leche' });

    expect(buildQuestions(sellProducts(addUnratedProduct({ name: 'Pan' })))).toMatchObject([
      { name: 'Pan' },
    ]);
  });

  test('are grouped by category and suggestion, with those that have none first', () => {
    const products = [
      { name: 'Paleta', category: 'Dulces' },
      { name: 'Chicles', category: 'Dulces' },
      { name: 'Mazapán', category: 'Dulces' },
      { name: 'Surtido', category: 'Temporada' },
    ].map(addUnratedProduct);

    const groups = groupTaxRateQuestions(buildQuestions(sellProducts(...products)));

    expect(groups.map(({ questions }) => questions.map(({ name }) => name))).toEqual([
      ['Surtido'],
      ['Mazapán', 'Paleta'],
      ['Chicles'],
    ]);
  });

  test("suggest an earlier invoice's rate for an unlisted item", () => {
    const earlierRates = [{ name: 'Varios', unitPriceCents: null, taxRate: 'iva8' }];

    expect(buildQuestions(sellBareAmounts(2000), earlierRates)).toMatchObject([
      { suggestion: 'iva8' },
    ]);
  });
});

describe('an answer', () => {
  test("about a model sets all its variants' rate", () => {
    const groupId = randomUUID();
    const variants = ['24', '25'].map((size) =>
      addUnratedProduct({ variant: { groupId, groupName: 'Tenis', size, color: '' } }),
    );
    const [question] = buildQuestions(sellProducts(variants[0]));

    expect(buildTaxRateAnswers([[question, 'iva16']]).productChanges).toMatchObject(
      variants.map(({ id }) => ({ productId: id, details: { taxRate: 'iva16' } })),
    );
  });

  test('about an unlisted item stays with the invoice', () => {
    const [question] = buildQuestions(sellBareAmounts(2000));

    expect(buildTaxRateAnswers([[question, 'iva16']])).toEqual({
      productChanges: [],
      unlistedTaxRates: [{ name: 'Varios', unitPriceCents: 2000, taxRate: 'iva16' }],
    });
  });

  test('past the limit of unlisted items is refused', () => {
    const [question] = buildQuestions(sellBareAmounts(2000));

    expect(() => buildTaxRateAnswers(Array(1001).fill([question, 'iva16']))).toThrow(
      'too_many_unlisted_items',
    );
  });
});
