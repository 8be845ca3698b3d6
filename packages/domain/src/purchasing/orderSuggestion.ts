import { buildOrderLine } from './orderLines';
import { isOrderAwaited, sortReceivedOrders } from './orderLists';
import { findSuppliedProductIds, type PurchaseRecords } from './purchaseHistory';
import { getLatestShortfalls } from './shortfall';
import { DAY_MS } from '../core/time';
import { calculateBaseQuantity, ONE_UNIT, toMilli } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getPackages, isInventoryProduct } from '../inventory/stockFigures';
import { getKnownQuantity, SALE_REASONS } from '../inventory/unknownStock';
import type { Product } from '../shapes/catalog';
import type { StockMovementLine } from '../shapes/inventory';
import { getPresentations, type IdentifiedPresentation } from '../shapes/product';
import type { OrderLine, PurchaseOrder } from '../shapes/purchasing';

const MAX_SALES_PERIOD_MS = 14 * DAY_MS;
const WEEK_DAY_COUNT = 7;

/** Returns each product's line in its latest receipt, by product id. */
export function getLastReceivedLines(orders: readonly PurchaseOrder[]): Map<string, OrderLine> {
  return new Map(
    sortReceivedOrders(orders).flatMap(({ receipt }) =>
      receipt.lines.map((line) => [line.productId, line] as const),
    ),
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

/** A supplier with receipts is offered what it supplies; a new one, what no other supplier does. */
function createSupplierFilter(records: PurchaseRecords, supplierId: string | null) {
  if (!supplierId) return () => true;
  const suppliedIds = findSuppliedProductIds(records, (id) => id === supplierId);
  if (suppliedIds.size > 0) return (productId: string) => suppliedIds.has(productId);
  const suppliedByOthers = findSuppliedProductIds(records, () => true);
  return (productId: string) => !suppliedByOthers.has(productId);
}

/** A week, or for a supplier who comes more often, the longest wait between visits plus one day. */
function getCoverageDayCount(visitDays: readonly number[] = []): number {
  const days = [...visitDays].sort();
  const [firstDay] = days;
  if (firstDay === undefined) return WEEK_DAY_COUNT;
  const waits = days.map((day, index) => (days[index + 1] ?? firstDay + WEEK_DAY_COUNT) - day);
  return Math.min(Math.max(...waits) + 1, WEEK_DAY_COUNT);
}

export interface SuggestionSources extends PurchaseRecords {
  nowMs: number;
  /** `documents` holds no movements from before this time. */
  historyStartMs: number;
}

interface SuggestionRequest {
  supplierId: string | null;
  /** The products that the order already has. */
  orderedIds?: ReadonlySet<string>;
  /** The maximum number of lines. */
  limit: number;
}

/** Reads the recent sales and the orders once, for any number of suggestions. */
export function createOrderSuggester(sources: SuggestionSources, documents: DocumentReader) {
  const { products, orders, nowMs, historyStartMs } = sources;
  const salesPeriodMs = Math.min(Math.max(nowMs - historyStartMs, DAY_MS), MAX_SALES_PERIOD_MS);
  const saleDeltas = sumByProduct(
    documents
      .getDocumentsCreatedAfter('stockMovements', nowMs - salesPeriodMs)
      .filter((movement) => SALE_REASONS.includes(movement.reason))
      .flatMap((movement) => movement.lines),
  );
  const incoming = sumByProduct(
    orders
      .filter(isOrderAwaited)
      .flatMap((order) => order.lines)
      .map((line) => ({ productId: line.productId, deltaMilli: calculateBaseQuantity(line) })),
  );
  const shortfalls = getLatestShortfalls(orders);
  const lastLines = getLastReceivedLines(orders);

  /** `urgency` is the share of the target that is missing. */
  function calculateNeed({ id, lowStockMilli }: StoreDocument<'products'>, dayCount: number) {
    const soldMilli = Math.max(-(saleDeltas.get(id) ?? 0), 0);
    const demandMilli = (soldMilli * dayCount * DAY_MS) / salesPeriodMs;
    const incomingMilli = incoming.get(id) ?? 0;
    const stockMilli = getKnownQuantity(documents.getDocument('stock', id));
    // Unknown stock is not low, and what it sells is still replaced.
    const availableMilli = Math.max(stockMilli ?? 0, 0) + incomingMilli;
    const isLow =
      stockMilli !== undefined && lowStockMilli !== null && availableMilli <= lowStockMilli;
    const reserveMilli = lowStockMilli ?? 0;
    const targetMilli = reserveMilli + Math.max(demandMilli, reserveMilli, ONE_UNIT);
    const missingMilli = isLow || availableMilli < demandMilli ? targetMilli - availableMilli : 0;
    return {
      neededMilli: Math.max(missingMilli, (shortfalls.get(id) ?? 0) - incomingMilli),
      urgency: missingMilli / targetMilli,
    };
  }

  return ({ supplierId, orderedIds, limit }: SuggestionRequest): OrderLine[] => {
    const isSupplied = createSupplierFilter(sources, supplierId);
    const supplier = supplierId ? documents.getDocument('suppliers', supplierId) : undefined;
    const dayCount = getCoverageDayCount(supplier?.visitDays);
    return products
      .filter(
        (product) =>
          isSupplied(product.id) && isInventoryProduct(product) && !orderedIds?.has(product.id),
      )
      .map((product) => ({ product, ...calculateNeed(product, dayCount) }))
      .filter(({ neededMilli }) => neededMilli > 0)
      .sort((first, second) => second.urgency - first.urgency)
      .slice(0, limit)
      .map(({ product, neededMilli }) => {
        const lastLine = lastLines.get(product.id);
        const presentation = getPurchasePresentation(product, lastLine);
        const unitCount = Math.ceil(neededMilli / presentation.factorMilli);
        const quantityMilli = toMilli(unitCount * ONE_UNIT);
        return buildOrderLine({ product, presentation, quantityMilli, lastLine }, documents);
      });
  };
}

/**
 * Suggests the products that are low, will run out or were missing from their last delivery, most urgent first,
 * in whole units of the purchase presentation.
 */
export const suggestOrderLines = (
  input: SuggestionSources & SuggestionRequest,
  documents: DocumentReader,
): OrderLine[] => createOrderSuggester(input, documents)(input);
