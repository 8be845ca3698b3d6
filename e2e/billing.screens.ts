import { expect, test } from '@playwright/test';

import { fillField, getText, openMenuEntry, openStore, press, setConnected } from './support/app';
import { captureScreen } from './support/captureScreen';
import { MemoryStore } from '../dev/memory/MemoryStore';
import {
  ageLastSubscription,
  chargeLastSubscription,
  setProviderMode,
} from '../test/mercadoPagoControl';

test('plan', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  async function captureState(text: string | RegExp, name: string) {
    await expect(getText(page, text)).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, `billing-${name}`);
  }

  await openStore(page, store);
  await openMenuEntry(page, 'Listas de precios');
  await captureState('$199.00', 'gated');
  await setConnected(page, false);
  await captureState('Requiere conexión', 'offline');
  await setConnected(page, true);

  await press(page, /^Contratar Pro/);
  await fillField(page, 'Correo de Mercado Pago', 'lupita@correo.com');
  await captureState('Correo de Mercado Pago', 'purchase');
  await setProviderMode(store, 'decline');
  await press(page, 'Pagar con Mercado Pago');
  await captureState(/rechazó el pago/, 'refused');
  await setProviderMode(store, 'check');
  await press(page, 'Pagar con Mercado Pago');
  await captureState('Pago en proceso', 'pending');
  await chargeLastSubscription(store, 'approved');
  await captureState(/se renueva el/, 'active');

  await ageLastSubscription(store, 33);
  await chargeLastSubscription(store, 'rejected');
  await press(page, 'Atrás');
  await press(page, /^Plan$/);
  await captureState('No se pudo cobrar la renovación', 'renewal-failed');
  await press(page, 'Cancelar suscripción');
  await captureState('¿Cancelar la suscripción?', 'cancel');
});

test('a late refusal and a plan that starts later', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  async function purchasePlan(name: string) {
    await page.getByRole('radio', { name: new RegExp(`^${name},`) }).click();
    await press(page, new RegExp(`^Contratar ${name}`));
    await fillField(page, 'Correo de Mercado Pago', 'lupita@correo.com');
  }

  await openStore(page, store);
  await openMenuEntry(page, 'Plan$');
  await setProviderMode(store, 'check');
  await purchasePlan('Pro');
  await press(page, 'Pagar con Mercado Pago');
  await getText(page, 'Pago en proceso').waitFor();
  await chargeLastSubscription(store, 'rejected');
  await getText(page, 'Pago rechazado').waitFor();
  await page.locator('#notification-preview').waitFor({ state: 'detached' });
  await captureScreen(page, 'billing-refused-later');

  await setProviderMode(store, 'approve');
  await purchasePlan('Pro');
  await press(page, 'Pagar con Mercado Pago');
  await press(page, 'Cancelar suscripción');
  await press(page, 'Sí, cancelar');
  await getText(page, /^Ya no habrá más cobros/).waitFor();
  await purchasePlan('Básico');
  await captureScreen(page, 'billing-deferred-purchase');
  await press(page, 'Autorizar en Mercado Pago');
  await getText(page, /Después pasas a Básico/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing-deferred');
});
