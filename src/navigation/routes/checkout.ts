import type { LayawayTerms } from '@marchante/domain';

import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { PaymentScreen } from '@/screens/payment/PaymentScreen';
import { ReceiptScreen } from '@/screens/payment/ReceiptScreen';

import type { RouteTable } from '../routeTable';

export interface CheckoutParams {
  Checkout: undefined;
  /** With `layawayTerms` it takes the down payment, and the cart becomes a layaway. */
  Payment: { layawayTerms: LayawayTerms } | undefined;
  Receipt: { saleId: string };
}

export const checkoutRoutes: RouteTable<CheckoutParams> = {
  Checkout: { component: CheckoutScreen, permission: 'sell', opensBeforeQueue: true },
  Payment: { component: PaymentScreen, permission: 'sell', opensBeforeQueue: true },
  Receipt: { component: ReceiptScreen, permission: 'sell', opensBeforeQueue: true },
};
