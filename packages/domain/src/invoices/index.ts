import type { SaleInvoicingError } from './invoiceableSales';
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
export * from './documents';
export * from './invoiceableSales';
export * from './invoiceItems';
export * from './invoiceLookup';
export * from './invoicePage';
export * from './periods';
export * from './satCatalogs';
export * from './taxDetails';
export * from './taxes';

export const invoiceItemTypes = {
  'invoice.create': invoiceCreate,
  'invoice.update': invoiceUpdate,
  'invoice.delete': invoiceDelete,
  'globalInvoice.create': globalInvoiceCreate,
  'globalInvoice.update': globalInvoiceUpdate,
};

export type InvoiceErrorCode =
  | SaleInvoicingError
  | 'issuer_missing'
  | 'invoice_status_changed'
  | 'invalid_invoice_period'
  | 'nothing_to_invoice'
  | 'too_many_sales'
  | 'cancellation_rejected'
  | 'replacement_not_stamped'
  | 'seal_missing'
  | 'seal_file_too_large'
  | 'invalid_seal_certificate'
  | 'invalid_seal_key'
  | 'wrong_seal_password'
  | 'seal_key_mismatch'
  | 'seal_rfc_mismatch'
  | 'seal_is_efirma'
  | 'seal_not_valid_now';
