export const sales = {
  errors: {
    discount_over_total: 'El descuento es mayor que el importe.',
    payments_mismatch: 'Los pagos no suman el total de la venta.',
    customer_required: 'Elige un cliente para fiar.',
  },
  itemTypes: {
    'sale.create': 'Venta',
  },
};
