import {
  AppError,
  calculateNetTotal,
  getCancellationFields,
  getCancellationReasons,
  getInvoicePeriod,
  getInvoiceIssue,
  getReadScope,
  listUnratedItems,
  sumNetTotals,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { findUninvoicedSales } from './globalInvoiceSales';
import { assertSameIssuer, getInvoiceLocation, readRelatedInvoice } from './invoiceDocument';
import { DeferredStepError } from './invoiceFailure';
import { readCancellationReceipt, readInvoiceFile } from './invoiceFile';
import { getHeldSalesQuery } from './invoiceSales';
import { INVOICE_WORK_OPTIONS, loadInvoiceWork } from './processInvoice';
import { defineCallable, type MemberCaller } from '../shared/defineCallable';
import { patchDocument, readDocument, readQuery } from '../shared/documents';
import { firestore } from '../shared/firebase';

const LARGE_INVOICE_OPTIONS = { memory: '1GiB' } as const;

/** Applies the read rule of `invoices`: a cashier reaches only their own. */
async function readCallerInvoice(
  invoiceId: string,
  { storeId, member }: MemberCaller,
  transaction?: Transaction,
) {
  const location = getInvoiceLocation(storeId, invoiceId);
  const invoice = await readDocument(location, transaction);
  if (!invoice) throw new AppError('not_found');
  if (getReadScope('invoices', member.permissions) !== 'all' && invoice.memberId !== member.id)
    throw new AppError('permission_denied');
  return { location, invoice };
}

async function readStampedFile(invoiceId: string, caller: MemberCaller) {
  const { location } = await readCallerInvoice(invoiceId, caller);
  const file = await firestore.runTransaction(
    (transaction) => readInvoiceFile(transaction, location),
    { readOnly: true },
  );
  if (!file?.stamp) throw new AppError('invoice_status_changed');
  return { ...file, stamp: file.stamp };
}

export const getInvoiceXml = defineCallable(
  'getInvoiceXml',
  async ({ invoiceId }, caller) => ({ xml: (await readStampedFile(invoiceId, caller)).xml }),
  LARGE_INVOICE_OPTIONS,
);

export const getStampedCfdi = defineCallable(
  'getStampedCfdi',
  async ({ invoiceId }, caller) => {
    const { cfdi, stamp } = await readStampedFile(invoiceId, caller);
    return { ...cfdi, stamp };
  },
  LARGE_INVOICE_OPTIONS,
);

export const getCancellationReceipt = defineCallable(
  'getCancellationReceipt',
  async ({ invoiceId }, caller) => {
    const xml = await readCancellationReceipt(
      (await readCallerInvoice(invoiceId, caller)).location,
    );
    if (!xml) throw new AppError('not_found');
    return { xml };
  },
);

export const getInvoiceKind = defineCallable(
  'getInvoiceKind',
  async ({ invoiceId }, { storeId }) => {
    const invoice = await readDocument(getInvoiceLocation(storeId, invoiceId));
    return { kind: invoice?.content.kind ?? null };
  },
);

export const previewGlobalInvoice = defineCallable(
  'previewGlobalInvoice',
  async ({ failedInvoiceId, ...request }, { storeId }) => {
    const free = await findUninvoicedSales(storeId, getInvoicePeriod(request));
    const heldSales = failedInvoiceId
      ? await readQuery<'sales'>(getHeldSalesQuery(getInvoiceLocation(storeId, failedInvoiceId)))
      : [];
    const sales = [...heldSales.filter((sale) => calculateNetTotal(sale) > 0), ...free.sales];
    return {
      saleCount: sales.length,
      totalCents: sumNetTotals(sales),
      unpaidSaleCount: free.unpaidSaleCount,
      unratedItems: listUnratedItems(sales, 'global'),
    };
  },
  LARGE_INVOICE_OPTIONS,
);

export const refreshInvoice = defineCallable(
  'refreshInvoice',
  async ({ invoiceId }, caller) => {
    const { location, invoice } = await readCallerInvoice(invoiceId, caller);
    const { advanceInvoice, checkStampedInvoice } = await loadInvoiceWork();
    try {
      await (invoice.status === 'stamped'
        ? checkStampedInvoice(location)
        : advanceInvoice(location));
    } catch (error) {
      // The invoice itself shows why its step is deferred.
      if (!(error instanceof DeferredStepError)) throw error;
    }
    return {};
  },
  INVOICE_WORK_OPTIONS,
);

/** Records the request. `processInvoice` submits it, so that it survives a lost connection. */
export const cancelInvoice = defineCallable('cancelInvoice', ({ invoiceId, reason }, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { location, invoice } = await readCallerInvoice(invoiceId, caller, transaction);
    if (invoice.status !== 'stamped') throw new AppError('invoice_status_changed');
    if (!getCancellationReasons(invoice).includes(reason)) throw new AppError('invalid_input');
    if (invoice.relatedIds.length > 0) throw new AppError('invoice_has_related_documents');
    assertSameIssuer(invoice, caller.profile);
    const replacement = await readRelatedInvoice(
      transaction,
      location,
      invoice.replacementInvoiceId,
    );
    if ((reason === '01' || replacement) && replacement?.status !== 'stamped')
      throw new AppError('replacement_not_stamped');
    patchDocument(transaction, location, getCancellationFields(invoice, reason));
    return {};
  }),
);

export const keepInvoice = defineCallable('keepInvoice', ({ invoiceId }, caller) =>
  firestore.runTransaction(async (transaction) => {
    const { location, invoice } = await readCallerInvoice(invoiceId, caller, transaction);
    if (getInvoiceIssue(invoice) !== 'notCancelled') throw new AppError('invoice_status_changed');
    patchDocument(transaction, location, { error: null });
    return {};
  }),
);
