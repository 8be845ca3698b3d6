import { randomUUID } from 'node:crypto';

import { addBusinessDays, getBusinessDate, PROFILE_ID } from '@marchante/domain';
import { test } from '@playwright/test';

import { fillField, openMenuEntry, openStore, press, pressKeys, scanBarcode } from './support/app';
import { captureScreen } from './support/captureScreen';
import {
  addProduct,
  addWeighedProduct,
  openPayment,
  selectPaymentMethod,
} from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { addPromotion } from '../dev/memory/promotions';

const today = getBusinessDate({ timestampMs: Date.now(), timezone: 'America/Mexico_City' });

function buildStore() {
  const store = new MemoryStore();
  store.setDocument('profile', PROFILE_ID, { acceptsVouchers: true });
  const add = (name, category, priceCents, fields = {}) =>
    store.addProduct({ name, category, priceCents, stockMilli: 90_000, ...fields });

  const candy = add('Mazapán', 'Dulces', 1000, { costCents: 600, barcodes: ['7501'] });
  add('Paleta de tamarindo', 'Dulces', 900, { costCents: 750 });
  const limes = add('Limón', 'Verduras', 2800, { baseUnit: 'kg' });
  const beer = add('Cerveza 355 ml', 'Bebidas', 2200, {
    depositCents: 300,
    otherPresentations: [
      { kind: 'box', label: 'Cartón de 20', factorMilli: 20_000, priceCents: 40_000 },
    ],
  });
  const shoes = add('Tenis escolar 25 Blanco', 'Calzado', 54_900, {
    variant: { groupId: randomUUID(), groupName: 'Tenis escolar', size: '25', color: 'Blanco' },
  });
  add('Refresco 2 L', 'Bebidas', 3200, { depositCents: 1000, barcodes: ['7502'] });
  add('Agua mineral 1.5 L', 'Bebidas', 2400, { depositCents: 1000 });
  add('Huevo blanco', 'Abarrotes', 4800, { baseUnit: 'kg' });
  add('Recarga', 'Recargas', 200, { isBillPayment: true, tracksStock: false });

  addPromotion(store, { product: candy });
  addPromotion(store, {
    product: limes,
    rule: { type: 'bundle', quantityMilli: 2000, priceCents: 5000 },
    endDate: addBusinessDays(today, 9),
  });
  addPromotion(store, {
    product: limes,
    target: { type: 'category', category: 'Verduras' },
    rule: { type: 'percentage', basisPoints: 1500 },
    weekdays: [2, 3],
  });
  addPromotion(store, {
    product: beer,
    rule: { type: 'tier', minQuantityMilli: 3000, unitPriceCents: 38_000 },
    unit: { kind: 'box', factorMilli: 20_000 },
    startDate: addBusinessDays(today, 4),
  });
  addPromotion(store, {
    product: shoes,
    target: { type: 'model', groupId: shoes.variant.groupId },
    rule: { type: 'multiBuy', takeCount: 2, payCount: 1 },
    endDate: addBusinessDays(today, -3),
  });
  return store;
}

test('promotions', async ({ page }) => {
  await openStore(page, buildStore());
  await openMenuEntry(page, 'Promociones');
  await captureScreen(page, 'pricing-promotions');

  await press(page, 'Promoción');
  await press(page, 'Guardar');
  await captureScreen(page, 'pricing-editor-errors');
  await press(page, /^Elige un producto/);
  await captureScreen(page, 'pricing-editor-target');
  await press(page, /^Dulces/);
  await fillField(page, 'Cantidad', '3');
  await fillField(page, 'Por el precio de', '20');
  await captureScreen(page, 'pricing-editor');
  await press(page, /^Último día/);
  await captureScreen(page, 'pricing-editor-date');
  await press(page, 'Hoy');
  await page.getByRole('checkbox', { name: 'sábado' }).click();
  await captureScreen(page, 'pricing-editor-schedule');
  await press(page, 'Guardar');
  await press(page, /^Cerveza/);
  await captureScreen(page, 'pricing-editor-units');
});

test('a shop with no promotions, and its settings', async ({ page }) => {
  await openStore(page, new MemoryStore());
  await openMenuEntry(page, 'Promociones');
  await captureScreen(page, 'pricing-promotions-empty');
  await press(page, 'Atrás');
  await openMenuEntry(page, 'Ajustes');
  await press(page, /^Cobro/);
  await press(page, 'Agregar recarga o servicio');
  await fillField(page, 'Comisión', '2');
  await captureScreen(page, 'pricing-bill-payment-new');
  await press(page, 'Agregar');
  await captureScreen(page, 'pricing-settings');
});

test('a sale with everything, to its close', async ({ page }) => {
  await openStore(page, buildStore());
  await captureScreen(page, 'pricing-grid');
  await addProduct(page, 'Recarga');
  await captureScreen(page, 'pricing-top-up');
  await press(page, '$50');
  await addWeighedProduct(page, 'Huevo blanco', '0.735');
  for (const barcode of ['7502', '7502', '7501', '7501', '7501', '7501'])
    await scanBarcode(page, barcode);
  await press(page, /^Sumar envases de Refresco/);
  await captureScreen(page, 'pricing-cart');

  await openPayment(page, '500');
  await captureScreen(page, 'pricing-payment');
  await pressKeys(page, '100');
  await selectPaymentMethod(page, 'Vales');
  await captureScreen(page, 'pricing-payment-vouchers');
});
