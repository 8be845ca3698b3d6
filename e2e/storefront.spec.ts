import { expect, test } from '@playwright/test';

import { fillField, getText, openMenuEntry, openStore, press } from './support/app';
import { openStorefront } from './support/storefront';
import { MemoryStore } from '../dev/memory/MemoryStore';

const PAGE_COLORS = { light: 'rgb(249, 250, 251)', dark: 'rgb(11, 15, 25)' };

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

    const link = await page.getByRole('link', { name: 'Enviar por WhatsApp' }).getAttribute('href');
    expect(decodeURIComponent(link ?? '').split('\n')).toEqual([
      'https://wa.me/525512345678?text=Hola, quiero hacer un pedido:',
      '1 × <script> (Pieza)',
      '0.5 kg × Plátano (Kilo)',
      'Total estimado: $17.00',
    ]);
  });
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
