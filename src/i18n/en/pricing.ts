import type { pricing as spanish } from '../es/pricing';

export const pricing: typeof spanish = {
  labels: {
    bundle: '{{quantity}} for {{offer}}',
    tier: '{{offer}} from {{quantity}}',
    multiBuy: '{{quantity}} for {{offer}}',
    percentage: '{{offer}} off',
  },
  itemTypes: { 'promotionBatch.create': 'Promotion change' },
};
