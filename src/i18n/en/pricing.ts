import type { pricing as spanish } from '../es/pricing';

export const pricing: typeof spanish = {
  labels: {
    bundle: '{{quantity}} for {{offer}}',
    tier: '{{offer}} from {{quantity}}',
    multiBuy: '{{quantity}} for {{offer}}',
    percentage: '{{offer}} off',
  },
  nonIncome: {
    title: 'Not counted as sales',
    deposit: 'Container deposits',
    principal: 'Top-ups and bills',
    rounding: 'Cash rounding',
    debtRounding: 'Rounding of debt payments',
  },
  rounding: { settlesDebt: 'With rounding, it settles the {{balance}} owed' },
  itemTypes: { 'promotionBatch.create': 'Promotion change' },
};
