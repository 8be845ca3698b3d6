import { formatMoney, sumAccountMethods, sumPaymentsByMethod } from '@marchante/domain';

import { useCart } from '@/hooks/checkout/useCart';
import { useFeedback } from '@/hooks/useFeedback';
import { useTranslation } from '@/i18n/useTranslation';

import { CustomerPickerSheet } from '../shared/CustomerPickerSheet';

/** Assigns the cart to a customer, which applies their prices. */
export function CartCustomerSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const cart = useCart((state) => state.cart);
  const setCustomer = useCart((state) => state.setCustomer);

  function describeSideEffect(): string | undefined {
    if (cart.exchange?.customerId) return t('sales.exchange.keepsCustomer');
    const droppedCents = sumAccountMethods(sumPaymentsByMethod(cart.payments));
    return droppedCents > 0
      ? t('payment.accountPaymentsRemoved', { amount: formatMoney(droppedCents) })
      : undefined;
  }

  function selectCustomer(customerId: string | null): void {
    const message = customerId !== cart.customerId && describeSideEffect();
    setCustomer(customerId);
    onClose();
    if (message) showToast({ message });
  }

  return (
    <CustomerPickerSheet selectedId={cart.customerId} onSelect={selectCustomer} onClose={onClose} />
  );
}
