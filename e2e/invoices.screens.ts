import { DAY_MS, HOUR_MS } from '@marchante/domain';
import { expect, test, type Page } from '@playwright/test';

import {
  fillField,
  getButton,
  getText,
  openMenuEntry,
  openStore,
  press,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  capturePdf,
  certification,
  fillIssuer,
  fillReceiver,
  requestCancellation,
} from './support/invoices';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { createIssuerRfc, TEST_RECEIVER } from '../dev/sat/testInvoices';

function buildStore() {
  const store = new MemoryStore();
  const shiftId = store.openShift(50_000, { createdAtMs: Date.now() - 2 * DAY_MS });
  const customerId = store.addCustomer({ creditLimitCents: 200_000 });
  const products = [
    { name: 'Refresco 600 ml', priceCents: 1900, taxRate: 'iva16', satProductKey: '50202306' },
    {
      name: 'Papas fritas 45 g',
      priceCents: 1700,
      iepsBasisPoints: 800,
      satProductKey: '50192100',
    },
    { name: 'Jitomate', priceCents: 3000, baseUnit: 'kg' },
    { name: 'Detergente 1 kg', priceCents: 4250, taxRate: 'iva16' },
  ].map((product) => store.addProduct(product));
  for (let index = 0; index < 9; index++) {
    const lines = products.slice(index % 3).map((product, lineIndex) => ({
      product,
      quantityMilli: 1000 * (1 + ((index + lineIndex * 2) % 6)),
      discountCents: lineIndex === 0 && index % 2 === 0 ? 500 : 0,
    }));
    store.addSale(
      {
        shiftId,
        lines,
        customerId: index % 2 === 0 && index > 4 ? customerId : null,
        method: index === 8 ? 'credit' : 'cash',
      },
      { createdAtMs: Date.now() - (9 - index) * 4 * HOUR_MS },
    );
  }
  return store;
}

const selectSale = (page: Page, receiptNumber: string) =>
  page.getByRole('checkbox', { name: receiptNumber }).click();

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, `invoices-${name}`);
}

async function requestInvoice(page: Page, receiptNumber: string, receiver) {
  await press(page, 'Factura');
  await selectSale(page, receiptNumber);
  await press(page, /^Facturar 1/);
  await fillReceiver(page, { ...TEST_RECEIVER, ...receiver });
  await press(page, /^Timbrar/);
}

test('invoices', async ({ page }) => {
  const rfc = createIssuerRfc();
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Facturas');
  await captureWhenVisible(page, 'Aún no hay facturas', 'empty');

  await press(page, 'Configurar');
  await captureWhenVisible(page, 'Tu negocio', 'settings');
  await fillIssuer(page, rfc);
  await fillField(page, 'Contraseña de la llave', 'incorrecta');
  await press(page, 'Guardar');
  await captureWhenVisible(page, 'La contraseña no abre la llave', 'settings-error');
  await fillField(page, 'Contraseña de la llave', '12345678a');
  await press(page, 'Guardar');
  await expect(getText(page, 'Datos fiscales guardados')).toBeVisible();
  await expect(getText(page, 'Datos fiscales guardados')).toBeHidden();

  await press(page, 'Factura');
  await selectSale(page, 'Z-0007');
  await selectSale(page, 'Z-0006');
  await captureScreen(page, 'invoices-picker');
  await press(page, /^Facturar 2/);
  await fillField(page, 'RFC', 'FME150620KT');
  await captureWhenVisible(page, 'El RFC tiene 12 o 13', 'editor-invalid');
  await fillReceiver(page);
  await getText(page, /^Total$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-editor-totals');

  await setConnected(page, false);
  await press(page, /^Timbrar después/);
  await captureWhenVisible(page, 'Quedó guardada', 'detail-queued');
  await setConnected(page, true);
  await captureWhenVisible(page, 'Folio fiscal (UUID)', 'detail-stamped');

  await capturePdf(page, 'invoices-pdf');
  await press(page, 'Atrás');

  await requestInvoice(page, 'Z-0005', { rfc: 'TSO991022PB6', legalName: 'Tortillas del Sol' });
  await certification.setBehavior(rfc, 'pending');
  await press(page, 'Cancelar factura');
  await page.getByRole('radio', { name: /no se hizo/ }).click();
  await captureScreen(page, 'invoices-cancel-reasons');
  await requestCancellation(page, /no se hizo/);
  await getButton(page, 'Consultar').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-detail-cancelling');
  await certification.answerCancellation((await certification.getStamps(rfc))[1].uuid, true);
  await press(page, 'Consultar');
  await captureWhenVisible(page, 'Ya no es válida', 'detail-cancelled');
  await getButton(page, 'Compartir acuse del SAT').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-detail-receipt');
  await press(page, 'Atrás');

  await certification.setBehavior(rfc, 'refuse');
  await requestInvoice(page, 'Z-0004', {
    rfc: 'CEN0807154T2',
    legalName: 'Constructora y Edificadora del Norte',
  });
  await captureWhenVisible(page, 'No se pudo timbrar', 'detail-failed');
  await press(page, 'Atrás');

  await certification.setBehavior(rfc, 'fail');
  await press(page, /^Hacer factura global/);
  await press(page, /^Periodicidad:/);
  await press(page, 'Diaria');
  await press(page, /^Periodo:/);
  await page.getByRole('dialog').getByRole('button', { name: /\d{4}/ }).nth(1).click();
  await captureWhenVisible(page, /^\d ventas?$/, 'global');
  await press(page, /^Timbrar \$/);
  await press(page, 'Timbrar');
  await captureWhenVisible(page, 'El servicio no responde', 'detail-delayed');
  await certification.setBehavior(rfc, 'suspend');
  await press(page, 'Reintentar');
  await captureWhenVisible(page, 'Sigue en espera', 'detail-deferred');
  await press(page, 'Atrás');

  await captureScreen(page, 'invoices-list');
  await fillField(page, 'Buscar nombre, RFC o folio', 'ferretería');
  await captureWhenVisible(page, 'Sin resultados', 'no-results');
  await press(page, 'Datos fiscales');
  await getButton(page, 'Cambiar sello').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-settings-saved');
});
