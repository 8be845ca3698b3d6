import { accountRoutes, type AccountParams } from './account';
import { accountingRoutes, type AccountingParams } from './accounting';
import { billingRoutes, type BillingParams } from './billing';
import { catalogRoutes, type CatalogParams } from './catalog';
import { checkoutRoutes, type CheckoutParams } from './checkout';
import { customersRoutes, type CustomersParams } from './customers';
import { expensesRoutes, type ExpensesParams } from './expenses';
import { importExportRoutes, type ImportExportParams } from './importExport';
import { inventoryRoutes, type InventoryParams } from './inventory';
import { invoicesRoutes, type InvoicesParams } from './invoices';
import { layawaysRoutes, type LayawaysParams } from './layaways';
import { pricingRoutes, type PricingParams } from './pricing';
import { purchasingRoutes, type PurchasingParams } from './purchasing';
import { reportsRoutes, type ReportsParams } from './reports';
import { salesRoutes, type SalesParams } from './sales';
import { settingsRoutes, type SettingsParams } from './settings';
import { shiftsRoutes, type ShiftsParams } from './shifts';
import { storefrontRoutes, type StorefrontParams } from './storefront';
import { syncRoutes, type SyncParams } from './sync';
import { teamRoutes, type TeamParams } from './team';
import { terminalsRoutes, type TerminalsParams } from './terminals';

type RouteParams = AccountParams &
  AccountingParams &
  BillingParams &
  CatalogParams &
  CheckoutParams &
  CustomersParams &
  ExpensesParams &
  ImportExportParams &
  InventoryParams &
  InvoicesParams &
  LayawaysParams &
  PricingParams &
  PurchasingParams &
  ReportsParams &
  SalesParams &
  SettingsParams &
  ShiftsParams &
  StorefrontParams &
  SyncParams &
  TeamParams &
  TerminalsParams;

export type RouteName = keyof RouteParams;

export const ROUTES = {
  ...accountRoutes,
  ...accountingRoutes,
  ...billingRoutes,
  ...catalogRoutes,
  ...checkoutRoutes,
  ...customersRoutes,
  ...expensesRoutes,
  ...importExportRoutes,
  ...inventoryRoutes,
  ...invoicesRoutes,
  ...layawaysRoutes,
  ...pricingRoutes,
  ...purchasingRoutes,
  ...reportsRoutes,
  ...salesRoutes,
  ...settingsRoutes,
  ...shiftsRoutes,
  ...storefrontRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...terminalsRoutes,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {
      Tabs: { screen: RouteName } | undefined;
    }
  }
}
