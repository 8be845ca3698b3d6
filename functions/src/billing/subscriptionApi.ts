import { DAY_MS, type SubscriptionPayment, type SubscriptionReceipt } from '@marchante/domain';
import { z } from 'zod';

import {
  isRefusal,
  pesosToCentsSchema,
  readAllPages,
  requestMercadoPago,
  type MercadoPagoRequest,
} from '../mercadoPago/client';
import { platformAccessToken, readSetting } from '../mercadoPago/settings';

const CURRENCY = 'MXN';
const DEFERRED_DURATION_MS = 10 * 365 * DAY_MS;
const REJECTED_STATUSES = ['rejected', 'cancelled', 'refunded', 'charged_back'];

const preapprovalSchema = z.object({
  status: z
    .enum(['pending', 'authorized', 'paused', 'cancelled', 'canceled'])
    .transform((status) => (status === 'canceled' ? 'cancelled' : status)),
  external_reference: z.coerce.string(),
  auto_recurring: z.object({ transaction_amount: pesosToCentsSchema }),
});

const installmentSchema = z.object({
  preapproval_id: z.string(),
  transaction_amount: pesosToCentsSchema,
  currency_id: z.string(),
  debit_date: z.iso.datetime({ offset: true }),
  payment: z.object({ status: z.string().nullish() }).nullish(),
});

const installmentPageSchema = z
  .object({ results: z.array(installmentSchema), paging: z.object({ total: z.int() }) })
  .transform(({ results, paging }) => ({ rows: results, total: paging.total }));

const requestAsPlatform = <Output>(request: MercadoPagoRequest<Output>) =>
  requestMercadoPago({ ...request, accessToken: platformAccessToken.value() });

const toAmountFields = (amountCents: number) => ({
  transaction_amount: amountCents / 100,
  currency_id: CURRENCY,
});

/** Mercado Pago can ignore a `start_date` that has no `end_date`. */
const toDateFields = (startsAtMs: number) => ({
  start_date: new Date(startsAtMs).toISOString(),
  end_date: new Date(startsAtMs + DEFERRED_DURATION_MS).toISOString(),
});

/** An installment's own `processed` status also means that its retries are exhausted, so only its payment counts. */
function toPayment(installment: z.infer<typeof installmentSchema>): SubscriptionPayment {
  const paymentStatus = installment.payment?.status ?? '';
  const undecided = REJECTED_STATUSES.includes(paymentStatus) ? 'rejected' : 'pending';
  return {
    status: paymentStatus === 'approved' ? 'approved' : undecided,
    amountCents: installment.transaction_amount,
    dueAtMs: Date.parse(installment.debit_date),
  };
}

export function createPreapproval(subscription: {
  storeId: string;
  title: string;
  payerEmail: string;
  amountCents: number;
  /** Null charges at once. */
  startsAtMs: number | null;
}) {
  return requestAsPlatform({
    method: 'POST',
    path: '/preapproval',
    body: {
      status: 'pending',
      reason: subscription.title,
      external_reference: subscription.storeId,
      payer_email: subscription.payerEmail,
      back_url: readSetting('MERCADO_PAGO_RETURN_URL'),
      auto_recurring: {
        frequency: 1,
        frequency_type: 'months',
        ...toAmountFields(subscription.amountCents),
        ...(subscription.startsAtMs !== null && toDateFields(subscription.startsAtMs)),
      },
    },
    responseSchema: z.object({ id: z.string(), init_point: z.url() }),
  });
}

export function readPreapproval(subscriptionId: string) {
  return requestAsPlatform({
    method: 'GET',
    path: `/preapproval/${subscriptionId}`,
    responseSchema: preapprovalSchema,
  });
}

async function updatePreapproval(subscriptionId: string, body: object): Promise<void> {
  await requestAsPlatform({
    method: 'PUT',
    path: `/preapproval/${subscriptionId}`,
    body,
    responseSchema: z.unknown(),
  });
}

export async function cancelPreapproval(subscriptionId: string): Promise<void> {
  try {
    await updatePreapproval(subscriptionId, { status: 'cancelled' });
  } catch (error) {
    // Mercado Pago refuses to change a subscription that the payer or a concurrent check has cancelled.
    if (!isRefusal(error) || (await readPreapproval(subscriptionId)).status !== 'cancelled')
      throw error;
  }
}

export const setRenewalAmount = (subscriptionId: string, amountCents: number) =>
  updatePreapproval(subscriptionId, { auto_recurring: toAmountFields(amountCents) });

export function readInstallment(installmentId: string) {
  return requestAsPlatform({
    method: 'GET',
    path: `/authorized_payments/${installmentId}`,
    responseSchema: installmentSchema,
  });
}

export async function readReceipt(
  subscriptionId: string,
): Promise<SubscriptionReceipt & { storeId: string }> {
  const preapproval = await readPreapproval(subscriptionId);
  const installments = await readAllPages((offset) =>
    requestAsPlatform({
      method: 'GET',
      path: '/authorized_payments/search',
      query: { preapproval_id: subscriptionId, offset: String(offset) },
      responseSchema: installmentPageSchema,
    }),
  );
  return {
    storeId: preapproval.external_reference,
    status: preapproval.status,
    renewalAmountCents: preapproval.auto_recurring.transaction_amount,
    payments: installments.filter(({ currency_id }) => currency_id === CURRENCY).map(toPayment),
  };
}
