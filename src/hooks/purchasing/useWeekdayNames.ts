import { getPeriod, listPeriodDates } from '@marchante/domain';

import { capitalize } from '@/i18n/capitalize';

import { useFormat } from '../useFormat';

/** The short weekday names, Monday first: `Lun`, `Mar`. */
export function useWeekdayNames(): string[] {
  const { formatDate, getToday } = useFormat();
  return listPeriodDates(getPeriod('week', getToday())).map((date) =>
    capitalize(formatDate(date, 'EEE')),
  );
}
