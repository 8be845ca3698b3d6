import {
  AppError,
  getCancellationFields,
  getCancellationReasons,
  getInvoicePeriod,
  getReadScope,
  sumNetTotals,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { getInvoiceLocation, readRelatedInvoice } from './invoiceDocument';
import { readInvoiceFile } from './invoiceFile';
import { findUninvoicedSales } from './invoiceSales';
import { INVOICE_WORK_OPTIONS, runInvoiceWork } from './processInvoice';
import { defineCallable, type MemberCaller } from '../shared/defineCallable';
import { patchDocument, readDocument } from '../shared/documents';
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

export const previewGlobalInvoice = defineCallable(
  'previewGlobalInvoice',
  async (request, { storeId }) => {
    const { sales, unpaidSaleCount } = await findUninvoicedSales(
      storeId,
      getInvoicePeriod(request),
    );
    return { saleCount: sales.length, totalCents: sumNetTotals(sales), unpaidSaleCount };
  },
  LARGE_INVOICE_OPTIONS,
);

export const refreshInvoice = defineCallable(
  'refreshInvoice',
  async ({ invoiceId }, caller) => {
    await readCallerInvoice(invoiceId, caller);
    await runInvoiceWork(caller.storeId, invoiceId);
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
