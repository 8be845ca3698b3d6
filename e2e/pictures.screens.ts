import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import {
  fillField,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { pickPhoto } from './support/photos';
import { MemoryStore } from '../dev/memory/MemoryStore';

const tick = (page: Page, name: RegExp) => page.getByRole('checkbox', { name }).click();
const scrollToCenter = (page: Page, text: string) =>
  getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('the trade question and starter products', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'basic' }));
  await captureScreen(page, 'starter-empty-checkout');
  await press(page, 'Elegir productos usuales');
  await tick(page, /^Frutas y verduras/);
  await captureScreen(page, 'starter-trade');

  await tick(page, /^Tlapalería/);
  await press(page, 'Continuar');
  await fillField(page, 'Precio de Cable calibre 12', '14.50');
  await fillField(page, 'Precio de Jitomate', '28');
  await tick(page, /^Cebolla/);
  await press(page, 'Agregar 3 productos');
  await captureScreen(page, 'starter-products');

  await fillField(page, 'Precio de Cebolla', '22');
  await press(page, 'Agregar 3 productos');
  await press(page, /^Cable calibre 12/);
  await pressKeys(page, '2.5');
  await captureScreen(page, 'checkout-meters');
  await press(page, 'Cerrar');

  await openMenuEntry(page, 'Inventario');
  await captureScreen(page, 'inventory-uncounted');
  await press(page, /^Jitomate/);
  await captureScreen(page, 'inventory-product-uncounted');
});

test('pictures in the editor', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  store.addProduct({ name: 'Papaya', category: 'Frutas', baseUnit: 'kg', stockMilli: null });
  const groupId = randomUUID();
  for (const color of ['Negro', 'Rojo'])
    for (const size of ['24', '25'])
      store.addProduct({
        name: `Botín ${size} ${color}`,
        variant: { groupId, groupName: 'Botín', size, color },
        stockMilli: null,
      });
  await openStore(page, store);
  await setConnected(page, false);
  await openTab(page, 'Productos');

  await press(page, 'Producto');
  await captureScreen(page, 'picture-new-product');
  await press(page, 'Cambiar la imagen');
  await captureScreen(page, 'picture-sheet');
  await fillField(page, 'Buscar un dibujo', 'zzz');
  await captureScreen(page, 'picture-no-results');
  await press(page, 'Cámara');
  await captureScreen(page, 'picture-camera');
  await press(page, 'Cerrar');
  await press(page, 'Cerrar');
  await press(page, 'Atrás');

  await press(page, /^Botín/);
  await press(page, 'Foto en Rojo');
  await pickPhoto(page, 'Galería', '#B3261E');
  await expect(page.getByRole('dialog')).toBeHidden();
  await scrollToCenter(page, 'Foto de cada color');
  await captureScreen(page, 'picture-colors');
  await press(page, 'Guardar');
  await captureScreen(page, 'picture-catalog');
  await press(page, /por subir/);
  await captureScreen(page, 'picture-pending');
});
