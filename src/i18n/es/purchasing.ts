export const purchasing = {
  errors: {
    order_already_received:
      'Este pedido ya se recibió en otro teléfono. Las existencias solo subieron una vez.',
    paid_order_already_received:
      'Este pedido ya se recibió en otro teléfono. Si sacaste efectivo, anótalo como salida de caja.',
    order_not_editable: 'Este pedido ya se recibió y no se puede cambiar.',
    order_line_too_large: 'Un renglón no puede pasar de 999,999 piezas o kilos.',
    order_link_failed: 'No hay una app que abra el pedido. Usa «Compartir».',
  },
  itemTypes: {
    'supplier.create': 'Proveedor nuevo',
    'supplier.update': 'Cambio de proveedor',
    'purchaseOrder.create': 'Pedido nuevo',
    'purchaseOrder.update': 'Cambio de pedido',
    'purchaseOrder.delete': 'Pedido eliminado',
    'orderDispatch.create': 'Pedido enviado',
    'goodsReceipt.create': 'Mercancía recibida',
  },
};
