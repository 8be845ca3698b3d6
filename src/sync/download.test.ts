import { DAY_MS, MINUTE_MS } from '@marchante/domain';

import { getSyncStatus } from '@test/phoneActions';
import {
  findStorageKey,
  getServerStock,
  openOfflinePhone,
  openPhone,
  reconnect,
  sellPieces,
  server,
  store,
} from '@test/syncFixture';

let nowMs;

beforeEach(() => {
  nowMs = Date.now();
  server.getTimeMs = () => nowMs;
});

describe('a first download on a connection that drops every three requests', () => {
  const PRODUCT_COUNT = 400;
  let phone;

  /** Connects until the fourth request, and restarts the app afterwards. */
  async function connectBriefly() {
    let requestCount = 0;
    phone.beforeRequest = () => ++requestCount > 3 && phone.setConnected(false);
    await reconnect(phone);
    await phone.restart();
  }

  beforeEach(async () => {
    phone = await openOfflinePhone();
    // One import writes them all within the cursor's overlap.
    for (let index = 1; index < PRODUCT_COUNT; index++) store.addProduct({ stockMilli: 1000 });
    server.pageSize = 20;
    await phone.close();
    await phone.storage.multiRemove(
      (await phone.storage.getAllKeys()).filter((key) => key.includes('/cache/')),
    );
    await phone.restart();
    phone.readCount = 0;
  });

  test('ends, reading each document once', async () => {
    for (let count = 0; count < 100 && !getSyncStatus(phone).hasDownloaded; count++)
      await connectBriefly();

    expect(phone.workspace.documents.getDocuments('products')).toHaveLength(PRODUCT_COUNT);
    expect(getSyncStatus(phone).hasDownloaded).toBe(true);
    // Each product has a stock document and a movement. The rest is each query's minimum.
    expect(phone.readCount).toBeLessThan(3 * PRODUCT_COUNT + 200);
  });

  test('is not reported as complete halfway', async () => {
    for (let count = 0; count < 10; count++) await connectBriefly();

    expect(getSyncStatus(phone).hasDownloaded).toBe(false);
  });
});

describe('a connection that keeps dropping', () => {
  let phone;

  async function flapConnection() {
    nowMs += MINUTE_MS;
    phone.setConnected(false);
    phone.setConnected(true);
    await new Promise((resolve) => setTimeout(resolve));
  }

  beforeEach(async () => {
    phone = await openPhone();
    for (let count = 0; count < 8; count++) await flapConnection();
  });

  test('stops starting a download at each return', async () => {
    phone.readCount = 0;
    await flapConnection();

    expect(phone.readCount).toBe(0);
  });

  test('still uploads at once', async () => {
    await sellPieces(phone);
    await flapConnection();

    expect(getServerStock()).toBe(47_000);
  });

  test('downloads when the user asks', async () => {
    const { id } = store.addProduct();
    await phone.sync();

    expect(phone.workspace.documents.getDocument('products', id)).toBeDefined();
  });

  test('downloads again within twenty minutes', async () => {
    const { id } = store.addProduct();
    for (let count = 0; count < 20; count++) await flapConnection();

    expect(phone.workspace.documents.getDocument('products', id)).toBeDefined();
  });
});

test('history older than 35 days is pruned', async () => {
  const phone = await openPhone();
  await sellPieces(phone);
  await phone.sync();
  server.getTimeMs = () => Date.now() + 40 * DAY_MS;
  await phone.restart();
  await phone.restart();

  expect(findStorageKey(phone, /sales\/day/)).toBeUndefined();
});
