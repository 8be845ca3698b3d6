import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '@dev/memory/payloads';
import { admin, createEmulatorPhone, readServerDocument } from '@test/emulatorPhone';
import {
  getErrorCode,
  openStore,
  openStoreWithCashier,
  updateServerDocument,
} from '@test/teamStore';
import { waitUntil } from '@test/waitUntil';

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
  waitUntil(() => phone.workspace.syncStatus.getState().queuedCount === 0);

describe('permission edits', () => {
  const setPermissions = ({ callAsOwner, cashierId }, permissions) =>
    callAsOwner('updateMember', {
      memberId: cashierId,
      displayName: 'Beto',
      access: { role: 'cashier', permissions },
    });

  const signInListeningPhone = (memberId) =>
    createEmulatorPhone({ listenedCollections: ['members'] }).signIn(memberId);

  async function readWithNewPermission(phone, permission, collection) {
    await waitUntil(() => phone.workspace.member.permissions.includes(permission));
    return phone.backend.queryDocuments({ collection });
  }

  test('take effect without signing in again', async () => {
    const shop = await openStoreWithCashier();
    const phone = await signInListeningPhone(shop.cashierId);

    await setPermissions(shop, ['sell', 'manageInventory']);

    await expect(readWithNewPermission(phone, 'manageInventory', 'countSessions')).resolves.toEqual(
      [],
    );
  });

  test('stay when a later save changes only the name', async () => {
    const shop = await openStoreWithCashier();
    await shop.callAsOwner('updateMember', {
      memberId: shop.cashierId,
      revokedPermissions: ['moveCash'],
    });

    await shop.callAsOwner('updateMember', { memberId: shop.cashierId, displayName: 'Alberto' });

    expect(await readServerDocument(shop.store, 'members', shop.cashierId)).toMatchObject({
      displayName: 'Alberto',
      permissions: ['sell', 'takeCustomerPayments'],
    });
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
    const phone = await signInListeningPhone(cashierId);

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
      () => phone.workspace.syncStatus.getState().uploadError === 'permission_denied',
    );

    expect(await readServerDocument(store, 'sales', saleId)).toBeUndefined();
    expect(phone.workspace.syncStatus.getState().queuedCount).toBe(2);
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

test('an ID token that outlives its closed session cannot call a function', async () => {
  const { cashierId, callAsOwner } = await openStoreWithCashier();
  const phone = await createEmulatorPhone().signIn(cashierId);
  phone.setConnected(false);

  await callAsOwner('revokeMemberSessions', { memberId: cashierId });

  const request = phone.backend.callFunction('registerPhone', { phoneId: randomUUID() });
  expect(await getErrorCode(request)).toBe('session_expired');
});

test('a sale queued under a lost token arrives after signing in again', async () => {
  const { store, product, cashierId } = await openStoreWithCashier();
  const phone = await createEmulatorPhone().signIn(cashierId);
  const saleId = await queueSale(phone, product);
  // The SDK signs a user out when the server refuses their refresh token.
  await phone.services.auth.signOut(phone.workspace.member.connectionId);
  phone.setConnected(true);
  await waitUntil(() => phone.workspace.syncStatus.getState().uploadError === 'session_expired');

  await phone.signIn(cashierId);
  await waitForEmptyOutbox(phone);

  expect(await readServerDocument(store, 'sales', saleId)).toBeDefined();
});
