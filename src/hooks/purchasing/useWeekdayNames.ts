import { getPeriod, listPeriodDates } from '@marchante/domain';

import { useFormat } from '../useFormat';

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** The short weekday names, Monday first: `Lun`, `Mar`. */
export function useWeekdayNames(): string[] {
  const { formatDate, getToday } = useFormat();
  return listPeriodDates(getPeriod('week', getToday())).map((date) =>
    capitalize(formatDate(date, 'EEE')),
  );
}
