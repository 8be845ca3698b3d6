import { expect, test } from '@playwright/test';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  admin,
  getButton,
  openMenuEntry,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { sellProduct } from './support/checkout';

test('pending uploads', async ({ page }) => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Leche entera 1 L', priceCents: 2850, stockMilli: 24_000 });
  store.addProduct({ name: 'Pan de caja grande', priceCents: 5200, stockMilli: 10_000 });
  await openStore(page, store);
  await openMenuEntry(page, 'Pendientes por subir');
  await captureScreen(page, 'sync-empty');
  await press(page, 'Atrás');

  await openTab(page, 'Vender');
  await setConnected(page, false);
  await sellProduct(page, 'Leche entera 1 L', { openingCash: '500' });
  await sellProduct(page, 'Pan de caja grande');
  await press(page, /^Sin señal/);
  await captureScreen(page, 'sync-offline');

  await admin.firestore.recursiveDelete(
    admin.firestore.collection(`stores/${store.storeId}/phones`),
  );
  await setConnected(page, true);
  await expect(getButton(page, 'Descartar')).toBeVisible();
  await captureScreen(page, 'sync-rejected');
  await press(page, 'Descartar');
  await captureScreen(page, 'sync-discard');
});
