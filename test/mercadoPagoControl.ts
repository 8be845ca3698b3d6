import { getTestPorts } from '../dev/ports';
import { getMercadoPagoUrl } from '../dev/providers/mercadoPago/connectTestTerminal';

const controlUrl = `${getMercadoPagoUrl(getTestPorts())}/control`;

async function postControl(path, query) {
  const url = `${controlUrl}/${path}?${new URLSearchParams(query)}`;
  const response = await fetch(url, { method: 'POST', redirect: 'manual' });
  if (response.status !== 303) throw new Error(`POST ${url} returned ${response.status}`);
}

export const setProviderMode = ({ storeId }, mode) => postControl('mode', { storeId, mode });

/** Returns the fake provider's `orders` and `subscriptions` of a store, oldest first. */
export const readProviderState = async ({ storeId }) =>
  (await fetch(`${controlUrl}/stores/${storeId}`)).json();

/** Ends the store's newest order at the terminal. */
export async function finishLastOrder(store, status, { webhook = true } = {}) {
  const { orders } = await readProviderState(store);
  await postControl(`orders/${orders.at(-1).id}`, { status, webhook });
}

async function postToLastSubscription(store, action, query) {
  const { subscriptions } = await readProviderState(store);
  await postControl(`subscriptions/${subscriptions.at(-1).id}/${action}`, query);
}

export const chargeLastSubscription = (store, status) =>
  postToLastSubscription(store, 'charge', { status });

export const ageLastSubscription = (store, days) => postToLastSubscription(store, 'age', { days });
