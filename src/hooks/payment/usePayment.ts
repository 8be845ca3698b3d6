import {
  addCartPayment,
  formatMoney,
  getPaymentProgress,
  isCartEmpty,
  removeCartPayment,
  type PaymentProgress,
  type SalePayment,
} from '@marchante/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../appContext';
import { useCart, useMemberCartStore } from '../checkout/useCart';
import { useExchangedReturn } from '../sales/useSaleReturns';
import { useOpenShift } from '../shifts/useOpenShift';
import { useSaleCharges } from '../terminals/useSaleCharges';
import { useAction } from '../useAction';
import { useFeedback } from '../useFeedback';

export type PaymentController = ReturnType<typeof usePayment>;

/** Takes the current cart's payments, and commits the sale once they cover its total. */
export function usePayment(onCompleted: (saleId: string) => void) {
  const { t } = useTranslation();
  const { askConfirmation } = useFeedback();
  const { device } = useServices();
  const cartStore = useMemberCartStore();
  const cart = useCart((state) => state.cart);
  const charges = useSaleCharges(cart.saleId);
  const exchangedReturn = useExchangedReturn(cart.saleId);
  const shift = useOpenShift();
  // The commit empties the cart while the screen is still visible.
  const [progressBeforeCommit, setProgressBeforeCommit] = useState<PaymentProgress>();
  const progress = progressBeforeCommit ?? getPaymentProgress(cart, charges, exchangedReturn);

  async function commitSale(shiftId: string, payments: SalePayment[]): Promise<void> {
    setProgressBeforeCommit(progress);
    try {
      await cartStore.getState().commitSale(shiftId, payments);
    } catch (error) {
      setProgressBeforeCommit(undefined);
      device.vibrate('error');
      throw error;
    }
    device.vibrate('success');
    onCompleted(progress.saleId);
  }

  const submission = useAction(async (payment?: SalePayment) => {
    const { cart: currentCart, updateCart } = cartStore.getState();
    const isAlreadyCommitted = currentCart.saleId !== progress.saleId;
    if (isAlreadyCommitted) return;

    if (payment && !payment.chargeId) updateCart((current) => addCartPayment(current, payment));
    const { payments, remainingCents } = getPaymentProgress(
      cartStore.getState().cart,
      payment?.chargeId ? [...charges, payment] : charges,
      exchangedReturn,
    );
    if (shift && remainingCents === 0) await commitSale(shift.id, payments);
  }, 'inline');

  async function removePayment(payment: SalePayment): Promise<void> {
    const isConfirmed =
      payment.method === 'credit' ||
      (await askConfirmation({
        title: t('payment.removal.title'),
        message: t('payment.removal.message', { amount: formatMoney(payment.amountCents) }),
        confirmLabel: t('common.remove'),
        isDestructive: true,
      }));
    if (isConfirmed)
      cartStore.getState().updateCart((current) => removeCartPayment(current, payment));
  }

  return {
    progress,
    hasNothingToCharge: !progressBeforeCommit && isCartEmpty(cart),
    /** Without an argument, it commits a sale that is already covered. */
    submitPayment: submission.run,
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
    /** False for a Point charge, which only a refund undoes, and for an exchange's refund. */
    canRemovePayment: (payment: SalePayment) => cart.payments.includes(payment),
    removePayment,
  };
}
