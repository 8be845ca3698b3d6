import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { addApprovedCharge } from '@dev/memory/charges';
import { MemoryServer } from '@test/MemoryServer';
import { openMenuEntry, press } from '@test/renderApp';
import { addProduct, createStore, readSavedPayments, renderShop } from '@test/terminalShop';

const addSale = (store, options) =>
  store.addSale({
    shiftId: store.openShift(),
    lines: [{ product: store.getDocuments('products')[0] }],
    ...options,
  });

describe('a charge without a sale', () => {
  async function renderWithCharge(store = createStore(), fields = {}) {
    const { chargeId } = addApprovedCharge(store, fields);
    await renderShop({ store });
    return { store, getCharge: () => store.getDocument('payments', chargeId) };
  }

  test('is shown until it is refunded', async () => {
    const { getCharge } = await renderWithCharge();
    await press('Revisar');
    await press('Devolver $100.00 a la tarjeta');
    await press('Devolver');

    expect(getCharge().refundedCents).toBe(10_000);
    expect(screen.queryByText('$100.00 cobrados sin venta')).toBeNull();
  });

  test('pays the current cart', async () => {
    const { store, getCharge } = await renderWithCharge();
    await addProduct();
    await press('Revisar');
    await press('Usar en la venta actual');
    await press('Abrir caja');
    await press('Terminar venta');

    expect(await readSavedPayments(store)).toMatchObject([{ chargeId: getCharge().id }]);
  });

  test('attaches to the sale that recorded it as a card payment', async () => {
    const store = createStore();
    const sale = addSale(store, { method: 'card' });
    const { getCharge } = await renderWithCharge(store, { cartSaleId: sale.id });
    await press('Revisar');
    await press('Es el pago de Z-0001');

    expect(getCharge().saleId).toBe(sale.id);
  });

  test('says when the customer paid twice', async () => {
    const store = createStore();
    await renderWithCharge(store, { cartSaleId: addSale(store, { method: 'cash' }).id });
    await press('Revisar');

    expect(screen.getByText(/el cliente pagó doble/)).toBeOnTheScreen();
  });

  test("is not shown to the owner while another member's sale is in progress", async () => {
    await renderWithCharge(createStore(), { memberId: randomUUID() });

    expect(screen.queryByRole('button', { name: 'Revisar' })).toBeNull();
  });
});

describe('voiding a sale', () => {
  async function voidSaleAndRefund(store) {
    await renderShop({ store });
    await openMenuEntry('Historial de ventas');
    await press(/Z-0001/);
    await press('Cancelar venta');
    await press('Sí, cancelar');
    await press('Devolver $100.00 a la tarjeta');
    await press('Devolver');
  }

  test('offers the refund of its Point payment', async () => {
    const store = createStore();
    addSale(store, { payments: [addApprovedCharge(store)] });

    await voidSaleAndRefund(store);

    expect(screen.getByText('Se devolvieron $100.00 a la tarjeta del cliente.')).toBeOnTheScreen();
  });

  describe('without refunding the card', () => {
    async function renderVoidedSale(ageMs = 0) {
      const store = createStore();
      const createdAtMs = Date.now() - ageMs;
      const shiftId = store.openShift(0, { createdAtMs });
      const lines = [{ product: store.getDocuments('products')[0] }];
      const payments = [addApprovedCharge(store, { createdAtMs })];
      const sale = store.addSale({ shiftId, lines, payments }, { createdAtMs });
      // A server dates only the writes that it has seen, and the void is today's.
      const server = new MemoryServer(store);
      store.applyItem('saleVoid.create', sale.id, { shiftId });
      await renderShop({ store, server });
    }

    test.each([0, 60 * DAY_MS])(
      'leaves a reminder at the counter, for a sale %i ms old',
      async (ageMs) => {
        await renderVoidedSale(ageMs);

        expect(await screen.findByText('Falta devolver $100.00')).toBeOnTheScreen();
      },
    );

    test('does not say that the money is back', async () => {
      await renderVoidedSale();
      await press('Ver');

      expect(await screen.findByLabelText(/^Por devolver · .*−\$100\.00/)).toBeOnTheScreen();
    });
  });

  test.each([
    ['is on the phone', 0],
    ['is older than the history on the phone', 60 * DAY_MS],
  ])("offers the refund of a card payment's charge that %s", async (_, ageMs) => {
    const store = createStore();
    const saleId = addSale(store, { method: 'card' }).id;
    addApprovedCharge(store, { saleId, cartSaleId: saleId, createdAtMs: Date.now() - ageMs });

    await voidSaleAndRefund(store);

    expect(screen.getByText('Se devolvieron $100.00 a la tarjeta del cliente.')).toBeOnTheScreen();
  });
});
