import { screen } from '@testing-library/react-native';

import { addSupplier } from '@dev/memory/inventoryFixtures';
import { addLayaway } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';
import { setTestIssuer, TEST_RECEIVER } from '@dev/sat/testInvoices';

import { CASHIER_PIN, OWNER_PIN } from './accountShop';
import { MemoryServer } from './MemoryServer';
import { getOrOpenShiftId } from './phoneActions';
import { createPurchasingFixture } from './purchasingFixture';
import { launchApp, openMenuEntry, press, pressKeys } from './renderApp';
import { TestPhone } from './TestPhone';

export const MILK_BARCODE = '7501020515343';

export const OWNER = { name: /^Lupita/, pin: OWNER_PIN };
export const CASHIER = { name: /^Beto/, pin: CASHIER_PIN };

/** A store with one record for each flow in `FLOWS`, all from a shift that another phone has closed. */
function createStore() {
  const purchasing = createPurchasingFixture({
    priceCents: 3000,
    category: 'Lácteos',
    barcodes: [MILK_BARCODE],
  });
  const { store } = purchasing;
  const lines = [{ product: purchasing.getProduct(), quantityMilli: 2000 }];
  const shiftId = store.openShift();
  const addCustomerLayaway = (name, paidCents) =>
    addLayaway(store, {
      customerId: store.addCustomer({ name }),
      shiftId,
      lines,
      payments: [buildPayment('cash', paidCents)],
    });

  setTestIssuer(store);
  store.addProduct({ name: 'Cola', priceCents: 2000, depositCents: 1000 });
  store.addCustomer({ name: 'Rosa', creditLimitCents: 100_000, balanceCents: 30_000 });
  store.addCustomer({ name: 'Juan', balanceCents: -4000 });
  const customerId = store.addCustomer({ name: 'Fonda', taxDetails: TEST_RECEIVER });
  store.addSale({ shiftId, lines, customerId });
  addCustomerLayaway('Marta', 2000);
  addCustomerLayaway('Pedro', 6000);
  purchasing.receive(10, 1000, { supplierId: addSupplier(store), isOnCredit: true });
  store.applyItem('shiftClose.create', shiftId, { countedCashCents: 0 });
  return store;
}

export async function unlockAs({ name, pin }) {
  await press(name);
  await pressKeys(pin);
}

/** Goes back to the tabs, and confirms every discard. */
export async function returnToTabs() {
  for (;;) {
    const exitName = ['Salir', 'Cerrar', 'Atrás', 'Listo', 'Nueva venta'].find(
      (name) => screen.queryAllByRole('button', { name }).length > 0,
    );
    if (!exitName) return;
    await press(exitName);
  }
}

export async function switchUser(member) {
  await returnToTabs();
  await openMenuEntry('Cambiar de usuario');
  await unlockAs(member);
}

/** Renders the app as the owner, on a phone that a cashier shares. The owner's shift starts with 500.00. */
export async function renderSharedPhone({ hasOpenShift = true } = {}) {
  const store = createStore();
  const server = new MemoryServer(store);
  const phone = new TestPhone(server);
  await phone.signIn(store.addMember('cashier'));
  await phone.sessionStore.getState().savePin(CASHIER.pin);
  await phone.signIn(store.ownerId);
  await phone.sessionStore.getState().savePin(OWNER.pin);
  const shiftId = hasOpenShift ? await getOrOpenShiftId(phone, 50_000) : undefined;
  await phone.sync();
  await phone.close();
  server.uploads.clear();
  await launchApp(phone);
  await unlockAs(OWNER);

  /** The phone's uploaded items of `itemType`, each once. */
  function listUploadedItems(itemType) {
    const items = [...server.uploads.values()].flatMap((upload) => JSON.parse(upload.itemsJson));
    return [...new Map(items.map((item) => [item.id, item])).values()].filter(
      (item) => `${item.entity}.${item.op}` === itemType,
    );
  }

  return { store, server, phone, shiftId, listUploadedItems };
}
