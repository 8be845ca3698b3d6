import { listPeriodDates, type Period } from './periods';
import { groupBy } from '../core/arrays';
import { scaleInteger, sumCents } from '../core/units';
import { addNonIncome, sumNonIncome } from '../payment/nonIncome';
import { addCentsByMethod, sumAllMethods } from '../payment/paymentTotals';
import type { NonIncome } from '../shapes/nonIncome';
import type { CentsByMethod } from '../shapes/payments';
import type { ProductSalesTotals, SalesSummary } from '../shapes/sales';

const BEST_SELLER_COUNT = 10;
/** A day's chart spans at least these hours, and more when there are sales outside them. */
const USUAL_HOURS = [8, 20];

export interface SalesTotals {
  saleCount: number;
  revenueCents: number;
  profitCents: number;
}

export interface ReportPoint extends Omit<SalesTotals, 'saleCount'> {
  /** An hour (`08`) in a day's report, and a business date in the others. */
  key: string;
}

export interface BestSeller {
  productId: string;
  baseQuantityMilli: number;
  revenueCents: number;
}

export interface SalesReport extends SalesTotals {
  averageSaleCents: number;
  /** Profit as a whole percentage of revenue. */
  marginPercent: number;
  points: ReportPoint[];
  /** The money collected, which is `revenueCents` plus `nonIncome`. */
  revenueByMethod: CentsByMethod;
  nonIncome: NonIncome | undefined;
  /** In descending order of revenue, like `members`. */
  bestSellers: BestSeller[];
  members: (SalesTotals & { memberId: string })[];
}

const compareByRevenue = (first: { revenueCents: number }, second: { revenueCents: number }) =>
  second.revenueCents - first.revenueCents;

/** The shop's sales in a summary, without deposits, principals and cash rounding. */
export const calculateSummaryIncome = ({ revenue, nonIncome }: SalesSummary) =>
  sumAllMethods(revenue) - sumNonIncome(nonIncome);

function sumSummaries(summaries: readonly SalesSummary[]): SalesTotals {
  const revenueCents = sumCents(summaries.map(calculateSummaryIncome));
  return {
    saleCount: summaries.reduce((count, summary) => count + summary.saleCount, 0),
    revenueCents,
    profitCents: revenueCents - sumCents(summaries.map((summary) => summary.costCents)),
  };
}

function buildPoint(key: string, summaries: readonly SalesSummary[] = []): ReportPoint {
  const { revenueCents, profitCents } = sumSummaries(summaries);
  return { key, revenueCents, profitCents };
}

function buildHourlyPoints(summaries: readonly SalesSummary[]): ReportPoint[] {
  const summariesByHour = groupBy(summaries, (summary) => summary.hour);
  const hours = [...USUAL_HOURS, ...[...summariesByHour.keys()].map(Number)];
  const firstHour = Math.min(...hours);
  return Array.from({ length: Math.max(...hours) - firstHour + 1 }, (_, index) => {
    const key = String(firstHour + index).padStart(2, '0');
    return buildPoint(key, summariesByHour.get(key));
  });
}

function buildDailyPoints(summaries: readonly SalesSummary[], period: Period): ReportPoint[] {
  const summariesByDate = groupBy(summaries, (summary) => summary.businessDate);
  return listPeriodDates(period).map((key) => buildPoint(key, summariesByDate.get(key)));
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
      } else sellers.set(productId, { productId, ...totals });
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
): SalesReport {
  const summaries = allSummaries.filter(
    ({ businessDate }) => businessDate >= period.startDate && businessDate <= period.endDate,
  );
  const totals = sumSummaries(summaries);
  const { saleCount, revenueCents, profitCents } = totals;
  return {
    ...totals,
    averageSaleCents: saleCount > 0 ? scaleInteger(revenueCents, 1, saleCount) : 0,
    marginPercent: revenueCents > 0 ? scaleInteger(profitCents, 100, revenueCents) : 0,
    points:
      period.unit === 'day' ? buildHourlyPoints(summaries) : buildDailyPoints(summaries, period),
    revenueByMethod: summaries.map((summary) => summary.revenue).reduce(addCentsByMethod, {}),
    nonIncome: summaries.map((summary) => summary.nonIncome).reduce(addNonIncome, undefined),
    bestSellers: findBestSellers(summaries),
    members: [...groupBy(summaries, (summary) => summary.memberId)]
      .map(([memberId, memberSummaries]) => ({ memberId, ...sumSummaries(memberSummaries) }))
      .filter((member) => member.saleCount > 0 || member.revenueCents !== 0)
      .sort(compareByRevenue),
  };
}
