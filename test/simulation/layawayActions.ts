import { randomUUID } from 'node:crypto';

import { calculateLayawayBalance, listOpenLayaways, sumLayawayPayments } from '@marchante/domain';

import { buildLayawayPayload } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';

import { getOrOpenShiftId } from '../phoneActions';

// Every layaway is three pieces of 10.00 for one customer, and all its money is cash.

export const LAYAWAY_TOTAL_CENTS = 3000;
const DOWN_PAYMENT_CENTS = 700;

/** The oldest one that is open in the phone's cache, so that phones often act on the same. */
const findLayaway = ({ workspace }) =>
  listOpenLayaways(workspace.documents.getDocuments('layaways')).sort(
    (first, second) => first.createdAtMs - second.createdAtMs,
  )[0];

async function createLayaway(simulation, phone) {
  const { workspace } = phone;
  const shiftId = await getOrOpenShiftId(phone);
  const productId = simulation.random.pickValue(simulation.products).id;
  const payload = buildLayawayPayload({
    shiftId,
    customerId: simulation.layawayCustomerId,
    receiptNumber: workspace.getNextReceiptNumber(),
    lines: [
      { product: workspace.documents.getDocument('products', productId), quantityMilli: 3000 },
    ],
    payments: [buildPayment('cash', DOWN_PAYMENT_CENTS)],
  });
  await workspace.submit('layaway.create', randomUUID(), payload);
  simulation.recordCash(shiftId, DOWN_PAYMENT_CENTS);
}

/** Takes an instalment, and delivers the layaway once it is paid off. */
async function payLayaway(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  const layaway = findLayaway(phone);
  if (!layaway) return;
  const balanceCents = calculateLayawayBalance(layaway);
  const amountCents = Math.min(simulation.random.pickValue([900, balanceCents]), balanceCents);
  if (amountCents > 0) {
    const payment = buildPayment('cash', amountCents);
    await phone.workspace.submit('layawayPayment.create', layaway.id, { shiftId, payment });
    simulation.recordCash(shiftId, amountCents);
  }
  if (amountCents === balanceCents)
    await phone.workspace.submit('layawayDelivery.create', layaway.id, { shiftId });
}

async function moveDueDate(_simulation, phone) {
  const layaway = findLayaway(phone);
  if (layaway)
    await phone.workspace.submit('layaway.update', layaway.id, { dueDate: '2027-02-10' });
}

async function cancelLayaway(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  const layaway = findLayaway(phone);
  if (!layaway) return;
  const keptCents = simulation.random.pickValue([0, 200]);
  const cashCents = sumLayawayPayments(layaway) - keptCents;
  await phone.workspace.submit('layawayCancellation.create', layaway.id, {
    shiftId,
    keptCents,
    refunds: { cash: cashCents },
  });
  simulation.recordCash(shiftId, -cashCents);
}

export const LAYAWAY_ACTIONS = [createLayaway, payLayaway, payLayaway, moveDueDate, cancelLayaway];
