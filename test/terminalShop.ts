import { abandonCharge, applyCashierReport } from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { buildCharge } from '@dev/memory/charges';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { TERMINAL_IDS } from '@dev/providers/mercadoPago/settings';

import { fillField, flushUpdates, press, renderApp } from './renderApp';

export function createStore(terminal = { terminalId: TERMINAL_IDS[0] }) {
  const store = new MemoryStore();
  store.addProduct({ name: 'Despensa', priceCents: 10_000, stockMilli: 9000 });
  store.setDocument('profile', 'current', { terminal });
  return store;
}

export function updateCharge(store, chargeId, getUpdate) {
  store.setDocument('payments', chargeId, getUpdate(store.getDocument('payments', chargeId)) ?? {});
  return { chargeId };
}

export async function renderShop({ store = createStore(), ...options } = {}) {
  const app = await renderApp({ store, ...options });
  const callables = Object.assign(app.server.callables, {
    createTerminalCharge: ({ chargeId, cartSaleId, amountCents }, memberId) =>
      updateCharge(store, chargeId, () => buildCharge({ cartSaleId, amountCents, memberId })),
    refreshTerminalCharge: ({ chargeId }) => ({ chargeId }),
    cancelTerminalCharge: ({ chargeId, reason }) =>
      updateCharge(store, chargeId, (charge) => abandonCharge(charge, reason)),
    reportTerminalResult: ({ chargeId, isPaid }) =>
      updateCharge(store, chargeId, (charge) => applyCashierReport(charge, isPaid)),
    refundTerminalCharge: ({ chargeId, refundedCents }) =>
      updateCharge(store, chargeId, () => ({ refundedCents })),
    listTerminals: () => ({ terminalIds: TERMINAL_IDS }),
  });
  return { ...app, callables };
}

export async function addProduct() {
  await fillField('Buscar o escanear', 'despensa');
  await press('Agregar Despensa');
}

export async function readSavedPayments(store) {
  await screen.findByRole('button', { name: /^Última venta/ });
  await flushUpdates();
  return store.getDocuments('sales').flatMap((sale) => sale.payments);
}
