import { randomUUID } from 'node:crypto';

import { MemoryStore } from '../dev/memory/MemoryStore';

export const BARCODES = { soda: '7501055300075', milk: '7501020515343', water: '7501086801046' };

/** A small shop with one product of each kind that Checkout sells. */
export function createCounterStore(options?: ConstructorParameters<typeof MemoryStore>[0]) {
  const store = new MemoryStore(options);
  const addProduct = (name, category, priceCents, fields = {}) =>
    store.addProduct({ name, category, priceCents, stockMilli: 48_000, ...fields });

  addProduct('Refresco 600 ml', 'Bebidas', 1900, { barcodes: [BARCODES.soda] });
  addProduct('Leche entera 1 L', 'Lácteos', 2850, { barcodes: [BARCODES.milk], stockMilli: 1000 });
  addProduct('Agua 500 ml', 'Bebidas', 600, {
    barcodes: [BARCODES.water],
    otherPresentations: [
      { kind: 'box', label: 'Caja de 24', factorMilli: 24_000, priceCents: 9600 },
    ],
  });
  addProduct('Jitomate', 'Frutas', 3000, { baseUnit: 'kg', isFavorite: true });
  addProduct('Huevo', 'Huevo', 4800, { baseUnit: 'kg', isFavorite: true });
  addProduct('Bolillo', 'Pan', 300, { isFavorite: true, tracksStock: false, stockMilli: 0 });
  addProduct('Jamón de pavo', 'Salchichonería', 13_000, { baseUnit: 'kg' });
  addProduct('Despensa armada', 'Abarrotes', 0, { isOpenPrice: true, tracksStock: false });

  const groupId = randomUUID();
  for (const color of ['Negro', 'Blanco'])
    for (const [index, size] of ['25', '26', '27'].entries())
      addProduct(`Tenis urbano ${size} ${color}`, 'Calzado', 54_900, {
        variant: { groupId, groupName: 'Tenis urbano', size, color },
        stockMilli: 2000 * index,
      });

  store.addCustomer({ name: 'Fonda del Mercado', creditLimitCents: 100_000, balanceCents: 90_000 });
  return store;
}
