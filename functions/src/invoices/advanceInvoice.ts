import { AppError, isLiveInvoice } from '@marchante/domain';

import { advanceCancellation, getFailedCancellationFields } from './cancellation';
import { createHttpCertificationService } from './certification/httpCertificationService';
import { readCertificationSettings } from './certification/settings';
import { patchIfCurrent, type InvoiceAttempt, type InvoiceLocation } from './invoiceDocument';
import { releaseSales } from './invoiceSales';
import { stampInvoice } from './stampInvoice';
import { readDocument } from '../shared/documents';

/** Records a failure that the user must fix. Any other is rethrown, and the invoice keeps its status for a retry. */
async function recordFailure(attempt: InvoiceAttempt, error: unknown): Promise<void> {
  if (!(error instanceof AppError) || error.code === 'provider_unavailable') {
    await patchIfCurrent(attempt, { error: { code: 'provider_unavailable' } });
    throw error;
  }
  const invoiceError = { code: error.code, parameters: error.parameters };
  await patchIfCurrent(
    attempt,
    attempt.invoice.status === 'draft'
      ? { status: 'failed', error: invoiceError }
      : getFailedCancellationFields(invoiceError),
  );
}

/** Does the server's work for the invoice's current status. It is safe to repeat and to run concurrently. */
export async function advanceInvoice(location: InvoiceLocation): Promise<void> {
  const invoice = await readDocument(location);
  if (!invoice || invoice.status === 'stamped' || invoice.status === 'failed') return;
  const attempt = { location, invoice };
  if (!isLiveInvoice(invoice)) return releaseSales(attempt);

  try {
    const service = createHttpCertificationService(readCertificationSettings());
    await (invoice.status === 'draft' ? stampInvoice : advanceCancellation)(attempt, service);
  } catch (error) {
    await recordFailure(attempt, error);
  }
}
