import { screen, waitFor } from '@testing-library/react-native';

import { addLayaway } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import { BARCODES, createCounterStore } from '@test/counterStore';
import {
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

let store;

const openCounter = () => renderApp({ store, isConnected: false });

async function openPrinterSettings() {
  const app = await openCounter();
  await openMenuEntry('Ajustes');
  await press(/^Impresora/);
  return app;
}

/** Pairs the printer, turns on the switches with these labels, and restarts on Checkout with blank paper. */
async function openCounterWithPrinter(...switchLabels) {
  const { phone } = await openPrinterSettings();
  await press('Buscar impresora');
  await press('MTP-II');
  await waitForCut(phone);
  for (const label of switchLabels) await press(label, 'switch');
  await relaunchApp(phone);
  phone.printer.outputs.length = 0;
  return phone;
}

async function openSodaPayment() {
  await scanBarcode(BARCODES.soda);
  await press(/^Cobrar \$/);
  await press('Abrir caja');
}

async function sellSodaForCash() {
  await openSodaPayment();
  await press('Exacto');
  await flushUpdates();
}

const waitForCut = (phone) => waitFor(() => expect(phone.printer.lines).toContain('[cut]'));
const readPaper = (phone) => phone.printer.lines.join('\n');

// The timers of a connection outlive a test, and fake ones are discarded with it.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

beforeEach(() => {
  store = createCounterStore();
});

describe('pairing', () => {
  test('prints a test page', async () => {
    const { phone } = await openPrinterSettings();
    await press('Buscar impresora');
    await press('MTP-II');
    await waitForCut(phone);

    expect(readPaper(phone)).toContain('áéíóú ÁÉÍÓÚ ñÑ üÜ ¿? ¡!');
    expect(screen.getByText('Impresora de este teléfono')).toBeOnTheScreen();
  });

  test('refuses a device that is no printer', async () => {
    await openPrinterSettings();
    await press('Buscar impresora');
    await press('Audífonos BT-20');

    expect(
      await screen.findByText('Ese aparato no es una impresora compatible.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('¿No aparece la tuya?')).toBeOnTheScreen();
  });

  test("without the permission, leads to the phone's settings", async () => {
    const { phone } = await openPrinterSettings();
    phone.printer.radio = 'denied';
    await press('Buscar impresora');

    expect(screen.getByRole('button', { name: 'Abrir ajustes' })).toBeOnTheScreen();
  });

  test('is undone by removing the printer', async () => {
    await openCounterWithPrinter();
    await openMenuEntry('Ajustes');
    await press(/^Impresora/);
    await press('Quitar impresora');
    await press('Quitar');

    expect(screen.getByRole('button', { name: 'Buscar impresora' })).toBeOnTheScreen();
  });
});

test('a counter without a printer has no print button and never connects', async () => {
  const { phone } = await openCounter();
  await sellSodaForCash();

  expect(screen.queryByRole('button', { name: 'Imprimir' })).toBeNull();
  expect(phone.printer.connectionCount).toBe(0);
});

test('with the switches off, a receipt prints only on request', async () => {
  const phone = await openCounterWithPrinter();
  await sellSodaForCash();
  expect(phone.printer.lines).toEqual([]);

  await press('Imprimir');
  await waitForCut(phone);
  expect(readPaper(phone)).toMatch(/^Total +\$19\.00$/m);
});

test('a cash sale opens the drawer, and then prints its receipt once', async () => {
  const phone = await openCounterWithPrinter('Imprimir cada venta', 'Abrir el cajón');
  await sellSodaForCash();
  await waitForCut(phone);

  expect(readPaper(phone).match(/\[\w+\]|A-0001/g)).toEqual(['[pulse]', 'A-0001', '[cut]']);
});

test('a card sale leaves the drawer shut', async () => {
  const phone = await openCounterWithPrinter('Imprimir cada venta', 'Abrir el cajón');
  await openSodaPayment();
  await press('Tarjeta', 'radio');
  await press('Terminar venta');
  await waitForCut(phone);

  expect(phone.printer.lines).not.toContain('[pulse]');
});

test('the void of a cash sale opens the drawer again', async () => {
  const phone = await openCounterWithPrinter('Abrir el cajón');
  await sellSodaForCash();
  await press(/^Última venta/);
  await press('Cancelar venta');
  await press('Sí, cancelar');

  await waitFor(() => expect(phone.printer.lines).toEqual(['[pulse]', '[pulse]']));
});

test('a restart prints no queued sale again', async () => {
  const phone = await openCounterWithPrinter('Imprimir cada venta');
  await sellSodaForCash();
  await waitForCut(phone);
  phone.printer.outputs.length = 0;
  await relaunchApp(phone);
  await flushUpdates();

  expect(phone.printer.lines).toEqual([]);
});

test('a sale ends while a printer that is off has yet to respond', async () => {
  const phone = await openCounterWithPrinter('Imprimir cada venta', 'Abrir el cajón');
  phone.printer.isOn = false;
  await sellSodaForCash();

  expect(screen.getByRole('button', { name: /^Última venta, \$19\.00/ })).toBeOnTheScreen();
});

test('a receipt that failed prints from its message', async () => {
  const phone = await openCounterWithPrinter('Imprimir cada venta');
  phone.printer.radio = 'off';
  await sellSodaForCash();
  await screen.findByText('No se imprimió. Enciende el Bluetooth del teléfono.');
  phone.printer.radio = 'on';
  await press('Reintentar');
  await waitForCut(phone);

  expect(readPaper(phone)).toContain('A-0001');
});

test('a close prints by itself, with its count', async () => {
  const phone = await openCounterWithPrinter('Imprimir el corte');
  await sellSodaForCash();
  await openTab('Caja');
  await press('Hacer corte');
  await pressKeys('19');
  await press(/^Cerrar caja/);
  await press('Sí, cerrar');
  await waitForCut(phone);

  expect(readPaper(phone)).toMatch(/^Contado +\$19\.00$/m);
});

test("a layaway's payment opens the drawer and prints its receipt", async () => {
  addLayaway(store, {
    customerId: store.addCustomer({ name: 'Rosa' }),
    shiftId: store.openShift(),
    lines: [{ product: store.addProduct({ name: 'Botas', priceCents: 50_000 }) }],
    payments: [buildPayment('cash', 2000)],
  });
  const phone = await openCounterWithPrinter('Imprimir cada venta', 'Abrir el cajón');
  await openMenuEntry('Apartados');
  for (const name of [/^Rosa/, 'Liquidar y entregar', 'Abrir caja', 'Exacto']) await press(name);
  await waitForCut(phone);

  expect(readPaper(phone).match(/\[\w+\]|Botas/g)).toEqual(['[pulse]', 'Botas', '[cut]']);
});

test('a changed price prints its label', async () => {
  const phone = await openCounterWithPrinter('Imprimir etiquetas');
  await openTab('Productos');
  await press('Más acciones');
  await press(/^Cambiar precios/);
  await press(/^Jitomate/);
  await pressKeys('27.5');
  await press(/^Guardar/);
  await waitForCut(phone);

  expect(readPaper(phone).replaceAll(' ', '')).toMatch(/^Jitomate\n.*\n\$27\.50\n/);
});
