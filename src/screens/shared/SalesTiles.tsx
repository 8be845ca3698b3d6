import { formatMoney } from '@marchante/domain';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/atoms/Stack';
import { FigureTile } from '@/components/molecules/FigureTile';

interface SalesTilesProps {
  saleCount: number;
  revenueCents: number;
  /** Null hides the profit tile. */
  profitCents: number | null;
}

export function SalesTiles({ saleCount, revenueCents, profitCents }: SalesTilesProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="md">
      <FigureTile
        label={t('shifts.salesCount', { count: saleCount })}
        value={formatMoney(revenueCents)}
      />
      {profitCents !== null && (
        <FigureTile
          label={t('shifts.profit')}
          value={formatMoney(profitCents)}
          color={profitCents < 0 ? 'danger' : 'success'}
        />
      )}
    </Row>
  );
}
