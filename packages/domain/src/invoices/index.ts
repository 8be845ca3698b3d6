import {
  globalInvoiceCreate,
  globalInvoiceUpdate,
  invoiceCreate,
  invoiceDelete,
  invoiceUpdate,
} from './invoiceItems';

export * from './callables';
export * from './cfdi';
export * from './concepts';
export * from './invoiceableSales';
export * from './invoiceIssues';
export * from './invoiceItems';
export * from './invoiceLookup';
export * from './invoicePage';
export * from './invoiceSize';
export * from './periods';
export * from './taxes';
export * from './taxRateQuestions';
export * from './unsetTaxRates';

export const invoiceItemTypes = {
  'invoice.create': invoiceCreate,
  'invoice.update': invoiceUpdate,
  'invoice.delete': invoiceDelete,
  'globalInvoice.create': globalInvoiceCreate,
  'globalInvoice.update': globalInvoiceUpdate,
};
