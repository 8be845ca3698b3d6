export const purchasing = {
  "supplier": "Proveedor",
  "noSupplier": "Sin proveedor",
  "statuses": {
    "draft": "Borrador",
    "sent": "Enviado",
    "received": "Recibido"
  },
  "list": {
    "filters": {
      "draft": "Borradores",
      "sent": "Por recibir",
      "received": "Recibidos"
    },
    "newOrder": "Pedido",
    "receiveWithoutOrder": "Recibir sin pedido",
    "receiveHint": "Cuando llega el repartidor",
    "suggestHint": "Con lo que se acaba y lo que más vendes",
    "emptyTitle": "Aún no hay pedidos",
    "emptyMessage": "Arma uno y mándalo por WhatsApp o correo.",
    "noneInFilter": "No hay pedidos aquí"
  },
  "editor": {
    "newTitle": "Nuevo pedido",
    "editTitle": "Editar pedido",
    "note": "Nota para el proveedor (opcional)",
    "save": "Guardar pedido",
    "suggest": "Sugerir pedido",
    "suggestShort": "Sugerir",
    "suggested_one": "Se agregó {{count}} producto",
    "suggested_other": "Se agregaron {{count}} productos",
    "nothingToSuggest": "Nada más está por acabarse."
  },
  "lines": {
    "add": "Agregar producto",
    "emptyTitle": "Aún no hay productos",
    "emptyMessage": "Búscalos por nombre o escanéalos.",
    "limit": "El máximo es de {{limit}} productos. Guarda y sigue en otro pedido.",
    "removed": "Se quitó {{name}}",
    "edit": "Editar {{name}}",
    "presentation": "Presentación",
    "unitCost": "Costo por {{label}}",
    "noCost": "Sin costo",
    "ordered": "Se pidió: {{quantity}}"
  },
  "order": {
    "title": "Pedido",
    "ticketTitle": "Pedido de {{storeName}}",
    "receiptTitle": "Mercancía recibida",
    "notDelivered": "No llegó",
    "paidFromDrawer": "Pagado de la caja",
    "missingCosts": "El total no incluye los productos sin costo.",
    "draftNotice": "Aún no se envía al proveedor.",
    "sentNotice": "{{time}}. Recíbelo cuando llegue.",
    "receivedNotice": "{{time}}. Ya está en las existencias.",
    "send": "Enviar pedido",
    "resend": "Enviar de nuevo",
    "receive": "Recibir mercancía",
    "whatsApp": "WhatsApp",
    "email": "Correo",
    "chooseContact": "Elige el contacto en WhatsApp",
    "chooseAddress": "Escribe la dirección en tu app de correo",
    "shareHint": "Con cualquier otra app",
    "delete": "Eliminar pedido",
    "deleteTitle": "¿Eliminar este pedido?",
    "deleteMessage": "Si ya lo enviaste, avísale al proveedor."
  },
  "receipt": {
    "hint": "Corrige cantidades y costos para que queden como llegaron.",
    "payFromDrawer": "Pagar de la caja",
    "payHint": "Se anota como salida de efectivo.",
    "noShift": "Abre tu caja para pagar con su efectivo.",
    "paymentReason": "Pago a proveedor",
    "confirm": "Recibir",
    "saved": "Mercancía recibida"
  },
  "suppliers": {
    "newTitle": "Nuevo proveedor",
    "editTitle": "Editar proveedor",
    "search": "Buscar proveedor",
    "active": "Activos",
    "archived": "Archivados",
    "noContact": "Sin teléfono ni correo",
    "emptyTitle": "Aún no hay proveedores",
    "emptyMessage": "Guarda su WhatsApp o su correo para mandarles pedidos.",
    "name": "Nombre",
    "phoneNumber": "WhatsApp (opcional)",
    "email": "Correo (opcional)",
    "noteExample": "Pasa los martes",
    "archive": "Archivar proveedor",
    "restore": "Volver a activar",
    "archivedToast": "Se archivó {{name}}"
  },
  "errors": {
    "order_already_received": "Este pedido ya se recibió en otro teléfono. Las existencias solo subieron una vez.",
    "paid_order_already_received": "Este pedido ya se recibió en otro teléfono. Si sacaste efectivo, anótalo como salida de caja.",
    "order_not_editable": "Este pedido ya se recibió y no se puede cambiar.",
    "order_line_too_large": "Un renglón no puede pasar de 999,999 piezas o kilos.",
    "order_link_failed": "No hay una app que abra el pedido. Usa «Compartir»."
  },
  "itemTypes": {
    "supplier.create": "Proveedor nuevo",
    "supplier.update": "Cambio de proveedor",
    "purchaseOrder.create": "Pedido nuevo",
    "purchaseOrder.update": "Cambio de pedido",
    "purchaseOrder.delete": "Pedido eliminado",
    "orderDispatch.create": "Pedido enviado",
    "goodsReceipt.create": "Mercancía recibida"
  }
};
