import type { RouteTable } from '../routeTable';

export interface StorefrontParams {
  StorefrontSettings: undefined;
}

export const storefrontRoutes: RouteTable<StorefrontParams> = {};
