import { expect, test, type Page } from '@playwright/test';

import { getText, openMenuEntry, openStore, press, setConnected } from './support/app';
import { captureScreen } from './support/captureScreen';
import { addProduct, openPayment, pay } from './support/checkout';
import {
  connectAccount,
  openStoreWithTerminal,
  openTerminalSheet,
  reachTimeout,
  sendCharge,
} from './support/terminals';
import { addApprovedCharge } from '../dev/memory/charges';
import { createCounterStore } from '../test/counterStore';
import { finishLastOrder, setProviderMode } from '../test/mercadoPagoControl';

async function captureState(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, `terminals-${name}`);
}

test('terminal settings and refund', async ({ page }) => {
  const store = createCounterStore();
  const shiftId = store.openShift();
  const lines = [{ product: store.getDocuments('products')[0], quantityMilli: 6000 }];
  const reference = 'ORD01JQ4S4KY8HWQ6NA5PXB65B3D3';
  const payments = [{ ...addApprovedCharge(store, { amountCents: 11_400 }), reference }];
  store.applyItem('saleVoid.create', store.addSale({ shiftId, lines, payments }).id, { shiftId });
  await openStore(page, store);
  await captureState(page, 'A la tarjeta de un cliente', 'refund-reminder');

  await openMenuEntry(page, 'Terminal de pago');
  await captureState(page, 'Conectar Mercado Pago', 'settings-empty');
  await connectAccount(page);
  await press(page, /^PAX A910/);
  await captureState(page, 'Reinicia la terminal', 'settings-connected');

  await press(page, 'Atrás');
  await openMenuEntry(page, 'Historial de ventas');
  await press(page, /Z-0001/);
  await captureState(page, 'Falta devolver a la tarjeta', 'refund-owed');
  await getText(page, 'Por devolver').scrollIntoViewIfNeeded();
  await captureScreen(page, 'terminals-receipt');
});

test('terminal payment', async ({ page }) => {
  const store = createCounterStore();
  await setProviderMode(store, 'stuck');
  await openStoreWithTerminal(page, store);
  await addProduct(page, 'Agua 500 ml', 'Caja de 24');
  await openPayment(page, '500');
  await openTerminalSheet(page);
  await captureState(page, 'Enviar a la terminal', 'point-ready');
  await setConnected(page, false);
  await captureState(page, 'Requiere conexión', 'point-offline');
  await setConnected(page, true);
  await page.getByRole('radio', { name: 'Clip' }).click();
  await captureState(page, 'Clip aprobó el pago', 'clip');
  await page.getByRole('radio', { name: 'Point' }).click();

  await sendCharge(page);
  await captureState(page, 'Cancelar cobro', 'point-waiting');
  await finishLastOrder(store, 'failed');
  await captureState(page, 'Fondos insuficientes', 'point-declined');
  await sendCharge(page, 'Enviar de nuevo');
  await finishLastOrder(store, 'action_required');
  await captureState(page, 'Sí se cobró', 'point-check');
  await press(page, 'No se cobró');
  await sendCharge(page, 'Enviar de nuevo');
  await reachTimeout(page);
  await captureState(page, 'Se acabó el tiempo', 'point-timeout');

  await press(page, 'Cobrar de otra forma');
  await pay(page, 'Tarjeta');
  await finishLastOrder(store, 'processed');
  await captureState(page, '$96.00 cobrados sin venta', 'late-approval-notice');
  await press(page, 'Revisar');
  await captureState(page, 'Sí se cobró a la tarjeta', 'late-approval');
});
