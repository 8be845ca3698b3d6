import { formatMoney, type CartExchange } from '@marchante/domain';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useTranslation } from '@/i18n/useTranslation';

/** The goods that an exchange takes back, under the cart's own lines. */
export function ReturnedLines({ exchange }: { exchange: CartExchange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {exchange.lines.map(({ lineIndex, description, refundCents, isWaste }) => (
        <ListRow
          key={lineIndex}
          leading={<IconTile icon="arrow-u-left-top" tone="info" />}
          title={description}
          subtitle={[
            t('payment.exchange.returns', { receiptNumber: exchange.receiptNumber }),
            isWaste && t('sales.waste.label'),
          ]
            .filter(Boolean)
            .join(' · ')}
          value={formatMoney(-refundCents)}
        />
      ))}
    </RowGroup>
  );
}
