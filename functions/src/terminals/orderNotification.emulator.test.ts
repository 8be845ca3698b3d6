import { getFunctionsUrl } from '@dev/ports';
import {
  POINT_WEBHOOK_SECRET,
  SUBSCRIPTION_WEBHOOK_SECRET,
} from '@dev/providers/mercadoPago/settings';
import { sendWebhook } from '@dev/providers/mercadoPago/webhooks';
import { ports } from '@test/emulatorPhone';
import { finishLastOrder, setProviderMode } from '@test/mercadoPagoControl';
import {
  createApprovedCharge,
  createCharge,
  openStoreWithTerminal,
  readCharge,
  readOrders,
  store,
} from '@test/terminalStore';

beforeEach(openStoreWithTerminal);

function sendOrderWebhook({ id, reference }, status, secret) {
  const webhook = { type: 'order', data: { id, external_reference: reference, status } };
  return sendWebhook(getFunctionsUrl('127.0.0.1', ports), webhook, secret);
}

describe('webhook', () => {
  async function expectUnchanged(chargeId, sendRequest, expectedHttpStatus = 200) {
    const chargeBefore = await readCharge(chargeId);
    expect(await sendRequest(await readOrders())).toBe(expectedHttpStatus);
    expect(await readCharge(chargeId)).toEqual(chargeBefore);
  }

  test('a forged signature is refused', async () => {
    const chargeId = await createCharge();
    await finishLastOrder(store, 'processed', { webhook: false });

    await expectUnchanged(
      chargeId,
      ([order]) => sendOrderWebhook(order, 'processed', 'wrong-secret'),
      401,
    );
  });

  test("an order signed with the subscriptions' secret is refused", async () => {
    await expectUnchanged(
      await createCharge(),
      ([order]) => sendOrderWebhook(order, 'processed', SUBSCRIPTION_WEBHOOK_SECRET),
      401,
    );
  });

  test("a subscription signed with Point's secret is refused", async () => {
    const webhook = { type: 'subscription_preapproval', data: { id: 'subscription' } };

    expect(
      await sendWebhook(getFunctionsUrl('127.0.0.1', ports), webhook, POINT_WEBHOOK_SECRET),
    ).toBe(401);
  });

  test('a forged status under a valid signature changes nothing', async () => {
    await expectUnchanged(await createCharge(), ([order]) => sendOrderWebhook(order, 'processed'));
  });

  test("a paid order sent with another charge's reference changes nothing", async () => {
    await createApprovedCharge();

    await expectUnchanged(await createCharge(), ([paidOrder, { reference }]) =>
      sendOrderWebhook({ ...paidOrder, reference }, 'processed'),
    );
  });

  test('a duplicate changes nothing', async () => {
    await expectUnchanged(await createApprovedCharge(), ([order]) =>
      sendOrderWebhook(order, 'processed'),
    );
  });

  test('an earlier status that arrives last changes nothing', async () => {
    await expectUnchanged(await createApprovedCharge(), ([order]) =>
      sendOrderWebhook(order, 'at_terminal'),
    );
  });

  test('it asks for a retry while the order cannot be read', async () => {
    const chargeId = await createCharge();
    await setProviderMode(store, 'fail');

    await expectUnchanged(chargeId, ([order]) => sendOrderWebhook(order, 'processed'), 503);
  });
});
