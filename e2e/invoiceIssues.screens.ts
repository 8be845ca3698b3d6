import { randomUUID } from 'node:crypto';

import { DEFAULT_PERMISSIONS } from '@marchante/domain';
import { expect, test, type Page } from '@playwright/test';

import { fillField, getButton, getText, openMenuEntry, openStore, press } from './support/app';
import { captureScreen } from './support/captureScreen';
import { MemoryStore } from '../dev/memory/MemoryStore';
import {
  addInvoice,
  buildInvoiceDetails,
  markStamped,
  setTestIssuer,
  TEST_RECEIVER,
} from '../dev/sat/testInvoices';

const UNRATED_PRODUCTS = [
  ['Refresco de cola 600 ml', 'Bebidas'],
  ['Agua mineral 600 ml', 'Bebidas'],
  ['Jugo de naranja 1 L', 'Bebidas'],
  ['Té helado de limón 600 ml', 'Bebidas'],
  ['Jitomate', 'Verduras'],
  ['Cebolla blanca', 'Verduras'],
  ['Varios', ''],
];

function createStore() {
  const store = new MemoryStore();
  setTestIssuer(store);
  return store;
}

function addUnratedSale(store, author?) {
  const lines = UNRATED_PRODUCTS.map(([name, category]) => ({
    product: store.addProduct({ name, category, priceCents: 2000, taxRate: null }),
  }));
  const sale = store.addSale({ shiftId: store.openShift(0, author), lines }, author);
  store.setDocument('sales', sale.id, {
    lines: sale.lines.map((line) => (line.name === 'Varios' ? { ...line, productId: null } : line)),
  });
  return sale;
}

async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text)).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, `invoices-${name}`);
}

test('missing IVA rates', async ({ page }) => {
  const store = createStore();
  const request = { periodicity: 'daily', date: addUnratedSale(store).businessDate };
  store.setDocument('invoices', store.applyItem('globalInvoice.create', randomUUID(), request), {
    status: 'failed',
    error: { code: 'tax_rate_missing' },
  });
  await openStore(page, store);
  await openMenuEntry(page, 'Facturas');
  await press(page, /^Hacer factura global/);
  await press(page, /^Periodicidad:/);
  await press(page, 'Diaria');
  await captureWhenVisible(page, 'ya tiene una factura global', 'global-unstamped');

  await press(page, 'Abrir esa factura');
  await captureWhenVisible(page, 'Elígelo para timbrarla', 'detail-rates-missing');
  await press(page, 'Elegir IVA');
  await captureWhenVisible(page, 'Sin facturar', 'global-rates-missing');
  await press(page, 'Elegir IVA');
  await captureWhenVisible(page, 'Fuera del catálogo', 'rates');
  await page.getByRole('radio', { name: '16%' }).first().click();
  await press(page, 'Elegir uno por uno');
  await getText(page, /^Jitomate$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices-rates-expanded');
  await press(page, 'Confirmar IVA');
  await expect(getButton(page, 'Timbrar $140.00')).toBeEnabled();
});

test("a cashier's invoices", async ({ page }) => {
  const store = createStore();
  const permissions = [...DEFAULT_PERMISSIONS.cashier, 'issueInvoices'];
  const author = { authorId: store.addMember('cashier', { permissions }) };
  const [heldSale] = [addUnratedSale(store, author), addUnratedSale(store, author)];
  const request = { periodicity: 'daily', date: heldSale.businessDate };
  const invoiceId = store.applyItem('globalInvoice.create', randomUUID(), request);
  markStamped(store, invoiceId);
  store.setDocument('sales', heldSale.id, { invoiceId });
  await openStore(page, store, author.authorId);

  await openMenuEntry(page, 'Historial de ventas');
  await press(page, /-0001/);
  await press(page, 'Factura');
  await captureWhenVisible(page, 'ya está en la factura global', 'unreadable');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await press(page, /-0002/);
  await press(page, 'Facturar');
  await captureWhenVisible(page, 'Falta elegir el IVA', 'editor-rates-missing');
});

test('stamped invoices that need attention', async ({ page }) => {
  const store = createStore();
  const shiftId = store.openShift();
  const lines = [{ product: store.addProduct({ priceCents: 58_000, taxRate: 'iva16' }) }];
  function addStampedInvoice(legalName: string, folio: number, fields = {}) {
    const sale = store.addSale({ shiftId, lines });
    const invoiceId = addInvoice(store, [sale], { receiver: { ...TEST_RECEIVER, legalName } });
    markStamped(store, invoiceId, folio);
    store.setDocument('invoices', invoiceId, fields);
    return { saleId: sale.id, invoiceId };
  }
  store.applyItem('saleVoid.create', addStampedInvoice('TORTILLAS DEL SOL', 1).saleId, { shiftId });
  addStampedInvoice('HOTEL LAS PALMAS', 2, { error: { code: 'invoice_not_cancellable' } });
  const replaced = addStampedInvoice('CONSTRUCTORA DEL NORTE', 3, {
    error: { code: 'cancellation_rejected' },
  });
  const replacement = {
    details: buildInvoiceDetails(),
    saleIds: [replaced.saleId],
    replacedInvoiceId: replaced.invoiceId,
  };
  markStamped(store, store.applyItem('invoice.create', randomUUID(), replacement), 4);
  addStampedInvoice('PANADERÍA LA ESPIGA', 5, {
    stamp: {
      uuid: randomUUID().toUpperCase(),
      stampedAtMs: Date.now(),
      issuerRfc: 'GOMA750101AB1',
    },
  });
  await openStore(page, store);

  await openMenuEntry(page, 'Facturas');
  await captureWhenVisible(page, '3 facturas necesitan', 'list-attention');
  for (const [receiver, text, name] of [
    [/TORTILLAS/, 'Una venta cambió', 'sales-changed'],
    [/HOTEL/, 'No se pudo cancelar', 'not-cancelled'],
    [/CONSTRUCTORA/, 'siguen vigentes', 'duplicated'],
    [/PANADERÍA/, 'Consultar al SAT', 'former-issuer'],
  ]) {
    await press(page, receiver);
    await getText(page, text).scrollIntoViewIfNeeded();
    await captureScreen(page, `invoices-detail-${name}`);
    await press(page, 'Atrás');
  }

  await press(page, 'Datos fiscales');
  await fillField(page, 'RFC', 'GOMA750101AB1');
  await press(page, 'Guardar');
  await captureWhenVisible(page, '¿Cambiar el RFC?', 'settings-rfc-change');
});
