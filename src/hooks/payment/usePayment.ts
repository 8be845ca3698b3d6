import {
  calculateCartTotal,
  calculateChange,
  formatMoney,
  getExchangeError,
  getHeldMoney,
  isAccountMethod,
  isCartEmpty,
  limitToDownPayment,
  removeCartPayment,
  sumAllMethods,
  type ErrorCode,
  type ExchangeRefund,
  type LayawayTerms,
  type SalePayment,
} from '@marchante/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { areChargesLoading, takeCartPayment } from '@/store/checkout/cartPayment';

import { useCartProgress } from './useCartProgress';
import { usePaymentAccount } from './usePaymentAccount';
import { useWorkspace } from '../appContext';
import { useCart, useMemberCartStore } from '../checkout/useCart';
import { useOpenShift } from '../shifts/useOpenShift';
import { useAction } from '../useAction';
import { useDocument } from '../useDocuments';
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

function usePaymentState(layawayTerms: LayawayTerms | undefined) {
  const workspace = useWorkspace();
  const cart = useCart((state) => state.cart);
  const progress = useCartProgress(cart);
  const { exchange } = cart;
  const exchangeError: ErrorCode | undefined =
    exchange &&
    (workspace.getAccessDenial({ permission: 'processReturns' }) ??
      getExchangeError(exchange, workspace.documents));
  return {
    cart,
    progress: layawayTerms ? limitToDownPayment(progress, layawayTerms.downPaymentCents) : progress,
    account: usePaymentAccount(cart.customerId, cart.payments),
    exchangedSale: useDocument('sales', exchange?.saleId),
    /** Why the cart's returned goods cannot be taken back. */
    exchangeError,
  };
}

/**
 * The `PaymentController` of the current cart. It commits the sale once the payments cover its total or, with
 * `layawayTerms`, the layaway once they cover the down payment.
 */
export function usePayment(onCompleted: (saleId: string) => void, layawayTerms?: LayawayTerms) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const workspace = useWorkspace();
  const { device } = workspace.services;
  const cartStore = useMemberCartStore();
  const liveState = usePaymentState(layawayTerms);
  const shift = useOpenShift();
  const [dismissedChargeIds, setDismissedChargeIds] = useState<string[]>([]);
  const [lastPayment, setLastPayment] = useState<SalePayment>();
  // The commit changes the cart, the balance and an exchanged sale while the screen is still visible.
  const [stateBeforeCommit, setStateBeforeCommit] = useState<typeof liveState>();
  const state = stateBeforeCommit ?? liveState;
  const { cart, progress } = state;

  async function commitCart(shiftId: string, payments: SalePayment[], refund?: ExchangeRefund) {
    setStateBeforeCommit(state);
    try {
      if (layawayTerms)
        await cartStore.getState().commitLayaway(shiftId, payments, layawayTerms.dueDate);
      else await cartStore.getState().commitSale(shiftId, payments, refund);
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

    const { payments, remainingCents } = takeCartPayment(
      workspace,
      payment,
      dismissedChargeIds,
      layawayTerms,
    );
    if (remainingCents !== 0)
      setLastPayment(payment?.chargeId ? undefined : cartStore.getState().cart.payments.at(-1));
    else if (shift) await commitCart(shift.id, payments, refund);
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

  return {
    ...state,
    title: layawayTerms && t('layaways.downPayment'),
    leavesBalance: progress.totalCents < calculateCartTotal(cart),
    hasNothingToCharge: isCartEmpty(cart),
    submitPayment: (payment?: SalePayment) => submission.run(payment),
    /** Commits an exchange that its returned goods cover. */
    finishExchange: (refund: ExchangeRefund) => submission.run(undefined, refund),
    isSubmitting: submission.isRunning,
    isCommitting: stateBeforeCommit !== undefined,
    errorMessage: submission.errorMessage,
    partWithChange: lastPayment?.isChangeGiven && lastPayment,
    /** The charge that must be used, cancelled or refunded before any other payment. */
    blockingCharge: progress.unresolvedCharges.find(({ id }) => !dismissedChargeIds.includes(id)),
    /** Lets the sale continue without a charge that cannot be reached. */
    dismissCharge: (chargeId: string) => setDismissedChargeIds((ids) => [...ids, chargeId]),
    /** False for a Point charge, which only a refund undoes, and for an exchange's returned goods. */
    canRemovePayment: (payment: SalePayment) => cart.payments.includes(payment),
    removePayment,
  };
}
