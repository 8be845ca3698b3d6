import { formatMoney, type CreditMovement } from '@marchante/domain';
import type { TFunction } from 'i18next';

export function getMovementLabel(t: TFunction, movement: CreditMovement): string {
  const { type, method, receiptNumber = '' } = movement;
  if (movement.paymentId) return t('customers.movements.paymentVoid');
  if (type === 'payment') return t('customers.movements.payment', { context: method });
  return t(`customers.movements.${type}`, { receiptNumber });
}

/** `Debe $10.00`, `A favor $40.00` or `Al corriente`. */
export function describeBalance(t: TFunction, balanceCents: number): string {
  if (balanceCents === 0) return t('customers.balance.settled');
  const status = t(balanceCents > 0 ? 'customers.balance.owes' : 'customers.balance.inFavor');
  return `${status} ${formatMoney(Math.abs(balanceCents))}`;
}
