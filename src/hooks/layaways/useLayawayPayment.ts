import {
  AppError,
  calculateChange,
  calculateLayawayBalance,
  isChargeUnattached,
  sumPayments,
  toCents,
  type Cents,
  type SalePayment,
  type StoreDocument,
} from '@marchante/domain';
import { useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { createUnresolvedChargeIndex } from '@/store/terminals/unresolvedChargeIndex';

import { useLayawayActions } from './useLayawayActions';
import { useWorkspace } from '../appContext';
import { useOpenShift } from '../shifts/useOpenShift';
import { useUnresolvedCharges } from '../terminals/useSaleCharges';
import { useAction } from '../useAction';

type Charge = StoreDocument<'payments'>;

interface InstalmentRequest {
  amountCents: Cents;
  /** Delivers the layaway once it is paid off. */
  isDelivery: boolean;
  onCompleted(changeCents: number): void;
}

/** The `PaymentController` of an instalment. Each part of a split is saved at once, so leaving midway loses nothing. */
export function useLayawayPayment(
  layaway: StoreDocument<'layaways'>,
  { amountCents, isDelivery, onCompleted }: InstalmentRequest,
) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const shift = useOpenShift();
  const charges = useUnresolvedCharges();
  const { deliverLayaway } = useLayawayActions(layaway.id);
  const [payments, setPayments] = useState<SalePayment[]>([]);
  const [dismissedChargeIds, setDismissedChargeIds] = useState<string[]>([]);
  // A save changes the layaway while the screen is still visible.
  const [balanceBeforeSave, setBalanceBeforeSave] = useState<Cents>();
  const balanceCents = balanceBeforeSave ?? calculateLayawayBalance(layaway);
  const requestedCents = amountCents - sumPayments(payments);
  const remainingCents = toCents(Math.min(requestedCents, balanceCents));

  const isBlocking = (charge: Charge) =>
    charge.cartSaleId === layaway.id &&
    (charge.status === 'pending' || isChargeUnattached(charge)) &&
    !dismissedChargeIds.includes(charge.id);

  async function savePayment(shiftId: string, payment: SalePayment): Promise<void> {
    // A charge can be approved between the last render and the tap.
    if (!payment.chargeId && workspace.readIndex(createUnresolvedChargeIndex).some(isBlocking))
      throw new AppError('charge_unresolved');
    setBalanceBeforeSave(balanceCents);
    try {
      await workspace.submit('layawayPayment.create', layaway.id, { shiftId, payment });
    } catch (error) {
      setBalanceBeforeSave(undefined);
      throw error;
    }
  }

  // The instalment is saved even when the delivery fails, so a failure is only a toast.
  const delivery = useAction(deliverLayaway);
  const submission = useAction(async (payment?: SalePayment) => {
    if (!payment || !shift) return;
    await savePayment(shift.id, payment);
    if (payment.amountCents < remainingCents) {
      setBalanceBeforeSave(undefined);
      return setPayments([...payments, payment]);
    }
    if (isDelivery) await delivery.run(shift.id);
    workspace.services.device.vibrate('success');
    onCompleted(calculateChange([payment]));
  }, 'inline');

  const lastPayment = payments.at(-1);
  return {
    title: t(isDelivery ? 'layaways.payment.payOffTitle' : 'layaways.payment.title'),
    progress: { totalCents: amountCents, payments, remainingCents },
    leavesBalance: remainingCents < balanceCents,
    balanceCents,
    /** Another phone's instalment has left less to pay than was requested. */
    isAmountLowered: remainingCents < requestedCents,
    submitPayment: submission.run,
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
    partWithChange: lastPayment && calculateChange([lastPayment]) > 0 ? lastPayment : undefined,
    /** The charge that must be used, cancelled or refunded before any other payment. */
    blockingCharge: charges.find(isBlocking),
    dismissCharge: (chargeId: string) => setDismissedChargeIds((ids) => [...ids, chargeId]),
    canRemovePayment: () => false,
    removePayment: () => undefined,
  };
}
