import { getBlockingFeature, getCheapestPlan, type Permission } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/molecules/Notice';
import { useStoreProfile } from '@/hooks/useDocuments';
import { useTranslation } from '@/i18n/useTranslation';

/** Warns that a member with `permissions` would take a seat and find every screen locked by the plan. */
export function LockedAccessNotice({ permissions }: { permissions: readonly Permission[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feature = getBlockingFeature(permissions, useStoreProfile().plan);
  if (!feature) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-outline"
      message={t('team.lockedAccess.message', {
        plan: t(`common.plans.${getCheapestPlan(feature)}`),
      })}
      action={{
        label: t('team.lockedAccess.action'),
        onPress: () => navigation.navigate('Plan', { feature }),
      }}
    />
  );
}
