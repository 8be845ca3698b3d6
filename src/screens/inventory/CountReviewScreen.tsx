import { getCountMovementLines, getZoneNames, hasVariance } from '@marchante/domain';

import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { Notice } from '@/components/molecules/Notice';
import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useServices } from '@/hooks/appContext';
import { useFloorPlan } from '@/hooks/inventory/useFloorPlan';
import {
  useCountDraft,
  useCountedProducts,
  useCountProducts,
  useZoneName,
} from '@/hooks/inventory/useZoneCount';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useScreenExit } from '@/hooks/useScreenExit';
import { useScreenParams } from '@/hooks/useScreenParams';
import { useTranslation } from '@/i18n/useTranslation';

import { CountDifferences } from './CountDifferences';

export function CountReviewScreen() {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { device } = useServices();
  const { showToast } = useFeedback();
  const { zoneKey } = useScreenParams<'CountReview'>();
  const { zones } = useFloorPlan();
  const zoneName = useZoneName()(zoneKey);
  const countedProducts = useCountedProducts(zoneKey);
  const uncountedCount = useCountProducts(zoneKey, countedProducts).length - countedProducts.length;
  const applyCount = useCountDraft((state) => state.applyCount);

  const outcomes = countedProducts.map((counted) => counted.outcome);
  const pendingOutcomes = outcomes.filter((outcome) => outcome.status === 'pending');
  const missingZoneIds = new Set(pendingOutcomes.flatMap((outcome) => outcome.missingZoneIds));
  const zoneNames = getZoneNames([...missingZoneIds], zones).join(', ');
  const supersededCount = outcomes.filter((outcome) => outcome.status === 'superseded').length;

  const apply = useAction(async () => {
    await applyCount(zoneKey);
    device.vibrate('success');
    closeScreen();
    showToast({
      message: zoneNames
        ? t('inventory.review.saved', { zoneNames })
        : t('inventory.review.applied'),
    });
  });

  // Applying empties the draft while this screen is still visible.
  const isEmptying = apply.isRunning || countedProducts.length === 0;

  return (
    <Screen
      title={t('inventory.review.title')}
      headerRight={<Badge tone="accent" label={zoneName} />}
      layout="fill"
      footer={
        <Button label={t('inventory.review.apply')} isLoading={isEmptying} onPress={apply.run} />
      }
    >
      {isEmptying ? (
        <SkeletonRows />
      ) : (
        <CountDifferences
          productCount={countedProducts.length}
          deferredCount={pendingOutcomes.length + supersededCount}
          differences={getCountMovementLines(countedProducts.filter(hasVariance))}
        >
          {uncountedCount > 0 && (
            <Notice
              tone="warning"
              message={t('inventory.review.uncounted', { count: uncountedCount })}
            />
          )}
          {pendingOutcomes.length > 0 && (
            <Notice
              tone="warning"
              icon="map-marker-multiple-outline"
              title={t('inventory.count.missingZones', { zoneNames })}
              message={t('inventory.review.pending', {
                count: pendingOutcomes.length,
                zoneNames,
              })}
            />
          )}
          {supersededCount > 0 && (
            <Notice message={t('inventory.review.superseded', { count: supersededCount })} />
          )}
        </CountDifferences>
      )}
    </Screen>
  );
}
