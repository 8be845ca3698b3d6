import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import fc from 'fast-check';

import { createBarcodeGenerator } from './inStoreBarcode';
import { getDeliveryLabelCounts } from './labelSelection';
import { buildLabelSheets, LABELS_PER_SHEET } from './labelSheet';
import { getPhoneLetter } from '../../account/phoneLetter';
import { parseScaleLabel } from '../../checkout/scaleLabel';
import { hasValidCheckDigit, normalizeBarcode } from '../../core/barcode';
import { getDefaultPresentation } from '../productLists';

const SEED = { seed: 16 };
const SCALE_LAYOUT = { prefixLength: 2, valueLength: 5, valueType: 'weight' };

const phoneLetters = fc.nat(26 ** 4).map(getPhoneLetter);
const barcodes = fc
  .tuple(phoneLetters, fc.uuid())
  .map(([letter, productId]) => createBarcodeGenerator(letter, [])(productId));

describe('a generated barcode', () => {
  test('is a valid EAN-13', () => {
    fc.assert(
      fc.property(barcodes, (barcode) => barcode.length === 13 && hasValidCheckDigit(barcode)),
      SEED,
    );
  });

  test('is never read as a scale label', () => {
    fc.assert(
      fc.property(barcodes, (barcode) => parseScaleLabel(barcode, SCALE_LAYOUT) === undefined),
      SEED,
    );
  });

  test('is found from the 12 digits that a camera reports', () => {
    fc.assert(
      fc.property(barcodes, (barcode) => normalizeBarcode(barcode.slice(1)) === barcode),
      SEED,
    );
  });

  test('has a different prefix on each phone from A to ZZ', () => {
    const productId = randomUUID();
    const prefixes = Array.from({ length: 702 }, (_, index) =>
      createBarcodeGenerator(getPhoneLetter(index), [])(productId).slice(0, 5),
    );

    expect(new Set(prefixes).size).toBe(702);
  });

  test('avoids a code that the catalog has', () => {
    const productId = randomUUID();
    const usedBarcode = createBarcodeGenerator('A', [])(productId);

    expect(createBarcodeGenerator('A', [usedBarcode])(productId)).not.toBe(usedBarcode);
  });

  test('is unique among 20,000 of one phone', () => {
    const generateBarcode = createBarcodeGenerator('A', []);
    const generated = Array.from({ length: 20_000 }, (_, index) => generateBarcode(String(index)));

    expect(new Set(generated).size).toBe(20_000);
  });
});

describe('a delivery', () => {
  function countLabels(productOptions, line = { quantityMilli: 6000, factorMilli: 1000 }) {
    const store = new MemoryStore();
    const { id: productId } = store.addProduct(productOptions);
    return getDeliveryLabelCounts([{ ...line, productId }], store).get(productId);
  }

  test.each([
    ['no barcode', {}, 6],
    ['an in-store barcode', { barcodes: ['0400000000015'] }, 6],
    ["its maker's barcode", { barcodes: ['7501000000012'] }, 1],
    ['a price per kilo', { baseUnit: 'kg' }, 1],
  ])('of 6 of a product with %s', (_name, options, expectedCount) => {
    expect(countLabels(options)).toBe(expectedCount);
  });

  test('of boxes takes a label for each piece', () => {
    expect(countLabels({}, { quantityMilli: 2000, factorMilli: 12_000 })).toBe(24);
  });
});

describe('the time of a price change', () => {
  function editPresentation(fields) {
    const store = new MemoryStore();
    const product = store.addProduct({ priceCents: 1000 });
    const presentations = { [getDefaultPresentation(product).id]: fields };
    const createdAtMs = Date.now();
    const edit = { details: {}, presentations, cost: null };
    store.applyItem('product.update', product.id, edit, { createdAtMs });
    return { createdAtMs, product: store.getDocument('products', product.id) };
  }

  test('is that of the edit', () => {
    const { createdAtMs, product } = editPresentation({ priceCents: 1200 });

    expect(product.priceChangedAtMs).toBe(createdAtMs);
  });

  test('is not set by an edit that keeps the price', () => {
    expect(editPresentation({ label: 'Bolsa' }).product.priceChangedAtMs).toBeUndefined();
  });
});

describe('the sheets', () => {
  const label = { title: '<b>Pan</b>', subtitle: '<i>', figure: '$5.00', sections: [] };

  test('hold 30 labels each', () => {
    const { html } = buildLabelSheets(Array(LABELS_PER_SHEET + 1).fill(label));

    expect(html.match(/<section>/g)).toHaveLength(2);
  });

  test('keep names as text', () => {
    expect(buildLabelSheets([label]).html).not.toMatch(/<b>Pan|<i>/);
  });
});
