import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { DEFAULT_PERMISSIONS, INVITE_LIFETIME_MS, PROFILE_ID } from '@marchante/domain';
import { admin, createEmulatorPhone, readServerDocument } from '@test/emulatorPhone';
import { getSyncStatus, submitSale } from '@test/phoneActions';
import {
  getErrorCode,
  openStore,
  openStoreWithCashier,
  updateServerDocument,
} from '@test/teamStore';
import { waitUntil } from '@test/waitUntil';

async function inviteCashier({ store, callAsOwner }) {
  const { inviteId } = await callAsOwner('inviteMember', { displayName: 'Toño', role: 'cashier' });
  return readServerDocument(store, 'invites', inviteId);
}

function redeemCode(code, input = {}) {
  return createEmulatorPhone()
    .services.getBackend({ connectionId: randomUUID(), storeId: null })
    .callFunction('redeemInvite', {
      code,
      attemptId: randomUUID(),
      expectedStoreId: null,
      expectedMemberId: null,
      ...input,
    });
}

async function fetchIdentity({ customToken }) {
  const { auth } = createEmulatorPhone().services;
  const connectionId = randomUUID();
  await auth.signInWithToken(connectionId, customToken);
  return auth.refreshIdentity(connectionId);
}

// Every redemption shares one client address and its rate limit, so no other test file may redeem a code.
afterEach(() => admin.firestore.recursiveDelete(admin.firestore.collection('rateLimits')));

describe('invites', () => {
  test("a code gives a token with the role's claims", async () => {
    const shop = await openStore();
    const invite = await inviteCashier(shop);

    const { claims } = await fetchIdentity(await redeemCode(invite.code.toLowerCase()));

    expect(claims).toEqual({
      storeId: shop.store.storeId,
      role: 'cashier',
      permissions: DEFAULT_PERMISSIONS.cashier,
      claimsVersion: 1,
    });
  });

  test('a code expires 48 hours after its creation', async () => {
    const invite = await inviteCashier(await openStore());

    expect(Math.abs(invite.expiresAtMs - invite.createdAtMs - INVITE_LIFETIME_MS)).toBeLessThan(
      1000,
    );
  });

  test('an expired code is refused', async () => {
    const shop = await openStore();
    const invite = await inviteCashier(shop);

    await updateServerDocument(shop.store, `invites/${invite.id}`, { expiresAtMs: Date.now() });

    expect(await getErrorCode(redeemCode(invite.code))).toBe('invite_expired');
  });

  test('only one of two racing phones redeems a code', async () => {
    const { code } = await inviteCashier(await openStore());

    const errorCodes = await Promise.all([redeemCode(code), redeemCode(code)].map(getErrorCode));

    expect(errorCodes.sort()).toEqual(['invite_used', null]);
  });

  test('the same attempt can be repeated after a lost response', async () => {
    const invite = await inviteCashier(await openStore());
    const attemptId = randomUUID();
    await redeemCode(invite.code, { attemptId });

    const { userId } = await fetchIdentity(await redeemCode(invite.code, { attemptId }));

    expect(userId).toBe(invite.memberId);
  });

  test('a revoked code is refused', async () => {
    const shop = await openStore();
    const invite = await inviteCashier(shop);

    await shop.callAsOwner('revokeInvite', { inviteId: invite.id });

    expect(await getErrorCode(redeemCode(invite.code))).toBe('invite_not_found');
  });

  test("a code typed on another store's phone stays unused", async () => {
    const { code } = await inviteCashier(await openStore());

    expect(await getErrorCode(redeemCode(code, { expectedStoreId: randomUUID() }))).toBe(
      'other_store',
    );
    expect(await getErrorCode(redeemCode(code))).toBeNull();
  });

  test('ten wrong codes block even a valid one', async () => {
    const { code } = await inviteCashier(await openStore());
    for (let index = 0; index < 10; index++) await getErrorCode(redeemCode(`0000000${index}`));

    expect(await getErrorCode(redeemCode(code))).toBe('rate_limited');
  });

  test('a new code signs the same member in, also at the member limit', async () => {
    const { store, cashierId, callAsOwner } = await openStoreWithCashier({ plan: 'free' });
    const { inviteId } = await callAsOwner('reinviteMember', { memberId: cashierId });
    const { code } = await readServerDocument(store, 'invites', inviteId);

    const { userId } = await fetchIdentity(await redeemCode(code));

    expect(userId).toBe(cashierId);
  });

  test('no code can sign the owner in', async () => {
    const { store, callAsOwner } = await openStore();

    expect(await getErrorCode(callAsOwner('reinviteMember', { memberId: store.ownerId }))).toBe(
      'owner_not_editable',
    );
  });
});

describe("a deactivated member's code", () => {
  async function issueCode(status) {
    const { store, cashierId, callAsOwner } = await openStoreWithCashier();
    const setStatus = (status) => callAsOwner('setMemberStatus', { memberId: cashierId, status });
    await setStatus(status);
    const { inviteId } = await callAsOwner('reinviteMember', { memberId: cashierId });
    const { code } = await readServerDocument(store, 'invites', inviteId);
    return { code, cashierId, setStatus };
  }

  test('stays unused on a phone that holds none of their items', async () => {
    const { code, cashierId } = await issueCode('uploadOnly');

    expect(await getErrorCode(redeemCode(code))).toBe('invite_for_other_phone');
    expect(await getErrorCode(redeemCode(code, { queuedAuthorIds: [cashierId] }))).toBeNull();
  });

  test('stays unused until the owner reopens their uploads', async () => {
    const { code, cashierId, setStatus } = await issueCode('blocked');
    const redeem = () => getErrorCode(redeemCode(code, { queuedAuthorIds: [cashierId] }));

    expect(await redeem()).toBe('invite_uploads_closed');
    await setStatus('uploadOnly');
    expect(await redeem()).toBeNull();
  });

  test('uploads the sales that they left on a phone when they signed out', async () => {
    const { store, product, cashierId: memberId, callAsOwner } = await openStoreWithCashier();
    const phone = await createEmulatorPhone().signIn(memberId);
    const { signOut, enrolMember } = phone.sessionStore.getState();
    phone.setConnected(false);
    const saleId = await submitSale(phone, { lines: [{ product }] });
    await callAsOwner('setMemberStatus', { memberId, status: 'blocked' });
    phone.setConnected(true);
    await waitUntil(
      () =>
        !phone.workspace.member.active && getSyncStatus(phone).uploadError === 'permission_denied',
    );
    await signOut(memberId);
    await callAsOwner('setMemberStatus', { memberId, status: 'uploadOnly' });
    const { inviteId } = await callAsOwner('reinviteMember', { memberId });
    const { code } = await readServerDocument(store, 'invites', inviteId);

    const { customToken } = await redeemCode(code, { queuedAuthorIds: [memberId] });
    await phone.services.auth.signInWithToken('new-connection', customToken);
    await enrolMember('new-connection');
    await phone.sync();

    expect(await readServerDocument(store, 'sales', saleId)).toBeDefined();
  });

  test('works on a phone where they are still enrolled', async () => {
    const { code, cashierId } = await issueCode('uploadOnly');

    expect(await getErrorCode(redeemCode(code, { expectedMemberId: cashierId }))).toBeNull();
  });
});

describe('the member limit', () => {
  test('admits one of two simultaneous invites on Free', async () => {
    const shop = await openStore(new MemoryStore({ plan: 'free' }));

    const errorCodes = await Promise.all(
      [inviteCashier(shop), inviteCashier(shop)].map(getErrorCode),
    );

    expect(errorCodes.sort()).toEqual(['member_limit_reached', null]);
  });

  test('applies to reactivation', async () => {
    const shop = await openStoreWithCashier({ plan: 'free', active: false });
    await inviteCashier(shop);

    const reactivation = shop.callAsOwner('setMemberStatus', {
      memberId: shop.cashierId,
      status: 'active',
    });

    expect(await getErrorCode(reactivation)).toBe('member_limit_reached');
  });

  test('applies to a code that was issued before a downgrade', async () => {
    const shop = await openStoreWithCashier();
    const { code } = await inviteCashier(shop);

    await updateServerDocument(shop.store, `profile/${PROFILE_ID}`, { plan: 'free' });

    expect(await getErrorCode(redeemCode(code))).toBe('member_limit_reached');
  });
});
