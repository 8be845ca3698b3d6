import type { layaways as spanish } from '../es/layaways';

export const layaways: typeof spanish = {
  errors: {
    layaway_already_delivered: 'That layaway has already been delivered.',
    layaway_already_cancelled: 'That layaway is already cancelled.',
    layaway_unpaid: 'A layaway must be paid off before it is delivered.',
  },
  itemTypes: {
    'layaway.create': 'Layaway',
    'layaway.update': 'Layaway due date',
    'layawayPayment.create': 'Layaway instalment',
    'layawayDelivery.create': 'Layaway delivery',
    'layawayCancellation.create': 'Layaway cancellation',
  },
};
