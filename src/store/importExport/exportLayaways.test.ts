import Papa from 'papaparse';

import { i18n } from '@/i18n';
import { buildPayment } from '@dev/memory/payloads';
import { cancelLayaway, payLayaway, setUpLayaway } from '@test/layawayFixture';
import { MemoryServer } from '@test/MemoryServer';
import { closeShift, store } from '@test/reversalFixture';
import { TestPhone } from '@test/TestPhone';

import { exportCloses } from './exportCloses';
import { exportLayaways } from './exportLayaways';

const t = i18n.getFixedT('es');
const parseRecords = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
let phone;

beforeEach(async () => {
  setUpLayaway();
  payLayaway(buildPayment('card', 10_000));
  cancelLayaway({ keptCents: 3000 });
  closeShift();
  phone = await new TestPhone(new MemoryServer(store)).signIn();
});

afterEach(() => phone.close());

test('the layaways export has a row for each movement of money', async () => {
  expect(parseRecords(await exportLayaways(phone.workspace, t))).toMatchObject([
    { Movimiento: 'Anticipo', Importe: '20.00', Total: '450.00' },
    { Movimiento: 'Abono', 'Forma de pago': 'Tarjeta', Importe: '100.00', Total: '' },
    { Movimiento: 'Devolución', Importe: '-90.00' },
    { Movimiento: 'Retenido', Importe: '', 'Se queda la tienda': '30.00' },
  ]);
});

test('the closes export gives layaway money apart from the sales', async () => {
  expect(parseRecords(await exportCloses(phone.workspace, t))).toMatchObject([
    { 'Abonos a apartados': '120.00', 'Apartados devueltos': '90.00', Efectivo: '0.00' },
  ]);
});
