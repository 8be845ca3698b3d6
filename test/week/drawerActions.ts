import { randomUUID } from 'node:crypto';

import { getBalance } from '@marchante/domain';

import { addTo } from './Ledger';

export async function takePayment(week, shift) {
  const { phone, id: shiftId } = shift;
  const customerId = week.random.pickValue(week.debtorIds);
  // A phone refuses a payment over the balance that it has downloaded.
  const amountCents = Math.min(
    Math.floor((week.ledger.balanceByCustomer[customerId] ?? 0) / 4),
    getBalance(customerId, phone.workspace.documents),
  );
  if (amountCents <= 0) return;
  const payload = { shiftId, method: 'cash', amountCents };
  const { id } = await week.submit(phone, 'customerPayment.create', customerId, payload);
  week.ledger.recordPayment({ customerId, amountCents }, { sign: 1, shiftId });
  if (phone === week.ownerPhone) week.ownerPayments.push({ id, customerId, amountCents });
}

/** The owner voids their latest payment, which is of this shift or of a closed one. */
export async function voidPayment(week, { phone, id: shiftId }) {
  const payment = week.ownerPayments.pop();
  if (!payment) return;
  await week.submit(phone, 'customerPaymentVoid.create', payment.id, { shiftId });
  week.ledger.recordPayment(payment, { sign: -1, shiftId });
}

const CASH_OUTS = [
  { kind: 'expense', expenseCategory: 'transport', amountCents: 12_000, reason: 'Repartidor' },
  { kind: 'expense', expenseCategory: 'supplies', amountCents: 4550, reason: 'Bolsas' },
  { kind: 'withdrawal', amountCents: 30_000, reason: 'Retiro' },
  { kind: 'supplierPayment', amountCents: 8000, reason: 'Tortillería' },
  { kind: 'depositRefund', amountCents: 6000, reason: '1 × $60.00' },
];

export async function takeCashOut(week, { phone, id: shiftId }) {
  const movement = week.random.pickValue(CASH_OUTS);
  const payload = { ...movement, shiftId, direction: 'out' };
  await week.submit(phone, 'cashMovement.create', randomUUID(), payload);
  week.ledger.moveCash(shiftId, -movement.amountCents);
  if (movement.kind === 'expense')
    addTo(week.ledger.expensesByCategory, movement.expenseCategory, movement.amountCents);
}

export async function payExpenseElsewhere(week, { phone, date }) {
  const category = week.random.pickValue(['rent', 'utilities', 'wages']);
  const amountCents = 1000 + week.random.getInteger(20_000);
  const payload = { businessDate: date, category, amountCents, note: '' };
  await week.submit(phone, 'expense.create', randomUUID(), payload);
  addTo(week.ledger.expensesByCategory, category, amountCents);
}

/** Pays a third of the newest debt that the phone has downloaded, from the drawer or with other money. */
export async function paySupplier(week, { phone, id }) {
  const [orderId, purchase] =
    Object.entries(week.ledger.purchases).findLast(
      ([key, { debtCents }]) =>
        debtCents > 0 && phone.workspace.documents.getDocument('purchaseOrders', key),
    ) ?? [];
  if (!purchase) return;
  const amountCents = Math.min(Math.ceil(purchase.debtCents / 3), 200_000);
  const shiftId = week.random.pickValue([id, null]);
  const payload = { orderId, amountCents, shiftId, reason: 'Pago' };
  await week.submit(phone, 'supplierPayment.create', randomUUID(), payload);
  purchase.debtCents -= amountCents;
  if (shiftId) week.ledger.moveCash(shiftId, -amountCents);
}
