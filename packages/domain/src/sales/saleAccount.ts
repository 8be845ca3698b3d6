import { hasFeature } from '../access/plans';
import { AppError } from '../core/errors';
import { formatMoney } from '../core/numberText';
import { getAvailableCredit, getStoreCredit } from '../customers/creditChanges';
import type { DocumentReader } from '../documents/types';
import { sumPaymentsByMethod } from '../payment/paymentTotals';
import { PROFILE_ID, type ReviewReason } from '../shapes/account';
import type { SalePayment } from '../shapes/payments';

// The limits on the payments that use a customer's balance. A phone refuses a sale past them, and the server flags it.

interface AccountSale {
  customerId: string | null;
  payments: readonly SalePayment[];
  /** In an exchange, the customer's debt that the returned goods cancel. That much credit is not new. */
  cancelledDebtCents?: number;
}

function getAccountUse({ payments, cancelledDebtCents = 0 }: AccountSale) {
  const { credit = 0, store_credit: storeCreditCents = 0 } = sumPaymentsByMethod(payments);
  return { creditCents: Math.max(credit - cancelledDebtCents, 0), storeCreditCents };
}

export function getAccountRefusal(sale: AccountSale, documents: DocumentReader) {
  const { customerId } = sale;
  const { creditCents, storeCreditCents } = getAccountUse(sale);
  if (!customerId || creditCents + storeCreditCents === 0) return undefined;

  const heldCents = getStoreCredit(customerId, documents);
  if (storeCreditCents > heldCents)
    return new AppError('store_credit_exceeded', {
      parameters: { amount: formatMoney(heldCents) },
    });
  // The available credit includes the store credit, which this sale may be spending too.
  const availableCents = getAvailableCredit(customerId, documents) - storeCreditCents;
  if (creditCents <= availableCents) return undefined;
  const amount = formatMoney(availableCents);
  return new AppError('credit_limit_exceeded', { parameters: { amount } });
}

export function getAccountReviewReasons(
  sale: AccountSale,
  documents: DocumentReader,
): ReviewReason[] {
  const { creditCents, storeCreditCents } = getAccountUse(sale);
  if (!sale.customerId || creditCents + storeCreditCents === 0) return [];

  const plan = documents.getDocument('profile', PROFILE_ID)?.plan ?? 'free';
  const reasons: ReviewReason[] =
    creditCents > 0 && !hasFeature(plan, 'credit') ? ['plan_required'] : [];
  if (!documents.getDocument('customers', sale.customerId)) return [...reasons, 'missing_customer'];
  const refusalCode = getAccountRefusal(sale, documents)?.code;
  if (refusalCode === 'store_credit_exceeded') reasons.push(refusalCode);
  if (refusalCode === 'credit_limit_exceeded') reasons.push('over_credit_limit');
  return reasons;
}
