import { exchangeCreate } from './exchange';
import { saleCreate } from './saleCreate';
import { saleReturnCreate } from './saleReturn';
import { saleVoidCreate } from './saleVoid';

export * from './exchange';
export * from './income';
export * from './periods';
export * from './refunds';
export * from './saleCreate';
export * from './saleLines';
export * from './saleReturn';
export * from './saleSearch';
export * from './salesReport';
export * from './salesSummary';
export * from './saleVoid';

export const saleItemTypes = {
  'sale.create': saleCreate,
  'saleVoid.create': saleVoidCreate,
  'saleReturn.create': saleReturnCreate,
  'exchange.create': exchangeCreate,
};
