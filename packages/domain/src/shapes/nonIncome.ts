import type { Cents } from '../core/units';

/**
 * The money of sales that is not income: container deposits, the principal of top-ups and bill payments, and cash
 * rounding, which is negative when the customer paid less. An absent part is 0.
 */
export type NonIncome = Partial<Record<'deposit' | 'principal' | 'rounding', Cents>>;
