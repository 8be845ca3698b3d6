import { COLLECTION_NAMES, getReadScope, permissionSchema } from '@marchante/domain';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import {
  ALL_COLLECTIONS,
  CALLERS,
  connectAs,
  filterAllowed,
  isAllowed,
  setUpRules,
  STORE_PATH,
  tearDownRules,
} from './rulesFixture';

const listAll = (database, name) => getDocs(collection(database, STORE_PATH, name));

beforeAll(() => setUpRules('demo-rules-reads'));
afterAll(tearDownRules);

describe.each(CALLERS)('$name', ({ name, readsAll, readsOwn }) => {
  test('lists only the expected collections', async () => {
    const database = connectAs(name);
    expect(await filterAllowed(ALL_COLLECTIONS, (path) => listAll(database, path))).toEqual(
      [...readsAll].sort(),
    );
  });

  test("gets another member's document only in those collections", async () => {
    const database = connectAs(name);
    expect(
      await filterAllowed(ALL_COLLECTIONS, (path) =>
        getDoc(doc(database, STORE_PATH, path, 'existing')),
      ),
    ).toEqual([...readsAll].sort());
  });

  test('lists its own documents only in the expected collections', async () => {
    const database = connectAs(name);
    const listOwn = (path) =>
      getDocs(query(collection(database, STORE_PATH, path), where('memberId', '==', name)));
    expect(await filterAllowed(ALL_COLLECTIONS, listOwn)).toEqual(
      [...readsAll, ...readsOwn].sort(),
    );
  });
});

test('a cashier with every grantable permission lists no cost, expense or profit', async () => {
  const database = connectAs('trustedCashier');
  const names = ['costVersions', 'saleCosts', 'shiftCosts', 'salesSummaries', 'expenses'];
  const listOwn = (name) =>
    getDocs(
      query(collection(database, STORE_PATH, name), where('memberId', '==', 'trustedCashier')),
    );
  expect(await filterAllowed(names, listOwn)).toEqual([]);
});

test.each(permissionSchema.options)(
  'the rules agree with COLLECTIONS for %s',
  async (permission) => {
    const database = connectAs(permission);
    const expectedNames = COLLECTION_NAMES.filter(
      (name) => getReadScope(name, [permission]) === 'all',
    );
    expect(await filterAllowed(COLLECTION_NAMES, (name) => listAll(database, name))).toEqual(
      expectedNames.sort(),
    );
  },
);

test('an owner reads everything, also with a token that lacks a permission', async () => {
  const listReadable = (name) => {
    const database = connectAs(name);
    return filterAllowed(COLLECTION_NAMES, (path) => listAll(database, path));
  };

  expect(await listReadable('earlyOwner')).toEqual(await listReadable('owner'));
});

test.each([
  ['nobody lists the stores', 'owner', (database) => getDocs(collection(database, 'stores'))],
  [
    'nobody reads a top-level collection',
    'owner',
    (database) => getDoc(doc(database, 'storeOwners/owner')),
  ],
  [
    "another member's upload cannot be read",
    'clerk',
    (database) => getDoc(doc(database, STORE_PATH, 'uploads/by-cashier')),
  ],
])('%s', async (_, caller, sendRequest) => {
  expect(await isAllowed(sendRequest(connectAs(caller)))).toBe(false);
});

test.each([
  ['an author reads their upload', 'cashier', 'uploads/by-cashier'],
  ['a deactivated member reads their member document', 'deactivated', 'members/deactivated'],
  ['a stale token reads its member document', 'staleToken', 'members/staleToken'],
])('%s', async (_, caller, path) => {
  expect(await isAllowed(getDoc(doc(connectAs(caller), STORE_PATH, path)))).toBe(true);
});
