import { CASHIER_PIN, createAccountShop } from '@test/accountShop';

import { createSessionStore } from './sessionStore';

let shop, phone, connectionId;

beforeEach(async () => {
  shop = createAccountShop();
  ({ phone } = shop);
  await shop.sharePhone();
  ({ connectionId } = phone.workspace.member);
  await phone.close();
});

afterEach(() => phone.close());

async function launch() {
  await phone.close();
  phone.sessionStore = createSessionStore(phone.services);
  await phone.sessionStore.getState().restoreSession();
}

async function reinstall() {
  await phone.close();
  phone.storage.values.clear();
  phone.backupStorage.values.clear();
  await launch();
}

const refreshToken = () => phone.services.auth.refreshIdentity(connectionId);

test('a reinstall empties the keychain', async () => {
  await reinstall();

  expect([...phone.secretStorage.values.keys()]).toEqual([]);
});

test('a reinstall removes the tokens', async () => {
  await reinstall();

  await expect(refreshToken()).rejects.toThrow('session_expired');
});

test('a reinstall also removes what was stored before there was an index', async () => {
  phone.secretStorage.values.delete('v1/secretIndex');
  await launch();

  await reinstall();

  expect([...phone.secretStorage.values.keys()]).toEqual([]);
});

test('a lost database whose session is restored from files keeps the tokens and PINs', async () => {
  phone.storage.values.clear();

  await launch();

  await expect(refreshToken()).resolves.toMatchObject({ userId: shop.cashierId });
  await expect(
    phone.sessionStore.getState().verifyPin(shop.cashierId, CASHIER_PIN),
  ).resolves.toBeUndefined();
});

test('a launch that cannot read storage removes nothing', async () => {
  jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Locked'));

  await expect(launch()).rejects.toThrow();

  await expect(refreshToken()).resolves.toMatchObject({ userId: shop.cashierId });
});

test('a keychain that fails does not stop the launch', async () => {
  jest.spyOn(phone.secretStorage, 'getItem').mockRejectedValue(new Error('Locked'));

  await launch();

  expect(phone.workspace.member.id).toBe(shop.cashierId);
});
