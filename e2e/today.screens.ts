import { randomUUID } from 'node:crypto';

import { addBusinessDays, DAY_MS, getBusinessDate, HOUR_MS, PROFILE_ID } from '@marchante/domain';
import { expect, test } from '@playwright/test';

import {
  getText,
  openMenuEntry,
  openStore,
  openTab,
  press,
  pressKeys,
  setConnected,
} from './support/app';
import { captureScreen } from './support/captureScreen';
import { getEveningTimezone } from '../bench/generateShop';
import { addApprovedCharge } from '../dev/memory/charges';
import {
  addSupplier,
  buildPurchaseLine,
  buildReceiptPayload,
} from '../dev/memory/inventoryFixtures';
import { addLayaway } from '../dev/memory/layaways';
import { MemoryStore } from '../dev/memory/MemoryStore';
import { buildPayment } from '../dev/memory/payloads';
import { addVoid } from '../dev/memory/reversals';
import { createRandom } from '../dev/seed/random';

const PRODUCTS = [
  { name: 'Refresco de cola 600 ml', priceCents: 1900, costCents: 1400, lowStockMilli: 900_000 },
  { name: 'Leche entera 1 L', priceCents: 2850, costCents: 3100 },
  { name: 'Yogur de fresa', priceCents: 1450, costCents: 1000, stockMilli: 0 },
  { name: 'Detergente en polvo 900 g', priceCents: 4200, costCents: 3100 },
  { name: 'Chicles', priceCents: 250 },
];

/** An evening with sales today and a week ago, and something pending of most kinds. */
function buildStore() {
  const store = new MemoryStore();
  const timezone = getEveningTimezone();
  const nowMs = Date.now();
  const today = getBusinessDate({ timestampMs: nowMs, timezone });
  store.setDocument('profile', PROFILE_ID, { timezone, createdAtMs: nowMs - 400 * DAY_MS });
  const { getInteger, pickValue } = createRandom(5);
  const products = PRODUCTS.map((product) =>
    store.addProduct({ stockMilli: 900_000, ...product }, { createdAtMs: nowMs - 30 * DAY_MS }),
  );
  const [soda, , yogurt, detergent] = products;

  const shiftId = store.openShift(0, { createdAtMs: nowMs - 8 * DAY_MS });
  for (const [endMs, saleCount] of [
    [nowMs - 7 * DAY_MS + 2 * HOUR_MS, 44],
    [nowMs, 47],
  ])
    for (let index = 0; index < saleCount; index++) {
      const product = pickValue(products.filter((each) => each !== yogurt));
      const lines = [{ product, quantityMilli: 1000 * (1 + getInteger(5)) }];
      store.addSale({ shiftId, lines }, { createdAtMs: endMs - getInteger(12 * HOUR_MS) });
    }

  const supplierId = addSupplier(store, { name: 'Refrescos', visitDays: [0, 1, 2, 3, 4, 5, 6] });
  const lines = [
    buildPurchaseLine(store, { product: soda }),
    {
      ...buildPurchaseLine(store, { product: yogurt, quantityMilli: 6000 }),
      expiryDate: addBusinessDays(today, 3),
    },
  ];
  store.applyItem(
    'goodsReceipt.create',
    randomUUID(),
    buildReceiptPayload(store, lines, { supplierId }),
  );
  const [customerId] = ['Doña Chela', 'Fonda del Mercado', 'Don Toño'].map((name, index) =>
    store.addCustomer(
      { name, balanceCents: 22_050 * (index + 1) },
      { createdAtMs: nowMs - 20 * DAY_MS },
    ),
  );
  const sale = { shiftId, lines: [{ product: detergent }] };
  const dueDate = addBusinessDays(today, -2);
  addLayaway(store, { ...sale, customerId, dueDate, payments: [buildPayment('cash', 1000)] });
  const payments = [addApprovedCharge(store, { amountCents: 4200 })];
  addVoid(store, store.addSale({ ...sale, payments }).id);
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 500_000 });
  return store;
}

async function openRegister(page) {
  await press(page, 'Abrir caja');
  await pressKeys(page, '500');
  await page.getByRole('dialog').getByRole('button', { name: 'Abrir caja' }).click();
}

test('today', async ({ page }) => {
  await openStore(page, buildStore());
  await openTab(page, 'Caja');
  await openRegister(page);
  await expect(getText(page, 'Mañana viene Refrescos')).toBeVisible();
  await captureScreen(page, 'today');
  await getText(page, 'Tu caja').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'today-register');

  await press(page, /sin abonar/);
  await captureScreen(page, 'today-overdue-customers');
  await press(page, 'Atrás');

  await openMenuEntry(page, 'Para mi contador');
  await captureScreen(page, 'accountant-export');
  await setConnected(page, false);
  await captureScreen(page, 'accountant-export-offline');
});

test('today in a new store', async ({ page }) => {
  const store = new MemoryStore();
  store.addProduct();
  await openStore(page, store);
  await openTab(page, 'Caja');
  await expect(getText(page, 'Nada pendiente')).toBeVisible();
  await captureScreen(page, 'today-empty');

  await openMenuEntry(page, 'Para mi contador');
  const download = page.waitForEvent('download');
  await press(page, 'Compartir Excel');
  expect((await download).suggestedFilename()).toMatch(/^contador-\d{4}-\d\d\.xlsx$/);
  await captureScreen(page, 'accountant-export-running-month');
});
