import { saleCreate } from './saleCreate';
import { saleReturnCreate } from './saleReturn';
import { saleVoidCreate } from './saleVoid';

export * from './documents';
export * from './payments';
export * from './periods';
export * from './refunds';
export * from './saleCreate';
export * from './saleLines';
export * from './saleReturn';
export * from './saleSearch';
export * from './salesReport';
export * from './salesSummary';
export * from './saleVoid';
export * from './sortNewestFirst';

export const saleItemTypes = {
  'sale.create': saleCreate,
  'saleVoid.create': saleVoidCreate,
  'saleReturn.create': saleReturnCreate,
};

export type SaleErrorCode =
  | 'discount_over_total'
  | 'payments_mismatch'
  | 'customer_required'
  | 'sale_already_voided'
  | 'return_over_quantity'
  | 'refund_mismatch'
  | 'shift_required';
