import { isMeasuredUnit, PROFILE_ID, toCents, type PaymentMethod } from '@marchante/domain';

import { addBackOffice } from './demoBackOffice';
import { addExpensesAndLosses } from './demoExpenses';
import { addSalesHistory, findProduct, getSetupOptions, repeatByRank } from './demoHistory';
import { addProducePromotions, FRONT_PRODUCE } from './demoProduceStand';
import { DEMO_PRODUCTS } from './demoProducts';
import { createRandom } from './random';
import { MemoryStore } from '../memory/MemoryStore';
import type { ProductOptions } from '../memory/payloads';
import { addPromotion } from '../memory/promotions';

const METHODS: PaymentMethod[] = [
  ...Array<PaymentMethod>(15).fill('cash'),
  'card',
  'card',
  'card',
  'transfer',
  'credit',
];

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

const MARZIPAN = {
  name: 'Mazapán grande',
  category: 'Dulces y galletas',
  priceCents: 1000,
  costCents: 600,
};
const RETURNABLE_SODA = {
  name: 'Refresco retornable 2 L',
  category: 'Bebidas',
  taxRate: 'iva16',
  priceCents: 3200,
  costCents: 2500,
  depositCents: toCents(1000),
  otherPresentations: [{ kind: 'box', label: 'Caja de 8', factorMilli: 8000, priceCents: 24_000 }],
} satisfies ProductOptions;
const TOP_UP: ProductOptions = {
  name: 'Recarga',
  category: 'Servicios',
  taxRate: 'iva16',
  priceCents: 200,
  isBillPayment: true,
  tracksStock: false,
  isFavorite: true,
};

/** In about the order of their sales. */
const FAVORITE_NAMES = [
  ...FRONT_PRODUCE.map(({ name }) => name),
  'Huevo blanco',
  RETURNABLE_SODA.name,
  MARZIPAN.name,
  'Bolillo',
  'Jamón de pavo',
];

/** `DEMO_PRODUCTS` after the featured products, which replace those of the same name. */
function listProducts(): ProductOptions[] {
  const featured = [...FRONT_PRODUCE, MARZIPAN, RETURNABLE_SODA];
  const featuredNames = new Set<string | undefined>(featured.map(({ name }) => name));
  return [...featured, ...DEMO_PRODUCTS.filter(({ name }) => !featuredNames.has(name))];
}

/** A Pro grocery with an owner, a cashier, a stock clerk, and the closed shifts of the two weeks before `nowMs`. */
export function buildDemoStore(nowMs: number): MemoryStore {
  const random = createRandom(1);
  const store = new MemoryStore({ plan: 'pro' });
  const cashierId = store.addMember('cashier');
  store.addMember('stock');
  store.setDocument('profile', PROFILE_ID, { receiptFooter: '¡Gracias por su compra!' });
  const setupOptions = getSetupOptions(store, nowMs);

  const products = listProducts().map((product) => {
    const isFavorite = FAVORITE_NAMES.some((name) => name === product.name);
    const unitCount = (isFavorite ? 110 : 14) + random.getInteger(40);
    const stockMilli = unitCount * (isMeasuredUnit(product.baseUnit ?? 'piece') ? 500 : 1000);
    return store.addProduct(
      { ...product, isFavorite, isPublished: true, stockMilli },
      setupOptions,
    );
  });
  store.addProduct(TOP_UP, setupOptions);
  const [wholesaleCustomerId = ''] = CUSTOMERS.map((customer) =>
    store.addCustomer(customer, setupOptions),
  );

  const favorites = FAVORITE_NAMES.map((name) => findProduct(store, name));
  addSalesHistory(
    store,
    { random, nowMs },
    {
      authorIds: [store.ownerId, cashierId],
      products: [...products, ...repeatByRank(favorites)],
      methods: METHODS,
      maxLineCount: 4,
      maxPieceCount: 2,
      saleIntervalMinutes: 28,
      supplierPayment: { reason: 'Repartidor del pan', amountCents: 35_000 },
    },
  );
  addProducePromotions(store);
  addPromotion(store, { product: findProduct(store, MARZIPAN.name) });
  addBackOffice(store, wholesaleCustomerId);
  addExpensesAndLosses(store, nowMs);
  return store;
}
