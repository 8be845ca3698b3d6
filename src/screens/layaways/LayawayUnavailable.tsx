import { getClosedLayawayRejection } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/atoms/Button';
import { EmptyState } from '@/components/molecules/EmptyState';
import { Screen } from '@/components/templates/Screen';
import { useTranslation } from '@/i18n/useTranslation';

import type { LayawayProps } from './LayawayLoader';

/** Replaces a form whose layaway another phone has just paid off or closed. */
export function LayawayUnavailable({ layaway }: LayawayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const errorCode = getClosedLayawayRejection(layaway);
  return (
    <Screen
      title={t('layaways.name', { receiptNumber: layaway.receiptNumber })}
      footer={<Button label={t('layaways.back')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="tag-heart-outline"
        tone="warning"
        title={errorCode ? t(`errors.${errorCode}`) : t('layaways.payment.alreadyPaid')}
      />
    </Screen>
  );
}
