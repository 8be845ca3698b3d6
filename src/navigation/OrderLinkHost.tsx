import type { OrderLink } from '@marchante/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useSessionStage } from '@/hooks/account/useSessionStage';
import { usePendingOrderLink } from '@/hooks/storefront/usePendingOrderLink';
import { usePermission } from '@/hooks/useAccess';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

function OrderNavigator({ link, onHandled }: { link: OrderLink; onHandled(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const canSell = usePermission('sell');
  const openOrder = useEffectEvent((orderLink: OrderLink) => {
    if (canSell) navigation.navigate('StorefrontOrder', orderLink);
    else showToast({ message: t('storefront.order.notPermitted') });
    onHandled();
  });
  useEffect(() => openOrder(link), [link]);
  return null;
}

/** Opens a storefront order's link over the current screen. The link waits for a sign-in or a PIN. */
export function OrderLinkHost() {
  const stage = useSessionStage();
  const { link, clearLink } = usePendingOrderLink();
  return link && stage === 'active' ? <OrderNavigator link={link} onHandled={clearLink} /> : null;
}
