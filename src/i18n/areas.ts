import { account as accountEn } from './en/account';
import { accounting as accountingEn } from './en/accounting';
import { billing as billingEn } from './en/billing';
import { catalog as catalogEn } from './en/catalog';
import { checkout as checkoutEn } from './en/checkout';
import { common as commonEn } from './en/common';
import { customers as customersEn } from './en/customers';
import { expenses as expensesEn } from './en/expenses';
import { importExport as importExportEn } from './en/importExport';
import { inventory as inventoryEn } from './en/inventory';
import { invoices as invoicesEn } from './en/invoices';
import { labels as labelsEn } from './en/labels';
import { layaways as layawaysEn } from './en/layaways';
import { navigation as navigationEn } from './en/navigation';
import { notifications as notificationsEn } from './en/notifications';
import { payment as paymentEn } from './en/payment';
import { pictures as picturesEn } from './en/pictures';
import { prices as pricesEn } from './en/prices';
import { pricing as pricingEn } from './en/pricing';
import { printing as printingEn } from './en/printing';
import { purchasing as purchasingEn } from './en/purchasing';
import { reports as reportsEn } from './en/reports';
import { sales as salesEn } from './en/sales';
import { settings as settingsEn } from './en/settings';
import { shifts as shiftsEn } from './en/shifts';
import { starter as starterEn } from './en/starter';
import { storefront as storefrontEn } from './en/storefront';
import { sync as syncEn } from './en/sync';
import { team as teamEn } from './en/team';
import { terminals as terminalsEn } from './en/terminals';
import { today as todayEn } from './en/today';
import { account as accountEs } from './es/account';
import { accounting as accountingEs } from './es/accounting';
import { billing as billingEs } from './es/billing';
import { catalog as catalogEs } from './es/catalog';
import { checkout as checkoutEs } from './es/checkout';
import { common as commonEs } from './es/common';
import { customers as customersEs } from './es/customers';
import { expenses as expensesEs } from './es/expenses';
import { importExport as importExportEs } from './es/importExport';
import { inventory as inventoryEs } from './es/inventory';
import { invoices as invoicesEs } from './es/invoices';
import { labels as labelsEs } from './es/labels';
import { layaways as layawaysEs } from './es/layaways';
import { navigation as navigationEs } from './es/navigation';
import { notifications as notificationsEs } from './es/notifications';
import { payment as paymentEs } from './es/payment';
import { pictures as picturesEs } from './es/pictures';
import { prices as pricesEs } from './es/prices';
import { pricing as pricingEs } from './es/pricing';
import { printing as printingEs } from './es/printing';
import { purchasing as purchasingEs } from './es/purchasing';
import { reports as reportsEs } from './es/reports';
import { sales as salesEs } from './es/sales';
import { settings as settingsEs } from './es/settings';
import { shifts as shiftsEs } from './es/shifts';
import { starter as starterEs } from './es/starter';
import { storefront as storefrontEs } from './es/storefront';
import { sync as syncEs } from './es/sync';
import { team as teamEs } from './es/team';
import { terminals as terminalsEs } from './es/terminals';
import { today as todayEs } from './es/today';

/** Each area's text. Its optional `errors` and `itemTypes` also join the tables of those names. */
export const AREAS = {
  account: { es: accountEs, en: accountEn },
  accounting: { es: accountingEs, en: accountingEn },
  billing: { es: billingEs, en: billingEn },
  catalog: { es: catalogEs, en: catalogEn },
  checkout: { es: checkoutEs, en: checkoutEn },
  common: { es: commonEs, en: commonEn },
  customers: { es: customersEs, en: customersEn },
  expenses: { es: expensesEs, en: expensesEn },
  importExport: { es: importExportEs, en: importExportEn },
  inventory: { es: inventoryEs, en: inventoryEn },
  invoices: { es: invoicesEs, en: invoicesEn },
  layaways: { es: layawaysEs, en: layawaysEn },
  labels: { es: labelsEs, en: labelsEn },
  navigation: { es: navigationEs, en: navigationEn },
  notifications: { es: notificationsEs, en: notificationsEn },
  payment: { es: paymentEs, en: paymentEn },
  pictures: { es: picturesEs, en: picturesEn },
  prices: { es: pricesEs, en: pricesEn },
  pricing: { es: pricingEs, en: pricingEn },
  printing: { es: printingEs, en: printingEn },
  purchasing: { es: purchasingEs, en: purchasingEn },
  reports: { es: reportsEs, en: reportsEn },
  sales: { es: salesEs, en: salesEn },
  settings: { es: settingsEs, en: settingsEn },
  shifts: { es: shiftsEs, en: shiftsEn },
  starter: { es: starterEs, en: starterEn },
  storefront: { es: storefrontEs, en: storefrontEn },
  sync: { es: syncEs, en: syncEn },
  team: { es: teamEs, en: teamEn },
  terminals: { es: terminalsEs, en: terminalsEn },
  today: { es: todayEs, en: todayEn },
};
