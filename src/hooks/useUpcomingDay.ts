import { addBusinessDays } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useFormat } from './useFormat';

/** Names a day inside a sentence: `hoy`, `mañana`, `el jueves` within a week, or else `el 7 ene 2027`. */
export function useUpcomingDay(): (businessDate: string) => string {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();
  return (businessDate) => {
    const today = getToday();
    if (businessDate === today) return t('purchasing.days.today');
    if (businessDate === addBusinessDays(today, 1)) return t('purchasing.days.tomorrow');
    const isThisWeek = businessDate > today && businessDate < addBusinessDays(today, 7);
    return t('purchasing.days.other', {
      day: formatDate(businessDate, isThisWeek ? 'EEEE' : 'PP'),
    });
  };
}
