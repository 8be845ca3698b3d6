import { randomUUID } from 'node:crypto';

import { MemoryStore } from '@dev/memory/MemoryStore';
import { buildSalePayload } from '@dev/memory/payloads';
import { getFunctionsUrl } from '@dev/ports';
import {
  authorizeAccount,
  connectTestTerminal,
} from '@dev/providers/mercadoPago/connectTestTerminal';
import { TERMINAL_IDS } from '@dev/providers/mercadoPago/settings';
import { sendWebhook } from '@dev/providers/mercadoPago/webhooks';
import { buildChargePayment } from '@marchante/domain';
import {
  admin,
  createEmulatorPhone,
  ports,
  publishTestStore,
  readServerDocument,
} from '@test/emulatorPhone';
import { finishLastOrder, readProviderState, setProviderMode } from '@test/mercadoPagoControl';
import { waitUntil } from '@test/waitUntil';

let store, phone, product;

beforeEach(async () => {
  store = new MemoryStore();
  product = store.addProduct({ priceCents: 2250 });
  await publishTestStore(store);
  await setProviderMode(store, 'stall');
  phone = await createEmulatorPhone().signIn(store.ownerId);
});

const callFunction = (name, input = {}) => phone.workspace.backend.callFunction(name, input);
const readCharge = (chargeId) => readServerDocument(store, 'payments', chargeId);
const readOrders = async () => (await readProviderState(store)).orders;
const readTerminal = async () => (await readServerDocument(store, 'profile', 'current')).terminal;

async function createCharge(fields = {}) {
  const input = { chargeId: randomUUID(), cartSaleId: randomUUID(), amountCents: 4500, ...fields };
  return (await callFunction('createTerminalCharge', input)).chargeId;
}

async function createApprovedCharge(fields) {
  const chargeId = await createCharge(fields);
  await finishLastOrder(store, 'processed');
  return chargeId;
}

async function refreshCharge(chargeId) {
  await callFunction('refreshTerminalCharge', { chargeId });
  return readCharge(chargeId);
}

const expireCharge = (chargeId) =>
  admin.firestore
    .doc(`stores/${store.storeId}/payments/${chargeId}`)
    .update({ deadlineMs: Date.now() });

function sendOrderWebhook({ id, reference }, status, secret) {
  const webhook = { type: 'order', data: { id, external_reference: reference, status } };
  return sendWebhook(getFunctionsUrl('127.0.0.1', ports), webhook, secret);
}

describe('account', () => {
  const startConnection = async () =>
    (await callFunction('startTerminalConnection')).authorizationUrl;

  test('the owner connects it and selects a terminal that must restart', async () => {
    await authorizeAccount(await startConnection());
    const { terminalIds } = await callFunction('listTerminals');

    expect(await callFunction('selectTerminal', { terminalId: terminalIds[1] })).toEqual({
      needsRestart: true,
    });
    expect(await readTerminal()).toEqual({ terminalId: TERMINAL_IDS[1] });
  });

  test('its token is stored encrypted where the owner cannot read it', async () => {
    await authorizeAccount(await startConnection());

    expect(await readServerDocument(store, 'credentials', 'mercadoPago')).toEqual({
      ciphertext: expect.not.stringContaining('APP_USR'),
    });
    await expect(
      phone.workspace.backend.getDocument('credentials', 'mercadoPago'),
    ).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('a token near its expiry is renewed once', async () => {
    async function callAndReadCredentials() {
      await callFunction('listTerminals');
      return readServerDocument(store, 'credentials', 'mercadoPago');
    }
    await setProviderMode(store, 'expiring');
    await authorizeAccount(await startConnection());
    const expiringCredentials = await readServerDocument(store, 'credentials', 'mercadoPago');
    await setProviderMode(store, 'stall');
    const renewedCredentials = await callAndReadCredentials();

    expect(renewedCredentials).not.toEqual(expiringCredentials);
    expect(await callAndReadCredentials()).toEqual(renewedCredentials);
  });

  test('a used authorization link connects nothing', async () => {
    const authorizationUrl = await startConnection();
    await authorizeAccount(authorizationUrl);
    await callFunction('disconnectTerminalAccount');
    await authorizeAccount(authorizationUrl);

    expect(await readTerminal()).toBeNull();
  });

  test('a charge needs one', async () => {
    await expect(createCharge()).rejects.toMatchObject({ code: 'terminal_account_missing' });
  });
});

describe('with a terminal', () => {
  beforeEach(() => connectTestTerminal(store.storeId, ports));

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

    test('cancelling finds and cancels an order whose creation went unanswered', async () => {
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
      await expectUnchanged(await createCharge(), ([order]) =>
        sendOrderWebhook(order, 'processed'),
      );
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

  describe('refund', () => {
    const refundCharge = (chargeId, refundedCents) =>
      callFunction('refundTerminalCharge', { chargeId, refundedCents });

    async function sellTwoPieces() {
      const chargeId = await createApprovedCharge();
      const [shiftId, saleId] = [randomUUID(), randomUUID()];
      const payload = buildSalePayload({
        shiftId,
        lines: [{ product, quantityMilli: 2000 }],
        payments: [buildChargePayment(await readCharge(chargeId))],
      });
      await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
      await phone.workspace.submit('sale.create', saleId, payload);
      await waitUntil(async () => (await readCharge(chargeId)).saleId);
      return { chargeId, saleId, shiftId };
    }

    test('an unattached charge is refunded in full', async () => {
      const chargeId = await createApprovedCharge();
      await refundCharge(chargeId, 4500);

      expect(await readOrders()).toMatchObject([{ status: 'refunded' }]);
      expect(await readCharge(chargeId)).toMatchObject({ refundedCents: 4500 });
    });

    test('the charge of a completed sale is not refunded', async () => {
      const { chargeId } = await sellTwoPieces();

      await expect(refundCharge(chargeId, 4500)).rejects.toMatchObject({ code: 'refund_not_owed' });
    });

    test('a return is refunded once, however often it is requested', async () => {
      const { chargeId, saleId, shiftId } = await sellTwoPieces();
      await phone.workspace.submit('saleReturn.create', randomUUID(), {
        saleId,
        shiftId,
        lines: [{ lineIndex: 0, quantityMilli: 1000, refundCents: 2250 }],
        refunds: { terminal_point: 2250 },
      });
      await phone.sync();
      await Promise.all([refundCharge(chargeId, 2250), refundCharge(chargeId, 2250)]);
      await refundCharge(chargeId, 2250);

      expect(await readOrders()).toMatchObject([{ status: 'processed', refundedCents: 2250 }]);
    });
  });
});
