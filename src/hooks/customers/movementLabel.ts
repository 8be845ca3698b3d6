import type { CreditMovement } from '@marchante/domain';
import type { TFunction } from 'i18next';

export function getMovementLabel(t: TFunction, movement: CreditMovement): string {
  const { type, method, receiptNumber = '' } = movement;
  if (movement.paymentId) return t('customers.movements.paymentVoid');
  if (type === 'payment') return t('customers.movements.payment', { context: method });
  return t(`customers.movements.${type}`, { receiptNumber });
}
