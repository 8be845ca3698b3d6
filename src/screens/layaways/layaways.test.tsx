import { calculateExpectedCash, PROFILE_ID } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { addApprovedCharge } from '@dev/memory/charges';
import { addLayaway } from '@dev/memory/layaways';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildPayment } from '@dev/memory/payloads';
import {
  fillField,
  flushUpdates,
  openMenuEntry,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';

const BARCODE = '111';

let store, product, customerId;

const getLayaway = () => store.getDocuments('layaways')[0];
const getPhoneShift = () =>
  store.getDocuments('shifts').find((shift) => shift.phoneId !== store.phoneId);
const readWhatsAppText = (phone) =>
  new URL(phone.sharedItems.at(-1).value).searchParams.get('text');

function createShop(plan = 'basic') {
  store = new MemoryStore({ plan });
  product = store.addProduct({ name: 'Tenis', priceCents: 45_028, barcodes: [BARCODE] });
  customerId = store.addCustomer({ name: 'Rosa', phoneNumber: '5512345678' });
}

/** 430.28 are left to pay. */
const addOpenLayaway = (fields) =>
  addLayaway(store, {
    customerId,
    shiftId: store.openShift(),
    lines: [{ product }],
    payments: [buildPayment('cash', 2000)],
    ...fields,
  });

async function openLayaway(options) {
  const app = await renderApp({ store, ...options });
  await openMenuEntry('Apartados');
  await press(/^Rosa/);
  return app;
}

beforeEach(() => createShop());

describe('a new layaway', () => {
  async function openDownPayment(amount, options) {
    const app = await renderApp({ store, ...options });
    await scanBarcode(BARCODE);
    await press('Opciones de la venta');
    await press(/^Apartar/);
    await press('Elegir cliente');
    await press(/^Rosa/);
    await press('Cobrar anticipo');
    await pressKeys(amount);
    await press('Continuar');
    await press('Abrir caja');
    return app;
  }

  test('saves the down payment and shows its change', async () => {
    await openDownPayment('20');
    await pressKeys('50');
    await press('Guardar apartado');

    expect(screen.getByText('$30.00')).toBeOnTheScreen();
    expect(calculateExpectedCash(getPhoneShift())).toBe(2000);
  });

  test('does not round a down payment', async () => {
    await openDownPayment('20.30');
    await press('Exacto');

    expect(calculateExpectedCash(getPhoneShift())).toBe(2030);
  });

  test('sends its receipt by WhatsApp', async () => {
    const { phone } = await openDownPayment('20');
    await press('Exacto');
    await press('WhatsApp');

    expect(readWhatsAppText(phone)).toContain('Falta por pagar: $430.28');
  });

  test('made offline is listed after a restart', async () => {
    const { phone } = await openDownPayment('20', { isConnected: false });
    await press('Exacto');
    await relaunchApp(phone);
    await openMenuEntry('Apartados');

    expect(screen.getByText('A-0001 · Tenis')).toBeOnTheScreen();
  });

  test("is absent from the sale's menu on the Free plan", async () => {
    createShop('free');
    await renderApp({ store });
    await scanBarcode(BARCODE);
    await press('Opciones de la venta');

    expect(screen.queryByText('Apartar')).toBeNull();
  });
});

describe('an open layaway', () => {
  beforeEach(() => addOpenLayaway());

  async function openPayOff(options) {
    const app = await openLayaway(options);
    await press('Liquidar y entregar');
    await press('Abrir caja');
    return app;
  }

  test("takes a cashier's instalment after a downgrade", async () => {
    store.setDocument('profile', PROFILE_ID, { plan: 'free' });
    await openLayaway({ memberId: store.addMember('cashier') });
    await press('Abonar');
    await pressKeys('100');
    await press('Continuar');
    await press('Abrir caja');
    await press('Exacto');

    expect(getPhoneShift().totals.layawayPayments).toEqual({ cash: 10_000 });
  });

  test('refuses an instalment over its balance', async () => {
    await openLayaway();
    await press('Abonar');
    await pressKeys('500');

    expect(screen.getByRole('button', { name: 'Continuar' })).toBeDisabled();
  });

  test('is paid off in rounded cash and becomes a sale', async () => {
    await openPayOff();
    await press('Exacto');

    expect(calculateExpectedCash(getPhoneShift())).toBe(43_000);
    expect(store.getDocuments('sales')).toMatchObject([{ totalCents: 45_028 }]);
  });

  test('keeps the first part of a split that is abandoned', async () => {
    await openPayOff();
    await pressKeys('100');
    await press('Tarjeta', 'radio');
    await press('Atrás');

    expect(screen.getByText('$330.28')).toBeOnTheScreen();
  });

  test('asks for its approved Point charge before any other payment', async () => {
    const { chargeId } = addApprovedCharge(store, { cartSaleId: getLayaway().id });
    await openPayOff();
    await press('Registrar abono');

    expect(getLayaway().instalments.at(-1).chargeId).toBe(chargeId);
  });

  test('takes no payment once another phone has paid it off', async () => {
    await openPayOff();
    const payload = { shiftId: store.openShift(), payment: buildPayment('card', 43_028) };
    act(() => void store.applyItem('layawayPayment.create', getLayaway().id, payload));
    await flushUpdates();

    expect(await screen.findByText('Este apartado ya está liquidado.')).toBeOnTheScreen();
  });

  test('sends a reminder with its balance', async () => {
    const { phone } = await openLayaway();
    await press('Recordar por WhatsApp');

    expect(readWhatsAppText(phone)).toMatch(/^Hola, Rosa.*1 × Tenis\. Faltan \$430\.28/);
  });

  test('is cancelled with a part kept and the rest as store credit', async () => {
    await openLayaway();
    await press('Cancelar apartado');
    await press('Una parte', 'radio');
    await pressKeys('5');
    await press('Listo');
    await press('A favor', 'radio');
    await press('Confirmar cancelación');
    await press('Sí, cancelar');

    expect(getLayaway().cancellation).toMatchObject({
      keptCents: 500,
      refunds: { store_credit: 1500 },
    });
  });

  test('cannot be cancelled by a cashier', async () => {
    await openLayaway({ memberId: store.addMember('cashier') });

    expect(screen.queryByText('Cancelar apartado')).toBeNull();
  });
});

describe('the list', () => {
  const listReceiptNumbers = () =>
    screen.getAllByText(/^Z-\d+ ·/).map((row) => row.props.children.slice(0, 6));

  beforeEach(async () => {
    addOpenLayaway({ receiptNumber: 'Z-0001', dueDate: '2099-01-01' });
    addOpenLayaway({ receiptNumber: 'Z-0002', dueDate: '2020-01-01' });
    await renderApp({ store });
    await openMenuEntry('Apartados');
  });

  test('starts with the earliest due date', () => {
    expect(listReceiptNumbers()).toEqual(['Z-0002', 'Z-0001']);
  });

  test('finds a layaway by its number', async () => {
    await fillField('Cliente, folio o producto', 'z-0001');

    expect(listReceiptNumbers()).toEqual(['Z-0001']);
  });
});
