import { buildCharge } from '@dev/memory/charges';
import fc from 'fast-check';

import {
  abandonCharge,
  applyCashierReport,
  applyOrderResult,
  isChargeOverdue,
  linkOrder,
} from './chargeTransitions';

const OPEN = { outcome: 'open' };
const NEEDS_CHECK = { outcome: 'needsCheck' };
const PAID = { outcome: 'paid', refundedCents: 0 };
const CANCELLED = { outcome: 'failed', reason: 'cancelled' };

const receiveResult = (result) => (charge) => applyOrderResult(charge, result);
const timeOut = (charge) => abandonCharge(charge, 'timeout');
const reportResult = (isPaid) => (charge) => applyCashierReport(charge, isPaid);
const applySteps = (...steps) =>
  steps.reduce((charge, step) => ({ ...charge, ...step(charge) }), buildCharge());

test('a pending charge is overdue from its deadline', () => {
  const charge = buildCharge({ deadlineMs: 120_000 });

  expect([119_999, 120_000].map((nowMs) => isChargeOverdue(charge, nowMs))).toEqual([false, true]);
});

test('a timeout declines the charge and leaves its order open', () => {
  expect(applySteps(timeOut)).toMatchObject({ status: 'declined', orderState: 'open' });
});

test('the cancellation that follows a timeout keeps the timeout as the reason', () => {
  expect(applySteps(timeOut, receiveResult(CANCELLED))).toMatchObject({
    declineReason: 'timeout',
    orderState: 'closed',
  });
});

test('an approval after the timeout approves the charge', () => {
  expect(applySteps(timeOut, receiveResult(PAID))).toMatchObject({
    status: 'approved',
    declineReason: null,
  });
});

test('an unknown result after the timeout asks the cashier', () => {
  expect(applySteps(timeOut, receiveResult(NEEDS_CHECK))).toMatchObject({
    status: 'pending',
    orderState: 'needsCheck',
  });
});

test('a repeated unknown result does not undo the answer of the cashier', () => {
  const charge = applySteps(receiveResult(NEEDS_CHECK), reportResult(false));

  expect(applyOrderResult(charge, NEEDS_CHECK)).toBeUndefined();
});

test('the cashier cannot approve a charge that is waiting for the card', () => {
  expect(applyCashierReport(buildCharge(), true)).toBeUndefined();
});

test('an order that is found after its charge was closed opens it for cancellation', () => {
  const charge = buildCharge({ status: 'declined', orderState: 'closed', orderId: null });

  expect(linkOrder(charge, 'ORD1', OPEN)).toEqual({ orderId: 'ORD1', orderState: 'open' });
});

test('a paid and partly refunded charge ends the same under any order of results', () => {
  const refunded = receiveResult({ outcome: 'paid', refundedCents: 2500 });
  const steps = [OPEN, OPEN, PAID, PAID, CANCELLED].map(receiveResult).concat(timeOut, refunded);

  fc.assert(
    fc.property(fc.shuffledSubarray(steps, { minLength: steps.length }), (shuffledSteps) => {
      expect(applySteps(...shuffledSteps)).toMatchObject({
        status: 'approved',
        orderState: 'closed',
        refundedCents: 2500,
      });
    }),
    { seed: 1 },
  );
});
