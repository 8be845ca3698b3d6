import type { RouteTable } from '../routeTable';

export interface InvoicesParams {
  Invoices: undefined;
  InvoiceEditor: { saleIds: string[] };
  InvoiceDetail: { invoiceId: string };
  InvoiceSettings: undefined;
}

export const invoicesRoutes: RouteTable<InvoicesParams> = {};
