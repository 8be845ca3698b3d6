import { randomUUID } from 'node:crypto';

import { buildPayment } from '@dev/memory/payloads';

import { getCollectedCents, sumBy } from './Ledger';
import { buildPayload, describeSale, payCash, pickLine, sumDue } from './saleActions';

async function startLayaway(week, shift) {
  const lines = [pickLine(week, shift), pickLine(week, shift)];
  const payments = [buildPayment('cash', Math.floor(sumDue(lines) / 3))];
  const layaway = { id: randomUUID(), customerId: week.debtorIds[0], lines, payments };
  await week.submit(shift.phone, 'layaway.create', layaway.id, {
    ...buildPayload(shift, layaway),
    dueDate: '2030-04-01',
  });
  week.ledger.moveGoods(lines, -1);
  week.ledger.moveMoney(layaway, { sign: 1, shiftId: shift.id });
  return layaway;
}

async function payInstalment(week, shift, layaway, payment) {
  const payload = { shiftId: shift.id, payment };
  await week.submit(shift.phone, 'layawayPayment.create', layaway.id, payload);
  layaway.payments.push(payment);
  week.ledger.moveMoney({ payments: [payment] }, { sign: 1, shiftId: shift.id });
}

async function deliverLayaway(week, shift, layaway) {
  const dueCents = sumDue(layaway.lines) - sumBy(layaway.payments, (each) => each.amountCents);
  await payInstalment(week, shift, layaway, payCash(dueCents));
  await week.submit(shift.phone, 'layawayDelivery.create', layaway.id, { shiftId: shift.id });
  week.ledger.recordIncome({ ...layaway, ...describeSale(shift, layaway.id) }, shift.id);
}

/** The shop keeps a quarter of what was paid, and refunds the rest in cash. */
async function cancelLayaway(week, shift, layaway) {
  const paidCents = sumBy(layaway.payments, getCollectedCents);
  const keptCents = Math.floor(paidCents / 4);
  await week.submit(shift.phone, 'layawayCancellation.create', layaway.id, {
    shiftId: shift.id,
    keptCents,
    refunds: { cash: paidCents - keptCents },
  });
  week.ledger.moveGoods(layaway.lines, 1);
  week.ledger.moveCash(shift.id, keptCents - paidCents);
  week.ledger.forfeitsCents.push(keptCents);
}

/**
 * In each of the owner's shifts, one layaway starts, the previous one gets an instalment, and the one before that
 * ends. The week therefore leaves two open.
 */
export async function advanceLayaways(week, shift) {
  const { layaways } = week;
  const [previous, oldest] = [layaways.at(-1), layaways.at(-2)];
  if (oldest)
    await (layaways.length % 3 === 0 ? cancelLayaway : deliverLayaway)(week, shift, oldest);
  if (previous) {
    const payment = buildPayment('transfer', previous.payments[0].amountCents);
    await payInstalment(week, shift, previous, payment);
  }
  layaways.push(await startLayaway(week, shift));
}
