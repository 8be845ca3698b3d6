import { test } from '@playwright/test';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { fillField, getButton, getText, openMenuEntry, openStore, press } from './support/app';
import { captureScreen } from './support/captureScreen';

test('legal links and an existing account', async ({ page }) => {
  const email = `${Date.now()}@marchante.test`;
  async function submitSignUp() {
    await press(page, 'Crear mi tienda gratis');
    await fillField(page, 'Nombre de la tienda', 'Abarrotes La Esquina');
    await fillField(page, 'Tu nombre', 'Lupita');
    await fillField(page, 'Correo', email);
    await fillField(page, 'Contraseña', 'marchante123');
    await press(page, 'Crear tienda');
  }

  await page.goto('/');
  await submitSignUp();
  await press(page, 'Saltar');
  await openMenuEntry(page, 'Ajustes');
  await getButton(page, /^Términos de uso/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-legal');

  await page.evaluate(() => localStorage.clear());
  await page.goto('/');
  await submitSignUp();
  await getText(page, /^Ese correo ya tiene una cuenta/).waitFor();
  await getButton(page, 'Términos de uso').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-sign-up-existing');
});

test('a stock clerk on Free', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openMenuEntry(page, 'Equipo');
  await press(page, 'Agregar persona');
  await page.getByRole('radio', { name: 'Almacén' }).click();
  await captureScreen(page, 'team-new-member-locked');
});

test("a cashier's product history", async ({ page }) => {
  const store = new MemoryStore({ plan: 'basic' });
  const cashierId = store.addMember('cashier', { permissions: ['sell', 'manageInventory'] });
  const lines = [{ product: store.addProduct({ name: 'Leche entera 1 L', stockMilli: 24_000 }) }];
  for (const options of [{ authorId: store.ownerId }, { authorId: cashierId }])
    store.addSale({ shiftId: store.openShift(0, options), lines }, options);

  await openStore(page, store, cashierId);
  await openMenuEntry(page, 'Inventario');
  await press(page, /Leche entera/);
  await getText(page, 'Tus movimientos').waitFor();
  await captureScreen(page, 'inventory-own-movements');
});
