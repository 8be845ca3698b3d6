import { useCart } from '@/hooks/checkout/useCart';

import { CustomerPickerSheet } from '../shared/CustomerPickerSheet';

/** Assigns the cart to a customer, which applies their prices. */
export function CartCustomerSheet({ onClose }: { onClose(): void }) {
  const selectedId = useCart(({ cart }) => cart.customerId);
  const setCustomer = useCart((state) => state.setCustomer);

  function selectCustomer(customerId: string | null): void {
    setCustomer(customerId);
    onClose();
  }

  return (
    <CustomerPickerSheet selectedId={selectedId} onSelect={selectCustomer} onClose={onClose} />
  );
}
