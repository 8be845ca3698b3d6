import { calculateExpectedCash, DEFAULT_PERMISSIONS, getBalance } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addVoid } from '@dev/memory/reversals';
import {
  flushUpdates,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const BARCODES = { cheaper: '111', dearer: '222' };

let store, sale;

/** Puts a 200.00 shirt in the cart as an exchange. `paidCents` makes it a credit sale that was partly paid. */
async function startExchange({ role = 'cashier', paidCents } = {}) {
  store = new MemoryStore();
  const permissions = [...new Set([...DEFAULT_PERMISSIONS[role], 'sell', 'processReturns'])];
  const author = { authorId: store.addMember(role, { permissions }) };
  const product = store.addProduct({ name: 'Playera', priceCents: 20_000 });
  store.addProduct({ name: 'Gorra', priceCents: 15_000, barcodes: [BARCODES.cheaper] });
  store.addProduct({ name: 'Camisa', priceCents: 25_000, barcodes: [BARCODES.dearer] });
  const shiftId = store.openShift(0, author);
  const credit = paidCents && {
    method: 'credit',
    customerId: store.addCustomer({ creditLimitCents: 20_000 }),
  };
  sale = store.addSale({ shiftId, lines: [{ product }], ...credit }, author);
  if (credit)
    store.applyItem(
      'customerPayment.create',
      sale.customerId,
      { shiftId, method: 'cash', amountCents: paidCents },
      author,
    );

  const app = await renderApp({ store, memberId: author.authorId });
  await openMenuEntry('Historial de ventas');
  await press(/^Z-0001/);
  await press(/^Devolver/);
  await press('Cambio', 'radio');
  await press('Sumar Playera');
  await press('Cambiar por otro $200.00');
  return app;
}

/** The register opens with 100.00. */
async function openPayment(barcode) {
  await scanBarcode(barcode);
  await press(/^Cobrar \$/);
  await pressKeys('100');
  await press('Abrir caja');
}

const getExchangeShift = () =>
  store.getDocuments('shifts').find((shift) => shift.phoneId !== store.phoneId);

describe('an exchange', () => {
  test('waits in the cart through a restart, with nothing recorded', async () => {
    const { phone } = await startExchange();
    await relaunchApp(phone);
    await scanBarcode(BARCODES.dearer);

    expect(screen.getByText('−$200.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cobrar $50.00' })).toBeOnTheScreen();
    expect(store.getDocuments('saleReturns')).toEqual([]);
  });

  test('charges only the difference to a card', async () => {
    await startExchange();
    await openPayment(BARCODES.dearer);
    await press('Tarjeta', 'radio');
    await press('Terminar venta');

    expect(getExchangeShift().totals.sales.card).toBe(5000);
    expect(calculateExpectedCash(getExchangeShift())).toBe(10_000);
  });

  test('gives change from the bill that pays the difference', async () => {
    await startExchange();
    await openPayment(BARCODES.dearer);
    await pressKeys('200');
    await press('Terminar venta');

    expect(screen.getByLabelText('Entrega de cambio: $150.00')).toBeOnTheScreen();
  });

  test('for something cheaper pays the rest in cash', async () => {
    await startExchange();
    await openPayment(BARCODES.cheaper);
    expect(screen.getByLabelText('Por devolver: $50.00')).toBeOnTheScreen();

    await press('Terminar cambio');

    expect(calculateExpectedCash(getExchangeShift())).toBe(5000);
  });

  test('of 200.00 on credit with 190.00 paid, for 150.00, leaves 40.00 in their favour', async () => {
    await startExchange({ paidCents: 19_000 });
    await openPayment(BARCODES.cheaper);
    expect(screen.getByLabelText('Por pagar: $0.00')).toBeOnTheScreen();

    await press('Terminar cambio');

    expect(getBalance(sale.customerId, store)).toBe(-4000);
  });

  test('takes no payment once its sale is voided', async () => {
    await startExchange();
    await openPayment(BARCODES.dearer);

    await act(async () => void addVoid(store, sale.id));
    await flushUpdates();

    expect(screen.getByText('Ya no se puede cambiar lo de Z-0001')).toBeOnTheScreen();
  });

  test('opens Checkout for a stock clerk, who has no Checkout tab', async () => {
    await startExchange({ role: 'stock' });

    expect(await screen.findByText('Regresa $200.00')).toBeOnTheScreen();
  });
});
