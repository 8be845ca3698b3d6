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

/** Opens a new store, saves its issuer on the tax details screen, and returns the issuer's RFC. */
async function setUpIssuer(page: Page) {
  const rfc = createIssuerRfc();
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Facturas');
  await press(page, 'Configurar');
  await fillIssuer(page, rfc);
  await press(page, 'Guardar');
  await expect(getText(page, 'Datos fiscales guardados')).toBeVisible();
  await expect(getText(page, 'Faltan tus datos fiscales')).toBeHidden();
  await press(page, 'Atrás');
  return rfc;
}

async function requestInvoice(page: Page, buttonName: string | RegExp) {
  await openTab(page, 'Vender');
  await sellAndOpenEditor(page);
  await fillReceiver(page);
  await press(page, buttonName);
}

/** Resolves with the provider's record once the invoice's screen shows its stamp. */
async function waitForStamp(page: Page, rfc: string) {
  await expect(getText(page, 'Folio fiscal (UUID)')).toBeVisible({ timeout: 90_000 });
  const [record] = await certification.getStamps(rfc);
  return record;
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

test('an invoice requested offline is stamped once the connection returns', async ({ page }) => {
  const rfc = await setUpIssuer(page);
  await setConnected(page, false);
  await requestInvoice(page, 'Timbrar después $19.00');
  await expect(getText(page, 'Se timbra sola al volver la señal')).toBeVisible();
  expect(await certification.getStamps(rfc)).toEqual([]);

  await setConnected(page, true);

  const record = await waitForStamp(page, rfc);
  await expect(getText(page, record.uuid)).toBeVisible();
});

test.describe('a stamped invoice', () => {
  let rfc;
  let record;

  test.beforeEach(async ({ page }) => {
    rfc = await setUpIssuer(page);
    await requestInvoice(page, /^Timbrar/);
    record = await waitForStamp(page, rfc);
  });

  test('is shared as a PDF with its UUID and QR code', async ({ page }) => {
    await press(page, 'Compartir PDF');

    const pdfPage = page.frameLocator('#share-preview iframe');
    await expect(pdfPage.getByText(`Folio fiscal: ${record.uuid}`)).toBeAttached();
    await expect(pdfPage.locator('.qr svg')).toBeAttached();
  });

  test("is shared as the provider's XML", async ({ page }) => {
    const download = page.waitForEvent('download');
    await press(page, 'XML');

    expect(await readFile(await (await download).path(), 'utf8')).toBe(record.stampedXml);
  });

  test('is cancelled at the provider', async ({ page }) => {
    await press(page, 'Cancelar factura');
    await requestCancellation(page, /sin sustituta/);

    await expect(getText(page, /^Cancelada$/)).toBeVisible();
    expect(await certification.getStamps(rfc)).toMatchObject([{ status: 'Cancelado' }]);
  });
});
