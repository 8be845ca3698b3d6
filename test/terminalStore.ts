import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { connectTestTerminal } from '@dev/providers/mercadoPago/connectTestTerminal';

import { createEmulatorPhone, ports, publishTestStore, readServerDocument } from './emulatorPhone';
import { finishLastOrder, readProviderState, setProviderMode } from './mercadoPagoControl';

/** The running test's store, its owner's phone and its one product. */
export let store, phone, product;

/** Opens a store whose orders wait at the terminal until the test ends them. */
export async function openStore() {
  store = new MemoryStore();
  product = store.addProduct({ priceCents: 2250 });
  await publishTestStore(store);
  await setProviderMode(store, 'stall');
  phone = await createEmulatorPhone().signIn(store.ownerId);
}

export async function openStoreWithTerminal() {
  await openStore();
  await connectTestTerminal(store.storeId, ports);
}

export const callFunction = (name, input = {}) => phone.backend.callFunction(name, input);
export const readCharge = (chargeId) => readServerDocument(store, 'payments', chargeId);
export const readOrders = async () => (await readProviderState(store)).orders;

export async function createCharge(fields = {}) {
  const input = { chargeId: randomUUID(), cartSaleId: randomUUID(), amountCents: 4500, ...fields };
  return (await callFunction('createTerminalCharge', input)).chargeId;
}

export async function createApprovedCharge(fields) {
  const chargeId = await createCharge(fields);
  await finishLastOrder(store, 'processed');
  return chargeId;
}
