// The steps of stamping that depend on the document's kind. The lease, the seal, the stamp and the cancellation do not.
import { isDeepStrictEqual } from 'node:util';

import {
  AppError,
  buildCfdi,
  buildDraftInvoice,
  calculateNetTotal,
  sumNetTotals,
  type CfdiHeader,
  type Invoice,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { reserveGlobalSales } from './globalInvoiceSales';
import type { InvoiceLocation } from './invoiceDocument';
import type { InvoiceAttempt } from './invoiceLease';
import { getHeldSalesQuery, readRatedSales, setSalesInvoice } from './invoiceSales';
import { insertDocument, patchDocument, readDocument, readQuery } from '../shared/documents';

/** The work before sealing that exceeds one transaction. */
export async function prepareContent(attempt: InvoiceAttempt): Promise<void> {
  const { content } = attempt.invoice;
  if (content.kind === 'global') await reserveGlobalSales(attempt, content);
}

/**
 * Returns the document to seal, and the invoice's `fields` that follow from it. A transaction reads before it writes,
 * so the other writes are left to `writeChanges`.
 */
export async function readContent(
  transaction: Transaction,
  location: InvoiceLocation,
  { content }: Invoice,
  header: CfdiHeader,
) {
  const { storeId } = location;
  // A held sale can have been voided or returned since the request.
  const heldSales = await readQuery<'sales'>(getHeldSalesQuery(location), transaction);
  const droppedSales = heldSales.filter((sale) => calculateNetTotal(sale) <= 0);
  const { sales, documents } = await readRatedSales(storeId, heldSales, content);
  if (sales.length === 0) throw new AppError('nothing_to_invoice');

  const cfdi = buildCfdi(header, content, sales, documents);
  const fields: Partial<Invoice> = {
    saleIds: content.kind === 'named' ? sales.map((sale) => sale.id) : [],
    uncreditedReturnIds: [],
    amounts: {
      saleCount: sales.length,
      salesTotalCents: sumNetTotals(sales),
      totalCents: cfdi.totals.totalCents,
    },
  };
  return {
    cfdi,
    fields,
    writeChanges: () => setSalesInvoice(transaction, storeId, droppedSales, null),
  };
}

/** Returns the writes that commit with the stamp: the customer's accepted details, or a global invoice's next part. */
export async function readStampWrites(
  transaction: Transaction,
  location: InvoiceLocation,
  { content, memberId, nextPartId }: Invoice,
): Promise<() => void> {
  if (content.kind === 'global') {
    const nextPart = buildDraftInvoice(memberId, {
      ...content,
      partNumber: content.partNumber + 1,
    });
    return () => {
      if (nextPartId) insertDocument(transaction, { ...location, id: nextPartId }, nextPart);
    };
  }

  const { customerId, receiver } = content;
  if (!customerId) return () => {};
  const customerLocation = { ...location, collection: 'customers', id: customerId } as const;
  const customer = await readDocument(customerLocation, transaction);
  return () => {
    if (customer && !isDeepStrictEqual(customer.taxDetails, receiver))
      patchDocument(transaction, customerLocation, { taxDetails: receiver });
  };
}
