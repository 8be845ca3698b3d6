import type { CartEntry } from '@marchante/domain';

import { Icon } from '@/components/atoms/Icon';
import { Row } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { useStockShortage } from '@/hooks/checkout/useStockShortage';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/i18n/useTranslation';

export function StockWarning({ line }: { line: CartEntry }) {
  const { t } = useTranslation();
  const { formatStock } = useFormat();
  const stockMilli = useStockShortage(line);
  if (stockMilli === undefined) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-outline" size={14} color="warning" />
      <Text variant="label" color="warning" fill>
        {stockMilli > 0
          ? t('checkout.line.lowStock', { stock: formatStock(stockMilli, line.baseUnit) })
          : t('checkout.line.outOfStock')}
      </Text>
    </Row>
  );
}
