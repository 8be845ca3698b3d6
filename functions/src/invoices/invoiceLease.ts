import { randomUUID } from 'node:crypto';

import { MINUTE_MS, type Invoice, type InvoiceStatus, type StoreDocument } from '@marchante/domain';
import type { Transaction } from 'firebase-admin/firestore';

import { MAX_PROVIDER_TIMEOUT_MS } from './certification/settings';
import type { InvoiceLocation } from './invoiceDocument';
import { getStoreReference, patchDocument, readDocument } from '../shared/documents';
import { firestore } from '../shared/firebase';

/** Covers the two requests that can follow a renewal. A holder that outlives it can no longer write. */
const LEASE_DURATION_MS = 2 * MAX_PROVIDER_TIMEOUT_MS + MINUTE_MS;

/** What the attempts at one step have sent to the provider. */
export interface StepProgress {
  startedAtMs: number;
  /** When the last request that may have taken effect was sent. It is saved before the request leaves. */
  sentAtMs: number | null;
  /** The provider has reported that it holds a stamp. */
  isDuplicate: boolean;
  /** Counts across steps, because the provider's limit is per document. */
  cancellationRequestCount: number;
}

interface StoredLease {
  /** The invoice's revision and status. An invoice never returns to an earlier step. */
  step: string;
  holderId: string;
  expiresAtMs: number;
  progress: StepProgress;
}

/** The only attempt that may advance the invoice from its starting step. */
export interface InvoiceAttempt {
  location: InvoiceLocation;
  invoice: StoreDocument<'invoices'>;
  holderId: string;
  progress: StepProgress;
}

const getStep = ({ revision, status }: Invoice) => `${revision}/${status}`;

const getLeaseReference = ({ storeId, id }: InvoiceLocation) =>
  getStoreReference(storeId).collection('invoiceLeases').doc(id);

const readLease = async (transaction: Transaction, location: InvoiceLocation) =>
  (await transaction.get(getLeaseReference(location))).data() as StoredLease | undefined;

function acquireLease(location: InvoiceLocation, statuses: readonly InvoiceStatus[]) {
  return firestore.runTransaction(async (transaction) => {
    const invoice = await readDocument(location, transaction);
    if (!invoice || !statuses.includes(invoice.status)) return 'noWork';
    const step = getStep(invoice);
    const stored = await readLease(transaction, location);
    const stepLease = stored?.step === step ? stored : undefined;
    if (stepLease && stepLease.expiresAtMs > Date.now()) return 'leased';

    const holderId = randomUUID();
    const progress = stepLease?.progress ?? {
      startedAtMs: Date.now(),
      sentAtMs: null,
      isDuplicate: false,
      cancellationRequestCount: stored?.progress.cancellationRequestCount ?? 0,
    };
    const lease = { step, holderId, progress, expiresAtMs: Date.now() + LEASE_DURATION_MS };
    transaction.set(getLeaseReference(location), lease satisfies StoredLease);
    return { location, invoice, holderId, progress } satisfies InvoiceAttempt;
  });
}

function releaseLease({ location, holderId }: InvoiceAttempt): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await readLease(transaction, location))?.holderId === holderId)
      transaction.update(getLeaseReference(location), { expiresAtMs: 0 });
  });
}

/** Runs `run` when the invoice has one of `statuses`. Resolves with `leased` when another attempt is at that step. */
export async function runWithLease(
  location: InvoiceLocation,
  statuses: readonly InvoiceStatus[],
  run: (attempt: InvoiceAttempt) => Promise<void>,
): Promise<'done' | 'noWork' | 'leased'> {
  const attempt = await acquireLease(location, statuses);
  if (typeof attempt === 'string') return attempt;
  try {
    await run(attempt);
    return 'done';
  } catch (error) {
    if (error instanceof SupersededAttemptError) return 'leased';
    throw error;
  } finally {
    await releaseLease(attempt);
  }
}

export class SupersededAttemptError extends Error {
  constructor({ id }: InvoiceLocation) {
    super(`Invoice ${id} has moved on, or another attempt has taken its lease`);
    this.name = 'SupersededAttemptError';
  }
}

/** Every write of an attempt calls this, so one that lost its lease stops before it changes or sends anything. */
export function runLeasedTransaction<Result>(
  { location, invoice, holderId }: InvoiceAttempt,
  run: (transaction: Transaction, current: StoreDocument<'invoices'>) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(async (transaction) => {
    const current = await readDocument(location, transaction);
    const lease = await readLease(transaction, location);
    if (!current || getStep(current) !== getStep(invoice) || lease?.holderId !== holderId)
      throw new SupersededAttemptError(location);
    return run(transaction, current);
  });
}

export function patchInvoice(attempt: InvoiceAttempt, fields: Partial<Invoice>): Promise<void> {
  return runLeasedTransaction(attempt, async (transaction) =>
    patchDocument(transaction, attempt.location, fields),
  );
}

/** Stores `fields`, renews the lease, and updates `attempt.progress`. */
export async function saveProgress(attempt: InvoiceAttempt, fields: Partial<StepProgress>) {
  const progress = { ...attempt.progress, ...fields };
  await runLeasedTransaction(attempt, async (transaction) => {
    const expiresAtMs = Date.now() + LEASE_DURATION_MS;
    transaction.update(getLeaseReference(attempt.location), { progress, expiresAtMs });
  });
  attempt.progress = progress;
}
