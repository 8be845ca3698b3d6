import { createFirestorePush } from '@/services/push/firestorePush';
import { SyncEngine } from '@/sync/SyncEngine';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { submitSale } from '@test/phoneActions';
import { TestPhone } from '@test/TestPhone';

import { createAppRuntime } from './appRuntime';
import { createMemberPush } from './notifications/memberPush';

let store, phone, product, runtime;

/** Ends the app's process, and starts the one in which the system runs the task. */
async function startBackgroundProcess() {
  await phone.close();
  phone.setForeground(false);
  phone.setConnected(true);
  runtime = createAppRuntime(phone.services);
  phone.sessionStore = runtime.sessionStore;
}

/** The sale leaves the product at its minimum. */
function sellOffline() {
  phone.setConnected(false);
  return submitSale(phone, { lines: [{ product }] });
}

const getShownTitles = () => phone.notifier.notifications.map(({ title }) => title);

beforeEach(async () => {
  store = new MemoryStore();
  product = store.addProduct({ name: 'Leche', stockMilli: 4000, lowStockMilli: 3000 });
  phone = new TestPhone(new MemoryServer(store), { createPush: createFirestorePush });
  await phone.signIn();
  await phone.workspace.getSingleton(createMemberPush).register();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await phone.close();
});

test('uploads the queue of a closed app', async () => {
  const saleId = await sellOffline();
  await startBackgroundProcess();

  await phone.runBackgroundTask();

  expect(store.getDocument('sales', saleId)).toBeDefined();
  expect(phone.workspace.getPendingItems()).toEqual([]);
});

test("uploads a cashier's queue on a shared phone that the owner used last", async () => {
  await phone.signIn(store.addMember('cashier'));
  const saleId = await sellOffline();
  await phone.sessionStore.getState().activateMember(store.ownerId);
  await startBackgroundProcess();

  await phone.runBackgroundTask();

  expect(store.getDocument('sales', saleId)).toBeDefined();
});

test('ends with the queue intact when the upload fails', async () => {
  await sellOffline();
  await startBackgroundProcess();
  phone.deliverUpload = () => Promise.reject(new Error('Connection lost'));

  await phone.runBackgroundTask();

  expect(phone.workspace.getPendingItems()).toHaveLength(2);
});

test('with an empty queue reads only the notifications', async () => {
  await startBackgroundProcess();
  phone.readCount = 0;

  await phone.runBackgroundTask();

  expect(phone.readCount).toBeLessThanOrEqual(2);
});

test('does nothing while nobody is signed in', async () => {
  await phone.sessionStore.getState().signOut(store.ownerId);
  await startBackgroundProcess();
  phone.readCount = 0;

  await phone.runBackgroundTask();

  expect(phone.readCount).toBe(0);
});

test('two runs and a launch at once start one sync engine', async () => {
  await sellOffline();
  await startBackgroundProcess();
  const startEngine = jest.spyOn(SyncEngine.prototype, 'start');

  await Promise.all([phone.runBackgroundTask(), runtime.load(), phone.runBackgroundTask()]);

  expect(startEngine).toHaveBeenCalledTimes(1);
});

test('runs again after storage failed to open', async () => {
  const saleId = await sellOffline();
  await startBackgroundProcess();
  const getItem = jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('Locked'));
  await expect(phone.runBackgroundTask()).rejects.toThrow();
  getItem.mockRestore();

  await phone.runBackgroundTask();

  expect(store.getDocument('sales', saleId)).toBeDefined();
});

describe('notifications', () => {
  beforeEach(async () => {
    await sellOffline();
    await startBackgroundProcess();
  });

  test('include the one that the upload causes', async () => {
    await phone.runBackgroundTask();

    expect(getShownTitles()).toEqual(['Por agotarse: Leche']);
  });

  test('are not repeated by the next run', async () => {
    await phone.runBackgroundTask();
    await startBackgroundProcess();

    await phone.runBackgroundTask();

    expect(getShownTitles()).toHaveLength(1);
  });

  test('are in the stored language', async () => {
    await runtime.preferencesStore.getState().updatePreferences({ language: 'en' });
    await startBackgroundProcess();

    await phone.runBackgroundTask();

    expect(getShownTitles()).toEqual(['Running low: Leche']);
  });

  test("are not shown with the member's switch off", async () => {
    await runtime.preferencesStore.getState().setNotificationsOn(store.ownerId, false);

    await phone.runBackgroundTask();

    expect(getShownTitles()).toEqual([]);
  });

  test("are shown with another member's switch off", async () => {
    await runtime.preferencesStore.getState().setNotificationsOn(store.addMember('cashier'), false);

    await phone.runBackgroundTask();

    expect(getShownTitles()).toHaveLength(1);
  });
});
