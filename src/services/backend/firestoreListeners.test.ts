import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  getFirestore,
  onSnapshot,
  query,
  queryEqual,
  Timestamp,
  where,
} from 'firebase/firestore';

import { createFirestoreListeners } from './firestoreListeners';

// The queries are the SDK's own. Each test emits the snapshots, which a server cannot be made to time.
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  onSnapshot: jest.fn(),
}));

const SINCE_MS = 1000;

const app = initializeApp({ projectId: 'demo-listeners' });
const firestore = getFirestore(app);
const listeners = createFirestoreListeners({ firestore }, 'stores/store');
const unsubscribe = jest.fn();
const observer = { onNext: jest.fn(), onError: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  onSnapshot.mockReturnValue(unsubscribe);
});
afterAll(() => deleteApp(app));

function getListenCall() {
  const [target, options, sdkObserver] = onSnapshot.mock.lastCall;
  return { target, options, sdkObserver };
}

function buildSnapshot(collectionName, fields, updatedAtMs = SINCE_MS) {
  const data = { ...fields, updatedAt: Timestamp.fromMillis(updatedAtMs) };
  return {
    id: fields.id,
    ref: { parent: { id: collectionName } },
    exists: () => true,
    data: () => data,
    get: (field) => data[field],
  };
}

const listenToProducts = (filters = []) =>
  listeners.listenToChanges({ collection: 'products', filters, sinceMs: SINCE_MS }, observer);
const listenToMember = () => listeners.listenToDocument('members', 'cashier', observer);

describe('listenToChanges', () => {
  const buildChange = (id, { type = 'added', updatedAtMs } = {}) => ({
    type,
    doc: buildSnapshot('products', { id }, updatedAtMs),
  });
  const emitChanges = (changes, { fromCache = false } = {}) =>
    getListenCall().sdkObserver.next({ docChanges: () => changes, metadata: { fromCache } });
  const getDeliveredIds = () =>
    observer.onNext.mock.calls.map(([batch]) => batch.documents.map(({ id }) => id));

  beforeEach(() => listenToProducts());

  test('selects the filtered documents that were written since sinceMs', () => {
    listenToProducts([['memberId', '==', 'cashier']]);

    const expectedQuery = query(
      collection(firestore, 'stores/store/products'),
      where('memberId', '==', 'cashier'),
      where('updatedAt', '>=', Timestamp.fromMillis(SINCE_MS)),
    );
    expect(queryEqual(getListenCall().target, expectedQuery)).toBe(true);
  });

  test('delivers each change once', () => {
    emitChanges([buildChange('first'), buildChange('second')]);
    emitChanges([buildChange('first', { type: 'modified' })]);

    expect(getDeliveredIds()).toEqual([['first', 'second'], ['first']]);
  });

  test('reports the latest write time of a batch', () => {
    emitChanges([
      buildChange('late', { updatedAtMs: 9000 }),
      buildChange('early', { updatedAtMs: 2000 }),
    ]);

    expect(observer.onNext.mock.lastCall[0].lastUpdatedAtMs).toBe(9000);
  });

  test('buffers a partial snapshot, which would move the cursor past missing documents', () => {
    emitChanges([buildChange('first')], { fromCache: true });

    expect(observer.onNext).not.toHaveBeenCalled();
  });

  test('delivers the buffered changes when only the metadata changes', () => {
    emitChanges([buildChange('first')], { fromCache: true });
    emitChanges([buildChange('second')], { fromCache: true });

    emitChanges([]);

    expect(getDeliveredIds()).toEqual([['first', 'second']]);
  });

  test('delivers nothing for a snapshot without changes', () => {
    emitChanges([]);

    expect(observer.onNext).not.toHaveBeenCalled();
  });

  test('ignores a document that leaves the query', () => {
    emitChanges([buildChange('first', { type: 'removed' }), buildChange('second')]);

    expect(getDeliveredIds()).toEqual([['second']]);
  });
});

describe('listenToDocument', () => {
  const member = { id: 'cashier', role: 'cashier', permissions: ['sell', 'unknownPermission'] };
  const emitSnapshot = (snapshot, { fromCache = false } = {}) =>
    getListenCall().sdkObserver.next({ ...snapshot, metadata: { fromCache } });

  beforeEach(() => listenToMember());

  test("listens to the store's document", () => {
    expect(getListenCall().target.path).toBe('stores/store/members/cashier');
  });

  test('delivers the document in the current format', () => {
    emitSnapshot(buildSnapshot('members', member));

    const [document] = observer.onNext.mock.lastCall;
    expect(document).toMatchObject({ id: 'cashier', permissions: ['sell'] });
    expect(document).not.toHaveProperty('updatedAt');
  });

  test('delivers undefined for a deleted document', () => {
    emitSnapshot({ exists: () => false });

    expect(observer.onNext.mock.calls).toEqual([[undefined]]);
  });

  test('does not report a document as deleted while offline', () => {
    emitSnapshot({ exists: () => false }, { fromCache: true });

    expect(observer.onNext).not.toHaveBeenCalled();
  });
});

describe.each([
  ['listenToChanges', () => listenToProducts()],
  ['listenToDocument', listenToMember],
])('%s', (_, startListening) => {
  test('asks for metadata changes', () => {
    startListening();

    expect(getListenCall().options).toEqual({ includeMetadataChanges: true });
  });

  test('reports a refusal as an AppError', () => {
    startListening();

    getListenCall().sdkObserver.error({ code: 'permission-denied' });

    expect(observer.onError.mock.lastCall[0].code).toBe('permission_denied');
  });

  test("ends the SDK's listener when it is stopped", () => {
    const stopListening = startListening();

    stopListening();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });
});
