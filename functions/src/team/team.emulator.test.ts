import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { DEFAULT_PERMISSIONS, INVITE_LIFETIME_MS, PROFILE_ID } from '@marchante/domain';
import {
  admin,
  createEmulatorPhone,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import { waitUntil } from '@test/waitUntil';

const getErrorCode = (request) =>
  request.then(
    () => null,
    (error) => error.code,
  );

async function openStore(store = new MemoryStore()) {
  await publishTestStore(store);
  const { backend } = (await createEmulatorPhone().signIn(store.ownerId)).workspace;
  return { store, callAsOwner: backend.callFunction };
}

async function openStoreWithCashier({ plan = 'pro', ...fields } = {}) {
  const store = new MemoryStore({ plan });
  const product = store.addProduct();
  const cashierId = store.addMember('cashier', fields);
  return { ...(await openStore(store)), product, cashierId };
}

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

const updateServerDocument = (store, path, fields) =>
  admin.firestore.doc(`stores/${store.storeId}/${path}`).update(fields);

async function queueSale(phone, product) {
  const [shiftId, saleId] = [randomUUID(), randomUUID()];
  phone.setConnected(false);
  await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
  await phone.workspace.submit(
    'sale.create',
    saleId,
    buildSalePayload({ shiftId, lines: [{ product }] }),
  );
  return saleId;
}

const waitForEmptyOutbox = (phone) =>
  waitUntil(() => phone.workspace.outbox.getCounts().queuedCount === 0);

// Every test shares one client address.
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

  test('ten wrong codes block even a right one', async () => {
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

describe('permission edits', () => {
  const setPermissions = ({ callAsOwner, cashierId }, permissions) =>
    callAsOwner('updateMember', {
      memberId: cashierId,
      displayName: 'Beto',
      access: { role: 'cashier', permissions },
    });

  async function readWithNewPermission(phone, permission, collection) {
    await waitUntil(() => phone.workspace.member.permissions.includes(permission));
    return phone.workspace.backend.queryDocuments({ collection });
  }

  test('take effect without signing in again', async () => {
    const shop = await openStoreWithCashier();
    const phone = await createEmulatorPhone().signIn(shop.cashierId);

    await setPermissions(shop, ['sell', 'manageInventory']);

    await expect(readWithNewPermission(phone, 'manageInventory', 'countSessions')).resolves.toEqual(
      [],
    );
  });

  test('cannot give costs to a cashier', async () => {
    const shop = await openStoreWithCashier();

    expect(await getErrorCode(setPermissions(shop, ['sell', 'viewCost']))).toBe('invalid_input');
  });

  test("cannot change the owner's role", async () => {
    const { store, callAsOwner } = await openStore();

    expect(
      await getErrorCode(setPermissions({ callAsOwner, cashierId: store.ownerId }, ['sell'])),
    ).toBe('owner_not_editable');
  });

  test('that run concurrently leave the claims equal to the member document', async () => {
    const shop = await openStoreWithCashier();

    await Promise.all([setPermissions(shop, ['sell']), setPermissions(shop, ['editCatalog'])]);

    const { permissions } = await readServerDocument(shop.store, 'members', shop.cashierId);
    expect((await admin.auth.getUser(shop.cashierId)).customClaims).toMatchObject({
      permissions,
      claimsVersion: 3,
    });
  });

  test("that crashed before setting the claims are completed by the member's phone", async () => {
    const { store, cashierId } = await openStoreWithCashier();
    const phone = await createEmulatorPhone().signIn(cashierId);

    await updateServerDocument(store, `members/${cashierId}`, {
      permissions: ['manageInventory'],
      claimsVersion: 2,
      version: 2,
    });

    await expect(readWithNewPermission(phone, 'manageInventory', 'countSessions')).resolves.toEqual(
      [],
    );
  });
});

describe('deactivation', () => {
  async function queueSaleAndSetStatus(status) {
    const { store, product, cashierId, callAsOwner } = await openStoreWithCashier();
    const phone = await createEmulatorPhone().signIn(cashierId);
    const saleId = await queueSale(phone, product);
    await callAsOwner('setMemberStatus', { memberId: cashierId, status });
    phone.setConnected(true);
    return { store, phone, saleId };
  }

  test("lets a cashier's queued sale arrive", async () => {
    const { store, phone, saleId } = await queueSaleAndSetStatus('uploadOnly');

    await waitForEmptyOutbox(phone);

    expect(await readServerDocument(store, 'sales', saleId)).toMatchObject({ totalCents: 1000 });
    expect(phone.workspace.member.active).toBe(false);
  });

  test('keeps the sale on the phone once the upload period has ended', async () => {
    const { store, phone, saleId } = await queueSaleAndSetStatus('blocked');

    await waitUntil(
      () => phone.workspace.engine.status.getState().uploadError === 'permission_denied',
    );

    expect(await readServerDocument(store, 'sales', saleId)).toBeUndefined();
    expect(phone.workspace.outbox.getCounts().queuedCount).toBe(2);
  });
});

test("revoking a member's sessions invalidates their refresh tokens and claims", async () => {
  const { cashierId, callAsOwner } = await openStoreWithCashier();
  const readRevocationMs = async () =>
    Date.parse((await admin.auth.getUser(cashierId)).tokensValidAfterTime);
  const previousRevocationMs = await readRevocationMs();
  // The revocation time has a resolution of one second.
  await waitUntil(() => Date.now() >= previousRevocationMs + 1000);

  await callAsOwner('revokeMemberSessions', { memberId: cashierId });

  expect(await readRevocationMs()).toBeGreaterThan(previousRevocationMs);
  expect((await admin.auth.getUser(cashierId)).customClaims.claimsVersion).toBe(2);
});

test('a sale queued under a lost token arrives after signing in again', async () => {
  const { store, product, cashierId } = await openStoreWithCashier();
  const phone = await createEmulatorPhone().signIn(cashierId);
  const saleId = await queueSale(phone, product);
  // The SDK signs a user out when the server refuses their refresh token.
  await phone.services.auth.signOut(phone.workspace.member.connectionId);
  phone.setConnected(true);
  await waitUntil(() => phone.workspace.engine.status.getState().uploadError === 'session_expired');

  await phone.signIn(cashierId);
  await waitForEmptyOutbox(phone);

  expect(await readServerDocument(store, 'sales', saleId)).toBeDefined();
});
