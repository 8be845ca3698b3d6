import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { DocumentView } from '@/sync/DocumentView';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { addVoid } from '@dev/memory/reversals';
import { fillField, openMenuEntry, openTab, press, pressKeys, renderApp } from '@test/renderApp';

let store;
let shiftId;
let milk;

beforeEach(() => {
  store = new MemoryStore({ plan: 'free' });
  milk = store.addProduct({
    name: 'Leche',
    category: 'Lácteos',
    priceCents: 3000,
    costCents: 2000,
    stockMilli: 50_000,
  });
  shiftId = store.openShift(50_000);
});

afterEach(() => jest.restoreAllMocks());

const sellMilk = (quantityMilli, options, saleShiftId = shiftId) =>
  store.addSale({ shiftId: saleShiftId, lines: [{ product: milk, quantityMilli }] }, options);
const getYesterdayOptions = () => ({ createdAtMs: Date.now() - DAY_MS });

async function openReports() {
  await renderApp({ store, isConnected: false });
  await openMenuEntry('Reportes');
}

test('the result is compared with the day before', async () => {
  sellMilk(4000, getYesterdayOptions());
  sellMilk(10_000);

  await openReports();

  expect(screen.getByLabelText('Te quedó: $100.00')).toBeOnTheScreen();
  expect(screen.getByText('$60.00 más que el día anterior')).toBeOnTheScreen();
});

test("a month's report lists no sales", async () => {
  sellMilk(10_000);
  await openReports();
  const getDocuments = jest.spyOn(DocumentView.prototype, 'getDocuments');

  await press('Mes', 'radio');
  await press(/^Costo de lo vendido/);

  expect(getDocuments).toHaveBeenCalledWith('salesSummaries');
  expect(getDocuments).not.toHaveBeenCalledWith('sales');
});

test('an expense that is added offline is subtracted', async () => {
  sellMilk(10_000);
  await openReports();

  await press(/^Gastos/);
  await press('Anotar gasto');
  await fillField('Importe', '130');
  await press('Renta');
  await press('Guardar gasto');
  await press('Atrás');

  expect(screen.getByLabelText('Perdiste: $30.00')).toBeOnTheScreen();
});

test('the profit of sales that all lack a cost is not zero', async () => {
  const soda = store.addProduct({ name: 'Refresco', priceCents: 2000 });
  store.addSale({ shiftId, lines: [{ product: soda }] });
  await openReports();

  await press(/^Ventas/);

  // The period's tile and the chart's legend.
  expect(await screen.findAllByLabelText('Ganancia: Sin costos')).toHaveLength(2);
});

test('the result of sales that all lack a cost is not zero', async () => {
  const soda = store.addProduct({ name: 'Refresco', priceCents: 2000 });
  store.addSale({ shiftId, lines: [{ product: soda }] });

  await openReports();

  expect(screen.getByLabelText('Te quedó: Sin costos')).toBeOnTheScreen();
});

test('the sales line shows the sales when they all lack a cost', async () => {
  const soda = store.addProduct({ name: 'Refresco', priceCents: 2000 });
  store.addSale({ shiftId, lines: [{ product: soda }] });

  await openReports();

  expect(screen.getByRole('button', { name: /^Ventas/ })).toHaveTextContent(/\$20\.00/);
});

test('the result is not compared with a day whose sales all lack a cost', async () => {
  const soda = store.addProduct({ name: 'Refresco', priceCents: 2000 });
  store.addSale({ shiftId, lines: [{ product: soda }] }, getYesterdayOptions());
  sellMilk(10_000);

  await openReports();

  expect(screen.queryByText(/que el día anterior$/)).toBeNull();
});

test('entering a missing cost brings its sales into the result', async () => {
  const soda = store.addProduct({ name: 'Refresco', priceCents: 2000 });
  store.addSale({ shiftId, lines: [{ product: soda }] });
  await openReports();

  await press(/^\$20\.00 en ventas sin costo/);
  await press('Poner 1 costo');
  await pressKeys('14');
  await press('Guardar costo');
  await press('Listo');

  expect(screen.getByLabelText('Te quedó: $6.00')).toBeOnTheScreen();
});

test("the cost line leads to each product's margin", async () => {
  sellMilk(2000);
  await openReports();

  await press(/^Costo de lo vendido/);
  await press(/^Lácteos/);

  expect(screen.getByText('Leche')).toBeOnTheScreen();
  expect(screen.getByText(/Ganaste \$20\.00/)).toBeOnTheScreen();
});

test('the losses line lists what was lost', async () => {
  store.applyItem('productCount.create', randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [{ productId: milk.id, quantityMilli: 47_000, countedAtMs: Date.now() }],
  });
  await openReports();

  await press(/^Merma y faltantes/);

  expect(screen.getByText(/^Faltante al contar · 3/)).toBeOnTheScreen();
});

test('the value of losses that all lack a cost is not zero', async () => {
  const soda = store.addProduct({ name: 'Refresco', stockMilli: 5000 });
  store.applyItem('productCount.create', randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [{ productId: soda.id, quantityMilli: 3000, countedAtMs: Date.now() }],
  });
  sellMilk(1000);
  await openReports();

  await press(/^Merma y faltantes/);

  expect(screen.getByLabelText('Perdiste: Sin costos')).toBeOnTheScreen();
});

test('the value of unsold stock without a cost is not zero', async () => {
  store.addProduct({ name: 'Piñata', stockMilli: 2000 }, { createdAtMs: Date.now() - 75 * DAY_MS });
  await openReports();

  await press(/^Productos que no se mueven/);

  expect(screen.getByLabelText('Detenido en mercancía: Sin costos')).toBeOnTheScreen();
});

test('stock that has not sold in 60 days is listed', async () => {
  const product = { name: 'Piñata', costCents: 11_000, stockMilli: 2000 };
  store.addProduct(product, { createdAtMs: Date.now() - 75 * DAY_MS });
  await openReports();

  await press(/^\$220\.00 en productos que no se mueven/);

  expect(screen.getByText('75 días sin venderse')).toBeOnTheScreen();
});

describe("after the void of yesterday's sale", () => {
  beforeEach(() => {
    const options = getYesterdayOptions();
    const closedShiftId = store.openShift(0, options);
    const sale = sellMilk(2000, options, closedShiftId);
    store.applyItem('shiftClose.create', closedShiftId, { countedCashCents: 6000 }, options);
    addVoid(store, sale.id, { authorShiftId: shiftId });
  });

  test("yesterday's report says why it is below the close", async () => {
    await openReports();

    await press('Día anterior');

    expect(screen.getByText(/^Ya se restaron \$60\.00 de ventas/)).toBeOnTheScreen();
  });

  test("yesterday's summary says why it is above the report", async () => {
    await renderApp({ store });
    await openTab('Caja');
    await press('Resumen del día');

    await press('Día anterior');

    expect(screen.getByText('Se canceló o devolvió otro día')).toBeOnTheScreen();
  });
});

describe("a cashier's cash out", () => {
  beforeEach(async () => {
    await renderApp({ store, memberId: store.addMember('cashier') });
    await openTab('Caja');
    await press('Abrir caja');
    await pressKeys('500');
    await press('Abrir caja');
    await press('Salida');
    await fillField('Importe', '80');
  });

  test('must say what it is for', async () => {
    await press('Registrar salida');

    expect(screen.getByText('Elige el motivo.')).toBeOnTheScreen();
  });

  test('for an expense reaches the server with its category', async () => {
    await press('Bolsas y limpieza');
    await press('Registrar salida');

    await waitFor(() =>
      expect(store.getDocuments('expenses')).toMatchObject([
        { category: 'supplies', amountCents: 8000 },
      ]),
    );
  });
});
