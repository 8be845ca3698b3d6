import {
  formatMoney,
  getHeldMoney,
  removeCartEntry,
  sumAllMethods,
  undoLastAddition,
  type CartEntry,
  type ProductChoice,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getErrorMessage } from '@/i18n/errorMessages';
import { useTranslation } from '@/i18n/useTranslation';
import { createCartStore } from '@/store/checkout/cartStore';
import {
  createCheckoutStore,
  type CheckoutSheet,
  type CheckoutState,
} from '@/store/checkout/checkoutStore';
import type { FeedbackStore } from '@/store/feedbackStore';
import type { Workspace } from '@/store/Workspace';

import { useAppContext, useWorkspace } from '../appContext';
import { useCart } from './useCart';

export type { CheckoutSheet };

const useCheckoutStore = () => useWorkspace().getSingleton(createCheckoutStore);

export function useCheckout<Selection>(select: (state: CheckoutState) => Selection): Selection {
  return useStore(useCheckoutStore(), select);
}

/** Whether a phone shows the cart instead of the grid. */
export function useIsCartOpen(isCameraOpen: boolean): boolean {
  const view = useCheckout((state) => state.view);
  return useCart(({ cart }) => (view ? view === 'cart' : isCameraOpen || cart.lines.length > 0));
}

/** What Checkout's controls do. It subscribes to nothing, so a cart change never renders its caller. */
export function useCheckoutActions() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { feedbackStore } = useAppContext();
  return useMemo(
    () => createCheckoutActions(workspace, feedbackStore, t),
    [workspace, feedbackStore, t],
  );
}

function createCheckoutActions(workspace: Workspace, feedbackStore: FeedbackStore, t: TFunction) {
  const { showToast, askConfirmation } = feedbackStore.getState();
  const { device } = workspace.services;
  const cartStore = workspace.getSingleton(createCartStore);
  const checkoutStore = workspace.getSingleton(createCheckoutStore);
  const checkout = checkoutStore.getState();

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
      if (current.saleId !== cart.saleId) return;
      // The customer and the discount were removed with the cart's only line.
      if (cart.lines.length === 1 && current.lines.length === 0) updateCart(() => cart);
      else saveLine(line);
    }
    showToast({
      message: t('checkout.line.removed', { name: line.name }),
      action: { label: t('common.undo'), onPress: reportErrors(restoreLine) },
    });
  }

  async function clearSale(): Promise<void> {
    const { cart, clearCart, resumeCart } = cartStore.getState();
    checkout.closeSheet();
    const heldCents = sumAllMethods(getHeldMoney(cart.payments));
    const isConfirmed =
      heldCents === 0 ||
      (await askConfirmation({
        title: t('checkout.menu.clearPaidTitle'),
        message: t('checkout.menu.clearPaidMessage', {
          amount: formatMoney(heldCents),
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

  function selectChoice({ name, product, products, variantGroupId }: ProductChoice): void {
    if (variantGroupId)
      checkout.openSheet({
        type: 'variants',
        groupId: variantGroupId,
        name,
        variantIds: products.map(({ id }) => id),
      });
    else checkout.addProduct(product);
  }

  function selectTile(choice: ProductChoice): void {
    checkout.showView('grid');
    selectChoice(choice);
  }

  function scanBarcode(text: string): void {
    checkout.scanBarcode(text);
    const { sheet, pendingScans } = checkoutStore.getState();
    const count = pendingScans.length;
    if (sheet && count > 0) showToast({ message: t('checkout.pendingScans', { count }) });
  }

  return {
    showCart: () => checkout.showView('cart'),
    showGrid: () => checkout.showView('grid'),
    setMultiplier: checkout.setMultiplier,
    undoLastAddition: () => cartStore.getState().updateCart(undoLastAddition),
    selectTile: reportErrors(selectTile),
    processPendingScan: reportErrors(checkout.processPendingScan),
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
    scanBarcode: reportErrors(scanBarcode),
  };
}
