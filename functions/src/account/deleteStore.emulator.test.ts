import { MemoryStore } from '@dev/memory/MemoryStore';
import { MINUTE_MS } from '@marchante/domain';
import {
  auth,
  callAsOwner,
  firestore,
  functions,
  publishTestStore,
  readServerDocument,
} from '@test/inProcessFunctions';

let store;

beforeEach(async () => {
  store = new MemoryStore();
  store.addProduct();
  await publishTestStore(store);
});

const deleteStore = (signInAgeMs = 0) =>
  callAsOwner(
    store,
    'deleteStore',
    { storeId: store.storeId },
    { signedInAtMs: Date.now() - signInAgeMs },
  );
const readDeletion = () => firestore.doc(`storeDeletions/${store.storeId}`).get();

describe('deleteStore', () => {
  test('accepts a sign-in of four minutes ago', async () => {
    await deleteStore(4 * MINUTE_MS);

    expect((await readDeletion()).exists).toBe(true);
  });

  test('refuses a sign-in of six minutes ago and changes nothing', async () => {
    await expect(deleteStore(6 * MINUTE_MS)).rejects.toMatchObject({
      details: { code: 'recent_sign_in_required' },
    });
    expect((await readDeletion()).exists).toBe(false);
    expect((await readServerDocument(store, 'members', store.ownerId)).active).toBe(true);
  });
});

describe('purgeStore', () => {
  const failUserDeletion = () =>
    jest.spyOn(auth, 'deleteUsers').mockResolvedValueOnce({ failureCount: 1, errors: [] });
  const failDocumentDeletion = () => {
    const recursiveDelete = firestore.recursiveDelete.bind(firestore);
    return jest
      .spyOn(firestore, 'recursiveDelete')
      .mockImplementation((reference) =>
        reference.path === `stores/${store.storeId}`
          ? Promise.reject(new Error('Firestore is unavailable'))
          : recursiveDelete(reference),
      );
  };

  test.each([
    ['the users', failUserDeletion],
    ['the documents', failDocumentDeletion],
  ])('finishes on the delivery that follows a failure to delete %s', async (_, causeFailure) => {
    await deleteStore();
    const event = { params: { storeId: store.storeId }, data: await readDeletion() };
    const failure = causeFailure();
    await expect(functions.purgeStore.run(event)).rejects.toThrow();
    failure.mockRestore();

    await functions.purgeStore.run(event);

    expect(await firestore.doc(`stores/${store.storeId}`).listCollections()).toEqual([]);
    expect((await auth.getUsers([{ uid: store.ownerId }])).users).toEqual([]);
    expect((await readDeletion()).exists).toBe(false);
  });
});
