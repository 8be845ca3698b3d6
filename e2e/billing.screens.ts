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
