import { hasFeature, type Feature, type Permission } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { useWorkspace } from './appContext';
import { useStoreProfile } from './useDocuments';

export function usePermission(permission: Permission): boolean {
  return useWorkspace().member.permissions.includes(permission);
}

/** `runOrOpenPlan` runs an action when the plan includes `feature`, and opens the Plan screen otherwise. */
export function useFeature(feature: Feature) {
  const navigation = useNavigation();
  const isIncluded = hasFeature(useStoreProfile().plan, feature);
  return {
    isIncluded,
    runOrOpenPlan: (action: () => void) =>
      isIncluded ? action() : navigation.navigate('Plan', { feature }),
  };
}
