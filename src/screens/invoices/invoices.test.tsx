import { randomUUID } from 'node:crypto';

import { AppError, DAY_MS, DEFAULT_PERMISSIONS, listInvoicePeriods } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addInvoice, markStamped, setTestIssuer, TEST_RECEIVER } from '@dev/sat/testInvoices';
import { expectSingleText, fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

let store, shiftId, product;

beforeEach(() => {
  store = new MemoryStore();
  setTestIssuer(store);
  shiftId = store.openShift();
  product = store.addProduct({ priceCents: 11_600, taxRate: 'iva16' });
});

const addSale = (options = {}, itemOptions) =>
  store.addSale({ shiftId, lines: [{ product }], ...options }, itemOptions);

function addStampedInvoice(sale = addSale(), details) {
  const invoiceId = addInvoice(store, [sale], details);
  markStamped(store, invoiceId);
  return invoiceId;
}

function addFailedInvoice(sale = addSale()) {
  const invoiceId = addInvoice(store, [sale]);
  const error = { providerMessage: 'CFDI40147: El código postal no coincide.' };
  store.setDocument('invoices', invoiceId, { status: 'failed', error });
  return invoiceId;
}

const addGlobalInvoice = (date) =>
  store.applyItem('globalInvoice.create', randomUUID(), { periodicity: 'daily', date });

async function openInvoices(options) {
  const app = await renderApp({ store, ...options });
  await openMenuEntry(/^Facturas/);
  return app;
}

async function openEditor(sales, options) {
  const app = await openInvoices(options);
  await press('Factura');
  for (const sale of sales) await press(new RegExp(sale.receiptNumber), 'checkbox');
  await press(/^Facturar \d/);
  return app;
}

async function openInvoice(options) {
  const app = await openInvoices(options);
  await press(/FONDA DEL MERCADO/);
  return app;
}

describe('the editor', () => {
  test('requests one invoice for several sales from typed details', async () => {
    await openEditor([addSale(), addSale()]);
    await fillField('RFC', 'fme 150620 kt4');
    await fillField('Nombre o razón social', 'Fonda del Mercado SA de CV');
    await fillField('Código postal fiscal', '06700');
    await press(/^Régimen fiscal/);
    await press(/^601/);
    await press(/^Uso del CFDI/);
    await press(/^G01/);
    await press('Timbrar $232.00');

    await expectSingleText('Timbrando');
    expect(store.getDocuments('invoices')).toMatchObject([
      { content: { receiver: TEST_RECEIVER }, amounts: { saleCount: 2 } },
    ]);
  });

  test('disables stamping for an RFC of 11 characters', async () => {
    await openEditor([addSale()]);
    await fillField('RFC', 'FME150620KT');

    await expectSingleText(/El RFC tiene 12 o 13 caracteres/);
    expect(screen.getByRole('button', { name: /^Timbrar/ })).toBeDisabled();
  });

  test("starts from the details of the sale's customer", async () => {
    await openEditor([addSale({ customerId: store.addCustomer({ taxDetails: TEST_RECEIVER }) })]);

    expect(screen.getByLabelText('RFC')).toHaveDisplayValue(TEST_RECEIVER.rfc);
  });

  test('clears the details when the next customer has none', async () => {
    store.addCustomer({ name: 'Lupita' });
    await openEditor([
      addSale({ customerId: store.addCustomer({ name: 'Fonda', taxDetails: TEST_RECEIVER }) }),
    ]);
    await press('Fonda');
    await press(/Lupita/);

    expect(screen.getByLabelText('RFC')).toHaveDisplayValue('');
  });

  test('keeps typed details for a customer who has none', async () => {
    store.addCustomer({ name: 'Lupita' });
    await openEditor([addSale()]);
    await fillField('RFC', TEST_RECEIVER.rfc);
    await press('Elegir cliente');
    await press(/Lupita/);

    expect(screen.getByLabelText('RFC')).toHaveDisplayValue(TEST_RECEIVER.rfc);
  });

  test('completes the details of an RFC that was invoiced before', async () => {
    addStampedInvoice();
    await openEditor([addSale()]);
    await fillField('RFC', TEST_RECEIVER.rfc.toLowerCase());

    expect(screen.getByLabelText('Código postal fiscal')).toHaveDisplayValue(TEST_RECEIVER.zip);
  });

  test('withholds ISR when an individual under regime 626 invoices a company', async () => {
    setTestIssuer(store, { taxRegime: '626' });
    await openEditor([addSale()]);
    await fillField('RFC', TEST_RECEIVER.rfc);

    expect(screen.getByRole('button', { name: 'Timbrar $114.75' })).toBeOnTheScreen();
  });

  test('queues the request without a connection', async () => {
    const customerId = store.addCustomer({ taxDetails: TEST_RECEIVER });
    await openEditor([addSale({ customerId })], { isConnected: false });
    await press(/^Timbrar después/);

    await expectSingleText(/Se timbra sola al volver la señal/);
    expect(store.getDocuments('invoices')).toEqual([]);
  });

  test('asks for the tax details of a store without an issuer', async () => {
    store.setDocument('profile', 'current', { issuer: null });
    await openEditor([addSale()]);

    await expectSingleText('Faltan tus datos fiscales');
    expect(screen.getByRole('button', { name: /^Timbrar/ })).toBeDisabled();
  });
});

test('the picker admits an unpaid credit sale', async () => {
  addSale({ method: 'credit', customerId: store.addCustomer({ creditLimitCents: 50_000 }) });
  await openInvoices();
  await press('Factura');
  await press(/Fiado sin pagar/, 'checkbox');

  expect(screen.getByRole('button', { name: /^Facturar 1 venta/ })).toBeEnabled();
});

describe('the detail', () => {
  test("shows the provider's error verbatim", async () => {
    addFailedInvoice();
    await openInvoice();

    await expectSingleText('CFDI40147: El código postal no coincide.');
  });

  test('corrects a failed invoice whose sale is older than the history on the phone', async () => {
    const invoiceId = addFailedInvoice(addSale({}, { createdAtMs: Date.now() - 60 * DAY_MS }));
    await openInvoice();
    await press('Corregir');
    await fillField('Código postal fiscal', '01000');
    await press(/^Timbrar/);

    await expectSingleText('Timbrando');
    expect(store.requireDocument('invoices', invoiceId).content.receiver.zip).toBe('01000');
  });

  test('points out an invoice whose sale was voided', async () => {
    const sale = addSale();
    addStampedInvoice(sale);
    store.applyItem('saleVoid.create', sale.id, { shiftId });
    await openInvoice();

    await expectSingleText('Una venta cambió');
  });

  test('says why an invoice of the former RFC cannot be cancelled', async () => {
    addStampedInvoice();
    setTestIssuer(store, { rfc: 'GOMA750101AB1' });
    await openInvoice();

    await expectSingleText(/es del RFC MUPG800315AB1/);
    expect(screen.queryByRole('button', { name: 'Cancelar factura' })).toBeNull();
  });

  test('tells a cashier that the global invoice holds the sale', async () => {
    const permissions = [...DEFAULT_PERMISSIONS.cashier, 'issueInvoices'];
    const author = { authorId: store.addMember('cashier', { permissions }) };
    const sale = addSale({ shiftId: store.openShift(0, author) }, author);
    store.setDocument('sales', sale.id, { invoiceId: addGlobalInvoice(sale.businessDate) });
    const { server } = await renderApp({ store, memberId: author.authorId });
    server.callables.getInvoiceKind = () => ({ kind: 'global' });
    await openMenuEntry('Historial de ventas');
    await press(new RegExp(sale.receiptNumber));
    await press('Factura');

    await expectSingleText('Esta venta ya está en la factura global');
  });

  test('starts reason 01 with the replacement', async () => {
    const invoiceId = addStampedInvoice();
    await openInvoice();
    await press('Cancelar factura');
    await press(/la sustituyo/, 'radio');
    await press('Hacer la sustituta');
    await press(/^Timbrar/);

    await expectSingleText('Sustituye a');
    expect(store.requireDocument('invoices', invoiceId).replacementInvoiceId).not.toBeNull();
  });

  test('says that sharing requires a connection', async () => {
    addStampedInvoice();
    const { phone } = await openInvoice({ isConnected: false });
    await press('Compartir PDF');

    await expectSingleText(/Inténtalo cuando vuelva la señal/);
    expect(phone.sharedItems).toEqual([]);
  });
});

test('the list finds an invoice by its RFC', async () => {
  addStampedInvoice();
  const receiver = { ...TEST_RECEIVER, rfc: 'TSO991022PB6', legalName: 'TORTILLAS DEL SOL' };
  addStampedInvoice(addSale(), { receiver });
  await openInvoices();
  await fillField('Buscar nombre, RFC o folio', 'tso99');

  await expectSingleText('TORTILLAS DEL SOL');
  expect(screen.queryByText('FONDA DEL MERCADO')).toBeNull();
});

test('the list keeps pending an old invoice whose sale is voided now', async () => {
  const old = { createdAtMs: Date.now() - 60 * DAY_MS };
  const sale = addSale({}, old);
  markStamped(store, addInvoice(store, [sale], {}, old));
  store.applyItem('saleVoid.create', sale.id, { shiftId });
  await openInvoices({ isConnected: false });
  await press('Ver');

  await expectSingleText('Por revisar');
});

test("the global invoice leads to its period's failed invoice", async () => {
  const invoiceId = addGlobalInvoice(
    listInvoicePeriods('monthly', addSale().businessDate, 1)[0].startDate,
  );
  store.setDocument('invoices', invoiceId, {
    status: 'failed',
    error: { providerMessage: 'CFDI40139' },
  });
  await openInvoices({ isConnected: false });
  await press(/^Hacer factura global/);
  await press('Abrir esa factura');

  await expectSingleText('CFDI40139');
});

test('the global invoice refuses a period with too many sales', async () => {
  const { server } = await openInvoices();
  server.callables.previewGlobalInvoice = () => {
    throw new AppError('too_many_sales');
  };
  await press(/^Hacer factura global/);

  await expectSingleText(/hasta 10,000 ventas/);
  expect(screen.getByRole('button', { name: /^Timbrar/ })).toBeDisabled();
});

describe('the settings', () => {
  async function openSealUpload() {
    const app = await openInvoices();
    await press('Datos fiscales');
    await press('Cambiar sello');
    return app;
  }

  test('ask for each missing part of a new seal', async () => {
    await openSealUpload();
    await press('Guardar');

    expect(await screen.findAllByText('Falta este dato.')).toHaveLength(3);
  });

  test('warn before the RFC changes', async () => {
    await openInvoices();
    await press('Datos fiscales');
    await fillField('RFC', 'GOMA750101AB1');
    await press('Guardar');

    await expectSingleText(/con MUPG800315AB1 ya no se podrán cancelar/);
  });

  test('refuse a file that is too large for a seal', async () => {
    const { phone } = await openSealUpload();
    phone.pickedFile = { name: 'foto.jpg', byteCount: 3_000_000 };
    await press('Elegir archivo .cer');

    await expectSingleText(/demasiado grande para ser de un sello/);
  });
});
