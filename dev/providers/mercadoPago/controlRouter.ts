import { formatMoney } from '@marchante/domain';
import { Router } from 'express';
import { z } from 'zod';

import { ApiError, parseInput } from './contract';
import { orderResultSchema, type FakeOrder, type FakeOrders } from './FakeOrders';
import {
  paymentStatusSchema,
  type FakeSubscription,
  type FakeSubscriptions,
} from './FakeSubscriptions';
import { MODE_DESCRIPTIONS, modeSchema, type Modes } from './modes';
import { renderForm, renderPage } from './pages';

const modeQuerySchema = z.object({ mode: modeSchema, storeId: z.string().optional() });
const orderQuerySchema = z.object({
  status: orderResultSchema,
  webhook: z.stringbool().default(true),
});

/** The control page and its endpoints. Each POST returns once the functions have responded to its webhook. */
export function createControlRouter(
  modes: Modes,
  orders: FakeOrders,
  subscriptions: FakeSubscriptions,
): Router {
  const renderMode = (mode: (typeof modeSchema.options)[number]) =>
    `${renderForm(`/mercado-pago/control/mode?mode=${mode}`, mode)} ${MODE_DESCRIPTIONS[mode]}`;

  function renderOrder({ id, amountCents, status }: FakeOrder): string {
    const results = status === 'at_terminal' ? orderResultSchema.options : [];
    const forms = results.map((result) =>
      renderForm(`/mercado-pago/control/orders/${id}?status=${result}`, result),
    );
    return `${id} ${formatMoney(amountCents)} <b>${status}</b> ${forms.join(' ')}`;
  }

  function renderSubscription({ id, amountPesos, status }: FakeSubscription): string {
    const path = `/mercado-pago/control/subscriptions/${id}`;
    const forms = [
      renderForm(`${path}/charge?status=approved`, 'charge'),
      renderForm(`${path}/charge?status=rejected`, 'reject a charge'),
      renderForm(`${path}/age?days=31`, 'pass 31 days'),
    ];
    return `$${amountPesos} <b>${status}</b> ${forms.join(' ')}`;
  }

  const renderList = (title: string, items: string[]) =>
    `<h2>${title}</h2>${items.map((item) => `<div>${item}</div>`).join('')}`;

  return Router()
    .get('/', (_request, response) => {
      const sections = [
        renderList(`Mode: ${modes.defaultMode}`, modeSchema.options.map(renderMode)),
        renderList('Orders', [...orders.orders.values()].reverse().map(renderOrder)),
        renderList(
          'Subscriptions',
          [...subscriptions.subscriptions.values()].reverse().map(renderSubscription),
        ),
      ];
      response.send(renderPage(sections.join('')));
    })
    .get('/control/stores/:storeId', ({ params: { storeId } }, response) => {
      response.json({
        orders: orders.getStoreOrders(storeId),
        subscriptions: [...subscriptions.subscriptions.values()].filter(
          (subscription) => subscription.storeId === storeId,
        ),
      });
    })
    .post('/control/mode', ({ query, baseUrl }, response) => {
      const { mode, storeId } = parseInput(modeQuerySchema, query);
      modes.setMode(mode, storeId);
      response.redirect(303, baseUrl);
    })
    .post('/control/orders/:id', async ({ params, query, baseUrl }, response) => {
      const { status, webhook } = parseInput(orderQuerySchema, query);
      const order = orders.orders.get(params.id);
      if (!order) throw new ApiError(404, 'order_not_found');
      await orders.finishOrder(order, status, webhook);
      response.redirect(303, baseUrl);
    })
    .post('/control/subscriptions/:id/charge', async ({ params, query, baseUrl }, response) => {
      const status = parseInput(paymentStatusSchema, query.status);
      await subscriptions.chargeSubscription(subscriptions.requireSubscription(params.id), status);
      response.redirect(303, baseUrl);
    })
    .post('/control/subscriptions/:id/age', async ({ params, query, baseUrl }, response) => {
      const dayCount = parseInput(z.coerce.number(), query.days);
      await subscriptions.ageSubscription(subscriptions.requireSubscription(params.id), dayCount);
      response.redirect(303, baseUrl);
    });
}
