import { randomUUID } from 'node:crypto';

import {
  allocateRefund,
  buildOrderLine,
  buildReturnLines,
  getPresentations,
  getVoidShiftId,
  sumReturnLines,
} from '@marchante/domain';

import { getOrOpenShiftId, submitSale } from '../phoneActions';

// Each action is `(simulation, phone) => Promise`, and submits at most one stock or balance change.

async function sell(simulation, phone) {
  const { random, products, customerId } = simulation;
  const lines = Array.from({ length: 1 + random.getInteger(3) }, () => ({
    product: random.pickValue(products),
    presentationIndex: random.getInteger(2),
    quantityMilli: 1000 * (1 + random.getInteger(3)),
  }));
  simulation.saleIds.push(
    await submitSale(phone, {
      lines,
      customerId,
      method: random.pickValue(['cash', 'card', 'credit']),
    }),
  );
}

function pickSale({ random, saleIds }, { workspace }) {
  const sales = saleIds.flatMap((saleId) => workspace.documents.getDocument('sales', saleId) ?? []);
  return random.pickValue(sales.filter((sale) => sale.status === 'completed').slice(-4));
}

async function voidSale(simulation, phone) {
  const sale = pickSale(simulation, phone);
  if (!sale) return;
  const shiftId = getVoidShiftId(sale, await getOrOpenShiftId(phone), phone.workspace.documents);
  await phone.workspace.submit('saleVoid.create', sale.id, { shiftId });
}

async function returnOneUnit(simulation, phone) {
  const sale = pickSale(simulation, phone);
  const lineIndex = sale?.lines.findIndex((line) => line.returnedMilli < line.quantityMilli) ?? -1;
  if (lineIndex < 0) return;
  const lines = buildReturnLines(sale, { [lineIndex]: 1000 });
  const refunds = allocateRefund(sale, sumReturnLines(lines));
  await phone.workspace.submit('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId: await getOrOpenShiftId(phone),
    lines,
    refunds,
  });
}

async function takePayment({ random, customerId }, phone) {
  const payload = {
    shiftId: await getOrOpenShiftId(phone),
    method: 'cash',
    amountCents: 100 * (1 + random.getInteger(20)),
  };
  await phone.workspace.submit('customerPayment.create', customerId, payload);
}

async function adjustStock({ random, products }, { workspace }) {
  const payload = {
    productId: random.pickValue(products).id,
    deltaMilli: -1000 * (1 + random.getInteger(3)),
    reason: 'waste',
    note: '',
  };
  await workspace.submit('stockAdjustment.create', randomUUID(), payload);
}

async function countProduct({ random, products }, { workspace }) {
  const line = {
    productId: random.pickValue(products).id,
    quantityMilli: 1000 * random.getInteger(200),
    countedAtMs: workspace.clock.getTimeMs(),
  };
  await workspace.submit('count.create', randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [line],
  });
}

/** Phones choose among the same few order ids, so they race to receive one order. */
async function receiveGoods({ random, products, orderIds }, { workspace }) {
  const product = random.pickValue(products);
  const line = buildOrderLine(
    { product, presentation: getPresentations(product)[1], quantityMilli: 2000 },
    workspace.documents,
  );
  await workspace.submit('goodsReceipt.create', random.pickValue(orderIds), {
    supplierId: null,
    lines: [line],
    costs: {},
    payment: null,
  });
}

export const ACTIONS = [
  sell,
  sell,
  sell,
  sell,
  sell,
  voidSale,
  returnOneUnit,
  returnOneUnit,
  takePayment,
  adjustStock,
  countProduct,
  receiveGoods,
];
