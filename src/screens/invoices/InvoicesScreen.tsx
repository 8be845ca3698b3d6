import { INVOICE_FILTERS, type InvoiceFilter } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { IconButton } from '@/components/atoms/IconButton';
import { IconTile } from '@/components/atoms/IconTile';
import { Column } from '@/components/atoms/Stack';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { ListRow } from '@/components/molecules/ListRow';
import { NoResults } from '@/components/molecules/NoResults';
import { RowGroup } from '@/components/molecules/RowGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useInvoiceList } from '@/hooks/invoices/useInvoiceList';
import { usePermission } from '@/hooks/useAccess';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { AttentionNotice } from './AttentionNotice';
import { InvoiceRow } from './InvoiceRow';
import { IssuerNotice } from './IssuerNotice';
import { NoRecentDocuments } from '../shared/NoRecentDocuments';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';

const FILTERS = Object.keys(INVOICE_FILTERS) as InvoiceFilter[];

export function InvoicesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = usePermission('manageStore');
  const isLoading = useIsLoadingDocuments();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<InvoiceFilter>('all');
  const { invoices, ...list } = useInvoiceList(filter, query);
  const isFiltered = query !== '' || filter !== 'all';

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (!list.isComplete) return <NoRecentDocuments />;
    if (isFiltered) return <NoResults />;
    return (
      <EmptyState
        icon="file-document-outline"
        title={t('invoices.list.emptyTitle')}
        message={t('invoices.list.emptyMessage')}
      />
    );
  }

  const header = (
    <Column>
      <IssuerNotice />
      <AttentionNotice onShow={() => setFilter('pending')} />
      {isOwner && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="account-group-outline" />}
            title={t('invoices.list.createGlobal')}
            subtitle={t('invoices.list.globalHint')}
            hasChevron
            onPress={() => navigation.navigate('GlobalInvoice')}
          />
        </RowGroup>
      )}
    </Column>
  );

  return (
    <Screen
      title={t('navigation.routes.Invoices')}
      layout="fill"
      headerRight={
        isOwner && (
          <IconButton
            icon="cog-outline"
            label={t('invoices.settings.title')}
            onPress={() => navigation.navigate('InvoiceSettings')}
          />
        )
      }
    >
      {(isFiltered || invoices.length > 0 || !list.isComplete) && (
        <>
          <SearchField
            placeholder={t('invoices.list.search')}
            value={query}
            onChangeText={setQuery}
          />
          <ChipBar
            choices={FILTERS.map((value) => ({ value, label: t(`invoices.list.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
      <CardList
        items={invoices}
        getKey={(invoice) => invoice.id}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        header={isFiltered ? null : header}
        empty={renderEmptyState()}
        footer={
          <OlderDocumentsFooter list={list} label={query ? t('common.older.search') : undefined} />
        }
        hasFloatingButton
      />
      <FloatingButton
        label={t('invoices.invoice')}
        onPress={() => navigation.navigate('InvoiceSalePicker')}
      />
    </Screen>
  );
}
