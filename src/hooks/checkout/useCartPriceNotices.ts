import { calculateCartTotal, formatMoney } from '@marchante/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { PriceNotice } from '@/store/checkout/cartPrices';

import { useAppContext, useWorkspace } from '../appContext';
import { useMemberCartStore } from './useCart';

const PRICE_COLLECTIONS = ['products', 'promotions', 'listPrices', 'customers'] as const;

/**
 * Keeps the cart at the catalog's prices while the screen has the focus, and so never during a payment. It tells
 * the cashier of each price or discount that changed without being asked.
 */
export function useCartPriceNotices(): void {
  const { t } = useTranslation();
  const { documents } = useWorkspace();
  const { feedbackStore } = useAppContext();
  const cartStore = useMemberCartStore();

  useFocusEffect(
    useCallback(() => {
      const { showToast } = feedbackStore.getState();
      const { refreshPrices, revertEdit } = cartStore.getState();

      function showNotice(notice: PriceNotice): void {
        if (notice.type === 'priceChanged') {
          const total = formatMoney(calculateCartTotal(cartStore.getState().cart));
          showToast({ message: t('pricing.cart.priceChanged', { name: notice.name, total }) });
        } else
          showToast({
            message: t('pricing.cart.discountDropped', { amount: formatMoney(notice.amountCents) }),
            action: { label: t('common.undo'), onPress: () => revertEdit(notice.edit) },
          });
      }

      const unsubscribes = [
        // After the current task, so that the notice replaces any toast of the action that caused it.
        cartStore.subscribe(({ notice }, previous) => {
          if (notice && notice !== previous.notice) queueMicrotask(() => showNotice(notice));
        }),
        ...PRICE_COLLECTIONS.map((collection) => documents.subscribe(collection, refreshPrices)),
      ];
      refreshPrices();
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    }, [t, documents, feedbackStore, cartStore]),
  );
}
