import { getStoreTimezone } from '../account/storeTime';
import { getLocalDateTime } from '../core/time';
import { sumCents, sumMilli, type Cents } from '../core/units';
import { upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { CentsByMethod } from '../shapes/payments';
import type { SaleLine } from '../shapes/saleLine';
import type { ProductSalesTotals } from '../shapes/sales';

/** Positive for a sale, negative for a void or a return. */
interface SalesSummaryDelta {
  saleCount: number;
  costCents: Cents;
  revenue: CentsByMethod;
  lines: Pick<SaleLine, 'productId' | 'baseQuantityMilli' | 'totalCents'>[];
}

function addProductTotals(
  totals: Record<string, ProductSalesTotals> | undefined,
  lines: SalesSummaryDelta['lines'],
): Record<string, ProductSalesTotals> {
  const sums = { ...totals };
  for (const { productId, baseQuantityMilli, totalCents } of lines) {
    if (!productId) continue;
    sums[productId] = {
      baseQuantityMilli: sumMilli([sums[productId]?.baseQuantityMilli ?? 0, baseQuantityMilli]),
      revenueCents: sumCents([sums[productId]?.revenueCents ?? 0, totalCents]),
    };
  }
  return sums;
}

/** Adds `delta` under the day, hour and member of `sale`. */
export function addToSalesSummary(
  sale: Pick<StoreDocument<'sales'>, 'businessDate' | 'memberId' | 'createdAtMs'>,
  { saleCount, costCents, revenue, lines }: SalesSummaryDelta,
  documents: DocumentReader,
): DocumentChange {
  const { businessDate, memberId, createdAtMs } = sale;
  const timezone = getStoreTimezone(documents);
  const hour = getLocalDateTime({ timestampMs: createdAtMs, timezone }).slice(11, 13);
  return upsertDocument('salesSummaries', `${businessDate}_${memberId}_${hour}`, (summary) => ({
    businessDate,
    hour,
    memberId,
    saleCount: (summary?.saleCount ?? 0) + saleCount,
    costCents: sumCents([summary?.costCents ?? 0, costCents]),
    revenue: addCentsByMethod(summary?.revenue ?? {}, revenue),
    products: addProductTotals(summary?.products, lines),
  }));
}
