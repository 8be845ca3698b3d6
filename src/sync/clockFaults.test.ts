import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@marchante/domain';

import { buildCountPayload } from '@dev/memory/inventoryFixtures';
import { getSyncStatus } from '@test/phoneActions';
import {
  getServerStock,
  openOfflinePhone,
  openPhone,
  product,
  reconnect,
  sellPieces,
  server,
  store,
} from '@test/syncFixture';

const YEAR_MS = 365 * DAY_MS;

let nowMs;

beforeEach(() => {
  nowMs = Date.now();
  server.getTimeMs = () => nowMs;
});

const getSaleTimeMs = (saleId) => store.getDocument('sales', saleId).createdAtMs;

function countPieces(phone, pieceCount) {
  const { createdAtMs: countedAtMs } = phone.workspace.clock.createTimestamp();
  const payload = buildCountPayload({ product, quantityMilli: pieceCount * 1000, countedAtMs });
  return phone.workspace.submit('count.create', randomUUID(), payload);
}

describe('a wrong clock', () => {
  test.each([-400, 400])(
    'a phone clock that is %i days off still dates sales by the server',
    async (dayCount) => {
      const phone = await openPhone();
      phone.clockOffsetMs = dayCount * DAY_MS;
      await phone.sync();
      const saleId = await sellPieces(phone);

      expect(
        Math.abs(phone.workspace.documents.getDocument('sales', saleId).createdAtMs - Date.now()),
      ).toBeLessThan(DAY_MS / 24);
      expect(getSyncStatus(phone).clockStatus).toBe('corrected');
    },
  );

  test.each([-400, 400])(
    'a clock that jumps %i days while offline uploads a sale dated today',
    async (dayCount) => {
      const phone = await openOfflinePhone();
      phone.clockOffsetMs = dayCount * DAY_MS;
      await phone.restart();
      const saleId = await sellPieces(phone);
      await reconnect(phone);

      expect(Math.abs(store.getDocument('sales', saleId).createdAtMs - Date.now())).toBeLessThan(
        DAY_MS / 24,
      );
    },
  );

  test('a clock that jumps ahead while offline keeps a sale after the count before it', async () => {
    const phone = await openOfflinePhone();
    phone.clockOffsetMs = 400 * DAY_MS;
    const countedAtMs = phone.workspace.clock.getTimeMs();
    await phone.workspace.submit(
      'count.create',
      randomUUID(),
      buildCountPayload({ product, quantityMilli: 10_000, countedAtMs }),
    );
    await sellPieces(phone, 2);
    await reconnect(phone);

    expect(getServerStock()).toBe(8000);
  });

  test('a clock that jumps ahead while offline deletes no history', async () => {
    const phone = await openPhone();
    const saleId = await sellPieces(phone);
    await phone.sync();
    phone.setConnected(false);
    phone.clockOffsetMs = 400 * DAY_MS;
    await phone.restart();

    expect(phone.workspace.documents.getDocument('sales', saleId)).toBeDefined();
  });
});

describe('a date set seven years back for a minute', () => {
  let phone;

  beforeEach(async () => {
    phone = await openOfflinePhone();
    phone.clockOffsetMs = -7 * YEAR_MS;
    await sellPieces(phone);
    nowMs += MINUTE_MS;
    phone.clockOffsetMs = 0;
  });

  test('leaves the later sales on their true days', async () => {
    const sales = [];
    for (let dayIndex = 0; dayIndex < 3; dayIndex++) {
      nowMs += DAY_MS;
      sales.push({ saleId: await sellPieces(phone), soldAtMs: nowMs });
    }
    await reconnect(phone);

    expect(sales.map(({ saleId }) => getSaleTimeMs(saleId))).toEqual(
      sales.map(({ soldAtMs }) => soldAtMs),
    );
  });

  test("does not deduct its sales again from another phone's later count", async () => {
    await sellPieces(phone, 5);
    nowMs += DAY_MS;
    const otherPhone = await openPhone();
    await countPieces(otherPhone, 40);
    await otherPhone.sync();
    nowMs += DAY_MS;
    await reconnect(phone);

    expect(getServerStock()).toBe(40_000);
  });
});

describe.each([
  ['seven years', 7 * YEAR_MS],
  ['one day', DAY_MS],
])('a restart with the date %s back, after three days offline', (_name, jumpMs) => {
  let phone;

  beforeEach(async () => {
    phone = await openOfflinePhone();
    nowMs += 3 * DAY_MS;
    await countPieces(phone, 99);
    phone.clockOffsetMs = -jumpMs;
    await phone.restart();
  });

  test('keeps a sale after the count before it', async () => {
    await sellPieces(phone, 20);
    await reconnect(phone);

    expect(getServerStock()).toBe(79_000);
  });

  test('tells the user', () => {
    expect(getSyncStatus(phone).clockStatus).toBe('estimated');
  });

  test('counts the days that pass while the app is closed', async () => {
    await sellPieces(phone);
    await phone.close();
    nowMs += DAY_MS / 2;
    await phone.restart();
    const saleId = await sellPieces(phone);
    await reconnect(phone);

    expect(nowMs - getSaleTimeMs(saleId)).toBeLessThan(MINUTE_MS);
  });
});

describe('a date three days ahead', () => {
  let phone;

  beforeEach(async () => {
    phone = await openOfflinePhone();
    phone.clockOffsetMs = 3 * DAY_MS;
  });

  test('is corrected by the server, which flags the item', async () => {
    await countPieces(phone, 10);
    await reconnect(phone);

    expect([store.getDocuments('countSessions')[0].createdAtMs, store.getFlagReasons()]).toEqual([
      nowMs,
      ['time_corrected'],
    ]);
  });

  test('keeps a sale after its count, when the time is corrected before the count uploads', async () => {
    await countPieces(phone, 10);
    phone.workspace.clock.setServerTime(nowMs);
    await sellPieces(phone, 2);
    nowMs += MINUTE_MS;
    await reconnect(phone);

    expect(getServerStock()).toBe(8000);
  });
});

test('a phone that was off for a year dates its offline sales by its own clock', async () => {
  const phone = await openOfflinePhone();
  await phone.close();
  nowMs += YEAR_MS;
  await phone.restart();
  const saleId = await sellPieces(phone);
  const soldAtMs = nowMs;
  nowMs += DAY_MS;
  await reconnect(phone);

  expect(getSaleTimeMs(saleId)).toBe(soldAtMs);
});

test('a date that was two days behind at the last sync, and is corrected offline, is trusted', async () => {
  const phone = await openPhone();
  phone.clockOffsetMs = -2 * DAY_MS;
  await phone.sync();
  phone.setConnected(false);
  phone.clockOffsetMs = 0;

  expect(phone.workspace.clock.getTimeMs()).toBe(nowMs);
});
