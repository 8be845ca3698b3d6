import { randomUUID } from 'node:crypto';

import { DAY_MS, getBusinessDate } from '@marchante/domain';

import { MemoryServer } from '@test/MemoryServer';
import { addClosedShift, createOldStore, getPastOptions } from '@test/oldShop';
import { TestPhone } from '@test/TestPhone';

/** From 1 July to the end of 31 August. */
const TWO_MONTH_DAY_COUNT = 62;

let store, product, server, phone;

beforeEach(() => {
  store = createOldStore();
  product = store.addProduct({ name: 'Agua', costCents: 400 }, getPastOptions(200));
});

afterEach(() => phone.close());

/** A closed shift with a sale, and an expense, of `dayCount` days ago. */
function addTradingDay(dayCount) {
  const options = getPastOptions(dayCount);
  const businessDate = getBusinessDate({
    timestampMs: options.createdAtMs,
    timezone: 'America/Mexico_City',
  });
  const expense = { businessDate, amountCents: 5000, category: 'rent', note: '' };
  addClosedShift(store, product, options);
  store.applyItem('expense.create', randomUUID(), expense, options);
}

async function signIn() {
  server = new MemoryServer(store);
  phone = await new TestPhone(server).signIn();
}

async function restartOffline() {
  phone.setConnected(false);
  await phone.restart();
}

async function restartOnline() {
  phone.setConnected(true);
  await phone.restart();
}

const readTwoMonths = (collection) =>
  phone.workspace.readDocuments({
    collection,
    oldestMs: Date.now() - TWO_MONTH_DAY_COUNT * DAY_MS,
  });

describe.each(['salesSummaries', 'expenses', 'shifts'])('%s', (collection) => {
  test('of two whole months are read offline', async () => {
    addTradingDay(61);
    await signIn();

    await restartOffline();

    expect(await readTwoMonths(collection)).toHaveLength(1);
  });

  test('are pruned after 63 days', async () => {
    addTradingDay(65);

    await signIn();

    expect(phone.workspace.documents.getDocuments(collection)).toEqual([]);
  });
});

describe('a phone that format 1 left with 35 days of summaries', () => {
  beforeEach(async () => {
    addTradingDay(50);
    await signIn();
    await phone.close();
    const { values } = phone.storage;
    const keys = [...values.keys()].filter((key) => key.includes('/salesSummaries/'));
    const cursorKey = keys.find((key) => key.endsWith('/cursor'));
    for (const key of keys) values.delete(key);
    values.set(cursorKey, String(Date.now() - DAY_MS));
    values.set(cursorKey.replace('cursor', 'prunedBefore'), String(Date.now() - 35 * DAY_MS));
  });

  test('returns no partial result before its next download', async () => {
    await restartOffline();

    await expect(readTwoMonths('salesSummaries')).rejects.toMatchObject({ code: 'offline' });
  });

  test('reads two months offline after one download', async () => {
    await restartOnline();
    await restartOffline();

    expect(await readTwoMonths('salesSummaries')).toHaveLength(1);
  });

  test('downloads the older days only once', async () => {
    await restartOnline();
    const readChanges = jest.spyOn(server, 'getDocumentsUpdatedSince');

    await restartOnline();

    expect(readChanges.mock.results.flatMap(({ value }) => value)).not.toContainEqual(
      store.getDocuments('salesSummaries')[0],
    );
  });
});
