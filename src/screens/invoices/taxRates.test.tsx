import { randomUUID } from 'node:crypto';

import { DEFAULT_PERMISSIONS, listUnratedItems } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addInvoice, setTestIssuer, TEST_RECEIVER } from '@dev/sat/testInvoices';
import { expectSingleText, openMenuEntry, press, renderApp } from '@test/renderApp';

const FAILED_FIELDS = { status: 'failed', error: { code: 'tax_rate_missing' } };

let store;

beforeEach(() => {
  store = new MemoryStore();
  setTestIssuer(store);
});

function addUnratedSale(name, author) {
  const product = store.addProduct({ name, priceCents: 11_600, taxRate: null });
  const customerId = store.addCustomer({ taxDetails: TEST_RECEIVER });
  return store.addSale(
    { shiftId: store.openShift(0, author), lines: [{ product }], customerId },
    author,
  );
}

function addBareAmountSale() {
  const sale = addUnratedSale('Varios');
  store.setDocument('sales', sale.id, { lines: [{ ...sale.lines[0], productId: null }] });
  return store.requireDocument('sales', sale.id);
}

async function openInvoices(options) {
  const app = await renderApp({ store, ...options });
  app.server.callables.previewGlobalInvoice = () => ({
    saleCount: 1,
    totalCents: 11_600,
    unpaidSaleCount: 0,
    unratedItems: listUnratedItems(store.getDocuments('sales'), 'global'),
  });
  await openMenuEntry(/^Facturas/);
}

async function openEditor(sale, options) {
  await openInvoices(options);
  await press('Factura');
  await press(new RegExp(sale.receiptNumber), 'checkbox');
  await press(/^Facturar \d/);
}

async function chooseRate(label) {
  await press(label, 'radio');
  await press('Confirmar IVA');
}

describe('a named invoice', () => {
  test('saves the confirmed suggestion and applies it to the sale', async () => {
    await openEditor(addUnratedSale('Tenis escolar'));
    await press('Confirmar IVA');

    expect(await screen.findByLabelText('IVA 16%: $16.00')).toBeOnTheScreen();
    expect(store.getDocuments('products')).toMatchObject([{ taxRate: 'iva16' }]);
  });

  test('cannot continue while an item without a suggestion is unanswered', async () => {
    await openEditor(addBareAmountSale());

    expect(screen.getByRole('button', { name: 'Falta elegir 1' })).toBeDisabled();
  });

  test("keeps a bare amount's rate in its request", async () => {
    await openEditor(addBareAmountSale());
    await chooseRate('16%');
    await press(/^Timbrar/);

    await expectSingleText('Timbrando');
    expect(store.getDocuments('invoices')[0].content.unlistedTaxRates).toEqual([
      { name: 'Varios', unitPriceCents: 11_600, taxRate: 'iva16' },
    ]);
  });

  test('is saved for the owner by a cashier who may not edit the catalog', async () => {
    const permissions = [...DEFAULT_PERMISSIONS.cashier, 'issueInvoices'];
    const memberId = store.addMember('cashier', { permissions });
    await openEditor(addUnratedSale('Tenis escolar', { authorId: memberId }), { memberId });
    await press('Guardar para el dueño');

    await screen.findByText('Por timbrar');
    expect(store.getDocuments('invoices')).toMatchObject([
      { content: { receiver: TEST_RECEIVER } },
    ]);
  });

  test('that failed for a missing rate is finished by the owner', async () => {
    const invoiceId = addInvoice(store, [addUnratedSale('Tenis escolar')]);
    store.setDocument('invoices', invoiceId, FAILED_FIELDS);
    await openInvoices();
    await press(/FONDA DEL MERCADO/);
    await press('Elegir IVA');
    await press('Confirmar IVA');
    await press(/^Timbrar/);

    await expectSingleText('Timbrando');
    expect(store.requireDocument('invoices', invoiceId).amounts.totalCents).toBe(11_600);
  });
});

describe('a global invoice', () => {
  async function chooseRateAndStamp() {
    await press('Elegir IVA');
    await chooseRate('0%');
    await press(/^Timbrar \$/);
    await press('Timbrar');
    await expectSingleText('Timbrando');
  }

  const expectedInvoice = {
    status: 'draft',
    content: { unlistedTaxRates: [{ name: 'Varios', unitPriceCents: null, taxRate: 'iva0' }] },
  };

  test('asks for the missing rates before it is requested', async () => {
    addBareAmountSale();
    await openInvoices();
    await press(/^Hacer factura global/);

    await chooseRateAndStamp();

    expect(store.getDocuments('invoices')).toMatchObject([expectedInvoice]);
  });

  test('that failed for a missing rate is retried with it', async () => {
    const request = { periodicity: 'daily', date: addBareAmountSale().businessDate };
    store.setDocument(
      'invoices',
      store.applyItem('globalInvoice.create', randomUUID(), request),
      FAILED_FIELDS,
    );
    await openInvoices();
    await press(/^Factura global/);
    await press('Elegir IVA');

    await chooseRateAndStamp();

    expect(store.getDocuments('invoices')).toMatchObject([expectedInvoice]);
  });
});
