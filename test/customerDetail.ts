import { DAY_MS } from '@marchante/domain';

import { MemoryStore } from '@dev/memory/MemoryStore';

import { openTab, press, renderApp } from './renderApp';

/** Opens the detail of a customer who owes 700.00 of a limit of 1,000.00. */
export async function openDetail({
  plan = 'pro',
  role = 'owner',
  isConnected = true,
  addHistory,
} = {}) {
  const store = new MemoryStore({ plan });
  const customerId = store.addCustomer(
    { phoneNumber: '5512345678', creditLimitCents: 100_000, balanceCents: 70_000 },
    { createdAtMs: Date.now() - 60 * DAY_MS },
  );
  addHistory?.(store, customerId);
  const memberId = role === 'owner' ? store.ownerId : store.addMember(role);
  const app = await renderApp({ store, memberId, isConnected });
  await openTab('Clientes');
  await press(/Fonda del Mercado/);
  return { ...app, customerId };
}
