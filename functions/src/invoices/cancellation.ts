import {
  formatMoneyInput,
  getReceiverRfc,
  PROFILE_ID,
  type Invoice,
  type InvoiceError,
} from '@marchante/domain';

import type { CertificationService } from './certification/types';
import { buildCancellationXml } from './cfdi/cancellationXml';
import { assertSealIsUsable } from './cfdi/seal';
import {
  patchIfCurrent,
  readRelatedInvoice,
  runIfCurrent,
  type InvoiceAttempt,
} from './invoiceDocument';
import { getIssueDateTime } from './issueTime';
import { readSeal } from './storedSeal';
import { readDocument } from '../shared/documents';

/** The invoice stays valid. */
export const getFailedCancellationFields = (error: InvoiceError): Partial<Invoice> => ({
  status: 'stamped',
  cancellation: null,
  error,
});

function getCancellationDetails({ invoice }: InvoiceAttempt) {
  const { stamp, amounts, cancellation } = invoice;
  if (!stamp || !amounts || !cancellation)
    throw new Error(`Invoice ${invoice.id} is cancelling without a stamp, amounts or a reason`);
  return { ...stamp, ...amounts, ...cancellation };
}

function signCancellation(attempt: InvoiceAttempt) {
  const { location, invoice } = attempt;
  const { storeId } = location;
  const { uuid, issuerRfc, reason } = getCancellationDetails(attempt);
  return runIfCurrent(attempt, async (transaction) => {
    const profile = await readDocument({ storeId, collection: 'profile', id: PROFILE_ID });
    if (!profile) throw new Error(`Store ${storeId} has no profile`);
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

/** Submits the cancellation once, and follows SAT's status until it is cancelled or rejected. */
export async function advanceCancellation(attempt: InvoiceAttempt, service: CertificationService) {
  const { uuid, issuerRfc, totalCents, reason, isSubmitted } = getCancellationDetails(attempt);
  const cancellationXml = isSubmitted ? undefined : await signCancellation(attempt);
  const result = cancellationXml ? await service.cancel(cancellationXml) : undefined;
  if (result?.outcome === 'accepted')
    await patchIfCurrent(attempt, { cancellation: { reason, isSubmitted: true }, error: null });

  const status = await service.getStatus({
    uuid,
    issuerRfc,
    receiverRfc: getReceiverRfc(attempt.invoice.content),
    total: formatMoneyInput(totalCents),
  });
  if (status === 'cancelled') {
    await patchIfCurrent(attempt, { status: 'cancelled', error: null });
  } else if (result?.outcome === 'refused') {
    await patchIfCurrent(attempt, getFailedCancellationFields({ providerMessage: result.message }));
  } else if (status === 'cancellationRejected' && isSubmitted) {
    // Right after a submission, SAT can still report the rejection of an earlier request.
    await patchIfCurrent(attempt, getFailedCancellationFields({ code: 'cancellation_rejected' }));
  } else if (attempt.invoice.error) {
    await patchIfCurrent(attempt, { error: null });
  }
}
