import type { PaymentProgress, SalePayment } from '@marchante/domain';

/** What the payment form needs of whatever is being paid, a cart or any other amount. */
export interface PaymentController {
  /** The default is a sale's. */
  title?: string;
  progress: PaymentProgress;
  /** The customer still owes something once `progress` is covered, so cash is not rounded. */
  leavesBalance?: boolean;
  /** Takes a payment, and finishes once the total is covered. Without an argument it only finishes. */
  submitPayment(payment?: SalePayment): Promise<void>;
  isSubmitting: boolean;
  errorMessage?: string;
  /** The part of a split that was just taken, when it has change to give. */
  partWithChange?: SalePayment;
  canRemovePayment(payment: SalePayment): boolean;
  removePayment(payment: SalePayment): void;
}
