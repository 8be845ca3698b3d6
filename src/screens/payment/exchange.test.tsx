import { calculateExpectedCash, DEFAULT_PERMISSIONS } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { openMenuEntry, press, pressKeys, renderApp, scanBarcode } from '@test/renderApp';

const BARCODES = { cheaper: '111', dearer: '222' };

/** Returns a 300.00 shirt as an exchange, from a register that opens with 0. */
async function startExchange(role = 'cashier') {
  const store = new MemoryStore();
  const permissions = [...new Set([...DEFAULT_PERMISSIONS[role], 'sell', 'processReturns'])];
  const memberId = store.addMember(role, { permissions });
  const product = store.addProduct({ name: 'Playera', priceCents: 30_000 });
  store.addProduct({ name: 'Gorra', priceCents: 22_000, barcodes: [BARCODES.cheaper] });
  store.addProduct({ name: 'Camisa', priceCents: 35_000, barcodes: [BARCODES.dearer] });
  const author = { authorId: memberId };
  store.addSale(
    { shiftId: store.openShift(0, author), lines: [{ product, quantityMilli: 1000 }] },
    author,
  );

  await renderApp({ store, memberId });
  await openMenuEntry('Historial de ventas');
  await press(/^Z-0001/);
  await press(/^Devolver/);
  await press('Cambio', 'radio');
  await press('Sumar Playera');
  await press('Cambiar por otro $300.00');
  await press('Sí, devolver');
  await press('Abrir caja');
  return store;
}

async function openPayment(barcode) {
  await scanBarcode(barcode);
  await press(/^Cobrar \$/);
}

const getExchangeShift = (store) =>
  store.getDocuments('shifts').find((shift) => shift.phoneId !== store.phoneId);

describe('an exchange', () => {
  test('charges only the difference to a card', async () => {
    const store = await startExchange();
    await openPayment(BARCODES.dearer);
    await press('Tarjeta', 'radio');
    await press('Terminar venta');

    expect(getExchangeShift(store).totals.sales.card).toBe(5000);
    expect(calculateExpectedCash(getExchangeShift(store))).toBe(0);
  });

  test('gives change from the bill that pays the difference', async () => {
    await startExchange();
    await openPayment(BARCODES.dearer);
    await press('Efectivo', 'radio');
    await pressKeys('200');
    await press('Terminar venta');

    expect(screen.getByLabelText('Entrega de cambio: $150.00')).toBeOnTheScreen();
  });

  test('for something cheaper gives the rest as change', async () => {
    const store = await startExchange();
    await openPayment(BARCODES.cheaper);
    await press('Terminar venta');

    expect(screen.getByLabelText('Entrega de cambio: $80.00')).toBeOnTheScreen();
    expect(calculateExpectedCash(getExchangeShift(store))).toBe(-8000);
  });

  test('opens Checkout for a stock clerk, who has no Checkout tab', async () => {
    await startExchange('stock');

    expect(await screen.findByText('Cambio de Z-0001: $300.00 a favor')).toBeOnTheScreen();
  });
});
