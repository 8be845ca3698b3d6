import { randomUUID } from 'node:crypto';

import { formatVariantName } from '@marchante/domain';

import { addSalesHistory, findProduct, getSetupOptions } from './demoHistory';
import { addDemoLayaways, type DemoLayaway } from './demoLayaways';
import { createRandom } from './random';
import { addSupplier } from '../memory/inventoryFixtures';
import { MemoryStore } from '../memory/MemoryStore';
import type { ProductOptions } from '../memory/payloads';
import { addPromotion } from '../memory/promotions';

const COST_RATIO = 0.55;
const WOMEN_SIZES = ['23', '24', '25', '26'];
const MEN_SIZES = ['26', '27', '28', '29'];
const CHILD_SIZES = ['18', '19', '20', '21'];

/** Prices are in pesos. */
type ModelRow = [name: string, category: string, price: number, sizes: string[], colors: string[]];

const MODELS: ModelRow[] = [
  ['Tenis urbano', 'Dama', 549, WOMEN_SIZES, ['Blanco', 'Rosa']],
  ['Botín de piel', 'Dama', 899, WOMEN_SIZES, ['Café', 'Negro']],
  ['Zapatilla de charol', 'Dama', 629, WOMEN_SIZES, ['Negro', 'Rojo']],
  ['Sandalia de tiras', 'Dama', 349, WOMEN_SIZES, ['Miel']],
  ['Balerina', 'Dama', 299, WOMEN_SIZES, ['Negro', 'Azul']],
  ['Tenis para correr', 'Caballero', 749, MEN_SIZES, ['Gris', 'Negro']],
  ['Zapato de vestir', 'Caballero', 829, MEN_SIZES, ['Negro', 'Café']],
  ['Bota de trabajo', 'Caballero', 990, MEN_SIZES, ['Miel']],
  ['Chancla de playa', 'Caballero', 129, MEN_SIZES, ['Azul']],
  ['Zapato escolar', 'Niños', 429, CHILD_SIZES, ['Negro']],
  ['Tenis escolar', 'Niños', 389, CHILD_SIZES, ['Blanco']],
];

const ACCESSORIES: [name: string, price: number][] = [
  ['Calcetines', 45],
  ['Agujetas', 20],
  ['Plantillas de gel', 85],
  ['Mochila', 320],
  ['Bolsa de mano', 380],
];

/** The second one is overdue. */
const LAYAWAYS: DemoLayaway[] = [
  {
    customerName: 'Estética La Esquina',
    phoneNumber: '5555550121',
    productNames: [formatVariantName('Tenis escolar', { size: '20', color: 'Blanco' }), 'Mochila'],
    downPaymentCents: 20_000,
    termDayCount: 21,
  },
  {
    customerName: 'Taller El Torno',
    phoneNumber: '5555550122',
    productNames: [formatVariantName('Bota de trabajo', { size: '27', color: 'Miel' })],
    downPaymentCents: 30_000,
    termDayCount: 10,
  },
];

const getPricing = (price: number): ProductOptions => ({
  taxRate: 'iva16',
  priceCents: price * 100,
  costCents: Math.round(price * COST_RATIO) * 100,
});

function listVariants([groupName, category, price, sizes, colors]: ModelRow): ProductOptions[] {
  const groupId = randomUUID();
  return colors.flatMap((color) =>
    sizes.map((size) => ({
      ...getPricing(price),
      name: formatVariantName(groupName, { size, color }),
      category,
      variant: { groupId, groupName, size, color },
      label: 'Par',
      satProductKey: '53111600',
      satUnitKey: 'PR',
    })),
  );
}

/** A shoe shop on the Basic plan, whose models have sizes and colours. */
export function buildShoeShop(nowMs: number): MemoryStore {
  const random = createRandom(3);
  const store = new MemoryStore({ plan: 'basic', name: 'Zapatería El Paso' });
  store.setDocument('members', store.ownerId, { displayName: 'Toño' });
  const addProduct = (product: ProductOptions, unitCount: number) =>
    store.addProduct({ ...product, stockMilli: unitCount * 1000 }, getSetupOptions(store, nowMs));
  const products = [
    ...MODELS.flatMap(listVariants).map((variant) => addProduct(variant, 5 + random.getInteger(3))),
    ...ACCESSORIES.map(([name, price]) =>
      addProduct({ ...getPricing(price), name, category: 'Accesorios' }, 24),
    ),
  ];

  addSalesHistory(
    store,
    { random, nowMs },
    {
      authorIds: [store.ownerId],
      products,
      methods: ['cash', 'cash', 'card', 'transfer'],
      maxLineCount: 2,
      maxPieceCount: 1,
      saleIntervalMinutes: 80,
    },
  );
  addDemoLayaways(store, nowMs, LAYAWAYS);
  addPromotion(store, {
    product: findProduct(store, 'Mochila'),
    rule: { type: 'percentage', basisPoints: 2000 },
  });
  addSupplier(store, { name: 'Calzado de León', phoneNumber: '4775550101', visitDays: [2] });
  return store;
}
