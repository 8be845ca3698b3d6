import { randomUUID } from 'node:crypto';

import { buildOrderLine, buildReceiptCosts, getPresentations } from '@marchante/domain';

import { calculateAverage, describeDelivery } from '../simulation/costModel';

const DELIVERY_UNIT_COUNT = 60;

/** Receives `productId` at a new cost, paid or left owing. */
export async function receiveGoods(week, productId) {
  const { clerkPhone: phone, ledger, random } = week;
  const { documents } = phone.workspace;
  const product = week.readProduct(phone, productId);
  const [presentation] = getPresentations(product);
  const quantityMilli = 1000 * DELIVERY_UNIT_COUNT;
  const line = {
    ...buildOrderLine({ product, presentation, quantityMilli }, documents),
    unitCostCents: Math.floor((presentation.priceCents * (55 + random.getInteger(30))) / 100),
  };
  const costs = buildReceiptCosts([line], documents, randomUUID);
  week.deliveriesByVersion[costs[productId].versionId] = describeDelivery(line);

  const orderId = randomUUID();
  const isOnCredit = random.getInteger(2) === 0;
  const payload = { supplierId: week.supplierId, lines: [line], costs, payment: null, isOnCredit };
  await week.submit(phone, 'goodsReceipt.create', orderId, payload);
  const totalCents = line.unitCostCents * DELIVERY_UNIT_COUNT;
  ledger.purchases[orderId] = { totalCents, debtCents: isOnCredit ? totalCents : 0 };
  ledger.moveStock(productId, quantityMilli);
}

/** A delivery is averaged over the stock that the server has when it arrives, which is read from `writes`. */
export function recordAverageCost(week, writes) {
  const { ledger, costsByProduct } = week;
  const findDocument = (name) => writes.find(({ collection }) => collection === name)?.document;
  const version = findDocument('costVersions');
  const delivery = week.deliveriesByVersion[version?.id];
  if (!delivery) return;
  const { productId } = version;
  const stockCount = findDocument('stock').quantityMilli / 1000 - delivery.receivedCount;
  if (costsByProduct[productId] === undefined) {
    ledger.firstCosts[productId] = delivery.receivedCostCents;
    costsByProduct[productId] = delivery.receivedCostCents;
  } else
    costsByProduct[productId] = calculateAverage(costsByProduct[productId], {
      ...delivery,
      stockCount,
    });
  ledger.costsByVersion[version.id] = costsByProduct[productId];
}

const describeGoods = ({ id, costVersionId }, baseMilli) => ({
  productId: id,
  costVersionId,
  baseMilli,
});

/** Writes off two products at once. */
export async function wasteGoods(week) {
  const { clerkPhone: phone, ledger, random, shelfIds } = week;
  const index = random.getInteger(shelfIds.length - 1);
  const lines = shelfIds
    .slice(index, index + 2)
    .map((productId) => ({ productId, quantityMilli: 2000 }));
  const reason = random.pickValue(['waste', 'expiry', 'theft']);
  await week.submit(phone, 'waste.create', randomUUID(), { reason, note: '', lines });
  for (const { productId, quantityMilli } of lines) {
    ledger.moveStock(productId, -quantityMilli);
    ledger.wastedGoods.push(describeGoods(week.readProduct(phone, productId), quantityMilli));
  }
}

/**
 * Finds one piece missing, while the sales of offline phones are still to arrive. The product's cost never
 * changes, so the value of the shortage does not depend on when they do.
 */
export async function countShelf(week) {
  const { clerkPhone: phone, ledger } = week;
  const product = week.readProduct(phone, week.specialIds.counted);
  ledger.moveStock(product.id, -1000);
  ledger.countShortages.push(describeGoods(product, 1000));
  const quantityMilli = ledger.stockByProduct[product.id];
  await week.submit(phone, 'count.create', randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [{ productId: product.id, quantityMilli, countedAtMs: week.nowMs }],
  });
}
