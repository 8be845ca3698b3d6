import { DAY_MS } from '@marchante/domain';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { TestPhone } from '@test/TestPhone';
import { createVariedStore } from '@test/variedStore';

import { exportCloses } from './exportCloses';
import { exportCustomers } from './exportCustomers';
import { exportProducts } from './exportProducts';
import { exportSales } from './exportSales';

const t = i18n.getFixedT('es');
const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

async function openPhone(store) {
  const phone = await new TestPhone(new MemoryServer(store)).signIn();
  phones.push(phone);
  return phone;
}

const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

describe('Excel', () => {
  async function exportWater() {
    const csv = exportProducts((await openPhone(createVariedStore())).workspace, t);
    return { csv, record: parseRecords(csv).find(({ Nombre }) => Nombre.includes('Agua')) };
  }

  test('gets a byte order mark', async () => {
    expect((await exportWater()).csv.startsWith('\ufeffNombre,')).toBe(true);
  });

  test('gets text that begins like a formula as text', async () => {
    expect((await exportWater()).record).toMatchObject({
      Nombre: `'=Agua "pura", 1 L`,
      Categoría: "'+Bebidas",
    });
  });

  test('gets a negative number as a number', async () => {
    expect((await exportWater()).record.Existencias).toBe('-2');
  });

  test('gets a code as text', async () => {
    expect((await exportWater()).record.SKU).toBe('007\t');
  });
});

describe('sales', () => {
  function createStoreWithSale(createdAtMs) {
    const store = new MemoryStore();
    const lines = [
      { product: store.addProduct({ name: 'Sal', priceCents: 900 }), quantityMilli: 2000 },
      { product: store.addProduct({ name: 'Pan', priceCents: 300 }) },
    ];
    const sale = store.addSale(
      { shiftId: store.openShift(0, { createdAtMs }), lines },
      { createdAtMs },
    );
    return { store, month: sale.businessDate.slice(0, 7) };
  }

  test('have a row per line, with the sale total on the first', async () => {
    const { store, month } = createStoreWithSale(Date.now());
    const phone = await openPhone(store);
    phone.setConnected(false);

    expect(parseRecords(await exportSales(phone.workspace, t, month))).toMatchObject([
      {
        Producto: 'Sal',
        Cantidad: '2',
        Importe: '18.00',
        'Total de la venta': '21.00',
        'Formas de pago': 'Efectivo 21.00',
      },
      { Producto: 'Pan', Cantidad: '1', Importe: '3.00', 'Total de la venta': '' },
    ]);
  });

  test('of a month that the phone does not keep load online', async () => {
    const { store, month } = createStoreWithSale(Date.now() - 120 * DAY_MS);
    const phone = await openPhone(store);
    await phone.restart();
    expect(phone.workspace.documents.getDocuments('sales')).toEqual([]);

    expect(parseRecords(await exportSales(phone.workspace, t, month))).toHaveLength(2);
  });

  test('of such a month are refused offline instead of exported incomplete', async () => {
    const { store, month } = createStoreWithSale(Date.now() - 120 * DAY_MS);
    const phone = await openPhone(store);
    phone.setConnected(false);

    await expect(exportSales(phone.workspace, t, month)).rejects.toMatchObject({ code: 'offline' });
  });
});

test('customers include their balance', async () => {
  const store = new MemoryStore();
  store.addCustomer({ name: 'Doña Mari', creditLimitCents: 100_000, balanceCents: 70_000 });

  expect(parseRecords(exportCustomers((await openPhone(store)).workspace, t))).toMatchObject([
    { Nombre: 'Doña Mari', Debe: '700.00', 'Límite de fiado': '1000.00' },
  ]);
});

test('closes include profit and the difference, and omit open shifts', async () => {
  const store = new MemoryStore();
  const shiftId = store.openShift(50_000);
  store.addSale({
    shiftId,
    lines: [{ product: store.addProduct({ priceCents: 20_000, costCents: 15_000 }) }],
  });
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 69_000 });
  store.openShift();

  expect(parseRecords(await exportCloses((await openPhone(store)).workspace, t))).toMatchObject([
    { Efectivo: '200.00', Ganancia: '50.00', 'Efectivo esperado': '700.00', Diferencia: '-10.00' },
  ]);
});

test('a close in which no sale has a cost has an empty profit', async () => {
  const store = new MemoryStore();
  const shiftId = store.openShift();
  store.addSale({ shiftId, lines: [{ product: store.addProduct({ priceCents: 20_000 }) }] });
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 20_000 });

  expect(parseRecords(await exportCloses((await openPhone(store)).workspace, t))).toMatchObject([
    { Ganancia: '', 'Ventas sin costo': '200.00' },
  ]);
});
