import { z } from 'zod';

/** In ascending order of price. */
export const planSchema = z.enum(['free', 'basic', 'pro']);
export type Plan = z.infer<typeof planSchema>;

const BASIC_FEATURES = ['inventory', 'floorPlan', 'suppliers', 'labels', 'layaways'] as const;
const PRO_FEATURES = [...BASIC_FEATURES, 'priceLists', 'credit', 'invoicing'] as const;
export type Feature = (typeof PRO_FEATURES)[number];

/** `memberLimit` excludes the owner; null is unlimited. */
export const PLANS: Record<Plan, { features: readonly Feature[]; memberLimit: number | null }> = {
  free: { features: [], memberLimit: 1 },
  basic: { features: BASIC_FEATURES, memberLimit: 5 },
  pro: { features: PRO_FEATURES, memberLimit: null },
};

export function hasFeature(plan: Plan, feature: Feature): boolean {
  return PLANS[plan].features.includes(feature);
}

export function getCheapestPlan(feature: Feature): Plan {
  return hasFeature('basic', feature) ? 'basic' : 'pro';
}
