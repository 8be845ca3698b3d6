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

/** Checks the member document rather than the token's claims, which can be an hour old. */
async function authorizeMember(
  { uid: userId, token }: NonNullable<CallableRequest['auth']>,
  access: 'uploader' | AccessRule,
): Promise<MemberCaller> {
  const storeId: unknown = token.storeId;
  if (typeof storeId !== 'string') throw new AppError('permission_denied');
  const [member, profile] = await Promise.all([
    readDocument({ storeId, collection: 'members', id: userId }),
    readDocument({ storeId, collection: 'profile', id: PROFILE_ID }),
  ]);
  if (!member || !profile) throw new AppError('permission_denied');
  if (token.claimsVersion < member.minClaimsVersion) throw new AppError('session_expired');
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
  if (access === 'signedIn') return { userId: request.auth.uid };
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
