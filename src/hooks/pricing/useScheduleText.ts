import {
  getPeriod,
  listPeriodDates,
  type PromotionStatus,
  type PromotionTerms,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useFormat } from '../useFormat';

export function useScheduleText() {
  const { t } = useTranslation();
  const { formatDate, getToday } = useFormat();

  /** Monday first. `value` is as in a promotion's `weekdays`. */
  const listWeekdays = () =>
    listPeriodDates(getPeriod('week', getToday())).map((date) => ({
      value: new Date(date).getUTCDay(),
      initial: formatDate(date, 'EEEEEE'),
      shortName: formatDate(date, 'EEE'),
      name: formatDate(date, 'EEEE'),
    }));

  const formatWeekdays = (weekdays: number[]) =>
    listWeekdays()
      .filter(({ value }) => weekdays.includes(value))
      .map(({ name, shortName }) => (weekdays.length === 1 ? name : shortName))
      .join(', ');

  /** `Solo martes · Termina el 15 ene`. */
  function describeSchedule(terms: PromotionTerms, status: PromotionStatus): string {
    const { startDate, endDate, weekdays } = terms;
    const date = status === 'upcoming' ? startDate : endDate;
    const parts = [
      weekdays &&
        status !== 'ended' &&
        t('pricing.schedule.only', { days: formatWeekdays(weekdays) }),
      date && t(`pricing.schedule.${status}`, { date: formatDate(date, t('common.dayPattern')) }),
    ];
    return parts.filter(Boolean).join(' · ') || t('pricing.schedule.always');
  }

  return { listWeekdays, describeSchedule };
}
