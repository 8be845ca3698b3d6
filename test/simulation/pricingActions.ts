import { randomUUID } from 'node:crypto';

import { buildPayment } from '@dev/memory/payloads';
import { buildPromotionTerms, THREE_FOR_25 } from '@dev/memory/promotions';

import { getOrOpenShiftId, submitSale } from '../phoneActions';

// The amounts are computed here, without the domain's rules. A piece of any product costs 10.00.

const DEPOSIT_CENTS = 337;
const COMMISSION_CENTS = 200;
const PRINCIPAL_CENTS = 5011;
const VOUCHER_CENTS = 500;

const listPromotions = ({ workspace }) =>
  workspace.documents.getDocuments('promotions').filter(({ removedAtMs }) => removedAtMs === null);

/** Adds 3 for 25.00 on a product, and removes the product's earlier promotions. */
async function replacePromotion({ random, products }, phone) {
  const product = random.pickValue(products);
  await phone.workspace.submit('promotionBatch.create', randomUUID(), {
    additions: [{ id: randomUUID(), terms: buildPromotionTerms({ product }) }],
    removedIds: listPromotions(phone)
      .filter(({ target }) => target.productId === product.id)
      .map(({ id }) => id),
  });
}

/** A returnable product with the promotion that the phone knows, and a top-up, in vouchers and rounded cash. */
async function sellWithPricing(simulation, phone) {
  const { random, products, store } = simulation;
  const product = phone.workspace.documents.getDocument('products', random.pickValue(products).id);
  const promotion = listPromotions(phone).find(({ target }) => target.productId === product.id);
  const count = 1 + random.getInteger(4);
  const broughtCount = random.getInteger(count);
  simulation.topUp ??= store.addProduct({
    priceCents: COMMISSION_CENTS,
    isBillPayment: true,
    tracksStock: false,
  });
  const lines = [
    {
      product: { ...product, depositCents: DEPOSIT_CENTS },
      quantityMilli: 1000 * count,
      promotions: promotion && [{ id: promotion.id, rule: THREE_FOR_25 }],
      broughtCount,
    },
    { product: simulation.topUp, principalCents: PRINCIPAL_CENTS },
  ];

  const goodsCents = 1000 * count - (promotion && count >= 3 ? 500 : 0);
  const depositCents = (count - broughtCount) * DEPOSIT_CENTS;
  const dueCents = goodsCents + depositCents + PRINCIPAL_CENTS + COMMISSION_CENTS - VOUCHER_CENTS;
  const roundingCents = -(dueCents % 50);
  const payments = [
    buildPayment('voucher', VOUCHER_CENTS),
    { ...buildPayment('cash', dueCents), roundingCents },
  ];
  simulation.saleIds.push(await submitSale(phone, { lines, payments }));
  simulation.recordCash(await getOrOpenShiftId(phone), dueCents + roundingCents);
  if (promotion) simulation.eventNames.add('promotedSale');
}

async function refundDeposit(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  await phone.workspace.submit('cashMovement.create', randomUUID(), {
    shiftId,
    direction: 'out',
    kind: 'depositRefund',
    amountCents: DEPOSIT_CENTS,
    reason: '1 × $3.37',
  });
  simulation.recordCash(shiftId, -DEPOSIT_CENTS);
}

async function takeRoundedPayment(simulation, phone) {
  const shiftId = await getOrOpenShiftId(phone);
  const payload = { shiftId, method: 'cash', amountCents: 660, roundingCents: -10 };
  await phone.workspace.submit('customerPayment.create', simulation.customerId, payload);
  simulation.recordCash(shiftId, 650);
}

export const PRICING_ACTIONS = [
  replacePromotion,
  sellWithPricing,
  sellWithPricing,
  refundDeposit,
  takeRoundedPayment,
];
