import { expect, test, type Page } from '@playwright/test';

import { getText, openMenuEntry, openStore, openTab, press, scanBarcode } from './support/app';
import { captureScreen } from './support/captureScreen';
import { openPayment, pay } from './support/checkout';
import { BARCODES, createCounterStore } from '../test/counterStore';

const steerPrinter = (page: Page, fields: object) =>
  page.evaluate((changes) => void Object.assign(window.fakePrinter, changes), fields);

async function capturePaper(page: Page, name: string, lastText: string) {
  const paper = page.locator('#printer-paper');
  await expect(paper).toContainText(lastText);
  await captureScreen(page, name);
  await paper.click();
}

test('thermal printer', async ({ page }) => {
  await openStore(page, createCounterStore());
  await openMenuEntry(page, 'Ajustes');
  await press(page, /^Impresora/);
  await captureScreen(page, 'printer-none');

  await steerPrinter(page, { radio: 'denied' });
  await press(page, 'Buscar impresora');
  await captureScreen(page, 'printer-denied');

  await steerPrinter(page, { radio: 'on' });
  await press(page, 'Buscar de nuevo');
  await captureScreen(page, 'printer-searching');
  await expect(getText(page, '¿No aparece la tuya?')).toBeVisible({ timeout: 15_000 });
  await captureScreen(page, 'printer-found');

  await press(page, 'MTP-II');
  await capturePaper(page, 'printer-test-page', 'papel.');
  for (const name of ['Imprimir cada venta', 'Abrir el cajón'])
    await page.getByRole('switch', { name }).click();
  await captureScreen(page, 'printer-paired');

  await press(page, 'Atrás');
  await captureScreen(page, 'printer-settings-link');
  await press(page, 'Atrás');
  await openTab(page, 'Vender');
  await scanBarcode(page, BARCODES.soda);
  await openPayment(page, '0');
  await pay(page);
  await capturePaper(page, 'printer-receipt', 'Efectivo');

  await steerPrinter(page, { radio: 'off' });
  await press(page, 'Imprimir');
  await captureScreen(page, 'printer-failed');
});
