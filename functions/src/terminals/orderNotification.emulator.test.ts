import { getFunctionsUrl } from '@dev/ports';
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
