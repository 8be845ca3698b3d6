import { LAYAWAY_TOTAL_CENTS } from './layawayActions';

// What layaways mean, computed from payloads without the domain's rules.

export const isLayawayCreation = ({ entity, op }) => entity === 'layaway' && op === 'create';

/** What was paid for one layaway, and was neither its price, nor refunded, nor kept. */
function calculateExcess(layawayItems) {
  const getDelta = (item) => {
    const { entity, payload } = item;
    if (isLayawayCreation(item)) return payload.payments[0].amountCents;
    if (entity === 'layawayPayment') return payload.payment.amountCents;
    return entity === 'layawayCancellation' ? -payload.refunds.cash - payload.keptCents : 0;
  };
  const heldCents = layawayItems.reduce((sum, item) => sum + getDelta(item), 0);
  const isCancelled = layawayItems.some(({ entity }) => entity === 'layawayCancellation');
  return isCancelled ? heldCents : Math.max(heldCents - LAYAWAY_TOTAL_CENTS, 0);
}

/** The store credit of the layaways' customer. */
export const calculateLayawayCredit = (items) =>
  items
    .filter(isLayawayCreation)
    .map(({ entityId }) => calculateExcess(items.filter((item) => item.entityId === entityId)))
    .reduce((sum, cents) => sum + cents, 0);
