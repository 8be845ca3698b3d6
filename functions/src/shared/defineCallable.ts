import {
  AppError,
  CALLABLES,
  getAccessDenial,
  getMemberStatus,
  parseWellFormedJson,
  PROFILE_ID,
  type AccessRule,
  type CallableDefinition,
  type CallableName,
  type CallableOutput,
  type ErrorCode,
  type ParsedCallableInput,
  type StoreDocument,
} from '@marchante/domain';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import { readDocument } from './documents';

export interface MemberCaller {
  storeId: string;
  member: StoreDocument<'members'>;
  profile: StoreDocument<'profile'>;
  /** When the caller last presented a credential. Refreshing the token does not change it. */
  signedInAtMs: number;
}

type Access<Name extends CallableName> = (typeof CALLABLES)[Name]['access'];
type Caller<Name extends CallableName> =
  Access<Name> extends 'anyone'
    ? { request: CallableRequest }
    : Access<Name> extends 'signedIn'
      ? { userId: string }
      : MemberCaller;

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  session_expired: 'unauthenticated',
  member_inactive: 'permission-denied',
  permission_denied: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  provider_unavailable: 'unavailable',
};

type CallerAuth = NonNullable<CallableRequest['auth']>;

/** An ID token outlives the revocation of its session by up to an hour. */
function assertSessionOpen({ token }: CallerAuth, member: StoreDocument<'members'>): void {
  if (token.claimsVersion < member.minClaimsVersion) throw new AppError('session_expired');
}

/** The caller needs no store, but one who has a store needs an open session. */
async function authorizeUser(auth: CallerAuth): Promise<{ userId: string }> {
  const storeId: unknown = auth.token.storeId;
  if (typeof storeId === 'string') {
    const member = await readDocument({ storeId, collection: 'members', id: auth.uid });
    if (member) assertSessionOpen(auth, member);
  }
  return { userId: auth.uid };
}

/** Checks the member document rather than the token's claims, which can be an hour old. */
async function authorizeMember(
  auth: CallerAuth,
  access: 'uploader' | AccessRule,
): Promise<MemberCaller> {
  const { uid: userId, token } = auth;
  const storeId: unknown = token.storeId;
  if (typeof storeId !== 'string') throw new AppError('permission_denied');
  const [member, profile] = await Promise.all([
    readDocument({ storeId, collection: 'members', id: userId }),
    readDocument({ storeId, collection: 'profile', id: PROFILE_ID }),
  ]);
  if (!member || !profile) throw new AppError('permission_denied');
  assertSessionOpen(auth, member);
  if (access === 'uploader') {
    if (getMemberStatus(member, Date.now()) === 'blocked') throw new AppError('member_inactive');
  } else {
    const denial = getAccessDenial(access, member, profile.plan);
    if (denial) throw new AppError(denial);
  }
  return { storeId, member, profile, signedInAtMs: token.auth_time * 1000 };
}

async function authorizeCaller(request: CallableRequest, access: CallableDefinition['access']) {
  if (access === 'anyone') return { request };
  if (!request.auth) throw new AppError('session_expired');
  if (access === 'signedIn') return authorizeUser(request.auth);
  return authorizeMember(request.auth, access);
}

/** Wraps `handle` with the access rule and input schema of `CALLABLES[name]`. An AppError reaches the app with its code. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handle: (input: ParsedCallableInput<Name>, caller: Caller<Name>) => Promise<CallableOutput<Name>>,
  options: CallableOptions = {},
) {
  const definition: CallableDefinition = CALLABLES[name];
  return onCall(options, async (request) => {
    try {
      const caller = await authorizeCaller(request, definition.access);
      const input = definition.input.safeParse(
        parseWellFormedJson(JSON.stringify(request.data ?? null)),
      );
      if (!input.success) throw new AppError('invalid_input');
      return await handle(input.data as ParsedCallableInput<Name>, caller as Caller<Name>);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const details = { code: error.code, parameters: error.parameters };
      throw new HttpsError(
        HTTPS_ERROR_CODES[error.code] ?? 'failed-precondition',
        error.message,
        details,
      );
    }
  });
}
