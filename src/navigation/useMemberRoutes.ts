import { useMemo } from 'react';

import { useWorkspace } from '@/hooks/appContext';
import type { IconName } from '@/theme/icons';

import { ROUTES, type RouteName } from './routes';
import type { RouteDefinition } from './routeTable';

const COUNTER_TABS = {
  Checkout: 'cart-outline',
  Catalog: 'tag-outline',
  Register: 'cash-register',
  Customers: 'account-multiple-outline',
} as const;
const STOCK_TABS = {
  Inventory: 'package-variant-closed',
  ZoneCounts: 'clipboard-check-outline',
  PurchaseOrders: 'truck-outline',
} as const;

export type TabName = keyof typeof COUNTER_TABS | keyof typeof STOCK_TABS | 'More';

export const TAB_ICONS: Record<TabName, IconName> = {
  ...COUNTER_TABS,
  ...STOCK_TABS,
  More: 'dots-horizontal',
};

/** Splits the routes that the active member may open into tabs and stack screens. */
export function useMemberRoutes() {
  const { role, permissions } = useWorkspace().member;
  return useMemo(() => {
    const routes = (Object.entries(ROUTES) as [RouteName, RouteDefinition][]).filter(
      ([, { permission }]) => !permission || permissions.includes(permission),
    );
    const tabNames = Object.keys(role === 'stock' ? STOCK_TABS : COUNTER_TABS);
    return {
      tabRoutes: tabNames.flatMap((tabName) => routes.filter(([name]) => name === tabName)),
      stackRoutes: routes.filter(([name]) => !tabNames.includes(name)),
    };
  }, [role, permissions]);
}
