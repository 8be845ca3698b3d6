import type { PaidPlan, Plan, PlanPrices } from '@marchante/domain';

import type { Backend } from '../backend/types';

/**
 * `purchase`, `restore` and `cancel` resolve with the store's active plan. They reject with an AppError,
 * and then the plan is unchanged. Only the server writes the plan.
 */
export interface BillingService {
  getPlans(): Promise<PlanPrices>;
  purchase(planId: PaidPlan, payerEmail: string): Promise<Plan>;
  restore(): Promise<Plan>;
  /** Stops the renewals. The plan lasts until the end of the paid month. */
  cancel(): Promise<Plan>;
}

/** Calls functions as the active member. */
export type BillingBackend = Pick<Backend, 'callFunction'>;

export type BillingFactory = (backend: BillingBackend) => BillingService;
