import { isLiveInvoice, isRelatedContent } from '@marchante/domain';

import { advanceCancellation, adoptExternalCancellation } from './cancellation';
import { createFinkokService } from './certification/finkokService';
import { readFinkokSettings } from './certification/settings';
import type { InvoiceLocation } from './invoiceDocument';
import { recordFailure } from './invoiceFailure';
import { runWithLease, type InvoiceAttempt } from './invoiceLease';
import { releaseSales } from './invoiceSales';
import { releaseRelatedContent } from './relatedContent';
import { stampInvoice } from './stampInvoice';

const createService = () => createFinkokService(readFinkokSettings());

async function runStep(attempt: InvoiceAttempt): Promise<void> {
  const { invoice } = attempt;
  const { content } = invoice;
  if (!isLiveInvoice(invoice))
    return isRelatedContent(content)
      ? releaseRelatedContent(attempt, content)
      : releaseSales(attempt);
  try {
    if (invoice.status === 'draft') await stampInvoice(attempt, createService());
    else await advanceCancellation(attempt, createService());
  } catch (error) {
    await recordFailure(attempt, error);
  }
}

/** Does the server's work for the invoice's current status. It is safe to repeat and to run concurrently. */
export const advanceInvoice = (location: InvoiceLocation) =>
  runWithLease(location, ['draft', 'cancelling', 'cancelled', 'discarded'], runStep);

/** Asks SAT whether a stamped invoice was cancelled outside the app. */
export const checkStampedInvoice = (location: InvoiceLocation) =>
  runWithLease(location, ['stamped'], (attempt) =>
    adoptExternalCancellation(attempt, createService()),
  );
