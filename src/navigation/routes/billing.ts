import type { Feature } from '@marchante/domain';

import { PlanScreen } from '@/screens/billing/PlanScreen';

import type { RouteTable } from '../routeTable';

export interface BillingParams {
  /** `feature` or `needsMoreMembers` says which gated action led here. */
  Plan: { feature?: Feature; needsMoreMembers?: boolean } | undefined;
}

export const billingRoutes: RouteTable<BillingParams> = { Plan: { component: PlanScreen } };
