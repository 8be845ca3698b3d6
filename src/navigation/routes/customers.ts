import { CustomerDetailScreen } from '@/screens/customers/CustomerDetailScreen';
import { CustomerEditorScreen } from '@/screens/customers/CustomerEditorScreen';
import { CustomersScreen } from '@/screens/customers/CustomersScreen';
import { PriceListEditorScreen } from '@/screens/customers/priceLists/PriceListEditorScreen';
import { PriceListsScreen } from '@/screens/customers/priceLists/PriceListsScreen';
import { OverdueCustomersScreen } from '@/screens/today/OverdueCustomersScreen';

import type { RouteTable } from '../routeTable';

export interface CustomersParams {
  Customers: undefined;
  CustomerDetail: { customerId: string };
  /** Without `customerId` it adds a customer. */
  CustomerEditor: { customerId?: string };
  OverdueCustomers: undefined;
  PriceLists: undefined;
  PriceListEditor: { priceListId: string };
}

const priceListAccess = { permission: 'manageStore', feature: 'priceLists' } as const;

export const customersRoutes: RouteTable<CustomersParams> = {
  Customers: { component: CustomersScreen, permission: 'takeCustomerPayments' },
  CustomerDetail: { component: CustomerDetailScreen, permission: 'takeCustomerPayments' },
  CustomerEditor: { component: CustomerEditorScreen, permission: 'editCustomers' },
  OverdueCustomers: { component: OverdueCustomersScreen, permission: 'takeCustomerPayments' },
  PriceLists: { component: PriceListsScreen, ...priceListAccess },
  PriceListEditor: { component: PriceListEditorScreen, ...priceListAccess },
};
