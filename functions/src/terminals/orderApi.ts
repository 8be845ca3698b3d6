import {
  CHARGE_TIMEOUT_MS,
  formatMoneyInput,
  HOUR_MS,
  MINUTE_MS,
  toCents,
  type CardType,
  type DeclineReason,
  type OrderResult,
  type TerminalCharge,
} from '@marchante/domain';
import { z } from 'zod';

import type { SellerAccount } from './sellerAccount';
import { isRefusal, pesosToCentsSchema, requestMercadoPago } from '../mercadoPago/client';

const orderSchema = z.object({
  id: z.string(),
  status: z.string(),
  external_reference: z.string(),
  user_id: z.coerce.string(),
  transactions: z.object({
    payments: z.tuple([
      z.object({
        id: z.string(),
        amount: pesosToCentsSchema,
        refunded_amount: pesosToCentsSchema.nullish(),
        status_detail: z.string().nullish(),
        payment_method: z.object({ type: z.string().nullish() }).nullish(),
      }),
    ]),
  }),
});
export type Order = z.infer<typeof orderSchema>;

const DECLINE_REASONS: Record<string, DeclineReason> = {
  insufficient_amount: 'insufficient_funds',
  amount_limit_exceeded: 'insufficient_funds',
  bad_filled_card_data: 'wrong_card_data',
  max_attempts_exceeded: 'wrong_card_data',
  card_disabled: 'card_disabled',
  required_call_for_authorize: 'call_issuer',
  processing_error: 'processing_error',
};

const CARD_TYPES: Record<string, CardType> = { credit_card: 'credit', debit_card: 'debit' };

export function getOrderResult({ status, transactions }: Order): OrderResult {
  const [payment] = transactions.payments;
  switch (status) {
    case 'processed':
      return {
        outcome: 'paid',
        refundedCents: toCents(payment.refunded_amount ?? 0),
        cardType: CARD_TYPES[payment.payment_method?.type ?? ''],
      };
    case 'refunded':
      return { outcome: 'paid', refundedCents: toCents(payment.amount) };
    case 'failed':
      return {
        outcome: 'failed',
        reason: DECLINE_REASONS[payment.status_detail ?? ''] ?? 'rejected',
      };
    case 'canceled':
      return { outcome: 'failed', reason: 'cancelled' };
    case 'expired':
      return { outcome: 'failed', reason: 'timeout' };
    case 'action_required':
      return { outcome: 'needsCheck' };
    default:
      return { outcome: 'open' };
  }
}

/** `reference` is also the idempotency key, so a repeated call returns the same order. */
export function createOrder(
  { accessToken }: SellerAccount,
  reference: string,
  { amountCents, terminalId }: TerminalCharge,
): Promise<Order> {
  return requestMercadoPago({
    method: 'POST',
    path: '/v1/orders',
    accessToken,
    idempotencyKey: reference,
    body: {
      type: 'point',
      external_reference: reference,
      expiration_time: `PT${CHARGE_TIMEOUT_MS / MINUTE_MS}M`,
      transactions: { payments: [{ amount: formatMoneyInput(amountCents) }] },
      config: { point: { terminal_id: terminalId } },
    },
    responseSchema: orderSchema,
  });
}

export function readOrder({ accessToken }: SellerAccount, orderId: string): Promise<Order> {
  return requestMercadoPago({
    method: 'GET',
    path: `/v1/orders/${orderId}`,
    accessToken,
    responseSchema: orderSchema,
  });
}

/** Finds an order whose creation request got no response. */
export async function findOrder(
  { accessToken }: SellerAccount,
  reference: string,
  createdAtMs: number,
): Promise<Order | undefined> {
  const { data } = await requestMercadoPago({
    method: 'GET',
    path: '/v1/orders',
    accessToken,
    query: {
      external_reference: reference,
      begin_date: new Date(createdAtMs - HOUR_MS).toISOString(),
      end_date: new Date(createdAtMs + HOUR_MS).toISOString(),
    },
    responseSchema: z.object({ data: z.array(orderSchema).nullish() }),
  });
  return data?.[0];
}

/**
 * The cancellation is only a request: a terminal can finish a payment in progress, and one with old software refuses.
 */
export async function requestOrderCancellation(
  { accessToken }: SellerAccount,
  orderId: string,
): Promise<void> {
  try {
    await requestMercadoPago({
      method: 'POST',
      path: `/v1/orders/${orderId}/cancel`,
      accessToken,
      idempotencyKey: `${orderId}-cancel`,
      headers: { 'x-allow-cancelable-status': 'at_terminal' },
      responseSchema: z.unknown(),
    });
  } catch (error) {
    if (!isRefusal(error, 409)) throw error;
  }
}

/** Raises the order's refunded total from `previousCents` to `totalCents`. The same step never runs twice. */
export async function refundOrder(
  { accessToken }: SellerAccount,
  order: Order,
  { previousCents, totalCents }: { previousCents: number; totalCents: number },
): Promise<void> {
  const [payment] = order.transactions.payments;
  const refundCents = totalCents - previousCents;
  await requestMercadoPago({
    method: 'POST',
    path: `/v1/orders/${order.id}/refund`,
    accessToken,
    // Two different refunds from one starting point conflict, instead of both being paid.
    idempotencyKey: `${order.id}-refund-${previousCents}`,
    body:
      refundCents === payment.amount
        ? undefined
        : { transactions: [{ id: payment.id, amount: formatMoneyInput(refundCents) }] },
    responseSchema: z.unknown(),
  });
}
