import { randomUUID } from 'node:crypto';

import { getDefaultPresentation } from '@marchante/domain';
import { test } from '@playwright/test';

import { openMenuEntry, openStore, openTab, press } from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  addSupplier,
  buildPurchaseLine,
  buildReceiptPayload,
} from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';

function buildStore() {
  const store = new MemoryStore({ plan: 'basic' });
  const barcodes = ['7501000000012'];
  const milk = store.addProduct({ name: 'Leche entera 1 L', category: 'Lácteos', barcodes });
  const presentations = { [getDefaultPresentation(milk).id]: { priceCents: 2950 } };
  store.applyItem('product.update', milk.id, { details: {}, presentations, cost: null });
  store.addProduct({
    name: 'Queso panela',
    category: 'Lácteos',
    baseUnit: 'kg',
    priceCents: 12_400,
  });
  const model = { groupId: randomUUID(), groupName: 'Tenis escolar', color: 'Blanco' };
  const shoes = ['22', '23'].map((size) =>
    store.addProduct({
      name: `Tenis escolar ${size} Blanco`,
      category: 'Zapatos',
      priceCents: 42_000,
      variant: { ...model, size },
    }),
  );
  const lines = [milk, ...shoes].map((product) =>
    buildPurchaseLine(store, { product, quantityMilli: 6000, unitCostCents: 2000 }),
  );
  const supplierId = addSupplier(store, { name: 'Central de abasto' });
  store.applyItem(
    'goodsReceipt.create',
    randomUUID(),
    buildReceiptPayload(store, lines, { supplierId }),
  );
  return store;
}

test('labels', async ({ page }) => {
  await openStore(page, buildStore());
  await openTab(page, 'Productos');
  await press(page, 'Más acciones');
  await press(page, /^Etiquetas/);
  await captureScreen(page, 'labels');
  await press(page, 'Elegidos');
  await captureScreen(page, 'labels-none-selected');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Compras');
  await press(page, /Central de abasto/);
  await captureScreen(page, 'labels-delivery');
  await press(page, /Imprimir etiquetas de lo que llegó/);
  await captureScreen(page, 'labels-selected');
  await press(page, 'Imprimir 13 etiquetas');
  await captureScreen(page, 'labels-print');
});
