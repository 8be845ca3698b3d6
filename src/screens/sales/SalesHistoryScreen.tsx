import { formatMoney, getPeriod } from '@marchante/domain';
import { useDeferredValue, useState } from 'react';

import { Text } from '@/components/atoms/Text';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { Notice } from '@/components/molecules/Notice';
import { SearchField } from '@/components/molecules/SearchField';
import { Section } from '@/components/molecules/Section';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useLastUncachedDate } from '@/hooks/sales/useLastUncachedDate';
import { useDaySales, useSaleSearch } from '@/hooks/sales/useSalesHistory';
import { usePermission } from '@/hooks/useAccess';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useFormat } from '@/hooks/useFormat';
import { useMemberNames } from '@/hooks/useMemberNames';
import { useTranslation } from '@/i18n/useTranslation';

import { SaleRow } from './SaleRow';
import { MissingDocumentsNotice } from '../shared/MissingDocumentsNotice';
import { PeriodPicker } from '../shared/PeriodPicker';

function DaySales({ businessDate }: { businessDate: string }) {
  const { t } = useTranslation();
  const day = useDaySales(businessDate);
  const { sales, saleCount, totalCents, error } = day;
  if (error && sales.length === 0) return <ErrorState error={error} onRetry={day.retry} />;
  if (day.isLoading) return <SkeletonRows />;
  if (sales.length === 0)
    return (
      <EmptyState
        icon="receipt-text-outline"
        title={t('sales.history.emptyTitle')}
        message={t('sales.history.emptyMessage')}
      />
    );
  return (
    <>
      <MissingDocumentsNotice progress={day} title={t('sales.history.incomplete')} />
      {day.isComplete && (
        <Section
          title={t('sales.saleCount', { count: saleCount })}
          action={<Text variant="button">{formatMoney(totalCents)}</Text>}
        />
      )}
      <CardList
        items={sales}
        getKey={(sale) => sale.id}
        renderRow={(sale) => <SaleRow sale={sale} />}
      />
    </>
  );
}

/** Why a colleague's sale is not found, and who can return it. */
function OwnSalesNotice() {
  const { t } = useTranslation();
  const ownerName = useMemberNames()(useStoreProfile().ownerId);
  const mayReturn = usePermission('processReturns');
  return (
    <Notice
      title={t('sales.history.ownSalesTitle')}
      message={t(mayReturn ? 'sales.history.ownSalesReturn' : 'sales.history.ownSales', {
        ownerName,
      })}
    />
  );
}

function SearchResults({ query }: { query: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { sales, isLoading } = useSaleSearch(query);
  const lastUncachedDate = useLastUncachedDate('sales');
  const readsAllSales = usePermission('viewAllShifts');
  return (
    <CardList
      items={sales}
      getKey={(sale) => sale.id}
      renderRow={(sale) => <SaleRow showsDay sale={sale} />}
      header={!readsAllSales && !isLoading && sales.length === 0 ? <OwnSalesNotice /> : undefined}
      empty={
        isLoading ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="magnify"
            title={t('common.noResults')}
            message={t('sales.history.searchHint', { date: formatDate(lastUncachedDate) })}
          />
        )
      }
    />
  );
}

export function SalesHistoryScreen() {
  const { t } = useTranslation();
  const [businessDate, setBusinessDate] = useState(useFormat().getToday);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  return (
    <Screen title={t('navigation.routes.SalesHistory')} layout="fill">
      <SearchField placeholder={t('sales.history.search')} value={query} onChangeText={setQuery} />
      {deferredQuery ? (
        <SearchResults query={deferredQuery} />
      ) : (
        <>
          <PeriodPicker period={getPeriod('day', businessDate)} onChange={setBusinessDate} />
          <DaySales key={businessDate} businessDate={businessDate} />
        </>
      )}
    </Screen>
  );
}
