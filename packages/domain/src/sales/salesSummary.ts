import { getItemBusinessDate, getStoreTimezone } from '../account/storeTime';
import { getLocalDateTime, HOUR_MS } from '../core/time';
import { sumCents, sumMilli, ZERO_CENTS, type Cents } from '../core/units';
import { upsertDocument, type DocumentChange } from '../documents/changes';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { addNonIncome } from '../payment/nonIncome';
import { addCentsByMethod } from '../payment/paymentTotals';
import type { ItemHeader } from '../shapes/item';
import type { NonIncome } from '../shapes/nonIncome';
import type { CentsByMethod } from '../shapes/payments';
import type { SaleLine } from '../shapes/saleLine';
import type { ProductSalesTotals, SalesSummary } from '../shapes/sales';

/** Positive for a sale, negative for a void or a return. */
interface SalesSummaryDelta {
  saleCount: number;
  costCents: Cents;
  revenue: CentsByMethod;
  nonIncome: NonIncome;
  lines: Pick<SaleLine, 'productId' | 'baseQuantityMilli' | 'totalCents'>[];
  keptLayawayCents?: Cents;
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

type SummaryKey = Pick<SalesSummary, 'businessDate' | 'memberId' | 'hour'>;

const getSummaryId = ({ businessDate, memberId, hour }: SummaryKey) =>
  `${businessDate}_${memberId}_${hour}`;

export const getStoreHour = (timestampMs: number, documents: DocumentReader) =>
  getLocalDateTime({ timestampMs, timezone: getStoreTimezone(documents) }).slice(11, 13);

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
  { saleCount, costCents, revenue, nonIncome, lines, keptLayawayCents }: SalesSummaryDelta,
): DocumentChange {
  const { businessDate, memberId, hour } = key;
  return upsertDocument('salesSummaries', getSummaryId(key), (summary) => ({
    businessDate,
    hour,
    memberId,
    saleCount: (summary?.saleCount ?? 0) + saleCount,
    costCents: sumCents([summary?.costCents ?? 0, costCents]),
    revenue: addCentsByMethod(summary?.revenue ?? {}, revenue),
    nonIncome: addNonIncome(summary?.nonIncome, nonIncome),
    products: addProductTotals(summary?.products, lines),
    ...((summary?.keptLayawayCents ?? keptLayawayCents) && {
      keptLayawayCents: sumCents([summary?.keptLayawayCents ?? 0, keptLayawayCents ?? 0]),
    }),
  }));
}

/** Counts what `item`, a layaway's cancellation, keeps, in the summary of its own author and hour. */
export function addKeptLayawayMoney(
  item: ItemHeader,
  keptLayawayCents: Cents,
  documents: DocumentReader,
): DocumentChange {
  const key = {
    businessDate: getItemBusinessDate(item, documents),
    memberId: item.authorId,
    hour: getStoreHour(item.createdAtMs, documents),
  };
  return addToSalesSummary(key, {
    saleCount: 0,
    costCents: ZERO_CENTS,
    revenue: {},
    nonIncome: {},
    lines: [],
    keptLayawayCents,
  });
}
