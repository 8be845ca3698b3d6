import { layawayCancellationCreate } from './layawayCancellation';
import { layawayCreate, layawayUpdate } from './layawayCreate';
import { layawayDeliveryCreate } from './layawayDelivery';
import { layawayPaymentCreate } from './layawayPayment';

export * from './layawayBalance';
export * from './layawayCancellation';
export * from './layawayCreate';
export * from './layawayLists';

export const layawayItemTypes = {
  'layaway.create': layawayCreate,
  'layaway.update': layawayUpdate,
  'layawayPayment.create': layawayPaymentCreate,
  'layawayDelivery.create': layawayDeliveryCreate,
  'layawayCancellation.create': layawayCancellationCreate,
};
