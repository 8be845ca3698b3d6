export const pricing = {
  labels: {
    bundle: '{{quantity}} por {{offer}}',
    tier: '{{offer}} desde {{quantity}}',
    multiBuy: '{{quantity}}×{{offer}}',
    percentage: '{{offer}} menos',
  },
  itemTypes: { 'promotionBatch.create': 'Cambio de promociones' },
};
