import type { Period } from '@marchante/domain';

import { capitalize } from '@/i18n/capitalize';
import { useTranslation } from '@/i18n/useTranslation';

import { useFormat } from '../useFormat';

/** `Hoy`, `4 ene – 10 ene 2027` or `Enero 2027`. */
export function usePeriodLabel({ unit, startDate, endDate }: Period): string {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormat();
  const labels = {
    day: formatDay(startDate),
    week: `${formatDate(startDate, t('common.dayPattern'))} – ${formatDate(endDate)}`,
    month: capitalize(formatDate(startDate, 'LLLL y')),
  };
  return labels[unit];
}
