import { randomUUID } from 'node:crypto';

import {
  buildDraftInvoice,
  calculateInvoiceBalance,
  getComplementAmount,
  hasBalance,
  isLiveInvoice,
  listAccountPayments,
  listCounterPayments,
  listDeclaredSettlements,
  planNextComplement,
  settleDebts,
  sumCents,
  type ComplementContent,
  type CustomerLedger,
  type DatedSettlement,
  type Invoice,
  type StoreDocument,
} from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { readLedger } from './customerLedger';
import { getInvoiceLocation } from './invoiceDocument';
import { readInvoiceFile } from './invoiceFile';
import { readDeclaredSales } from './invoiceSales';
import {
  getCollectionReference,
  insertDocument,
  patchDocument,
  readQuery,
} from '../shared/documents';
import { firestore } from '../shared/firebase';

type StoredInvoice = StoreDocument<'invoices'>;
type StoredComplement = StoredInvoice & { content: ComplementContent };

interface DebtorState {
  storeId: string;
  ledger: CustomerLedger;
  /** Those of the ledger that no complement declares. */
  settlements: DatedSettlement[];
  complements: StoredComplement[];
}

const getDebtorQuery = (storeId: string, customerId: string) =>
  getCollectionReference(storeId, 'invoices').where('debtorIds', 'array-contains', customerId);

const isComplement = (invoice: StoredInvoice): invoice is StoredComplement =>
  invoice.content.kind === 'complement';

/** A complement states the balance that the earlier ones leave, so it waits until each of them is final. */
function acceptsNextComplement(
  invoice: Invoice,
  complements: readonly StoredComplement[],
  { movements }: CustomerLedger,
) {
  // The event that marks a voided payment's complement can arrive after that of a later payment.
  const voidedIds = new Set(movements.filter(({ isVoided }) => isVoided).map(({ id }) => id));
  const isFinal = ({ status, error, content }: StoredComplement) =>
    status === 'stamped' && !error && !content.isPaymentVoided && !voidedIds.has(content.paymentId);
  return !invoice.deferral?.isPaused && !invoice.replacementInvoiceId && complements.every(isFinal);
}

function buildComplementDraft(
  { memberId, debtorIds }: Invoice,
  content: ComplementContent,
): Invoice {
  const saleIds = Object.keys(content.salesPaidCents);
  const totalCents = getComplementAmount(content);
  return {
    ...buildDraftInvoice(memberId, content),
    saleIds,
    debtorIds,
    amounts: { saleCount: saleIds.length, salesTotalCents: totalCents, totalCents },
  };
}

/** Returns the writes that bring `invoice` up to date: its balance, and the draft of its next complement. */
async function readInvoiceWrites(
  transaction: Transaction,
  invoice: StoredInvoice,
  { storeId, ledger, settlements, complements: debtorComplements }: DebtorState,
): Promise<() => void> {
  const { id, content, deferral, relatedIds, saleIds } = invoice;
  const location = getInvoiceLocation(storeId, id);
  const file = await readInvoiceFile(transaction, location);
  if (content.kind !== 'named' || !deferral || !file)
    throw new Error(`Invoice ${id} is not a sealed deferred invoice`);
  const sales = await readDeclaredSales(transaction, storeId, saleIds, file);
  const storedComplements = debtorComplements.filter((entry) => entry.content.invoiceId === id);
  const complements = storedComplements.map((complement) => complement.content);
  const deferredInvoice = { id, content, sales, complements };

  const declaredIds = new Set(complements.map((complement) => complement.paymentId));
  const next = acceptsNextComplement(invoice, storedComplements, ledger)
    ? planNextComplement(deferredInvoice, [
        ...sales
          .flatMap(listCounterPayments)
          .filter(({ paymentId }) => !declaredIds.has(paymentId)),
        ...listAccountPayments(sales, settlements, ledger),
      ])
    : undefined;
  const allComplements = next ? [...complements, next] : complements;
  const paidCents = sumCents(allComplements.map(getComplementAmount));
  const balanceCents = calculateInvoiceBalance({ ...deferredInvoice, complements: allComplements });

  return () => {
    const fields = { deferral: { ...deferral, paidCents, balanceCents } };
    if (next) {
      const nextId = randomUUID();
      insertDocument(transaction, { ...location, id: nextId }, buildComplementDraft(invoice, next));
      patchDocument(transaction, location, { ...fields, relatedIds: [...relatedIds, nextId] });
    } else if (balanceCents !== deferral.balanceCents) patchDocument(transaction, location, fields);
  };
}

/**
 * Drafts the next complement of each deferred invoice that the customer owes. It decides from the stored documents in
 * one transaction, so it is safe to repeat and to run concurrently.
 */
export function issueComplements(storeId: string, customerId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const invoices = await readQuery<'invoices'>(getDebtorQuery(storeId, customerId), transaction);
    const unpaidInvoices = invoices.filter(hasBalance);
    if (unpaidInvoices.length === 0) return;

    const liveInvoices = invoices.filter(isLiveInvoice);
    // A cancelled complement counts until its release, which decides whether its invoice pauses.
    const relatedIds = new Set(liveInvoices.flatMap((invoice) => invoice.relatedIds));
    const complements = invoices.filter(isComplement).filter(({ id }) => relatedIds.has(id));
    const ledger = await readLedger(transaction, { storeId, customerId });
    const settlements = settleDebts(ledger, {
      declaredSettlements: listDeclaredSettlements(complements.map(({ content }) => content)),
      withheldCents: Object.fromEntries(
        liveInvoices.flatMap(({ deferral }) => Object.entries(deferral?.withheldCents ?? {})),
      ),
    });
    const state = { storeId, ledger, settlements, complements };
    const writes = await Promise.all(
      unpaidInvoices.map((invoice) => readInvoiceWrites(transaction, invoice, state)),
    );
    for (const write of writes) write();
  });
}

/** Marks the complements of a voided payment, which keeps them pending until the owner cancels them. */
export function markVoidedPayment(storeId: string, paymentId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const invoices = await readQuery<'invoices'>(
      getCollectionReference(storeId, 'invoices').where('content.paymentId', '==', paymentId),
      transaction,
    );
    for (const { id, content } of invoices.filter(isComplement).filter(isLiveInvoice)) {
      if (content.isPaymentVoided) continue;
      patchDocument(transaction, getInvoiceLocation(storeId, id), {
        content: { ...content, isPaymentVoided: true },
      });
    }
  });
}
