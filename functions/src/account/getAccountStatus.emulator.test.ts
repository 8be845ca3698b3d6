import { MemoryStore } from '@dev/memory/MemoryStore';
import { callAsOwner, firestore, functions, publishTestStore } from '@test/inProcessFunctions';

let store, cashierId, deactivatedId;

beforeEach(async () => {
  store = new MemoryStore();
  cashierId = store.addMember('cashier');
  deactivatedId = store.addMember('cashier', { active: false });
  await publishTestStore(store);
});

const getStatus = async (memberId) =>
  (await functions.getAccountStatus.run({ data: { storeId: store.storeId, memberId } })).status;
const deleteStore = () => callAsOwner(store, 'deleteStore', { storeId: store.storeId });

test('reports an active member', async () => {
  expect(await getStatus(cashierId)).toBe('active');
});

test('reports a deactivated member', async () => {
  expect(await getStatus(deactivatedId)).toBe('deactivated');
});

test('reports a deleted store before its purge', async () => {
  await deleteStore();

  expect(await getStatus(cashierId)).toBe('storeDeleted');
});

test('reports a deleted store after its purge', async () => {
  await deleteStore();
  const data = await firestore.doc(`storeDeletions/${store.storeId}`).get();
  await functions.purgeStore.run({ params: { storeId: store.storeId }, data });

  expect(await getStatus(cashierId)).toBe('storeDeleted');
});
