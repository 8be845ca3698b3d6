import { HOUR_MS, MINUTE_MS, PROFILE_ID, type InvoiceCancellation } from '@marchante/domain';

import type { CertificationService, SatStatus, StatusQuery } from './certification/types';
import { buildCancellationXml } from './cfdi/cancellationXml';
import { assertSealIsUsable } from './cfdi/seal';
import { findElements, getAttribute, parseXml } from './cfdi/xml';
import { assertSameIssuer, readRelatedInvoice } from './invoiceDocument';
import { DeferredStepError, failStep } from './invoiceFailure';
import { readInvoiceFile, writeCancellationReceipt } from './invoiceFile';
import {
  patchInvoice,
  runLeasedTransaction,
  saveProgress,
  type InvoiceAttempt,
} from './invoiceLease';
import { getIssueDateTime } from './issueTime';
import { readSeal } from './storedSeal';
import { patchDocument, readDocument } from '../shared/documents';

/** The provider's limit for one document. After it, only SAT's portal can cancel. */
export const MAX_CANCELLATION_REQUEST_COUNT = 5;
/** The delay for SAT to list a request that got no response. It also keeps quick retries from exhausting the limit. */
const CANCELLATION_RESEND_DELAY_MS = 15 * MINUTE_MS;
/** A cancellation that SAT does not list within this timeout has failed. */
const CANCELLATION_TIMEOUT_MS = 72 * HOUR_MS;

async function readStatusQuery(attempt: InvoiceAttempt): Promise<StatusQuery> {
  const file = await runLeasedTransaction(attempt, (transaction) =>
    readInvoiceFile(transaction, attempt.location),
  );
  if (!file?.stamp) throw new Error(`Invoice ${attempt.invoice.id} has no stamped file`);
  const root = parseXml(file.xml);
  const getRfc = (party: string) => getAttribute(findElements(root, party)[0], 'Rfc');
  return {
    uuid: file.stamp.uuid,
    issuerRfc: getRfc('Emisor'),
    receiverRfc: getRfc('Receptor'),
    total: getAttribute(root, 'Total'),
  };
}

function getCancellation({ invoice }: InvoiceAttempt): InvoiceCancellation {
  if (!invoice.cancellation)
    throw new Error(`Invoice ${invoice.id} is cancelling without a reason`);
  return invoice.cancellation;
}

function signCancellation(attempt: InvoiceAttempt, { uuid, issuerRfc }: StatusQuery) {
  const { location, invoice } = attempt;
  const { storeId } = location;
  const { reason } = getCancellation(attempt);
  return runLeasedTransaction(attempt, async (transaction) => {
    const profile = await readDocument({ storeId, collection: 'profile', id: PROFILE_ID });
    if (!profile) throw new Error(`Store ${storeId} has no profile`);
    assertSameIssuer(invoice, profile);
    const seal = await readSeal(transaction, storeId);
    assertSealIsUsable(seal, issuerRfc, Date.now());
    const replacementId = reason === '01' ? invoice.replacementInvoiceId : null;
    const replacement = await readRelatedInvoice(transaction, location, replacementId);
    const request = {
      uuid,
      issuerRfc,
      reason,
      replacementUuid: replacement?.stamp?.uuid,
      requestedAt: getIssueDateTime(profile.timezone),
    };
    return buildCancellationXml(request, seal);
  });
}

const markCancelled = (attempt: InvoiceAttempt) =>
  patchInvoice(attempt, { status: 'cancelled', error: null });

/** Records that SAT has the request. It writes only when something changes, because the polling repeats it. */
async function markSubmitted(attempt: InvoiceAttempt, receiptXml?: string): Promise<void> {
  const { location, invoice } = attempt;
  const cancellation = getCancellation(attempt);
  if (cancellation.isSubmitted && !invoice.error) return;
  const hasReceipt = cancellation.hasReceipt || receiptXml !== undefined;
  await runLeasedTransaction(attempt, async (transaction) => {
    if (receiptXml) writeCancellationReceipt(transaction, location, receiptXml);
    patchDocument(transaction, location, {
      error: null,
      cancellation: { ...cancellation, isSubmitted: true, hasReceipt },
    });
  });
}

async function submitCancellation(
  attempt: InvoiceAttempt,
  service: CertificationService,
  query: StatusQuery,
): Promise<void> {
  const { sentAtMs, cancellationRequestCount } = attempt.progress;
  if (sentAtMs !== null && Date.now() - sentAtMs < CANCELLATION_RESEND_DELAY_MS)
    throw new DeferredStepError(attempt.invoice.error ?? { code: 'provider_unavailable' });
  if (cancellationRequestCount >= MAX_CANCELLATION_REQUEST_COUNT)
    return failStep(attempt, { code: 'cancellation_limit_reached' });

  const cancellationXml = await signCancellation(attempt, query);
  await saveProgress(attempt, {
    sentAtMs: Date.now(),
    cancellationRequestCount: cancellationRequestCount + 1,
  });
  const result = await service.cancel(cancellationXml);
  switch (result.outcome) {
    case 'accepted':
      await markSubmitted(attempt, result.receiptXml);
      // Any other status can still be that of an earlier request, so it waits for the next check.
      if ((await service.getStatus(query)) === 'cancelled') await markCancelled(attempt);
      return;
    case 'notCancellable':
      return failStep(attempt, { code: 'invoice_not_cancellable' });
    case 'limitReached':
      return failStep(attempt, { code: 'cancellation_limit_reached' });
    case 'refused':
      return failStep(attempt, { providerMessage: result.message });
    case 'deferred':
      throw new DeferredStepError({ providerMessage: result.message });
  }
}

/** Returns why SAT's `status`, which shows no cancellation in progress, ends the cancellation. */
function getFailureCode(attempt: InvoiceAttempt, status: SatStatus) {
  const { reason, isSubmitted } = getCancellation(attempt);
  // A replacement is itself a related document, so a request with reason 01 is still sent.
  if (status === 'notCancellable' && (isSubmitted || reason !== '01'))
    return 'invoice_not_cancellable';
  if (status === 'cancellationRejected' && isSubmitted) return 'cancellation_rejected';
  const isOverdue = Date.now() - attempt.progress.startedAtMs > CANCELLATION_TIMEOUT_MS;
  return isOverdue ? 'cancellation_unconfirmed' : undefined;
}

/** Takes a document of any kind from `cancelling` to `cancelled`, or back to `stamped`. SAT's status decides each step. */
export async function advanceCancellation(attempt: InvoiceAttempt, service: CertificationService) {
  const query = await readStatusQuery(attempt);
  const status = await service.getStatus(query);
  if (status === 'cancelled') return markCancelled(attempt);
  if (status === 'cancellationPending') return markSubmitted(attempt);

  const failureCode = getFailureCode(attempt, status);
  if (failureCode) return failStep(attempt, { code: failureCode });
  if (getCancellation(attempt).isSubmitted) return markSubmitted(attempt);
  if (status === 'notFound') throw new DeferredStepError({ code: 'stamp_not_listed' });
  await submitCancellation(attempt, service, query);
}

/**
 * Marks a stamped document as cancelled when SAT reports that status, as it does after a cancellation in its portal.
 */
export async function adoptExternalCancellation(
  attempt: InvoiceAttempt,
  service: CertificationService,
): Promise<void> {
  const status = await service.getStatus(await readStatusQuery(attempt));
  if (status === 'cancelled') await markCancelled(attempt);
}
