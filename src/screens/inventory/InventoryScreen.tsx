import { formatCount, formatMoney } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Column } from '@/components/atoms/Stack';
import { Text } from '@/components/atoms/Text';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { NoResults } from '@/components/molecules/NoResults';
import { ValueRow } from '@/components/molecules/ValueRow';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useInventoryList, type InventoryFilter } from '@/hooks/inventory/useInventoryList';
import { usePermission } from '@/hooks/useAccess';
import { useTranslation } from '@/i18n/useTranslation';

import { InventoryRow } from './InventoryRow';
import { InventoryShortcuts } from './InventoryShortcuts';
import { ListPlaceholder } from './ListPlaceholder';
import { ProductScanSearchField } from './ProductScanSearchField';
import { SyncBadge } from '../shared/SyncBadge';

const LEVEL_FILTERS = ['low', 'out', 'negative', 'unknown'] as const;

export function InventoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canViewCost = usePermission('viewCost');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InventoryFilter>('all');
  const { products, summary, isEmpty, loadMore } = useInventoryList(query, filter);
  const isFiltered = query.trim() !== '' || filter !== 'all';

  if (isEmpty) return <EmptyInventoryScreen />;

  const { valueCents } = summary;
  const valueCard = (
    <Card>
      <ValueRow
        isTotal
        label={t('inventory.stockValue')}
        value={valueCents === null ? t('inventory.unknownStockValue') : formatMoney(valueCents)}
      />
      {summary.missingCostCount > 0 && (
        <Text variant="caption" color="secondary">
          {t('inventory.list.missingCost', { count: summary.missingCostCount })}
        </Text>
      )}
    </Card>
  );

  return (
    <Screen title={t('navigation.routes.Inventory')} headerRight={<SyncBadge />} layout="fill">
      <ProductScanSearchField
        placeholder={t('common.searchProduct')}
        query={query}
        onChangeQuery={setQuery}
        onScanProduct={({ id }) => navigation.navigate('ProductStock', { productId: id })}
      />
      <ChipBar<InventoryFilter>
        value={filter}
        onChange={setFilter}
        choices={[
          { value: 'all', label: t('common.all') },
          ...LEVEL_FILTERS.map((level) => ({
            value: level,
            label: t(`inventory.list.filters.${level}`, {
              total: formatCount(summary.countsByLevel[level]),
            }),
          })),
        ]}
      />
      <CardList
        // A new list starts at the top.
        key={`${filter}/${Boolean(query)}`}
        items={products}
        onEndReached={loadMore}
        getKey={(product) => product.id}
        renderRow={(product) => <InventoryRow product={product} />}
        header={
          isFiltered ? null : (
            <Column>
              {canViewCost && valueCard}
              <InventoryShortcuts />
            </Column>
          )
        }
        empty={
          query.trim() || filter === 'all' ? (
            <NoResults />
          ) : (
            <EmptyState icon="check" tone="success" title={t(`inventory.list.none.${filter}`)} />
          )
        }
      />
    </Screen>
  );
}

function EmptyInventoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEditCatalog = usePermission('editCatalog');
  return (
    <Screen title={t('navigation.routes.Inventory')} headerRight={<SyncBadge />}>
      <ListPlaceholder>
        <EmptyState
          icon="package-variant-closed"
          title={t('inventory.list.emptyTitle')}
          message={t('inventory.list.emptyMessage')}
        >
          {canEditCatalog && (
            <Button
              icon="plus"
              label={t('inventory.list.addProduct')}
              onPress={() => navigation.navigate('ProductEditor')}
            />
          )}
        </EmptyState>
      </ListPlaceholder>
    </Screen>
  );
}
