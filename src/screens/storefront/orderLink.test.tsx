import {
  buildAppOrderUrl,
  formatOrder,
  getOfferId,
  getPresentations,
  PROFILE_ID,
} from '@marchante/domain';
import { screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { addPromotion } from '@dev/memory/promotions';
import { addVoid } from '@dev/memory/reversals';
import { applyRemoteChange, openLink } from '@test/interruptions';
import { MemoryServer } from '@test/MemoryServer';
import {
  fillField,
  launchApp,
  press,
  pressKeys,
  relaunchApp,
  renderApp,
  scanBarcode,
} from '@test/renderApp';
import { TestPhone } from '@test/TestPhone';

const MILK_BARCODE = '7501000000012';

function buildStore() {
  const store = new MemoryStore();
  const storefront = { isEnabled: true, slug: 'sol', phoneNumber: '5512345678' };
  store.setDocument('profile', PROFILE_ID, { storefront });
  store.addProduct({ name: 'Leche', priceCents: 2800, barcodes: [MILK_BARCODE] });
  const sweet = store.addProduct({ name: 'Mazapán', priceCents: 1000 });
  addPromotion(store, { product: sweet });
  return { store, url: buildUrl(sweet) };
}

function buildUrl(product, slug = 'sol') {
  const offerId = getOfferId(product.id, getPresentations(product)[0]);
  return buildAppOrderUrl({ slug, orderText: formatOrder([{ offerId, quantityMilli: 3000 }]) });
}

const findChargeButton = (total) => screen.findByRole('button', { name: `Cobrar ${total}` });

test("the order becomes the sale, at today's promotion and without a connection", async () => {
  const { store, url } = buildStore();
  const { phone } = await renderApp({ store, isConnected: false });
  await openLink(phone, url);
  await press('Pasar a la venta');

  expect(await findChargeButton('$25.00')).toBeOnTheScreen();
});

describe('during a sale', () => {
  async function holdOrderDuringSale() {
    const { store, url } = buildStore();
    const { phone } = await renderApp({ store });
    await scanBarcode(MILK_BARCODE);
    await openLink(phone, url);
    await press('Guardar en espera');
    return { phone, url };
  }

  test('that sale stays as it is', async () => {
    await holdOrderDuringSale();

    expect(await findChargeButton('$28.00')).toBeOnTheScreen();
  });

  test('the order is held once, also after a restart', async () => {
    const { phone, url } = await holdOrderDuringSale();
    phone.launchUrl = url;
    await relaunchApp(phone);

    expect(await screen.findByText(/ya está en tus ventas en espera/)).toBeOnTheScreen();
  });
});

describe('an order that was charged', () => {
  async function chargeOrder(options?) {
    const { store, url } = buildStore();
    const { phone } = await renderApp({ store, ...options });
    await openLink(phone, url);
    await press('Pasar a la venta');
    await press('Cobrar $25.00');
    await press('Abrir caja');
    await press('Exacto');
    return { store, phone, url };
  }

  test('names its sale, also offline and after a restart', async () => {
    const { phone, url } = await chargeOrder({ isConnected: false });

    phone.launchUrl = url;
    await relaunchApp(phone);

    expect(await screen.findByText('Este pedido ya se cobró')).toBeOnTheScreen();
    expect(screen.getByText(/^A-0001 · .+ · \$25\.00/)).toBeOnTheScreen();
  });

  test('can be sold again as a repeat order', async () => {
    const { phone, url } = await chargeOrder();
    await openLink(phone, url);

    await press('Es otro pedido igual');

    expect(await findChargeButton('$25.00')).toBeOnTheScreen();
  });

  test('has no warning once its sale is voided', async () => {
    const { store, phone, url } = await chargeOrder();
    await applyRemoteChange(() => addVoid(store, store.getDocuments('sales')[0].id));

    await openLink(phone, url);

    expect(screen.getByRole('button', { name: 'Pasar a la venta' })).toBeOnTheScreen();
  });
});

test('an open price is asked before the sale starts', async () => {
  const { store } = buildStore();
  const cake = store.addProduct({ name: 'Pastel', isOpenPrice: true });
  const { phone } = await renderApp({ store });
  await openLink(phone, buildUrl(cake));
  await press('Poner precio');
  await pressKeys('40');
  await press('Listo');
  await press('Pasar a la venta');

  expect(await findChargeButton('$120.00')).toBeOnTheScreen();
});

test("another store's order is refused", async () => {
  const { store } = buildStore();
  const { phone } = await renderApp({ store });
  await openLink(phone, buildUrl(store.getDocuments('products')[0], 'luna'));

  expect(await screen.findByText('Este pedido es de otra tienda')).toBeOnTheScreen();
});

test('a member who cannot sell is told so', async () => {
  const { store, url } = buildStore();
  const { phone } = await renderApp({ store, memberId: store.addMember('stock') });
  await openLink(phone, url);

  expect(await screen.findByText(/necesitas permiso de vender/)).toBeOnTheScreen();
});

test('a link that launches a signed-out app waits for the sign-in', async () => {
  const { store, url } = buildStore();
  const phone = new TestPhone(new MemoryServer(store));
  phone.launchUrl = url;
  await launchApp(phone);
  await fillField('Correo', `${store.ownerId}@marchante.test`);
  await fillField('Contraseña', 'marchante123');
  await press('Entrar');

  expect(await screen.findByText('3 × Mazapán')).toBeOnTheScreen();
});

test('a link that launches a locked phone waits for the PIN', async () => {
  const { store, url } = buildStore();
  const phone = new TestPhone(new MemoryServer(store));
  for (const memberId of [store.addMember('cashier'), store.ownerId]) {
    await phone.signIn(memberId);
    await phone.sessionStore.getState().savePin('2222');
  }
  await phone.close();
  phone.launchUrl = url;
  await launchApp(phone);
  await press(/^Beto/);
  await pressKeys('2222');

  expect(await screen.findByText('3 × Mazapán')).toBeOnTheScreen();
});
