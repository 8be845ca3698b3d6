import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { ListRow } from '@/components/molecules/ListRow';
import { RowGroup } from '@/components/molecules/RowGroup';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useOrderSuggestion } from '@/hooks/purchasing/useOrderLines';
import { useOrderList, type OrderFilter } from '@/hooks/purchasing/useOrderList';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { OrderRow } from './OrderRow';
import { PurchasingAlerts } from './PurchasingAlerts';
import { ListPlaceholder } from '../inventory/ListPlaceholder';
import { NoRecentDocuments } from '../shared/NoRecentDocuments';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';
import { SyncBadge } from '../shared/SyncBadge';

const STATUS_FILTERS = ['sent', 'draft', 'received'] as const;

export function PurchaseOrdersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { suggestLines, describeEmptySuggestion } = useOrderSuggestion();
  const [filter, setFilter] = useState<OrderFilter>('all');
  const { orders, hasOrders, ...list } = useOrderList(filter);

  function openSuggestedOrder(): void {
    const lines = suggestLines(null);
    if (lines.length > 0) navigation.navigate('PurchaseOrderEditor', { lines });
    else showToast({ message: describeEmptySuggestion(null) });
  }

  const shortcuts = (
    <Column>
      <PurchasingAlerts />
      <RowGroup>
        <ListRow
          hasChevron
          title={t('purchasing.editor.suggest')}
          subtitle={t('purchasing.list.suggestHint')}
          leading={<IconTile icon="lightbulb-outline" />}
          onPress={openSuggestedOrder}
        />
        <ListRow
          hasChevron
          title={t('purchasing.list.receiveWithoutOrder')}
          subtitle={t('purchasing.list.receiveHint')}
          leading={<IconTile icon="truck-outline" />}
          onPress={() => navigation.navigate('GoodsReceipt')}
        />
        <ListRow
          hasChevron
          title={t('navigation.routes.Suppliers')}
          leading={<IconTile icon="account-tie-outline" />}
          onPress={() => navigation.navigate('Suppliers')}
        />
      </RowGroup>
    </Column>
  );

  return (
    <Screen title={t('navigation.routes.PurchaseOrders')} layout="fill" headerRight={<SyncBadge />}>
      {(hasOrders || filter !== 'all') && (
        <ChipBar<OrderFilter>
          value={filter}
          onChange={setFilter}
          choices={[
            { value: 'all', label: t('common.all') },
            ...STATUS_FILTERS.map((value) => ({
              value,
              label: t(`purchasing.list.filters.${value}`),
            })),
          ]}
        />
      )}
      <CardList
        hasFloatingButton
        items={orders}
        getKey={(order) => order.id}
        renderRow={(order) => <OrderRow order={order} />}
        header={filter === 'all' ? shortcuts : null}
        footer={<OlderDocumentsFooter list={list} />}
        empty={
          <ListPlaceholder>
            {list.isComplete ? (
              <EmptyState
                icon="clipboard-text-outline"
                title={t(`purchasing.list.${hasOrders ? 'noneInFilter' : 'emptyTitle'}`)}
                message={t('purchasing.list.emptyMessage')}
              />
            ) : (
              <NoRecentDocuments />
            )}
          </ListPlaceholder>
        }
      />
      <FloatingButton
        label={t('purchasing.list.newOrder')}
        onPress={() => navigation.navigate('PurchaseOrderEditor')}
      />
    </Screen>
  );
}
