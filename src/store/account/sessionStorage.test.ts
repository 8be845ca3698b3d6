import { DEFAULT_PERMISSIONS } from '@marchante/domain';

import { createAccountShop } from '@test/accountShop';
import { getSyncStatus } from '@test/phoneActions';

import { createSessionStore } from './sessionStore';

const SESSION_KEY = 'v1/session';

let shop, store, phone, cashierId;

function createShop() {
  shop = createAccountShop();
  ({ store, phone, cashierId } = shop);
}

beforeEach(createShop);
afterEach(() => phone.close());

const getState = () => phone.sessionStore.getState();
const getStorages = () => [phone.storage, phone.backupStorage, phone.secretStorage];
const findStoredEntries = (text) =>
  getStorages()
    .flatMap((storage) => [...storage.values])
    .filter((entry) => entry.join().includes(text));

async function launchApp() {
  await phone.close();
  phone.sessionStore = createSessionStore(phone.services);
  await getState().restoreSession();
}

function editStoredEnrolment(fields) {
  const session = JSON.parse(phone.storage.values.get(SESSION_KEY));
  Object.assign(session.enrolments[0], fields);
  phone.storage.values.set(SESSION_KEY, JSON.stringify(session));
}

describe('the copy in files', () => {
  beforeEach(async () => {
    await phone.signIn(cashierId);
    await shop.sellOffline();
    await launchApp();
  });

  test('restores the session and the queue of a deleted database', async () => {
    await phone.close();
    phone.storage.values.clear();

    await launchApp();

    expect(phone.workspace.member.id).toBe(cashierId);
    expect(getSyncStatus(phone).queuedCount).toBe(2);
  });

  test('replaces a truncated session', async () => {
    phone.storage.values.set(SESSION_KEY, '{"storeId":');

    await launchApp();

    expect(phone.workspace.member.id).toBe(cashierId);
  });

  test('does not restore a member who signed out', async () => {
    phone.setConnected(true);
    await phone.sync();
    await getState().signOut(cashierId);
    phone.storage.values.clear();

    await launchApp();

    expect(getState().session).toBeUndefined();
  });

  test('is removed with a deleted store', async () => {
    await getState().removeStore();

    expect(await phone.backupStorage.getAllKeys()).toEqual([]);
  });
});

describe('a stored enrolment', () => {
  test('opens without a permission that this version does not know', async () => {
    await phone.signIn(cashierId);
    editStoredEnrolment({ permissions: ['sell', 'unknownPermission'] });

    await launchApp();

    expect(phone.workspace.member.permissions).toEqual(['sell']);
  });

  test('of an owner gains the permissions that it lacks', async () => {
    await phone.signIn(store.ownerId);
    editStoredEnrolment({ permissions: ['sell'] });

    await launchApp();

    expect(phone.workspace.member.permissions).toEqual(DEFAULT_PERMISSIONS.owner);
  });
});

describe('a removal that is killed after any write', () => {
  /** Allows `writeCount` writes. Resolves with whether that interrupted `remove`. */
  async function runUntilKilled(remove, writeCount) {
    let remainingCount = writeCount;
    for (const storage of getStorages())
      storage.beforeWrite = () => {
        if (remainingCount-- <= 0) throw new Error('The process was killed');
      };
    await remove().catch(() => undefined);
    for (const storage of getStorages()) storage.beforeWrite = () => {};
    return remainingCount < 0;
  }

  /** Runs `assertFinished` after each possible interruption of `remove` and the next launch. */
  async function killAfterEachWrite({ prepare, remove, assertFinished }) {
    let isKilled = true;
    for (let writeCount = 1; isKilled; writeCount++) {
      await phone.close();
      createShop();
      await prepare();
      phone.setConnected(false);
      isKilled = await runUntilKilled(remove, writeCount);
      await launchApp();
      assertFinished();
    }
  }

  test("of a shared phone's owner is finished by the next launch", () =>
    killAfterEachWrite({
      prepare: () => shop.sharePhone(),
      remove: () => getState().signOut(store.ownerId),
      assertFinished() {
        expect(getState().session.enrolments.map(({ id }) => id)).toEqual([cashierId]);
        expect(findStoredEntries('costCents')).toEqual([]);
        expect(findStoredEntries(`pins/${store.ownerId}`)).toEqual([]);
      },
    }));

  test('of the last member is finished by the next launch', () =>
    killAfterEachWrite({
      prepare: () => phone.signIn(store.ownerId),
      remove: () => getState().signOut(store.ownerId),
      assertFinished() {
        const keys = new Set(findStoredEntries(store.storeId).map(([key]) => key));
        expect([...keys]).toEqual([`v1/stores/${store.storeId}/counters`]);
      },
    }));

  test('of a deleted store is finished by the next launch', () =>
    killAfterEachWrite({
      prepare: () => shop.sharePhone().then(shop.sellOffline),
      remove: () => getState().removeStore(),
      assertFinished() {
        expect(findStoredEntries(store.storeId)).toEqual([]);
        expect(findStoredEntries('pins/')).toEqual([]);
      },
    }));
});

describe('a removal that the keychain refuses', () => {
  beforeEach(async () => {
    await shop.sharePhone();
    phone.secretStorage.simulateFullDisk();
    await expect(getState().signOut(store.ownerId)).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  test('does not keep the other members from launching', async () => {
    await launchApp();

    expect(phone.workspace.member.id).toBe(cashierId);
  });

  test('does not remove the member again after their next sign-in', async () => {
    phone.secretStorage.beforeWrite = () => {};
    await phone.signIn(store.ownerId);

    await launchApp();

    expect(phone.workspace.member.id).toBe(store.ownerId);
  });
});
