import { formatMoney, matchesQuery, sortByName } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconTile } from '@/components/atoms/IconTile';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { ListRow } from '@/components/molecules/ListRow';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useSupplierCaption } from '@/hooks/purchasing/useSupplierCaption';
import { useSupplierDebts } from '@/hooks/purchasing/useSupplierVisits';
import { usePermission } from '@/hooks/useAccess';
import { useDocuments } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

import { ListPlaceholder } from '../inventory/ListPlaceholder';

export function SuppliersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const suppliers = useDocuments('suppliers');
  const formatCaption = useSupplierCaption();
  const debts = useSupplierDebts();
  const canViewCost = usePermission('viewCost');
  const [query, setQuery] = useState('');
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  const hasArchived = suppliers.some((supplier) => supplier.isArchived);
  const visibleSuppliers = sortByName(suppliers).filter(
    ({ name, phoneNumber, isArchived }) =>
      isArchived === (isArchiveSelected && hasArchived) &&
      matchesQuery(`${name} ${phoneNumber ?? ''}`, query),
  );

  function describeDebt(supplierId: string) {
    const debt = canViewCost && debts.find((each) => each.supplierId === supplierId);
    return debt ? { value: formatMoney(debt.debtCents), detail: t('purchasing.debts.badge') } : {};
  }

  return (
    <Screen title={t('navigation.routes.Suppliers')} layout="fill">
      {suppliers.length > 0 && (
        <SearchField
          placeholder={t('purchasing.suppliers.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {hasArchived && (
        <ChipBar
          value={isArchiveSelected}
          onChange={setIsArchiveSelected}
          choices={[
            { value: false, label: t('purchasing.suppliers.active') },
            { value: true, label: t('purchasing.suppliers.archived') },
          ]}
        />
      )}
      <CardList
        hasFloatingButton
        items={visibleSuppliers}
        getKey={(supplier) => supplier.id}
        renderRow={(supplier) => (
          <ListRow
            hasChevron
            title={supplier.name}
            subtitle={formatCaption(supplier)}
            leading={
              <IconTile
                icon="account-tie-outline"
                tone={supplier.isArchived ? 'neutral' : 'info'}
              />
            }
            {...describeDebt(supplier.id)}
            onPress={() => navigation.navigate('Supplier', { supplierId: supplier.id })}
          />
        )}
        empty={
          <ListPlaceholder>
            {query.trim() ? (
              <NoResults />
            ) : (
              <EmptyState
                icon="account-tie-outline"
                title={t('purchasing.suppliers.emptyTitle')}
                message={t('purchasing.suppliers.emptyMessage')}
              />
            )}
          </ListPlaceholder>
        }
      />
      <FloatingButton
        label={t('purchasing.supplier')}
        onPress={() => navigation.navigate('SupplierEditor')}
      />
    </Screen>
  );
}
