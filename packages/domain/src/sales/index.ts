import { saleCreate } from './saleCreate';

export * from './documents';
export * from './payments';
export * from './saleCreate';
export * from './saleLines';
export * from './salesSummary';

export const saleItemTypes = { 'sale.create': saleCreate };

export type SaleErrorCode = 'discount_over_total' | 'payments_mismatch' | 'customer_required';
