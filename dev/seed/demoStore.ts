import { randomUUID } from 'node:crypto';

import {
  calculateExpectedCash,
  DAY_MS,
  getBusinessDate,
  getPresentations,
  HOUR_MS,
  MINUTE_MS,
  PROFILE_ID,
  toCents,
  type PaymentMethod,
} from '@marchante/domain';

import { addBackOffice } from './demoBackOffice';
import { DEMO_PRODUCTS } from './demoProducts';
import { createRandom, type Random } from './random';
import { MemoryStore } from '../memory/MemoryStore';

const DAY_COUNT = 14;
const SHIFT_DURATION_MS = 6 * HOUR_MS;
const METHODS: PaymentMethod[] = [
  ...Array<PaymentMethod>(15).fill('cash'),
  'card',
  'card',
  'card',
  'transfer',
  'credit',
];
const CASH_DIFFERENCES_CENTS = [0, 0, 0, 0, -1000, -350, 200];

const CUSTOMERS = [
  {
    name: 'Fonda del Mercado',
    phoneNumber: '5550100101',
    creditLimitCents: toCents(300_000),
    balanceCents: 42_000,
  },
  { name: 'Taquería El Güero', phoneNumber: '5550100102', creditLimitCents: toCents(400_000) },
  {
    name: 'Doña Carmen',
    phoneNumber: '5550100103',
    creditLimitCents: toCents(200_000),
    balanceCents: 12_500,
  },
  { name: 'Taller de la esquina', creditLimitCents: toCents(200_000) },
];

interface ShiftPlan {
  authorId: string;
  openedAtMs: number;
}

function addShift(store: MemoryStore, random: Random, { authorId, openedAtMs }: ShiftPlan): void {
  const products = store.getDocuments('products');
  const favorites = products.filter((product) => product.isFavorite);
  const customerIds = store.getDocuments('customers').map((customer) => customer.id);
  const closedAtMs = openedAtMs + SHIFT_DURATION_MS;
  const shiftId = store.openShift(50_000, { authorId, createdAtMs: openedAtMs });

  for (
    let createdAtMs = openedAtMs + MINUTE_MS;
    createdAtMs < closedAtMs;
    createdAtMs += (8 + random.getInteger(40)) * MINUTE_MS
  ) {
    const soldProducts = new Set(
      Array.from({ length: 1 + random.getInteger(4) }, () =>
        random.pickValue(random.getInteger(5) ? products : favorites),
      ),
    );
    const lines = [...soldProducts].map((product) => ({
      product,
      quantityMilli:
        getPresentations(product)[0].kind === 'kilo'
          ? 250 + 50 * random.getInteger(16)
          : 1000 * (1 + random.getInteger(2)),
    }));
    const method = random.pickValue(METHODS);
    store.addSale(
      {
        shiftId,
        lines,
        method,
        customerId: method === 'credit' ? random.pickValue(customerIds) : null,
      },
      { authorId, createdAtMs },
    );
  }

  const options = { authorId, createdAtMs: closedAtMs };
  if (random.getInteger(3) === 0) {
    store.applyItem(
      'cashMovement.create',
      randomUUID(),
      {
        shiftId,
        direction: 'out',
        amountCents: toCents(35_000),
        reason: 'Repartidor del pan',
        kind: 'supplierPayment',
      },
      options,
    );
  }
  const displayedCashCents = calculateExpectedCash(store.requireDocument('shifts', shiftId));
  const countedCashCents = toCents(displayedCashCents + random.pickValue(CASH_DIFFERENCES_CENTS));
  store.applyItem('shiftClose.create', shiftId, { countedCashCents, displayedCashCents }, options);
}

/** A Pro grocery with an owner, a cashier, a stock clerk, and the closed shifts of the two weeks before `nowMs`. */
export function buildDemoStore(nowMs: number): MemoryStore {
  const random = createRandom(1);
  const store = new MemoryStore({ plan: 'pro' });
  const cashierId = store.addMember('cashier');
  store.addMember('stock');
  store.setDocument('profile', PROFILE_ID, { receiptFooter: '¡Gracias por su compra!' });

  const today = getBusinessDate({
    timestampMs: nowMs,
    timezone: store.requireDocument('profile', PROFILE_ID).timezone,
  });
  const firstOpeningMs = Date.parse(`${today}T08:00:00-06:00`) - DAY_COUNT * DAY_MS;

  for (const product of DEMO_PRODUCTS) {
    const unitCount = (product.isFavorite ? 70 : 14) + random.getInteger(40);
    store.addProduct(
      { ...product, stockMilli: unitCount * (product.baseUnit === 'kg' ? 500 : 1000) },
      { createdAtMs: firstOpeningMs - HOUR_MS },
    );
  }
  const [wholesaleCustomerId = ''] = CUSTOMERS.map((customer) =>
    store.addCustomer(customer, { createdAtMs: firstOpeningMs - HOUR_MS }),
  );

  for (let dayIndex = 0; dayIndex <= DAY_COUNT; dayIndex++) {
    const openedAtMs = firstOpeningMs + dayIndex * DAY_MS;
    const shifts = [
      { authorId: store.ownerId, openedAtMs },
      { authorId: cashierId, openedAtMs: openedAtMs + SHIFT_DURATION_MS },
    ];
    for (const shift of shifts)
      if (shift.openedAtMs + SHIFT_DURATION_MS < nowMs) addShift(store, random, shift);
  }
  addBackOffice(store, wholesaleCustomerId);
  // Otherwise the first launch would show two weeks of low-stock alerts.
  store.collections.delete('notifications');
  return store;
}
