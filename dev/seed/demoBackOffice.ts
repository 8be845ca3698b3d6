import { randomUUID } from 'node:crypto';

import { buildPercentageEdits } from '@marchante/domain';

import {
  addFloorPlan,
  addOrder,
  addSupplier,
  assignProducts,
  buildPurchaseLine,
} from '../memory/inventoryFixtures';
import type { MemoryStore } from '../memory/MemoryStore';

const WHOLESALE_BASIS_POINTS = -800;

/** Adds a floor plan, suppliers with visit days and a draft order, and a wholesale price list for `wholesaleCustomerId`. */
export function addBackOffice(store: MemoryStore, wholesaleCustomerId: string): void {
  const getProducts = (...categories: string[]) =>
    store.getDocuments('products').filter((product) => categories.includes(product.category));

  const zones = addFloorPlan(store);
  assignProducts(store, zones.storeroomId, getProducts('Cervezas', 'Mascotas'));
  assignProducts(
    store,
    zones.fridgesId,
    getProducts('Bebidas', 'Cervezas', 'Lácteos', 'Cremería', 'Salchichonería'),
  );
  assignProducts(store, zones.shelfId, getProducts('Abarrotes', 'Granel', 'Limpieza', 'Higiene'));
  assignProducts(
    store,
    zones.aisleId,
    getProducts('Frutas', 'Verduras', 'Pan y tortillas', 'Botanas'),
  );
  assignProducts(store, zones.counterId, getProducts('Dulces y galletas', 'Huevo'));

  addSupplier(store, {
    name: 'Central de Abasto, bodega 14',
    phoneNumber: '5550100201',
    visitDays: [0, 3],
  });
  const supplierId = addSupplier(store, {
    name: 'Distribuidora del Valle',
    phoneNumber: '5550100202',
    visitDays: [0, 1, 2, 3, 4, 5],
  });
  const lines = getProducts('Bebidas')
    .slice(0, 3)
    .map((product) =>
      buildPurchaseLine(store, { product, presentationIndex: 1, quantityMilli: 2000 }),
    );
  addOrder(store, { supplierId, lines });

  const priceListId = store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  store.applyItem('listPrices.update', priceListId, {
    edits: buildPercentageEdits(getProducts('Verduras', 'Abarrotes'), WHOLESALE_BASIS_POINTS),
  });
  store.applyItem('customerPriceList.update', wholesaleCustomerId, { priceListId });
}
