import type { Plan } from '../access/plans';

export interface Subscription {
  plan: Plan;
}

export interface BillingDocuments {
  subscriptions: Subscription;
}
