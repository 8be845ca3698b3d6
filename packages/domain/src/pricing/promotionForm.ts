import { z } from 'zod';

import { moneyTextSchema, quantityTextSchema } from '../core/fieldSchemas';
import { formatMoneyInput, formatQuantityInput } from '../core/numberText';
import { ONE_UNIT } from '../core/units';
import { percentageTextSchema } from '../customers/listPricing';
import { isMeasuredKind } from '../shapes/measuredUnits';
import {
  MAX_MULTI_BUY_COUNT,
  type PromotionRule,
  type PromotionTarget,
  type PromotionTerms,
  type PromotionUnit,
} from '../shapes/promotion';

/** The texts of every type are kept, so that switching the type loses nothing. */
interface RuleFormValues {
  type: PromotionRule['type'];
  quantity: string;
  bundlePrice: string;
  tierPrice: string;
  takeCount: string;
  payCount: string;
  percentage: string;
}

export interface PromotionFormValues extends Pick<
  PromotionTerms,
  'unit' | 'startDate' | 'endDate'
> {
  target: PromotionTarget | null;
  rule: RuleFormValues;
  /** Empty is every day. */
  weekdays: number[];
}

const WEEK_DAY_COUNT = 7;

const quantitySchema = quantityTextSchema.refine((milli) => milli > 0, 'promotion_value_zero');
const priceSchema = moneyTextSchema.refine((cents) => cents > 0, 'promotion_value_zero');
const countSchema = quantitySchema
  .transform((milli) => milli / ONE_UNIT)
  .refine((count) => Number.isInteger(count) && count <= MAX_MULTI_BUY_COUNT, 'invalid_multi_buy');

export const promotionRuleFormSchema: z.ZodType<PromotionRule, unknown> = z.discriminatedUnion(
  'type',
  [
    z
      .object({ type: z.literal('bundle'), quantity: quantitySchema, bundlePrice: priceSchema })
      .transform(({ type, quantity, bundlePrice }) => ({
        type,
        quantityMilli: quantity,
        priceCents: bundlePrice,
      })),
    z
      .object({ type: z.literal('tier'), quantity: quantitySchema, tierPrice: priceSchema })
      .transform(({ type, quantity, tierPrice }) => ({
        type,
        minQuantityMilli: quantity,
        unitPriceCents: tierPrice,
      })),
    z
      .object({ type: z.literal('multiBuy'), takeCount: countSchema, payCount: countSchema })
      .refine(({ takeCount, payCount }) => payCount < takeCount, {
        path: ['payCount'],
        error: 'pay_count_too_high',
      }),
    z
      .object({ type: z.literal('percentage'), percentage: percentageTextSchema })
      .transform(({ type, percentage }) => ({ type, basisPoints: percentage })),
  ],
);

function splitsCountedUnit(rule: PromotionRule, unit: PromotionUnit | null): boolean {
  if (!unit || isMeasuredKind(unit.kind)) return false;
  if (rule.type === 'bundle') return rule.quantityMilli % ONE_UNIT !== 0;
  return rule.type === 'tier' && rule.minQuantityMilli % ONE_UNIT !== 0;
}

export const promotionFormSchema = z
  .object({
    target: z.custom<PromotionTarget>(Boolean, 'promotion_target_required'),
    unit: z.custom<PromotionUnit | null>(),
    rule: promotionRuleFormSchema,
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    weekdays: z.array(z.int()),
  })
  .refine(({ rule, unit }) => unit !== null || rule.type === 'percentage', {
    path: ['target'],
    error: 'promotion_target_empty',
  })
  .refine(({ rule, unit }) => !splitsCountedUnit(rule, unit), {
    path: ['rule', 'quantity'],
    error: 'promotion_quantity_fractional',
    when: ({ issues }) => issues.length === 0,
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: 'promotion_ends_before_start',
  })
  .transform(({ unit, weekdays, ...terms }): PromotionTerms => ({
    ...terms,
    unit: terms.rule.type === 'percentage' ? null : unit,
    weekdays: [0, WEEK_DAY_COUNT].includes(weekdays.length) ? null : [...weekdays].sort(),
  })) as z.ZodType<PromotionTerms, PromotionFormValues>;

function formatRuleTexts(rule: PromotionRule): Partial<RuleFormValues> {
  switch (rule.type) {
    case 'bundle':
      return {
        quantity: formatQuantityInput(rule.quantityMilli),
        bundlePrice: formatMoneyInput(rule.priceCents),
      };
    case 'tier':
      return {
        quantity: formatQuantityInput(rule.minQuantityMilli),
        tierPrice: formatMoneyInput(rule.unitPriceCents),
      };
    case 'multiBuy':
      return { takeCount: String(rule.takeCount), payCount: String(rule.payCount) };
    case 'percentage':
      return { percentage: String(rule.basisPoints / 100) };
  }
}

/** The form for a promotion, or for a new one with the given terms. */
export function getPromotionFormValues(terms: Partial<PromotionTerms>): PromotionFormValues {
  const { target = null, unit = null, rule, startDate = null, endDate = null, weekdays } = terms;
  return {
    target,
    unit,
    startDate,
    endDate,
    weekdays: weekdays ?? [],
    rule: {
      type: rule?.type ?? 'bundle',
      quantity: '',
      bundlePrice: '',
      tierPrice: '',
      takeCount: '2',
      payCount: '1',
      percentage: '',
      ...(rule && formatRuleTexts(rule)),
    },
  };
}
