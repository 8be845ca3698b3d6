import {
  EXPIRY_WARNING_DAY_COUNT,
  groupBy,
  MAX_WASTE_LINE_COUNT,
  sumMilli,
  type ExpiringGoods,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { CardList } from '@/components/organisms/CardList';
import { Sheet } from '@/components/organisms/Sheet';
import { Screen } from '@/components/templates/Screen';
import { useExpiringGoods } from '@/hooks/inventory/useExpiringGoods';
import { usePermission } from '@/hooks/useAccess';
import { useFormat } from '@/hooks/useFormat';
import { useUpcomingDay } from '@/hooks/useUpcomingDay';
import { useTranslation } from '@/i18n/useTranslation';

import { ListPlaceholder } from './ListPlaceholder';
import { ProductPicture } from '../shared/ProductPicture';

export function ExpiringGoodsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStock, getToday } = useFormat();
  const formatUpcomingDay = useUpcomingDay();
  const canPromote = usePermission('manageStore');
  const allGoods = useExpiringGoods();
  const [selected, setSelected] = useState<ExpiringGoods>();
  const isExpired = ({ expiryDate }: ExpiringGoods) => expiryDate < getToday();
  const expiredGoods = allGoods.filter(isExpired);

  const describeExpiry = (goods: ExpiringGoods) =>
    t(`inventory.expiry.${isExpired(goods) ? 'expired' : 'expires'}`, {
      day: formatUpcomingDay(goods.expiryDate),
    });

  function openWaste(goods: ExpiringGoods[]): void {
    const lines = [...groupBy(goods, ({ product }) => product.id)].map(([productId, group]) => ({
      productId,
      quantityMilli: sumMilli(group.map(({ quantityMilli }) => quantityMilli)),
    }));
    setSelected(undefined);
    navigation.navigate('Waste', { reason: 'expiry', lines: lines.slice(0, MAX_WASTE_LINE_COUNT) });
  }

  function openPromotion({ product }: ExpiringGoods): void {
    setSelected(undefined);
    navigation.navigate('PromotionEditor', { target: { type: 'product', productId: product.id } });
  }

  return (
    <Screen
      title={t('inventory.expiry.title')}
      layout="fill"
      footer={
        expiredGoods.length > 0 && (
          <Button
            label={t('inventory.expiry.wasteExpired')}
            onPress={() => openWaste(expiredGoods)}
          />
        )
      }
    >
      <CardList
        items={allGoods}
        getKey={({ product, expiryDate }) => `${product.id}/${expiryDate}`}
        renderRow={(goods) => (
          <ListRow
            title={goods.product.name}
            subtitle={describeExpiry(goods)}
            leading={<ProductPicture product={goods.product} />}
            trailing={
              <Badge
                tone={isExpired(goods) ? 'danger' : 'warning'}
                label={formatStock(goods.quantityMilli, goods.product.baseUnit)}
              />
            }
            onPress={() => setSelected(goods)}
          />
        )}
        header={
          allGoods.length > 0 ? <Text color="secondary">{t('inventory.expiry.hint')}</Text> : null
        }
        empty={
          <ListPlaceholder>
            <EmptyState
              icon="check"
              tone="success"
              title={t('inventory.expiry.emptyTitle', { dayCount: EXPIRY_WARNING_DAY_COUNT })}
              message={t('inventory.expiry.emptyMessage')}
            />
          </ListPlaceholder>
        }
      />
      {selected && (
        <Sheet
          title={selected.product.name}
          subtitle={describeExpiry(selected)}
          onClose={() => setSelected(undefined)}
        >
          <RowGroup>
            {canPromote && !isExpired(selected) && (
              <ListRow
                hasChevron
                title={t('inventory.expiry.promote')}
                leading={<IconTile icon="sale-outline" tone="success" />}
                onPress={() => openPromotion(selected)}
              />
            )}
            <ListRow
              hasChevron
              title={t('inventory.waste.title')}
              leading={<IconTile icon="delete-variant" tone="warning" />}
              onPress={() => openWaste([selected])}
            />
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
