import { randomUUID } from 'node:crypto';

import {
  allocateReturnRefund,
  buildReturnLines,
  calculateCashDue,
  calculateExpectedCash,
  calculateReturnTotal,
  getBalance,
  getCustomerPaymentAmounts,
  getRefundMethods,
  getStoreCredit,
  getVoidCash,
  getVoidShiftId,
  hasReturnableLines,
} from '@marchante/domain';

import { getOrOpenShiftId } from '../phoneActions';

function pickSale({ random, workspace }) {
  const sales = workspace.documents.getDocuments('sales').filter(hasReturnableLines);
  return random.pickValue(
    sales.sort((first, second) => first.receiptNumber.localeCompare(second.receiptNumber)),
  );
}

/** One unit of some of a sale's lines. `sale` is undefined when nothing was picked. */
export function pickReturn(simulation) {
  const sale = pickSale(simulation);
  const lines =
    sale &&
    buildReturnLines(
      sale,
      sale.lines.map(() => simulation.random.pickValue([0, 1000, 1000])),
    );
  return lines?.length > 0 ? { sale, lines } : {};
}

async function returnGoods(simulation) {
  const { random, workspace, customerIds } = simulation;
  const { sale, lines } = pickReturn(simulation);
  if (!sale) return;
  const customerId = sale.customerId ?? random.pickValue(customerIds);
  const refunds = allocateReturnRefund(sale, calculateReturnTotal(sale, lines), {
    method: random.pickValue(getRefundMethods(sale)),
    balanceCents: getBalance(customerId, workspace.documents),
  });
  const shiftId = await getOrOpenShiftId(simulation.phone);
  await workspace.submit('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId,
    lines,
    refunds,
    customerId,
  });
  simulation.recordCash('refund', -(refunds.cash ?? 0));
}

async function voidSale(simulation) {
  const { workspace } = simulation;
  const sale = pickSale(simulation);
  if (!sale) return;
  const shiftId = getVoidShiftId(
    sale,
    await getOrOpenShiftId(simulation.phone),
    workspace.documents,
  );
  await workspace.submit('saleVoid.create', sale.id, { shiftId, cashCents: getVoidCash(sale) });
  simulation.recordCash('void', -getVoidCash(sale));
}

async function settleDebt(simulation) {
  const { random, workspace, customerIds } = simulation;
  const customerId = random.pickValue(customerIds);
  const balanceCents = getBalance(customerId, workspace.documents);
  if (balanceCents < 100) return;
  const { cashRounding } = workspace.getProfile();
  const paidCents = calculateCashDue(balanceCents, cashRounding);
  await workspace.submit('customerPayment.create', customerId, {
    shiftId: await getOrOpenShiftId(simulation.phone),
    method: 'cash',
    ...getCustomerPaymentAmounts({ method: 'cash', paidCents }, balanceCents, cashRounding),
  });
  simulation.recordCash('customerPayment', paidCents);
}

async function payOutStoreCredit(simulation) {
  const { random, workspace, customerIds } = simulation;
  const customerId = random.pickValue(customerIds);
  const amountCents = Math.min(getStoreCredit(customerId, workspace.documents), 2000);
  if (amountCents === 0) return;
  const shiftId = await getOrOpenShiftId(simulation.phone);
  await workspace.submit('storeCreditPayout.create', customerId, {
    shiftId,
    method: 'cash',
    amountCents,
  });
  simulation.recordCash('payout', -amountCents);
}

async function submitCashMovement(simulation, fields) {
  const payload = { shiftId: await getOrOpenShiftId(simulation.phone), reason: 'Caja', ...fields };
  return (await simulation.workspace.submit('cashMovement.create', randomUUID(), payload)).entityId;
}

async function addCash(simulation) {
  await submitCashMovement(simulation, { direction: 'in', amountCents: 5000 });
  simulation.recordCash('cashIn', 5000);
}

async function refundDeposit(simulation) {
  await submitCashMovement(simulation, {
    direction: 'out',
    kind: 'depositRefund',
    amountCents: 1025,
  });
  simulation.recordCash('depositRefund', -1025);
}

/** No cash moves. */
async function voidMistakenCashOut(simulation) {
  const movementId = await submitCashMovement(simulation, {
    direction: 'out',
    amountCents: 500_000,
  });
  await simulation.workspace.submit('cashMovementVoid.create', movementId, {});
  simulation.eventNames.add('cashMovementVoid');
}

/** The next action opens another shift with no starting cash, whatever the carts hold. */
async function closeShift(simulation) {
  const { workspace } = simulation;
  const shift = workspace.documents.getDocument('shifts', await getOrOpenShiftId(simulation.phone));
  await workspace.submit('shiftClose.create', shift.id, {
    countedCashCents: 0,
    displayedCashCents: calculateExpectedCash(shift),
  });
  simulation.eventNames.add('close');
}

export const DRAWER_ACTIONS = [
  returnGoods,
  returnGoods,
  voidSale,
  settleDebt,
  payOutStoreCredit,
  addCash,
  refundDeposit,
  voidMistakenCashOut,
  closeShift,
];
