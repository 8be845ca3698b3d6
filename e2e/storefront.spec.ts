import { getPresentations } from '@marchante/domain';
import { expect, test } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import {
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  press,
  signIn,
} from './support/app';
import { changeProduct, openAppLink, openStorefront, sendOrder } from './support/storefront';
import { MemoryStore } from '../dev/memory/MemoryStore';

const PAGE_COLORS = { light: 'rgb(249, 250, 251)', dark: 'rgb(11, 15, 25)' };
const BEER_PACKS = [
  { kind: 'box' as const, label: 'Six', factorMilli: 6000, priceCents: 11_000 },
  { kind: 'box' as const, label: 'Caja', factorMilli: 24_000, priceCents: 42_000 },
];

function buildStore() {
  const store = new MemoryStore({ plan: 'free' });
  const published = { isPublished: true, stockMilli: 9000 };
  store.addProduct({ ...published, name: '<script>', category: 'Dulces', priceCents: 500 });
  store.addProduct({
    ...published,
    name: 'Plátano',
    category: 'Frutas & verduras',
    baseUnit: 'kg',
    priceCents: 2400,
  });
  store.addProduct({ name: 'Cigarros' });
  return store;
}

test.describe('a shopper', () => {
  let url: string;
  test.beforeAll(async () => {
    url = await openStorefront(buildStore());
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`sees a product named <script> as text in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(url);

      await expect(page.getByRole('heading', { level: 3 })).toHaveText(['<script>', 'Plátano']);
      await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
    });
  }

  test('searches without leaving the path prefix', async ({ page }) => {
    await page.goto(url);
    await page.getByRole('searchbox').fill('PLATANO');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Plátano']);
  });

  test('orders products from two categories in one WhatsApp message', async ({ page }) => {
    await page.goto(url);
    await press(page, 'Agregar <script> (Pieza)');
    await page.getByRole('link', { name: 'Frutas & verduras' }).click();
    await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Plátano']);
    await press(page, 'Agregar Plátano (Kilo)');
    await press(page, /Ver pedido/);

    expect((await sendOrder(page)).split('\n')).toEqual([
      'Hola, quiero hacer un pedido:',
      '1 × <script> (Pieza)',
      '0.5 kg × Plátano (Kilo)',
      'Total estimado: $17.00',
      '',
      'Ver el pedido:',
      expect.stringContaining(`${url}?order=`),
    ]);
  });
});

test('an open order follows what the owner hides, reprices and deletes', async ({ page }) => {
  const store = new MemoryStore();
  const published = { isPublished: true, stockMilli: 99_000 };
  const bread = store.addProduct({ ...published, name: 'Pan' });
  const milk = store.addProduct({ ...published, name: 'Leche', priceCents: 2800 });
  const beer = store.addProduct({ ...published, name: 'Cerveza', otherPresentations: BEER_PACKS });
  const url = await openStorefront(store);
  await page.goto(url);
  await press(page, 'Agregar Pan (Pieza)');
  await press(page, 'Agregar Leche (Pieza)');
  await page.getByRole('link', { name: 'Ver 3 opciones' }).click();
  await press(page, 'Agregar Cerveza (Six)');
  await press(page, /Ver pedido/);
  await expect(page.locator('dialog .order-total')).toHaveText('$148.00');
  await page.waitForLoadState('networkidle');

  await changeProduct(store, bread.id, { isPublished: false });
  await changeProduct(store, milk.id, {
    [`presentations.${getPresentations(milk)[0].id}.priceCents`]: 3000,
  });
  await changeProduct(store, beer.id, {
    [`presentations.${getPresentations(beer)[1]?.id}`]: FieldValue.delete(),
  });
  await press(page, 'Enviar por WhatsApp');

  await expect(page.locator('.line-change')).toHaveText([
    'Ya no está disponible',
    'Antes: $28.00',
    'Ya no está disponible',
  ]);
  expect(await sendOrder(page)).toContain('pedido:\n1 × Leche (Pieza)\nTotal estimado: $30.00');
});

test("the message's link leads to the order in the app's cart", async ({ page }) => {
  const store = buildStore();
  await page.goto(await openStorefront(store));
  await press(page, 'Agregar Plátano (Kilo)');
  await press(page, /Ver pedido/);
  await page.goto((await sendOrder(page)).split('\n').at(-1) ?? '');
  const appUrl = await page.getByRole('link', { name: 'Abrir en Marchante' }).getAttribute('href');

  await signIn(page, store.ownerId);
  await openAppLink(page, appUrl ?? '');
  await press(page, /^Pasar a la venta/);

  await expect(getButton(page, 'Cobrar $12.00')).toBeVisible();
});

test("the owner publishes a product and previews it in the app's theme", async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Tienda en línea');
  await press(page, 'Publicar mi tienda');
  await fillField(page, 'Teléfono', '55 1234 5678');
  await press(page, 'Publicar mi tienda');
  await expect(getText(page, /storefront\/abarrotes-la-esquina/)).toBeVisible();
  await press(page, /^Productos publicados/);
  await page.getByRole('switch', { name: 'Cigarros' }).click();
  await press(page, 'Atrás');
  await press(page, 'Vista previa');

  const preview = page.frameLocator('iframe');
  await expect(preview.getByRole('heading', { name: 'Cigarros' })).toBeVisible();
  await expect(preview.locator('html')).toHaveAttribute('data-theme', 'dark');
});
