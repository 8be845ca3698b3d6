import type { StoreDocument } from '@marchante/domain';
import { useState } from 'react';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Notice } from '@/components/molecules/Notice';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useReviewFlags } from '@/hooks/team/useReviewFlags';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useTranslation } from '@/i18n/useTranslation';

import { ReviewFlagRow, SelectableFlagRow } from './ReviewFlagRow';
import { useFlagResolution } from './useFlagResolution';
import { ListPlaceholder } from '../inventory/ListPlaceholder';
import { NoRecentDocuments } from '../shared/NoRecentDocuments';
import { OlderDocumentsFooter } from '../shared/OlderDocumentsFooter';

export function ReviewListScreen() {
  const { t } = useTranslation();
  const [showsResolved, setShowsResolved] = useState(false);
  const [isSelecting, setIsSelecting] = useState(false);
  const { documents: flags, ...progress } = useReviewFlags(showsResolved);
  const isOnline = useIsOnline();

  if (isSelecting) return <FlagSelection flags={flags} onClose={() => setIsSelecting(false)} />;
  return (
    <Screen
      title={t('navigation.routes.ReviewList')}
      layout="fill"
      footer={
        !showsResolved &&
        flags.length > 1 && (
          <Button
            variant="secondary"
            icon="checkbox-multiple-marked-outline"
            label={t('team.review.select.start')}
            onPress={() => setIsSelecting(true)}
          />
        )
      }
    >
      <SegmentedControl
        choices={[
          { value: false, label: t('team.review.open') },
          { value: true, label: t('team.review.resolved') },
        ]}
        value={showsResolved}
        onChange={setShowsResolved}
      />
      <CardList
        items={flags}
        getKey={(flag) => flag.id}
        renderRow={(flag) => <ReviewFlagRow key={flag.id} flag={flag} />}
        header={
          isOnline || showsResolved ? null : (
            <Notice tone="warning" icon="cloud-off-outline" message={t('team.review.offline')} />
          )
        }
        empty={
          <ListPlaceholder>
            {progress.isComplete ? (
              <EmptyState
                icon="flag-checkered"
                tone="success"
                title={t(showsResolved ? 'team.review.noneResolved' : 'team.review.noneOpen')}
                message={t('team.review.explanation')}
              />
            ) : (
              <NoRecentDocuments />
            )}
          </ListPlaceholder>
        }
        footer={<OlderDocumentsFooter list={progress} />}
      />
    </Screen>
  );
}

interface FlagSelectionProps {
  flags: readonly StoreDocument<'reviewFlags'>[];
  onClose(): void;
}

function FlagSelection({ flags, onClose }: FlagSelectionProps) {
  const { t } = useTranslation();
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const { resolveFlags, isRunning } = useFlagResolution(onClose);
  const flagIds = flags.map(({ id }) => id);
  // Another phone can resolve a checked flag, and one that arrives meanwhile stays unchecked.
  const selectedIds = flagIds.filter((id) => checkedIds.has(id));
  const areAllSelected = selectedIds.length === flagIds.length;

  function toggleFlag(flagId: string): void {
    const nextIds = new Set(checkedIds);
    if (!nextIds.delete(flagId)) nextIds.add(flagId);
    setCheckedIds(nextIds);
  }

  return (
    <Screen
      title={t('navigation.routes.ReviewList')}
      layout="fill"
      headerRight={<Button variant="plain" label={t('common.cancel')} onPress={onClose} />}
      footer={
        <Button
          label={t('team.review.select.resolve')}
          detail={String(selectedIds.length)}
          disabled={selectedIds.length === 0}
          isLoading={isRunning}
          onPress={() => resolveFlags(selectedIds)}
        />
      }
    >
      <Button
        variant="secondary"
        label={t(areAllSelected ? 'team.review.select.none' : 'team.review.select.all')}
        onPress={() => setCheckedIds(new Set(areAllSelected ? [] : flagIds))}
      />
      <CardList
        items={flags}
        extraData={checkedIds}
        getKey={(flag) => flag.id}
        renderRow={(flag) => (
          <SelectableFlagRow
            flag={flag}
            isSelected={checkedIds.has(flag.id)}
            onToggle={() => toggleFlag(flag.id)}
          />
        )}
      />
    </Screen>
  );
}
