import { hasFeature } from '@marchante/domain';

import { SkeletonRows } from '@/components/molecules/SkeletonRows';
import { Screen } from '@/components/templates/Screen';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { LockedFeatureScreen } from '@/screens/shared/LockedFeatureScreen';

import type { RouteDefinition } from './routeTable';

export function GuardedScreen({
  feature,
  opensBeforeQueue,
  component: Component,
}: RouteDefinition) {
  const { plan } = useStoreProfile();
  const isReady = useSyncStatus((status) => opensBeforeQueue ?? status.isQueueApplied);
  if (feature && !hasFeature(plan, feature)) return <LockedFeatureScreen feature={feature} />;
  if (isReady) return <Component />;
  return (
    <Screen>
      <SkeletonRows />
    </Screen>
  );
}
