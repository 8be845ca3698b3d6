import { formatMoney, formatTaxName, type InvoiceTotals } from '@marchante/domain';
import { Divider } from 'react-native-paper';

import { Card } from '@/components/atoms/Card';
import { ValueRow } from '@/components/molecules/ValueRow';
import { useTranslation } from '@/i18n/useTranslation';

export function InvoiceTotalsCard({ totals }: { totals: InvoiceTotals }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ValueRow label={t('invoices.editor.subtotal')} value={formatMoney(totals.subtotalCents)} />
      {totals.discountCents > 0 && (
        <ValueRow
          label={t('invoices.editor.discount')}
          value={formatMoney(-totals.discountCents)}
        />
      )}
      {totals.transfers.map((tax) => (
        <ValueRow
          key={formatTaxName(tax)}
          label={formatTaxName(tax)}
          value={formatMoney(tax.amountCents)}
        />
      ))}
      {totals.withholdings.map((tax) => (
        <ValueRow
          key={tax.tax}
          label={t('invoices.editor.withholding', { tax: formatTaxName(tax) })}
          value={formatMoney(-tax.amountCents)}
        />
      ))}
      <Divider bold />
      <ValueRow isTotal label={t('common.total')} value={formatMoney(totals.totalCents)} />
    </Card>
  );
}
