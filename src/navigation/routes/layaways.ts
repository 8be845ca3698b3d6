import type { Cents } from '@marchante/domain';

import { LayawayCancellationScreen } from '@/screens/layaways/LayawayCancellationScreen';
import { LayawayDetailScreen } from '@/screens/layaways/LayawayDetailScreen';
import { LayawayPaymentScreen } from '@/screens/layaways/LayawayPaymentScreen';
import { LayawayReceiptScreen } from '@/screens/layaways/LayawayReceiptScreen';
import { LayawaysScreen } from '@/screens/layaways/LayawaysScreen';
import { NewLayawayScreen } from '@/screens/layaways/NewLayawayScreen';

import type { RouteTable } from '../routeTable';

export interface LayawaysParams {
  Layaways: undefined;
  NewLayaway: undefined;
  LayawayDetail: { layawayId: string };
  /** With `isDelivery`, paying off the layaway also delivers it. */
  LayawayPayment: { layawayId: string; amountCents: Cents; isDelivery: boolean };
  LayawayReceipt: { layawayId: string; changeCents: number };
  LayawayCancellation: { layawayId: string };
}

// Only a new layaway needs the plan, so that a shop can finish the others after a downgrade.
export const layawaysRoutes: RouteTable<LayawaysParams> = {
  Layaways: { component: LayawaysScreen, permission: 'sell' },
  NewLayaway: {
    component: NewLayawayScreen,
    permission: 'sell',
    feature: 'layaways',
    opensBeforeQueue: true,
  },
  LayawayDetail: { component: LayawayDetailScreen, permission: 'sell' },
  LayawayPayment: { component: LayawayPaymentScreen, permission: 'sell' },
  LayawayReceipt: { component: LayawayReceiptScreen, permission: 'sell', opensBeforeQueue: true },
  LayawayCancellation: { component: LayawayCancellationScreen, permission: 'voidSales' },
};
