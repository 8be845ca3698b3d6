import { formatMoney, UNSOLD_DAY_COUNT } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { useUnsoldStock } from '@/hooks/reports/useUnsoldStock';
import { useTranslation } from '@/i18n/useTranslation';

/** Renders nothing when all the stock has sold. */
export function UnsoldStockLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { products, valueCents, error } = useUnsoldStock();
  const count = products.length;
  if (count === 0 && !error) return null;
  return (
    <RowGroup>
      <ListRow
        hasChevron
        leading={<IconTile icon="snail" tone="info" />}
        title={
          valueCents
            ? t('reports.unsold.value', { amount: formatMoney(valueCents) })
            : t('reports.unsold.noValue')
        }
        subtitle={
          count > 0 ? t('reports.unsold.count', { count, days: UNSOLD_DAY_COUNT }) : undefined
        }
        onPress={() => navigation.navigate('UnsoldStock')}
      />
    </RowGroup>
  );
}
