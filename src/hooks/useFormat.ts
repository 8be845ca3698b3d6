import {
  addBusinessDays,
  getBusinessDate,
  getLocalDateTime,
  type BaseUnit,
} from '@marchante/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';

import { formatStock } from '@/i18n/formatStock';
import { useTranslation } from '@/i18n/useTranslation';

import { useWorkspace } from './appContext';
import { useStoreProfile } from './useDocuments';

/** Formats quantities and dates in the app's language and the store's timezone. */
export function useFormat() {
  const { t, language } = useTranslation();
  const { clock } = useWorkspace();
  const { timezone } = useStoreProfile();
  const locale = language === 'en' ? enUS : es;

  return useMemo(() => {
    const getDate = (timestampMs: number) => getBusinessDate({ timestampMs, timezone });
    const getToday = () => getDate(clock.getTimeMs());
    const formatTime = (timestampMs: number) =>
      getLocalDateTime({ timestampMs, timezone }).slice(11, 16);

    /** Formats a `YYYY-MM-DD` date with a date-fns pattern; the default gives `7 ene 2027`. */
    const formatDate = (businessDate: string, pattern = 'PP') =>
      format(parseISO(businessDate), pattern, { locale });

    /** `Hoy`, `Ayer` or `7 ene`, with the year when it is not the current one. */
    function formatDay(businessDate: string): string {
      const today = getToday();
      if (businessDate === today) return t('common.today');
      if (businessDate === addBusinessDays(today, -1)) return t('common.yesterday');
      return formatDate(
        businessDate,
        businessDate.slice(0, 4) === today.slice(0, 4) ? t('common.dayPattern') : undefined,
      );
    }

    return {
      getDate,
      getToday,
      formatTime,
      formatDate,
      formatDay,
      /** `Hoy, 10:42`, for screens. */
      formatDayAndTime: (timestampMs: number) =>
        `${formatDay(getDate(timestampMs))}, ${formatTime(timestampMs)}`,
      /** `7 ene 2027, 10:42`, for text that leaves the app. */
      formatDateAndTime: (timestampMs: number) =>
        `${formatDate(getDate(timestampMs))}, ${formatTime(timestampMs)}`,
      formatStock: (milli: number, unit: BaseUnit) => formatStock(t, milli, unit),
    };
  }, [t, locale, clock, timezone]);
}
