import { getCashShortage, listProductLosses, sumLateCash } from './losses';
import { getBusinessDayStartMs } from '../account/storeTime';
import { addBusinessDays } from '../core/time';
import { sumCents } from '../core/units';
import type { DocumentReader, StoreDocument } from '../documents/types';
import { sumExpenses } from '../expenses/expenseTotals';
import { getPeriod, isInPeriod, listPeriodDates, type Period } from '../sales/periods';
import { calculateSummaryIncome } from '../sales/salesReport';
import { calculateGrossProfit, isProfitKnown } from '../summaries/uncostedSales';

export interface ResultSources {
  summaries: readonly StoreDocument<'salesSummaries'>[];
  expenses: readonly StoreDocument<'expenses'>[];
  shifts: readonly StoreDocument<'shifts'>[];
}

/** "Te quedó". Every amount but `salesCents` is subtracted, so a surplus is negative. */
export interface NetResult {
  /** Includes what the shop kept of cancelled layaways, and excludes `uncostedCents`. */
  salesCents: number;
  costCents: number;
  expenseCents: number;
  /** Waste, expiry, theft, own use and returns that cannot be sold again, at cost. */
  wasteCents: number;
  countShortageCents: number;
  cashShortageCents: number;
  /** The sum of the three fields above. */
  lossCents: number;
  netCents: number;
  /** The sales whose cost is unknown, which are in no other field. */
  uncostedCents: number;
}

/** The start of `period`'s first day, and the end of its last, which is excluded. */
export const getPeriodTimes = ({ startDate, endDate }: Period, documents: DocumentReader) => ({
  startMs: getBusinessDayStartMs(startDate, documents),
  endMs: getBusinessDayStartMs(addBusinessDays(endDate, 1), documents),
});

/** As in the day summary, a shift belongs to the day on which it was opened. */
function selectPeriodSources(
  { summaries, expenses, shifts }: ResultSources,
  period: Period,
  documents: DocumentReader,
): ResultSources {
  const { startMs, endMs } = getPeriodTimes(period, documents);
  return {
    summaries: summaries.filter(({ businessDate }) => isInPeriod(businessDate, period)),
    expenses: expenses.filter(({ businessDate }) => isInPeriod(businessDate, period)),
    shifts: shifts.filter(({ createdAtMs }) => createdAtMs >= startMs && createdAtMs < endMs),
  };
}

export const sumKeptLayaways = (summaries: ResultSources['summaries']) =>
  sumCents(summaries.map((summary) => summary.keptLayawayCents ?? 0));

/** `sources` can include days outside `period`. Of `documents`, it reads the profile, products and cost versions. */
export function calculateNetResult(
  sources: ResultSources,
  period: Period,
  documents: DocumentReader,
): NetResult {
  const { summaries, expenses, shifts } = selectPeriodSources(sources, period, documents);
  const incomeCents = sumCents(summaries.map(calculateSummaryIncome)) + sumKeptLayaways(summaries);
  const { uncostedCents, costCents, profitCents } = calculateGrossProfit(
    incomeCents,
    summaries,
    documents,
  );
  const losses = listProductLosses(summaries, documents);
  const stockLossCents = sumCents(losses.map((loss) => loss.costCents));
  const countShortageCents = sumCents(
    losses.filter((loss) => loss.reason === 'count').map((loss) => loss.costCents),
  );
  const cashShortageCents = sumCents(shifts.map(getCashShortage)) + sumLateCash(summaries);
  const expenseCents = sumExpenses(expenses);
  const lossCents = stockLossCents + cashShortageCents;
  return {
    salesCents: incomeCents - uncostedCents,
    costCents,
    expenseCents,
    wasteCents: stockLossCents - countShortageCents,
    countShortageCents,
    cashShortageCents,
    lossCents,
    netCents: profitCents - expenseCents - lossCents,
    uncostedCents,
  };
}

/** The period before `period`. While `period` is running, only as many of its days as have passed. */
export function getComparisonPeriod(period: Period, today: string): Period {
  const previous = getPeriod(period.unit, addBusinessDays(period.startDate, -1));
  if (today >= period.endDate) return previous;
  const dayIndex = listPeriodDates(period).indexOf(today);
  return { ...previous, endDate: listPeriodDates(previous)[dayIndex] ?? previous.endDate };
}

/** False when the period has sales and none of them has a cost. */
export const isNetResultKnown = ({ salesCents, uncostedCents }: NetResult) =>
  isProfitKnown(salesCents + uncostedCents, uncostedCents);

export const hasResultActivity = (result: NetResult) =>
  Object.values(result).some((cents) => cents !== 0);
