import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { addPromotion } from '@dev/memory/promotions';
import { MemoryServer } from '@test/MemoryServer';
import { buildRoundedCash, createPricingShop } from '@test/pricingShop';
import { TestPhone } from '@test/TestPhone';

import { exportCloses } from './exportCloses';
import { exportSales } from './exportSales';

const t = i18n.getFixedT('es');
const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
let phone, month;

beforeEach(async () => {
  const { store, shiftId, addSale } = createPricingShop();
  const product = store.addProduct({ name: 'Refresco', priceCents: 1014, depositCents: 500 });
  const topUp = store.addProduct({ name: 'Recarga', priceCents: 200, isBillPayment: true });
  const lines = [
    { product, quantityMilli: 4000, promotions: [addPromotion(store, { product })] },
    { product: topUp, principalCents: 5000 },
  ];
  month = addSale({ lines, payments: [buildRoundedCash(10_714)] }).businessDate.slice(0, 7);
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 10_700 });
  phone = await new TestPhone(new MemoryServer(store)).signIn();
});

afterEach(() => phone.close());

test('the sales export separates income from deposits, principals and rounding', async () => {
  expect(parseRecords(await exportSales(phone.workspace, t, month))).toMatchObject([
    {
      Producto: 'Refresco',
      'Descuento por promoción': '5.42',
      Ingreso: '35.14',
      Redondeo: '-0.14',
    },
    { Producto: 'Envase de Refresco', Importe: '20.00', Ingreso: '0.00' },
    { Producto: 'Recarga', Importe: '50.00', Ingreso: '0.00' },
    { Producto: 'Comisión de Recarga', Importe: '2.00', Ingreso: '2.00' },
  ]);
});

test("the closes export explains the difference between a shift's sales and its cash", async () => {
  expect(parseRecords(await exportCloses(phone.workspace, t))).toMatchObject([
    {
      Ventas: '37.14',
      Efectivo: '107.00',
      'Importe de envases': '20.00',
      'Recargas y servicios': '50.00',
      'Redondeo del efectivo': '-0.14',
    },
  ]);
});
