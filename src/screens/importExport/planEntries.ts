import {
  formatCount,
  groupBy,
  isCustomerChanged,
  isProductChanged,
  type PlannedCustomer,
  type PlannedProduct,
  type SkippedRow,
} from '@marchante/domain';

import type { ImportPlan } from '@/hooks/importExport/useImport';

export const OUTCOMES = ['create', 'update', 'keep', 'skip'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type PlanEntry = PlannedProduct | PlannedCustomer | SkippedRow;

function getOutcome(entry: PlanEntry): Outcome {
  if ('reason' in entry) return 'skip';
  const isCustomer = 'customerId' in entry;
  if (!(isCustomer ? entry.before : entry.current)) return 'create';
  return (isCustomer ? isCustomerChanged(entry) : isProductChanged(entry)) ? 'update' : 'keep';
}

export function groupByOutcome(plan: ImportPlan): Record<Outcome, PlanEntry[]> {
  const records = 'customers' in plan ? plan.customers : plan.products;
  const groups = groupBy<PlanEntry, Outcome>([...records, ...plan.skippedRows], getOutcome);
  return { create: [], update: [], keep: [], skip: [], ...Object.fromEntries(groups) };
}

/** `count` selects a text's plural form, and `total` is how the text shows it. */
export const getCountParameters = (count: number) => ({ count, total: formatCount(count) });
