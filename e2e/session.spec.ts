import { expect, test } from '@playwright/test';

import { admin, getButton, openStore, openTab, ports, press, pressKeys } from './support/app';
import { MemoryStore } from '../dev/memory/MemoryStore';

test('a shift opened while Auth responds with 503 since launch uploads once it recovers', async ({
  page,
}) => {
  const store = new MemoryStore();
  await openStore(page, store);
  const isAuthUrl = (url: URL) => url.port === String(ports.auth);
  await page.route(isAuthUrl, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { error: { code: 503, message: 'The service is currently unavailable.' } },
    }),
  );
  await page.reload();
  await openTab(page, 'Caja');
  await press(page, 'Abrir caja');
  await pressKeys(page, '500');
  await press(page, 'Abrir caja');
  await expect(getButton(page, 'Hacer corte')).toBeVisible();
  const countShifts = async () =>
    (await admin.firestore.collection(`stores/${store.storeId}/shifts`).get()).size;
  expect(await countShifts()).toBe(0);

  await page.unroute(isAuthUrl);

  await expect.poll(countShifts, { timeout: 60_000 }).toBe(1);
});
