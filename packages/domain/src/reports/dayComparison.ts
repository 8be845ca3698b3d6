import { addBusinessDays } from '../core/time';
import { scaleInteger, sumCents } from '../core/units';
import { calculateSummaryIncome } from '../sales/salesReport';
import type { SalesSummary } from '../shapes/summaries';

/** The curves span at least these hours, and more when there are sales outside them. */
const USUAL_START_HOUR = 8;
const USUAL_END_HOUR = 20;

export interface CumulativePoint {
  /** Hours since midnight, with a fraction for the current time. */
  hour: number;
  /** The day's sales until `hour`. */
  revenueCents: number;
}

export interface DayComparison {
  /** Ends at the current time. */
  todayPoints: CumulativePoint[];
  /** The whole of the same weekday, a week earlier. */
  previousPoints: CumulativePoint[];
  /** Against that day until the same time. Null when either day had no sales by then. */
  changePercent: number | null;
}

export const getComparedDate = (businessDate: string) => addBusinessDays(businessDate, -7);

/** A summary has no minutes, so the hour in progress counts in proportion. */
function sumIncomeUntil(summaries: readonly SalesSummary[], hour: number): number {
  return sumCents(
    summaries.map((summary) => {
      const elapsedShare = Math.min(Math.max(hour - Number(summary.hour), 0), 1);
      return Math.round(calculateSummaryIncome(summary) * elapsedShare);
    }),
  );
}

/** `localDateTime` is the store's current time, as `getLocalDateTime` returns it. */
export function compareWithPreviousWeek(
  summaries: readonly SalesSummary[],
  localDateTime: string,
): DayComparison {
  const today = localDateTime.slice(0, 10);
  const currentHour =
    Number(localDateTime.slice(11, 13)) + Number(localDateTime.slice(14, 16)) / 60;
  const selectDay = (date: string) => summaries.filter(({ businessDate }) => businessDate === date);
  const todaySummaries = selectDay(today);
  const previousSummaries = selectDay(getComparedDate(today));

  const activeHours = [...todaySummaries, ...previousSummaries].map(({ hour }) => Number(hour));
  activeHours.push(Math.floor(currentHour));
  const startHour = Math.min(USUAL_START_HOUR, ...activeHours);
  const endHour = Math.max(USUAL_END_HOUR, ...activeHours) + 1;
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);
  const buildPoints = (daySummaries: readonly SalesSummary[]) =>
    hours.map((hour) => ({ hour, revenueCents: sumIncomeUntil(daySummaries, hour) }));

  const todayCents = sumCents(todaySummaries.map(calculateSummaryIncome));
  const previousCents = sumIncomeUntil(previousSummaries, currentHour);
  return {
    todayPoints: [
      ...buildPoints(todaySummaries).filter(({ hour }) => hour < currentHour),
      { hour: currentHour, revenueCents: todayCents },
    ],
    previousPoints: buildPoints(previousSummaries),
    changePercent:
      previousCents > 0 && todayCents > 0
        ? scaleInteger(todayCents - previousCents, 100, previousCents)
        : null,
  };
}
