import { PLANS, planSchema, type Plan } from '../access/plans';
import { DAY_MS } from '../core/time';
import type { PaidPlan, PlanPrices, Subscription } from '../shapes/billing';

/** Mercado Pago retries a rejected renewal for 10 days. */
export const RENEWAL_GRACE_MS = 10 * DAY_MS;

export interface SubscriptionPayment {
  status: 'approved' | 'rejected' | 'pending';
  amountCents: number;
  dueAtMs: number;
}

/** The provider's record of a subscription. */
export interface SubscriptionReceipt {
  status: Subscription['providerStatus'];
  renewalAmountCents: number;
  payments: SubscriptionPayment[];
}

export type SubscriptionStatus =
  'checkoutOpen' | 'paymentPending' | 'refused' | 'active' | 'renewalFailed' | 'ending' | 'ended';

export const comparePlans = (first: Plan, second: Plan) =>
  planSchema.options.indexOf(first) - planSchema.options.indexOf(second);

export function getHighestPlan(plans: readonly Plan[]): Plan {
  return plans.reduce(
    (highest, plan) => (comparePlans(plan, highest) > 0 ? plan : highest),
    'free',
  );
}

/** Returns the cheapest plan whose member limit exceeds that of `plan`. */
export function getPlanWithMoreMembers(plan: Plan): PaidPlan {
  return (PLANS[plan].memberLimit ?? Infinity) < (PLANS.basic.memberLimit ?? Infinity)
    ? 'basic'
    : 'pro';
}

function findPlanByPrice(prices: PlanPrices, amountCents: number): PaidPlan | undefined {
  return (['basic', 'pro'] as const).find((plan) => prices[plan] === amountCents);
}

/** A day that the next month lacks overflows into the month after, in the payer's favour. */
function addMonth(timestampMs: number): number {
  const date = new Date(timestampMs);
  return date.setUTCMonth(date.getUTCMonth() + 1);
}

type SubscriptionTerms = Pick<Subscription, 'prices' | 'renewalPlan' | 'startsAtMs'>;

/** The plan that is paid for, and until when. Only an approved payment of a plan's price counts. */
function getPaidPeriod(
  { prices, renewalPlan, startsAtMs }: SubscriptionTerms,
  status: SubscriptionReceipt['status'],
  lastPaid: SubscriptionPayment | undefined,
): { plan: PaidPlan; untilMs: number } | undefined {
  if (lastPaid) {
    const plan = findPlanByPrice(prices, lastPaid.amountCents);
    return plan && { plan, untilMs: addMonth(lastPaid.dueAtMs) };
  }
  // An earlier subscription paid for these days, so the first payment is handled as a renewal.
  return startsAtMs && status === 'authorized'
    ? { plan: renewalPlan, untilMs: startsAtMs }
    : undefined;
}

/** Decides what `receipt` gives the store at `nowMs`. */
export function evaluateReceipt(
  terms: SubscriptionTerms,
  receipt: SubscriptionReceipt,
  nowMs: number,
): Subscription {
  const { prices, renewalPlan, startsAtMs } = terms;
  const newestFirst = [...receipt.payments].sort((first, second) => second.dueAtMs - first.dueAtMs);
  const lastPaid = newestFirst.find((payment) => payment.status === 'approved');
  const paidPeriod = getPaidPeriod(terms, receipt.status, lastPaid);
  const paidUntilMs = paidPeriod?.untilMs ?? null;

  const graceMs = receipt.status === 'authorized' ? RENEWAL_GRACE_MS : 0;
  const isGranted = paidUntilMs !== null && nowMs < paidUntilMs + graceMs;
  const isOver = receipt.status === 'cancelled' && !isGranted;
  const lastDecided = newestFirst.find((payment) => payment.status !== 'pending');
  return {
    prices,
    renewalPlan: findPlanByPrice(prices, receipt.renewalAmountCents) ?? renewalPlan,
    grantedPlan: paidPeriod && isGranted ? paidPeriod.plan : 'free',
    providerStatus: receipt.status,
    startsAtMs,
    paidUntilMs,
    isLastPaymentRejected: lastDecided?.status === 'rejected',
    checkedAtMs: nowMs,
    nextCheckAtMs: isOver
      ? null
      : paidUntilMs !== null && paidUntilMs > nowMs
        ? paidUntilMs
        : nowMs + DAY_MS,
  };
}

export function getSubscriptionStatus(subscription: Subscription): SubscriptionStatus {
  const { providerStatus, grantedPlan, paidUntilMs, isLastPaymentRejected } = subscription;
  if (paidUntilMs === null) {
    if (isLastPaymentRejected) return 'refused';
    if (providerStatus === 'pending') return 'checkoutOpen';
    return providerStatus === 'authorized' ? 'paymentPending' : 'ended';
  }
  if (providerStatus !== 'authorized') return grantedPlan === 'free' ? 'ended' : 'ending';
  return isLastPaymentRejected || grantedPlan === 'free' ? 'renewalFailed' : 'active';
}

/** Whether `subscription` can move to `plan` by changing its next payment, without a checkout. */
export function canRenewAs(subscription: Subscription, plan: PaidPlan): boolean {
  return (
    getSubscriptionStatus(subscription) === 'active' &&
    comparePlans(plan, subscription.grantedPlan) <= 0
  );
}

/** When a new subscription to `plan` starts: after the paid days of one that covers it, or at once for null. */
export function getPurchaseStartMs(
  subscriptions: readonly Subscription[],
  plan: PaidPlan,
  nowMs: number,
): number | null {
  const endTimesMs = subscriptions
    .filter((subscription) => getSubscriptionStatus(subscription) === 'ending')
    .filter(({ grantedPlan }) => comparePlans(plan, grantedPlan) <= 0)
    .map(({ paidUntilMs }) => paidUntilMs ?? 0);
  const startMs = Math.max(0, ...endTimesMs);
  return startMs > nowMs ? startMs : null;
}

/** Whether a check has found a refusal that came after the checkout, when no screen waits for it. */
export function isNewLateRefusal(previous: Subscription, next: Subscription): boolean {
  return (
    next.isLastPaymentRejected &&
    !previous.isLastPaymentRejected &&
    getSubscriptionStatus(previous) !== 'checkoutOpen'
  );
}
