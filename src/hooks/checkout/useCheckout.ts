import {
  formatMoney,
  removeCartEntry,
  sumPayments,
  type CartEntry,
  type ProductChoice,
} from '@marchante/domain';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/i18n/errorMessages';
import {
  createCheckoutStore,
  type CheckoutSheet,
  type CheckoutState,
} from '@/store/checkout/checkoutStore';

import { useWorkspace } from '../appContext';
import { useMemberCartStore } from './useCart';
import { useFeedback } from '../useFeedback';

export type { CheckoutSheet };

const useCheckoutStore = () => useWorkspace().getSingleton(createCheckoutStore);

export function useCheckout<Selection>(select: (state: CheckoutState) => Selection): Selection {
  return useStore(useCheckoutStore(), select);
}

/** What Checkout's controls do. It subscribes to nothing, so a cart change never renders its caller. */
export function useCheckoutActions() {
  const { t } = useTranslation();
  const { showToast, askConfirmation } = useFeedback();
  const { device } = useWorkspace().services;
  const cartStore = useMemberCartStore();
  const checkout = useCheckoutStore().getState();

  /** Unlike `useAction`, it never drops a call: two scans can arrive in the same tick. */
  function reportErrors<Parameters extends unknown[], Result>(
    action: (...parameters: Parameters) => Result,
  ) {
    return (...parameters: Parameters): Result | undefined => {
      try {
        return action(...parameters);
      } catch (error) {
        device.vibrate('error');
        showToast({ message: getErrorMessage(t, error) });
        return undefined;
      }
    };
  }

  function removeLine(line: CartEntry): void {
    const { cart, updateCart } = cartStore.getState();
    checkout.closeSheet();
    updateCart((current) => removeCartEntry(current, line.id));

    function restoreLine(): void {
      const { cart: current, saveLine } = cartStore.getState();
      // The toast can outlive the sale.
      if (current.saleId === cart.saleId) saveLine(line);
    }
    showToast({
      message: t('checkout.line.removed', { name: line.name }),
      action: { label: t('common.undo'), onPress: reportErrors(restoreLine) },
    });
  }

  async function clearSale(): Promise<void> {
    const { cart, clearCart, resumeCart } = cartStore.getState();
    checkout.closeSheet();
    const isConfirmed =
      cart.payments.length === 0 ||
      (await askConfirmation({
        title: t('checkout.menu.clearPaidTitle'),
        message: t('checkout.menu.clearPaidMessage', {
          amount: formatMoney(sumPayments(cart.payments)),
        }),
        confirmLabel: t('checkout.menu.clear'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    clearCart();
    showToast({
      message: t('checkout.menu.cleared'),
      action: { label: t('common.undo'), onPress: () => resumeCart(cart) },
    });
  }

  function holdSale(): void {
    checkout.closeSheet();
    cartStore.getState().holdCart();
  }

  function selectChoice({ name, product, variantGroupId }: ProductChoice): void {
    if (variantGroupId)
      checkout.openSheet({ type: 'variants', groupId: variantGroupId, groupName: name });
    else checkout.addProduct(product);
  }

  return {
    openSheet: checkout.openSheet,
    closeSheet: checkout.closeSheet,
    saveLine: reportErrors(checkout.saveLine),
    removeLine,
    clearSale,
    holdSale: reportErrors(holdSale),
    selectChoice: reportErrors(selectChoice),
    addPricedLine: reportErrors(checkout.addPricedLine),
    addProduct: reportErrors(checkout.addProduct),
    addByBarcode: reportErrors(checkout.addByBarcode),
    scanBarcode: reportErrors(checkout.scanBarcode),
  };
}
