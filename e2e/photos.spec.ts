import { expect, test } from '@playwright/test';

import { openSecondPhone, openStore, openTab, press, setConnected, signIn } from './support/app';
import { pickPhoto } from './support/photos';
import { MemoryStore } from '../dev/memory/MemoryStore';

test("a photo picked offline reaches a cashier's phone at 320 px", async ({ page, browser }) => {
  const store = new MemoryStore({ plan: 'free' });
  const cashierId = store.addMember('cashier');
  store.addProduct({ name: 'Huarache' });
  await openStore(page, store);
  await setConnected(page, false);
  await openTab(page, 'Productos');
  await press(page, /Huarache/);
  await press(page, 'Cambiar la imagen');
  await pickPhoto(page, 'Galería', '#5B3A1E');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Guardar');

  await setConnected(page, true);
  const cashierPage = await openSecondPhone(browser);
  await signIn(cashierPage, cashierId);

  await expect(cashierPage.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 320, {
    timeout: 60_000,
  });
});
