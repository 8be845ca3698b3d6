import { randomUUID } from 'node:crypto';

import { PROFILE_ID } from '@marchante/domain';

import { i18n } from '@/i18n';
import { addSupplier, buildPurchaseLine } from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { addVoid } from '@dev/memory/reversals';
import { addInvoice, markStamped, setTestIssuer } from '@dev/sat/testInvoices';
import { MemoryServer } from '@test/MemoryServer';
import { addReceipt } from '@test/oldShop';
import { readWorkbook } from '@test/readWorkbook';
import { TestPhone } from '@test/TestPhone';

import { exportWorkbook } from './exportWorkbook';

/** The month is older than a phone's history, so every query goes to the server. */
const MONTH = '2024-05';
const getOptions = (localTime) => ({ createdAtMs: Date.parse(`${localTime}:00-06:00`) });
const IN_MONTH = getOptions('2024-05-15T10:30');

let store;
let shiftId;
let phone;

beforeEach(() => {
  store = new MemoryStore();
  store.setDocument('profile', PROFILE_ID, getOptions('2024-01-01T00:00'));
  shiftId = store.openShift(0, IN_MONTH);
});

afterEach(() => phone.close());

const addSale = (product = {}, sale = {}, options = IN_MONTH) =>
  store.addSale({ shiftId, lines: [{ product: store.addProduct(product) }], ...sale }, options);

async function openWorkbook({ isConnected = true } = {}) {
  phone = await new TestPhone(new MemoryServer(store)).signIn();
  phone.setConnected(isConnected);
  return readWorkbook(await exportWorkbook(phone.workspace, i18n.getFixedT('es'), MONTH));
}

test("IVA's base includes IEPS", async () => {
  addSale({ priceCents: 12_528, taxRate: 'iva16', iepsBasisPoints: 800 });

  expect((await openWorkbook()).findSummaryRow('16%')).toEqual(['16%', 100, 8, 17.28, 0, 125.28]);
});

test('an unset rate shows no tax amount', async () => {
  addSale({ priceCents: 5000, taxRate: null });

  expect((await openWorkbook()).getRecords('Ventas')).toMatchObject([
    { Subtotal: 'Sin tasa', IVA: 'Sin tasa', 'Importe sin tasa': 50, Total: 50 },
  ]);
});

test('a rate that was chosen after the sale applies to it', async () => {
  const { lines } = addSale({ priceCents: 11_600, taxRate: null });
  store.setDocument('products', lines[0].productId, { taxRate: 'iva16' });

  expect((await openWorkbook()).getRecords('Ventas')).toMatchObject([{ IVA: 16 }]);
});

test('a voided sale is listed with no income', async () => {
  addVoid(store, addSale().id, IN_MONTH);

  expect((await openWorkbook()).getRecords('Ventas')).toMatchObject([
    { Estado: 'Cancelada', Total: 0 },
  ]);
});

test('a sale counts as invoiced only once its invoice is stamped', async () => {
  setTestIssuer(store);
  markStamped(store, addInvoice(store, [addSale({ priceCents: 100 })], {}, IN_MONTH));
  addInvoice(store, [addSale({ priceCents: 200 })], {}, IN_MONTH);
  addSale({ priceCents: 300 });

  expect((await openWorkbook()).getRecords('Impuestos')).toMatchObject([
    { Facturación: 'Facturado a un cliente', Total: 1 },
    { Facturación: 'Factura sin timbrar', Total: 2 },
    { Facturación: 'Sin facturar', Total: 3 },
  ]);
});

test("the month and its times are the store's", async () => {
  for (const time of ['2024-04-30T23:50', '2024-05-31T23:50', '2024-06-01T00:10'])
    addSale({}, {}, getOptions(time));

  expect((await openWorkbook()).getRecords('Ventas', { raw: false })).toMatchObject([
    { Fecha: '2024-05-31 23:50' },
  ]);
});

test('a sale with no cost stays out of the result', async () => {
  addSale({ priceCents: 2000 });
  addSale({ priceCents: 1000, costCents: 700 });

  const workbook = await openWorkbook();

  expect(workbook.findSummaryRow('Te quedó')[1]).toBe(3);
  expect(workbook.findSummaryRow('Ventas sin costo')[1]).toBe(20);
});

test('the result is unknown when no sale has a cost', async () => {
  addSale({ priceCents: 2000 });

  expect((await openWorkbook()).findSummaryRow('Te quedó')[1]).toBe('Sin costos');
});

test('a delivery with no cost shows no total', async () => {
  const lines = [buildPurchaseLine(store, { product: store.addProduct() })];
  addReceipt(store, { lines, supplierId: addSupplier(store) }, IN_MONTH);

  expect((await openWorkbook()).getRecords('Compras')).toMatchObject([
    { Proveedor: 'Distribuidora del Valle', 'Productos sin costo': 1, Total: 'Sin costo' },
  ]);
});

test('an open shift shows no count', async () => {
  expect((await openWorkbook()).getRecords('Cortes')).toMatchObject([
    { 'Efectivo contado': 'Sin corte', Diferencia: 'Sin corte' },
  ]);
});

test('a voided cash movement is left out', async () => {
  const movement = { shiftId, direction: 'out', amountCents: 500, reason: 'Gas' };
  const id = store.applyItem('cashMovement.create', randomUUID(), movement, IN_MONTH);
  store.applyItem('cashMovementVoid.create', id, {}, IN_MONTH);

  expect((await openWorkbook()).getRecords('Efectivo')).toEqual([]);
});

test.each(['=SUM(A1:A9)', '007', '1/2', '<b>A & B</b>', '_x0041_'])(
  'the note %s stays text',
  async (note) => {
    const expense = { businessDate: '2024-05-15', category: 'rent', amountCents: 100, note };
    store.applyItem('expense.create', randomUUID(), expense, IN_MONTH);

    const { t: type, v: value, f: formula } = (await openWorkbook()).sheets.Gastos.C2;

    expect({ type, value, formula }).toEqual({ type: 's', value: note, formula: undefined });
  },
);

test('a month that the phone lacks is refused offline', async () => {
  await expect(openWorkbook({ isConnected: false })).rejects.toMatchObject({ code: 'offline' });
});
