import {
  creditLimitUpdate,
  customerCreate,
  customerPriceListUpdate,
  customerUpdate,
  openingBalanceUpdate,
} from './customerItems';
import { customerPaymentCreate } from './customerPayment';
import { customerPaymentVoidCreate } from './customerPaymentVoid';
import {
  listPricesUpdate,
  priceListCreate,
  priceListDelete,
  priceListUpdate,
} from './priceListItems';
import { storeCreditPayoutCreate } from './storeCreditPayout';

export * from './creditChanges';
export * from './customerForm';
export * from './customerItems';
export * from './customerPayment';
export * from './customerPaymentVoid';
export * from './customerSearch';
export * from './ledger';
export * from './listPricing';
export * from './overdueDebts';
export * from './priceListItems';
export * from './storeCreditPayout';
export * from './unitPrice';

export const customerItemTypes = {
  'customer.create': customerCreate,
  'customer.update': customerUpdate,
  'creditLimit.update': creditLimitUpdate,
  'customerPriceList.update': customerPriceListUpdate,
  'openingBalance.update': openingBalanceUpdate,
  'customerPayment.create': customerPaymentCreate,
  'customerPaymentVoid.create': customerPaymentVoidCreate,
  'storeCreditPayout.create': storeCreditPayoutCreate,
  'priceList.create': priceListCreate,
  'priceList.update': priceListUpdate,
  'priceList.delete': priceListDelete,
  'listPrices.update': listPricesUpdate,
};
