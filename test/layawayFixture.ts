import { getBalance } from '@marchante/domain';

import { addLayaway, buildCancellationPayload } from '@dev/memory/layaways';
import { buildPayment } from '@dev/memory/payloads';

import { product, setUpStore, shiftId, store } from './reversalFixture';

// `setUpLayaway` replaces these two for every importer.
export let customerId;
export let layawayId;

/** Lays away one of 10 pairs that cost the shop 250.00, from a shift that opened with 500.00. */
export function setUpLayaway({
  priceCents = 45_000,
  payments = [buildPayment('cash', 2000)],
  balanceCents = 0,
} = {}) {
  setUpStore({ priceCents, costCents: 25_000, stockMilli: 10_000 });
  customerId = store.addCustomer({ balanceCents, creditLimitCents: 100_000 });
  layawayId = addLayaway(store, { shiftId, customerId, payments, lines: [{ product }] });
}

export const getLayaway = () => store.getDocument('layaways', layawayId);
export const getCustomerBalance = () => getBalance(customerId, store);
export const listFlagReasons = () => store.getDocuments('reviewFlags').map((flag) => flag.reasons);

// Each returns the rejection, or null.

export const payLayaway = (payment, payingShiftId = shiftId) =>
  store.tryItem('layawayPayment.create', layawayId, { shiftId: payingShiftId, payment });
export const deliverLayaway = (deliveryShiftId = shiftId) =>
  store.tryItem('layawayDelivery.create', layawayId, { shiftId: deliveryShiftId });
/** `layaway` is the cancelling phone's copy. */
export const cancelLayaway = (choices = {}, layaway = getLayaway()) =>
  store.tryItem(
    'layawayCancellation.create',
    layawayId,
    buildCancellationPayload(store, layaway, { shiftId, ...choices }),
  );
