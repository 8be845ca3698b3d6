import { randomUUID } from 'node:crypto';

import { buildOrderLine, calculateOrderDebt, getPresentations } from '@marchante/domain';

import { calculateAverage, describeDelivery } from './costModel';
import { getOrOpenShiftId } from '../phoneActions';

const PAYMENT_CENTS = 5000;

const pickShiftId = ({ random }, phone) =>
  random.getInteger(2) === 0 ? getOrOpenShiftId(phone) : null;

/** Half of the time, phones choose among the same few order ids, and so race to receive one order. */
async function receiveGoods(simulation, phone) {
  const { random, products, orderIds } = simulation;
  const { documents } = phone.workspace;
  const shiftId = await pickShiftId(simulation, phone);
  const product = documents.getDocument('products', random.pickValue(products).id);
  const line = {
    ...buildOrderLine(
      { product, presentation: getPresentations(product)[1], quantityMilli: 2000 },
      documents,
    ),
    unitCostCents: 2400 * (3 + random.getInteger(5)),
  };
  const heldCents = documents.getDocument('costVersions', product.costVersionId)?.costCents ?? 400;
  const stockCount = documents.getDocument('stock', product.id).quantityMilli / 1000;
  const costCents = calculateAverage(heldCents, { ...describeDelivery(line), stockCount });
  const orderId = random.getInteger(2) === 0 ? random.pickValue(orderIds) : randomUUID();
  await phone.workspace.submit('goodsReceipt.create', orderId, {
    supplierId: null,
    lines: [line],
    costs: { [product.id]: { versionId: randomUUID(), costCents } },
    payment: shiftId && {
      shiftId,
      amountCents: PAYMENT_CENTS,
      reason: 'Pago',
      movementId: randomUUID(),
    },
    isOnCredit: !shiftId,
  });
  if (shiftId) simulation.recordCash(shiftId, -PAYMENT_CENTS);
}

function pickOrder({ random }, { workspace }, isMatch) {
  const orders = workspace.documents.getDocuments('purchaseOrders').filter(isMatch);
  return random.pickValue(orders.sort((first, second) => first.createdAtMs - second.createdAtMs));
}

async function paySupplier(simulation, phone) {
  const order = pickOrder(simulation, phone, (each) => calculateOrderDebt(each) >= PAYMENT_CENTS);
  if (!order) return;
  const shiftId = await pickShiftId(simulation, phone);
  const payload = { orderId: order.id, amountCents: PAYMENT_CENTS, shiftId, reason: 'Pago' };
  await phone.workspace.submit('supplierPayment.create', randomUUID(), payload);
  if (shiftId) simulation.recordCash(shiftId, -PAYMENT_CENTS);
}

async function reverseReceipt(simulation, phone) {
  const order = pickOrder(simulation, phone, ({ status }) => status === 'received');
  if (!order) return;
  const shiftId = await pickShiftId(simulation, phone);
  const refund = shiftId && { shiftId, amountCents: PAYMENT_CENTS, reason: 'Anulación' };
  await phone.workspace.submit('receiptReversal.create', order.id, {
    receipt: order.receipt,
    refund,
  });
  if (shiftId) simulation.recordCash(shiftId, PAYMENT_CENTS);
}

async function wasteProducts({ random, products }, { workspace }) {
  const lines = products
    .slice(random.getInteger(2))
    .map(({ id }) => ({ productId: id, quantityMilli: 1000 * (1 + random.getInteger(3)) }));
  await workspace.submit('waste.create', randomUUID(), { reason: 'expiry', note: '', lines });
}

export const PURCHASING_ACTIONS = [
  receiveGoods,
  receiveGoods,
  paySupplier,
  reverseReceipt,
  wasteProducts,
];
