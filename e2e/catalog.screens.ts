import { randomUUID } from 'node:crypto';

import { test, type Page } from '@playwright/test';

import { fillField, getText, openStore, openTab, press, pressKeys } from './support/app';
import { captureScreen } from './support/captureScreen';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { DEMO_PRODUCTS } from '../dev/seed/demoProducts';

function createStore() {
  const store = new MemoryStore();
  const stockLevelsMilli = [24_000, 1000, 86_000, 14_000, 0, 58_000];
  DEMO_PRODUCTS.forEach((product, index) =>
    store.addProduct({ ...product, stockMilli: stockLevelsMilli[index % stockLevelsMilli.length] }),
  );
  store.addProduct({ name: 'Rosca de Reyes', priceCents: 28_000, barcodes: ['7500000000017'] });
  store.addProduct({ name: 'Ponche navideño 1 L', isArchived: true });
  return store;
}

const scrollToTop = (page: Page, text: string) =>
  getText(page, new RegExp(`^${text}$`)).evaluate((element) => element.scrollIntoView());

async function discardEdits(page: Page) {
  await press(page, 'Atrás');
  await press(page, 'Salir');
}

test('catalog list and prices', async ({ page }) => {
  await openStore(page, createStore());
  await openTab(page, 'Productos');
  await captureScreen(page, 'catalog-list');
  await page.getByLabel(/^Buscar en/).fill('tornillo');
  await captureScreen(page, 'catalog-no-results');
  await press(page, 'Borrar búsqueda');
  await press(page, 'Archivados');
  await press(page, /^Ponche/);
  await captureScreen(page, 'catalog-archived');
  await press(page, 'Atrás');

  await press(page, 'Más acciones');
  await captureScreen(page, 'catalog-menu');
  await press(page, /^Cambiar precios/);
  await press(page, /^Aguacate/);
  await pressKeys(page, '74.5');
  await captureScreen(page, 'catalog-prices-keypad');
  await press(page, 'Guardar precio');
  await captureScreen(page, 'catalog-prices');
});

test('product editor', async ({ page }) => {
  await openStore(page, createStore());
  await openTab(page, 'Productos');
  await press(page, 'Producto');
  await captureScreen(page, 'catalog-editor-new');
  await fillField(page, 'Código de barras', '7500000000017');
  await press(page, 'Guardar');
  await captureScreen(page, 'catalog-editor-errors');

  await fillField(page, 'Nombre', 'Agua mineral 600 ml');
  await fillField(page, 'Código de barras', '7500000000024');
  await fillField(page, 'Precio por pieza', '18');
  await fillField(page, 'Costo por pieza', '12.50');
  await press(page, 'Caja');
  await fillField(page, 'Contiene', '24');
  await fillField(page, 'Precio', '384');
  await scrollToTop(page, 'Precio por pieza');
  await captureScreen(page, 'catalog-editor-presentations');
  await press(page, 'Báscula, SKU y facturación');
  await scrollToTop(page, 'Opciones');
  await captureScreen(page, 'catalog-editor-options');
  await discardEdits(page);

  await press(page, 'Producto');
  await fillField(page, 'Nombre', 'Tenis escolar');
  await fillField(page, 'Precio por pieza', '349');
  await page.getByRole('switch', { name: 'Viene en tallas o colores' }).click();
  await press(page, '22, 23, 24, 25, 26');
  await press(page, 'Negro, Blanco');
  await fillField(page, 'Existencias de 22 Negro', '3');
  await fillField(page, 'Existencias de 23 Negro', '120');
  await scrollToTop(page, 'Tallas');
  await captureScreen(page, 'catalog-editor-variants');
  await press(page, 'Código y precio de 22 Negro');
  await captureScreen(page, 'catalog-editor-variant');
  await press(page, 'Listo');
  await press(page, 'Guardar');

  await page.getByLabel(/^Buscar en/).fill('rosca');
  await press(page, /^Rosca/);
  await scrollToTop(page, 'Existencias');
  await captureScreen(page, 'catalog-editor-saved');
});

function createShoeStore() {
  const store = new MemoryStore();
  const addModel = (groupName, colors, getFields) => {
    const groupId = randomUUID();
    for (const color of colors)
      for (const size of ['22', '23', '24', '25', '26'])
        store.addProduct({
          name: `${groupName} ${size} ${color}`,
          category: 'Calzado',
          variant: { groupId, groupName, size, color },
          ...getFields(`${size} ${color}`),
        });
  };
  addModel('Tenis escolar', ['Blanco', 'Negro'], (options) => ({
    priceCents: options === '26 Negro' ? 137_900 : 34_900,
    costCents: options === '22 Blanco' ? undefined : 21_000,
    stockMilli: options === '23 Blanco' ? 120_000 : 3000,
  }));
  addModel('Bota de trabajo', ['Café', 'Miel', 'Negro'], () => ({ priceCents: 89_000 }));
  addModel('Sandalia de playa', ['Azul'], () => ({ priceCents: 15_000, isArchived: true }));
  store.addProduct({ name: 'Agujetas', category: 'Accesorios', stockMilli: 40_000 });
  return store;
}

test('models', async ({ page }) => {
  await openStore(page, createShoeStore());
  await page.getByLabel('Buscar o escanear').fill('tenis negros');
  await press(page, /^Agregar Tenis escolar Negro/);
  await captureScreen(page, 'catalog-model-narrowed');
  await press(page, /^Agregar Tenis escolar 22/);

  await openTab(page, 'Productos');
  await captureScreen(page, 'catalog-model-list');
  await press(page, 'Archivados');
  await press(page, /^Sandalia/);
  await captureScreen(page, 'catalog-model-archived');
  await press(page, 'Atrás');
  await press(page, 'Todos');

  await page.getByLabel(/^Buscar en/).fill('tenis negro 26');
  await press(page, /^Tenis escolar 26/);
  await fillField(page, 'Nombre', 'bota de trabajo');
  await captureScreen(page, 'catalog-model-selected-variant');
  await scrollToTop(page, 'Precio por pieza');
  await captureScreen(page, 'catalog-model-own-prices');
  await fillField(page, 'Tallas', '27');
  await press(page, 'Agregar tallas');
  await fillField(page, 'Existencias de 27 Blanco', '2.5');
  await scrollToTop(page, 'Colores');
  await captureScreen(page, 'catalog-model-grid');
  await press(page, 'Blanco');
  await captureScreen(page, 'catalog-model-option');
  await press(page, 'Quitar color');
  await press(page, 'Guardar');
  await captureScreen(page, 'catalog-model-archive-question');
});

test('a model in a product picker', async ({ page }) => {
  const store = createShoeStore();
  await openStore(page, store, store.addMember('stock'));
  await openTab(page, 'Compras');
  await press(page, /^Recibir sin pedido/);
  await press(page, 'Agregar producto');
  await fillField(page, 'Buscar producto', 'calzado');
  await captureScreen(page, 'catalog-model-picker');
  await press(page, /^Tenis escolar/);
  await captureScreen(page, 'catalog-model-picker-variants');
});
