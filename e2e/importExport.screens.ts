import { expect, test, type Page } from '@playwright/test';

import {
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { pickImportFile } from './support/catalog';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { DEMO_PRODUCTS } from '../dev/seed/demoProducts';

test('import and export', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Productos');
  await captureScreen(page, 'catalog-empty');
  await press(page, 'Importar archivo');
  await captureScreen(page, 'transfer-import-start');
  await pickImportFile(page, [['Nombre', 'Precio']]);
  await expect(getText(page, /no tiene filas/)).toBeVisible();
  await captureScreen(page, 'transfer-import-refused');

  await pickImportFile(page, [
    ['Código', 'Producto', 'P. Venta', 'P. Mayoreo', 'Departamento', 'Existecia', 'Anaquel'],
    ...DEMO_PRODUCTS.map(({ barcodes, name, priceCents, category, baseUnit }, index) => [
      barcodes?.[0] ?? '',
      name,
      (priceCents ?? 0) / 100,
      index % 9 === 0 ? (priceCents ?? 0) / 100 - 1 : '',
      category,
      baseUnit === 'kg' ? 4.25 : 18,
      1 + (index % 6),
    ]),
    ['7.50106E+12', 'Veladora de vaso', 24, '', 'Hogar', 12, 2],
    ['', 'Escoba de mijo', '', '', 'Hogar', 4, 2],
    ['', '', 15, '', 'Hogar', 4, 2],
  ]);
  await expect(getButton(page, /^Importar \d+/)).toBeVisible();
  await captureScreen(page, 'transfer-import-preview');
  await getButton(page, /^Columnas/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-import-preview-end');
  for (const [label, name] of [
    [/existencias con decimales/, 'question'],
    [/columna con números sin leer/, 'unread-column'],
    [/^Nuevos/, 'created'],
    [/^Filas omitidas/, 'skipped'],
  ] as const) {
    await press(page, label);
    await captureScreen(page, `transfer-import-${name}`);
    await press(page, 'Atrás');
  }
  await press(page, /^Columnas/);
  await captureScreen(page, 'transfer-import-columns');
  await press(page, 'Revisar productos');
  await setConnected(page, false);
  await press(page, /^Importar \d+/);
  await expect(getButton(page, 'Listo')).toBeVisible();
  await captureScreen(page, 'transfer-import-done');
  await press(page, 'Listo');

  await openMenuEntry(page, 'Exportar datos');
  await page.getByRole('radio', { name: 'Ventas' }).click();
  await captureScreen(page, 'transfer-export');
  await press(page, /^Mes/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /\d{4}$/ })
    .nth(3)
    .click();
  await captureScreen(page, 'transfer-export-offline');
});

/** Keeps the reading of a picked file pending until the returned function is called. */
async function pauseFileReading(page: Page) {
  const control = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers<void>();
    File.prototype.arrayBuffer = function () {
      return promise.then(() => Blob.prototype.arrayBuffer.call(this));
    };
    return { resolve };
  });
  return () => control.evaluate(({ resolve }) => resolve());
}

/** Leaves every product batch after the first unsaved. AsyncStorage awaits what `setItem` returns. */
const pauseSecondBatch = (page: Page) =>
  page.evaluate(() => {
    const { setItem } = Storage.prototype;
    let firstBatch: string | undefined;
    Storage.prototype.setItem = function (key, value) {
      // An item is stored twice, in the database and in its backup.
      const isPaused = value.includes('"productBatch"') && value !== (firstBatch ??= value);
      return isPaused ? new Promise(() => {}) : setItem.call(this, key, value);
    };
  });

test('import of a workbook with several sheets', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Productos');
  await press(page, 'Importar archivo');

  const resumeReading = await pauseFileReading(page);
  const header = ['Producto', 'Precio', 'Existencia', 'Unidad'];
  const rows = [
    ['Cloro a granel', 14, 37.5, 'litro'],
    ['Papel aluminio', 32, 9, 'rollo'],
    ...DEMO_PRODUCTS.map(({ name, priceCents }) => [name, (priceCents ?? 0) / 100, 18, 'pieza']),
  ];
  await pickImportFile(page, [header, ...rows], {
    Papelería: [header, ['Cuaderno profesional', 28, 12, 'pieza']],
    Farmacia: [header, ['Curitas', 18, 6, 'caja']],
  });
  await expect(getText(page, /^Leyendo/)).toBeVisible();
  await captureScreen(page, 'transfer-import-reading');

  await resumeReading();
  await expect(getText(page, /Papelería, Farmacia/)).toBeVisible();
  await captureScreen(page, 'transfer-import-sheets');

  await setConnected(page, false);
  await pauseSecondBatch(page);
  await press(page, /^Importar \d+/);
  await expect(getText(page, /^\d\d%/)).toBeVisible();
  await captureScreen(page, 'transfer-import-progress');
});

test('an update and its undo', async ({ page }) => {
  const store = new MemoryStore({ plan: 'basic' });
  store.addProduct({
    name: 'Atún en agua 140 g',
    priceCents: 1950,
    costCents: 1420,
    stockMilli: 36_000,
  });
  store.addProduct({ name: 'Frijol negro', baseUnit: 'kg', priceCents: 3800, stockMilli: 12_500 });
  store.addProduct({ name: 'Lápiz', sku: '2', priceCents: 500 });
  await openStore(page, store);
  await openTab(page, 'Productos');
  await press(page, 'Más acciones');
  await press(page, /^Importar archivo/);
  await pickImportFile(page, [
    ['Clave', 'Producto', 'Precio', 'Costo', 'Existencia', 'Proveedor'],
    ['', 'Atún en agua 140 g', 21, 15.5, 48, 'Abarrotera del Centro'],
    ['', 'Frijol negro', 41, '', 9.25, ''],
    ['2', 'Mazapán', 8, 5, 30, ''],
  ]);
  await page.getByRole('radio', { name: 'Usar las del archivo' }).click();
  await getText(page, /Existencias: 12.500\skg/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'transfer-import-update');
  await press(page, /^Importar \d+/);
  await press(page, 'Listo');
  await press(page, 'Más acciones');
  await press(page, /^Importar archivo/);
  await expect(getText(page, 'Última importación')).toBeVisible();
  await captureScreen(page, 'transfer-import-last');
  await press(page, 'Deshacer');
  await captureScreen(page, 'transfer-import-undo');
  await press(page, 'Sí, deshacer');
  await expect(getText(page, 'Importación deshecha')).toBeVisible();
});

test('import of customers', async ({ page }) => {
  await openStore(page, new MemoryStore());
  await openTab(page, 'Clientes');
  await captureScreen(page, 'transfer-customers-empty');
  await press(page, 'Importar clientes');
  await captureScreen(page, 'transfer-customers-start');
  await pickImportFile(page, [
    ['Cliente', 'Teléfono', 'Saldo', 'Límite de crédito'],
    ['Doña Mari', '55 1234 5678', 286.5, 1000],
    ['Fonda del Mercado', '222 123 4567', 1840, 5000],
    ['Beto el del taller', 'no tiene', '', ''],
  ]);
  await expect(getButton(page, 'Importar 3 clientes')).toBeVisible();
  await captureScreen(page, 'transfer-customers-review');
  await press(page, 'Importar 3 clientes');
  await press(page, 'Listo');
  await captureScreen(page, 'transfer-customers-imported');
});

test('a long file while an answer is applied', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Productos');
  await press(page, 'Importar archivo');
  await pickImportFile(page, [
    ['Producto', 'P. Venta', 'P. Mayoreo'],
    ...Array.from({ length: 19_000 }, (_, index) => [`Tornillo ${index}`, 3, 2]),
  ]);
  await expect(getButton(page, /^Importar \d+/)).toBeVisible({ timeout: 60_000 });
  // Planning resumes on a timer of 0 ms, so without those timers it stays at its first yield.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs) => (delayMs === 0 ? 0 : setTimeout(handler, delayMs));
  });
  await page.getByRole('radio', { name: /6/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Revisando las filas…' })).toBeVisible();
  await captureScreen(page, 'transfer-import-planning');
});
