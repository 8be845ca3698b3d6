// firestore.rules and the callables' access check, for the memory backend. `token` is `{ userId, claims }` as
// of its last refresh. `memoryRules.emulator.test.ts` checks these results against the emulator's.
import {
  AppError,
  CALLABLES,
  getAccessDenial,
  getMemberStatus,
  getReadScope,
  MAX_UPLOAD_BYTE_COUNT,
  PROFILE_ID,
  resolvePermissions,
} from '@marchante/domain';

function assertAllowed(isAllowed) {
  if (!isAllowed) throw new AppError('permission_denied');
}

const belongsToStore = (store, { claims }) => claims?.storeId === store.storeId;

const getMember = (store, token) =>
  belongsToStore(store, token) ? store.getDocument('members', token.userId) : undefined;

const isSessionClosed = (member, token) => token.claims.claimsVersion < member.minClaimsVersion;

function getTokenScope(store, token, collection) {
  const member = getMember(store, token);
  const isCurrent = member?.active && member.claimsVersion === token.claims.claimsVersion;
  return isCurrent ? getReadScope(collection, resolvePermissions(token.claims)) : 'none';
}

export function assertDocumentReadable(store, token, collection, id) {
  if (collection === 'members' && id === token.userId && belongsToStore(store, token)) return;
  const scope = getTokenScope(store, token, collection);
  const isOwn = store.getStoredDocument(collection, id)?.memberId === token.userId;
  assertAllowed(scope === 'all' || (scope === 'own' && isOwn));
}

/** A query by id is checked against each named document, and any other against its filters. */
export function assertQueryReadable(store, token, { collection, filters = [] }) {
  const ids = filters.find(([field]) => field === 'id')?.[2];
  if (ids) return ids.forEach((id) => assertDocumentReadable(store, token, collection, id));
  const scope = getTokenScope(store, token, collection);
  const isOwn = filters.some(
    ([field, operator, value]) =>
      field === 'memberId' && operator === '==' && value === token.userId,
  );
  assertAllowed(scope === 'all' || (scope === 'own' && isOwn));
}

export function assertUploadAllowed(store, token, upload, nowMs) {
  const member = getMember(store, token);
  assertAllowed(
    member &&
      !isSessionClosed(member, token) &&
      getMemberStatus(member, nowMs) !== 'blocked' &&
      upload.authorId === token.userId &&
      Buffer.byteLength(upload.itemsJson) <= MAX_UPLOAD_BYTE_COUNT,
  );
}

export function assertCallAllowed(store, token, name, nowMs = Date.now()) {
  const { access } = CALLABLES[name];
  if (access === 'anyone') return;
  const member = getMember(store, token);
  if (member && isSessionClosed(member, token)) throw new AppError('session_expired');
  if (access === 'signedIn') return;
  assertAllowed(member);
  const denial =
    access === 'uploader'
      ? getMemberStatus(member, nowMs) === 'blocked' && 'member_inactive'
      : getAccessDenial(access, member, store.getDocument('profile', PROFILE_ID).plan);
  if (denial) throw new AppError(denial);
}
