import { expect, type Page } from '@playwright/test';

import { admin, getText, ports, press, signIn } from './app';
import { selectPaymentMethod } from './checkout';
import type { MemoryStore } from '../../dev/memory/MemoryStore';
import { connectTestTerminal } from '../../dev/providers/mercadoPago/connectTestTerminal';
import { publishStore } from '../../dev/seed/publishStore';
import { readProviderState } from '../../test/mercadoPagoControl';

export async function openStoreWithTerminal(page: Page, store: MemoryStore, memberId?: string) {
  await publishStore(store, ports);
  await connectTestTerminal(store.storeId, ports);
  await signIn(page, memberId ?? store.ownerId);
}

/** Accepts the fake provider's authorization page, from the terminal settings. */
export async function connectAccount(page: Page) {
  const popupOpening = page.waitForEvent('popup');
  await press(page, 'Conectar Mercado Pago');
  const popup = await popupOpening;
  const redirect = popup.waitForResponse(/mercadoPagoReturn\?/);
  await popup.getByRole('button', { name: 'Authorize' }).click({ noWaitAfter: true });
  await redirect;
  await popup.close();
}

export async function openTerminalSheet(page: Page) {
  await selectPaymentMethod(page, 'Terminal');
  await press(page, 'Cobrar en terminal');
}

export async function sendCharge(page: Page, buttonName = 'Enviar a la terminal') {
  await press(page, buttonName);
  await expect(getText(page, 'Esperando la tarjeta')).toBeVisible();
}

export async function readCharges({ storeId }: MemoryStore) {
  const { docs } = await admin.firestore.collection(`stores/${storeId}/payments`).get();
  return docs.map((document) => document.data());
}

export const readOrders = async (store: MemoryStore) => (await readProviderState(store)).orders;

/** Moves the phone's clock to the charge's deadline, instead of waiting for it. */
export const reachTimeout = (page: Page) => page.clock.setSystemTime(Date.now() + 120_000);
