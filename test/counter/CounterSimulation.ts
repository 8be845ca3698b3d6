import { calculateExpectedCash, getHeldMoney, PROFILE_ID, sumCents } from '@marchante/domain';

import { createCartStore } from '@/store/checkout/cartStore';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { createRandom } from '@dev/seed/random';

import { MemoryServer } from '../MemoryServer';
import { TestPhone } from '../TestPhone';
import { waitUntil } from '../waitUntil';

const CASH_ROUNDINGS = [
  { stepCents: 50, direction: 'down' },
  { stepCents: 100, direction: 'nearest' },
  { stepCents: 1, direction: 'down' },
];

/** The owner at one phone, with the real cart store and workspace, and a count of the cash that changes hands. */
export class CounterSimulation {
  store = new MemoryStore();
  /** The cash handed in, less the cash handed out. */
  drawerCents = 0;
  eventNames = new Set();

  static async start(seed) {
    const simulation = new CounterSimulation(seed);
    simulation.phone = await new TestPhone(new MemoryServer(simulation.store)).signIn();
    simulation.phone.setConnected(false);
    await waitUntil(() => simulation.getCartState().isLoaded);
    return simulation;
  }

  constructor(seed) {
    const { store } = this;
    this.random = createRandom(seed);
    store.setDocument('profile', PROFILE_ID, {
      cashRounding: CASH_ROUNDINGS[seed % CASH_ROUNDINGS.length],
      acceptsVouchers: true,
    });
    this.products = [
      store.addProduct({ name: 'Leche', priceCents: 2837 }),
      store.addProduct({ name: 'Tenis', priceCents: 15_000 }),
      store.addProduct({ name: 'Chicle', priceCents: 35 }),
      store.addProduct({ name: 'Refresco', priceCents: 3210, depositCents: 1025 }),
    ];
    this.customerIds = [20_000, -20_000].map((balanceCents) =>
      store.addCustomer({ balanceCents, creditLimitCents: 100_000 }),
    );
  }

  get workspace() {
    return this.phone.workspace;
  }

  getCartState() {
    return this.workspace.getSingleton(createCartStore).getState();
  }

  /** Positive when cash enters the drawer. `eventName` says why, so that a test can see what was exercised. */
  recordCash(eventName, deltaCents) {
    this.drawerCents += deltaCents;
    if (deltaCents !== 0) this.eventNames.add(eventName);
  }

  /** What the shifts of `reader` expect, plus the cash that the carts hold for unfinished sales. */
  calculateAccountedCash(reader) {
    const { cart, heldCarts } = this.getCartState();
    const payments = [cart, ...heldCarts.map((held) => held.cart)].flatMap((each) => each.payments);
    const expectedCents = sumCents(reader.getDocuments('shifts').map(calculateExpectedCash));
    return expectedCents + (getHeldMoney(payments).cash ?? 0);
  }

  async restartPhone() {
    await this.phone.close();
    this.phone.storage.beforeWrite = this.phone.backupStorage.beforeWrite = () => {};
    await this.phone.restart();
    await waitUntil(() => this.getCartState().isLoaded);
  }

  /** Runs `action`, and sometimes kills the app at one of its storage writes. Read what happened afterwards. */
  async runWithCrash(action) {
    const { phone, random } = this;
    if (random.getInteger(4) > 0) return action();

    let writeCount = random.getInteger(8);
    phone.storage.beforeWrite = phone.backupStorage.beforeWrite = () => {
      if (writeCount-- > 0) return;
      this.eventNames.add('crash');
      throw new Error('The process was killed');
    };
    await action().catch((error) =>
      error.code === 'storage_failed' ? undefined : Promise.reject(error),
    );
    await this.restartPhone();
  }

  async runStep(action) {
    await action(this);
    // The cart saves without being awaited.
    await new Promise((resolve) => setImmediate(resolve));
  }

  async syncPhone() {
    this.phone.setConnected(true);
    await this.phone.sync();
    this.phone.setConnected(false);
  }
}
