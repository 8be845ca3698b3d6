import { getCancellationFields, HOUR_MS, MINUTE_MS, type InvoiceError } from '@marchante/domain';

import { MAX_PROVIDER_TIMEOUT_MS } from './certification/settings';
import type { CertificationService, StampResult } from './certification/types';
import { readStamp } from './cfdi/cfdiXml';
import { readRelatedInvoice } from './invoiceDocument';
import { DeferredStepError, failStep } from './invoiceFailure';
import { writeInvoiceFile, type InvoiceFile } from './invoiceFile';
import { runLeasedTransaction, saveProgress, type InvoiceAttempt } from './invoiceLease';
import { readStampWrites } from './salesContent';
import { sealInvoice } from './sealInvoice';
import { patchDocument } from '../shared/documents';

/** How long after a request the provider can still be making a stamp that a search does not find. */
const STAMP_SETTLING_MS = MAX_PROVIDER_TIMEOUT_MS + MINUTE_MS;

/** SAT refuses a document whose date is older. */
const SEAL_LIFETIME_MS = 72 * HOUR_MS;

/** Stamping a replacement also starts the cancellation of the invoice that it replaces. */
async function saveStamp(attempt: InvoiceAttempt, file: InvoiceFile, stampedXml: string) {
  const { location } = attempt;
  const stamp = readStamp(stampedXml, file.signature);
  await runLeasedTransaction(attempt, async (transaction, invoice) => {
    const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
    const writeContentChanges = await readStampWrites(transaction, location, invoice);
    writeContentChanges();
    writeInvoiceFile(transaction, location, { ...file, xml: stampedXml, stamp });
    patchDocument(transaction, location, {
      status: 'stamped',
      error: null,
      stamp: { uuid: stamp.uuid, stampedAtMs: Date.now(), issuerRfc: file.cfdi.issuer.rfc },
    });
    if (replaced?.status === 'stamped') {
      const replacedLocation = { ...location, id: replaced.id };
      patchDocument(transaction, replacedLocation, getCancellationFields(replaced, '01'));
    }
  });
}

/** Saves an earlier request's stamp. Otherwise it fails the invoice with `error`, once no stamp can still appear. */
async function recoverStampOrFail(
  attempt: InvoiceAttempt,
  service: CertificationService,
  file: InvoiceFile,
  error: InvoiceError,
): Promise<void> {
  const { sentAtMs, isDuplicate } = attempt.progress;
  const isSettled = sentAtMs === null || Date.now() - sentAtMs >= STAMP_SETTLING_MS;
  const stampedXml = await service.fetchStamp(file.xml);
  if (stampedXml) return saveStamp(attempt, file, stampedXml);
  if (isDuplicate || !isSettled) throw new DeferredStepError({ code: 'provider_unavailable' });
  await failStep(attempt, error);
}

/** Registering on every attempt needs no record, and also repairs an issuer that the provider reports as unknown. */
async function sendFile(
  attempt: InvoiceAttempt,
  service: CertificationService,
  file: InvoiceFile,
): Promise<StampResult> {
  const registration = await service.registerIssuer(file.cfdi.issuer.rfc);
  if (registration.outcome !== 'registered') return registration;
  await saveProgress(attempt, { sentAtMs: Date.now() });
  return service.stamp(file.xml);
}

/** Takes a draft of any kind to `stamped` or `failed`. Throws when it must be tried again. */
export async function stampInvoice(attempt: InvoiceAttempt, service: CertificationService) {
  const file = await sealInvoice(attempt);
  // Format 1 sealed unset rates as 0%, so its files are never sent.
  if (file.sealedAtMs === undefined)
    return recoverStampOrFail(attempt, service, file, { code: 'invoice_outdated' });

  const earlierSentAtMs = attempt.progress.sentAtMs;
  const result = await sendFile(attempt, service, file);
  if (result.outcome === 'stamped') return saveStamp(attempt, file, result.stampedXml);
  if (result.outcome === 'duplicate') {
    await saveProgress(attempt, { isDuplicate: true });
    return recoverStampOrFail(attempt, service, file, { code: 'provider_unavailable' });
  }

  const error = { providerMessage: result.message };
  const isExpired = Date.now() - file.sealedAtMs > SEAL_LIFETIME_MS;
  if (result.outcome === 'deferred' && !isExpired) throw new DeferredStepError(error);
  // This request stamped nothing, but an earlier one may have: a stamped document is refused too once it expires.
  await saveProgress(attempt, { sentAtMs: earlierSentAtMs });
  await recoverStampOrFail(attempt, service, file, error);
}
