import { randomUUID } from 'node:crypto';

import { getBaseUnitCost, suggestOrderLines } from '@marchante/domain';

import { buildPurchaseLine, buildReceiptPayload } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

const BOX = { kind: 'box', factorMilli: 24_000, priceCents: 30_000 };

/** A store with one product that is bought in boxes of 24. */
export function createBoxFixture(productOptions = {}) {
  const store = new MemoryStore();
  const product = store.addProduct({
    costCents: 1000,
    stockMilli: 6000,
    otherPresentations: [BOX],
    ...productOptions,
  });
  const buildBoxes = (boxCount, unitCostCents) =>
    buildPurchaseLine(store, {
      product,
      presentationIndex: 1,
      quantityMilli: boxCount * 1000,
      unitCostCents,
    });
  return {
    store,
    product,
    buildBoxes,
    receive: (lines, { orderId = randomUUID(), authorId, ...fields } = {}) =>
      store.tryItem('goodsReceipt.create', orderId, buildReceiptPayload(store, lines, fields), {
        authorId,
      }),
    getCost: () => getBaseUnitCost(store.getDocument('products', product.id), store),
    suggest: (fields = {}) =>
      suggestOrderLines(
        {
          products: store.getDocuments('products'),
          orders: store.getDocuments('purchaseOrders'),
          supplierId: null,
          nowMs: Date.now(),
          historyStartMs: 0,
          limit: 10,
          ...fields,
        },
        store,
      ),
  };
}
