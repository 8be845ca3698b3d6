import { act, screen } from '@testing-library/react-native';

import { CardList } from '@/components/organisms/CardList';
import { LIST_PAGE_SIZE } from '@/hooks/useDocumentQuery';
import { addOrder, addSupplier, buildPurchaseLine } from '@dev/memory/inventoryFixtures';
import { addReturn } from '@dev/memory/reversals';
import { setTestIssuer, TEST_RECEIVER } from '@dev/sat/testInvoices';
import {
  addClosedShift,
  addReceipt,
  addStampedInvoice,
  createOldStore,
  getPastOptions,
} from '@test/oldShop';
import {
  expectText,
  fillField,
  flushUpdates,
  openMenuEntry,
  openTab,
  press,
  renderApp,
} from '@test/renderApp';

const OLD = getPastOptions(100);

let store, product;

beforeEach(() => {
  store = createOldStore();
  product = store.addProduct({ priceCents: 11_600, costCents: 7000, taxRate: 'iva16' });
});

const getRowCount = () => screen.UNSAFE_getAllByType(CardList).at(-1).props.items.length;
const queryOlderButton = () => screen.queryByRole('button', { name: 'Ver anteriores' });

async function setConnected(phone, isConnected) {
  act(() => phone.setConnected(isConnected));
  await flushUpdates();
}

describe('past closes', () => {
  async function openCloses(options) {
    const app = await renderApp({ store, ...options });
    await openTab('Caja');
    await press('Cortes anteriores');
    return app;
  }

  test('grow by one page at a time until none is left', async () => {
    addClosedShift(store, product);
    for (let index = 0; index <= LIST_PAGE_SIZE; index++)
      addClosedShift(store, product, getPastOptions(70 + index));
    await openCloses();
    const rowCounts = [getRowCount()];

    while (queryOlderButton()) {
      await press('Ver anteriores');
      rowCounts.push(getRowCount());
    }

    expect(rowCounts).toEqual([1, LIST_PAGE_SIZE + 1, LIST_PAGE_SIZE + 2]);
  });

  test('offer nothing older in a new store', async () => {
    store = createOldStore(3);
    await openCloses();

    expect(queryOlderButton()).toBeNull();
  });

  test('say offline that the oldest are missing', async () => {
    await openCloses({ isConnected: false });
    await press('Ver anteriores');

    await expectText('Falta lo más antiguo');
  });

  test('load by themselves when the signal returns', async () => {
    addClosedShift(store, product, OLD);
    const { phone } = await openCloses({ isConnected: false });
    await press('Ver anteriores');

    await setConnected(phone, true);

    await expectText('$116.00');
  });

  test("load a cashier's own", async () => {
    const authorId = store.addMember('cashier');
    addClosedShift(store, product, OLD);
    addClosedShift(store, product, { ...OLD, authorId });
    await openCloses({ memberId: authorId });

    await press('Ver anteriores');

    expect(getRowCount()).toBe(1);
  });

  test('an old one shows its true profit', async () => {
    addClosedShift(store, product, OLD);
    await openCloses();
    await press('Ver anteriores');

    await press(/\$116\.00/);

    await expectText('$46.00');
  });

  test('an old one shows no profit while its cost cannot load', async () => {
    addClosedShift(store, product, OLD);
    const { phone } = await openCloses();
    await press('Ver anteriores');
    await setConnected(phone, false);

    await press(/\$116\.00/);

    await expectText('Pueden faltar movimientos');
    expect(screen.queryByText('Ganancia')).toBeNull();
  });
});

describe('the export of closes', () => {
  async function selectCloses(options) {
    addClosedShift(store, product, OLD);
    const app = await renderApp({ store, ...options });
    await openMenuEntry(/^Exportar datos/);
    await press('Cortes de caja', 'radio');
    return app;
  }

  test('includes old closes with their profit', async () => {
    const { phone } = await selectCloses();

    await press('Compartir archivo');

    expect(phone.sharedItems[0].value.content).toContain(',46.00,');
  });

  test('is disabled offline', async () => {
    await selectCloses({ isConnected: false });

    expect(screen.getByRole('button', { name: 'Compartir archivo' })).toBeDisabled();
  });
});

test('an old sale shows its old return', async () => {
  const { sale } = addClosedShift(store, product, OLD);
  addReturn(store, sale.id, { ...OLD, shiftId: store.openShift(0, OLD) });
  await renderApp({ store });
  await openMenuEntry('Historial de ventas');
  await fillField('Ticket, cliente o producto', sale.receiptNumber);

  await press(new RegExp(sale.receiptNumber));

  await expectText('Devolución');
});

describe('orders', () => {
  beforeEach(() => {
    const lines = [buildPurchaseLine(store, { product })];
    addOrder(store, { lines, supplierId: addSupplier(store, { name: 'Abierto' }) }, OLD);
    addReceipt(store, { lines, supplierId: addSupplier(store, { name: 'Antiguo' }) }, OLD);
  });

  async function openOrders(options) {
    await renderApp({ store, memberId: store.addMember('stock'), ...options });
    await openTab('Compras');
  }

  test('an old open one shows offline', async () => {
    await openOrders({ isConnected: false });

    await expectText('Abierto');
  });

  test('an old received one shows on request', async () => {
    await openOrders();
    expect(screen.queryByText('Antiguo')).toBeNull();

    await press('Ver anteriores');

    await expectText('Antiguo');
  });
});

describe('invoices', () => {
  async function openInvoices() {
    await renderApp({ store });
    await openMenuEntry(/^Facturas/);
  }

  async function openEditor() {
    const { sale } = addClosedShift(store, product);
    await openInvoices();
    await press('Factura');
    await press(new RegExp(sale.receiptNumber), 'checkbox');
    await press(/^Facturar \d/);
  }

  test('a search reaches past the first page of older ones', async () => {
    for (let index = 0; index <= LIST_PAGE_SIZE; index++)
      addStampedInvoice(store, { product, folio: 9000 + index }, getPastOptions(40 + index));
    await openInvoices();
    await fillField('Buscar nombre, RFC o folio', `F-${9000 + LIST_PAGE_SIZE}`);

    await press('Buscar en las anteriores');

    expect(getRowCount()).toBe(1);
  });

  test('an old one lists its sale', async () => {
    addStampedInvoice(store, { product }, OLD);
    await openInvoices();
    await press('Ver anteriores');

    await press(/FONDA DEL MERCADO/);

    await expectText('Z-0001');
  });

  test('the form fills in the receiver of an old one', async () => {
    addStampedInvoice(store, { product }, OLD);
    await openEditor();

    await fillField('RFC', TEST_RECEIVER.rfc);

    expect(await screen.findByDisplayValue(TEST_RECEIVER.zip)).toBeOnTheScreen();
  });

  test('the form withholds no ISR when an old one to a company withheld none', async () => {
    setTestIssuer(store, { taxRegime: '626' });
    addStampedInvoice(store, { product, withholdsIsr: false }, OLD);
    await openEditor();

    await fillField('RFC', 'AAA010101AAA');

    expect(await screen.findByRole('button', { name: 'Timbrar $116.00' })).toBeOnTheScreen();
  });
});
