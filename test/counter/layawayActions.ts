import {
  allocateLayawayRefund,
  buildCashPayment,
  buildExactPayment,
  calculateCartTotal,
  calculateCashDue,
  calculateChange,
  calculateChangeDue,
  calculateLayawayBalance,
  canLayAway,
  LAYAWAY_REFUND_METHODS,
  listOpenLayaways,
  sumLayawayPayments,
} from '@marchante/domain';

import { readCartProgress, takeCartPayment } from '@/store/checkout/cartPayment';

import { ignoreAccountRefusal } from './cartActions';
import { getOrOpenShiftId } from '../phoneActions';

/** Only the cash that pays everything off is rounded. */
function pickPayment({ random, workspace }, dueCents, isPayOff) {
  if (random.getInteger(4) === 0) return buildExactPayment('card', dueCents);
  const rounding = isPayOff ? workspace.getProfile().cashRounding : undefined;
  const cashCents = rounding ? calculateCashDue(dueCents, rounding) : dueCents;
  return buildCashPayment(dueCents, cashCents + random.pickValue([0, 3000]), rounding);
}

function pickLayaway({ random, workspace }) {
  const layaways = listOpenLayaways(workspace.documents.getDocuments('layaways'));
  return random.pickValue(
    layaways.sort((first, second) => first.receiptNumber.localeCompare(second.receiptNumber)),
  );
}

/** The cart's earlier payments join the down payment. */
async function layAwayCart(simulation) {
  const { random, workspace, customerIds } = simulation;
  if (!canLayAway(simulation.getCartState().cart)) return;
  if (!simulation.getCartState().cart.customerId)
    simulation.getCartState().setCustomer(random.pickValue(customerIds));
  const { cart, commitLayaway } = simulation.getCartState();
  const totalCents = calculateCartTotal(cart);
  const terms = { downPaymentCents: 1 + random.getInteger(totalCents), dueDate: '2027-02-10' };
  const { remainingCents } = readCartProgress(workspace, terms);
  if (remainingCents < 0) return;

  const shiftId = await getOrOpenShiftId(simulation.phone);
  const isPayOff = terms.downPaymentCents === totalCents;
  const payment =
    remainingCents > 0 ? pickPayment(simulation, remainingCents, isPayOff) : undefined;
  await simulation.runWithCrash(async () => {
    const { payments } = takeCartPayment(workspace, payment, [], terms);
    await commitLayaway(shiftId, payments, terms.dueDate).catch(ignoreAccountRefusal);
  });

  const layaway = simulation.workspace.documents.getDocument('layaways', cart.saleId);
  const savedPayment = simulation.getCartState().cart.payments[cart.payments.length];
  if (payment?.method === 'cash' && (layaway || savedPayment))
    simulation.recordCash('downPayment', payment.tenderedCents);
  if (layaway) simulation.recordCash('change', -calculateChangeDue(layaway.instalments));
}

async function payInstalment(simulation) {
  const { random, workspace } = simulation;
  const layaway = pickLayaway(simulation);
  const balanceCents = layaway && calculateLayawayBalance(layaway);
  if (!balanceCents) return;
  const dueCents = random.pickValue([balanceCents, 1 + random.getInteger(balanceCents)]);
  const payment = pickPayment(simulation, dueCents, dueCents === balanceCents);
  const shiftId = await getOrOpenShiftId(simulation.phone);
  await simulation.runWithCrash(() =>
    workspace.submit('layawayPayment.create', layaway.id, { shiftId, payment }),
  );

  const { instalments } = simulation.workspace.documents.getDocument('layaways', layaway.id);
  if (payment.method === 'cash' && instalments.length > layaway.instalments.length)
    simulation.recordCash('instalment', payment.tenderedCents - calculateChange([payment]));
}

/** No cash moves. */
async function deliverLayaway(simulation) {
  const layaway = pickLayaway(simulation);
  if (!layaway || calculateLayawayBalance(layaway) > 0) return;
  const shiftId = await getOrOpenShiftId(simulation.phone);
  await simulation.workspace.submit('layawayDelivery.create', layaway.id, { shiftId });
  simulation.eventNames.add('layawayDelivery');
}

async function cancelLayaway(simulation) {
  const { random, workspace } = simulation;
  const layaway = pickLayaway(simulation);
  if (!layaway) return;
  const paidCents = sumLayawayPayments(layaway);
  const keptCents = random.pickValue([0, 0, random.getInteger(paidCents), paidCents]);
  const method = random.pickValue(['cash', ...LAYAWAY_REFUND_METHODS]);
  const refunds = allocateLayawayRefund(layaway, { keptCents, method }, workspace.documents);
  const shiftId = await getOrOpenShiftId(simulation.phone);
  await workspace.submit('layawayCancellation.create', layaway.id, { shiftId, refunds, keptCents });
  simulation.recordCash('layawayRefund', -(refunds.cash ?? 0));
}

export const LAYAWAY_ACTIONS = [
  layAwayCart,
  layAwayCart,
  payInstalment,
  payInstalment,
  deliverLayaway,
  deliverLayaway,
  cancelLayaway,
];
