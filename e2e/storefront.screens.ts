import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import {
  fillField,
  getButton,
  openMenuEntry,
  openStore,
  press,
  pressKeys,
  setConnected,
  signIn,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  changeProduct,
  getStorefrontUrl,
  openAppLink,
  openStorefront,
  sendOrder,
} from './support/storefront';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { addPromotion } from '../dev/memory/promotions';

function buildStore() {
  const store = new MemoryStore();
  const addProduct = (name: string, category: string, priceCents: number, options = {}) =>
    store.addProduct({
      name,
      category,
      priceCents,
      isPublished: true,
      stockMilli: 9000,
      ...options,
    });
  addProduct('Aceite de canola 1 L', 'Abarrotes', 4650);
  addProduct('Arroz súper extra 1 kg', 'Abarrotes', 2800, { stockMilli: 0 });
  addProduct('Atún en agua 140 g', 'Abarrotes', 2100, {
    otherPresentations: [
      { kind: 'box', label: 'Caja de 24', factorMilli: 24_000, priceCents: 45_600 },
    ],
  });
  addProduct('Refresco de cola 600 ml', 'Bebidas', 1900);
  addProduct('Agua natural 1.5 L', 'Bebidas', 1500, { photoId: randomUUID() });
  addPromotion(store, { product: addProduct('Chocolate de mesa', 'Abarrotes', 1000) });
  addProduct('Cerveza clara 355 ml', 'Bebidas', 2400, { isPublished: false });
  addProduct('Plátano Tabasco', 'Frutas', 2400, { baseUnit: 'kg' });
  addProduct('Arreglo frutal para regalo', 'Frutas', 0, { isOpenPrice: true });
  addProduct('Leche entera 1 L', 'Lácteos', 2850);
  const model = { groupId: randomUUID(), groupName: 'Tenis escolar', color: 'Blanco' };
  for (const size of [20, 21, 22, 23, 24]) {
    addProduct(`Tenis escolar ${size} Blanco`, 'Zapatos', size > 22 ? 42_000 : 38_000, {
      variant: { ...model, size: String(size) },
      stockMilli: size === 21 ? 0 : 2000,
    });
  }
  for (let index = 1; index <= 24; index++) addProduct(`Vela número ${index}`, '', 1200);
  return store;
}

test('storefront page', async ({ page }) => {
  const store = buildStore();
  const url = await openStorefront(store);
  await page.goto(url);
  await captureScreen(page, 'storefront-page');
  await press(page, /^Agregar Aceite/);
  await press(page, /^Agregar Aceite/);
  await press(page, /^Agregar Atún/);
  for (let count = 0; count < 3; count++) await press(page, /^Agregar Chocolate/);
  await page.goto(`${url}?category=Frutas`);
  await press(page, /^Agregar Plátano/);
  await press(page, /^Agregar Arreglo/);
  await expect(getButton(page, /Ver pedido/)).toContainText('$151.00');
  await captureScreen(page, 'storefront-page-category');
  await press(page, /Ver pedido/);
  await captureScreen(page, 'storefront-page-order');
  const tuna = store.getDocuments('products').find(({ name }) => name.startsWith('Atún'));
  await changeProduct(store, tuna?.id ?? '', { isPublished: false });
  await press(page, 'Enviar por WhatsApp');
  await expect(page.getByText('Ya no está disponible')).toBeVisible();
  await captureScreen(page, 'storefront-page-order-changed');
  await page.goto((await sendOrder(page)).split('\n').at(-1) ?? '');
  await captureScreen(page, 'storefront-page-sent-order');
  const appUrl =
    (await page.getByRole('link', { name: 'Abrir en Marchante' }).getAttribute('href')) ?? '';
  await page.goto(`${url}?q=tenis`);
  await page.getByText('Ver 5 opciones').click();
  await captureScreen(page, 'storefront-page-variants');
  await page.goto(`${url}?page=2`);
  await captureScreen(page, 'storefront-page-last');
  await page.goto(`${url}?q=caviar`);
  await captureScreen(page, 'storefront-page-no-results');
  await page.goto(getStorefrontUrl('no-existe'));
  await captureScreen(page, 'storefront-page-not-found');

  await signIn(page, store.ownerId);
  await openAppLink(page, `${appUrl}-1x00000000000000`);
  await expect(getButton(page, 'Poner precio')).toBeVisible();
  await captureScreen(page, 'storefront-order');
  await press(page, 'Poner precio');
  await pressKeys(page, '250');
  await press(page, 'Listo');
  await press(page, /^Pasar a la venta/);
  await captureScreen(page, 'storefront-order-cart');
  await openAppLink(page, appUrl.replace(/-[^-]+$/, ''));
  await expect(getButton(page, /^Guardar en espera/)).toBeVisible();
  await captureScreen(page, 'storefront-order-hold');
  await press(page, 'Atrás');
  await press(page, /^Cobrar \$/);
  await press(page, 'Abrir caja');
  await press(page, 'Exacto');
  await expect(getButton(page, /^Última venta/)).toBeVisible();
  await openAppLink(page, `${appUrl}-1x00000000000000`);
  await expect(page.getByText('Este pedido ya se cobró')).toBeVisible();
  await captureScreen(page, 'storefront-order-charged');
  await openAppLink(page, 'marchante://storefront/otra?order=1');
  await expect(page.getByText('Este pedido es de otra tienda')).toBeVisible();
  await captureScreen(page, 'storefront-order-other-store');
});

test('storefront settings', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Tienda en línea');
  await captureScreen(page, 'storefront-unpublished');
  await press(page, 'Publicar mi tienda');
  await fillField(page, 'Teléfono', '55 1234 5678');
  await captureScreen(page, 'storefront-phone-number');
  await press(page, 'Publicar mi tienda');
  await expect(getButton(page, 'Compartir enlace')).toBeVisible();
  await captureScreen(page, 'storefront-published');
  await press(page, /^Productos publicados/);
  await captureScreen(page, 'storefront-products');
  await press(page, 'Atrás');
  await press(page, 'Vista previa');
  await expect(page.frameLocator('iframe').getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'storefront-preview');
  await press(page, 'Atrás');
  await setConnected(page, false);
  await captureScreen(page, 'storefront-offline');
});
