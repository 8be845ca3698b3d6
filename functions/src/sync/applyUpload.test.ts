import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { calculateExpectedCash, MINUTE_MS } from '@marchante/domain';
import { MemoryServer } from '@test/MemoryServer';

import { applyUpload } from './applyUpload';

let store, server, shiftId, items;

/** A database that fails each transaction for which `isFailing(writes)` is true. */
function createFailingDatabase(isFailing) {
  return {
    runTransaction: (run) =>
      server.runTransaction((transaction) =>
        run({
          ...transaction,
          write(outcomeId, outcome, writes) {
            if (isFailing(writes)) throw new Error('The commit failed');
            transaction.write(outcomeId, outcome, writes);
          },
        }),
      ),
  };
}

const writesSecondSale = (writes) =>
  writes.some(
    ({ collection, document }) => collection === 'sales' && document.id === items[1].entityId,
  );

/** Uploads `items` once at each of `offsetsMs` from now, and returns the last result. */
async function uploadAt(offsetsMs, database = createFailingDatabase(writesSecondSale)) {
  const startMs = Date.now();
  const upload = { authorId: store.ownerId, itemsJson: JSON.stringify(items) };
  let result;
  for (const offsetMs of offsetsMs)
    result = await applyUpload(database, upload, startMs + offsetMs);
  return result;
}

const getRejections = ({ outcomes }) => outcomes.map((outcome) => outcome.rejection);
const FIVE_TIMES_IN_TWO_MINUTES = [0, 1, 2, 3, 2 * MINUTE_MS];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  store = new MemoryStore();
  server = new MemoryServer(store);
  shiftId = store.openShift();
  const payload = buildSalePayload({ shiftId, lines: [{ product: store.addProduct() }] });
  items = [1, 2, 3].map(() => store.buildItem('sale.create', randomUUID(), payload));
});

afterEach(() => jest.restoreAllMocks());

describe('when the second of three sales fails', () => {
  test('the result stops at it', async () => {
    expect(await uploadAt([0])).toMatchObject({
      outcomes: [{ itemId: items[0].id, rejection: null }],
      failedItemId: items[1].id,
    });
  });

  test('it is applied once it stops failing', async () => {
    await uploadAt([0]);

    expect(getRejections(await uploadAt([0], server))).toEqual([null, null, null]);
  });

  test.each([
    ['five failures within two minutes', [0, 1, 2, 3, 2 * MINUTE_MS - 1]],
    ['four failures over ten minutes', [0, 1, 2, 10 * MINUTE_MS]],
  ])('%s do not reject it', async (_name, offsetsMs) => {
    expect((await uploadAt(offsetsMs)).failedItemId).toBe(items[1].id);
  });

  test('five failures over two minutes reject it, and the third sale is applied', async () => {
    expect(getRejections(await uploadAt(FIVE_TIMES_IN_TWO_MINUTES))).toEqual([
      null,
      'item_failed',
      null,
    ]);
  });

  test('its rejection is recorded for the owner', async () => {
    await uploadAt(FIVE_TIMES_IN_TWO_MINUTES);

    expect(store.getDocuments('rejectedItems')).toMatchObject([
      { id: items[1].id, rejection: 'item_failed' },
    ]);
  });

  test('its cash stays in the drawer', async () => {
    await uploadAt(FIVE_TIMES_IN_TWO_MINUTES);

    expect(calculateExpectedCash(store.getDocument('shifts', shiftId))).toBe(3000);
  });
});

test('a sale is rejected even when its cash cannot be stored', async () => {
  const database = createFailingDatabase((writes) =>
    writes.some(({ collection }) => collection === 'shifts'),
  );

  expect(getRejections(await uploadAt(FIVE_TIMES_IN_TWO_MINUTES, database))).toEqual([
    'item_failed',
  ]);
});

test('an outage counts no failure', async () => {
  const unavailableDatabase = { runTransaction: () => Promise.reject(new Error('Unavailable')) };

  await expect(uploadAt([0], unavailableDatabase)).rejects.toThrow('Unavailable');
  expect(server.itemFailures.size).toBe(0);
});

test.each([1, 2])(
  'a sale in format %d without lines is recorded as invalid',
  async (schemaVersion) => {
    items[1] = { ...items[1], schemaVersion, payload: { ...items[1].payload, lines: undefined } };

    expect(getRejections(await uploadAt([0], server))).toEqual([null, 'invalid_item', null]);
    expect(store.getDocument('rejectedItems', items[1].id).rejection).toBe('invalid_item');
  },
);
