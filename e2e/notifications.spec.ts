import { expect, test, type Page } from '@playwright/test';

import { admin, openMenuEntry, openStore, openTab, press } from './support/app';
import { sellProduct } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';

async function setNotifications(page: Page, isOn: boolean) {
  await openMenuEntry(page, 'Ajustes');
  await page.getByRole('switch', { name: 'Notificaciones' }).setChecked(isOn);
  await press(page, 'Atrás');
  await openTab(page, 'Vender');
}

test('low stock notifies only while the switch is on', { tag: '@check-11' }, async ({ page }) => {
  const store = new MemoryStore();
  for (const name of ['Leche', 'Azúcar'])
    store.addProduct({ name, stockMilli: 4000, lowStockMilli: 3000 });
  const serverNotifications = admin.firestore.collection(`stores/${store.storeId}/notifications`);
  await openStore(page, store);

  await setNotifications(page, false);
  await sellProduct(page, 'Leche', { openingCash: '0' });
  await expect.poll(async () => (await serverNotifications.get()).size).toBe(1);

  await setNotifications(page, true);
  await sellProduct(page, 'Azúcar');
  await expect
    .poll(() => page.evaluate(() => window.shownNotifications))
    .toEqual(['Por agotarse: Azúcar']);
});
