import { randomUUID } from 'node:crypto';

import { payFakeCheckout } from '@dev/billing/FakeBilling';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { PROJECT_ID } from '@dev/ports';
import { getTestEmail, TEST_PASSWORD } from '@dev/seed/publishStore';
import { HOUR_MS, PROFILE_ID } from '@marchante/domain';
import {
  admin,
  createEmulatorPhone,
  ports,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import { readProviderState } from '@test/mercadoPagoControl';
import { waitUntil } from '@test/waitUntil';

const NEW_STORE = {
  name: 'Frutería Chela',
  ownerName: 'Chela',
  rfc: '',
  timezone: 'America/Tijuana',
};

async function signUp() {
  const { auth, getBackend } = createEmulatorPhone().services;
  const connectionId = randomUUID();
  await auth.signUp(connectionId, {
    email: `${connectionId}@marchante.test`,
    password: 'una clave larga',
  });
  return getBackend({ connectionId, storeId: null });
}

async function signInAs(role) {
  const store = new MemoryStore({ plan: 'basic' });
  store.addProduct();
  const cashierId = store.addMember('cashier');
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(role === 'owner' ? store.ownerId : cashierId);
  return { store, cashierId, phone, backend: phone.backend };
}

const countAuthUsers = async (userIds) =>
  (await admin.auth.getUsers(userIds.map((uid) => ({ uid })))).users.length;

describe('createStore', () => {
  test('starts a store on Free', async () => {
    const backend = await signUp();

    const store = await backend.callFunction('createStore', NEW_STORE);

    expect(await readServerDocument(store, 'profile', PROFILE_ID)).toMatchObject({
      name: 'Frutería Chela',
      rfc: null,
      plan: 'free',
    });
  });

  test('returns the same store when it is repeated', async () => {
    const backend = await signUp();
    const store = await backend.callFunction('createStore', NEW_STORE);

    expect(await backend.callFunction('createStore', NEW_STORE)).toEqual(store);
  });
});

describe('deleteAccount', () => {
  test("deletes a cashier's user and keeps their name in the store", async () => {
    const { store, cashierId, backend } = await signInAs('cashier');

    await backend.callFunction('deleteAccount', { memberId: cashierId });

    expect(await countAuthUsers([cashierId])).toBe(0);
    expect(await readServerDocument(store, 'members', cashierId)).toMatchObject({
      displayName: 'Beto',
      active: false,
      uploadDeadlineMs: null,
    });
  });

  test('does not leave a store without its owner', async () => {
    const { store, backend } = await signInAs('owner');

    await expect(
      backend.callFunction('deleteAccount', { memberId: store.ownerId }),
    ).rejects.toMatchObject({ code: 'owner_not_editable' });
  });
});

describe('deleteStore', () => {
  async function deleteStore(backend, { storeId }) {
    await backend.callFunction('deleteStore', { storeId });
    await waitUntil(
      async () => !(await admin.firestore.doc(`storeDeletions/${storeId}`).get()).exists,
    );
  }

  /** The Auth emulator takes a refreshed token's `auth_time` from the user's `lastLoginAt`. */
  async function ageSignIn({ services, workspace: { member } }) {
    await fetch(
      `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
      {
        method: 'POST',
        headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
        body: JSON.stringify({ localId: member.id, lastLoginAt: String(Date.now() - HOUR_MS) }),
      },
    );
    await services.auth.refreshIdentity(member.connectionId);
  }

  test('needs the password again after an old sign-in', async () => {
    const { store, phone, backend } = await signInAs('owner');
    await ageSignIn(phone);
    await expect(deleteStore(backend, store)).rejects.toThrow('recent_sign_in_required');

    await phone.services.auth.signIn(phone.workspace.member.connectionId, {
      email: getTestEmail(store.ownerId),
      password: TEST_PASSWORD,
    });
    await deleteStore(backend, store);

    expect(await countAuthUsers([store.ownerId])).toBe(0);
  });

  test("deletes the store's documents", async () => {
    const { store, backend } = await signInAs('owner');

    await deleteStore(backend, store);

    expect(await admin.firestore.doc(`stores/${store.storeId}`).listCollections()).toEqual([]);
  });

  test("deletes every member's user", async () => {
    const { store, cashierId, backend } = await signInAs('owner');

    await deleteStore(backend, store);

    expect(await countAuthUsers([store.ownerId, cashierId])).toBe(0);
  });

  test('cancels a live subscription', async () => {
    const { store, phone, backend } = await signInAs('owner');
    phone.visitPage = payFakeCheckout;
    await phone.services.createBilling(backend).purchase('pro', 'lupita@example.com');

    await deleteStore(backend, store);

    expect((await readProviderState(store)).subscriptions).toMatchObject([{ status: 'cancelled' }]);
  });

  test("releases the storefront's slug", async () => {
    const { store, backend } = await signInAs('owner');
    const { slug } = await backend.callFunction('updateStorefront', {
      isEnabled: true,
      phoneNumber: '55 1234 5678',
    });

    await deleteStore(backend, store);

    expect((await admin.firestore.doc(`storefronts/${slug}`).get()).exists).toBe(false);
  });

  test("deletes the store's invite codes", async () => {
    const { store, backend } = await signInAs('owner');
    await backend.callFunction('inviteMember', { displayName: 'Toño', role: 'stock' });

    await deleteStore(backend, store);

    const codes = await admin.firestore
      .collection('inviteCodes')
      .where('storeId', '==', store.storeId)
      .get();
    expect(codes.size).toBe(0);
  });
});
