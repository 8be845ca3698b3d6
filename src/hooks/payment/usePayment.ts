import {
  calculateChange,
  formatMoney,
  getExchangeError,
  getHeldMoney,
  isAccountMethod,
  isCartEmpty,
  removeCartPayment,
  sumAllMethods,
  type Cart,
  type CartProgress,
  type ErrorCode,
  type ExchangeRefund,
  type SalePayment,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { areChargesLoading, takeCartPayment } from '@/store/checkout/cartPayment';

import { useCartProgress } from './useCartProgress';
import { useWorkspace } from '../appContext';
import { useCart, useMemberCartStore } from '../checkout/useCart';
import { useOpenShift } from '../shifts/useOpenShift';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';

export type CartPaymentController = ReturnType<typeof usePayment>;

function describeRemoval(t: TFunction, payment: SalePayment): string {
  const amount = formatMoney(sumAllMethods(getHeldMoney([payment])));
  if (!payment.isChangeGiven) return t('payment.removal.message', { amount });
  return t('payment.removal.afterChange', {
    amount,
    tendered: formatMoney(payment.tenderedCents),
    change: formatMoney(calculateChange([payment])),
  });
}

/** The `PaymentController` of the current cart. It commits the sale once the payments cover its total. */
export function usePayment(onCompleted: (saleId: string) => void) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const workspace = useWorkspace();
  const { device } = workspace.services;
  const cartStore = useMemberCartStore();
  const liveCart = useCart((state) => state.cart);
  const liveProgress = useCartProgress(liveCart);
  const shift = useOpenShift();
  const [dismissedChargeIds, setDismissedChargeIds] = useState<string[]>([]);
  const [lastPayment, setLastPayment] = useState<SalePayment>();
  // The commit empties the cart while the screen is still visible.
  const [stateBeforeCommit, setStateBeforeCommit] = useState<{
    cart: Cart;
    progress: CartProgress;
  }>();
  const { cart, progress } = stateBeforeCommit ?? { cart: liveCart, progress: liveProgress };

  async function commitSale(shiftId: string, payments: SalePayment[], refund?: ExchangeRefund) {
    setStateBeforeCommit({ cart, progress });
    try {
      await cartStore.getState().commitSale(shiftId, payments, refund);
    } catch (error) {
      setStateBeforeCommit(undefined);
      device.vibrate('error');
      throw error;
    }
    device.vibrate('success');
    onCompleted(cart.saleId);
  }

  const submission = useAction(async (payment?: SalePayment, refund?: ExchangeRefund) => {
    if (areChargesLoading(workspace)) await workspace.waitUntilCacheLoaded();
    const isAlreadyCommitted = cartStore.getState().cart.saleId !== cart.saleId;
    if (isAlreadyCommitted) return;

    const { payments, remainingCents } = takeCartPayment(workspace, payment, dismissedChargeIds);
    if (remainingCents !== 0)
      setLastPayment(payment?.chargeId ? undefined : cartStore.getState().cart.payments.at(-1));
    else if (shift) await commitSale(shift.id, payments, refund);
  }, 'inline');

  async function removePayment(payment: SalePayment): Promise<void> {
    const isConfirmed =
      isAccountMethod(payment.method) ||
      (await askConfirmation({
        title: t('payment.removal.title'),
        message: describeRemoval(t, payment),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    setLastPayment(undefined);
    cartStore.getState().updateCart((current) => removeCartPayment(current, payment));
  }

  const exchangeError: ErrorCode | undefined =
    cart.exchange && !stateBeforeCommit
      ? (workspace.getAccessDenial({ permission: 'processReturns' }) ??
        getExchangeError(cart.exchange, workspace.documents))
      : undefined;

  return {
    cart,
    progress,
    isCommitting: stateBeforeCommit !== undefined,
    /** Why the cart's returned goods cannot be taken back. */
    exchangeError,
    hasNothingToCharge: isCartEmpty(cart),
    submitPayment: (payment?: SalePayment) => submission.run(payment),
    /** Commits an exchange that its returned goods cover. */
    finishExchange: (refund: ExchangeRefund) => submission.run(undefined, refund),
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
    partWithChange: lastPayment?.isChangeGiven && lastPayment,
    /** The charge that must be used, cancelled or refunded before any other payment. */
    blockingCharge: progress.unresolvedCharges.find(({ id }) => !dismissedChargeIds.includes(id)),
    /** Lets the sale go on without a charge that cannot be reached. */
    dismissCharge: (chargeId: string) => setDismissedChargeIds((ids) => [...ids, chargeId]),
    /** False for a Point charge, which only a refund undoes, and for an exchange's returned goods. */
    canRemovePayment: (payment: SalePayment) => cart.payments.includes(payment),
    removePayment,
  };
}
