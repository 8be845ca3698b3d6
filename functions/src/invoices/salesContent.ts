// The steps of stamping a named or global invoice.
import { isDeepStrictEqual } from 'node:util';

import {
  AppError,
  buildCfdi,
  buildDraftInvoice,
  calculateNetTotal,
  findLargestSale,
  getDeferralFields,
  isCreditSale,
  isDeferredCfdi,
  listFilledTaxRates,
  sumNetTotals,
  type CfdiHeader,
  type Invoice,
  type SalesContent,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readDebtorAccounts } from './customerLedger';
import type { InvoiceLocation } from './invoiceDocument';
import type { SealableContent } from './invoiceFile';
import { readHeldSales, readRatedSales, setSalesInvoice } from './invoiceSales';
import { createLoadedReader } from './loadedDocuments';
import { insertDocument, patchDocument, readDocument } from '../shared/documents';

export async function readSalesContent(
  transaction: Transaction,
  location: InvoiceLocation,
  { content, saleIds }: Pick<Invoice, 'saleIds'> & { content: SalesContent },
  header: CfdiHeader,
): Promise<SealableContent> {
  const { storeId } = location;
  // A held sale can have been voided or returned since the request.
  const heldSales = await readHeldSales(transaction, location, { content, saleIds });
  // A cancelled layaway has no sale to write to. It is released with the invoice.
  const droppedSales = heldSales.filter((sale) => calculateNetTotal(sale) <= 0 && !sale.isLayaway);
  const { sales, products } = await readRatedSales(storeId, heldSales, content);
  if (sales.length === 0) throw new AppError('nothing_to_invoice');

  // A global invoice states the payment form of its largest sale alone.
  const payingSales = content.kind === 'global' ? [findLargestSale(sales)] : sales;
  const accounts = await readDebtorAccounts(transaction, storeId, payingSales.filter(isCreditSale));
  const cfdi = buildCfdi(header, content, sales, createLoadedReader({ products, ...accounts }));
  const fields: Partial<Invoice> = {
    saleIds: content.kind === 'named' ? sales.map((sale) => sale.id) : [],
    uncreditedReturnIds: [],
    amounts: {
      saleCount: sales.length,
      salesTotalCents: sumNetTotals(sales),
      totalCents: cfdi.totals.totalCents,
    },
    ...(content.kind === 'named' && isDeferredCfdi(cfdi)
      ? getDeferralFields(sales, content)
      : { deferral: null, debtorIds: [] }),
  };
  return {
    cfdi,
    fields,
    filledTaxRates: listFilledTaxRates(heldSales, sales),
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

  if (content.kind !== 'named' || !content.customerId) return () => {};
  const { customerId, receiver } = content;
  const customerLocation = { ...location, collection: 'customers', id: customerId } as const;
  const customer = await readDocument(customerLocation, transaction);
  return () => {
    if (customer && !isDeepStrictEqual(customer.taxDetails, receiver))
      patchDocument(transaction, customerLocation, { taxDetails: receiver });
  };
}
