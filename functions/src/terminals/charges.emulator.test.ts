import { randomUUID } from 'node:crypto';

import { admin } from '@test/emulatorPhone';
import { finishLastOrder, setProviderMode } from '@test/mercadoPagoControl';
import {
  callFunction,
  createApprovedCharge,
  createCharge,
  openStoreWithTerminal,
  readCharge,
  readOrders,
  store,
} from '@test/terminalStore';

beforeEach(openStoreWithTerminal);

async function refreshCharge(chargeId) {
  await callFunction('refreshTerminalCharge', { chargeId });
  return readCharge(chargeId);
}

const expireCharge = (chargeId) =>
  admin.firestore
    .doc(`stores/${store.storeId}/payments/${chargeId}`)
    .update({ deadlineMs: Date.now() });

describe('charge', () => {
  test('the webhook approves it', async () => {
    const chargeId = await createApprovedCharge();

    expect(await readCharge(chargeId)).toMatchObject({ status: 'approved', saleId: null });
    expect(await readOrders()).toMatchObject([{ amountCents: 4500 }]);
  });

  test('polling finds a decline whose webhook was lost', async () => {
    const chargeId = await createCharge();
    await finishLastOrder(store, 'failed', { webhook: false });

    expect(await refreshCharge(chargeId)).toMatchObject({
      status: 'declined',
      declineReason: 'insufficient_funds',
    });
  });

  test('a second request for the same cart resumes the first', async () => {
    const cartSaleId = randomUUID();
    const chargeId = await createCharge({ cartSaleId });

    expect(await createCharge({ cartSaleId })).toBe(chargeId);
    expect(await readOrders()).toHaveLength(1);
  });

  test('another cart finds the terminal busy', async () => {
    await createCharge();

    expect(await readCharge(await createCharge())).toMatchObject({
      status: 'declined',
      declineReason: 'terminal_busy',
    });
  });

  test('it is saved although the provider is down, and sent once it is back', async () => {
    await setProviderMode(store, 'fail');
    const chargeId = await createCharge();
    expect(await readCharge(chargeId)).toMatchObject({
      status: 'pending',
      orderState: 'sending',
    });

    await setProviderMode(store, 'stall');
    expect(await refreshCharge(chargeId)).toMatchObject({ orderState: 'open' });
  });

  test.each([
    [423, 'locked'],
    [424, 'dependency'],
  ])('a %i to its retried order leaves it pending', async (_httpStatus, mode) => {
    await setProviderMode(store, mode);

    expect(await readCharge(await createCharge())).toMatchObject({
      status: 'pending',
      orderState: 'sending',
    });
  });

  test('a 409 to its retried order finds the order of the first request', async () => {
    await setProviderMode(store, 'conflict');

    expect(await readCharge(await createCharge())).toMatchObject({
      status: 'pending',
      orderState: 'open',
    });
  });

  test('cancelling finds and cancels an order whose creation request got no response', async () => {
    await setProviderMode(store, 'lose');
    await callFunction('cancelTerminalCharge', {
      chargeId: await createCharge(),
      reason: 'cancelled',
    });

    expect(await readOrders()).toMatchObject([{ status: 'canceled' }]);
  });

  test('its deadline declines it and cancels the order', async () => {
    const chargeId = await createCharge();
    await expireCharge(chargeId);

    expect(await refreshCharge(chargeId)).toMatchObject({
      status: 'declined',
      declineReason: 'timeout',
    });
    expect(await readOrders()).toMatchObject([{ status: 'canceled' }]);
  });

  test('its deadline declines it while the provider is down', async () => {
    const chargeId = await createCharge();
    await expireCharge(chargeId);
    await setProviderMode(store, 'fail');

    await expect(refreshCharge(chargeId)).rejects.toMatchObject({ code: 'provider_unavailable' });
    expect(await readCharge(chargeId)).toMatchObject({ status: 'declined', orderState: 'open' });
  });

  test('a retry after a timeout returns the late approval instead of charging again', async () => {
    await setProviderMode(store, 'stuck');
    const cartSaleId = randomUUID();
    const chargeId = await createCharge({ cartSaleId });
    await callFunction('cancelTerminalCharge', { chargeId, reason: 'timeout' });
    await finishLastOrder(store, 'processed', { webhook: false });

    expect(await createCharge({ cartSaleId })).toBe(chargeId);
    expect(await readCharge(chargeId)).toMatchObject({ status: 'approved' });
  });

  test('a retry returns an approval that the webhook saved and the phone has not seen', async () => {
    const cartSaleId = randomUUID();
    const chargeId = await createApprovedCharge({ cartSaleId });

    expect(await createCharge({ cartSaleId })).toBe(chargeId);
    expect(await readOrders()).toHaveLength(1);
  });

  test('a split payment charges a second card for the same cart', async () => {
    const cartSaleId = randomUUID();
    const knownChargeIds = [await createApprovedCharge({ cartSaleId })];

    await createCharge({ cartSaleId, knownChargeIds });

    expect(await readOrders()).toHaveLength(2);
  });

  test('it records the type of card', async () => {
    expect(await readCharge(await createApprovedCharge())).toMatchObject({ cardType: 'credit' });
  });

  test('the cashier reports a result that only the terminal shows', async () => {
    const chargeId = await createCharge();
    await finishLastOrder(store, 'action_required');
    await callFunction('reportTerminalResult', { chargeId, isPaid: true });

    expect(await readCharge(chargeId)).toMatchObject({
      status: 'approved',
      isApprovedByCashier: true,
    });
  });

  test('the account cannot be disconnected while it is open', async () => {
    await createCharge();

    await expect(callFunction('disconnectTerminalAccount')).rejects.toMatchObject({
      code: 'charge_in_progress',
    });
  });
});
