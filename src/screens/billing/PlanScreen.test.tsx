import { AppError, DAY_MS, evaluateReceipt } from '@marchante/domain';
import { act, screen } from '@testing-library/react-native';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { fillField, openMenuEntry, press, renderApp } from '@test/renderApp';

const PRICES = { basic: 9900, pro: 19_900 };
const CHECKOUT = { subscriptionId: 'subscription-1', url: 'https://checkout.test/1' };

function saveSubscription(
  store,
  plan,
  { status = 'authorized', payment = 'approved', ageDayCount = 0 } = {},
) {
  const amountCents = PRICES[plan];
  const payments = [{ status: payment, amountCents, dueAtMs: Date.now() - ageDayCount * DAY_MS }];
  const subscription = evaluateReceipt(
    { prices: PRICES, renewalPlan: plan, startsAtMs: null },
    { status, renewalAmountCents: amountCents, payments },
    Date.now(),
  );
  store.setDocument('subscriptions', CHECKOUT.subscriptionId, subscription);
  store.setDocument('profile', 'current', { plan: subscription.grantedPlan });
  return { plan: subscription.grantedPlan };
}

async function openPlan({
  store = new MemoryStore({ plan: 'free' }),
  entry = 'Plan',
  ...options
} = {}) {
  const app = await renderApp({ store, ...options });
  const callables = Object.assign(app.server.callables, {
    getPlanPrices: () => PRICES,
    startPlanPurchase: jest.fn(() => ({ plan: 'free', checkout: CHECKOUT })),
    verifyPlanPurchase: () => saveSubscription(store, 'basic'),
  });
  await openMenuEntry(entry);
  return { ...app, callables };
}

function createSubscribedStore(plan, options?) {
  const store = new MemoryStore();
  saveSubscription(store, plan, options);
  return store;
}

async function purchaseBasic() {
  await press(/^Contratar Básico/);
  await press('Pagar con Mercado Pago');
}

const findCurrentPlan = (name) =>
  screen.findByRole('radio', { name: new RegExp(`^${name}, .*Tu plan`) });

test("compares the plans at the server's prices", async () => {
  await openPlan();

  expect(
    await screen.findByRole('radio', { name: /^Básico, \$99, .*Inventario/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Pro, \$199, .*Facturación/ })).toBeOnTheScreen();
});

test('a gated feature names and selects its plan', async () => {
  await openPlan({ entry: /Listas de precios/ });

  expect(screen.getByText('Para usar Listas de precios necesitas el plan Pro.')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: /^Pro,/ })).toBeChecked();
});

test('a purchase activates the plan', async () => {
  await openPlan();
  await purchaseBasic();

  expect(await findCurrentPlan('Básico')).toBeOnTheScreen();
  expect(await screen.findByText(/^Tu plan Básico se renueva el/)).toBeOnTheScreen();
});

test("a purchase uses the payer's e-mail as typed", async () => {
  const { callables } = await openPlan();
  await press(/^Contratar Básico/);
  await fillField('Correo de Mercado Pago', ' Lupita@Correo.com ');
  await press('Pagar con Mercado Pago');

  expect(callables.startPlanPurchase.mock.calls[0][0]).toEqual({
    plan: 'basic',
    payerEmail: 'lupita@correo.com',
  });
});

test('a refused purchase says so and keeps the plan', async () => {
  const { phone } = await openPlan();
  phone.billing.error = 'purchase_refused';
  await purchaseBasic();

  expect(screen.getByText(/^Mercado Pago rechazó el pago/)).toBeOnTheScreen();
  await press('Cerrar');
  expect(await findCurrentPlan('Gratis')).toBeOnTheScreen();
});

test('a slow purchase shows that it is waiting', async () => {
  const { phone } = await openPlan();
  phone.visitPage = () => new Promise(() => {});
  await purchaseBasic();

  expect(screen.getByRole('button', { name: 'Esperando el pago' })).toBeDisabled();
});

test('a payment in process shows as pending until the server confirms it', async () => {
  const { store, callables } = await openPlan();
  callables.verifyPlanPurchase = () => {
    saveSubscription(store, 'basic', { payment: 'pending' });
    throw new AppError('purchase_pending');
  };
  await purchaseBasic();
  expect(await screen.findByText('Pago en proceso')).toBeOnTheScreen();

  await act(async () => saveSubscription(store, 'basic'));
  expect(await screen.findByText(/^Tu plan Básico se renueva el/)).toBeOnTheScreen();
});

test('without a connection the purchase requires one', async () => {
  await openPlan({ isConnected: false });

  expect(screen.getByText('Requiere conexión')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Contratar/ })).toBeNull();
});

test('a cashier sees the plans and cannot buy', async () => {
  const store = new MemoryStore({ plan: 'free' });
  await openPlan({ store, memberId: store.addMember('cashier') });

  expect(screen.getByText('Solo el dueño puede cambiar el plan.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Contratar|Restaurar/ })).toBeNull();
});

test('restoring activates a purchase that the phone missed', async () => {
  const { store, callables } = await openPlan();
  callables.restorePlan = () => saveSubscription(store, 'pro');
  await press('Restaurar compra');

  expect(await findCurrentPlan('Pro')).toBeOnTheScreen();
});

test('cancelling says until when the plan lasts', async () => {
  const { store, callables } = await openPlan({ store: createSubscribedStore('pro') });
  callables.cancelSubscription = () => saveSubscription(store, 'pro', { status: 'cancelled' });
  await press('Cancelar suscripción');
  await press('Sí, cancelar');

  expect(await screen.findByText(/^Ya no habrá más cobros. Tienes Pro hasta/)).toBeOnTheScreen();
});

test.each([
  [5, /^Conservas tu plan/],
  [35, /desde hoy tendrás el plan Gratis/],
])('cancelling %i days after the last payment warns %s', async (ageDayCount, expectedMessage) => {
  await openPlan({ store: createSubscribedStore('pro', { ageDayCount }) });
  await press('Cancelar suscripción');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a downgrade changes the renewal without a checkout', async () => {
  const { store, callables } = await openPlan({ store: createSubscribedStore('pro') });
  callables.startPlanPurchase = ({ plan }) => {
    store.setDocument('subscriptions', CHECKOUT.subscriptionId, { renewalPlan: plan });
    return { plan: 'pro', checkout: null };
  };
  await press(/^Básico/, 'radio');
  await press('Renovar con Básico');
  await press('Cambiar');

  expect(await screen.findByText(/Después pasas a Básico/)).toBeOnTheScreen();
});

test('a lapsed plan says how to get it back', async () => {
  await openPlan({ store: createSubscribedStore('pro', { ageDayCount: 45 }) });

  expect(await screen.findByText(/^Contrata de nuevo/)).toBeOnTheScreen();
});

describe('Basic after a cancelled Pro', () => {
  async function openBasicPurchase() {
    const store = createSubscribedStore('pro', { status: 'cancelled' });
    const { callables } = await openPlan({ store });
    callables.verifyPlanPurchase = () => {
      const startsAtMs = store.getDocument('subscriptions', CHECKOUT.subscriptionId).paidUntilMs;
      const subscription = evaluateReceipt(
        { prices: PRICES, renewalPlan: 'basic', startsAtMs },
        { status: 'authorized', renewalAmountCents: PRICES.basic, payments: [] },
        Date.now(),
      );
      store.setDocument('subscriptions', 'subscription-2', subscription);
      return { plan: 'pro' };
    };
    await press(/^Básico,/, 'radio');
    await press(/^Contratar Básico/);
  }

  test('says that nothing is charged today', async () => {
    await openBasicPurchase();

    expect(await screen.findByText(/^Hoy no pagas nada/)).toBeOnTheScreen();
  });

  test('says when Basic starts', async () => {
    await openBasicPurchase();

    await press('Autorizar en Mercado Pago');

    expect(await screen.findByText(/^Listo. Tu nuevo plan Básico empieza el/)).toBeOnTheScreen();
    expect(await screen.findByText(/^Tienes Pro hasta el .* pasas a Básico/)).toBeOnTheScreen();
  });
});

test('a pending payment that is refused later shows the refusal', async () => {
  const store = createSubscribedStore('basic', { payment: 'pending' });
  await openPlan({ store });
  await screen.findByText('Pago en proceso');

  act(() => void saveSubscription(store, 'basic', { status: 'cancelled', payment: 'rejected' }));

  expect(await screen.findByText('Pago rechazado')).toBeOnTheScreen();
});

test('a failure after the sheet was closed is shown', async () => {
  const { callables } = await openPlan();
  let rejectPayment;
  callables.verifyPlanPurchase = () => new Promise((_resolve, reject) => (rejectPayment = reject));
  await purchaseBasic();
  await press('Cerrar');

  await act(async () => rejectPayment(new AppError('purchase_refused')));

  expect(await screen.findByText(/^Mercado Pago rechazó el pago/)).toBeOnTheScreen();
});
