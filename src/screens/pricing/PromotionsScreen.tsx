import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { FloatingButton } from '@/components/molecules/FloatingButton';
import { NoResults } from '@/components/molecules/NoResults';
import { SearchField } from '@/components/molecules/SearchField';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { usePromotionList } from '@/hooks/pricing/usePromotionList';
import { useTranslation } from '@/i18n/useTranslation';

import { PromotionRow } from './PromotionRow';
import { ListPlaceholder } from '../inventory/ListPlaceholder';

/** A shorter list fits on one screen. */
const MIN_SEARCHABLE_COUNT = 7;

export function PromotionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const { entries, totalCount } = usePromotionList(query);

  return (
    <Screen title={t('navigation.routes.Promotions')} layout="fill">
      {(totalCount >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <SearchField placeholder={t('pricing.list.search')} value={query} onChangeText={setQuery} />
      )}
      <CardList
        hasFloatingButton
        items={entries}
        getKey={({ promotion }) => promotion.id}
        renderRow={(entry) => <PromotionRow {...entry} />}
        empty={
          <ListPlaceholder>
            {query.trim() ? (
              <NoResults />
            ) : (
              <EmptyState
                icon="sale-outline"
                title={t('pricing.list.emptyTitle')}
                message={t('pricing.list.emptyMessage')}
              />
            )}
          </ListPlaceholder>
        }
      />
      <FloatingButton
        label={t('pricing.list.add')}
        onPress={() => navigation.navigate('PromotionEditor')}
      />
    </Screen>
  );
}
