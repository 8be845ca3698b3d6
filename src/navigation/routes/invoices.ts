import { NAMED_INVOICE_ACCESS, OWNER_INVOICE_ACCESS, type InvoicePeriod } from '@marchante/domain';

import { GlobalInvoiceScreen } from '@/screens/invoices/GlobalInvoiceScreen';
import { InvoiceDetailScreen } from '@/screens/invoices/InvoiceDetailScreen';
import { InvoiceEditorScreen } from '@/screens/invoices/InvoiceEditorScreen';
import { InvoiceSalePickerScreen } from '@/screens/invoices/InvoiceSalePickerScreen';
import { InvoiceSettingsScreen } from '@/screens/invoices/InvoiceSettingsScreen';
import { InvoicesScreen } from '@/screens/invoices/InvoicesScreen';

import type { RouteTable } from '../routeTable';

export interface InvoicesParams {
  Invoices: undefined;
  InvoiceSalePicker: undefined;
  /** `baseInvoiceId` is a failed invoice to correct, or a stamped one to replace. */
  InvoiceEditor: { saleIds: string[]; baseInvoiceId?: string };
  InvoiceDetail: { invoiceId: string };
  /** With parameters, it asks for a failed invoice's missing rates and retries it. */
  GlobalInvoice: { failedInvoiceId: string; period: InvoicePeriod } | undefined;
  InvoiceSettings: undefined;
}

export const invoicesRoutes: RouteTable<InvoicesParams> = {
  Invoices: { component: InvoicesScreen, ...NAMED_INVOICE_ACCESS },
  InvoiceSalePicker: { component: InvoiceSalePickerScreen, ...NAMED_INVOICE_ACCESS },
  InvoiceEditor: { component: InvoiceEditorScreen, ...NAMED_INVOICE_ACCESS },
  // After a downgrade, a sale's invoice can still be shared and cancelled.
  InvoiceDetail: { component: InvoiceDetailScreen, permission: 'issueInvoices' },
  GlobalInvoice: { component: GlobalInvoiceScreen, ...OWNER_INVOICE_ACCESS },
  InvoiceSettings: { component: InvoiceSettingsScreen, ...OWNER_INVOICE_ACCESS },
};
