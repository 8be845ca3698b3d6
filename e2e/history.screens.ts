import { expect, test, type Page } from '@playwright/test';

import {
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { addSupplier, buildPurchaseLine } from '../dev/memory/inventoryFixtures';
import { addReceipt, addStampedInvoice, createOldStore, getPastOptions } from '../test/oldShop';

/** Two recent closes and invoices, and three of each that only the server keeps, as it does every order. */
async function openOldStore(page: Page) {
  const store = createOldStore();
  const product = store.addProduct({ priceCents: 58_000, costCents: 41_000, taxRate: 'iva16' });
  const supplierId = addSupplier(store);
  const lines = [buildPurchaseLine(store, { product, quantityMilli: 6000 })];
  [90, 75, 70, 2, 1].forEach((dayCount, index) =>
    addStampedInvoice(store, { product, folio: index + 1 }, getPastOptions(dayCount)),
  );
  for (const dayCount of [90, 75, 60])
    addReceipt(store, { supplierId, lines }, getPastOptions(dayCount));
  await openStore(page, store);
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.endsWith('/invoices/prunedBefore')),
  );
}

test('closes older than the phone keeps', async ({ page }) => {
  await openOldStore(page);
  await openTab(page, 'Caja');
  await press(page, 'Cortes anteriores');
  await expect(getButton(page, 'Ver anteriores')).toBeVisible();
  await captureScreen(page, 'history-closes');

  await setConnected(page, false);
  await press(page, 'Ver anteriores');
  await expect(getText(page, 'Falta lo más antiguo')).toBeVisible();
  await captureScreen(page, 'history-closes-offline');

  await setConnected(page, true);
  await expect(page.getByRole('button', { name: /\$580\.00/ })).toHaveCount(5);
  await press(page, /\$580\.00/);
  await expect(getText(page, '$170.00')).toBeVisible();
  await captureScreen(page, 'history-old-close');
});

test('orders and invoices older than the phone keeps', async ({ page }) => {
  await openOldStore(page);
  await openMenuEntry(page, 'Compras');
  await expect(getText(page, 'Nada en las últimas semanas')).toBeVisible();
  await captureScreen(page, 'history-orders-none-recent');
  await press(page, 'Ver anteriores');
  await expect(getText(page, 'Distribuidora del Valle')).toBeVisible();

  await press(page, 'Atrás');
  await openMenuEntry(page, 'Facturas');
  await fillField(page, 'Buscar nombre, RFC o folio', 'F-1');
  await captureScreen(page, 'history-invoice-search');
  await press(page, 'Buscar en las anteriores');
  await expect(getText(page, /F-1\b/)).toBeVisible();
});

test('the export of closes without a connection', async ({ page }) => {
  await openOldStore(page);
  await setConnected(page, false);
  await openMenuEntry(page, 'Exportar datos');
  await page.getByRole('radio', { name: 'Cortes de caja' }).click();
  await expect(getButton(page, 'Compartir archivo')).toBeDisabled();
  await captureScreen(page, 'history-export-offline');
});
