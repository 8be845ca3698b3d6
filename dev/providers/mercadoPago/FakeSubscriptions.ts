import { randomBytes, randomInt } from 'node:crypto';

import { DAY_MS } from '@marchante/domain';
import { Router, type Request } from 'express';
import { z } from 'zod';

import { ApiError, getBearerToken, parseInput } from './contract';
import type { Mode, Modes } from './modes';
import { renderForm, renderPage } from './pages';
import { PLATFORM_ACCESS_TOKEN } from './settings';
import type { Notify } from './webhooks';

/** Small, so that a subscription with a few renewals needs paging. */
const PAGE_SIZE = 2;

export const paymentStatusSchema = z.enum(['approved', 'rejected', 'in_process']);
type PaymentStatus = z.infer<typeof paymentStatusSchema>;

const MODE_PAYMENTS: Partial<Record<Mode, PaymentStatus>> = {
  approve: 'approved',
  decline: 'rejected',
  check: 'in_process',
};

const amountFields = { transaction_amount: z.number().positive(), currency_id: z.literal('MXN') };
const createSchema = z.strictObject({
  status: z.literal('pending'),
  reason: z.string().min(1),
  external_reference: z.string(),
  payer_email: z.email(),
  back_url: z.url(),
  auto_recurring: z.strictObject({
    ...amountFields,
    frequency: z.literal(1),
    frequency_type: z.literal('months'),
    start_date: z.iso.datetime({ offset: true }).optional(),
    end_date: z.iso.datetime({ offset: true }).optional(),
  }),
});
const updateSchema = z.strictObject({
  status: z.enum(['authorized', 'paused', 'cancelled']).optional(),
  auto_recurring: z.strictObject(amountFields).optional(),
});
const searchSchema = z.strictObject({
  preapproval_id: z.string(),
  offset: z.coerce.number().min(0).default(0),
});

interface Installment {
  id: number;
  amountPesos: number;
  dueAtMs: number;
  status: PaymentStatus;
}

export interface FakeSubscription {
  id: string;
  storeId: string;
  status: 'pending' | 'authorized' | 'paused' | 'cancelled';
  amountPesos: number;
  /** Before this time the checkout only validates the card. */
  startsAtMs: number;
  installments: Installment[];
}

const serializeInstallment = (subscription: FakeSubscription, installment: Installment) => ({
  id: installment.id,
  preapproval_id: subscription.id,
  status: 'processed',
  transaction_amount: installment.amountPesos,
  currency_id: 'MXN',
  debit_date: new Date(installment.dueAtMs).toISOString(),
  payment: { status: installment.status },
});

/** The preapproval API and its hosted checkout. */
export class FakeSubscriptions {
  readonly subscriptions = new Map<string, FakeSubscription>();

  constructor(
    private readonly modes: Modes,
    private readonly baseUrl: string,
    private readonly notify: Notify,
  ) {}

  /** Charges the next month, or decides the payment that is in process. */
  chargeSubscription(subscription: FakeSubscription, status: PaymentStatus): Promise<void> {
    const { installments, amountPesos } = subscription;
    if (installments.at(-1)?.status === 'in_process') installments.pop();
    const installment = { id: randomInt(1e9, 1e10), amountPesos, dueAtMs: Date.now(), status };
    installments.push(installment);
    return this.notify({
      type: 'subscription_authorized_payment',
      data: { id: String(installment.id) },
    });
  }

  /** Moves its payments into the past. */
  ageSubscription(subscription: FakeSubscription, dayCount: number): Promise<void> {
    for (const installment of subscription.installments) installment.dueAtMs -= dayCount * DAY_MS;
    return this.notify({ type: 'subscription_preapproval', data: { id: subscription.id } });
  }

  requireSubscription(id: string): FakeSubscription {
    const subscription = this.subscriptions.get(id);
    if (!subscription) throw new ApiError(404, 'not_found');
    return subscription;
  }

  createRouter(): Router {
    return Router()
      .post('/preapproval', (request, response) => {
        const body = parseInput(createSchema, request.body);
        const { start_date: startDate, end_date: endDate } = body.auto_recurring;
        const subscription: FakeSubscription = {
          id: randomBytes(16).toString('hex'),
          storeId: body.external_reference,
          status: 'pending',
          amountPesos: body.auto_recurring.transaction_amount,
          startsAtMs: startDate && endDate ? Date.parse(startDate) : Date.now(),
          installments: [],
        };
        this.subscriptions.set(subscription.id, this.authorize(request, subscription));
        response.status(201).json(this.serializeSubscription(subscription));
      })
      .get('/preapproval/:id', (request, response) => {
        const subscription = this.authorize(request, this.requireSubscription(request.params.id));
        response.json(this.serializeSubscription(subscription));
      })
      .put('/preapproval/:id', (request, response) => {
        const subscription = this.authorize(request, this.requireSubscription(request.params.id));
        const { status, auto_recurring: recurring } = parseInput(updateSchema, request.body);
        if (subscription.status === 'cancelled') throw new ApiError(400, 'bad_request');
        subscription.status = status ?? subscription.status;
        subscription.amountPesos = recurring?.transaction_amount ?? subscription.amountPesos;
        response.json(this.serializeSubscription(subscription));
      })
      .get('/authorized_payments/search', (request, response) => {
        const { preapproval_id: id, offset } = parseInput(searchSchema, request.query);
        const subscription = this.authorize(request, this.requireSubscription(id));
        response.json({
          paging: { offset, limit: PAGE_SIZE, total: subscription.installments.length },
          results: subscription.installments
            .slice(offset, offset + PAGE_SIZE)
            .map((installment) => serializeInstallment(subscription, installment)),
        });
      })
      .get('/authorized_payments/:id', (request, response) => {
        for (const subscription of this.subscriptions.values()) {
          const installment = subscription.installments.find(
            ({ id }) => String(id) === request.params.id,
          );
          if (installment)
            return response.json(
              serializeInstallment(this.authorize(request, subscription), installment),
            );
        }
        throw new ApiError(404, 'not_found');
      })
      .get('/checkout/:id', (request, response) => {
        const { amountPesos } = this.requireSubscription(request.params.id);
        response.send(renderPage(renderForm('', `Pay $${amountPesos} a month`)));
      })
      .post('/checkout/:id', (request, response) => {
        const subscription = this.requireSubscription(request.params.id);
        const paymentStatus = MODE_PAYMENTS[this.modes.getMode(subscription.storeId)];
        if (paymentStatus && subscription.status === 'pending')
          this.completeCheckout(subscription, paymentStatus);
        response
          .set('Access-Control-Allow-Origin', '*')
          .send(renderPage('<p>Close this window.</p>'));
      });
  }

  private completeCheckout(subscription: FakeSubscription, paymentStatus: PaymentStatus): void {
    if (subscription.startsAtMs <= Date.now()) {
      subscription.status = 'authorized';
      void this.chargeSubscription(subscription, paymentStatus);
    } else if (paymentStatus !== 'rejected') {
      subscription.status = 'authorized';
      void this.notify({ type: 'subscription_preapproval', data: { id: subscription.id } });
    }
  }

  private authorize(request: Request, subscription: FakeSubscription): FakeSubscription {
    if (getBearerToken(request) !== PLATFORM_ACCESS_TOKEN) throw new ApiError(401, 'unauthorized');
    if (this.modes.getMode(subscription.storeId) === 'fail')
      throw new ApiError(500, 'internal_error');
    return subscription;
  }

  private serializeSubscription({ id, storeId, status, amountPesos }: FakeSubscription) {
    return {
      id,
      status,
      external_reference: storeId,
      init_point: `${this.baseUrl}/checkout/${id}`,
      auto_recurring: { transaction_amount: amountPesos, currency_id: 'MXN' },
    };
  }
}
