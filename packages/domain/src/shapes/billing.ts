import type { Plan } from '../access/plans';
import type { Cents } from '../core/units';

export type PaidPlan = Exclude<Plan, 'free'>;

/** Monthly prices. */
export type PlanPrices = Record<PaidPlan, Cents>;

/** Keyed by the provider's subscription id. */
export interface Subscription {
  /** The prices when it was created. The amount of each payment says which plan it bought. */
  prices: PlanPrices;
  /** The plan that the next payment buys. */
  renewalPlan: PaidPlan;
  /** The plan that it gives the store at `checkedAtMs`. */
  grantedPlan: Plan;
  providerStatus: 'pending' | 'authorized' | 'paused' | 'cancelled';
  /** Set when the first payment waits for the end of a month that an earlier subscription has paid. */
  startsAtMs: number | null;
  /** The end of the last paid month. Before the first approved payment, `startsAtMs` once authorized, or null. */
  paidUntilMs: number | null;
  isLastPaymentRejected: boolean;
  /** When the provider was last read. */
  checkedAtMs: number;
  /** Null once it can neither charge nor grant a plan. */
  nextCheckAtMs: number | null;
}

export interface BillingDocuments {
  subscriptions: Subscription;
}
