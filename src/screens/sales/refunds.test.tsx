import { calculateExpectedCash, getBalance } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addVoid } from '@dev/memory/reversals';
import { fillField, openMenuEntry, openTab, press, pressKeys, renderApp } from '@test/renderApp';

let store, cashier, shiftId, shirt, customerId;

beforeEach(() => {
  store = new MemoryStore();
  cashier = { authorId: store.addMember('cashier') };
  shiftId = store.openShift(25_000, cashier);
  shirt = store.addProduct({ name: 'Playera', priceCents: 15_000 });
  customerId = store.addCustomer({ name: 'Doña Inés', creditLimitCents: 100_000 });
});

const addSale = (options = {}) =>
  store.addSale({ shiftId, lines: [{ product: shirt }], ...options }, cashier);
const getExpectedCash = () => store.getDocuments('shifts').map(calculateExpectedCash);

async function openReturn() {
  await renderApp({ store });
  await openMenuEntry('Historial de ventas');
  await press(/^Z-0001/);
  await press('Devolver o cambiar');
  await press('Sumar Playera');
}

async function confirmReturn() {
  await press('Devolver $150.00');
  await press('Sí, devolver');
}

describe("the owner's return", () => {
  test('is paid by the open shift that they pick', async () => {
    addSale();
    await openReturn();

    await confirmReturn();
    await press(/^Caja de Beto/);

    expect(getExpectedCash()).toEqual([25_000]);
  });

  test('of an unpaid credit sale cancels the debt and pays no cash', async () => {
    addSale({ method: 'credit', customerId });
    await openReturn();

    await confirmReturn();

    expect([getBalance(customerId, store), getExpectedCash()]).toEqual([0, [25_000]]);
  });

  test('for store credit asks whose it is', async () => {
    addSale();
    await openReturn();

    await press('Saldo a favor');
    await press('Devolver $150.00');
    await press(/^Doña Inés/);
    await confirmReturn();

    expect([getBalance(customerId, store), getExpectedCash()]).toEqual([-15_000, [40_000]]);
  });
});

describe('store credit of 40.00', () => {
  async function openAccount(memberId) {
    store.setDocument('balances', customerId, { balanceCents: -4000 });
    await renderApp({ store, memberId });
    await openTab('Clientes');
    await press(/^Doña Inés/);
  }

  test('is paid out by the owner, in part', async () => {
    await openAccount(store.ownerId);

    await press('Entregar saldo a favor');
    await pressKeys('15');
    await press('Entregar $15.00');
    await press(/^Caja de Beto/);

    expect([getBalance(customerId, store), getExpectedCash()]).toEqual([-2500, [23_500]]);
  });

  test('is not paid out by a cashier', async () => {
    await openAccount(cashier.authorId);

    expect(screen.queryByRole('button', { name: 'Entregar saldo a favor' })).toBeNull();
  });
});

test("a cashier's close names the void that their phone had not seen", async () => {
  addVoid(store, addSale().id);
  store.applyItem(
    'shiftClose.create',
    shiftId,
    { countedCashCents: 25_000, displayedCashCents: 40_000 },
    cashier,
  );
  await renderApp({ store, memberId: cashier.authorId });

  await openTab('Caja');
  await press('Cortes anteriores');
  await press(/^Hoy/);

  expect(
    screen.getByLabelText(/^Cancelación · Z-0001 · Lupita · .+: − \$150\.00$/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Cancelación · Lupita · \d/)).toBeOnTheScreen();
});

describe('a cash out of 5,000.00 from a drawer of 250.00', () => {
  async function submitCashOut() {
    await renderApp({ store });
    await openTab('Caja');
    await press('Abrir caja');
    await pressKeys('250');
    await press('Abrir caja');
    await press('Salida');
    await fillField('Importe', '5000');
    await press('Luz, agua y gas');
    await fillField('Nota (opcional)', 'Gas');
    await press('Registrar salida');
  }

  test('asks first', async () => {
    await submitCashOut();

    expect(screen.getByText(/solo debe haber \$250\.00/)).toBeOnTheScreen();
    expect(store.getDocuments('cashMovements')).toEqual([]);
  });

  test('can be voided', async () => {
    await submitCashOut();
    await press('Sí, sacar');

    await press(/^Gas/);
    await press('Cancelar movimiento');
    await press('Sí, cancelar');

    expect(screen.getByLabelText('Debe haber en caja: $250.00')).toBeOnTheScreen();
  });
});
