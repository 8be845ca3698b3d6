import { randomUUID } from 'node:crypto';

import {
  buildComplementCfdi,
  buildCreditNoteCfdi,
  buildReturnedSale,
  buildReturnLines,
  getGeneralPublic,
  getRelatedReceiver,
  planNextComplement,
  toCents,
  type CfdiHeader,
  type ComplementContent,
  type NamedInvoiceContent,
  type SalesContent,
  type StoreDocument,
} from '@marchante/domain';

import { TEST_TIMEZONE } from './testInvoices';
import type { MemoryStore } from '../memory/MemoryStore';

type StoredSale = StoreDocument<'sales'>;

const buildOriginal = (content: SalesContent, header: CfdiHeader) => ({
  content,
  cfdi: header,
  uuid: randomUUID().toUpperCase(),
});

/** Returns the credit note of one unit, or what there is, of each line of `sale`. */
export function buildSampleCreditNote(
  header: CfdiHeader,
  { content, sale, store }: { content: SalesContent; sale: StoredSale; store: MemoryStore },
) {
  const lines = buildReturnLines(
    sale,
    sale.lines.map(() => 1000),
  );
  const receiver = content.kind === 'named' ? content.receiver : getGeneralPublic(header.issuer);
  return buildCreditNoteCfdi(
    header,
    {
      kind: 'creditNote',
      invoiceId: randomUUID(),
      saleReturnId: randomUUID(),
      receiver: getRelatedReceiver(receiver, 'creditNote'),
      paymentForm: sale.customerId ? '15' : '01',
    },
    { original: buildOriginal(content, header), returnedSale: buildReturnedSale(sale, { lines }) },
    store,
  );
}

/** Returns the complement of the last of `paymentsCents`, which pay `sale` in turn. */
export function buildSampleComplement(
  header: CfdiHeader,
  {
    content,
    sale,
    paymentsCents,
  }: { content: NamedInvoiceContent; sale: StoredSale; paymentsCents: number[] },
) {
  const invoice = {
    id: randomUUID(),
    content,
    sales: [sale],
    complements: [] as ComplementContent[],
  };
  for (const paymentCents of paymentsCents) {
    const complement = planNextComplement(invoice, [
      {
        paymentId: randomUUID(),
        saleId: sale.id,
        amountCents: toCents(paymentCents),
        paidAtMs: sale.createdAtMs,
        paymentForm: '03',
      },
    ]);
    if (!complement)
      throw new Error(`Payments ${paymentsCents} exceed the total of sale ${sale.id}`);
    invoice.complements.push(complement);
  }
  return buildComplementCfdi(header, invoice.complements.at(-1) as ComplementContent, {
    original: buildOriginal(content, header),
    timezone: TEST_TIMEZONE,
  });
}
