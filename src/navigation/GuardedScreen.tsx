import { hasFeature } from '@marchante/domain';

import { useStoreProfile } from '@/hooks/useDocuments';
import { LockedFeatureScreen } from '@/screens/shared/LockedFeatureScreen';

import type { RouteDefinition } from './routeTable';

export function GuardedScreen({ feature, component: Component }: RouteDefinition) {
  const { plan } = useStoreProfile();
  return feature && !hasFeature(plan, feature) ? (
    <LockedFeatureScreen feature={feature} />
  ) : (
    <Component />
  );
}
