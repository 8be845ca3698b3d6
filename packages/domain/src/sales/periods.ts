import { addBusinessDays, DAY_MS } from '../core/time';

export type PeriodUnit = 'day' | 'week' | 'month';

/** Both dates are business dates, and both are included. */
export interface Period {
  unit: PeriodUnit;
  startDate: string;
  endDate: string;
}

const MAX_MONTH_DAY_COUNT = 31;

/** Monday is 0. */
export const getWeekdayIndex = (businessDate: string) =>
  (new Date(businessDate).getUTCDay() + 6) % 7;

const getMonthStart = (businessDate: string) => `${businessDate.slice(0, 7)}-01`;

/** The day, Monday-to-Sunday week or calendar month that contains `businessDate`. */
export function getPeriod(unit: PeriodUnit, businessDate: string): Period {
  switch (unit) {
    case 'day':
      return { unit, startDate: businessDate, endDate: businessDate };
    case 'week': {
      const startDate = addBusinessDays(businessDate, -getWeekdayIndex(businessDate));
      return { unit, startDate, endDate: addBusinessDays(startDate, 6) };
    }
    case 'month': {
      const startDate = getMonthStart(businessDate);
      const nextStartDate = getMonthStart(addBusinessDays(startDate, MAX_MONTH_DAY_COUNT));
      return { unit, startDate, endDate: addBusinessDays(nextStartDate, -1) };
    }
  }
}

export function listPeriodDates({ startDate, endDate }: Period): string[] {
  const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return Array.from({ length: dayCount }, (_, index) => addBusinessDays(startDate, index));
}

export const isInPeriod = (businessDate: string, { startDate, endDate }: Period) =>
  businessDate >= startDate && businessDate <= endDate;
