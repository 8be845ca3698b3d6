import { AppError, getFormerIssuerRfc, type Invoice, type StoreProfile } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument, type DocumentLocation } from '../shared/documents';

export type InvoiceLocation = DocumentLocation<'invoices'>;

export const getInvoiceLocation = (storeId: string, id: string): InvoiceLocation => ({
  storeId,
  collection: 'invoices',
  id,
});

/** Reads another invoice of the same store, such as the one that is being replaced. */
export async function readRelatedInvoice(
  transaction: Transaction,
  location: InvoiceLocation,
  id: string | null,
) {
  return id ? readDocument({ ...location, id }, transaction) : undefined;
}

export function assertSameIssuer(invoice: Invoice, { issuer }: StoreProfile): void {
  const rfc = getFormerIssuerRfc(invoice, issuer);
  if (rfc) throw new AppError('issuer_changed', { parameters: { rfc } });
}
