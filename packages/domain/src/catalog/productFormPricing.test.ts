import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { createProductFormSchema } from './productForm';
import { buildProductFormChanges } from './productFormChanges';
import { buildProductFormValues } from './productFormValues';

const schema = createProductFormSchema({
  findBarcodeOwner: () => undefined,
  findScaleCodeOwner: () => undefined,
});

/** The changed details that saving `fields` over a product gives, or undefined when nothing changes. */
function editProduct(options, fields) {
  const product = new MemoryStore().addProduct(options);
  const context = { edited: { product, costCents: null }, variants: [] };
  const form = schema.parse({ ...buildProductFormValues(context, {}), ...fields });
  return buildProductFormChanges(form, context, randomUUID)[0]?.details;
}

test('a typed deposit is saved', () => {
  expect(editProduct({}, { deposit: '10' })).toEqual({ depositCents: 1000 });
});

test.each(['', '0'])('a deposit of "%s" removes it', (deposit) => {
  expect(editProduct({ depositCents: 1000 }, { deposit })).toEqual({ depositCents: null });
});

test('a product sold by the kilo takes no deposit', () => {
  expect(editProduct({ baseUnit: 'kg' }, { deposit: '10' })).toBeUndefined();
});

test('an open-price product that becomes a top-up loses its stock and open price', () => {
  expect(editProduct({ isOpenPrice: true }, { isBillPayment: true })).toEqual({
    isBillPayment: true,
    isOpenPrice: false,
    tracksStock: false,
  });
});
