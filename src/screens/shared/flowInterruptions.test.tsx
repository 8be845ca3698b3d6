import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { FLOWS, getFlow } from '@test/flows';
import { applyRemoteChange, openCoveringScreen, pauseOutboxWrites } from '@test/interruptions';
import { pressTwice } from '@test/interruptSaving';
import { expectText, press } from '@test/renderApp';
import { CASHIER, renderSharedPhone, returnToTabs, switchUser } from '@test/sharedPhoneShop';

async function enterFlow(flow) {
  const app = await renderSharedPhone(flow);
  await flow.enter(app);
  return app;
}

const expectSavedOnceByOwner = ({ store, listUploadedItems }, { itemType }) =>
  waitFor(() => expect(listUploadedItems(itemType)).toMatchObject([{ authorId: store.ownerId }]));

test.each(FLOWS)('$name is saved once after a double tap', async (flow) => {
  const app = await enterFlow(flow);

  await pressTwice(flow.submitName);

  await expectSavedOnceByOwner(app, flow);
});

test.each(
  ['a cash sale', 'a customer payment', 'an instalment', "a shift's close", 'a count'].map(getFlow),
)('$name keeps its author when the user is switched during its save', async (flow) => {
  const app = await enterFlow(flow);
  const resumeWrites = pauseOutboxWrites(app.phone);
  await press(flow.submitName);

  await switchUser(CASHIER);
  await resumeWrites();

  await expectSavedOnceByOwner(app, flow);
});

test.each(FLOWS.filter((flow) => flow.closedShiftText))(
  '$name is not saved after another phone closed its shift',
  async (flow) => {
    const { store, shiftId, listUploadedItems } = await enterFlow(flow);
    await applyRemoteChange(() =>
      store.applyItem('forcedClose.create', shiftId, { countedCashCents: 50_000 }),
    );

    if (screen.queryByRole('button', { name: flow.submitName })) await press(flow.submitName);

    await expectText(flow.closedShiftText);
    expect(listUploadedItems(flow.itemType)).toEqual([]);
  },
);

test.each(["a shift's opening", "a shift's close", 'a void'].map(getFlow))(
  '$name is saved once when it is repeated during its save',
  async (flow) => {
    const app = await enterFlow(flow);
    const resumeWrites = pauseOutboxWrites(app.phone);
    await press(flow.submitName);
    await returnToTabs();

    await flow.enter(app);
    await press(flow.submitName);
    await resumeWrites();

    await expectSavedOnceByOwner(app, flow);
  },
);

test('a return is refused after another phone voided the sale', async () => {
  const { store } = await enterFlow(getFlow('a return'));
  await applyRemoteChange(() => {
    const shiftId = store.openShift(6000);
    const [sale] = store.getDocuments('sales');
    store.applyItem('saleVoid.create', sale.id, { shiftId, cashCents: 6000 });
  });

  await press('Sí, devolver');
  await press(/^Tu caja/);

  await expectText(i18n.t('errors.sale_already_voided'));
});

describe.each([
  { ...getFlow("a shift's close"), resultTitle: 'Corte de caja' },
  { ...getFlow('a purchase order'), resultTitle: 'Pedido' },
  { ...getFlow('a goods receipt'), resultTitle: 'Pedido' },
])('while $name is being saved', (flow) => {
  let phone, resumeWrites;

  beforeEach(async () => {
    ({ phone } = await enterFlow(flow));
    resumeWrites = pauseOutboxWrites(phone);
    await press(flow.submitName);
  });

  test('Back leaves the tabs in the stack', async () => {
    await returnToTabs();
    await resumeWrites();

    await returnToTabs();

    expect(screen.getByRole('tab', { name: 'Vender' })).toBeOnTheScreen();
  });

  test('its result replaces the form under a linked screen', async () => {
    await openCoveringScreen(phone);
    await resumeWrites();

    await press('Atrás');

    expect(screen.getByRole('heading', { name: flow.resultTitle })).toBeOnTheScreen();
  });
});
