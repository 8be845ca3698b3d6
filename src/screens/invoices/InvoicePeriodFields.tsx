import {
  getInvoicePeriod,
  getPeriodicities,
  listInvoicePeriods,
  type InvoicePeriod,
  type Periodicity,
} from '@marchante/domain';

import { SelectField } from '@/components/organisms/SelectField';
import { useInvoiceText } from '@/hooks/invoices/useInvoiceText';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

const SELECTABLE_PERIOD_COUNT = 36;

export const getLatestPeriod = (periodicity: Periodicity, today: string) =>
  listInvoicePeriods(periodicity, today, 1)[0] as InvoicePeriod;

interface InvoicePeriodFieldsProps {
  period: InvoicePeriod;
  onChange(period: InvoicePeriod): void;
}

export function InvoicePeriodFields({ period, onChange }: InvoicePeriodFieldsProps) {
  const { t } = useTranslation();
  const { issuer } = useStoreProfile();
  const today = useFormat().getToday();
  const { formatPeriod } = useInvoiceText();
  const { periodicity } = period;
  return (
    <>
      <SelectField
        label={t('invoices.global.periodicity')}
        choices={getPeriodicities(issuer?.taxRegime).map((value) => ({
          value,
          label: t(`invoices.global.periodicities.${value}`),
        }))}
        value={periodicity}
        onChange={(value) => onChange(getLatestPeriod(value, today))}
      />
      <SelectField
        label={t('invoices.global.period')}
        choices={listInvoicePeriods(periodicity, today, SELECTABLE_PERIOD_COUNT).map((choice) => ({
          value: choice.startDate,
          label: formatPeriod(choice),
        }))}
        value={period.startDate}
        onChange={(date) => onChange(getInvoicePeriod({ periodicity, date }))}
      />
    </>
  );
}
