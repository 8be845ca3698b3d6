import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { certificationApiKey } from './certification/settings';
import { getInvoiceLocation } from './invoiceDocument';
import { checkEachDocument } from '../shared/checkEachDocument';
import { credentialsKey } from '../shared/encryption';
import { firestore } from '../shared/firebase';

/** Sized for the largest global invoice. */
export const INVOICE_WORK_OPTIONS = {
  secrets: [credentialsKey, certificationApiKey],
  memory: '2GiB' as const,
  timeoutSeconds: 540,
};

/** The XML libraries load only in the functions that need them. */
export async function runInvoiceWork(storeId: string, invoiceId: string): Promise<void> {
  const { advanceInvoice } = await import('./advanceInvoice');
  await advanceInvoice(getInvoiceLocation(storeId, invoiceId));
}

export const processInvoice = onDocumentWritten(
  { ...INVOICE_WORK_OPTIONS, document: 'stores/{storeId}/invoices/{invoiceId}', retry: true },
  async ({ data, params }) => {
    if (data?.before.get('status') !== data?.after.get('status'))
      await runInvoiceWork(params.storeId, params.invoiceId);
  },
);

/** Polls pending cancellations, and resumes drafts whose trigger has run out of retries. */
export const reconcileInvoices = onSchedule(
  { ...INVOICE_WORK_OPTIONS, schedule: 'every 60 minutes' },
  () =>
    checkEachDocument(
      firestore.collectionGroup('invoices').where('status', 'in', ['draft', 'cancelling']),
      ({ storeId, id }) => runInvoiceWork(storeId, id),
    ),
);
