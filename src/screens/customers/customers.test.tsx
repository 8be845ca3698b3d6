import { FIRST_CUSTOMER_PAGE_SIZE } from '@marchante/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CardList } from '@/components/organisms/CardList';
import { MemoryStore } from '@dev/memory/MemoryStore';
import { openDetail } from '@test/customerDetail';
import { fillField, openTab, press, renderApp } from '@test/renderApp';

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
