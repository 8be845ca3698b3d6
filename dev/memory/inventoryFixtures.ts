import { randomUUID } from 'node:crypto';

import {
  buildOrderLine,
  buildReceiptCosts,
  buildTemplateZones,
  getPresentations,
  toCents,
  toMilli,
  type ItemPayload,
  type OrderDetails,
  type OrderLine,
  type StoreDocument,
  type SupplierDetails,
} from '@marchante/domain';

import type { ItemOptions, MemoryStore } from './MemoryStore';
import { inventory } from '../../src/i18n/es/inventory';

type Product = StoreDocument<'products'>;

/** Adds the shop with a storeroom, and returns the ids of its zones. */
export function addFloorPlan(store: MemoryStore) {
  const zones = buildTemplateZones('shop_storeroom', {
    createId: randomUUID,
    getName: (name) => inventory.templateZones[name],
  });
  store.applyItem('floorPlan.create', randomUUID(), { template: 'shop_storeroom', zones });
  const [storeroomId = '', fridgesId = '', shelfId = '', aisleId = '', counterId = ''] =
    Object.keys(zones);
  return { storeroomId, fridgesId, shelfId, aisleId, counterId };
}

export function assignProducts(store: MemoryStore, zoneId: string, products: Product[]): void {
  const productIds = products.map((product) => product.id);
  store.applyItem('zoneAssignment.update', zoneId, { productIds, isAssigned: true });
}

export interface CountOptions {
  product: Product;
  quantityMilli: number;
  zoneId?: string | null;
  countedAtMs?: number;
}

export function buildCountPayload({
  product,
  quantityMilli,
  zoneId = null,
  countedAtMs = Date.now(),
}: CountOptions): ItemPayload<'count.create'> {
  return {
    countId: randomUUID(),
    zoneId,
    lines: [{ productId: product.id, quantityMilli: toMilli(quantityMilli), countedAtMs }],
  };
}

export function addSupplier(store: MemoryStore, details: Partial<SupplierDetails> = {}): string {
  return store.applyItem('supplier.create', randomUUID(), {
    name: 'Distribuidora del Valle',
    phoneNumber: null,
    email: null,
    note: '',
    ...details,
  });
}

interface OrderLineOptions {
  product: Product;
  quantityMilli?: number;
  presentationIndex?: number;
  /** The default follows from the product's cost. */
  unitCostCents?: number;
}

export function buildPurchaseLine(
  store: MemoryStore,
  { product, quantityMilli = 1000, presentationIndex = 0, unitCostCents }: OrderLineOptions,
): OrderLine {
  const presentation = getPresentations(product)[presentationIndex];
  if (!presentation)
    throw new RangeError(`${product.name} has no presentation at index ${presentationIndex}`);
  const line = buildOrderLine(
    { product, presentation, quantityMilli: toMilli(quantityMilli) },
    store,
  );
  return unitCostCents === undefined ? line : { ...line, unitCostCents: toCents(unitCostCents) };
}

export function addOrder(
  store: MemoryStore,
  details: Pick<OrderDetails, 'lines'> & Partial<OrderDetails>,
  options?: ItemOptions,
): string {
  const payload = { supplierId: null, note: '', ...details };
  return store.applyItem('purchaseOrder.create', randomUUID(), payload, options);
}

export function buildReceiptPayload(
  store: MemoryStore,
  lines: OrderLine[],
  fields: Partial<ItemPayload<'goodsReceipt.create'>> = {},
): ItemPayload<'goodsReceipt.create'> {
  const costs = buildReceiptCosts(lines, store, randomUUID);
  return { supplierId: null, lines, costs, payment: null, ...fields };
}
