import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { buildGlobalConcepts, buildNamedConcepts, calculateInvoiceTotals } from './concepts';

function sellLines(lines) {
  const store = new MemoryStore();
  const shiftId = store.openShift();
  const sale = store.addSale({
    shiftId,
    lines: lines.map(({ product, ...line }) => ({ ...line, product: store.addProduct(product) })),
  });
  const buildConcepts = (options = {}) =>
    buildNamedConcepts([store.requireDocument('sales', sale.id)], options, store);
  return { store, shiftId, sale, buildConcepts };
}

const buildConcept = (line, options) => sellLines([line]).buildConcepts(options)[0];
const buildTax = (tax, rateBasisPoints, baseCents, amountCents) => ({
  tax,
  rateBasisPoints,
  baseCents,
  amountCents,
});

test.each([
  ['iva16', 1200, buildTax('iva', 1600, 1034, 166)],
  ['iva8', 2500, buildTax('iva', 800, 2315, 185)],
  ['iva0', 2250, buildTax('iva', 0, 2250, 0)],
  ['exempt', 1500, buildTax('iva', null, 1500, 0)],
])('extracts %s from a price of %i centavos', (taxRate, priceCents, expectedTax) => {
  expect(buildConcept({ product: { taxRate, priceCents } }).transfers).toEqual([expectedTax]);
});

test('states a discount before tax', () => {
  const line = { product: { taxRate: 'iva16', priceCents: 11_600 }, discountCents: 1160 };

  expect(buildConcept(line)).toMatchObject({
    amountCents: 10_000,
    discountCents: 1000,
    transfers: [buildTax('iva', 1600, 9000, 1440)],
  });
});

describe('IEPS', () => {
  const beer = { product: { taxRate: 'iva16', iepsBasisPoints: 2650, priceCents: 14_674 } };
  const itemizedTaxes = [buildTax('iva', 1600, 12_650, 2024), buildTax('ieps', 2650, 10_000, 2650)];

  test('stays inside the price of a named invoice', () => {
    expect(buildConcept(beer).transfers).toEqual([buildTax('iva', 1600, 12_650, 2024)]);
  });

  test('is itemized on request, and IVA is charged on top of it', () => {
    expect(buildConcept(beer, { itemizesIeps: true }).transfers).toEqual(itemizedTaxes);
  });

  test('is always itemized in a global invoice', () => {
    expect(buildGlobalConcepts([sellLines([beer]).sale])[0].transfers).toEqual(itemizedTaxes);
  });
});

test('the ISR withholding lowers the total by 1.25% of the net value', () => {
  const { buildConcepts } = sellLines([{ product: { taxRate: 'iva16', priceCents: 116_000 } }]);

  expect(calculateInvoiceTotals(buildConcepts({ withholdsIsr: true })).totalCents).toBe(114_750);
});

test('leaves a free line out', () => {
  const { buildConcepts } = sellLines([
    { product: { name: 'Bolillo' } },
    { product: { name: 'Bolsa', priceCents: 0 } },
  ]);

  expect(buildConcepts().map((concept) => concept.description)).toEqual(['Bolillo']);
});

test('invoices only what a return left', () => {
  const { store, shiftId, sale, buildConcepts } = sellLines([
    { product: { priceCents: 1000 }, quantityMilli: 3000 },
  ]);
  store.applyItem('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId,
    lines: [{ lineIndex: 0, quantityMilli: 1000, refundCents: 1000 }],
    refunds: { cash: 1000 },
  });

  expect(buildConcepts()).toMatchObject([{ quantityMilli: 2000, amountCents: 2000 }]);
});

test('uses the default SAT keys for a product without its own', () => {
  expect(buildConcept({ product: {} })).toMatchObject({ productKey: '01010101', unitKey: 'H87' });
});

test("uses a product's own SAT keys", () => {
  const product = { satProductKey: '53111600', satUnitKey: 'PR' };

  expect(buildConcept({ product })).toMatchObject({ productKey: '53111600', unitKey: 'PR' });
});

test('counts a half kilo as 0.5 KGM', () => {
  const otherPresentations = [{ kind: 'halfKilo', factorMilli: 500, priceCents: 1600 }];
  const line = { product: { baseUnit: 'kg', otherPresentations }, presentationIndex: 1 };

  expect(buildConcept(line)).toMatchObject({ quantityMilli: 500, unitKey: 'KGM' });
});

test.each([
  ['m', 'MTR'],
  ['l', 'LTR'],
])('counts a product in %s as %s', (baseUnit, unitKey) => {
  const line = { product: { baseUnit }, quantityMilli: 2500 };

  expect(buildConcept(line)).toMatchObject({ quantityMilli: 2500, unitKey });
});

test('counts a box as one XBX', () => {
  const otherPresentations = [{ kind: 'box', factorMilli: 24_000, priceCents: 9600 }];
  const line = {
    product: { name: 'Agua', satUnitKey: 'H87', otherPresentations },
    presentationIndex: 1,
  };

  expect(buildConcept(line)).toMatchObject({
    quantityMilli: 1000,
    unitKey: 'XBX',
    description: 'Agua (Caja)',
  });
});
