import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconTile } from '@/components/atoms/IconTile';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { usePriceListActions, usePriceListSummaries } from '@/hooks/customers/usePriceLists';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { PriceListNameSheet } from './PriceListNameSheet';

export function PriceListsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaries = usePriceListSummaries();
  const isLoading = useIsLoadingDocuments();
  const { createPriceList } = usePriceListActions();
  const [isAdding, setIsAdding] = useState(false);

  async function addPriceList(name: string): Promise<void> {
    const priceListId = await createPriceList(name);
    setIsAdding(false);
    navigation.navigate('PriceListEditor', { priceListId });
  }

  return (
    <Screen
      title={t('navigation.routes.PriceLists')}
      footer={
        <Button
          icon="plus"
          label={t('customers.priceLists.add')}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <RowGroup>
        {summaries.map(({ id, name, productCount, customerCount }) => (
          <ListRow
            key={id}
            hasChevron
            title={name}
            subtitle={[
              t('customers.priceLists.productCount', { count: productCount }),
              t('customers.priceLists.customerCount', { count: customerCount }),
            ].join(' · ')}
            leading={<IconTile icon="tag-multiple-outline" />}
            onPress={() => navigation.navigate('PriceListEditor', { priceListId: id })}
          />
        ))}
      </RowGroup>
      {summaries.length === 0 && isLoading && <SkeletonRows rowCount={2} />}
      {summaries.length === 0 && !isLoading && (
        <EmptyState
          icon="tag-multiple-outline"
          title={t('customers.priceLists.emptyTitle')}
          message={t('customers.priceLists.emptyMessage')}
        />
      )}
      {isAdding && (
        <PriceListNameSheet
          title={t('customers.priceLists.newTitle')}
          name=""
          onSave={addPriceList}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
