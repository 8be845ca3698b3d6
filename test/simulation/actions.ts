import { randomUUID } from 'node:crypto';

import {
  allocateRefund,
  buildReturnLines,
  calculateReturnTotal,
  getPresentations,
  getVoidRefunds,
  getVoidShiftId,
} from '@marchante/domain';

import { EXPENSE_ACTIONS } from './expenseActions';
import { LAYAWAY_ACTIONS } from './layawayActions';
import { PAYMENT_ACTIONS } from './paymentActions';
import { PRICING_ACTIONS } from './pricingActions';
import { PURCHASING_ACTIONS } from './purchasingActions';
import { getOrOpenShiftId, submitSale } from '../phoneActions';

// Each action is `(simulation, phone) => Promise`, and submits at most one stock or balance change.

async function sell(simulation, phone) {
  const { random, products, customerId } = simulation;
  const lines = Array.from({ length: 1 + random.getInteger(3) }, () => ({
    product: phone.workspace.documents.getDocument('products', random.pickValue(products).id),
    presentationIndex: random.getInteger(2),
    quantityMilli: 1000 * (1 + random.getInteger(3)),
  }));
  const method = random.pickValue(['cash', 'card', 'credit']);
  const saleId = await submitSale(phone, { lines, customerId, method });

  simulation.saleIds.push(saleId);
  const totalCents = lines.reduce(
    (sum, { product, presentationIndex, quantityMilli }) =>
      sum + (getPresentations(product)[presentationIndex].priceCents * quantityMilli) / 1000,
    0,
  );
  if (method === 'cash') simulation.recordCash(await getOrOpenShiftId(phone), totalCents);
}

function pickSale({ random, saleIds }, { workspace }) {
  const sales = saleIds.flatMap((saleId) => workspace.documents.getDocument('sales', saleId) ?? []);
  return random.pickValue(sales.filter((sale) => sale.status === 'completed').slice(-4));
}

async function voidSale(simulation, phone) {
  const sale = pickSale(simulation, phone);
  if (!sale) return;
  const shiftId = getVoidShiftId(sale, await getOrOpenShiftId(phone), phone.workspace.documents);
  const cashCents = getVoidRefunds(sale).cash ?? 0;
  await phone.workspace.submit('saleVoid.create', sale.id, { shiftId, cashCents });
  simulation.recordCash(shiftId, -cashCents);
}

async function returnOneUnit(simulation, phone) {
  const sale = pickSale(simulation, phone);
  const lineIndex = sale?.lines.findIndex((line) => line.returnedMilli < line.quantityMilli) ?? -1;
  if (lineIndex < 0) return;
  const lines = buildReturnLines(sale, { [lineIndex]: 1000 });
  const refunds = allocateRefund(sale, calculateReturnTotal(sale, lines));
  const shiftId = await getOrOpenShiftId(phone);
  await phone.workspace.submit('saleReturn.create', randomUUID(), {
    saleId: sale.id,
    shiftId,
    lines,
    refunds,
  });
  simulation.recordCash(shiftId, -(refunds.cash ?? 0));
}

async function takePayment(simulation, phone) {
  const { random, customerId } = simulation;
  const payload = {
    shiftId: await getOrOpenShiftId(phone),
    method: 'cash',
    amountCents: 100 * (1 + random.getInteger(20)),
  };
  await phone.workspace.submit('customerPayment.create', customerId, payload);
  simulation.recordCash(payload.shiftId, payload.amountCents);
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
    countedAtMs: workspace.clock.createTimestamp().createdAtMs,
  };
  const itemType = line.quantityMilli % 2000 === 0 ? 'count.create' : 'productCount.create';
  await workspace.submit(itemType, randomUUID(), {
    countId: randomUUID(),
    zoneId: null,
    lines: [line],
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
  ...LAYAWAY_ACTIONS,
  ...EXPENSE_ACTIONS,
  ...PAYMENT_ACTIONS,
  ...PRICING_ACTIONS,
  ...PURCHASING_ACTIONS,
];
