import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/molecules/EmptyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SegmentedControl } from '@/components/molecules/SegmentedControl';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { CardList } from '@/components/organisms/CardList';
import { Screen } from '@/components/templates/Screen';
import { useReviewFlags } from '@/hooks/team/useReviewFlags';

import { ReviewFlagRow } from './ReviewFlagRow';

export function ReviewListScreen() {
  const { t } = useTranslation();
  const [showsResolved, setShowsResolved] = useState(false);
  const { documents, isLoading, error, retry, loadMore } = useReviewFlags(showsResolved);

  function renderEmptyState() {
    if (isLoading) return <SkeletonRows />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        icon="flag-checkered"
        tone="success"
        title={t(showsResolved ? 'team.review.noneResolved' : 'team.review.noneOpen')}
        message={t('team.review.explanation')}
      />
    );
  }

  return (
    <Screen title={t('navigation.routes.ReviewList')} layout="fill">
      <SegmentedControl
        choices={[
          { value: false, label: t('team.review.open') },
          { value: true, label: t('team.review.resolved') },
        ]}
        value={showsResolved}
        onChange={setShowsResolved}
      />
      <CardList
        items={documents}
        getKey={(flag) => flag.id}
        renderRow={(flag) => <ReviewFlagRow key={flag.id} flag={flag} />}
        empty={renderEmptyState()}
        onEndReached={loadMore}
      />
    </Screen>
  );
}
