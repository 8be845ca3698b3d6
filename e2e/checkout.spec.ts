import { expect, test } from '@playwright/test';

import {
  getButton,
  getText,
  openMenuEntry,
  openSecondPhone,
  openStore,
  press,
  pressKeys,
  scanBarcode,
  setConnected,
  signIn,
} from './support/app';
import {
  addProduct,
  addWeighedProduct,
  openPayment,
  selectPaymentMethod,
  sellProduct,
} from './support/checkout';
import { BARCODES, createCounterStore } from '../test/counterStore';

test('0.750 kg at 30.00 totals 22.50', { tag: '@check-2' }, async ({ page }) => {
  await openStore(page, createCounterStore());

  await addWeighedProduct(page, 'Jitomate', '0.750');

  await expect(getButton(page, 'Editar Jitomate').locator('..')).toContainText('0.750 kg$22.50');
  await expect(getButton(page, 'Cobrar $22.50')).toBeVisible();
});

test('an offline sale reaches a second phone', { tag: '@check-3' }, async ({ page, browser }) => {
  const store = createCounterStore();
  await openStore(page, store);
  await setConnected(page, false);

  await sellProduct(page, 'Refresco 600 ml', { openingCash: '500' });
  await press(page, /^Sin señal · 1 /);
  await expect(getText(page, 'Venta A-0001')).toBeVisible();

  await setConnected(page, true);
  await expect(getText(page, 'Todo está al día')).toBeVisible({ timeout: 60_000 });

  const secondPage = await openSecondPhone(browser);
  await signIn(secondPage, store.ownerId);
  await openMenuEntry(secondPage, 'Historial de ventas');
  await expect(getButton(secondPage, /A-0001.*\$19\.00/)).toBeVisible();
});

test('200 on credit is blocked at 900 of 1,000', { tag: '@check-7' }, async ({ page }) => {
  await openStore(page, createCounterStore());
  await addProduct(page, 'Despensa armada');
  await pressKeys(page, '200');
  await press(page, 'Listo');
  await press(page, 'Cliente');
  await press(page, /Fonda del Mercado/);

  await openPayment(page, '0');
  await selectPaymentMethod(page, 'Fiado');

  await expect(getText(page, 'Solo tiene $100.00 disponibles.')).toBeVisible();
  await expect(getButton(page, 'Terminar venta')).toBeDisabled();
});

test.describe('a scan at 30 ms a key', () => {
  let errors;
  const waitForScannerFocus = (page) =>
    page.locator('[aria-label="Lector de códigos"]:focus').waitFor();

  /** From here the page's time advances only by `runFor`, so machine load cannot change a key's interval. */
  async function pauseClock(page) {
    // `pauseAt` refuses a time that has passed when the call arrives.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  }

  async function typeKeys(page, text, intervalMs = 30) {
    for (const key of text) {
      await page.keyboard.type(key);
      await page.clock.runFor(intervalMs);
    }
  }

  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await openStore(page, createCounterStore());
  });

  test.afterEach(() => expect(errors).toEqual([]));

  test('is distinguished from the text typed before it', async ({ page }) => {
    const searchField = page.getByLabel('Buscar o escanear');
    await searchField.focus();
    await pauseClock(page);
    await typeKeys(page, 'agua 600', 150);
    await page.clock.runFor(1000);
    await typeKeys(page, BARCODES.soda);
    await page.keyboard.press('Enter');
    await page.clock.resume();

    await expect(getButton(page, 'Cobrar $19.00')).toBeVisible();
    await expect(searchField).toHaveValue('');
    await waitForScannerFocus(page);
  });

  test('ends on Tab', async ({ page }) => {
    await scanBarcode(page, BARCODES.soda);
    await expect(getButton(page, 'Cobrar $19.00')).toBeVisible();
    await waitForScannerFocus(page);
    await pauseClock(page);
    await typeKeys(page, BARCODES.milk);
    await page.keyboard.press('Tab');
    await page.clock.resume();

    await expect(getButton(page, 'Cobrar $47.50')).toBeVisible();
    await waitForScannerFocus(page);
  });

  test('ends on a pause', async ({ page }) => {
    await scanBarcode(page, BARCODES.soda);
    await scanBarcode(page, BARCODES.milk);
    await expect(getButton(page, 'Cobrar $47.50')).toBeVisible();
    await waitForScannerFocus(page);
    await pauseClock(page);
    await typeKeys(page, BARCODES.water);
    await page.clock.resume();

    await expect(getButton(page, 'Cobrar $53.50')).toBeVisible();
  });
});

test('a hardware scanner keeps the focus from cart to next sale', async ({ page }) => {
  await openStore(page, createCounterStore());
  await scanBarcode(page, BARCODES.soda);
  await scanBarcode(page, BARCODES.soda);
  await openPayment(page, '0');

  await pressKeys(page, '50');
  await scanBarcode(page, BARCODES.milk);
  await press(page, 'Terminar venta');
  await expect(page.getByLabel('Entrega de cambio: $12.00')).toBeVisible();

  await scanBarcode(page, BARCODES.milk);
  await expect(getButton(page, 'Cobrar $28.50')).toBeVisible();
});
