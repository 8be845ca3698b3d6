import { useState } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useRejectedItems } from '@/hooks/team/useRejectedItems';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { RejectedItemRow } from './RejectedItemRow';
import { ListPlaceholder } from '../inventory/ListPlaceholder';

export function RejectedItemsScreen() {
  const { t } = useTranslation();
  const [showsSettled, setShowsSettled] = useState(false);
  const rejectedItems = useRejectedItems(showsSettled);
  const isOnline = useIsOnline();

  return (
    <Screen title={t('navigation.routes.RejectedItems')} layout="fill">
      <SegmentedControl
        choices={[
          { value: false, label: t('team.review.open') },
          { value: true, label: t('team.rejected.settled') },
        ]}
        value={showsSettled}
        onChange={setShowsSettled}
      />
      <CardList
        items={rejectedItems}
        getKey={(rejected) => rejected.id}
        renderRow={(rejected) => <RejectedItemRow key={rejected.id} rejected={rejected} />}
        header={
          isOnline || showsSettled ? null : (
            <Notice tone="warning" icon="cloud-off-outline" message={t('team.rejected.offline')} />
          )
        }
        empty={
          <ListPlaceholder>
            <EmptyState
              icon="cloud-check-outline"
              tone="success"
              title={t(showsSettled ? 'team.rejected.noneSettled' : 'team.rejected.noneOpen')}
              message={t('team.rejected.explanation')}
            />
          </ListPlaceholder>
        }
      />
    </Screen>
  );
}
