import { z } from 'zod';

import { addBusinessDays } from '../core/time';
import { periodicitySchema, type InvoicePeriod, type Periodicity } from '../shapes/invoices';
import { INCORPORATION_REGIME } from '../shapes/satCatalogs';

/** Identifies the period that contains `date`. */
export const periodRequestSchema = z.object({ periodicity: periodicitySchema, date: z.iso.date() });
export type PeriodRequest = z.infer<typeof periodRequestSchema>;

export function getPeriodicities(issuerTaxRegime: string | undefined): Periodicity[] {
  return periodicitySchema.options.filter(
    (periodicity) => periodicity !== 'bimonthly' || issuerTaxRegime === INCORPORATION_REGIME,
  );
}

/** A week runs from Monday to Sunday and is cut at the month's limits, because a CFDI declares one month. */
export function getInvoicePeriod({ periodicity, date }: PeriodRequest): InvoicePeriod {
  const utcDate = new Date(date);
  const [year, monthIndex, day] = [
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
  ];
  const getDate = (dayOfMonth: number, dateMonthIndex = monthIndex) =>
    new Date(Date.UTC(year, dateMonthIndex, dayOfMonth)).toISOString().slice(0, 10);
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0)).getUTCDate();
  const monday = day - ((utcDate.getUTCDay() + 6) % 7);
  const firstMonthIndex = monthIndex - (monthIndex % 2);

  const ranges: Record<Periodicity, [string, string]> = {
    daily: [date, date],
    weekly: [getDate(Math.max(monday, 1)), getDate(Math.min(monday + 6, lastDay))],
    fortnightly: day <= 15 ? [getDate(1), getDate(15)] : [getDate(16), getDate(lastDay)],
    monthly: [getDate(1), getDate(lastDay)],
    bimonthly: [getDate(1, firstMonthIndex), getDate(0, firstMonthIndex + 2)],
  };
  const [startDate, endDate] = ranges[periodicity];
  return { periodicity, startDate, endDate };
}

/** Returns the latest `periodCount` periods whose last day is `today` or earlier, newest first. */
export function listInvoicePeriods(
  periodicity: Periodicity,
  today: string,
  periodCount: number,
): InvoicePeriod[] {
  const periods: InvoicePeriod[] = [];
  let date = today;
  while (periods.length < periodCount) {
    const period = getInvoicePeriod({ periodicity, date });
    if (period.endDate <= today) periods.push(period);
    date = addBusinessDays(period.startDate, -1);
  }
  return periods;
}
