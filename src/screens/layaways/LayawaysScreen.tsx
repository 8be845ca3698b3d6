import {
  calculateLayawayBalance,
  formatMoney,
  sumCents,
  sumLayawayPayments,
} from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/atoms/Stack';
import { ChipBar } from '@/components/molecules/ChipBar';
import { EmptyState } from '@/components/molecules/EmptyState';
import { FigureTile } from '@/components/molecules/FigureTile';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useLayawayList, type LayawayFilter } from '@/hooks/layaways/useLayawayList';
import { useFeature } from '@/hooks/useAccess';
import { useIsLoadingDocuments } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { LayawayRow } from './LayawayRow';
import { LockedFeatureScreen } from '../shared/LockedFeatureScreen';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';
import { SyncBadge } from '../shared/SyncBadge';

const FILTERS: LayawayFilter[] = ['open', 'overdue', 'closed'];

export function LayawaysScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoading = useIsLoadingDocuments();
  const { isIncluded } = useFeature('layaways');
  const [filter, setFilter] = useState<LayawayFilter>('open');
  const [query, setQuery] = useState('');
  const { lists, matches, progress, isEmpty } = useLayawayList(filter, query);
  const isSearching = query.trim() !== '';
  if (isEmpty && !isLoading && !isIncluded) return <LockedFeatureScreen feature="layaways" />;

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (isSearching) return <NoResults />;
    if (filter === 'overdue')
      return <EmptyState icon="check" tone="success" title={t('layaways.list.empty.overdue')} />;
    if (filter === 'closed')
      return <EmptyState icon="tag-heart-outline" title={t('layaways.list.empty.closed')} />;
    return (
      <EmptyState
        icon="tag-heart-outline"
        title={t('layaways.list.empty.open')}
        message={t('layaways.list.emptyMessage')}
      >
        <Button
          label={t('layaways.list.goToCheckout')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Checkout' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  const totalTiles = (
    <Row wrap gap="md">
      <FigureTile
        label={t('layaways.list.toCollect')}
        value={formatMoney(sumCents(matches.map(calculateLayawayBalance)))}
      />
      <FigureTile
        label={t('layaways.list.collected')}
        value={formatMoney(sumCents(matches.map(sumLayawayPayments)))}
      />
    </Row>
  );
  const choices = FILTERS.map((value) => {
    const label = t(`layaways.list.filters.${value}`);
    const count = value === 'closed' ? 0 : lists[value].length;
    return { value, label: count > 0 ? `${label} · ${count}` : label };
  });

  return (
    <Screen title={t('common.features.layaways')} headerRight={<SyncBadge />} layout="fill">
      <SearchField placeholder={t('layaways.list.search')} value={query} onChangeText={setQuery} />
      <ChipBar choices={choices} value={filter} onChange={setFilter} />
      <CardList
        items={matches}
        getKey={(layaway) => layaway.id}
        renderRow={(layaway) => <LayawayRow layaway={layaway} />}
        header={filter !== 'closed' && !isSearching && matches.length > 0 ? totalTiles : null}
        empty={renderEmptyState()}
        footer={filter === 'closed' ? <OlderDocumentsFooter list={progress} /> : null}
      />
    </Screen>
  );
}
