import {
  calculateNetTotal,
  formatMoney,
  MAX_NAMED_INVOICE_SALE_COUNT,
  sumNetTotals,
  type StoreDocument,
} from '@marchante/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { SelectionMark } from '@/components/atoms/SelectionMark';
import { Touchable } from '@/components/atoms/Touchable';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useUninvoicedSales } from '@/hooks/invoices/useInvoiceSales';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

type StoredSale = StoreDocument<'sales'>;

export function InvoiceSalePickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { formatDayAndTime } = useFormat();
  const isLoading = useIsLoadingDocuments();
  const [query, setQuery] = useState('');
  const [selectedSales, setSelectedSales] = useState<StoredSale[]>([]);
  const { sales, unpaidSaleIds, customerNames } = useUninvoicedSales(query);
  const saleIds = selectedSales.map((sale) => sale.id);

  function toggleSale(sale: StoredSale): void {
    if (saleIds.includes(sale.id))
      setSelectedSales(selectedSales.filter(({ id }) => id !== sale.id));
    else if (saleIds.length < MAX_NAMED_INVOICE_SALE_COUNT)
      setSelectedSales([...selectedSales, sale]);
    else
      showToast({ message: t('invoices.picker.limit', { count: MAX_NAMED_INVOICE_SALE_COUNT }) });
  }

  function renderSale(sale: StoredSale) {
    const isSelected = saleIds.includes(sale.id);
    const isUnpaid = unpaidSaleIds.has(sale.id);
    const customerName = customerNames.get(sale.customerId);
    return (
      <Touchable role="checkbox" aria-checked={isSelected} onPress={() => toggleSale(sale)}>
        <ListRow
          leading={<SelectionMark type="checkbox" isSelected={isSelected} />}
          title={sale.receiptNumber}
          subtitle={[formatDayAndTime(sale.createdAtMs), customerName].filter(Boolean).join('\n')}
          value={formatMoney(calculateNetTotal(sale))}
          trailing={isUnpaid && <Badge tone="warning" label={t('invoices.picker.unpaid')} />}
        />
      </Touchable>
    );
  }

  const emptyState = query ? (
    <NoResults />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t('invoices.picker.emptyTitle')}
      message={t('invoices.picker.emptyMessage')}
    />
  );

  const hasSelection = saleIds.length > 0;
  return (
    <Screen
      title={t('invoices.picker.title')}
      layout="fill"
      footer={
        <Button
          label={
            hasSelection
              ? t('invoices.picker.nextWithCount', { count: saleIds.length })
              : t('invoices.picker.next')
          }
          detail={hasSelection ? formatMoney(sumNetTotals(selectedSales)) : undefined}
          disabled={!hasSelection}
          onPress={() => navigation.dispatch(StackActions.replace('InvoiceEditor', { saleIds }))}
        />
      }
    >
      <SearchField
        placeholder={t('invoices.picker.search')}
        value={query}
        onChangeText={setQuery}
      />
      <CardList
        items={sales}
        extraData={selectedSales}
        getKey={(sale) => sale.id}
        renderRow={renderSale}
        empty={isLoading ? <SkeletonRows /> : emptyState}
      />
    </Screen>
  );
}
