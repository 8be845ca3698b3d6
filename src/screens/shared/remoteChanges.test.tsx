import { randomUUID } from 'node:crypto';

import { buildReturnLines, buildStatusFields, getBalance } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import { applyRemoteChange } from '@test/interruptions';
import { fillField, openMenuEntry, openTab, press, pressKeys, renderApp } from '@test/renderApp';

const AMOUNT_CHANGED = /^El importe cambió/;
const SHIFT_CLOSED = 'Esa caja ya tiene corte.';

let store, shirt, customerId, shiftId;

beforeEach(() => {
  store = new MemoryStore();
  shirt = store.addProduct({ name: 'Playera', priceCents: 15_000 });
  customerId = store.addCustomer({ name: 'Rosa', creditLimitCents: 100_000 });
});

/** The owner's shift on this phone, with 500.00. */
async function openRegister() {
  await renderApp({ store });
  await openTab('Caja');
  await press('Abrir caja');
  await pressKeys('500');
  await press('Abrir caja');
  shiftId = store.getDocuments('shifts').find((shift) => shift.phoneId !== store.phoneId).id;
}

async function openCustomer(balanceCents) {
  store.setDocument('balances', customerId, { balanceCents });
  await openRegister();
  await openTab('Clientes');
  await press(/^Rosa/);
}

describe('when another phone closes the shift', () => {
  const forceClose = () =>
    applyRemoteChange(() =>
      store.applyItem('forcedClose.create', shiftId, { countedCashCents: 50_000 }),
    );

  async function enterDrawerExpense() {
    await openRegister();
    await openMenuEntry('Reportes');
    await press(/^Gastos/);
    await press(/^Anotar gasto/);
    await fillField('Importe', '120');
    await press('Renta');
    await press('De la caja', 'radio');
  }

  test('a cash out is refused', async () => {
    await openRegister();
    await press('Salida');
    await fillField('Importe', '120');
    await press('Retiro del dueño');
    await forceClose();

    await press('Registrar salida');

    expect(screen.getByText(SHIFT_CLOSED)).toBeOnTheScreen();
    expect(store.getDocuments('cashMovements')).toEqual([]);
  });

  test('an expense from its drawer is not saved with another source', async () => {
    await enterDrawerExpense();
    await forceClose();

    await press('Guardar gasto');

    expect(screen.getByText(SHIFT_CLOSED)).toBeOnTheScreen();
    expect(store.getDocuments('expenses')).toEqual([]);
  });

  test('the deletion of an expense that promised its cash back is refused', async () => {
    await enterDrawerExpense();
    await press('Guardar gasto');
    await press(/^Renta/);
    await press('Borrar gasto');
    await forceClose();

    await press('Borrar gasto');

    expect(screen.getByText(SHIFT_CLOSED)).toBeOnTheScreen();
  });

  test("a customer payment keeps its amount through the next shift's opening", async () => {
    await openCustomer(90_000);
    await press('Registrar abono');
    await pressKeys('120');
    await forceClose();

    await press('Abrir caja');
    await press('Guardar abono');

    expect(getBalance(customerId, store)).toBe(78_000);
  });
});

describe("when another phone changes a customer's balance", () => {
  const setBalance = (balanceCents) =>
    applyRemoteChange(() => store.setDocument('balances', customerId, { balanceCents }));

  test('a payment of the whole debt keeps its amount', async () => {
    await openCustomer(30_000);
    await press('Registrar abono');
    await press('Liquidar');
    await setBalance(45_000);

    await press('Guardar abono');

    expect(getBalance(customerId, store)).toBe(15_000);
  });

  test('a payout of all store credit keeps its amount', async () => {
    await openCustomer(-4000);
    await press('Entregar saldo a favor');

    await setBalance(-9000);

    expect(screen.getByRole('button', { name: 'Entregar $40.00' })).toBeOnTheScreen();
  });
});

test.each(['cash', 'transfer'])(
  'the void of a %s sale is refused when a return arrives during its confirmation',
  async (method) => {
    const otherShiftId = store.openShift(50_000);
    const lines = [{ product: shirt, quantityMilli: 2000 }];
    const sale = store.addSale({ shiftId: otherShiftId, lines, method });
    await renderApp({ store });
    await openMenuEntry('Historial de ventas');
    await press(/^Z-0001/);
    await press('Cancelar venta');
    await applyRemoteChange(() =>
      store.applyItem('saleReturn.create', randomUUID(), {
        saleId: sale.id,
        shiftId: otherShiftId,
        lines: buildReturnLines(sale, [1000]),
        refunds: { [method]: 15_000 },
      }),
    );

    await press('Sí, cancelar');

    expect(screen.getByText(AMOUNT_CHANGED)).toBeOnTheScreen();
    expect(store.getDocument('sales', sale.id).status).toBe('completed');
  },
);

describe('when another phone takes an instalment of 50.00', () => {
  let layawayId, otherShiftId;

  beforeEach(async () => {
    otherShiftId = store.openShift();
    layawayId = addLayaway(store, {
      customerId,
      shiftId: otherShiftId,
      lines: [{ product: shirt }],
      payments: [buildPayment('cash', 2000)],
    });
    await openRegister();
    await openMenuEntry('Apartados');
    await press(/^Rosa/);
  });

  const addInstalment = () =>
    applyRemoteChange(() =>
      store.applyItem('layawayPayment.create', layawayId, {
        shiftId: otherShiftId,
        payment: buildPayment('cash', 5000),
      }),
    );

  test('a cancellation with the earlier refund is refused', async () => {
    await press('Cancelar apartado');
    await press('Transf.', 'radio');
    await press('Confirmar cancelación');
    await addInstalment();

    await press('Sí, cancelar');

    expect(screen.getByText(AMOUNT_CHANGED)).toBeOnTheScreen();
    expect(store.getDocument('layaways', layawayId).status).toBe('open');
  });

  test('the pay-off explains its lower amount', async () => {
    await press('Liquidar y entregar');

    await addInstalment();

    expect(screen.getByText(/^Llegó otro abono.*\$80\.00/)).toBeOnTheScreen();
  });
});

test("an open confirmation is dismissed when the member's access ends", async () => {
  const memberId = store.addMember('cashier');
  await renderApp({ store, memberId });
  await openTab('Caja');
  await press('Abrir caja');
  await press('Abrir caja');
  await press('Hacer corte');
  await pressKeys('5');
  await press(/^Cerrar caja/);

  await applyRemoteChange(() =>
    store.setDocument('members', memberId, {
      ...buildStatusFields('uploadOnly', Date.now()),
      claimsVersion: 2,
    }),
  );

  expect(screen.queryByText('Sí, cerrar')).toBeNull();
});
