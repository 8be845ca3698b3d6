import { randomUUID } from 'node:crypto';

import { DAY_MS, FIRST_CUSTOMER_PAGE_SIZE, MAX_LIST_PRICE_EDIT_COUNT } from '@marchante/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CardList } from '@/components/organisms/CardList';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, openTab, press, pressKeys, renderApp } from '@test/renderApp';

async function openDetail({ plan = 'pro', role = 'owner', isConnected = true, addHistory } = {}) {
  const store = new MemoryStore({ plan });
  const customerId = store.addCustomer(
    { phoneNumber: '5512345678', creditLimitCents: 100_000, balanceCents: 70_000 },
    { createdAtMs: Date.now() - 60 * DAY_MS },
  );
  addHistory?.(store, customerId);
  const memberId = role === 'owner' ? store.ownerId : store.addMember(role);
  const app = await renderApp({ store, memberId, isConnected });
  await openTab('Clientes');
  await press(/Fonda del Mercado/);
  return { ...app, customerId };
}

async function openPaymentSheet() {
  await press('Registrar abono');
  await press('Abrir caja');
}

function addPayment(store, customerId) {
  const payment = { shiftId: store.openShift(), method: 'cash', amountCents: 20_000 };
  store.applyItem('customerPayment.create', customerId, payment);
}

test('the list adds later initials when the end of its first page is reached', async () => {
  const store = new MemoryStore();
  for (let index = 0; index < FIRST_CUSTOMER_PAGE_SIZE; index++)
    store.addCustomer({ name: `Ana ${index}` });
  store.addCustomer({ name: 'Zoila' });
  await renderApp({ store });
  await openTab('Clientes');
  const getNames = () => screen.UNSAFE_getByType(CardList).props.items.map(({ name }) => name);
  expect(getNames()).not.toContain('Zoila');

  fireEvent(await screen.findByText('Ana 0'), 'endReached');

  expect(getNames()).toContain('Zoila');
});

describe('detail', () => {
  test('shows the debt and the available credit', async () => {
    await openDetail();

    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
    expect(screen.getByText('Disponible $300.00')).toBeOnTheScreen();
  });

  test('a cashier cannot edit', async () => {
    await openDetail({ role: 'cashier' });

    expect(screen.queryByRole('button', { name: 'Editar cliente' })).toBeNull();
  });

  test('older movements load online and continue the running balance', async () => {
    await openDetail({ addHistory: addPayment });
    expect(screen.queryByText('Saldo de la libreta')).toBeNull();

    await press('Ver movimientos anteriores');

    expect(await screen.findByText('Saldo $700.00')).toBeOnTheScreen();
  });

  test('older movements ask for a connection when offline', async () => {
    await openDetail({ isConnected: false });
    await press('Ver movimientos anteriores');

    expect(await screen.findByText(/Requiere conexión/)).toBeOnTheScreen();
  });

  test("the statement opens the customer's WhatsApp chat", async () => {
    const { phone } = await openDetail({ addHistory: addPayment, isConnected: false });
    await press('Enviar estado de cuenta');

    const url = new URL(phone.sharedItems[0].value);
    expect(url.pathname).toBe('/525512345678');
    expect(url.searchParams.get('text')).toMatch(
      /Saldo anterior: \$700\.00\n.* Abono en efectivo: − \$200\.00\n\nSaldo por pagar: \$500\.00/,
    );
  });

  test('the statement of a debt older than the history lists its movements', async () => {
    const { phone } = await openDetail();
    await press('Enviar estado de cuenta');

    expect(new URL(phone.sharedItems[0].value).searchParams.get('text')).toContain(
      'Saldo de la libreta: + $700.00',
    );
  });

  test('offline, a statement with no movements asks first', async () => {
    const { phone } = await openDetail({ isConnected: false });
    await press('Enviar estado de cuenta');

    expect(screen.getByText('Sus movimientos necesitan conexión')).toBeOnTheScreen();
    expect(phone.sharedItems).toEqual([]);
  });
});

describe('payment', () => {
  test('a cashier takes one offline after a downgrade, opening a shift first', async () => {
    await openDetail({ plan: 'free', role: 'cashier', isConnected: false });
    await openPaymentSheet();
    await pressKeys('200');
    await press('Guardar abono');

    expect(await screen.findByLabelText('Debe: $500.00')).toBeOnTheScreen();
  });

  test('it counts in the shift under its method', async () => {
    const { store } = await openDetail();
    await openPaymentSheet();
    await press('Liquidar');
    await press('Transferencia', 'radio');
    await press('Guardar abono');

    await waitFor(() =>
      expect(store.getDocuments('shifts')[0].totals.customerPayments).toEqual({ transfer: 70_000 }),
    );
  });

  test('it cannot exceed the balance', async () => {
    await openDetail();
    await openPaymentSheet();
    await pressKeys('700.01');

    expect(screen.getByText('El abono no puede pasar de $700.00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Guardar abono' })).toBeDisabled();
  });
});

describe('payment void', () => {
  async function voidPayment() {
    await press(/^Abono en efectivo/);
    await press('Cancelar abono');
    await press('Sí, cancelar');
  }

  function addOldPayment(store, customerId) {
    const options = { createdAtMs: Date.now() - 50 * DAY_MS };
    const payment = { shiftId: store.openShift(0, options), method: 'cash', amountCents: 20_000 };
    store.applyItem('customerPayment.create', customerId, payment, options);
  }

  test('restores the balance offline', async () => {
    await openDetail({ addHistory: addPayment, isConnected: false });

    await voidPayment();

    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
  });

  test('is offered only once', async () => {
    await openDetail({ addHistory: addPayment, isConnected: false });
    await voidPayment();

    await press(/^Abono en efectivo/);

    expect(screen.getByText(/Este abono se canceló/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancelar abono' })).toBeNull();
  });

  test('is not offered to a cashier', async () => {
    await openDetail({ addHistory: addPayment, role: 'cashier' });

    await press(/^Abono en efectivo/);

    expect(screen.getByText(/pide al dueño que lo cancele/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancelar abono' })).toBeNull();
  });

  test('shows on the statement', async () => {
    const { phone } = await openDetail({ addHistory: addPayment, isConnected: false });
    await voidPayment();

    await press('Enviar estado de cuenta');

    expect(new URL(phone.sharedItems[0].value).searchParams.get('text')).toMatch(
      /Abono cancelado: \+ \$200\.00\n\nSaldo por pagar: \$700\.00/,
    );
  });

  test("of a closed shift's cash opens the owner's register first", async () => {
    const { store } = await openDetail({
      addHistory(historyStore, customerId) {
        addPayment(historyStore, customerId);
        const [shift] = historyStore.getDocuments('shifts');
        historyStore.applyItem('shiftClose.create', shift.id, { countedCashCents: 0 });
      },
    });

    await voidPayment();
    await pressKeys('500');
    await press('Abrir caja');

    await waitFor(() =>
      expect(store.getDocuments('shifts').at(-1).totals.customerPayments).toEqual({
        cash: -20_000,
      }),
    );
  });

  test('works on a payment older than the history', async () => {
    await openDetail({ addHistory: addOldPayment });
    await press('Ver movimientos anteriores');
    await screen.findByText('Abono en efectivo');

    await voidPayment();

    expect(await screen.findByText(/ Cancelado$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Debe: $700.00')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  async function openNewCustomer(options) {
    const app = await renderApp(options);
    await openTab('Clientes');
    await press('Agregar cliente');
    await fillField('Nombre', 'Doña Chela');
    return app;
  }

  test('the owner adds a customer with a limit and a notebook balance', async () => {
    const { store } = await openNewCustomer();
    await fillField('Límite de fiado', '1,000');
    await fillField('Saldo de la libreta', '$350.50');
    await press('Guardar');

    await waitFor(() =>
      expect([store.getDocuments('customers'), store.getDocuments('balances')]).toMatchObject([
        [{ name: 'Doña Chela', creditLimitCents: 100_000 }],
        [{ balanceCents: 35_050 }],
      ]),
    );
  });

  test('a short phone number is refused beside its field', async () => {
    await openNewCustomer();
    await fillField('Teléfono', '55123');

    expect(await screen.findByText('Escribe los 10 dígitos del teléfono.')).toBeOnTheScreen();
  });

  test('the Free plan shows a lock in place of the credit fields', async () => {
    await openNewCustomer({ store: new MemoryStore({ plan: 'free' }) });

    expect(screen.getByText(/vienen con el plan Pro/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Límite de fiado')).toBeNull();
  });

  test("an edit keeps another phone's change to a different field", async () => {
    const { store, customerId } = await openDetail();
    await press('Editar cliente');
    await fillField('Nombre', 'Fonda Lupita');
    store.applyItem('customer.update', customerId, { phoneNumber: '5599998888' });
    await press('Guardar');

    await waitFor(() =>
      expect(store.getDocument('customers', customerId)).toMatchObject({
        name: 'Fonda Lupita',
        phoneNumber: '5599998888',
      }),
    );
  });

  test('archiving a customer who owes explains the refusal', async () => {
    await openDetail();
    await press('Editar cliente');
    await press('Archivar cliente');

    expect(await screen.findByText(/con su cuenta en ceros/)).toBeOnTheScreen();
  });
});

describe('price lists', () => {
  async function openPriceList(drinkCount = 1) {
    const store = new MemoryStore();
    store.addProduct({ name: 'Arroz', category: 'Abarrotes', priceCents: 3000 });
    for (let index = 0; index < drinkCount; index++)
      store.addProduct({ name: `Refresco ${index}`, category: 'Bebidas', priceCents: 2000 });
    store.applyItem('priceList.create', randomUUID(), { name: 'Mayoreo' });
    await renderApp({ store });
    await openMenuEntry(/Listas de precios/);
    await press(/Mayoreo/);
    return store;
  }

  const getListPrices = (store) =>
    store.getDocuments('listPrices').flatMap((listPrice) => Object.values(listPrice.pricesCents));

  async function setRicePrice() {
    await press(/Arroz/);
    await fillField('Pieza', '27.50');
    await press('Guardar');
  }

  test('one product gets its own price', async () => {
    const store = await openPriceList();
    await setRicePrice();

    await waitFor(() => expect(getListPrices(store)).toEqual([2750]));
  });

  test('a percentage covers a category that is larger than one item', async () => {
    const drinkCount = MAX_LIST_PRICE_EDIT_COUNT + 1;
    const store = await openPriceList(drinkCount);
    await press('Aplicar porcentaje');
    await press(/^Categoría/);
    await press('Bebidas');
    await fillField('Porcentaje', '10');
    await press(`Aplicar a ${drinkCount} productos`);

    await waitFor(() => expect(getListPrices(store)).toEqual(Array(drinkCount).fill(1800)));
  });

  test('deleting a list deletes its prices', async () => {
    const store = await openPriceList();
    await setRicePrice();
    await press('Editar lista');
    await press('Eliminar lista');
    await press('Eliminar');

    await waitFor(() =>
      expect([store.getDocuments('priceLists'), getListPrices(store)]).toEqual([[], []]),
    );
  });
});

describe('picker', () => {
  test('adds the searched name as a customer and assigns the cart to it', async () => {
    const store = new MemoryStore();
    store.addProduct();
    await renderApp({ store, isConnected: false });
    await press('Cliente');
    await fillField('Buscar por nombre o teléfono', 'Don Memo');
    await press('Agregar a «Don Memo»');
    await press('Guardar y elegir');

    expect(await screen.findByRole('button', { name: 'Don Memo' })).toBeOnTheScreen();
  });

  test('offers a cashier no way to add a customer', async () => {
    const store = new MemoryStore();
    store.addProduct();
    store.addCustomer();
    await renderApp({ store, memberId: store.addMember('cashier') });
    await press('Cliente');

    expect(screen.getByText('Fonda del Mercado')).toBeOnTheScreen();
    expect(screen.queryByText('Nuevo cliente')).toBeNull();
  });
});
