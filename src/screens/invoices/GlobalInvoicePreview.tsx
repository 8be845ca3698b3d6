import { formatMoney, type CallableOutput } from '@marchante/domain';

import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { MainFigure } from '@/components/molecules/MainFigure';
import { Notice } from '@/components/molecules/Notice';
import { useTranslation } from '@/i18n/useTranslation';

/** From about this many sales, a period can need several invoices. */
const SPLIT_HINT_SALE_COUNT = 1000;

export function GlobalInvoicePreview({
  saleCount,
  totalCents,
  unpaidSaleCount,
}: CallableOutput<'previewGlobalInvoice'>) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <MainFigure label={t('invoices.global.uninvoiced')} value={formatMoney(totalCents)} />
        <Text color="secondary" align="center">
          {saleCount > 0
            ? t('invoices.saleCount', { count: saleCount })
            : t('errors.nothing_to_invoice')}
        </Text>
      </Card>
      {unpaidSaleCount > 0 && (
        <Notice tone="warning" message={t('invoices.global.unpaid', { count: unpaidSaleCount })} />
      )}
      {saleCount >= SPLIT_HINT_SALE_COUNT && <Notice message={t('invoices.global.splitHint')} />}
    </>
  );
}
