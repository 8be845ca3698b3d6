import { expect, test } from '@playwright/test';

import { getText, openMenuEntry, openStore, press } from './support/app';
import { MemoryStore } from '../dev/memory/MemoryStore';

test('buying the plan of a locked feature unlocks it', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openMenuEntry(page, 'Listas de precios');
  await expect(getText(page, 'Para usar Listas de precios necesitas el plan Pro.')).toBeVisible();

  await press(page, 'Contratar Pro $199.00');
  await press(page, 'Pagar con Mercado Pago');
  await expect(getText(page, /^Tu plan Pro se renueva el/)).toBeVisible({ timeout: 60_000 });

  await press(page, 'Atrás');
  await press(page, /^Listas de precios/);
  await expect(page.getByRole('heading', { name: 'Listas de precios' })).toBeVisible();
});
