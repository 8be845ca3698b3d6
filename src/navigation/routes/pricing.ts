import type { PromotionTarget } from '@marchante/domain';

import { ContainerReturnScreen } from '@/screens/pricing/ContainerReturnScreen';
import { PaymentSettingsScreen } from '@/screens/pricing/PaymentSettingsScreen';
import { PromotionEditorScreen } from '@/screens/pricing/PromotionEditorScreen';
import { PromotionsScreen } from '@/screens/pricing/PromotionsScreen';

import type { RouteTable } from '../routeTable';

export interface PricingParams {
  Promotions: undefined;
  /** Edits a promotion, or starts one, for `target` when it is given. */
  PromotionEditor: { promotionId?: string; target?: PromotionTarget } | undefined;
  PaymentSettings: undefined;
  ContainerReturn: undefined;
}

export const pricingRoutes: RouteTable<PricingParams> = {
  Promotions: { component: PromotionsScreen, permission: 'manageStore' },
  PromotionEditor: { component: PromotionEditorScreen, permission: 'manageStore' },
  PaymentSettings: { component: PaymentSettingsScreen, permission: 'manageStore' },
  ContainerReturn: { component: ContainerReturnScreen, permission: 'moveCash' },
};
