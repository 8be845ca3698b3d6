import { formatMoney, removeCartExchange, type CartExchange } from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useMemberCartStore } from './useCart';
import { useFeedback } from '../useFeedback';

/** Returns the action that takes the returned goods out of the cart, after a confirmation. */
export function useExchangeRemoval(): (exchange: CartExchange) => Promise<void> {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const cartStore = useMemberCartStore();
  return async ({ totalCents }) => {
    const isConfirmed = await askConfirmation({
      title: t('sales.exchange.removeTitle'),
      message: t('sales.exchange.removeMessage', { amount: formatMoney(totalCents) }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) cartStore.getState().updateCart(removeCartExchange);
  };
}
