import { AppError, type ErrorCode, type ErrorParameters } from '@marchante/domain';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 45_000;

const ERROR_CODES: Record<string, ErrorCode> = {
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
  internal: 'server_failed',
  unavailable: 'server_failed',
  unknown: 'server_failed',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'session_expired',
  'functions/internal': 'server_failed',
  'functions/unavailable': 'server_failed',
  'functions/unknown': 'server_failed',
};

interface FirebaseFailure {
  code?: string;
  message?: string;
  customData?: { message?: string };
  details?: { code?: ErrorCode; parameters?: ErrorParameters };
}

/** What `fetch` rejects with when no response arrives, on a phone, in Node and in a browser. */
const FETCH_FAILURE = /fetch failed|failed to fetch|network request failed/i;

/** Each SDK has one code for both a lost connection and a server error. Only its message distinguishes them. */
function toErrorCode({ code = '', message = '', customData }: FirebaseFailure): ErrorCode {
  // The Functions SDK ends its message with the HTTP status, which is 0 without a response.
  if (code === 'functions/internal' && message.endsWith('[0]')) return 'server_unreachable';
  // The lite Firestore SDK.
  if (code === 'unknown' && FETCH_FAILURE.test(message)) return 'offline';
  // Auth reports an error page that is not JSON as a network failure.
  if (code === 'auth/network-request-failed')
    return customData?.message?.startsWith('SyntaxError') ? 'server_failed' : 'offline';
  // Auth derives the code of a 403, 429 or 503 from the response's message, so no table can list them.
  return ERROR_CODES[code] ?? (String(code).startsWith('auth/') ? 'server_failed' : 'unknown');
}

export function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  const failure = cause as FirebaseFailure;
  return new AppError(failure.details?.code ?? toErrorCode(failure), {
    parameters: failure.details?.parameters,
    cause,
  });
}

/** Runs a Firebase request with a timeout. Rejects with an AppError. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request(), {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: new AppError('timeout'),
    });
  } catch (error) {
    throw toAppError(error);
  }
}
