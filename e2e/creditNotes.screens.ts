import { expect, test, type Page } from '@playwright/test';

import { getButton, getText, openMenuEntry, openStore, press } from './support/app';
import { captureScreen } from './support/captureScreen';
import { capturePdf, fillIssuer, requestCancellation } from './support/invoices';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { createIssuerRfc, TEST_RECEIVER } from '../dev/sat/testInvoices';

/** A credit sale of 400.00, of which the customer has paid 150.00. */
function buildStore() {
  const store = new MemoryStore();
  const shiftId = store.openShift(50_000);
  const customerId = store.addCustomer({
    name: 'Fonda del Mercado',
    creditLimitCents: 200_000,
    taxDetails: TEST_RECEIVER,
  });
  const lines = [
    {
      product: store.addProduct({ name: 'Frijol negro 5 kg', priceCents: 14_450, taxRate: 'iva0' }),
    },
    {
      product: store.addProduct({ name: 'Detergente 9 kg', priceCents: 25_550, taxRate: 'iva16' }),
    },
  ];
  store.addSale({ shiftId, customerId, lines, method: 'credit' });
  store.applyItem('customerPayment.create', customerId, {
    shiftId,
    method: 'transfer',
    amountCents: 15_000,
  });
  return store;
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text)).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, `invoices-${name}`);
}

test('a deferred invoice, its complement and a credit note', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Facturas');
  await press(page, 'Configurar');
  await fillIssuer(page, createIssuerRfc());
  await press(page, 'Guardar');
  await expect(getText(page, 'Datos fiscales guardados')).toBeVisible({ timeout: 90_000 });

  await press(page, 'Factura');
  await page.getByRole('checkbox', { name: /Z-0001/ }).click();
  await press(page, /^Facturar 1/);
  await captureWhenVisible(page, 'Aún no se paga completa', 'deferred-editor');
  await press(page, /^Timbrar/);
  await expect(getButton(page, /Complemento F-2.*Timbrada/)).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'invoices-deferred');

  await press(page, /Complemento F-2/);
  await captureWhenVisible(page, 'Saldo anterior', 'complement');
  await capturePdf(page, 'invoices-complement-pdf');
  await press(page, 'Atrás');

  await press(page, /^Z-0001/);
  await press(page, 'Devolver o cambiar');
  await press(page, /^Sumar Frijol/);
  await captureScreen(page, 'invoices-return');
  await press(page, /^Devolver \$/);
  await press(page, 'Sí, devolver');
  await captureWhenVisible(page, 'Hacer nota de crédito', 'credit-note-offer');
  await press(page, 'Hacer nota de crédito');
  await captureWhenVisible(page, '¿Timbrar la nota de crédito?', 'credit-note-confirm');
  await press(page, 'Timbrar');
  await expect(getButton(page, 'Cancelar nota de crédito')).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'invoices-credit-note');
  await capturePdf(page, 'invoices-credit-note-pdf');

  await press(page, /F-1 ·/);
  await press(page, 'Cancelar factura');
  await captureWhenVisible(page, 'Cancela o descarta esos primero', 'cancel-related-first');
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar' }).last().click();
  await press(page, /Complemento F-2/);
  await press(page, 'Cancelar complemento');
  await requestCancellation(page, /sin sustituta/);
  await expect(getText(page, 'Ya no es válida')).toBeVisible({ timeout: 90_000 });
  await press(page, 'Atrás');
  await getText(page, 'Falta un complemento de pago').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-complement-missing');
});
