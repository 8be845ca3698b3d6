import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { finkokPassword } from './certification/settings';
import { getInvoiceLocation } from './invoiceDocument';
import { checkEachDocument } from '../shared/checkEachDocument';
import { credentialsKey } from '../shared/encryption';
import { firestore } from '../shared/firebase';

/** Sized for the largest global invoice. */
export const INVOICE_WORK_OPTIONS = {
  secrets: [credentialsKey, finkokPassword],
  memory: '2GiB' as const,
  timeoutSeconds: 540,
};

/** The XML libraries load only in the functions that need them. */
export const loadInvoiceWork = () => import('./advanceInvoice');

export const processInvoice = onDocumentWritten(
  { ...INVOICE_WORK_OPTIONS, document: 'stores/{storeId}/invoices/{invoiceId}', retry: true },
  async ({ data, params: { storeId, invoiceId } }) => {
    if (data?.before.get('status') === data?.after.get('status')) return;
    const { advanceInvoice } = await loadInvoiceWork();
    // The lease's holder can still fail, so the event must be delivered again.
    if ((await advanceInvoice(getInvoiceLocation(storeId, invoiceId))) === 'leased')
      throw new Error(`Another attempt holds the lease of invoice ${invoiceId}`);
  },
);

/** Polls pending cancellations, and resumes drafts whose trigger has exhausted its retries. */
export const reconcileInvoices = onSchedule(
  { ...INVOICE_WORK_OPTIONS, schedule: 'every 60 minutes' },
  async () => {
    const { advanceInvoice } = await loadInvoiceWork();
    await checkEachDocument(
      firestore.collectionGroup('invoices').where('status', 'in', ['draft', 'cancelling']),
      ({ storeId, id }) => advanceInvoice(getInvoiceLocation(storeId, id)),
    );
  },
);
