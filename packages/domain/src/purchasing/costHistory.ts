import { toMilli, type Cents } from '../core/units';
import { calculateAverageCost, getPurchaseCost } from '../inventory/averageCost';
import type { CostDelivery, CostHistory, CostVersion, ProductCost } from '../shapes/catalog';

/** Bounds a cost version's size. The reversal of an older delivery leaves the cost as it is. */
const MAX_DELIVERY_COUNT = 3;

function applyDelivery(cost: ProductCost | null, delivery: CostDelivery): ProductCost {
  const purchase = delivery.purchase ?? (cost && getPurchaseCost(cost));
  return {
    costCents: calculateAverageCost({ ...delivery, costCents: cost?.costCents ?? null }),
    ...(purchase && { purchase }),
  };
}

/** Null when the product has had no cost. */
export const calculateHistoryCost = ({ initialCost, deliveries }: CostHistory) =>
  deliveries.reduce<ProductCost | null>(applyDelivery, initialCost);

export function getCostHistory(version: CostVersion | undefined): CostHistory {
  const initialCost = version ? { costCents: version.costCents } : null;
  return version?.history ?? { initialCost, deliveries: [] };
}

export function addDelivery(history: CostHistory, delivery: CostDelivery): CostHistory {
  const deliveries = [...history.deliveries, delivery];
  const droppedDeliveries = deliveries.slice(0, -MAX_DELIVERY_COUNT);
  return {
    initialCost: calculateHistoryCost({ ...history, deliveries: droppedDeliveries }),
    deliveries: deliveries.slice(-MAX_DELIVERY_COUNT),
  };
}

/** The history as if the order's goods had never arrived, so the later deliveries found less stock. */
export function removeDelivery(history: CostHistory, orderId: string): CostHistory {
  const { deliveries } = history;
  const removed = deliveries.find((delivery) => delivery.orderId === orderId);
  if (!removed) return history;
  const index = deliveries.indexOf(removed);
  const laterDeliveries = deliveries.slice(index + 1).map((delivery) => ({
    ...delivery,
    stockMilli: toMilli(delivery.stockMilli - removed.receivedMilli),
  }));
  return { ...history, deliveries: [...deliveries.slice(0, index), ...laterDeliveries] };
}

/**
 * The lowest purchase cost that `priceCents`, the current default price, had before a delivery. Undefined when
 * the price or the cost was set after the last delivery.
 */
export function findCostBeforeRise(history: CostHistory, priceCents: Cents): Cents | undefined {
  const { deliveries } = history;
  let lowestCents: Cents | undefined;
  for (let index = deliveries.length - 1; deliveries[index]?.priceCents === priceCents; index--) {
    const cost = calculateHistoryCost({ ...history, deliveries: deliveries.slice(0, index) });
    const costCents = cost && getPurchaseCost(cost).costCents;
    if (costCents && costCents < (lowestCents ?? Infinity)) lowestCents = costCents;
  }
  return lowestCents;
}
