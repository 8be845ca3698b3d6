import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import {
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  setConnected,
} from './support/app';
import { addProduct, openPayment, pay } from './support/checkout';
import { certification, fillIssuer, fillReceiver, requestCancellation } from './support/invoices';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { createIssuerRfc, setTestIssuer } from '../dev/sat/testInvoices';

const PRODUCT_NAME = 'Refresco 600 ml';

function buildStore() {
  const store = new MemoryStore();
  store.addProduct({ name: PRODUCT_NAME, priceCents: 1900, taxRate: 'iva16', stockMilli: 24_000 });
  return store;
}

async function sellAndOpenEditor(page: Page) {
  await addProduct(page, PRODUCT_NAME);
  await openPayment(page, '0');
  await pay(page);
  await press(page, 'Facturar');
}

test(
  'an RFC of 11 characters disables stamping with a format error',
  { tag: '@check-8' },
  async ({ page }) => {
    const store = buildStore();
    setTestIssuer(store);
    await openStore(page, store);
    await sellAndOpenEditor(page);
    await fillReceiver(page);
    await expect(getButton(page, /^Timbrar/)).toBeEnabled();

    await fillField(page, 'RFC', 'FME150620KT');

    await expect(getText(page, 'El RFC tiene 12 o 13 caracteres')).toBeVisible();
    await expect(getButton(page, /^Timbrar/)).toBeDisabled();
  },
);

test('an invoice requested offline is stamped, shared and cancelled', async ({ page }) => {
  const rfc = createIssuerRfc();
  await openStore(page, buildStore());

  await test.step('set up the issuer', async () => {
    await openMenuEntry(page, 'Facturas');
    await press(page, 'Configurar');
    await fillIssuer(page, rfc);
    await press(page, 'Guardar');
    await expect(getText(page, 'Datos fiscales guardados')).toBeVisible();
    await expect(getText(page, 'Faltan tus datos fiscales')).toBeHidden();
    await press(page, 'Atrás');
  });

  await test.step('request it offline', async () => {
    await setConnected(page, false);
    await openTab(page, 'Vender');
    await sellAndOpenEditor(page);
    await fillReceiver(page);
    await press(page, 'Timbrar después $19.00');
    await expect(getText(page, 'Se timbra sola al volver la señal')).toBeVisible();
    expect(await certification.getStamps(rfc)).toEqual([]);
  });

  await setConnected(page, true);
  await expect(getText(page, 'Folio fiscal (UUID)')).toBeVisible({ timeout: 90_000 });
  const [record] = await certification.getStamps(rfc);
  await expect(getText(page, record.uuid)).toBeVisible();

  await test.step('share the PDF and the XML', async () => {
    await press(page, 'Compartir PDF');
    const pdfPage = page.frameLocator('#share-preview iframe');
    await expect(pdfPage.getByText(`Folio fiscal: ${record.uuid}`)).toBeAttached();
    await expect(pdfPage.locator('.qr svg')).toBeAttached();
    await press(page, 'Close preview');

    const download = page.waitForEvent('download');
    await press(page, 'XML');
    expect(await readFile(await (await download).path(), 'utf8')).toBe(record.stampedXml);
  });

  await test.step('cancel it', async () => {
    await press(page, 'Cancelar factura');
    await requestCancellation(page, /sin sustituta/);
    await expect(getText(page, /^Cancelada$/)).toBeVisible();
    expect(await certification.getStamps(rfc)).toMatchObject([{ status: 'Cancelado' }]);
  });
});
