export const pricing = {
  labels: {
    bundle: '{{quantity}} por {{offer}}',
    tier: '{{offer}} desde {{quantity}}',
    multiBuy: '{{quantity}}×{{offer}}',
    percentage: '{{offer}} menos',
  },
  nonIncome: {
    title: 'No cuenta como venta',
    deposit: 'Importe de envases',
    principal: 'Recargas y servicios',
    rounding: 'Redondeo del efectivo',
    debtRounding: 'Redondeo de abonos',
  },
  rounding: { settlesDebt: 'Con el redondeo liquida sus {{balance}}' },
  itemTypes: { 'promotionBatch.create': 'Cambio de promociones' },
};
