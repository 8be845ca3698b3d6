// What exchanges and store credit mean, computed from payloads without the domain's rules.

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** An exchange becomes the return and the sale that the other models know. Any other item stays. */
export function splitExchange(item) {
  if (item.entity !== 'exchange') return [item];
  const { saleReturn, ...sale } = item.payload;
  return [
    {
      ...item,
      isExchangePart: true,
      entity: 'saleReturn',
      entityId: saleReturn.id,
      payload: saleReturn,
    },
    { ...item, isExchangePart: true, entity: 'sale', payload: sale },
  ];
}

/** The creditor's balance. A sale is paid with store credit wholly or not at all. */
export function calculateCreditorBalance(items, openingCents) {
  const getSpentCents = ({ payments }) =>
    payments[0].method === 'store_credit' ? payments[0].amountCents : 0;

  function getVoidedCents(saleId) {
    const sale = items.find((item) => item.entity === 'sale' && item.entityId === saleId).payload;
    const refundsCents = items
      .filter((item) => item.entity === 'saleReturn' && item.payload.saleId === saleId)
      .flatMap((item) => Object.values(item.payload.refunds));
    return getSpentCents(sale) && getSpentCents(sale) - sumValues(refundsCents);
  }

  function getDelta({ entity, entityId, payload }) {
    if (entity === 'sale') return getSpentCents(payload);
    if (entity === 'storeCreditPayout') return payload.amountCents;
    if (entity === 'saleReturn') return -(payload.refunds.store_credit ?? 0);
    return entity === 'saleVoid' ? -getVoidedCents(entityId) : 0;
  }
  return openingCents + sumValues(items.map(getDelta));
}
