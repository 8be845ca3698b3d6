import {
  globalInvoiceCreate,
  globalInvoiceUpdate,
  invoiceCreate,
  invoiceDelete,
  invoiceUpdate,
} from './invoiceItems';
import { creditNoteCreate, invoiceDeferralUpdate, relatedInvoiceUpdate } from './relatedItems';

export * from './callables';
export * from './cfdi';
export * from './complements';
export * from './concepts';
export * from './debtSettlement';
export * from './invoiceableSales';
export * from './invoicedSales';
export * from './invoiceIssues';
export * from './invoiceItems';
export * from './invoiceLookup';
export * from './invoicePage';
export * from './invoiceSize';
export * from './periods';
export * from './receivers';
export * from './relatedCfdi';
export * from './relatedItems';
export * from './salePayments';
export * from './taxes';
export * from './taxRateQuestions';
export * from './unsetTaxRates';

export const invoiceItemTypes = {
  'invoice.create': invoiceCreate,
  'invoice.update': invoiceUpdate,
  'invoice.delete': invoiceDelete,
  'globalInvoice.create': globalInvoiceCreate,
  'globalInvoice.update': globalInvoiceUpdate,
  'creditNote.create': creditNoteCreate,
  'relatedInvoice.update': relatedInvoiceUpdate,
  'invoiceDeferral.update': invoiceDeferralUpdate,
};
