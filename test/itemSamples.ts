import { randomUUID } from 'node:crypto';

import { getPresentations } from '@marchante/domain';

import { addApprovedCharge } from '@dev/memory/charges';
import {
  addFloorPlan,
  addOrder,
  addSupplier,
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { addLayaway, buildLayawayPayload } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment, buildProductPayload, buildSalePayload } from '@dev/memory/payloads';
import { addPromotion, buildPromotionTerms } from '@dev/memory/promotions';
import {
  addReturn,
  buildExchangePayload,
  buildReturnPayload,
  buildVoidPayload,
} from '@dev/memory/reversals';
import { addInvoice, buildInvoiceDetails, markStamped, setTestIssuer } from '@dev/sat/testInvoices';

const GLOBAL_INVOICE_PERIOD = { periodicity: 'monthly', date: '2025-01-01' };
const NEW_EXPENSE = { businessDate: '2025-01-01', category: 'rent', amountCents: 9000, note: '' };
const NEW_PRODUCT = { name: 'Bolillo', costCents: 200, stockMilli: 40_000 };

/** A store with an open shift, a product and a customer who owes 300.00. */
function createSampleShop() {
  const store = new MemoryStore();
  setTestIssuer(store);
  const shiftId = store.openShift(50_000);
  const product = store.addProduct(
    { name: 'Leche', priceCents: 1001, costCents: 601, stockMilli: 20_000 },
    { createdAtMs: Date.now() - 1000 },
  );
  const customerId = store.addCustomer({ balanceCents: 30_000, creditLimitCents: 100_000 });
  return { store, shiftId, product, customerId };
}

const buildSplitSale = ({ shiftId, product, customerId }) => ({
  shiftId,
  customerId,
  lines: [{ product, quantityMilli: 3000, discountCents: 3 }],
  payments: [buildPayment('cash', 2500), buildPayment('credit', 500)],
});
const addCashSale = ({ store, shiftId, product }) =>
  store.addSale({ shiftId, lines: [{ product }] });
const addSampleLayaway = (shop, paidCents = 1000) =>
  addLayaway(shop.store, { ...buildSplitSale(shop), payments: [buildPayment('cash', paidCents)] });
const addPriceList = ({ store }) =>
  store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
const buildLines = ({ store, product }, fields = {}) => [
  { ...buildPurchaseLine(store, { product, unitCostCents: 700 }), ...fields },
];
const buildReceiptPayment = ({ shiftId }) => ({
  shiftId,
  amountCents: 700,
  reason: 'Pago',
  movementId: randomUUID(),
});
const addReceipt = (shop, fields) =>
  shop.store.applyItem(
    'goodsReceipt.create',
    randomUUID(),
    buildReceiptPayload(shop.store, buildLines(shop), fields),
  );
const addDraftOrder = (shop) => addOrder(shop.store, { lines: buildLines(shop) });
const getPresentationId = ({ product }) => getPresentations(product)[0].id;

function markFailed(store, invoiceId) {
  store.setDocument('invoices', invoiceId, { status: 'failed' });
  return invoiceId;
}
const addFailedInvoice = (shop) =>
  markFailed(shop.store, addInvoice(shop.store, [addCashSale(shop)]));

function addUncreditedReturn(shop) {
  const sale = addCashSale(shop);
  const invoiceId = addInvoice(shop.store, [sale]);
  markStamped(shop.store, invoiceId);
  return { invoiceId, saleReturnId: addReturn(shop.store, sale.id).id };
}

const buildProductEdit = (shop) => ({
  details: {},
  presentations: { [getPresentationId(shop)]: { priceCents: 1200 } },
  cost: { versionId: randomUUID(), costCents: 700 },
});

/** By item type: prepares a shop from `createSampleShop`, and returns an `[entityId, payload]` that is applied. */
export const ITEM_SAMPLES = {
  'profile.update': ({ store }) => [store.storeId, { name: 'La Nueva' }],
  'rejectedItem.delete'({ store }) {
    store.tryItem('customer.update', randomUUID(), { name: 'Ana' });
    return [store.getDocuments('rejectedItems')[0].id, {}];
  },

  'product.create': () => [randomUUID(), buildProductPayload(NEW_PRODUCT)],
  'product.update': (shop) => [shop.product.id, buildProductEdit(shop)],
  'productBatch.create': (shop) => [
    randomUUID(),
    {
      changes: [
        {
          op: 'create',
          productId: randomUUID(),
          isImported: true,
          ...buildProductPayload(NEW_PRODUCT),
        },
        { op: 'update', productId: shop.product.id, ...buildProductEdit(shop) },
      ],
    },
  ],
  'barcodeBatch.create': ({ product }) => [
    randomUUID(),
    { additions: [{ productId: product.id, barcode: '0400000000015' }] },
  ],
  'publication.update': ({ store, product }) => [
    store.storeId,
    { productIds: [product.id], isPublished: !product.isPublished },
  ],

  'promotionBatch.create': ({ store, product }) => [
    randomUUID(),
    {
      additions: [{ id: randomUUID(), terms: buildPromotionTerms({ product }) }],
      removedIds: [addPromotion(store, { product }).id],
    },
  ],

  'customer.create': () => [randomUUID(), { name: 'Ana', phoneNumber: null, taxDetails: null }],
  'customer.update': ({ customerId }) => [customerId, { name: 'Ana' }],
  'creditLimit.update': ({ customerId }) => [customerId, { creditLimitCents: 5000 }],
  'customerPriceList.update': (shop) => [shop.customerId, { priceListId: addPriceList(shop) }],
  'openingBalance.update': ({ customerId }) => [
    customerId,
    { previousCents: 30_000, amountCents: 35_000 },
  ],
  'customerPayment.create': ({ customerId, shiftId }) => [
    customerId,
    { shiftId, method: 'cash', amountCents: 5000 },
  ],
  'customerPaymentVoid.create'({ store, customerId, shiftId }) {
    store.applyItem('customerPayment.create', customerId, {
      shiftId,
      method: 'cash',
      amountCents: 5000,
    });
    return [store.getDocuments('creditMovements').at(-1).id, { shiftId, cashCents: 5000 }];
  },
  'storeCreditPayout.create': ({ store, shiftId }) => [
    store.addCustomer({ balanceCents: -4000 }),
    { shiftId, method: 'cash', amountCents: 4000 },
  ],
  'priceList.create': () => [randomUUID(), { name: 'Mayoreo' }],
  'priceList.update': (shop) => [addPriceList(shop), { name: 'Fondas' }],
  'priceList.delete': (shop) => [addPriceList(shop), {}],
  'listPrices.update': (shop) => [
    addPriceList(shop),
    { edits: [{ productId: shop.product.id, pricesCents: { [getPresentationId(shop)]: 900 } }] },
  ],

  'stockAdjustment.create': ({ product }) => [
    randomUUID(),
    { productId: product.id, deltaMilli: -2000, reason: 'waste', note: '' },
  ],
  'waste.create'(shop) {
    addReceipt(shop, { lines: buildLines(shop, { expiryDate: '2027-01-14' }) });
    const lines = [{ productId: shop.product.id, quantityMilli: 2000 }];
    return [randomUUID(), { reason: 'expiry', note: '', lines }];
  },
  'count.create': ({ product }) => [
    randomUUID(),
    buildCountPayload({ product, quantityMilli: 17_000 }),
  ],
  'productCount.create': ({ product }) => [
    randomUUID(),
    buildCountPayload({ product, quantityMilli: 17_000 }),
  ],
  'floorPlan.create': () => [
    randomUUID(),
    {
      template: 'table',
      zones: { [randomUUID()]: { name: 'Mesa', isStoreroom: false, x: 0, y: 0, w: 2, h: 2 } },
    },
  ],
  'floorPlan.update': ({ store }) => [
    randomUUID(),
    { zones: { [addFloorPlan(store).shelfId]: { name: 'Dulces' } } },
  ],
  'floorPlan.delete'({ store }) {
    addFloorPlan(store);
    return [randomUUID(), {}];
  },
  'zoneAssignment.update': ({ store, product }) => [
    addFloorPlan(store).shelfId,
    { productIds: [product.id], isAssigned: true },
  ],

  'invoice.create': (shop) => [
    randomUUID(),
    {
      details: buildInvoiceDetails({ customerId: shop.customerId }),
      saleIds: [addCashSale(shop).id],
      replacedInvoiceId: null,
    },
  ],
  'invoice.update': (shop) => [addFailedInvoice(shop), buildInvoiceDetails()],
  'invoice.delete': (shop) => [addFailedInvoice(shop), {}],
  'creditNote.create': (shop) => [randomUUID(), addUncreditedReturn(shop)],
  'relatedInvoice.update': (shop) => [
    markFailed(
      shop.store,
      shop.store.applyItem('creditNote.create', randomUUID(), addUncreditedReturn(shop)),
    ),
    {},
  ],
  'invoiceDeferral.update': (shop) => {
    const invoiceId = addInvoice(shop.store, [addCashSale(shop)]);
    shop.store.setDocument('invoices', invoiceId, {
      deferral: { paidCents: 0, balanceCents: 1000, isPaused: true, withheldCents: {} },
    });
    return [invoiceId, {}];
  },
  'globalInvoice.create': () => [randomUUID(), GLOBAL_INVOICE_PERIOD],
  'globalInvoice.update': ({ store }) => [
    markFailed(store, store.applyItem('globalInvoice.create', randomUUID(), GLOBAL_INVOICE_PERIOD)),
    {},
  ],

  'supplier.create': () => [
    randomUUID(),
    { name: 'Lácteos', phoneNumber: null, email: null, note: '' },
  ],
  'supplier.update': ({ store }) => [addSupplier(store), { name: 'Lácteos' }],
  'purchaseOrder.create': (shop) => [
    randomUUID(),
    { supplierId: null, lines: buildLines(shop), note: '' },
  ],
  'purchaseOrder.update': (shop) => [addDraftOrder(shop), { note: 'Urgente' }],
  'purchaseOrder.delete': (shop) => [addDraftOrder(shop), {}],
  'orderDispatch.create': (shop) => [addDraftOrder(shop), {}],
  'goodsReceipt.create'(shop) {
    const lines = buildLines(shop, { expiryDate: '2027-01-14' });
    const fields = { payment: buildReceiptPayment(shop), backorderLines: buildLines(shop) };
    return [addDraftOrder(shop), buildReceiptPayload(shop.store, lines, fields)];
  },
  'receiptReversal.create'(shop) {
    const fields = { payment: buildReceiptPayment(shop), backorderLines: buildLines(shop) };
    const { id, receipt } = shop.store.getDocument('purchaseOrders', addReceipt(shop, fields));
    return [
      id,
      { receipt, refund: { shiftId: shop.shiftId, amountCents: 700, reason: 'Anulación' } },
    ];
  },
  'supplierPayment.create': (shop) => [
    randomUUID(),
    {
      orderId: addReceipt(shop, { isOnCredit: true }),
      amountCents: 300,
      shiftId: shop.shiftId,
      reason: 'Pago',
    },
  ],

  'sale.create': (shop) => [randomUUID(), buildSalePayload(buildSplitSale(shop))],
  'exchange.create': (shop) => [
    randomUUID(),
    buildExchangePayload(
      addCashSale(shop),
      { exchange: 1001 },
      {
        ...buildSplitSale(shop),
        payments: [
          buildPayment('exchange', 1001),
          buildPayment('credit', 499),
          buildPayment('cash', 1500),
        ],
      },
    ),
  ],
  'saleReturn.create': (shop) => [
    randomUUID(),
    buildReturnPayload(shop.store.addSale(buildSplitSale(shop))),
  ],
  'saleVoid.create'(shop) {
    const sale = shop.store.addSale(buildSplitSale(shop));
    // The void's phone has missed this return.
    addReturn(shop.store, sale.id);
    return [sale.id, buildVoidPayload(sale, null, shop.store)];
  },

  'layaway.create': (shop) => [
    randomUUID(),
    buildLayawayPayload({
      ...buildSplitSale(shop),
      payments: [buildPayment('cash', 500), buildPayment('credit', 500)],
    }),
  ],
  'layaway.update': (shop) => [addSampleLayaway(shop), { dueDate: '2027-03-01' }],
  // Its phone has missed an instalment, so 5.00 of it become store credit.
  'layawayPayment.create': (shop) => [
    addSampleLayaway(shop),
    { shiftId: shop.shiftId, payment: buildPayment('cash', 2500) },
  ],
  'layawayDelivery.create': (shop) => [addSampleLayaway(shop, 3000), { shiftId: shop.shiftId }],
  'layawayCancellation.create': (shop) => [
    addSampleLayaway(shop),
    { shiftId: shop.shiftId, refunds: { cash: 600 }, keptCents: 300 },
  ],

  'charge.update': ({ store }) => [addApprovedCharge(store).chargeId, { cartSaleId: randomUUID() }],

  'shift.create': () => [randomUUID(), { openingCashCents: 20_000 }],
  'shiftClose.create': ({ shiftId }) => [
    shiftId,
    { countedCashCents: 49_000, displayedCashCents: 50_000 },
  ],
  'forcedClose.create': ({ shiftId }) => [
    shiftId,
    { countedCashCents: 49_000, displayedCashCents: 50_000 },
  ],
  'expense.create': () => [randomUUID(), NEW_EXPENSE],
  'expense.delete': ({ store }) => [
    store.applyItem('expense.create', randomUUID(), NEW_EXPENSE),
    {},
  ],
  'cashMovementVoid.create': ({ store, shiftId }) => [
    store.applyItem('cashMovement.create', randomUUID(), {
      shiftId,
      direction: 'out',
      amountCents: 3000,
      reason: 'Gas',
    }),
    {},
  ],
  'cashMovement.create': ({ shiftId }) => [
    randomUUID(),
    { shiftId, direction: 'out', amountCents: 3000, reason: 'Gas' },
  ],
};

/** A new shop, and the sample item of `type` that it has not yet processed. */
export function buildSampleItem(type) {
  const shop = createSampleShop();
  const [entityId, payload] = ITEM_SAMPLES[type](shop);
  return { ...shop, item: shop.store.buildItem(type, entityId, payload) };
}
