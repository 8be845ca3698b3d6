import { AppError } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { waitUntil } from '@test/waitUntil';

const EDITED_PERMISSIONS = ['sell', 'editCatalog'];

let store, cashierId, phone;

beforeEach(() => {
  store = new MemoryStore();
  cashierId = store.addMember('cashier');
  phone = new TestPhone(new MemoryServer(store));
});
afterEach(() => phone.close());

const editMember = () =>
  store.setDocument('members', cashierId, { permissions: EDITED_PERMISSIONS, claimsVersion: 2 });

async function waitForPermissions() {
  await waitUntil(() => phone.workspace.member.claimsVersion === 2);
  return phone.workspace.member.permissions;
}

/** Keeps the token at `claimsVersion` 1 until a repair succeeds. Returns the mock of `repairClaims`. */
function freezeClaims() {
  const { auth } = phone.services;
  const { refreshIdentity } = auth;
  auth.refreshIdentity = async (connectionId) => {
    const identity = await refreshIdentity(connectionId);
    return { ...identity, claims: { ...identity.claims, claimsVersion: 1 } };
  };
  phone.server.callables.repairClaims = jest.fn(() => {
    auth.refreshIdentity = refreshIdentity;
    return {};
  });
  return phone.server.callables.repairClaims;
}

test('applies an edit that commits after the download and before the listener starts', async () => {
  const { getBackend } = phone.services;
  const editOnce = jest.fn().mockImplementationOnce(editMember);
  phone.services.getBackend = (connection) => {
    const backend = getBackend(connection);
    const listenToDocument = (...parameters) => {
      editOnce();
      return backend.listenToDocument(...parameters);
    };
    return { ...backend, listenToDocument };
  };

  await phone.signIn(cashierId);

  expect(await waitForPermissions()).toEqual(EDITED_PERMISSIONS);
});

test('applies an edit that was made while the phone was offline', async () => {
  await phone.signIn(cashierId);
  phone.setConnected(false);
  editMember();

  phone.setConnected(true);

  expect(await waitForPermissions()).toEqual(EDITED_PERMISSIONS);
});

test('retries a token refresh that fails', async () => {
  await phone.signIn(cashierId);
  jest.spyOn(phone.services.auth, 'refreshIdentity').mockRejectedValueOnce(new AppError('timeout'));

  editMember();

  expect(await waitForPermissions()).toEqual(EDITED_PERMISSIONS);
});

test('retries a claims repair that fails', async () => {
  await phone.signIn(cashierId);
  const repairClaims = freezeClaims().mockRejectedValueOnce(new AppError('server_unreachable'));

  editMember();

  expect(await waitForPermissions()).toEqual(EDITED_PERMISSIONS);
  expect(repairClaims).toHaveBeenCalledTimes(2);
});

test('a member refresh in flight does not reopen a closed workspace', async () => {
  await phone.signIn(cashierId);
  const { sessionStore, workspace } = phone;
  const { refreshIdentity } = phone.services.auth;
  const refreshSpy = jest
    .spyOn(phone.services.auth, 'refreshIdentity')
    .mockImplementation(async (connectionId) => {
      await workspace.close();
      return refreshIdentity(connectionId);
    });

  store.setDocument('members', cashierId, { claimsVersion: 2 });
  await waitUntil(() => refreshSpy.mock.calls.length > 0);
  await new Promise((resolve) => setTimeout(resolve));

  expect(sessionStore.getState().workspace).toBe(workspace);
});
