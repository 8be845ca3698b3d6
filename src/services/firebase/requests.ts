import { AppError, type ErrorCode, type ErrorParameters } from '@marchante/domain';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 45_000;

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'wrong_credentials',
  'auth/invalid-email': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'weak_password',
  'auth/too-many-requests': 'rate_limited',
  'auth/user-disabled': 'session_expired',
  'auth/user-token-expired': 'session_expired',
  'auth/invalid-user-token': 'session_expired',
  'auth/invalid-refresh-token': 'session_expired',
  'permission-denied': 'permission_denied',
  'deadline-exceeded': 'timeout',
  'resource-exhausted': 'rate_limited',
  unauthenticated: 'session_expired',
  unavailable: 'offline',
  // The lite Firestore SDK reports a lost connection as `unknown`.
  unknown: 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'session_expired',
  // The Functions SDK reports both a lost connection and a crashed function as `internal`.
  'functions/internal': 'server_unreachable',
  'functions/unavailable': 'server_unreachable',
};

interface FirebaseFailure {
  code?: string;
  details?: { code?: ErrorCode; parameters?: ErrorParameters };
}

export function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const { code = '', details } = cause as FirebaseFailure;
  // Auth derives the code of a 403, 429 or 503 from the response's message, so no table can list them.
  const defaultCode = String(code).startsWith('auth/') ? 'server_unreachable' : 'unknown';
  return new AppError(details?.code ?? ERROR_CODES[code] ?? defaultCode, {
    parameters: details?.parameters,
    cause,
  });
}

/** Runs a Firebase request with a timeout. Rejects with an AppError. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request(), REQUEST_TIMEOUT_MS, new AppError('timeout'));
  } catch (error) {
    throw toAppError(error);
  }
}
