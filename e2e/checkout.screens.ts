import { test, type Page } from '@playwright/test';

import {
  fillField,
  getButton,
  openStore,
  press,
  pressKeys,
  scanBarcode,
  setConnected,
} from './support/app';
import { captureScreen, captureTabletScreen } from './support/captureScreen';
import {
  addProduct,
  addWeighedProduct,
  openPayment,
  selectPaymentMethod,
} from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { BARCODES, createCounterStore } from '../test/counterStore';

async function fillCart(page: Page) {
  await addProduct(page, 'Agua 500 ml', 'Caja de 24');
  await scanBarcode(page, BARCODES.milk);
  await addWeighedProduct(page, 'Jitomate', '0.750');
  await scanBarcode(page, BARCODES.soda);
  await scanBarcode(page, BARCODES.soda);
}

test('new store', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await getButton(page, 'Escanear un producto').waitFor();
  await captureScreen(page, 'checkout-new-store');
  await press(page, 'Escanear un producto');
  await page.getByLabel('Camera stand-in').fill('7501000111206');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'checkout-new-product');
});

test('checkout', async ({ page }) => {
  await openStore(page, createCounterStore());
  await captureScreen(page, 'checkout-empty');
  await fillCart(page);
  await captureScreen(page, 'checkout-cart');
  await captureTabletScreen(page, 'checkout-tablet');

  await press(page, 'Escanear con la cámara');
  await captureScreen(page, 'checkout-camera');
  await press(page, 'Cerrar la cámara');
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'blocked'));
  await press(page, 'Escanear con la cámara');
  await getButton(page, 'Permitir cámara').waitFor();
  await captureScreen(page, 'checkout-camera-blocked');
  await press(page, 'Cerrar la cámara');

  await press(page, 'Ver los productos');
  await press(page, /^Huevo/);
  await pressKeys(page, '0.750');
  await captureScreen(page, 'checkout-weight');
  await page.getByRole('radio', { name: 'Importe' }).click();
  await pressKeys(page, '20');
  await captureScreen(page, 'checkout-amount');
  await press(page, 'Cerrar');

  await fillField(page, 'Buscar o escanear', 'ml');
  await captureScreen(page, 'checkout-search');
  await fillField(page, 'Buscar o escanear', 'veladora');
  await captureScreen(page, 'checkout-no-results');
  await addProduct(page, 'Tenis urbano');
  await captureScreen(page, 'checkout-variants');
  await press(page, 'Cerrar');

  await press(page, 'Ver la venta');
  await press(page, 'Editar Agua 500 ml');
  await captureScreen(page, 'checkout-line');
  await press(page, /^Descuento/);
  await pressKeys(page, '10');
  await captureScreen(page, 'checkout-discount');
  await press(page, /^Aplicar/);
  await press(page, 'Opciones de la venta');
  await captureScreen(page, 'checkout-menu');
  await press(page, /^Descuento a la venta/);
  await pressKeys(page, '5');
  await press(page, /^Aplicar/);
  await press(page, 'Sumar Leche entera 1 L');
  await press(page, 'Cliente');
  await press(page, /Fonda del Mercado/);
  await captureScreen(page, 'checkout-discounted');

  await press(page, 'Poner en espera');
  await press(page, /^Bolillo/);
  await press(page, '1 venta en espera');
  await captureScreen(page, 'checkout-held');
});

test('large amounts and a toast', async ({ page }) => {
  const store = createCounterStore();
  const name = 'Licuadora profesional de 10 velocidades';
  store.addProduct({ name, priceCents: 1_249_900, stockMilli: 3000, isFavorite: true });
  await openStore(page, store);
  await addProduct(page, name);
  await addProduct(page, 'Refresco 600 ml');
  await captureScreen(page, 'checkout-large-amount');

  await addProduct(page, 'Bolillo');
  await press(page, 'Restar Bolillo');
  await captureScreen(page, 'checkout-toast');

  await openPayment(page, '500');
  await pressKeys(page, '13000');
  await captureScreen(page, 'payment-large-amount');
});

test('payment', async ({ page }) => {
  await openStore(page, createCounterStore());
  await fillCart(page);
  await setConnected(page, false);
  await openPayment(page, '500');
  await pressKeys(page, '205');
  await captureScreen(page, 'payment-cash');
  await selectPaymentMethod(page, 'Tarjeta');
  await captureScreen(page, 'payment-card');
  await selectPaymentMethod(page, 'Terminal');
  await captureScreen(page, 'payment-terminal');
  await selectPaymentMethod(page, 'Fiado');
  await captureScreen(page, 'payment-credit-no-customer');
  await press(page, 'Elegir cliente');
  await press(page, /Fonda del Mercado/);
  await captureScreen(page, 'payment-credit-blocked');
  await press(page, /^Fiar/);
  await selectPaymentMethod(page, 'Efectivo');
  await pressKeys(page, '50');
  await captureScreen(page, 'payment-split');
  await press(page, '$100');
  await captureScreen(page, 'payment-receipt');
  await press(page, 'Compartir');
  await captureScreen(page, 'payment-share');
  await press(page, 'Cerrar');
  await press(page, 'Nueva venta');
  await captureScreen(page, 'checkout-after-sale');
});
