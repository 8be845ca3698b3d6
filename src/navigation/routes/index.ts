import { accountRoutes, type AccountParams } from './account';
import { billingRoutes, type BillingParams } from './billing';
import { catalogRoutes, type CatalogParams } from './catalog';
import { checkoutRoutes, type CheckoutParams } from './checkout';
import { customersRoutes, type CustomersParams } from './customers';
import { inventoryRoutes, type InventoryParams } from './inventory';
import { invoicesRoutes, type InvoicesParams } from './invoices';
import { purchasingRoutes, type PurchasingParams } from './purchasing';
import { salesRoutes, type SalesParams } from './sales';
import { shiftsRoutes, type ShiftsParams } from './shifts';
import { storefrontRoutes, type StorefrontParams } from './storefront';
import { syncRoutes, type SyncParams } from './sync';
import { terminalsRoutes, type TerminalsParams } from './terminals';

type RouteParams = AccountParams &
  BillingParams &
  CatalogParams &
  CheckoutParams &
  CustomersParams &
  InventoryParams &
  InvoicesParams &
  PurchasingParams &
  SalesParams &
  ShiftsParams &
  StorefrontParams &
  SyncParams &
  TerminalsParams;

export type RouteName = keyof RouteParams;

export const ROUTES = {
  ...accountRoutes,
  ...billingRoutes,
  ...catalogRoutes,
  ...checkoutRoutes,
  ...customersRoutes,
  ...inventoryRoutes,
  ...invoicesRoutes,
  ...purchasingRoutes,
  ...salesRoutes,
  ...shiftsRoutes,
  ...storefrontRoutes,
  ...syncRoutes,
  ...terminalsRoutes,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {
      Tabs: { screen: RouteName } | undefined;
    }
  }
}
