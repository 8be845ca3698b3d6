export const notifications = {
  errors: {},
  itemTypes: {},
  channel: 'Avisos de la tienda',
  blocked: 'El teléfono tiene bloqueadas las notificaciones de Marchante.',
  allow: 'Permitir',
  lowStock: {
    title: 'Por agotarse: {{name}}',
    remaining: 'Existencias: {{stock}}.',
    soldOut: 'Ya no quedan existencias.',
  },
  itemRejected: 'No se pudo subir: {{item}}',
  memberItemRejected: {
    title: 'Un cambio de {{name}} no se aplicó',
    body: '{{item}}. Toca para decidir qué hacer.',
  },
  orderReceived: {
    title: 'Pedido recibido',
    fromSupplier: 'La mercancía de {{name}} ya está en tus existencias.',
    withoutSupplier: 'La mercancía ya está en tus existencias.',
  },
  planPaymentRefused: {
    title: 'No se pudo cobrar el plan {{plan}}',
    body: 'Mercado Pago rechazó el pago. Toca para revisarlo.',
  },
  summaries: {
    planPaymentRefused: '{{total}} pagos de tu plan fueron rechazados',
    lowStock: '{{total}} productos por agotarse',
    itemRejected: '{{total}} cambios no se pudieron subir',
    memberItemRejected: '{{total}} cambios de tu equipo no se aplicaron',
    orderReceived: '{{total}} pedidos recibidos',
    body: 'Toca para verlos.',
  },
};
