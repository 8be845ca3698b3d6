import { randomUUID } from 'node:crypto';

import { DAY_MS, getPresentations, sortByName } from '@marchante/domain';
import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { MemoryServer } from '@test/MemoryServer';
import { createPickedFile } from '@test/pickedFile';
import { TestPhone } from '@test/TestPhone';

import { exportCloses } from './exportCloses';
import { exportCustomers } from './exportCustomers';
import { exportProducts } from './exportProducts';
import { exportSales } from './exportSales';
import { planStoreImport } from './planStoreImport';
import { readSpreadsheet } from './readSpreadsheet';
import { submitProductChanges } from '../catalog/submitProductChanges';

const t = i18n.getFixedT('es');
const phones = [];
afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.close())));

async function openPhone(store) {
  const phone = await new TestPhone(new MemoryServer(store)).signIn();
  phones.push(phone);
  return phone;
}

const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;

function createVariedStore() {
  const store = new MemoryStore();
  store.addProduct({
    name: '=Agua "pura", 1 L',
    category: '+Bebidas',
    barcodes: ['0036000291452', '015'],
    sku: '007',
    taxRate: 'iva16',
    iepsBasisPoints: 2650,
    satProductKey: '01010101',
    satUnitKey: 'LTR',
    costCents: 450,
    stockMilli: -2000,
    lowStockMilli: 6000,
    isFavorite: true,
    isPublished: true,
    otherPresentations: [
      { kind: 'box', label: 'Caja de 24', factorMilli: 24_000, priceCents: 123_450, barcode: '99' },
    ],
  });
  store.addProduct({
    name: "'Papa",
    baseUnit: 'kg',
    scaleCode: 12,
    stockMilli: 1234,
    taxRate: 'exempt',
    otherPresentations: [{ kind: 'halfKilo', factorMilli: 500, priceCents: 600 }],
  });
  store.addProduct({
    name: 'Cable',
    baseUnit: 'm',
    stockMilli: 12_505,
    otherPresentations: [{ kind: 'other', label: 'Rollo', factorMilli: 100_000, priceCents: 9000 }],
  });
  store.addProduct({ name: 'Thinner', baseUnit: 'l', stockMilli: 1250 });
  store.addProduct({ name: 'Varios', priceCents: 0, isOpenPrice: true, tracksStock: false });
  store.addProduct({ name: 'Viejo', barcodes: ['015'], isArchived: true });
  const groupId = randomUUID();
  for (const size of ['22', '22.5'])
    store.addProduct({
      name: `Bota ${size} Café`,
      variant: { groupId, groupName: 'Bota', size, color: 'Café' },
    });
  return store;
}

/** The products with their stock and cost, and without ids. */
function describeCatalog(store) {
  return sortByName(store.getDocuments('products')).map(
    ({ id, version, createdAtMs, appliedSequences, costVersionId, ...product }) => ({
      ...product,
      variant: product.variant && { ...product.variant, groupId: undefined },
      presentations: getPresentations(product).map((presentation) => ({
        ...presentation,
        id: undefined,
      })),
      stockMilli: store.getDocument('stock', id)?.quantityMilli,
      costCents: store.getDocument('costVersions', costVersionId)?.costCents,
    }),
  );
}

async function planFile({ workspace }, csv) {
  const table = await readSpreadsheet(createPickedFile(csv));
  return planStoreImport(workspace, { table, mapping: table.detectedMapping }, t);
}

describe.each(['es', 'en'])('a product export in %s', (language) => {
  const exportCatalog = (phone) => exportProducts(phone.workspace, i18n.getFixedT(language));

  test('changes nothing in its own store', async () => {
    const phone = await openPhone(createVariedStore());

    const plan = await planFile(phone, exportCatalog(phone));

    expect(plan.skippedRows).toEqual([]);
    expect(plan.products.map(({ change }) => change)).toEqual(Array(8).fill(undefined));
  });

  test('recreates the catalog in an empty store', async () => {
    const [source, target] = [createVariedStore(), new MemoryStore()];
    const targetPhone = await openPhone(target);

    const plan = await planFile(targetPhone, exportCatalog(await openPhone(source)));
    await submitProductChanges(
      targetPhone.workspace,
      plan.products.map(({ change }) => change),
    );
    await targetPhone.sync();

    expect(describeCatalog(target)).toEqual(describeCatalog(source));
  });
});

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
