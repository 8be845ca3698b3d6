import { Timestamp } from 'firebase-admin/firestore';

import { MemoryStore } from '@dev/memory/MemoryStore';
import {
  admin,
  createEmulatorPhone,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import { getDisplayedStock, getSyncStatus, submitSale } from '@test/phoneActions';
import { waitUntil } from '@test/waitUntil';

test("a cashier's offline sale reaches the owner's phone", async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 48_000 });
  const cashierId = store.addMember('cashier');
  await publishTestStore(store);
  const cashierPhone = await createEmulatorPhone().signIn(cashierId);
  const ownerPhone = await createEmulatorPhone({ listenedCollections: ['sales'] }).signIn(
    store.ownerId,
  );

  cashierPhone.setConnected(false);
  const saleId = await submitSale(cashierPhone, { lines: [{ product }] });
  cashierPhone.setConnected(true);
  await cashierPhone.sync();

  expect(getSyncStatus(cashierPhone)).toMatchObject({
    queuedCount: 0,
    uploadError: null,
    downloadError: null,
  });
  expect(getDisplayedStock(cashierPhone, product)).toBe(47_000);
  expect(
    await waitUntil(() => ownerPhone.workspace.documents.getDocument('sales', saleId)),
  ).toMatchObject({ totalCents: 1000 });
});

test('a download keeps documents that share one timestamp across pages', async () => {
  const store = new MemoryStore();
  await publishTestStore(store);
  const updatedAt = Timestamp.now();
  const batch = admin.firestore.batch();
  for (let index = 0; index < 520; index++) {
    const document = {
      id: `stock-${index}`,
      version: 1,
      createdAtMs: 0,
      quantityMilli: 0,
      countedAtMs: null,
      updatedAt,
    };
    batch.set(admin.firestore.doc(`stores/${store.storeId}/stock/${document.id}`), document);
  }
  await batch.commit();
  const phone = await createEmulatorPhone().signIn(store.ownerId);
  const downloadedIds = [];

  await phone.backend.downloadChanges(
    { collection: 'stock', filters: [], sinceMs: 0 },
    async ({ documents }) => {
      downloadedIds.push(...documents.map((document) => document.id));
    },
  );

  expect([downloadedIds.length, new Set(downloadedIds).size]).toEqual([520, 520]);
});

test('20 phones that sell one product at once end with exact stock', async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 100_000 });
  const cashierIds = Array.from({ length: 20 }, () => store.addMember('cashier'));
  await publishTestStore(store);
  const phones = [];
  for (const cashierId of cashierIds) {
    const phone = await createEmulatorPhone().signIn(cashierId);
    phone.setConnected(false);
    await submitSale(phone, { lines: [{ product, quantityMilli: 3000 }] });
    phones.push(phone);
  }

  phones.forEach((phone) => phone.setConnected(true));
  await waitUntil(() => phones.every((phone) => getSyncStatus(phone).queuedCount === 0), 400_000);

  expect((await readServerDocument(store, 'stock', product.id)).quantityMilli).toBe(40_000);
}, 600_000);

test("the owner's offline sale uploads while a cashier uses the phone", async () => {
  const store = new MemoryStore();
  const product = store.addProduct({ stockMilli: 48_000 });
  const cashierId = store.addMember('cashier');
  await publishTestStore(store);
  const phone = await createEmulatorPhone().signIn(cashierId);
  await phone.signIn(store.ownerId);

  phone.setConnected(false);
  await submitSale(phone, { lines: [{ product }] });
  await phone.sessionStore.getState().activateMember(cashierId);
  phone.setConnected(true);
  await phone.sync();

  expect(getSyncStatus(phone)).toMatchObject({ queuedCount: 0, uploadError: null });
});

test('a download continues after the position of an earlier page', async () => {
  const store = new MemoryStore();
  store.addProduct();
  await publishTestStore(store);
  const { backend } = await createEmulatorPhone().signIn(store.ownerId);
  const query = { collection: 'products', filters: [], sinceMs: 0 };
  const pages = [];

  await backend.downloadChanges(query, (page) => pages.push(page));
  await backend.downloadChanges({ ...query, startAfter: pages[0].position }, (page) =>
    pages.push(page),
  );

  expect(pages.map((page) => page.documents.length)).toEqual([1, 0]);
});
