import { createHash } from 'node:crypto';

import { AppError, MINUTE_MS } from '@marchante/domain';
import { Timestamp, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { firestore } from '../shared/firebase';

const MAX_FAILURE_COUNT = 10;
const WINDOW_MS = 15 * MINUTE_MS;

interface FailureWindow {
  failureCount: number;
  /** The end of the window. A TTL policy deletes the document afterwards. */
  expiresAt: Timestamp;
}

const rateLimits = firestore.collection('rateLimits') as CollectionReference<FailureWindow>;

/** Google's front end appends the peer's address to X-Forwarded-For. The client controls earlier entries. */
function getClientKey({ rawRequest }: CallableRequest): string {
  const address = rawRequest.get('x-forwarded-for')?.split(',').at(-1) ?? rawRequest.ip ?? '';
  return createHash('sha256').update(address.trim()).digest('hex');
}

/**
 * Throws `rate_limited` when the client has no attempts left. Reading and counting in the attempt's own
 * transaction keeps parallel guesses within the limit.
 */
export async function checkRateLimit(transaction: Transaction, request: CallableRequest) {
  const reference = rateLimits.doc(getClientKey(request));
  const stored = (await transaction.get(reference)).data();
  const { failureCount, expiresAt } =
    stored && stored.expiresAt.toMillis() > Date.now()
      ? stored
      : { failureCount: 0, expiresAt: Timestamp.fromMillis(Date.now() + WINDOW_MS) };
  if (failureCount >= MAX_FAILURE_COUNT) throw new AppError('rate_limited');
  return {
    recordFailure: () => transaction.set(reference, { failureCount: failureCount + 1, expiresAt }),
  };
}
