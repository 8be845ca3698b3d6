import { buildNonIncomeRows, type NonIncomeTotals } from '@/hooks/pricing/nonIncomeRows';
import { useTranslation } from '@/i18n/useTranslation';

import { CashCard } from '../shifts/CashCard';

/** Deposits, principals and rounding. Renders nothing without them. */
export function NonIncomeCard({ totals }: { totals: NonIncomeTotals }) {
  const { t } = useTranslation();
  const rows = buildNonIncomeRows(t, totals);
  return rows.length > 0 ? <CashCard title={t('pricing.nonIncome.title')} rows={rows} /> : null;
}
