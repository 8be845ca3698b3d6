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
export * from './invoiceItems';
export * from './invoiceLookup';
export * from './invoicePage';
export * from './periods';
export * from './taxes';

export const invoiceItemTypes = {
  'invoice.create': invoiceCreate,
  'invoice.update': invoiceUpdate,
  'invoice.delete': invoiceDelete,
  'globalInvoice.create': globalInvoiceCreate,
  'globalInvoice.update': globalInvoiceUpdate,
};
