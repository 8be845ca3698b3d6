import { getCheapestPlan, type Feature } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useTranslation } from '@/i18n/useTranslation';

/** Replaces a screen while the store's plan lacks its feature. */
export function LockedFeatureScreen({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = t(`common.plans.${getCheapestPlan(feature)}`);
  return (
    <Screen
      title={t(`common.features.${feature}`)}
      footer={
        <Button
          label={t('common.locked.action')}
          onPress={() => navigation.navigate('Plan', { feature })}
        />
      }
    >
      <EmptyState
        icon="lock-outline"
        title={t('common.locked.title', { plan })}
        message={t('common.locked.message')}
      />
    </Screen>
  );
}
