// Each action takes the week and a `shift`, which has its `phone`, `id` and `date`. Amounts use no domain code.
import { randomUUID } from 'node:crypto';

import { getPresentations, getVoidShiftId } from '@marchante/domain';

import { buildPayment, buildSalePayload } from '@dev/memory/payloads';

import { getCollectedCents, multiplyByMilli, sumBy } from './Ledger';

/** Cash is rounded down to 50 centavos. */
export function payCash(amountCents) {
  const payment = buildPayment('cash', amountCents, amountCents + 5000);
  return amountCents % 50 === 0 ? payment : { ...payment, roundingCents: -(amountCents % 50) };
}

export function buildLine(product, { quantityMilli = 1000, presentationIndex = 0 } = {}) {
  const { priceCents, factorMilli } = getPresentations(product)[presentationIndex];
  return {
    product,
    productId: product.id,
    costVersionId: product.costVersionId,
    presentationIndex,
    quantityMilli,
    baseMilli: multiplyByMilli(quantityMilli, factorMilli),
    totalCents: multiplyByMilli(priceCents, quantityMilli),
  };
}

export function pickLine(week, { phone }) {
  const { random, shop } = week;
  const product = week.readProduct(phone, random.pickValue(week.shelfIds));
  const presentationIndex = random.getInteger(5) === 0 ? getPresentations(product).length - 1 : 0;
  const isMeasured = product.baseUnit !== 'piece' && presentationIndex === 0;
  const quantityMilli = isMeasured
    ? 100 + random.getInteger(2000)
    : 1000 * (1 + random.getInteger(2));
  const line = buildLine(product, { quantityMilli, presentationIndex });
  const discountCents =
    random.getInteger(shop.discountOdds) === 0 ? Math.floor(line.totalCents / 7) : 0;
  return { ...line, discountCents, totalCents: line.totalCents - discountCents };
}

export const sumDue = (lines) =>
  sumBy(lines, (line) => line.totalCents + (line.depositCents ?? 0) + (line.principalCents ?? 0));

export const buildPayload = (shift, sale) =>
  buildSalePayload({
    ...sale,
    shiftId: shift.id,
    receiptNumber: shift.phone.workspace.getNextReceiptNumber(),
  });

/** What the Ledger notes of a sale beside its lines and payments. */
export const describeSale = ({ phone, date }, id) => ({
  id,
  date,
  memberId: phone.workspace.member.id,
});

async function sell(week, shift, sale) {
  const id = randomUUID();
  await week.submit(shift.phone, 'sale.create', id, buildPayload(shift, sale));
  week.saleCounts[shift.phone.isConnected ? 'online' : 'offline']++;
  return week.ledger.recordSale({ ...describeSale(shift, id), ...sale }, shift.id);
}

export function sellAtRandom(week, shift) {
  const { random } = week;
  const lines = Array.from({ length: 1 + random.getInteger(3) }, () => pickLine(week, shift));
  const dueCents = sumDue(lines);
  const partCents = Math.floor(dueCents / 3);
  const payments = random.pickValue([
    [payCash(dueCents)],
    [payCash(dueCents)],
    [buildPayment('card', dueCents)],
    [buildPayment('credit', dueCents)],
    [buildPayment('transfer', partCents), payCash(dueCents - partCents)],
    [buildPayment('voucher', partCents), payCash(dueCents - partCents)],
  ]);
  return sell(week, shift, { lines, payments, customerId: random.pickValue(week.debtorIds) });
}

/** The payload that returns all of the sale's first line by `payments`. */
const buildReturn = (sale, shift, { payments, isWaste }) => ({
  saleId: sale.id,
  shiftId: shift.id,
  lines: [
    {
      lineIndex: 0,
      quantityMilli: sale.lines[0].quantityMilli,
      refundCents: sale.lines[0].totalCents,
      ...(isWaste && { isWaste }),
    },
  ],
  refunds: Object.fromEntries(payments.map((each) => [each.method, getCollectedCents(each)])),
});

async function submitReturn(week, shift, sale, refund) {
  const payload = buildReturn(sale, shift, refund);
  await week.submit(shift.phone, 'saleReturn.create', randomUUID(), payload);
  week.ledger.recordReversal(sale, { ...refund, lines: [sale.lines[0]], shiftId: shift.id });
}

/** The return of a sale's only line also undoes its cash rounding. */
export async function returnFirstLine(week, shift, sale) {
  if (sale.payments.length > 1) return;
  const [{ method }] = sale.payments;
  const payments =
    sale.lines.length === 1 ? sale.payments : [{ method, amountCents: sale.lines[0].totalCents }];
  await submitReturn(week, shift, sale, { payments, isWaste: week.random.getInteger(3) === 0 });
}

export async function voidSale(week, shift, sale) {
  const { documents } = shift.phone.workspace;
  await week.submit(shift.phone, 'saleVoid.create', sale.id, {
    shiftId: getVoidShiftId(documents.getDocument('sales', sale.id), shift.id, documents),
  });
  const { lines, payments } = sale;
  week.ledger.recordReversal(sale, { lines, payments, shiftId: shift.id });
}

/** Pieces at 3 for 25.00 and otherwise 10.00, jugs of which some pay a deposit, and a top-up. */
export function sellWithPricing(week, shift) {
  const { random, specialIds } = week;
  const [promoted, returnable, topUp] = ['promoted', 'returnable', 'topUp'].map((name) =>
    week.readProduct(shift.phone, specialIds[name]),
  );
  const pieceCount = 2 + random.getInteger(6);
  const broughtCount = random.getInteger(3);
  const lines = [
    {
      ...buildLine(promoted, { quantityMilli: 1000 * pieceCount }),
      promotions: [week.promotion],
      totalCents: 2500 * Math.floor(pieceCount / 3) + 1000 * (pieceCount % 3),
    },
    {
      ...buildLine(returnable, { quantityMilli: 2000 }),
      broughtCount,
      depositCents: (2 - broughtCount) * returnable.depositCents,
    },
    { ...buildLine(topUp), principalCents: random.pickValue([5000, 10_000, 23_715]) },
  ];
  return sell(week, shift, { lines, payments: [payCash(sumDue(lines))] });
}

function sellOneLineByCard(week, shift, customerId = null) {
  const lines = [pickLine(week, shift)];
  return sell(week, shift, { lines, payments: [buildPayment('card', sumDue(lines))], customerId });
}

/** Pays `lines` with up to `availableCents` of `method`, and the rest in cash. */
function payFirstWith(method, availableCents, lines) {
  const dueCents = sumDue(lines);
  const payment = buildPayment(method, Math.min(availableCents, dueCents));
  return dueCents > availableCents ? [payment, payCash(dueCents - availableCents)] : [payment];
}

/** A customer returns a purchase for store credit, and spends some or all of it. */
export async function spendStoreCredit(week, shift) {
  const customerId = week.creditorId;
  const sale = await sellOneLineByCard(week, shift, customerId);
  const amountCents = sumDue(sale.lines);
  await submitReturn(week, shift, sale, { payments: [{ method: 'store_credit', amountCents }] });
  const lines = [pickLine(week, shift)];
  const payments = payFirstWith('store_credit', amountCents, lines);
  await sell(week, shift, { lines, payments, customerId });
}

/** The replacement can cost more, which is paid in cash, or less, which goes back to the card. */
export async function exchangeGoods(week, shift) {
  const sale = await sellOneLineByCard(week, shift);
  const valueCents = sumDue(sale.lines);
  const lines = [pickLine(week, shift)];
  const payments = payFirstWith('exchange', valueCents, lines);
  const refunds = [
    payments[0],
    { method: 'card', amountCents: valueCents - payments[0].amountCents },
  ].filter(({ amountCents }) => amountCents > 0);

  const id = randomUUID();
  await week.submit(shift.phone, 'exchange.create', id, {
    ...buildPayload(shift, { lines, payments }),
    saleReturn: { ...buildReturn(sale, shift, { payments: refunds }), id: randomUUID() },
  });
  week.ledger.recordReversal(sale, { lines: sale.lines, payments: refunds, shiftId: shift.id });
  week.ledger.recordSale({ ...describeSale(shift, id), lines, payments }, shift.id);
}
