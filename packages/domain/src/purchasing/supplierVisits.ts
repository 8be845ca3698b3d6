import { calculateOrderTotal } from './orderLines';
import { createOrderSuggester, type SuggestionSources } from './orderSuggestion';
import { findSuppliedProductIds } from './purchaseHistory';
import { calculateOrderDebt } from './supplierDebts';
import { getStoreTimezone } from '../account/storeTime';
import { sortByName } from '../catalog/productLists';
import { addBusinessDays, getBusinessDate } from '../core/time';
import { sumCents, type Cents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { getWeekdayIndex } from '../sales/periods';
import { MAX_ORDER_LINE_COUNT, type OrderLine, type Supplier } from '../shapes/purchasing';

type SupplierDocument = StoreDocument<'suppliers'>;

const isVisitDay = ({ visitDays, isArchived }: Supplier, businessDate: string) =>
  !isArchived && Boolean(visitDays?.includes(getWeekdayIndex(businessDate)));

/** The first visit on or after `businessDate`. Undefined for a supplier without visit days. */
export const findNextVisitDate = (supplier: Supplier, businessDate: string) =>
  Array.from({ length: 7 }, (_, index) => addBusinessDays(businessDate, index)).find((date) =>
    isVisitDay(supplier, date),
  );

export interface SupplierVisit {
  supplier: SupplierDocument;
  /** Its drafts and the orders that it has yet to deliver. */
  openOrders: StoreDocument<'purchaseOrders'>[];
  /** Empty once an order is prepared, and for a supplier who has delivered nothing. */
  suggestedLines: OrderLine[];
  /** The total of `openOrders` and `suggestedLines`. */
  goodsCents: Cents;
  debtCents: Cents;
  /** What to set aside: the goods and the debt. */
  cashCents: Cents;
  /** The lines that `goodsCents` omits, because their cost is unknown. */
  missingCostCount: number;
}

/** What each of `suppliers` should bring next, and the cash that it will ask for. */
export function planSupplierVisits(
  suppliers: readonly SupplierDocument[],
  sources: SuggestionSources,
  documents: DocumentReader,
): SupplierVisit[] {
  if (suppliers.length === 0) return [];
  const suggestLines = createOrderSuggester(sources, documents);
  return suppliers.map((supplier) => {
    const orders = sources.orders.filter((order) => order.supplierId === supplier.id);
    const openOrders = orders.filter((order) => !order.receipt);
    const needsSuggestion =
      openOrders.every((order) => order.isBackorder) &&
      findSuppliedProductIds(sources, (id) => id === supplier.id).size > 0;
    const suggestedLines = needsSuggestion
      ? suggestLines({ supplierId: supplier.id, limit: MAX_ORDER_LINE_COUNT })
      : [];
    const lines = [...openOrders.flatMap((order) => order.lines), ...suggestedLines];
    const goodsCents = calculateOrderTotal(lines);
    const debtCents = sumCents(orders.map(calculateOrderDebt));
    return {
      supplier,
      openOrders,
      suggestedLines,
      goodsCents,
      debtCents,
      cashCents: sumCents([goodsCents, debtCents]),
      missingCostCount: lines.filter((line) => line.unitCostCents === null).length,
    };
  });
}

/** The visits of the store's next business day after `nowMs`, by supplier name. */
export function listTomorrowVisits(
  { suppliers, ...sources }: SuggestionSources & { suppliers: readonly SupplierDocument[] },
  documents: DocumentReader,
): SupplierVisit[] {
  const today = getBusinessDate({
    timestampMs: sources.nowMs,
    timezone: getStoreTimezone(documents),
  });
  const tomorrow = addBusinessDays(today, 1);
  const visitors = suppliers.filter((supplier) => isVisitDay(supplier, tomorrow));
  return planSupplierVisits(sortByName(visitors), sources, documents);
}
