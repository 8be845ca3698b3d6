import { formatPhoneNumber, type Supplier } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useWeekdayNames } from './useWeekdayNames';

/** `Mar, Vie · 55 1234 5678 · Toca fuerte`. */
export function useSupplierCaption(): (supplier: Supplier) => string {
  const { t } = useTranslation();
  const weekdayNames = useWeekdayNames();
  return ({ visitDays = [], phoneNumber, email, note }) => {
    const days =
      visitDays.length === weekdayNames.length
        ? t('purchasing.suppliers.everyDay')
        : weekdayNames.filter((_name, index) => visitDays.includes(index)).join(', ');
    const parts = [days, phoneNumber ? formatPhoneNumber(phoneNumber) : email, note];
    return parts.filter(Boolean).join(' · ') || t('purchasing.suppliers.noContact');
  };
}
