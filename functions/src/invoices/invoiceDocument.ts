import type { Invoice, StoreDocument } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { patchDocument, readDocument, type DocumentLocation } from '../shared/documents';
import { firestore } from '../shared/firebase';

export type InvoiceLocation = DocumentLocation<'invoices'>;

export const getInvoiceLocation = (storeId: string, id: string): InvoiceLocation => ({
  storeId,
  collection: 'invoices',
  id,
});

/** One attempt to move an invoice on from the status and revision that it had when the attempt began. */
export interface InvoiceAttempt {
  location: InvoiceLocation;
  invoice: StoreDocument<'invoices'>;
}

/** Reads another invoice of the same store, such as the one that is being replaced. */
export async function readRelatedInvoice(
  transaction: Transaction,
  location: InvoiceLocation,
  id: string | null,
) {
  return id ? readDocument({ ...location, id }, transaction) : undefined;
}

/** Runs `run` in a transaction, unless another attempt or the user has moved the invoice on. */
export function runIfCurrent<Result>(
  { location, invoice }: InvoiceAttempt,
  run: (transaction: Transaction, current: StoreDocument<'invoices'>) => Promise<Result>,
): Promise<Result | undefined> {
  return firestore.runTransaction(async (transaction) => {
    const current = await readDocument(location, transaction);
    const isCurrent = current?.status === invoice.status && current.revision === invoice.revision;
    return isCurrent ? run(transaction, current) : undefined;
  });
}

export async function patchIfCurrent(attempt: InvoiceAttempt, fields: Partial<Invoice>) {
  await runIfCurrent(attempt, async (transaction) =>
    patchDocument(transaction, attempt.location, fields),
  );
}
