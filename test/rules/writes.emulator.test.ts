import { MAX_UPLOAD_BYTE_COUNT } from '@marchante/domain';
import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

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

const TOP_LEVEL_COLLECTIONS = [
  'storeOwners',
  'storeDeletions',
  'storefronts',
  'inviteCodes',
  'rateLimits',
];

const createUpload = (database, id, fields) =>
  setDoc(doc(database, STORE_PATH, 'uploads', id), { itemsJson: '[]', ...fields });

beforeAll(() => setUpRules('demo-rules-writes'));
afterAll(tearDownRules);

describe.each(CALLERS)('$name', ({ name, uploads }) => {
  test.each([
    [
      'creates',
      (database, path) =>
        setDoc(doc(database, STORE_PATH, path, 'new'), { memberId: name, authorId: name }),
    ],
    [
      'updates',
      (database, path) =>
        updateDoc(doc(database, STORE_PATH, path, 'existing'), { memberId: name }),
    ],
    ['deletes', (database, path) => deleteDoc(doc(database, STORE_PATH, path, 'existing'))],
  ])('%s nothing', async (_, write) => {
    const database = connectAs(name);
    expect(await filterAllowed(ALL_COLLECTIONS, (path) => write(database, path))).toEqual([]);
  });

  test(`${uploads ? 'creates' : 'cannot create'} an upload of its own`, async () => {
    expect(await isAllowed(createUpload(connectAs(name), `new-${name}`, { authorId: name }))).toBe(
      uploads,
    );
  });
});

test('an owner writes no top-level collection', async () => {
  const database = connectAs('owner');
  const createOwn = (name) => setDoc(doc(database, name, 'owner'), { storeId: 'store' });
  expect(await filterAllowed(TOP_LEVEL_COLLECTIONS, createOwn)).toEqual([]);
});

test.each([
  [
    'the owner cannot write the plan',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH, 'profile/current'), { plan: 'pro' }),
  ],
  [
    'the owner cannot write the store document',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH), { plan: 'pro' }),
  ],
  [
    'the owner cannot write a role',
    'owner',
    (database) => updateDoc(doc(database, STORE_PATH, 'members/cashier'), { role: 'owner' }),
  ],
  [
    'a cashier cannot write their own role',
    'cashier',
    (database) => updateDoc(doc(database, STORE_PATH, 'members/cashier'), { role: 'owner' }),
  ],
  [
    'an upload cannot name another author',
    'cashier',
    (database) => createUpload(database, 'forged', { authorId: 'owner' }),
  ],
  [
    'an upload cannot carry its own result',
    'cashier',
    (database) => createUpload(database, 'decided', { authorId: 'cashier', result: {} }),
  ],
  [
    'an upload cannot pass the byte limit',
    'cashier',
    (database) =>
      createUpload(database, 'large', {
        authorId: 'cashier',
        itemsJson: 'ñ'.repeat(MAX_UPLOAD_BYTE_COUNT / 2 + 1),
      }),
  ],
  [
    'an upload cannot be overwritten',
    'cashier',
    (database) => createUpload(database, 'by-cashier', { authorId: 'cashier' }),
  ],
  [
    'an upload cannot be deleted',
    'cashier',
    (database) => deleteDoc(doc(database, STORE_PATH, 'uploads/by-cashier')),
  ],
])('%s', async (_, caller, sendRequest) => {
  expect(await isAllowed(sendRequest(connectAs(caller)))).toBe(false);
});

test('an upload of exactly the byte limit is accepted', async () => {
  const fields = { authorId: 'cashier', itemsJson: 'x'.repeat(MAX_UPLOAD_BYTE_COUNT) };
  expect(await isAllowed(createUpload(connectAs('cashier'), 'full', fields))).toBe(true);
});
