import { firestore, muteFailureLogs } from '@test/inProcessFunctions';
import { waitUntil } from '@test/waitUntil';

import { CHECK_PAGE_SIZE, checkEachDocument } from './checkEachDocument';

const DOCUMENT_COUNT = 2 * CHECK_PAGE_SIZE + 1;
const PATHS = Array.from({ length: DOCUMENT_COUNT }, (_, index) => `s${index % 3}/${index}`).sort();

const getReference = ({ storeId, id }) => firestore.doc(`stores/${storeId}/tasks/${id}`);
const dueQuery = firestore.collectionGroup('tasks').where('dueAtMs', '<=', 1);

/** Resolves with the paths whose check succeeded. */
async function runChecks(check, query = dueQuery) {
  const checkedPaths = [];
  await checkEachDocument(query, async (location) => {
    await check(location, checkedPaths);
    checkedPaths.push(`${location.storeId}/${location.id}`);
  });
  return checkedPaths.sort();
}

beforeEach(async () => {
  const batch = firestore.batch();
  for (const [storeId, id] of PATHS.map((path) => path.split('/')))
    batch.set(getReference({ storeId, id }), { dueAtMs: 1 });
  await batch.commit();
});

test.each([
  ['a range', dueQuery],
  ['an `in` filter', firestore.collectionGroup('tasks').where('dueAtMs', 'in', [0, 1])],
])('checks each result of %s once, across pages', async (_, query) => {
  expect(await runChecks(async () => {}, query)).toEqual(PATHS);
});

test('skips nothing when the checks remove their documents from the query', async () => {
  expect(await runChecks((location) => getReference(location).update({ dueAtMs: 2 }))).toEqual(
    PATHS,
  );
});

test("continues after one store's checks fail", async () => {
  muteFailureLogs();

  const checkedPaths = await runChecks(async ({ storeId }) => {
    if (storeId === 's0') throw new Error('The provider is down');
  });

  expect(checkedPaths).toEqual(PATHS.filter((path) => !path.startsWith('s0/')));
});

test('finishes the other checks while the first one stalls', async () => {
  const checkedPaths = await runChecks(async ({ id }, finishedPaths) => {
    if (id === '0') await waitUntil(() => finishedPaths.length === DOCUMENT_COUNT - 1);
  });

  expect(checkedPaths).toEqual(PATHS);
});
