import { AppError, getCancellationFields } from '@marchante/domain';

import type { CertificationService } from './certification/types';
import { readStamp } from './cfdi/cfdiXml';
import {
  patchIfCurrent,
  readRelatedInvoice,
  runIfCurrent,
  type InvoiceAttempt,
} from './invoiceDocument';
import { writeInvoiceFile, type InvoiceFile } from './invoiceFile';
import { sealInvoice } from './sealInvoice';
import { patchDocument } from '../shared/documents';

/** Stamping a replacement also starts the cancellation of the invoice that it replaces. */
async function saveStamp(attempt: InvoiceAttempt, file: InvoiceFile, stampedXml: string) {
  const { location, invoice } = attempt;
  const stamp = readStamp(stampedXml, file.signature);
  await runIfCurrent(attempt, async (transaction) => {
    const replaced = await readRelatedInvoice(transaction, location, invoice.replacedInvoiceId);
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

/** Takes a draft to `stamped` or `failed`. Throws when the outcome is unknown. */
export async function stampInvoice(attempt: InvoiceAttempt, service: CertificationService) {
  const file = await sealInvoice(attempt);
  if (!file) return;

  const result = await service.stamp(file.xml);
  // A refusal is checked too: a stamped document that is sent again after 72 hours is refused for its date.
  const stampedXml =
    result.outcome === 'stamped' ? result.stampedXml : await service.fetchStamp(file.xml);
  if (stampedXml) return saveStamp(attempt, file, stampedXml);

  // A duplicate's stamp can take some seconds to become retrievable.
  if (result.outcome !== 'refused') throw new AppError('provider_unavailable');
  await patchIfCurrent(attempt, { status: 'failed', error: { providerMessage: result.message } });
}
