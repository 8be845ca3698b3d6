export const prices = {
  belowCost: {
    loss: 'Pierdes {{amount}} en cada venta',
    count_one: '{{count}} producto queda por debajo de su costo.',
    count_other: '{{count}} productos quedan por debajo de su costo.',
  },
};
