import type { OrderLink } from '@marchante/domain';

import { StorefrontOrderScreen } from '@/screens/storefront/StorefrontOrderScreen';
import { StorefrontPreviewScreen } from '@/screens/storefront/StorefrontPreviewScreen';
import { StorefrontProductsScreen } from '@/screens/storefront/StorefrontProductsScreen';
import { StorefrontSettingsScreen } from '@/screens/storefront/StorefrontSettingsScreen';

import type { RouteTable } from '../routeTable';

export interface StorefrontParams {
  StorefrontSettings: undefined;
  StorefrontProducts: undefined;
  StorefrontPreview: undefined;
  StorefrontOrder: OrderLink;
}

export const storefrontRoutes: RouteTable<StorefrontParams> = {
  StorefrontSettings: { component: StorefrontSettingsScreen, permission: 'manageStore' },
  StorefrontProducts: { component: StorefrontProductsScreen, permission: 'manageStore' },
  StorefrontPreview: { component: StorefrontPreviewScreen, permission: 'manageStore' },
  StorefrontOrder: { component: StorefrontOrderScreen, permission: 'sell', opensBeforeQueue: true },
};
