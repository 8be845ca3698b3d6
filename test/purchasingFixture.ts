import { randomUUID } from 'node:crypto';

import {
  calculateExpectedCash,
  getCostVersion,
  getStockQuantity,
  suggestOrderLines,
} from '@marchante/domain';

import { buildPurchaseLine, buildReceiptPayload } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';

/** A store with one product, by default 10 pieces that cost 10.00. Quantities are in units, not thousandths. */
export function createPurchasingFixture(productOptions = {}) {
  const store = new MemoryStore();
  const { id: productId } = store.addProduct(
    { name: 'Leche', priceCents: 1500, costCents: 1000, stockMilli: 10_000, ...productOptions },
    { createdAtMs: Date.now() - 60_000 },
  );
  const getProduct = () => store.getDocument('products', productId);

  const buildLine = (quantity, unitCostCents, { presentationIndex, ...fields } = {}) => ({
    ...buildPurchaseLine(store, {
      product: getProduct(),
      quantityMilli: quantity * 1000,
      presentationIndex,
      unitCostCents,
    }),
    ...fields,
  });

  /** Returns the order id. */
  const receiveLines = (lines, { orderId = randomUUID(), ...fields } = {}, options) =>
    store.applyItem(
      'goodsReceipt.create',
      orderId,
      buildReceiptPayload(store, lines, fields),
      options,
    );

  const getSources = () => ({
    products: store.getDocuments('products'),
    orders: store.getDocuments('purchaseOrders'),
    suppliers: store.getDocuments('suppliers'),
    nowMs: Date.now(),
    historyStartMs: 0,
  });

  return {
    store,
    productId,
    getProduct,
    buildLine,
    receiveLines,
    getSources,
    receive: (quantity, unitCostCents, fields, options) =>
      receiveLines([buildLine(quantity, unitCostCents)], fields, options),
    sell: (quantity, options) =>
      store.addSale(
        {
          shiftId: store.openShift(),
          lines: [{ product: getProduct(), quantityMilli: quantity * 1000 }],
        },
        options,
      ),
    reverse(orderId, refund = null, options) {
      const { receipt } = store.getDocument('purchaseOrders', orderId);
      return store.tryItem('receiptReversal.create', orderId, { receipt, refund }, options);
    },
    suggest: (supplierId = null) =>
      suggestOrderLines({ ...getSources(), supplierId, limit: 10 }, store),
    getOrder: (orderId) => store.getDocument('purchaseOrders', orderId),
    getCost: () => getCostVersion(getProduct(), store),
    getSaleCost: (sale) => store.getDocument('saleCosts', sale.id).lineCostsCents[0],
    getStock: () => getStockQuantity(productId, store) / 1000,
    getCash: (shiftId) => calculateExpectedCash(store.getDocument('shifts', shiftId)),
  };
}

export const buildDrawerPayment = (shiftId, amountCents) => ({
  shiftId,
  amountCents,
  reason: 'Pago a proveedor',
  movementId: randomUUID(),
});
