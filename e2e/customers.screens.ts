import { randomUUID } from 'node:crypto';

import { buildPercentageEdits, DAY_MS, HOUR_MS, toCents } from '@marchante/domain';
import { test } from '@playwright/test';

import { fillField, openMenuEntry, openStore, openTab, press, pressKeys } from './support/app';
import { captureScreen } from './support/captureScreen';
import { MemoryStore } from '../dev/memory/MemoryStore';

const hoursAgo = (hourCount: number) => ({ createdAtMs: Date.now() - hourCount * HOUR_MS });

function buildStore() {
  const store = new MemoryStore();
  const product = store.addProduct({ name: 'Arroz 1 kg', category: 'Abarrotes', priceCents: 3000 });
  store.addProduct({ name: 'Jitomate', category: 'Verduras', baseUnit: 'kg', priceCents: 3000 });
  const drinks = [
    store.addProduct({ name: 'Refresco 600 ml', category: 'Bebidas', priceCents: 1900 }),
    store.addProduct({
      name: 'Agua 500 ml',
      category: 'Bebidas',
      priceCents: 600,
      otherPresentations: [
        { kind: 'box', label: 'Caja de 24', factorMilli: 24_000, priceCents: 9600 },
      ],
    }),
  ];
  const priceListId = store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
  store.applyItem('priceList.create', randomUUID(), { name: 'Empleados' });
  store.applyItem('listPrices.update', priceListId, { edits: buildPercentageEdits(drinks, -1000) });

  const customerId = store.addCustomer(
    {
      priceListId,
      phoneNumber: '5512345678',
      creditLimitCents: toCents(100_000),
      balanceCents: 30_000,
      taxDetails: {
        rfc: 'FME150310AB1',
        legalName: 'FONDA DEL MERCADO',
        taxRegime: '601',
        zip: '06000',
        cfdiUse: 'G01',
      },
    },
    { createdAtMs: Date.now() - 50 * DAY_MS },
  );
  const shiftId = store.openShift();
  const sale = { shiftId, customerId, method: 'credit' } as const;
  const payment = { shiftId, method: 'cash', amountCents: toCents(20_000) } as const;
  store.addSale({ ...sale, lines: [{ product, quantityMilli: 8000 }] }, hoursAgo(26));
  store.applyItem('customerPayment.create', customerId, payment, hoursAgo(3));
  store.addSale({ ...sale, lines: [{ product, quantityMilli: 12_000 }] }, hoursAgo(1));

  store.addCustomer({ name: 'Doña Chela', phoneNumber: '5587654321', balanceCents: 18_550 });
  store.addCustomer({ name: 'Ángel Ramírez' });
  store.addCustomer({ name: 'Maestra Sofía', phoneNumber: '2221234567', balanceCents: -4000 });
  store.addCustomer({
    name: 'Taquería Los Compadres de la Colonia Obrera',
    creditLimitCents: toCents(100_000),
    balanceCents: 106_000,
  });
  return store;
}

test('customers', async ({ page }) => {
  await openStore(page, buildStore());
  await openTab(page, 'Clientes');
  await captureScreen(page, 'customers-list');
  await fillField(page, 'Buscar por nombre o teléfono', 'xóchitl');
  await captureScreen(page, 'customers-no-results');
  await press(page, 'Borrar búsqueda');
  await press(page, /Ángel Ramírez/);
  await captureScreen(page, 'customers-detail-new');
  await press(page, 'Atrás');
  await press(page, /Fonda del Mercado/);
  await captureScreen(page, 'customers-detail');
  await press(page, 'Datos fiscales');
  await captureScreen(page, 'customers-tax-details');
  await press(page, 'Cerrar');
  await press(page, 'Registrar abono');
  await press(page, 'Abrir caja');
  await page.getByRole('dialog', { name: 'Abono' }).waitFor();
  await pressKeys(page, '250');
  await captureScreen(page, 'customers-payment');
  await press(page, 'Cerrar');
  await press(page, /^Abono en efectivo/);
  await captureScreen(page, 'customers-payment-detail');
  await press(page, 'Cancelar abono');
  await captureScreen(page, 'customers-payment-void-confirmation');
  await press(page, 'Sí, cancelar');
  await captureScreen(page, 'customers-detail-voided-payment');
  await press(page, /^Abono en efectivo/);
  await captureScreen(page, 'customers-payment-voided');
  await press(page, 'Cerrar');
  await press(page, 'Editar cliente');
  await captureScreen(page, 'customers-editor');
  await press(page, 'Atrás');
  await press(page, 'Atrás');

  await openMenuEntry(page, 'Listas de precios');
  await captureScreen(page, 'customers-price-lists');
  await press(page, /^Mayoreo/);
  await captureScreen(page, 'customers-price-list');
  await press(page, /^Agua 500/);
  await captureScreen(page, 'customers-list-price');
  await press(page, 'Cerrar');
  await press(page, 'Aplicar porcentaje');
  await fillField(page, 'Porcentaje', '15');
  await captureScreen(page, 'customers-percentage');
  await press(page, 'Cerrar');
  await press(page, 'Atrás');
  await press(page, 'Atrás');

  await openTab(page, 'Vender');
  await press(page, 'Cliente');
  await captureScreen(page, 'customers-picker');
  await press(page, 'Nuevo cliente');
  await captureScreen(page, 'customers-picker-add');
});

test('no customers', async ({ page }) => {
  await openStore(page, new MemoryStore({ plan: 'free' }));
  await openTab(page, 'Clientes');
  await captureScreen(page, 'customers-empty');
  await press(page, 'Agregar cliente');
  await press(page, 'Guardar');
  await captureScreen(page, 'customers-editor-free-plan');
});
