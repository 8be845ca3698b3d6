// What each item means for costs, computed from payloads without the domain's rules.

const REVERSIBLE_DELIVERY_COUNT = 3;

export function calculateAverage(costCents, { stockCount, receivedCount, receivedCostCents }) {
  if (stockCount <= 0) return receivedCostCents;
  const valueCents = stockCount * costCents + receivedCount * receivedCostCents;
  return Math.round(valueCents / (stockCount + receivedCount));
}

export const describeDelivery = ({ quantityMilli, factorMilli, unitCostCents }) => ({
  receivedCount: (quantityMilli * factorMilli) / 1_000_000,
  receivedCostCents: (unitCostCents * 1000) / factorMilli,
});

/** One product's cost, in the order in which the server applies its deliveries and their reversals. */
class CostModel {
  private deliveries = [];

  constructor(private settledCents) {}

  getCost() {
    return this.deliveries.reduce(calculateAverage, this.settledCents);
  }

  receive(orderId, line, stockAfterMilli) {
    const delivery = describeDelivery(line);
    const stockCount = stockAfterMilli / 1000 - delivery.receivedCount;
    this.deliveries.push({ ...delivery, orderId, stockCount });
    if (this.deliveries.length > REVERSIBLE_DELIVERY_COUNT)
      this.settledCents = calculateAverage(this.settledCents, this.deliveries.shift());
  }

  reverse(orderId) {
    const index = this.deliveries.findIndex((delivery) => delivery.orderId === orderId);
    if (index < 0) return;
    const [{ receivedCount }] = this.deliveries.splice(index, 1);
    for (const delivery of this.deliveries.slice(index)) delivery.stockCount -= receivedCount;
  }
}

/** The expected cost of each product, cost version and sale. */
export class CostLedger {
  /** By sale id. */
  saleCostsCents = new Map();
  private models = new Map();
  private costsByVersion = new Map();

  constructor(products, costCents) {
    for (const { id, costVersionId } of products) {
      this.models.set(id, new CostModel(costCents));
      this.costsByVersion.set(costVersionId, costCents);
    }
  }

  getCost(productId) {
    return this.models.get(productId).getCost();
  }

  /** `versions` are the cost versions that the item wrote. Only their ids are read. */
  recordAppliedItem({ entity, entityId, payload }, versions, getStockMilli) {
    if (entity === 'goodsReceipt')
      for (const line of payload.lines)
        this.models.get(line.productId).receive(entityId, line, getStockMilli(line.productId));
    if (entity === 'receiptReversal') this.models.forEach((model) => model.reverse(entityId));
    if (entity === 'sale') this.saleCostsCents.set(entityId, this.calculateSaleCost(payload));
    for (const { id, productId } of versions) this.costsByVersion.set(id, this.getCost(productId));
  }

  /** The sales after a rejected receipt keep the average that their phone held. */
  recordRejectedItem({ payload }, versions) {
    for (const { id, productId } of versions)
      this.costsByVersion.set(id, payload.costs[productId].costCents);
  }

  private calculateSaleCost({ lines }) {
    const goods = lines.filter(({ principalCents }) => !principalCents);
    return goods.reduce((sum, { productId, costVersionId, quantityMilli, factorMilli }) => {
      const costCents = this.costsByVersion.get(costVersionId) ?? this.getCost(productId);
      return sum + (costCents * quantityMilli * factorMilli) / 1_000_000;
    }, 0);
  }
}
