import { HOUR_MS } from '../core/time';
import { sumCents, sumMilli, type Cents } from '../core/units';
import type { DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { addNonIncome } from '../payment/nonIncome';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ItemHeader } from '../shapes/item';
import type { NonIncome } from '../shapes/nonIncome';
import type { CentsByMethod } from '../shapes/payments';
import type { ProductSalesTotals } from '../shapes/summaries';
import {
  addToSummaryField,
  getItemSummaryKey,
  getStoreHour,
  getSummaryId,
  updateSummary,
  type SummaryKey,
} from '../summaries/summaryChanges';
import { addUncostedSales, sumKnownCosts, type CostedLine } from '../summaries/uncostedSales';

/** Positive for a sale, negative for a void or a return. */
interface SalesSummaryDelta {
  saleCount: number;
  revenue: CentsByMethod;
  nonIncome: NonIncome;
  lines: readonly CostedLine[];
}

function addProductTotals(
  totals: Record<string, ProductSalesTotals>,
  lines: readonly CostedLine[],
): Record<string, ProductSalesTotals> {
  const sums = { ...totals };
  for (const line of lines) {
    if (!line.productId) continue;
    const sum = sums[line.productId];
    const costCents = sumCents([sum?.costCents ?? 0, line.costCents ?? 0]);
    sums[line.productId] = {
      baseQuantityMilli: sumMilli([sum?.baseQuantityMilli ?? 0, line.baseQuantityMilli]),
      revenueCents: sumCents([sum?.revenueCents ?? 0, line.totalCents]),
      ...(costCents !== 0 && { costCents }),
    };
  }
  return sums;
}

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));

/**
 * A sale from format 1 has no hour, and the timezone can have changed since. Its summary has counted the
 * sale's sequence, and is dated by its first sale, so it is the one created nearest to the sale's UTC hour.
 */
function findSummaryHour(sale: StoreDocument<'sales'>, documents: DocumentReader) {
  // Unlike the sale, its cost document is written by the sale's item alone.
  const saleSequences = documents.getDocument('saleCosts', sale.id)?.appliedSequences ?? {};
  const includesSale = ({ appliedSequences = {} }: StoreDocument) =>
    Object.entries(saleSequences).every(
      ([key, sequence]) => (appliedSequences[key] ?? 0) >= sequence,
    );
  const getHourDistance = ({ createdAtMs }: StoreDocument) =>
    Math.abs(Math.floor(createdAtMs / HOUR_MS) - Math.floor(sale.createdAtMs / HOUR_MS));

  const [summary] = HOURS.flatMap(
    (hour) => documents.getDocument('salesSummaries', getSummaryId({ ...sale, hour })) ?? [],
  )
    .filter(includesSale)
    .sort(
      (first, second) =>
        getHourDistance(first) - getHourDistance(second) || first.createdAtMs - second.createdAtMs,
    );
  return summary?.hour;
}

/** The summary that counted `sale`. */
export function getSaleSummaryKey(
  sale: StoreDocument<'sales'>,
  documents: DocumentReader,
): SummaryKey {
  const hour =
    sale.hour ?? findSummaryHour(sale, documents) ?? getStoreHour(sale.createdAtMs, documents);
  return { businessDate: sale.businessDate, memberId: sale.memberId, hour };
}

export function addToSalesSummary(
  key: SummaryKey,
  { saleCount, revenue, nonIncome, lines }: SalesSummaryDelta,
): DocumentChange {
  return updateSummary(key, (summary) => ({
    saleCount: summary.saleCount + saleCount,
    costCents: sumCents([summary.costCents, sumKnownCosts(lines)]),
    revenue: addCentsByMethod(summary.revenue, revenue),
    nonIncome: addNonIncome(summary.nonIncome, nonIncome),
    products: addProductTotals(summary.products, lines),
    uncostedSales: addUncostedSales(summary.uncostedSales, lines),
  }));
}

/** Counts what `item`, a layaway's cancellation, keeps, in the summary of its own author and hour. */
export function addKeptLayawayMoney(
  item: ItemHeader,
  keptLayawayCents: Cents,
  documents: DocumentReader,
): DocumentChange {
  return addToSummaryField(
    getItemSummaryKey(item, documents),
    'keptLayawayCents',
    keptLayawayCents,
  );
}

/** Notes in both days' summaries that `item` reverses `incomeCents` of an earlier day's sale. */
export function getLaterReversalChanges(
  item: ItemHeader,
  { saleKey, incomeCents }: { saleKey: SummaryKey; incomeCents: number },
  documents: DocumentReader,
): DocumentChange[] {
  const itemKey = getItemSummaryKey(item, documents);
  if (itemKey.businessDate <= saleKey.businessDate) return [];
  return [
    addToSummaryField(saleKey, 'laterReversalCents', incomeCents),
    addToSummaryField(itemKey, 'earlierSaleReversalCents', incomeCents),
  ];
}
