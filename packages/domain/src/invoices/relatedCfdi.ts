// The documents that refer to a stamped invoice.
import type { Cfdi, CfdiHeader, StampedCfdi } from './cfdi';
import { getComplementAmount } from './complements';
import { buildNamedConcepts, calculateInvoiceTotals } from './concepts';
import { calculatePaymentTaxes } from './paymentTaxes';
import { getDeclaredReceiver } from './receivers';
import { getLocalDateTime } from '../core/time';
import { toCents, toMilli, ZERO_CENTS } from '../core/units';
import type { DocumentReader } from '../documents/types';
import type { ComplementContent, CreditNoteContent, SalesContent } from '../shapes/invoices';
import type { Sale, SaleReturn } from '../shapes/sales';

export interface OriginalInvoice {
  content: SalesContent;
  cfdi: Pick<StampedCfdi, 'series' | 'folio'>;
  uuid: string;
}

/** A global invoice always itemizes IEPS. */
const getTaxOptions = (content: SalesContent) =>
  content.kind === 'named' ? content : { itemizesIeps: true, withholdsIsr: false };

/** Returns a sale of only what `saleReturn` took back, at the amounts refunded. */
export function buildReturnedSale(sale: Sale, { lines }: Pick<SaleReturn, 'lines'>): Sale {
  return {
    ...sale,
    status: 'completed',
    lines: lines.flatMap(({ lineIndex, quantityMilli, refundCents }) => {
      const line = sale.lines[lineIndex];
      if (!line) return [];
      return {
        ...line,
        quantityMilli,
        totalCents: refundCents,
        discounts: [],
        returnedMilli: toMilli(0),
        refundedCents: ZERO_CENTS,
      };
    }),
  };
}

/** `returnedSale` has the rates that `original` declared. `documents` supplies the products' SAT keys. */
export function buildCreditNoteCfdi(
  header: CfdiHeader,
  content: CreditNoteContent,
  { original, returnedSale }: { original: OriginalInvoice; returnedSale: Sale },
  documents: Pick<DocumentReader, 'getDocument'>,
): Cfdi {
  const concepts = buildNamedConcepts([returnedSale], getTaxOptions(original.content), documents);
  return {
    ...header,
    receiver: getDeclaredReceiver(content.receiver, header.issuer),
    paymentForm: content.paymentForm,
    globalInformation: null,
    creditedUuid: original.uuid,
    concepts,
    totals: calculateInvoiceTotals(concepts),
  };
}

export function buildComplementCfdi(
  header: CfdiHeader,
  content: ComplementContent,
  { original, timezone }: { original: OriginalInvoice; timezone: string },
): Cfdi {
  const { installmentNumber, previousBalanceCents, taxShares } = content;
  const amountCents = getComplementAmount(content);
  const paidAt = getLocalDateTime({ timestampMs: content.paidAtMs, timezone });
  return {
    ...header,
    receiver: getDeclaredReceiver(content.receiver, header.issuer),
    paymentForm: content.paymentForm,
    globalInformation: null,
    concepts: [],
    totals: calculateInvoiceTotals([]),
    payment: {
      // `issuedAt` is set slightly in the past, and a payment cannot follow its receipt.
      paidAt: paidAt < header.issuedAt ? paidAt : header.issuedAt,
      invoice: { uuid: original.uuid, series: original.cfdi.series, folio: original.cfdi.folio },
      installmentNumber,
      previousBalanceCents,
      amountCents,
      remainingBalanceCents: toCents(previousBalanceCents - amountCents),
      ...calculatePaymentTaxes(taxShares, getTaxOptions(original.content).withholdsIsr),
    },
  };
}
