import { createCounterStore } from './counterStore';
import { fillField, press, pressKeys, renderApp } from './renderApp';

/** Opens Payment for an open-price product at `price`, with a new shift. */
export async function openPayment(price, { plan = 'pro', isConnected = true } = {}) {
  const app = await renderApp({ store: createCounterStore({ plan }), isConnected });
  await fillField('Buscar o escanear', 'despensa');
  await press('Agregar Despensa armada');
  await pressKeys(price);
  await press('Listo');
  await press(/^Cobrar \$/);
  await press('Abrir caja');
  return app;
}

export const selectMethod = (method) => press(method, 'radio');
export const getSavedPayments = (store) =>
  store.getDocuments('sales').flatMap((sale) => sale.payments);

export async function payPartInCash(amount) {
  await pressKeys(amount);
  await press(/^Agregar pago/);
}
