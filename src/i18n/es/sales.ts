export const sales = {
  errors: {
    discount_over_total: 'El descuento es mayor que el importe.',
    payments_mismatch: 'Los pagos no suman el total de la venta.',
    customer_required: 'Elige un cliente para fiar.',
    sale_already_voided: 'Esa venta ya está cancelada.',
    return_over_quantity: 'No se puede devolver más de lo que se vendió.',
    refund_mismatch: 'El reembolso no coincide con lo que se pagó.',
    shift_required: 'Abre tu caja para devolver efectivo.',
  },
  itemTypes: {
    'sale.create': 'Venta',
    'saleVoid.create': 'Cancelación de venta',
    'saleReturn.create': 'Devolución',
  },
};
