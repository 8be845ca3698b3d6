import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addReturn } from '@dev/memory/reversals';
import { addInvoice, markStamped, setTestIssuer } from '@dev/sat/testInvoices';
import { applyRemoteChange } from '@test/interruptions';
import { pressTwice } from '@test/interruptSaving';
import { fillField, openMenuEntry, press, relaunchApp, renderApp } from '@test/renderApp';

let store, sale, invoiceId, phone;

beforeEach(() => {
  store = new MemoryStore();
  setTestIssuer(store);
  const product = store.addProduct({ priceCents: 11_600, taxRate: 'iva16' });
  sale = store.addSale({ shiftId: store.openShift(), lines: [{ product }] });
  invoiceId = addInvoice(store, [sale]);
});

async function openInvoice(options) {
  ({ phone } = await renderApp({ store, ...options }));
  await openMenuEntry(/^Facturas/);
  await press(/FONDA DEL MERCADO/);
}

test('a correction creates no second invoice after another phone stamped the first', async () => {
  store.setDocument('invoices', invoiceId, { status: 'failed', error: { providerMessage: 'CP' } });
  await openInvoice();
  await press('Corregir');
  await fillField('Código postal fiscal', '01000');
  await applyRemoteChange(() => markStamped(store, invoiceId));

  await press(/^Timbrar/);

  expect(store.getDocuments('invoices')).toHaveLength(1);
});

describe('a credit note that is requested offline', () => {
  beforeEach(async () => {
    markStamped(store, invoiceId);
    addReturn(store, sale.id);
    await openInvoice({ isConnected: false });
    await pressTwice('Hacer nota de crédito');
    await pressTwice('Timbrar');
  });

  test('is queued once after a double tap', () => {
    const outboxKeys = [...phone.storage.values.keys()].filter((key) => key.includes('/outbox/'));

    expect(outboxKeys).toHaveLength(1);
  });

  test('is not offered again after a restart', async () => {
    await relaunchApp(phone);
    await openMenuEntry(/^Historial de ventas/);
    await press(new RegExp(sale.receiptNumber));

    expect(screen.queryByRole('button', { name: 'Hacer nota de crédito' })).toBeNull();
  });
});
