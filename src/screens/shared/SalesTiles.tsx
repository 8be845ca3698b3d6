import { formatMoney, isProfitKnown } from '@marchante/domain';

import { Row } from '@/components/atoms/Stack';
import { FigureTile } from '@/components/molecules/FigureTile';
import { useTranslation } from '@/i18n/useTranslation';

interface SalesTilesProps {
  saleCount: number;
  revenueCents: number;
  /** Null hides the profit tile. */
  profitCents: number | null;
  uncostedCents: number;
}

export function SalesTiles({
  saleCount,
  revenueCents,
  profitCents,
  uncostedCents,
}: SalesTilesProps) {
  const { t } = useTranslation();
  const hasProfit = isProfitKnown(revenueCents, uncostedCents);
  return (
    <Row wrap gap="md">
      <FigureTile
        label={t('shifts.salesCount', { count: saleCount })}
        value={formatMoney(revenueCents)}
      />
      {profitCents !== null && !hasProfit && (
        <FigureTile label={t('shifts.profit')} value={t('common.noCosts')} color="secondary" />
      )}
      {profitCents !== null && hasProfit && (
        <FigureTile
          label={t('shifts.profit')}
          value={formatMoney(profitCents)}
          color={profitCents < 0 ? 'danger' : 'success'}
        />
      )}
    </Row>
  );
}
