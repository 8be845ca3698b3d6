import { expect, test, type Locator } from '@playwright/test';

import { fillField, getButton, getText, openStore, pressKeys, scanBarcode } from './support/app';
import { addProduct, openPayment } from './support/checkout';
import { BARCODES, createCounterStore } from '../test/counterStore';

const TAP_INTERVAL_MS = 150;

/**
 * Taps the same point twice, whatever is there the second time. The page times the taps, so CPU load cannot delay the
 * second.
 */
async function tapTwice(target: Locator) {
  await target.click({ trial: true });
  await target.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const init = { bubbles: true, clientX: x + width / 2, clientY: y + height / 2 };
    const tapPoint = () =>
      document
        .elementFromPoint(init.clientX, init.clientY)
        .dispatchEvent(new MouseEvent('click', init));
    const interval = new Promise((resolve) => setTimeout(resolve, intervalMs));
    tapPoint();
    await interval;
    tapPoint();
  }, TAP_INTERVAL_MS);
}

test('a double tap never presses what appears under the first tap', async ({ page }) => {
  await openStore(page, createCounterStore());

  await test.step('a search result adds only its product', async () => {
    await fillField(page, 'Buscar o escanear', 'leche');
    await tapTwice(getButton(page, 'Agregar Leche entera 1 L'));
    await expect(getButton(page, 'Cobrar $28.50')).toBeVisible();
  });

  await test.step('"−" at quantity 1 removes only its line', async () => {
    await scanBarcode(page, BARCODES.soda);
    await tapTwice(getButton(page, 'Restar Refresco 600 ml'));
    await expect(getButton(page, 'Cobrar $28.50')).toBeVisible();
  });

  await test.step('Terminar venta leaves the receipt open', async () => {
    await openPayment(page, '0');
    await pressKeys(page, '50');
    await tapTwice(getButton(page, 'Terminar venta'));
    await expect(getText(page, '$21.50')).toBeVisible();
    await expect(getButton(page, 'Nueva venta')).toBeVisible();
  });
});

test('a stepper and a keypad count both taps', async ({ page }) => {
  await openStore(page, createCounterStore());

  await scanBarcode(page, BARCODES.soda);
  await tapTwice(getButton(page, 'Sumar Refresco 600 ml'));
  await expect(getButton(page, 'Cobrar $57.00')).toBeVisible();

  await addProduct(page, 'Despensa armada');
  await tapTwice(getButton(page, '2'));
  await expect(getText(page, '$22.00')).toBeVisible();
});
