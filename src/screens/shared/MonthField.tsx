import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { SelectField } from '@/components/organisms/SelectField';
import { useFormat } from '@/hooks/useFormat';
import { capitalize } from '@/i18n/capitalize';
import { useTranslation } from '@/i18n/useTranslation';

/** Five years, for which SAT requires records. */
const MONTH_COUNT = 60;

interface MonthFieldProps {
  /** `YYYY-MM`. */
  value: string;
  onChange(month: string): void;
}

export function MonthField(props: MonthFieldProps) {
  const { t } = useTranslation();
  const { getToday, formatDate } = useFormat();
  const choices = Array.from({ length: MONTH_COUNT }, (_, monthCount) => {
    const value = format(subMonths(parseISO(getToday()), monthCount), 'yyyy-MM');
    const label = formatDate(`${value}-01`, 'LLLL yyyy');
    return { value, label: capitalize(label) };
  });
  return <SelectField label={t('importExport.export.month')} choices={choices} {...props} />;
}
