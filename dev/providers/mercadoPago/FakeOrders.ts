import { randomBytes } from 'node:crypto';

import { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';

import { ApiError, parseInput } from './contract';
import { getSellerId, type FakeSellers } from './FakeSellers';
import type { Mode, Modes } from './modes';
import type { Notify } from './webhooks';

/** How long the customer takes to present the card. */
const CARD_DELAY_MS = 2500;

export const orderResultSchema = z.enum([
  'processed',
  'failed',
  'canceled',
  'expired',
  'action_required',
]);
type OrderResult = z.infer<typeof orderResultSchema>;

const MODE_RESULTS: Partial<Record<Mode, OrderResult>> = {
  approve: 'processed',
  decline: 'failed',
  check: 'action_required',
};
/** In these modes an order is created, but its first request gets status 500, and a retry with this error. */
const RETRY_ERRORS: Partial<Record<Mode, ApiError>> = {
  lose: new ApiError(500, 'internal_error'),
  locked: new ApiError(423, 'resource_locked'),
  dependency: new ApiError(424, 'failed_dependency'),
  conflict: new ApiError(409, 'already_queued_order_for_terminal'),
};
const STATUS_DETAILS: Record<OrderResult, string> = {
  processed: 'accredited',
  failed: 'insufficient_amount',
  canceled: 'canceled_by_api',
  expired: 'expired',
  action_required: 'check_on_terminal',
};

const amountSchema = z.string().regex(/^\d+\.\d{2}$/);
const createSchema = z.strictObject({
  type: z.literal('point'),
  external_reference: z.string().regex(/^[\w-]{1,64}$/),
  expiration_time: z
    .string()
    .regex(/^PT\d+M$/)
    .default('PT15M'),
  description: z.string().max(150).optional(),
  transactions: z.strictObject({ payments: z.tuple([z.strictObject({ amount: amountSchema })]) }),
  config: z.strictObject({
    point: z.strictObject({
      terminal_id: z.string(),
      print_on_terminal: z.enum(['seller_ticket', 'no_ticket']).optional(),
    }),
  }),
});
const searchSchema = z.strictObject({
  begin_date: z.iso.datetime({ offset: true }),
  end_date: z.iso.datetime({ offset: true }),
  external_reference: z.string(),
});
const refundSchema = z
  .strictObject({
    transactions: z.tuple([z.strictObject({ id: z.string(), amount: amountSchema })]).optional(),
  })
  .default({});

export interface FakeOrder {
  id: string;
  storeId: string;
  terminalId: string;
  reference: string;
  status: 'at_terminal' | 'refunded' | OrderResult;
  amountCents: number;
  refundedCents: number;
}

const parseCents = (amount: string) => Number(amount.replace('.', ''));
const formatPesos = (cents: number) => (cents / 100).toFixed(2);
const getPaymentId = (order: FakeOrder) => order.id.replace('ORD', 'PAY');

function serializeOrder(order: FakeOrder) {
  const payment = {
    id: getPaymentId(order),
    amount: formatPesos(order.amountCents),
    refunded_amount: order.refundedCents > 0 ? formatPesos(order.refundedCents) : undefined,
    payment_method: order.status === 'processed' ? { type: 'credit_card', id: 'visa' } : undefined,
    status: order.status,
    status_detail: STATUS_DETAILS[order.status as OrderResult] ?? order.status,
  };
  return {
    id: order.id,
    type: 'point',
    status: order.status,
    external_reference: order.reference,
    user_id: getSellerId(order.storeId),
    transactions: { payments: [payment] },
  };
}

/** The Orders API for Point terminals. */
export class FakeOrders {
  readonly orders = new Map<string, FakeOrder>();
  private readonly requestsByKey = new Map<string, { fingerprint: string; order: FakeOrder }>();

  constructor(
    private readonly modes: Modes,
    private readonly sellers: FakeSellers,
    private readonly notify: Notify,
  ) {}

  /** Ends an order that is at the terminal. Any other order keeps its status. */
  async finishOrder(order: FakeOrder, status: OrderResult, sendsWebhook = true): Promise<void> {
    if (order.status !== 'at_terminal') return;
    order.status = status;
    if (sendsWebhook) await this.notifyOrder(order);
  }

  createRouter(): Router {
    return Router()
      .post(
        '/',
        this.handleIdempotently(201, (request, storeId) => this.createOrder(request, storeId)),
      )
      .post(
        '/:id/cancel',
        this.handleIdempotently(202, (request, storeId) => this.cancelOrder(request, storeId)),
      )
      .post(
        '/:id/refund',
        this.handleIdempotently(201, (request, storeId) => this.refundOrder(request, storeId)),
      )
      .get('/:id', (request, response) => {
        response.json(
          serializeOrder(this.requireOrder(request, this.sellers.authenticate(request))),
        );
      })
      .get('/', (request, response) => {
        const storeId = this.sellers.authenticate(request);
        const { external_reference: reference } = parseInput(searchSchema, request.query);
        const data = this.getStoreOrders(storeId)
          .filter((order) => order.reference === reference)
          .map(serializeOrder);
        response.json({ data, paging: { total: data.length } });
      });
  }

  getStoreOrders(storeId: string): FakeOrder[] {
    return [...this.orders.values()].filter((order) => order.storeId === storeId);
  }

  private handleIdempotently(
    httpStatus: number,
    handle: (request: Request, storeId: string) => FakeOrder,
  ): RequestHandler {
    return (request, response) => {
      const storeId = this.sellers.authenticate(request);
      const key = request.get('x-idempotency-key');
      if (!key) throw new ApiError(400, 'empty_required_header');

      const fingerprint = JSON.stringify([storeId, request.path, request.body]);
      const previous = this.requestsByKey.get(key);
      if (previous && previous.fingerprint !== fingerprint)
        throw new ApiError(409, 'idempotency_key_already_used');
      const order = previous?.order ?? handle(request, storeId);
      this.requestsByKey.set(key, { fingerprint, order });

      const retryError = request.path === '/' && RETRY_ERRORS[this.modes.getMode(storeId)];
      if (retryError) throw previous ? retryError : new ApiError(500, 'internal_error');
      response.status(httpStatus).json(serializeOrder(order));
    };
  }

  private requireOrder(request: Request, storeId: string): FakeOrder {
    const order = this.orders.get(String(request.params.id));
    if (order?.storeId !== storeId) throw new ApiError(404, 'order_not_found');
    return order;
  }

  private createOrder(request: Request, storeId: string): FakeOrder {
    const body = parseInput(createSchema, request.body);
    const terminalId = body.config.point.terminal_id;
    if (this.sellers.getOperatingMode(storeId, terminalId) !== 'PDV')
      throw new ApiError(400, 'property_value');
    const isBusy = this.getStoreOrders(storeId).some(
      (order) => order.terminalId === terminalId && order.status === 'at_terminal',
    );
    if (isBusy) throw new ApiError(409, 'already_queued_order_for_terminal');

    const order: FakeOrder = {
      id: `ORDTST${randomBytes(12).toString('hex').slice(0, 23).toUpperCase()}`,
      storeId,
      terminalId,
      reference: body.external_reference,
      status: 'at_terminal',
      amountCents: parseCents(body.transactions.payments[0].amount),
      refundedCents: 0,
    };
    this.orders.set(order.id, order);

    const mode = this.modes.getMode(storeId);
    const result = MODE_RESULTS[mode];
    const lifetimeMs = parseInt(body.expiration_time.slice(2), 10) * 60_000;
    if (mode !== 'stuck')
      setTimeout(
        () => void this.finishOrder(order, result ?? 'expired'),
        result ? CARD_DELAY_MS : lifetimeMs,
      ).unref();
    return order;
  }

  private cancelOrder(request: Request, storeId: string): FakeOrder {
    const order = this.requireOrder(request, storeId);
    if (
      order.status !== 'at_terminal' ||
      request.get('x-allow-cancelable-status') !== 'at_terminal'
    )
      throw new ApiError(409, 'cannot_cancel_order');
    // The response still has the status at_terminal: the terminal confirms afterwards.
    if (this.modes.getMode(storeId) !== 'stuck')
      setImmediate(() => void this.finishOrder(order, 'canceled'));
    return order;
  }

  private refundOrder(request: Request, storeId: string): FakeOrder {
    const order = this.requireOrder(request, storeId);
    const [partial] = parseInput(refundSchema, request.body).transactions ?? [];
    if (order.status === 'refunded') throw new ApiError(409, 'order_already_refunded');
    if (order.status !== 'processed') throw new ApiError(409, 'cannot_refund_order');
    if (partial && partial.id !== getPaymentId(order))
      throw new ApiError(404, 'transaction_not_found');

    const totalCents =
      order.refundedCents + (partial ? parseCents(partial.amount) : order.amountCents);
    if (totalCents > order.amountCents) throw new ApiError(400, 'refund_amount_exceeds');
    order.refundedCents = totalCents;
    if (totalCents === order.amountCents) order.status = 'refunded';
    void this.notifyOrder(order);
    return order;
  }

  private notifyOrder({ id, reference, status }: FakeOrder): Promise<void> {
    return this.notify({ type: 'order', data: { id, external_reference: reference, status } });
  }
}
