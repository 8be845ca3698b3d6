import { buildSampleItem, ITEM_SAMPLES } from '@test/itemSamples';

import { summarizeItem } from './itemSummary';

test.each([
  ['sale.create', { receiptNumber: 'Z-0001', name: 'Leche', amountCents: 3000 }],
  ['saleReturn.create', { receiptNumber: 'Z-0001', name: 'Leche', amountCents: 1000 }],
  ['saleVoid.create', { receiptNumber: 'Z-0001', amountCents: 2500 }],
  ['customerPaymentVoid.create', { name: 'Fonda del Mercado', amountCents: 5000 }],
  ['product.update', { name: 'Leche', amountCents: 1200 }],
  ['productBatch.create', { name: 'Bolillo', otherNameCount: 1 }],
  ['goodsReceipt.create', { name: 'Leche', amountCents: 700 }],
  ['listPrices.update', { name: 'Mayoreo' }],
])('%s is summarized as %j', (type, expected) => {
  const { store, item } = buildSampleItem(type);

  expect(summarizeItem(item, store)).toMatchObject(expected);
});

test.each(Object.keys(ITEM_SAMPLES))('a malformed %s has an empty summary', (type) => {
  const { store, item } = buildSampleItem(type);

  expect(summarizeItem({ ...item, schemaVersion: 1, payload: null }, store)).toEqual({});
});
