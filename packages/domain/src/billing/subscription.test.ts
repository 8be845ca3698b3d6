import {
  canRenewAs,
  evaluateReceipt,
  getPurchaseStartMs,
  getSubscriptionStatus,
  isNewLateRefusal,
} from './subscription';

const TERMS = { prices: { basic: 9900, pro: 19_900 }, renewalPlan: 'pro', startsAtMs: null };

const buildPayment = (date, status = 'approved', amountCents = 19_900) => ({
  status,
  amountCents,
  dueAtMs: Date.parse(date),
});

function evaluateOn(date, receipt, terms = TERMS) {
  const defaults = { status: 'authorized', renewalAmountCents: 19_900, payments: [] };
  return evaluateReceipt(terms, { ...defaults, ...receipt }, Date.parse(date));
}

const JANUARY_PAYMENT = buildPayment('2027-01-10');
const REJECTED_RENEWAL = [JANUARY_PAYMENT, buildPayment('2027-02-10', 'rejected')];

test('an approved payment grants its plan for a month', () => {
  expect(evaluateOn('2027-01-11', { payments: [JANUARY_PAYMENT] })).toMatchObject({
    grantedPlan: 'pro',
    paidUntilMs: Date.parse('2027-02-10'),
    nextCheckAtMs: Date.parse('2027-02-10'),
  });
});

test.each([
  ['checkoutOpen', { status: 'pending' }],
  ['paymentPending', { payments: [buildPayment('2027-01-10', 'pending')] }],
  ['refused', { payments: [buildPayment('2027-01-10', 'rejected')] }],
  ['ended', { status: 'cancelled' }],
])('an unpaid subscription that is %s grants nothing', (expectedStatus, receipt) => {
  const subscription = evaluateOn('2027-01-11', receipt);

  expect(subscription.grantedPlan).toBe('free');
  expect(getSubscriptionStatus(subscription)).toBe(expectedStatus);
});

test("a payment that is no plan's price grants nothing", () => {
  const payments = [buildPayment('2027-01-10', 'approved', 1000)];

  expect(evaluateOn('2027-01-11', { payments }).grantedPlan).toBe('free');
});

test('the newest approved payment counts, in whatever order they are listed', () => {
  const payments = [buildPayment('2027-02-10'), JANUARY_PAYMENT];

  expect(evaluateOn('2027-02-11', { payments }).paidUntilMs).toBe(Date.parse('2027-03-10'));
});

test('a rejected renewal keeps the plan while the provider retries', () => {
  const subscription = evaluateOn('2027-02-19', { payments: REJECTED_RENEWAL });

  expect(subscription.grantedPlan).toBe('pro');
  expect(getSubscriptionStatus(subscription)).toBe('renewalFailed');
});

test('the plan lapses 10 days after a rejected renewal', () => {
  expect(evaluateOn('2027-02-20', { payments: REJECTED_RENEWAL }).grantedPlan).toBe('free');
});

test.each([
  ['2027-02-09', 'pro'],
  ['2027-02-10', 'free'],
])('on %s a cancelled subscription grants %s', (date, expectedPlan) => {
  const receipt = { status: 'cancelled', payments: [JANUARY_PAYMENT] };

  expect(evaluateOn(date, receipt).grantedPlan).toBe(expectedPlan);
});

test('an ended subscription is not checked again', () => {
  const receipt = { status: 'cancelled', payments: [JANUARY_PAYMENT] };

  expect(evaluateOn('2027-03-01', receipt).nextCheckAtMs).toBeNull();
});

test('a lower renewal amount leaves the paid month on its plan', () => {
  const receipt = { renewalAmountCents: 9900, payments: [JANUARY_PAYMENT] };

  expect(evaluateOn('2027-01-20', receipt)).toMatchObject({
    grantedPlan: 'pro',
    renewalPlan: 'basic',
  });
});

test('an upgrade needs a checkout', () => {
  const payments = [buildPayment('2027-01-10', 'approved', 9900)];

  expect(canRenewAs(evaluateOn('2027-01-20', { payments }), 'pro')).toBe(false);
});

describe('a purchase after a cancellation', () => {
  const END_MS = Date.parse('2027-02-10');

  const getStartMs = (date, cancelledCents, plan) => {
    const payments = [buildPayment('2027-01-10', 'approved', cancelledCents)];
    const cancelled = evaluateOn('2027-01-20', { status: 'cancelled', payments });
    return getPurchaseStartMs([cancelled], plan, Date.parse(date));
  };

  const evaluateBasicOn = (date, receipt = {}) =>
    evaluateOn(
      date,
      { renewalAmountCents: 9900, ...receipt },
      { ...TERMS, renewalPlan: 'basic', startsAtMs: END_MS },
    );

  test.each(['basic', 'pro'])('of Pro starts %s when the paid month ends', (plan) => {
    expect(getStartMs('2027-01-20', 19_900, plan)).toBe(END_MS);
  });

  test('of Basic starts Pro at once', () => {
    expect(getStartMs('2027-01-20', 9900, 'pro')).toBeNull();
  });

  test('starts at once when the paid month is over', () => {
    expect(getStartMs('2027-02-11', 19_900, 'basic')).toBeNull();
  });

  test.each(['pending', 'cancelled'])('grants nothing while it is %s', (status) => {
    expect(evaluateBasicOn('2027-01-21', { status }).grantedPlan).toBe('free');
  });

  test('leaves no gap between the end of the month and its first payment', () => {
    expect(evaluateBasicOn('2027-02-10T01:00Z').grantedPlan).toBe('basic');
  });

  test('lapses 10 days after a first payment that never comes', () => {
    expect(evaluateBasicOn('2027-02-20').grantedPlan).toBe('free');
  });

  test('counts its month from the first payment', () => {
    const payments = [buildPayment('2027-02-10', 'approved', 9900)];

    expect(evaluateBasicOn('2027-02-11', { payments }).paidUntilMs).toBe(Date.parse('2027-03-10'));
  });
});

test.each([
  [true, 'a pending payment', { payments: [buildPayment('2027-01-10', 'pending')] }],
  [true, 'an active subscription', { payments: [JANUARY_PAYMENT] }],
  [false, 'an open checkout', { status: 'pending' }],
  [false, 'a known refusal', { payments: REJECTED_RENEWAL }],
])('a refusal is new and late (%s) after %s', (isExpected, _name, previousReceipt) => {
  const refused = evaluateOn('2027-02-11', { payments: [buildPayment('2027-02-10', 'rejected')] });

  expect(isNewLateRefusal(evaluateOn('2027-01-11', previousReceipt), refused)).toBe(isExpected);
});
