import { buildOrderLine } from './orderLines';
import { DAY_MS } from '../core/time';
import { calculateBaseQuantity, ONE_UNIT, toMilli } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getPackages, getStockQuantity, isInventoryProduct } from '../inventory/stockFigures';
import type { Product } from '../shapes/catalog';
import type { StockMovementLine, StockMovementReason } from '../shapes/inventory';
import { getPresentations, type IdentifiedPresentation } from '../shapes/product';
import type { OrderLine, PurchaseOrder } from '../shapes/purchasing';

const MAX_SALES_PERIOD_MS = 14 * DAY_MS;
const COVERAGE_PERIOD_MS = 7 * DAY_MS;
const SALE_REASONS: StockMovementReason[] = ['sale', 'void', 'return'];

/** Returns each product's line in its latest receipt, by product id. */
export function getLastReceivedLines(orders: readonly PurchaseOrder[]): Map<string, OrderLine> {
  return new Map(
    orders
      .flatMap((order) => order.receipt ?? [])
      .sort((first, second) => first.receivedAtMs - second.receivedAtMs)
      .flatMap((receipt) => receipt.lines.map((line) => [line.productId, line] as const)),
  );
}

/** The presentation last received, else the largest package, else the default one. */
export function getPurchasePresentation(
  product: Product,
  lastLine: OrderLine | undefined,
): IdentifiedPresentation {
  const presentations = getPresentations(product);
  const lastId = product.purchasePresentationId ?? lastLine?.presentationId;
  return (
    presentations.find((presentation) => presentation.id === lastId) ??
    getPackages(product)[0] ??
    presentations[0]
  );
}

function sumByProduct(lines: StockMovementLine[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { productId, deltaMilli } of lines)
    totals.set(productId, (totals.get(productId) ?? 0) + deltaMilli);
  return totals;
}

/** A supplier with receipts is offered what it has delivered; a new one, what no other supplier has. */
function createSupplierFilter({ products, orders, supplierId }: SuggestionInput) {
  if (!supplierId) return () => true;
  const findDeliveredIds = (isIncluded: (supplierId: string) => boolean) =>
    new Set([
      ...products.filter((product) => product.supplierIds?.some(isIncluded)).map(({ id }) => id),
      ...orders
        .filter((order) => order.supplierId && isIncluded(order.supplierId))
        .flatMap((order) => order.receipt?.lines ?? [])
        .map((line) => line.productId),
    ]);
  const delivered = findDeliveredIds((id) => id === supplierId);
  if (delivered.size > 0) return (productId: string) => delivered.has(productId);
  const deliveredByOthers = findDeliveredIds(() => true);
  return (productId: string) => !deliveredByOthers.has(productId);
}

interface SuggestionInput {
  products: readonly StoreDocument<'products'>[];
  /** Every open order. Received ones matter only for products that have no purchase history. */
  orders: readonly PurchaseOrder[];
  /** The products that the order already has. */
  orderedIds?: ReadonlySet<string>;
  supplierId: string | null;
  nowMs: number;
  /** `documents` holds no movements from before this time. */
  historyStartMs: number;
  /** The maximum number of lines. */
  limit: number;
}

/**
 * Suggests the products that are low or will run out within a week, most urgent first. Each quantity
 * covers a week of sales above the low-stock level, in whole units of the purchase presentation.
 */
export function suggestOrderLines(input: SuggestionInput, documents: DocumentReader): OrderLine[] {
  const { products, orders, orderedIds, nowMs, historyStartMs, limit } = input;
  const salesPeriodMs = Math.min(Math.max(nowMs - historyStartMs, DAY_MS), MAX_SALES_PERIOD_MS);
  const saleDeltas = sumByProduct(
    documents
      .getDocumentsCreatedAfter('stockMovements', nowMs - salesPeriodMs)
      .filter((movement) => SALE_REASONS.includes(movement.reason))
      .flatMap((movement) => movement.lines),
  );
  const incoming = sumByProduct(
    orders
      .filter((order) => order.status === 'sent')
      .flatMap((order) => order.lines)
      .map((line) => ({ productId: line.productId, deltaMilli: calculateBaseQuantity(line) })),
  );
  const isSupplied = createSupplierFilter(input);
  const lastLines = getLastReceivedLines(orders);

  return products
    .filter(
      (product) =>
        isInventoryProduct(product) && isSupplied(product.id) && !orderedIds?.has(product.id),
    )
    .flatMap((product) => {
      const { id, lowStockMilli } = product;
      const soldMilli = Math.max(-(saleDeltas.get(id) ?? 0), 0);
      const demandMilli = (soldMilli * COVERAGE_PERIOD_MS) / salesPeriodMs;
      const availableMilli = Math.max(getStockQuantity(id, documents), 0) + (incoming.get(id) ?? 0);
      const isLow = lowStockMilli !== null && availableMilli <= lowStockMilli;
      if (!isLow && availableMilli >= demandMilli) return [];

      const reserveMilli = lowStockMilli ?? 0;
      const targetMilli = reserveMilli + Math.max(demandMilli, reserveMilli, ONE_UNIT);
      return [{ product, shortfallMilli: targetMilli - availableMilli, targetMilli }];
    })
    .sort(
      (first, second) =>
        second.shortfallMilli / second.targetMilli - first.shortfallMilli / first.targetMilli,
    )
    .slice(0, limit)
    .map(({ product, shortfallMilli }) => {
      const lastLine = lastLines.get(product.id);
      const presentation = getPurchasePresentation(product, lastLine);
      const unitCount = Math.ceil(shortfallMilli / presentation.factorMilli);
      const quantityMilli = toMilli(unitCount * ONE_UNIT);
      return buildOrderLine({ product, presentation, quantityMilli, lastLine }, documents);
    });
}
