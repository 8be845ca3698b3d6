import { expect, test } from '@playwright/test';

import { MemoryStore } from '@dev/memory/MemoryStore';

import {
  admin,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  ports,
  press,
  scanBarcode,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { sellProduct } from './support/checkout';
import { createCounterStore } from '../test/counterStore';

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
  await openMenuEntry(page, 'Inventario');
  await captureScreen(page, 'sync-badge');
  await press(page, /^Sin señal/);
  await captureScreen(page, 'sync-offline');

  await admin.firestore.recursiveDelete(
    admin.firestore.collection(`stores/${store.storeId}/phones`),
  );
  await setConnected(page, true);
  await expect(getButton(page, 'Descartar')).toBeVisible();
  await expect(page.locator('#notification-preview')).toBeHidden();
  await captureScreen(page, 'sync-rejected');
  await press(page, 'Descartar');
  await captureScreen(page, 'sync-discard');

  await press(page, 'Cancelar');
  await press(page, 'Registrar y reintentar');
  await expect(getText(page, 'Todo está al día')).toBeVisible();
});

test('incomplete download', async ({ page }) => {
  await openStore(page, createCounterStore());
  await page.route(
    (url) => url.port === String(ports.firestore),
    (route) => route.abort(),
  );
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.endsWith('/cursor')) localStorage.removeItem(key);
  });
  await page.reload();

  await scanBarcode(page, '7501000111206');
  await getText(page, /^Faltan datos por descargar/).waitFor();
  await captureScreen(page, 'sync-incomplete-new-product');
  await press(page, 'Cerrar');
  await openMenuEntry(page, 'Pendientes por subir');
  await captureScreen(page, 'sync-incomplete');
});
