// Each event after which a deferred invoice can need a complement.
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import { issueComplements, markVoidedPayment } from './issueComplements';

export const processCreditMovement = onDocumentCreated(
  { document: 'stores/{storeId}/creditMovements/{movementId}', retry: true },
  async ({ data, params: { storeId } }) => {
    const voidedPaymentId = data?.get('paymentId');
    if (voidedPaymentId) await markVoidedPayment(storeId, voidedPaymentId);
    else if (data && data.get('deltaCents') < 0)
      await issueComplements(storeId, data.get('customerId'));
  },
);

/** Covers the stamp of a deferred invoice or of its last complement, a release, and a member's request to resume. */
export const processDeferredInvoice = onDocumentWritten(
  { document: 'stores/{storeId}/invoices/{invoiceId}', retry: true },
  async ({ data, params: { storeId } }) => {
    if (data?.after.get('status') !== 'stamped') return;
    for (const customerId of data.after.get('debtorIds') ?? [])
      await issueComplements(storeId, customerId);
  },
);

export const processInvoicedLayaway = onDocumentWritten(
  { document: 'stores/{storeId}/layaways/{layawayId}', retry: true },
  async ({ data, params: { storeId } }) => {
    if (data?.after.get('invoiceId')) await issueComplements(storeId, data.after.get('customerId'));
  },
);
