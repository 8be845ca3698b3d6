import {
  FIRST_CUSTOMER_PAGE_SIZE,
  formatMoney,
  isArchivedAccount,
  searchCustomerAccounts,
  sumCents,
  type CustomerAccount,
  type CustomerFilter,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Row } from '@/components/atoms/Stack';
import { ChipBar } from '@/components/molecules/ChipBar';
import type { Choice } from '@/components/molecules/choice';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FigureTile } from '@/components/molecules/FigureTile';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useCustomerAccounts } from '@/hooks/customers/useCustomerAccounts';
import { usePermission } from '@/hooks/useAccess';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { CustomerRow } from './CustomerRow';
import { SyncBadge } from '../shared/SyncBadge';

export function CustomersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useCustomerAccounts();
  const canAdd = usePermission('editCustomers');
  const isLoading = useIsLoadingDocuments();
  const openEditor = () => navigation.navigate('CustomerEditor', {});
  const openImport = () => navigation.navigate('CustomerImport');
  const importLabel = t('importExport.import.customers.title');
  const headerRight = (
    <>
      <SyncBadge />
      {canAdd && accounts.length > 0 && (
        <IconButton icon="file-import-outline" label={importLabel} onPress={openImport} />
      )}
    </>
  );

  return (
    <Screen title={t('navigation.routes.Customers')} headerRight={headerRight} layout="fill">
      {accounts.length > 0 && <CustomerList accounts={accounts} hasFloatingButton={canAdd} />}
      {accounts.length > 0 && canAdd && (
        <FloatingButton label={t('customers.list.add')} onPress={openEditor} />
      )}
      {accounts.length === 0 && isLoading && <SkeletonRows />}
      {accounts.length === 0 && !isLoading && (
        <EmptyState
          icon="account-multiple-outline"
          title={t('customers.list.emptyTitle')}
          message={t(
            canAdd ? 'customers.list.emptyMessage' : 'customers.list.emptyMessageReadOnly',
          )}
        >
          {canAdd && (
            <>
              <Button icon="plus" label={t('customers.list.addFirst')} onPress={openEditor} />
              <Button
                variant="secondary"
                icon="file-import-outline"
                label={importLabel}
                onPress={openImport}
              />
            </>
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

interface CustomerListProps {
  accounts: CustomerAccount[];
  hasFloatingButton: boolean;
}

function CustomerList({ accounts, hasFloatingButton }: CustomerListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const [minCount, setMinCount] = useState(FIRST_CUSTOMER_PAGE_SIZE);
  const matches = useMemo(
    () => searchCustomerAccounts(accounts, { query, filter, minCount }),
    [accounts, query, filter, minCount],
  );
  const isSearching = query.trim() !== '';
  const debtsCents = accounts.map((account) => account.balanceCents).filter((cents) => cents > 0);

  const filterChoices: Choice<CustomerFilter>[] = [
    { value: 'all', label: t('common.all') },
    { value: 'owing', label: t('customers.list.owing') },
  ];
  if (filter === 'archived' || accounts.some(isArchivedAccount))
    filterChoices.push({ value: 'archived', label: t('customers.list.archived') });

  const debtTiles = (
    <Row wrap gap="md">
      <FigureTile label={t('customers.list.totalOwed')} value={formatMoney(sumCents(debtsCents))} />
      <FigureTile label={t('customers.list.owingCount')} value={String(debtsCents.length)} />
    </Row>
  );
  const emptyState =
    filter === 'owing' && !isSearching ? (
      <EmptyState icon="check" tone="success" title={t('customers.list.nobodyOwes')} />
    ) : (
      <EmptyState
        icon="magnify"
        title={t('common.noResults')}
        message={isSearching ? t('customers.list.noResultsMessage') : undefined}
      />
    );

  return (
    <>
      <SearchField placeholder={t('customers.list.search')} value={query} onChangeText={setQuery} />
      <ChipBar choices={filterChoices} value={filter} onChange={setFilter} />
      <CardList
        items={matches}
        getKey={({ customer }) => customer.id}
        hasFloatingButton={hasFloatingButton}
        header={debtsCents.length > 0 && !isSearching && filter !== 'archived' ? debtTiles : null}
        empty={emptyState}
        onEndReached={() => setMinCount(Math.max(minCount, 2 * matches.length))}
        renderRow={(account) => (
          <CustomerRow
            account={account}
            onPress={() =>
              navigation.navigate('CustomerDetail', { customerId: account.customer.id })
            }
          />
        )}
      />
    </>
  );
}
