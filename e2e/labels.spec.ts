import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, test, type Browser } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { getButton, openStore, openTab, press, scanBarcode } from './support/app';
import { MemoryStore } from '../dev/memory/MemoryStore';

/** About 200 dpi, as a cheap printer. */
const PRINT_SCALE = 2;

// The library's default downloads its binary.
const wasmFile = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** Renders `html` and returns the code that ZXing reads in each of its labels. */
async function decodeLabels(browser: Browser, html: string): Promise<string[]> {
  const page = await browser.newPage({
    deviceScaleFactor: PRINT_SCALE,
    viewport: { width: 816, height: 1056 },
  });
  await page.setContent(html);
  const codes: string[] = [];
  for (const label of await page.locator('article').all()) {
    const results = await readBarcodes(await label.screenshot());
    codes.push(...results.map(({ text }) => text));
  }
  await page.close();
  return codes;
}

for (const paper of ['Hoja carta', 'Papel de tickets']) {
  test(`each barcode printed on "${paper}" sells its product`, async ({ page, browser }) => {
    const store = new MemoryStore({ plan: 'basic' });
    const model = { groupId: randomUUID(), groupName: 'Tenis', color: '' };
    store.addProduct({ name: 'Tenis 22', priceCents: 38_000, variant: { ...model, size: '22' } });
    store.addProduct({ name: 'Tenis 23', priceCents: 42_000, variant: { ...model, size: '23' } });
    store.addProduct({ name: 'Tornillo', priceCents: 150, barcodes: ['TOR-14X2-GALV1'] });
    await openStore(page, store);
    await openTab(page, 'Productos');
    await press(page, 'Más acciones');
    await press(page, /^Etiquetas/);
    await press(page, 'Elegir todos');
    await press(page, 'Imprimir 3 etiquetas');
    await page.getByRole('radio', { name: paper }).click();
    await press(page, 'Imprimir');
    const html = await page.locator('#share-preview iframe').getAttribute('srcdoc');
    await press(page, 'Close preview');
    const codes = await decodeLabels(browser, html ?? '');

    await press(page, 'Atrás');
    await openTab(page, 'Vender');
    for (const [index, total] of ['$380.00', '$800.00', '$801.50'].entries()) {
      await scanBarcode(page, codes[index] ?? '');
      await expect(getButton(page, `Cobrar ${total}`)).toBeVisible();
    }
  });
}
