import { expect, test } from '@playwright/test';

import { getButton, getText, openMenuEntry, openStore, press } from './support/app';
import { addProduct, openPayment, pay } from './support/checkout';
import {
  connectAccount,
  openStoreWithTerminal,
  openTerminalSheet,
  reachTimeout,
  readCharges,
  readOrders,
  sendCharge,
} from './support/terminals';
import { createCounterStore } from '../test/counterStore';
import { finishLastOrder, setProviderMode } from '../test/mercadoPagoControl';

test('the owner connects an account and selects a Point', async ({ page }) => {
  await openStore(page, createCounterStore());
  await openMenuEntry(page, 'Terminal de pago');
  await connectAccount(page);
  await press(page, /^NEWLAND N950/);

  await expect(getText(page, 'En uso')).toBeVisible();
});

test('an approved charge completes the sale', async ({ page }) => {
  const store = createCounterStore();
  await openStoreWithTerminal(page, store);
  await addProduct(page, 'Refresco 600 ml');
  await openPayment(page, '0');
  await openTerminalSheet(page);
  await press(page, 'Enviar a la terminal');

  await expect(getButton(page, /^Última venta/)).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() => readCharges(store))
    .toMatchObject([{ status: 'approved', amountCents: 1900, saleId: expect.any(String) }]);
});

test('an approval after the timeout is shown until it is refunded', async ({ page }) => {
  const store = createCounterStore();
  await setProviderMode(store, 'stuck');
  await openStoreWithTerminal(page, store, store.addMember('cashier'));
  await addProduct(page, 'Refresco 600 ml');
  await openPayment(page, '0');
  await openTerminalSheet(page);
  await sendCharge(page);

  await reachTimeout(page);
  await expect(getText(page, 'Se acabó el tiempo')).toBeVisible();
  await expect
    .poll(() => readCharges(store))
    .toMatchObject([{ status: 'declined', declineReason: 'timeout' }]);
  await press(page, 'Cobrar de otra forma');
  await pay(page, 'Efectivo');

  await finishLastOrder(store, 'processed');
  await expect(getText(page, '$19.00 cobrados sin venta')).toBeVisible();
  await page.reload();
  await press(page, 'Revisar');
  await press(page, 'Devolver $19.00 a la tarjeta');
  await press(page, 'Devolver');

  await expect(getText(page, '$19.00 cobrados sin venta')).toBeHidden();
  expect(await readOrders(store)).toMatchObject([{ status: 'refunded' }]);
});
