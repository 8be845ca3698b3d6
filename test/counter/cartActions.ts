import { randomUUID } from 'node:crypto';

import {
  allocateExchangeRefund,
  buildCartExchange,
  buildCashPayment,
  buildExactPayment,
  buildProductLine,
  calculateCashDue,
  createEmptyCart,
  getCashToGive,
  getExchangeError,
  getHeldMoney,
  getPresentations,
  getSurplusMethods,
  getUnusedCredit,
  removeCartEntry,
  removeCartPayment,
} from '@marchante/domain';

import { readCartProgress, takeCartPayment } from '@/store/checkout/cartPayment';

import { pickReturn } from './drawerActions';
import { getOrOpenShiftId } from '../phoneActions';

const MAX_HELD_CART_COUNT = 5;
const MAX_SPLIT_COUNT = 6;

function addLine(simulation) {
  const product = simulation.random.pickValue(simulation.products);
  const line = buildProductLine(randomUUID(), product, getPresentations(product)[0]);
  simulation.getCartState().saveLine(line);
}

function removeLine(simulation) {
  const { cart, updateCart } = simulation.getCartState();
  const line = simulation.random.pickValue(cart.lines);
  if (line) updateCart((current) => removeCartEntry(current, line.id));
}

function chooseCustomer(simulation) {
  simulation.getCartState().setCustomer(simulation.random.pickValue(simulation.customerIds));
}

function startExchange(simulation) {
  const { sale, lines } = pickReturn(simulation);
  if (!sale) return;
  const exchange = buildCartExchange(randomUUID(), sale, lines);
  simulation
    .getCartState()
    .resumeCart({ ...createEmptyCart(randomUUID()), customerId: sale.customerId, exchange });
  addLine(simulation);
}

/** All that remains or a part of it, by any method that the cart can use. */
function pickPayment(simulation, remainingCents) {
  const { random, workspace } = simulation;
  const { customerId, payments } = simulation.getCartState().cart;
  const isSplit = payments.length < MAX_SPLIT_COUNT && random.getInteger(3) === 0;
  const dueCents = isSplit ? 1 + random.getInteger(remainingCents) : remainingCents;
  const credit = customerId && getUnusedCredit(customerId, payments, workspace.documents);
  const method = random.pickValue([
    ...['cash', 'cash', 'cash', 'card', 'voucher'],
    ...(credit?.availableCents >= dueCents ? ['credit'] : []),
    ...(credit?.storeCreditCents >= dueCents ? ['store_credit', 'store_credit'] : []),
  ]);
  if (method !== 'cash') return buildExactPayment(method, dueCents);

  const rounding = dueCents === remainingCents ? workspace.getProfile().cashRounding : undefined;
  const cashCents = rounding ? calculateCashDue(dueCents, rounding) : dueCents;
  return buildCashPayment(dueCents, cashCents + random.pickValue([0, 50, 3000]), rounding);
}

function pickExchangeRefund(simulation, settlement, shiftId) {
  const { exchange, customerId } = simulation.getCartState().cart;
  const sale = simulation.workspace.documents.getDocument('sales', exchange.saleId);
  const method = simulation.random.pickValue(getSurplusMethods(sale));
  const refunds = allocateExchangeRefund(sale, settlement, method);
  // Payment asks for a customer before it gives store credit.
  if (refunds.store_credit && !customerId) return undefined;
  return { refunds, shiftId };
}

/** Takes one payment as Payment does, and then hands over the cash that the screen names. */
async function payCart(simulation) {
  const { workspace } = simulation;
  const { cart, commitSale } = simulation.getCartState();
  const { remainingCents, settlement } = readCartProgress(workspace);
  const isBlocked = cart.exchange && getExchangeError(cart.exchange, workspace.documents);
  if (cart.lines.length === 0 || remainingCents < 0 || isBlocked) return;

  const shiftId = await getOrOpenShiftId(simulation.phone);
  const refund = settlement && pickExchangeRefund(simulation, settlement, shiftId);
  if (settlement && !refund) return;
  const payment = remainingCents > 0 ? pickPayment(simulation, remainingCents) : undefined;
  await simulation.runWithCrash(async () => {
    const progress = takeCartPayment(workspace, payment);
    if (progress.remainingCents === 0)
      await commitSale(shiftId, progress.payments, refund).catch(ignoreAccountRefusal);
  });

  const { documents } = simulation.workspace;
  const sale = documents.getDocument('sales', cart.saleId);
  const savedPayment = simulation.getCartState().cart.payments[cart.payments.length];
  // After a crash that lost the payment, the cart asks for it again and the customer keeps their money.
  if (payment?.method === 'cash' && (sale || savedPayment))
    simulation.recordCash('tender', payment.tenderedCents);
  if (sale)
    simulation.recordCash(
      refund?.refunds.cash ? 'exchangeRefund' : 'change',
      -getCashToGive(sale, documents),
    );
  else if (savedPayment?.isChangeGiven)
    simulation.recordCash('splitChange', payment.amountCents - payment.tenderedCents);

  sale?.payments.forEach(({ method, roundingCents }) =>
    simulation.eventNames.add(roundingCents ? 'rounding' : method),
  );
}

/** Another cart can have used the customer's credit since this one's payment. The cart then stays. */
export function ignoreAccountRefusal(error) {
  if (!['credit_limit_exceeded', 'store_credit_exceeded'].includes(error.code)) throw error;
}

function removePayment(simulation) {
  const { cart, updateCart } = simulation.getCartState();
  const payment = simulation.random.pickValue(cart.payments);
  if (!payment) return;
  updateCart((current) => removeCartPayment(current, payment));
  simulation.recordCash('removedPayment', -(getHeldMoney([payment]).cash ?? 0));
}

function clearCart(simulation) {
  const { cart, clearCart: startNewSale } = simulation.getCartState();
  startNewSale();
  simulation.recordCash('clearedCart', -(getHeldMoney(cart.payments).cash ?? 0));
}

function holdCart(simulation) {
  const { heldCarts, holdCart: putOnHold } = simulation.getCartState();
  if (heldCarts.length < MAX_HELD_CART_COUNT) putOnHold();
}

function resumeCart(simulation) {
  const { heldCarts, resumeCart: makeCurrent } = simulation.getCartState();
  const held = simulation.random.pickValue(heldCarts);
  if (held) makeCurrent(held.cart);
}

/** Clears every cart, handing back what each holds. */
export function clearAllCarts(simulation) {
  clearCart(simulation);
  while (simulation.getCartState().heldCarts.length > 0) {
    resumeCart(simulation);
    clearCart(simulation);
  }
}

export const CART_ACTIONS = [
  ...Array(7).fill(addLine),
  ...Array(10).fill(payCart),
  ...Array(2).fill(startExchange),
  ...Array(2).fill(chooseCustomer),
  removeLine,
  removePayment,
  clearCart,
  holdCart,
  resumeCart,
];
