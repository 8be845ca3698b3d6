import { isInPeriod, listPeriodDates, type Period } from './periods';
import { groupBy } from '../core/arrays';
import { scaleInteger, sumCents } from '../core/units';
import type { DocumentReader } from '../documents/types';
import { addNonIncome, sumNonIncome } from '../payment/nonIncome';
import { addCentsByMethod, sumAllMethods } from '../payment/paymentTotals';
import type { NonIncome } from '../shapes/nonIncome';
import type { CentsByMethod } from '../shapes/payments';
import type { ProductSalesTotals, SalesSummary } from '../shapes/summaries';
import { calculateGrossProfit, isProfitKnown } from '../summaries/uncostedSales';

const BEST_SELLER_COUNT = 10;
/** A day's chart spans at least these hours, and more when there are sales outside them. */
const USUAL_HOURS = [8, 20];

export interface SalesTotals {
  saleCount: number;
  revenueCents: number;
  /** Of the sales whose cost is known. */
  profitCents: number;
  /** The part of `revenueCents` whose cost is unknown. */
  uncostedCents: number;
}

export interface ReportPoint {
  /** An hour (`08`) in a day's report, and a business date in the others. */
  key: string;
  revenueCents: number;
  /** Null when none of the point's sales has a cost. */
  profitCents: number | null;
}

export interface BestSeller {
  productId: string;
  baseQuantityMilli: number;
  revenueCents: number;
}

export interface SalesReport extends SalesTotals {
  averageSaleCents: number;
  /** Profit as a whole percentage of the revenue whose cost is known. Null without such revenue. */
  marginPercent: number | null;
  points: ReportPoint[];
  /** The money collected, which is `revenueCents` plus `nonIncome`. */
  revenueByMethod: CentsByMethod;
  nonIncome: NonIncome | undefined;
  /** In descending order of revenue, like `members`. */
  bestSellers: BestSeller[];
  members: (SalesTotals & { memberId: string })[];
}

export const compareByRevenue = (
  first: { revenueCents: number },
  second: { revenueCents: number },
) => second.revenueCents - first.revenueCents;

/** The shop's sales in a summary, without deposits, principals and cash rounding. */
export const calculateSummaryIncome = ({ revenue, nonIncome }: SalesSummary) =>
  sumAllMethods(revenue) - sumNonIncome(nonIncome);

export function sumSummaries(
  summaries: readonly SalesSummary[],
  documents: DocumentReader,
): SalesTotals {
  const revenueCents = sumCents(summaries.map(calculateSummaryIncome));
  const { profitCents, uncostedCents } = calculateGrossProfit(revenueCents, summaries, documents);
  return {
    saleCount: summaries.reduce((count, summary) => count + summary.saleCount, 0),
    revenueCents,
    profitCents,
    uncostedCents,
  };
}

function listHours(summaries: readonly SalesSummary[]): string[] {
  const hours = [...USUAL_HOURS, ...summaries.map((summary) => Number(summary.hour))];
  const firstHour = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - firstHour + 1 }, (_, index) =>
    String(firstHour + index).padStart(2, '0'),
  );
}

function buildPoints(
  summaries: readonly SalesSummary[],
  period: Period,
  documents: DocumentReader,
): ReportPoint[] {
  const isHourly = period.unit === 'day';
  const groups = groupBy(summaries, (summary) => (isHourly ? summary.hour : summary.businessDate));
  return (isHourly ? listHours(summaries) : listPeriodDates(period)).map((key) => {
    const totals = sumSummaries(groups.get(key) ?? [], documents);
    const { revenueCents, uncostedCents } = totals;
    const profitCents = isProfitKnown(revenueCents, uncostedCents) ? totals.profitCents : null;
    return { key, revenueCents, profitCents };
  });
}

function findBestSellers(summaries: readonly SalesSummary[]): BestSeller[] {
  const sellers = new Map<string, BestSeller>();
  for (const { products } of summaries) {
    // A busy month has about 200,000 entries, and `Object.entries` would allocate an array for each.
    for (const productId in products) {
      const totals = products[productId] as ProductSalesTotals;
      const seller = sellers.get(productId);
      if (seller) {
        seller.baseQuantityMilli += totals.baseQuantityMilli;
        seller.revenueCents += totals.revenueCents;
      } else {
        const { baseQuantityMilli, revenueCents } = totals;
        sellers.set(productId, { productId, baseQuantityMilli, revenueCents });
      }
    }
  }
  return [...sellers.values()]
    .filter((seller) => seller.baseQuantityMilli > 0)
    .sort(compareByRevenue)
    .slice(0, BEST_SELLER_COUNT);
}

/** `allSummaries` can include days outside `period`. */
export function buildSalesReport(
  allSummaries: readonly SalesSummary[],
  period: Period,
  documents: DocumentReader,
): SalesReport {
  const summaries = allSummaries.filter(({ businessDate }) => isInPeriod(businessDate, period));
  const totals = sumSummaries(summaries, documents);
  const { saleCount, revenueCents, profitCents, uncostedCents } = totals;
  const costedCents = revenueCents - uncostedCents;
  return {
    ...totals,
    averageSaleCents: saleCount > 0 ? scaleInteger(revenueCents, 1, saleCount) : 0,
    marginPercent: costedCents > 0 ? scaleInteger(profitCents, 100, costedCents) : null,
    points: buildPoints(summaries, period, documents),
    revenueByMethod: summaries.map((summary) => summary.revenue).reduce(addCentsByMethod, {}),
    nonIncome: summaries.map((summary) => summary.nonIncome).reduce(addNonIncome, undefined),
    bestSellers: findBestSellers(summaries),
    members: [...groupBy(summaries, (summary) => summary.memberId)]
      .map(([memberId, memberSummaries]) => ({
        memberId,
        ...sumSummaries(memberSummaries, documents),
      }))
      .filter((member) => member.saleCount > 0 || member.revenueCents !== 0)
      .sort(compareByRevenue),
  };
}
