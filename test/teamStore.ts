import { MemoryStore } from '@dev/memory/MemoryStore';

import { admin, createEmulatorPhone, publishTestStore } from './emulatorPhone';

export const getErrorCode = (request) =>
  request.then(
    () => null,
    (error) => error.code,
  );

export async function openStore(store = new MemoryStore()) {
  await publishTestStore(store);
  const { backend } = await createEmulatorPhone().signIn(store.ownerId);
  return { store, callAsOwner: backend.callFunction };
}

export async function openStoreWithCashier({ plan = 'pro', ...fields } = {}) {
  const store = new MemoryStore({ plan });
  const product = store.addProduct();
  const cashierId = store.addMember('cashier', fields);
  return { ...(await openStore(store)), product, cashierId };
}

export const updateServerDocument = (store, path, fields) =>
  admin.firestore.doc(`stores/${store.storeId}/${path}`).update(fields);
