export const layaways = {
  errors: {
    layaway_already_delivered: 'Ese apartado ya se entregó.',
    layaway_already_cancelled: 'Ese apartado ya está cancelado.',
    layaway_unpaid: 'Falta liquidar el apartado para entregarlo.',
  },
  itemTypes: {
    'layaway.create': 'Apartado',
    'layaway.update': 'Fecha límite de apartado',
    'layawayPayment.create': 'Abono a apartado',
    'layawayDelivery.create': 'Entrega de apartado',
    'layawayCancellation.create': 'Cancelación de apartado',
  },
};
