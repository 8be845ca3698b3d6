import { test } from '@playwright/test';

import { openStore, openTab, press, pressKeys } from './support/app';
import { captureScreen } from './support/captureScreen';
import { addProduct, addWeighedProduct, openPayment } from './support/checkout';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { buildProduceStand } from '../dev/seed/demoProduceStand';
import { buildShoeShop } from '../dev/seed/demoShoeShop';
import { buildDemoStore } from '../dev/seed/demoStore';

const STORE_BUILDERS = {
  grocery: buildDemoStore,
  produce: buildProduceStand,
  shoes: buildShoeShop,
};

for (const [name, buildStore] of Object.entries(STORE_BUILDERS))
  test(`the ${name} demo`, async ({ page }) => {
    await openStore(page, buildStore(Date.now()));
    await page.getByText('Lo más vendido').waitFor();
    await captureScreen(page, `demo-${name}-checkout`);
    await openTab(page, 'Productos');
    await captureScreen(page, `demo-${name}-catalog`);
    await openTab(page, 'Caja');
    await captureScreen(page, `demo-${name}-today`);
  });

test('a sale in the grocery demo', async ({ page }) => {
  await openStore(page, buildDemoStore(Date.now()));
  for (let count = 0; count < 4; count++) await addProduct(page, 'Mazapán grande');
  await addProduct(page, 'Refresco retornable 2 L');
  await addWeighedProduct(page, 'Huevo blanco', '0.735');
  await addWeighedProduct(page, 'Aguacate', '0.500');
  await captureScreen(page, 'demo-grocery-cart');
});

test('a sale in a store with no optional feature', async ({ page }) => {
  const store = new MemoryStore();
  store.addProduct({ name: 'Leche entera 1 L', priceCents: 2850, stockMilli: 20_000 });
  await openStore(page, store);
  await addProduct(page, 'Leche entera 1 L');
  await captureScreen(page, 'plain-cart');
  await openPayment(page, '0');
  await pressKeys(page, '50');
  await captureScreen(page, 'plain-payment');
  await press(page, /^Terminar venta/);
  await captureScreen(page, 'plain-receipt');
});
