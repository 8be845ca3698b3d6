import { randomUUID } from 'node:crypto';

import {
  allocateExchangeRefund,
  allocateReturnRefund,
  buildCartExchange,
  buildExchangeReturn,
  buildReturnLines,
  calculateReturnTotal,
  settleExchange,
} from '@marchante/domain';

import { buildPayment, buildSalePayload } from '@dev/memory/payloads';

import { getOrOpenShiftId, submitSale } from '../phoneActions';

// A piece of any product costs 10.00. The creditor is the customer who has store credit.

const PIECE_CENTS = 1000;
const PAYOUT_CENTS = 700;
const MISTAKEN_CENTS = 90_000;

const pickLine = ({ random, products }, { workspace }, count) => ({
  product: workspace.documents.getDocument('products', random.pickValue(products).id),
  quantityMilli: 1000 * count,
});

/** One unit of the first line of a recent sale that matches. `sale` is undefined when there is none. */
function pickReturn({ random, saleIds }, { workspace }, isMatch = () => true) {
  const sales = saleIds
    .flatMap((saleId) => workspace.documents.getDocument('sales', saleId) ?? [])
    .filter((sale) => sale.status === 'completed' && isMatch(sale))
    .filter(({ lines: [line] }) => line.returnedMilli < line.quantityMilli);
  const sale = random.pickValue(sales.slice(-4));
  return { sale, lines: sale && buildReturnLines(sale, [1000]) };
}

/** The owner pays from any open shift that their phone has. */
async function pickPayingShiftId({ random }, phone) {
  const ownShiftId = await getOrOpenShiftId(phone);
  const { member, documents } = phone.workspace;
  if (member.role !== 'owner') return ownShiftId;
  const shifts = documents
    .getDocuments('shifts')
    .sort((first, second) => first.createdAtMs - second.createdAtMs);
  return random.pickValue(shifts).id;
}

async function spendStoreCredit(simulation, phone) {
  const sale = {
    lines: [pickLine(simulation, phone, 2)],
    customerId: simulation.creditorId,
    method: 'store_credit',
  };
  simulation.saleIds.push(await submitSale(phone, sale));
}

async function returnForStoreCredit(simulation, phone) {
  const { sale, lines } = pickReturn(simulation, phone, ({ customerId }) => !customerId);
  if (!sale) return;
  const choice = { method: 'store_credit', balanceCents: 0 };
  await phone.workspace.submit('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId: null,
    lines,
    refunds: allocateReturnRefund(sale, calculateReturnTotal(sale, lines), choice),
    customerId: simulation.creditorId,
  });
}

async function payOutStoreCredit(simulation, phone) {
  const shiftId = await pickPayingShiftId(simulation, phone);
  const payout = { shiftId, method: 'cash', amountCents: PAYOUT_CENTS };
  await phone.workspace.submit('storeCreditPayout.create', simulation.creditorId, payout);
  simulation.recordCash(shiftId, -PAYOUT_CENTS);
}

/** Takes a piece or a box back for two pieces, and settles the difference in cash. */
async function exchangeGoods(simulation, phone) {
  const { workspace } = phone;
  const shiftId = await getOrOpenShiftId(phone);
  const payingShiftId = await pickPayingShiftId(simulation, phone);
  const { sale, lines } = pickReturn(simulation, phone);
  if (!sale) return;

  const totalCents = 2 * PIECE_CENTS;
  const exchange = buildCartExchange(randomUUID(), sale, lines);
  const settlement = settleExchange(exchange, totalCents, workspace.documents);
  const refunds = allocateExchangeRefund(sale, settlement, 'cash');
  const dueCents = Math.max(totalCents - exchange.totalCents, 0);
  const payments = [
    buildPayment('exchange', settlement.exchangedCents),
    buildPayment('credit', settlement.carriedDebtCents),
    buildPayment('cash', dueCents),
  ].filter(({ amountCents }) => amountCents > 0);
  const { customerId } = sale;
  await workspace.submit('exchange.create', randomUUID(), {
    ...buildSalePayload({
      shiftId,
      customerId,
      payments,
      receiptNumber: workspace.getNextReceiptNumber(),
      lines: [pickLine(simulation, phone, 2)],
    }),
    saleReturn: buildExchangeReturn(exchange, settlement, {
      refunds,
      shiftId: payingShiftId,
      customerId,
    }),
  });
  simulation.recordCash(shiftId, dueCents);
  simulation.recordCash(payingShiftId, -(refunds.cash ?? 0));
}

/** The cash out counts until its void is saved. */
async function voidMistakenCashOut(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  const movement = { shiftId, direction: 'out', amountCents: MISTAKEN_CENTS, reason: 'Gas' };
  const { entityId } = await phone.workspace.submit('cashMovement.create', randomUUID(), movement);
  simulation.recordCash(shiftId, -MISTAKEN_CENTS);
  await phone.workspace.submit('cashMovementVoid.create', entityId, {});
  simulation.recordCash(shiftId, MISTAKEN_CENTS);
}

export const PAYMENT_ACTIONS = [
  spendStoreCredit,
  returnForStoreCredit,
  payOutStoreCredit,
  exchangeGoods,
  exchangeGoods,
  voidMistakenCashOut,
];
