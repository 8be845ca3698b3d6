import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@marchante/domain';
import { test } from '@playwright/test';

import {
  fillField,
  getButton,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  scanBarcode,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  addFloorPlan,
  addOrder,
  addSupplier,
  assignProducts,
  buildCountPayload,
  buildPurchaseLine,
  buildReceiptPayload,
} from '../dev/memory/inventoryFixtures';
import { MemoryStore } from '../dev/memory/MemoryStore';

const getPastOptions = (durationMs) => ({ createdAtMs: Date.now() - durationMs });

function buildShop() {
  const store = new MemoryStore({ plan: 'basic' });
  const addProduct = (name, category, stock, costCents, fields = {}) =>
    store.addProduct(
      { name, category, costCents, stockMilli: stock * 1000, lowStockMilli: 6000, ...fields },
      getPastOptions(9 * DAY_MS),
    );
  const inBoxes = (size) => ({
    otherPresentations: [{ kind: 'box', factorMilli: size * 1000, priceCents: 30_000 }],
  });
  const soda = addProduct('Refresco 600 ml', 'Bebidas', 12, 1250, inBoxes(24));
  const milk = addProduct('Leche entera 1 L', 'Lácteos', 0, 2300, inBoxes(12));
  const water = addProduct('Agua 500 ml', 'Bebidas', 30, 380, inBoxes(24));
  const tuna = addProduct('Atún 140 g', 'Abarrotes', 12, 1620, { barcodes: ['7501'] });
  const rice = addProduct('Arroz 1 kg', 'Abarrotes', 8, 2400);
  const beans = addProduct('Frijol 900 g', 'Abarrotes', 5, 3150);
  const oil = addProduct('Aceite vegetal comestible 850 ml', 'Abarrotes', 31, 3600, inBoxes(12));
  const salt = addProduct('Sal de mesa 1 kg', 'Abarrotes', 14, 1100);
  const avocado = addProduct('Aguacate', 'Verduras', 1.2, 5200, { baseUnit: 'kg' });
  const roll = addProduct('Bolillo', 'Pan', -3, 180);

  const zones = addFloorPlan(store);
  assignProducts(store, zones.aisleId, [tuna, rice, beans, oil, salt]);
  assignProducts(store, zones.storeroomId, [soda, water, oil]);
  assignProducts(store, zones.fridgesId, [soda, milk]);
  assignProducts(store, zones.shelfId, [avocado]);
  assignProducts(store, zones.counterId, [roll]);

  const supplierId = addSupplier(store, {
    phoneNumber: '5512345678',
    email: 'pedidos@delvalle.mx',
    visitDays: [1, 4],
  });
  const dairyId = addSupplier(store, { name: 'Lácteos San Juan', phoneNumber: '3311112222' });
  addSupplier(store, { name: 'Central de Abasto, bodega 14' });
  const buildLine = (product, quantity, presentationIndex = 0) =>
    buildPurchaseLine(store, { product, presentationIndex, quantityMilli: quantity * 1000 });
  store.applyItem(
    'goodsReceipt.create',
    randomUUID(),
    buildReceiptPayload(store, [buildLine(soda, 2, 1)], { supplierId }),
    getPastOptions(3 * DAY_MS),
  );
  store.applyItem(
    'orderDispatch.create',
    addOrder(store, { supplierId: dairyId, lines: [buildLine(milk, 3, 1)] }),
    {},
    getPastOptions(DAY_MS),
  );
  addOrder(store, {
    supplierId,
    note: 'Entregar antes de las 12, por favor.',
    lines: [buildLine(water, 3, 1), buildLine(beans, 10), buildLine(avocado, 5.5)],
  });
  store.applyItem(
    'stockAdjustment.create',
    randomUUID(),
    { productId: soda.id, deltaMilli: -2000, reason: 'waste', note: 'Se cayeron' },
    getPastOptions(DAY_MS),
  );
  store.addSale(
    { shiftId: store.openShift(), lines: [{ product: soda, quantityMilli: 4000 }] },
    getPastOptions(HOUR_MS),
  );
  store.applyItem(
    'count.create',
    randomUUID(),
    buildCountPayload({ product: milk, quantityMilli: 0, zoneId: zones.fridgesId }),
  );
  return store;
}

async function openAsClerk(page, store) {
  await openStore(page, store, store.addMember('stock'));
  await getButton(page, 'Al día').waitFor();
}

async function enterCount(page, name, quantity) {
  await press(page, new RegExp(`^Cantidad de ${name}`));
  await pressKeys(page, quantity);
  await press(page, 'Anotar');
}

test('empty inventory and purchasing', async ({ page }) => {
  await openAsClerk(page, new MemoryStore({ plan: 'basic' }));
  await captureScreen(page, 'inventory-empty');
  await openTab(page, 'Compras');
  await captureScreen(page, 'purchasing-empty');
  await press(page, /^Recibir sin pedido/);
  await captureScreen(page, 'purchasing-receipt-empty');
  await press(page, 'Atrás');
  await press(page, 'Proveedores');
  await captureScreen(page, 'purchasing-suppliers-empty');
  await press(page, 'Atrás');
  await openTab(page, 'Conteo');
  await captureScreen(page, 'count-no-plan');
  await press(page, 'Dibujar plano');
  await captureScreen(page, 'plan-templates');
});

test('inventory and floor plan', async ({ page }) => {
  await openAsClerk(page, buildShop());
  await captureScreen(page, 'inventory-list');
  await fillField(page, 'Buscar producto', 'zzz');
  await captureScreen(page, 'inventory-no-results');
  await fillField(page, 'Buscar producto', 'refresco');
  await press(page, /^Refresco/);
  await captureScreen(page, 'inventory-product');
  await press(page, 'Ajustar');
  await press(page, 'Corrección');
  await fillField(page, 'Cantidad', '3');
  await captureScreen(page, 'inventory-adjustment');
  await press(page, 'Atrás');
  await press(page, 'Salir');
  await press(page, 'Atrás');

  await openMenuEntry(page, 'Plano de la tienda');
  await captureScreen(page, 'plan-overview');
  await fillField(page, '¿Dónde está…?', 'refresco');
  await press(page, /^Refresco/);
  await captureScreen(page, 'plan-located');
  await press(page, /^Pasillo 1/);
  await captureScreen(page, 'plan-zone-products');
  await press(page, 'Atrás');
  await press(page, 'Editar plano');
  await press(page, 'Pasillo 1');
  await captureScreen(page, 'plan-editor');
  await press(page, 'Cambiar nombre');
  await captureScreen(page, 'plan-zone-details');
});

test('zone count', async ({ page }) => {
  await openAsClerk(page, buildShop());
  await openTab(page, 'Conteo');
  await captureScreen(page, 'count-zones');
  await press(page, /^Pasillo 1/);
  await captureScreen(page, 'count-start');
  await setConnected(page, false);
  await enterCount(page, 'Aceite', '7');
  await enterCount(page, 'Arroz', '8');
  await enterCount(page, 'Atún', '9');
  await enterCount(page, 'Frijol', '6');
  await captureScreen(page, 'count-offline');
  await press(page, /^Cantidad de Aceite/);
  await captureScreen(page, 'count-keypad');
  await press(page, 'Cerrar');
  await scanBarcode(page, '7501');
  await press(page, 'Escanear');
  await captureScreen(page, 'count-camera');
  await press(page, /^Revisar/);
  await captureScreen(page, 'count-review');
  await press(page, 'Aplicar conteo');
  await captureScreen(page, 'count-zones-pending');
  await press(page, 'Conteos anteriores');
  await captureScreen(page, 'count-history');
  await press(page, /2 diferencias$/);
  await captureScreen(page, 'count-detail');
});

test('purchasing', async ({ page }) => {
  await openAsClerk(page, buildShop());
  await openTab(page, 'Compras');
  await captureScreen(page, 'purchasing-orders');
  await press(page, 'Proveedores');
  await captureScreen(page, 'purchasing-suppliers');
  await press(page, /^Distribuidora del Valle/);
  await press(page, 'Editar proveedor');
  await captureScreen(page, 'purchasing-supplier-editor');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await press(page, 'Atrás');
  await press(page, /Borrador$/);
  await captureScreen(page, 'purchasing-order');
  await press(page, 'Enviar pedido');
  await captureScreen(page, 'purchasing-send');
  await press(page, 'Cerrar');
  await press(page, 'Editar pedido');
  await captureScreen(page, 'purchasing-order-editor');
  await press(page, 'Editar Agua 500 ml');
  await captureScreen(page, 'purchasing-line');
  await press(page, 'Cerrar');
  await press(page, 'Atrás');
  await press(page, 'Recibir mercancía');
  await press(page, 'Restar Agua 500 ml');
  await captureScreen(page, 'purchasing-receipt');
  await press(page, /^Recibir \$/);
  await captureScreen(page, 'purchasing-order-received');
});
