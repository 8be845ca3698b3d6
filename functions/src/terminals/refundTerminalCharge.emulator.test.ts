import { randomUUID } from 'node:crypto';

import { buildSalePayload } from '@dev/memory/payloads';
import { buildChargePayment } from '@marchante/domain';
import {
  callFunction,
  createApprovedCharge,
  openStoreWithTerminal,
  phone,
  product,
  readCharge,
  readOrders,
} from '@test/terminalStore';
import { waitUntil } from '@test/waitUntil';

beforeEach(openStoreWithTerminal);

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

  test('a charge that was attached to a card payment is refunded after a void', async () => {
    const [shiftId, saleId] = [randomUUID(), randomUUID()];
    const chargeId = await createApprovedCharge({ cartSaleId: saleId });
    const lines = [{ product, quantityMilli: 2000 }];
    await phone.sync();
    await phone.workspace.submit('shift.create', shiftId, { openingCashCents: 0 });
    await phone.workspace.submit(
      'sale.create',
      saleId,
      buildSalePayload({ shiftId, lines, method: 'card' }),
    );
    await phone.workspace.submit('charge.update', chargeId, { saleId });
    await phone.workspace.submit('saleVoid.create', saleId, { shiftId });
    await phone.sync();

    await refundCharge(chargeId, 4500);

    expect(await readCharge(chargeId)).toMatchObject({ saleId, refundedCents: 4500 });
    expect(await readOrders()).toMatchObject([{ status: 'refunded' }]);
  });
});
