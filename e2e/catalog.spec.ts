import { expect, test } from '@playwright/test';

import {
  admin,
  fillField,
  getButton,
  getText,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { pickImportFile } from './support/catalog';
import { sellProduct } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';

test('selling a box of 24 from a stock of 48 leaves 24', { tag: '@check-1' }, async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Productos');
  await press(page, 'Agregar producto');
  await fillField(page, 'Nombre', 'Agua 500 ml');
  await fillField(page, 'Precio por pieza', '6');
  await press(page, 'Caja');
  await fillField(page, 'Contiene', '24');
  await fillField(page, 'Precio', '120');
  await fillField(page, 'Existencia inicial', '48');
  await press(page, 'Guardar');
  await expect(getButton(page, /^Agua 500 ml/)).toContainText('48 pzas');

  await openTab(page, 'Vender');
  await sellProduct(page, 'Agua 500 ml', { presentationLabel: 'Caja de 24', openingCash: '0' });

  await openTab(page, 'Productos');
  await expect(getButton(page, /^Agua 500 ml/)).toContainText('24 pzas');
});

test('a workbook imported offline reaches the server', async ({ page }) => {
  const store = new MemoryStore({ plan: 'free' });
  const rows = Array.from({ length: 130 }, (_, index) => [`Producto ${index}`, 19.5, 14, 6]);
  await openStore(page, store);
  await openTab(page, 'Productos');
  await press(page, 'Importar archivo');
  await pickImportFile(page, [['Nombre', 'Precio', 'Costo', 'Existencia'], ...rows]);
  await expect(getButton(page, 'Importar 130 productos')).toBeVisible();

  await setConnected(page, false);
  await press(page, 'Importar 130 productos');
  await expect(getText(page, /Se subirán al volver la señal/)).toBeVisible();
  await setConnected(page, true);

  const stock = admin.firestore.collection(`stores/${store.storeId}/stock`);
  await expect
    .poll(async () => (await stock.count().get()).data().count, { timeout: 60_000 })
    .toBe(130);
});
