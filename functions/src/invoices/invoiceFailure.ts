import { isDeepStrictEqual } from 'node:util';

import { AppError, type InvoiceError } from '@marchante/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { patchInvoice, SupersededAttemptError, type InvoiceAttempt } from './invoiceLease';

const TRANSIENT_GRPC_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/** Ends an attempt that must be repeated later. The invoice keeps its status, and shows `reason` meanwhile. */
export class DeferredStepError extends AppError {
  constructor(readonly reason: InvoiceError) {
    super('provider_unavailable', { cause: reason });
  }
}

/** A draft fails. An invoice whose cancellation fails stays valid. */
export function failStep(attempt: InvoiceAttempt, error: InvoiceError): Promise<void> {
  return patchInvoice(
    attempt,
    attempt.invoice.status === 'draft'
      ? { status: 'failed', error }
      : { status: 'stamped', cancellation: null, error },
  );
}

function isTransient(error: unknown): boolean {
  const code = (error as { code?: unknown } | undefined)?.code;
  return code === 'provider_unavailable' || TRANSIENT_GRPC_STATUSES.includes(code);
}

function toInvoiceError(error: unknown): InvoiceError {
  if (error instanceof DeferredStepError) return error.reason;
  if (isTransient(error)) return { code: 'provider_unavailable' };
  return error instanceof AppError
    ? { code: error.code, parameters: error.parameters }
    : { code: 'invoice_internal_error' };
}

/**
 * Shows `error` on the invoice. The step fails, unless the error is transient or an earlier request may have taken
 * effect: a correction could then be stamped a second time. In those cases `error` is rethrown, for a retry.
 */
export async function recordFailure(attempt: InvoiceAttempt, error: unknown): Promise<void> {
  if (error instanceof SupersededAttemptError) throw error;
  const { invoice, progress } = attempt;
  const invoiceError = toInvoiceError(error);
  const mayHaveTakenEffect = progress.sentAtMs !== null || invoice.cancellation?.isSubmitted;
  if (isTransient(error) || mayHaveTakenEffect) {
    if (!isDeepStrictEqual(invoice.error, invoiceError))
      await patchInvoice(attempt, { error: invoiceError });
    throw error;
  }
  if (!(error instanceof AppError)) console.error(`Invoice ${invoice.id} failed`, error);
  await failStep(attempt, invoiceError);
}
