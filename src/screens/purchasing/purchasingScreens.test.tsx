import { calculateExpectedCash, getBaseUnitCost, getStockQuantity } from '@marchante/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addOrder,
  addSupplier,
  buildPurchaseLine,
  buildReceiptPayload,
} from '@dev/memory/inventoryFixtures';
import { MemoryStore } from '@dev/memory/MemoryStore';
import {
  expectText,
  fillField,
  openMenuEntry,
  openTab,
  press,
  pressKeys,
  renderApp,
} from '@test/renderApp';

let store, soda, lines, supplierId;

beforeEach(() => {
  store = new MemoryStore({ plan: 'basic' });
  soda = store.addProduct({
    name: 'Refresco',
    costCents: 1000,
    stockMilli: 6000,
    lowStockMilli: 12_000,
    otherPresentations: [{ kind: 'box', factorMilli: 24_000, priceCents: 1 }],
  });
  lines = [buildPurchaseLine(store, { product: soda, presentationIndex: 1, quantityMilli: 2000 })];
  supplierId = addSupplier(store, { phoneNumber: '5512345678', email: 'ventas@valle.mx' });
});

const getOrder = () => store.getDocuments('purchaseOrders')[0];

async function openPurchases({ memberFields, ...options } = {}) {
  const memberId = store.addMember('stock', memberFields);
  const { phone } = await renderApp({ store, memberId, ...options });
  await openTab('Compras');
  return phone;
}

async function openOrder(options) {
  addOrder(store, { supplierId, lines });
  const phone = await openPurchases(options);
  await press(/Distribuidora del Valle/);
  return phone;
}

describe('suppliers', () => {
  async function openSuppliers() {
    await openPurchases();
    await press('Proveedores');
  }

  test('accept a phone number with a country code', async () => {
    await openSuppliers();
    await press('Proveedor');
    await fillField('Nombre', 'Panadería Rosa');
    await fillField('WhatsApp (opcional)', '+52 (33) 1111-2222');
    await press('Guardar');

    await expectText('33 1111 2222');
  });

  test('explain an incomplete phone number', async () => {
    await openSuppliers();
    await press('Proveedor');
    await fillField('WhatsApp (opcional)', '1234');

    await expectText('Escribe los 10 dígitos del teléfono.');
  });

  test('can be renamed', async () => {
    await openSuppliers();
    await press(/Distribuidora del Valle/);
    await press('Editar proveedor');
    await fillField('Nombre', 'Abastos del Valle');
    await press('Guardar');
    await waitFor(() =>
      expect(store.getDocument('suppliers', supplierId).name).toBe('Abastos del Valle'),
    );
  });

  test('announce their visit the day before, with the cash to set aside', async () => {
    store.applyItem('supplier.update', supplierId, { visitDays: [0, 1, 2, 3, 4, 5, 6] });
    addOrder(store, { supplierId, lines });
    await openPurchases();

    await expectText('Aparta $480.00 · pedido listo');
  });

  test('store their visit days', async () => {
    await openSuppliers();
    await press(/Distribuidora del Valle/);
    await press('Elegir días');
    await press('Vie');
    await press('Mar');
    await press('Guardar');

    await waitFor(() =>
      expect(store.getDocument('suppliers', supplierId).visitDays).toEqual([1, 4]),
    );
  });

  test('can be archived', async () => {
    await openSuppliers();
    await press(/Distribuidora del Valle/);
    await press('Editar proveedor');
    await press('Archivar proveedor');

    await waitFor(() => expect(store.getDocument('suppliers', supplierId).isArchived).toBe(true));
  });
});

describe('an order', () => {
  test('is suggested with one tap', async () => {
    await openPurchases();
    await press(/^Sugerir pedido/);
    await press('Guardar pedido $240.00');

    await expectText('1 × Refresco (Caja, 24 pzas)');
  });

  test.each([
    [/^WhatsApp/, /^https:\/\/wa\.me\/525512345678\?text=.*2 × Refresco/s],
    [/^Correo/, /^mailto:ventas@valle\.mx\?subject=.*2 × Refresco/s],
  ])('opens the link for %s', async (channel, expectedUrl) => {
    const phone = await openOrder();
    await press('Enviar pedido');
    await press(channel);

    expect(decodeURIComponent(phone.sharedItems[0].value)).toMatch(expectedUrl);
  });

  describe('with its costs switched off', () => {
    async function sendWithoutCosts() {
      const phone = await openOrder();
      await press('Enviar pedido');
      await press('Incluir costos y total', 'switch');
      await press(/^Compartir/);
      return phone;
    }

    test('is sent without amounts', async () => {
      const [{ value }] = (await sendWithoutCosts()).sharedItems;

      expect(value).toMatch(/^[^$]*2 × Refresco[^$]*$/);
    });

    test('leaves them off for that supplier', async () => {
      await sendWithoutCosts();

      await waitFor(() => expect(store.getDocument('suppliers', supplierId).omitsCosts).toBe(true));
    });
  });

  test('asks to be sent again after an edit', async () => {
    await openOrder();
    await press('Enviar pedido');
    await press(/^Compartir/);
    await press('Editar pedido');
    await press('Sumar Refresco');
    await press(/^Guardar pedido/);

    await expectText('Sin reenviar');
  });

  test('is deleted after asking', async () => {
    await openOrder();
    await press('Eliminar pedido');
    await press('Eliminar');
    await waitFor(() => expect(getOrder()).toBeUndefined());
  });

  test('stays a draft when the share sheet is dismissed', async () => {
    const phone = await openOrder();
    phone.services.sharing.shareText = async () => false;
    await press('Enviar pedido');
    await press(/^Compartir/);

    await expectText('Aún no se envía al proveedor.');
  });

  test('explains that no app opens its link', async () => {
    const phone = await openOrder();
    phone.services.sharing.openUrl = () => Promise.reject(new Error('No activity found'));
    await press('Enviar pedido');
    await press(/^Correo/);

    await expectText(/No hay una app que abra el pedido/);
  });

  test('shows no amounts without the cost permission', async () => {
    await openOrder({ memberFields: { permissions: ['managePurchasing'] } });
    await expectText('2 × Refresco (Caja, 24 pzas)');

    expect(screen.queryByText(/\$/)).toBeNull();
  });
});

describe('receiving', () => {
  test('takes the quantity and cost that arrived', async () => {
    await openOrder();
    await press('Recibir mercancía');
    await press('Editar Refresco');
    await fillField('Cantidad', '1');
    await fillField('Costo por caja', '264');
    await press('Listo $264.00');
    await press('Recibir $264.00');

    await waitFor(() => expect(getStockQuantity(soda.id, store)).toBe(30_000));
    expect(getBaseUnitCost(store.getDocument('products', soda.id), store)).toBe(1080);
  });

  test('works with no order', async () => {
    await openPurchases();
    await press(/^Recibir sin pedido/);
    await press('Agregar producto');
    await fillField('Buscar producto', 'refresco');
    await press(/Refresco/);
    await press('Listo $240.00');
    await press('Recibir $240.00');

    await waitFor(() => expect(getStockQuantity(soda.id, store)).toBe(30_000));
  });

  async function receiveAndPay(options) {
    addOrder(store, { supplierId, lines });
    const { phone } = await renderApp({ store, ...options });
    await openTab('Caja');
    await press('Abrir caja');
    await pressKeys('500');
    await press('Abrir caja');
    await openMenuEntry(/^Compras/);
    await press(/Distribuidora del Valle/);
    await press('Recibir mercancía');
    await press('De la caja', 'radio');
    await press('Recibir $480.00');
    return phone;
  }

  const expectCash = (expectedCents) =>
    waitFor(() =>
      expect(store.getDocuments('shifts').map(calculateExpectedCash)).toEqual([expectedCents]),
    );

  test('pays from the open drawer', async () => {
    await receiveAndPay();
    await expectCash(2000);
  });

  test('keeps the payment when another phone received the order first', async () => {
    const phone = await receiveAndPay({ isConnected: false });
    store.applyItem('goodsReceipt.create', getOrder().id, buildReceiptPayload(store, lines));
    await act(async () => phone.setConnected(true));
    await expectCash(2000);
  });

  test('tells the second phone that the order was already received', async () => {
    const phone = await openOrder({ isConnected: false });
    await press('Recibir mercancía');
    await press('Recibir $480.00');
    await press('Listo');
    store.applyItem('goodsReceipt.create', getOrder().id, buildReceiptPayload(store, lines));
    await act(async () => phone.setConnected(true));
    await openMenuEntry(/^Pendientes por subir/);

    await expectText(/Este pedido ya se recibió en otro teléfono/);
  });
});
