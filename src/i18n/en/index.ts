import { account } from './account';
import { billing } from './billing';
import { catalog } from './catalog';
import { checkout } from './checkout';
import { common } from './common';
import { customers } from './customers';
import { inventory } from './inventory';
import { invoices } from './invoices';
import { navigation } from './navigation';
import { notifications } from './notifications';
import { payment } from './payment';
import { purchasing } from './purchasing';
import { sales } from './sales';
import { settings } from './settings';
import { shifts } from './shifts';
import { storefront } from './storefront';
import { sync } from './sync';
import { team } from './team';
import { terminals } from './terminals';
import { transfer } from './transfer';

export const en = {
  account,
  billing,
  catalog,
  checkout,
  common,
  customers,
  inventory,
  invoices,
  navigation,
  notifications,
  payment,
  purchasing,
  sales,
  settings,
  shifts,
  storefront,
  sync,
  team,
  terminals,
  transfer,
  errors: {
    ...account.errors,
    ...billing.errors,
    ...catalog.errors,
    ...checkout.errors,
    ...common.errors,
    ...customers.errors,
    ...inventory.errors,
    ...invoices.errors,
    ...notifications.errors,
    ...payment.errors,
    ...purchasing.errors,
    ...sales.errors,
    ...settings.errors,
    ...shifts.errors,
    ...storefront.errors,
    ...team.errors,
    ...terminals.errors,
    ...transfer.errors,
  },
  itemTypes: {
    ...account.itemTypes,
    ...billing.itemTypes,
    ...catalog.itemTypes,
    ...checkout.itemTypes,
    ...customers.itemTypes,
    ...inventory.itemTypes,
    ...invoices.itemTypes,
    ...notifications.itemTypes,
    ...payment.itemTypes,
    ...purchasing.itemTypes,
    ...sales.itemTypes,
    ...settings.itemTypes,
    ...shifts.itemTypes,
    ...storefront.itemTypes,
    ...team.itemTypes,
    ...terminals.itemTypes,
    ...transfer.itemTypes,
  },
};
