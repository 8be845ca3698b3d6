import { toCents, toMilli } from '@marchante/domain';

import { addSalesHistory, findProduct, getSetupOptions, repeatByRank } from './demoHistory';
import { createRandom } from './random';
import { MemoryStore } from '../memory/MemoryStore';
import type { ProductOptions } from '../memory/payloads';
import { addPromotion } from '../memory/promotions';

const COST_RATIO = 0.62;

/** The price is in pesos. Without a `pieceLabel` it sells by the kilo. */
type ProduceRow = [name: string, category: string, price: number, pieceLabel?: string];

const toProductOptions = ([name, category, price, pieceLabel]: ProduceRow) =>
  ({
    name,
    category,
    baseUnit: pieceLabel ? 'piece' : 'kg',
    label: pieceLabel,
    priceCents: price * 100,
    costCents: Math.round(price * COST_RATIO) * 100,
  }) as const;

const FRONT_ROWS: ProduceRow[] = [
  ['Jitomate', 'Verduras', 28],
  ['Cebolla', 'Verduras', 22],
  ['Aguacate', 'Verduras', 68],
  ['Limón', 'Frutas', 30],
  ['Plátano', 'Frutas', 24],
  ['Chile serrano', 'Chiles', 46],
  ['Papa', 'Verduras', 30],
  ['Cilantro', 'Verduras', 8, 'Manojo'],
  ['Zanahoria', 'Verduras', 16],
  ['Elote', 'Verduras', 10, 'Pieza'],
  ['Mango', 'Frutas', 38],
  ['Sandía', 'Frutas', 14],
];

const OTHER_ROWS: ProduceRow[] = [
  ['Tomate verde', 'Verduras', 32],
  ['Calabacita', 'Verduras', 26],
  ['Pepino', 'Verduras', 22],
  ['Nopales', 'Verduras', 30],
  ['Brócoli', 'Verduras', 42],
  ['Champiñón', 'Verduras', 88],
  ['Lechuga', 'Verduras', 18, 'Pieza'],
  ['Cabeza de ajo', 'Verduras', 9, 'Pieza'],
  ['Espinaca', 'Verduras', 14, 'Manojo'],
  ['Epazote', 'Verduras', 6, 'Manojo'],
  ['Chile jalapeño', 'Chiles', 34],
  ['Chile poblano', 'Chiles', 54],
  ['Naranja', 'Frutas', 18],
  ['Manzana', 'Frutas', 48],
  ['Papaya', 'Frutas', 32],
  ['Piña', 'Frutas', 26],
  ['Melón', 'Frutas', 28],
  ['Guayaba', 'Frutas', 40],
  ['Fresa', 'Frutas', 70],
  ['Uva', 'Frutas', 90],
  ['Coco', 'Frutas', 35, 'Pieza'],
];

/** The twelve best sellers, best first. */
export const FRONT_PRODUCE = FRONT_ROWS.map(toProductOptions);

/** Limes at 2 kg for $50, and corn at 3 for $25. */
export function addProducePromotions(store: MemoryStore): void {
  addPromotion(store, {
    product: findProduct(store, 'Limón'),
    rule: { type: 'bundle', quantityMilli: toMilli(2000), priceCents: toCents(5000) },
  });
  addPromotion(store, { product: findProduct(store, 'Elote') });
}

/** A stand on the Free plan, with no barcodes and no stock. */
export function buildProduceStand(nowMs: number): MemoryStore {
  const store = new MemoryStore({ plan: 'free', name: 'Frutería Chela' });
  store.setDocument('members', store.ownerId, { displayName: 'Chela' });
  const addProduct = (product: ProductOptions) =>
    store.addProduct({ ...product, stockMilli: null }, getSetupOptions(store, nowMs));
  const frontProducts = FRONT_PRODUCE.map(addProduct);
  const otherProducts = OTHER_ROWS.map(toProductOptions).map(addProduct);

  addSalesHistory(
    store,
    { random: createRandom(2), nowMs },
    {
      authorIds: [store.ownerId],
      products: [...repeatByRank(frontProducts), ...frontProducts, ...otherProducts],
      methods: ['cash'],
      maxLineCount: 6,
      maxPieceCount: 2,
      saleIntervalMinutes: 15,
    },
  );
  addProducePromotions(store);
  return store;
}
