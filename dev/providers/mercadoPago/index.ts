import { json, Router } from 'express';

import type { FakeProvider, ProviderContext } from '../fakeProvider';
import { sendApiError } from './contract';
import { createControlRouter } from './controlRouter';
import { FakeOrders } from './FakeOrders';
import { FakeSellers } from './FakeSellers';
import { FakeSubscriptions } from './FakeSubscriptions';
import { Modes } from './modes';
import {
  CLIENT_ID,
  CLIENT_SECRET,
  PLATFORM_ACCESS_TOKEN,
  POINT_WEBHOOK_SECRET,
  SUBSCRIPTION_WEBHOOK_SECRET,
} from './settings';
import { sendWebhook, type Notify } from './webhooks';

const getReturnUrl = ({ functionsUrl }: ProviderContext) => `${functionsUrl}/mercadoPagoReturn`;

export const mercadoPagoProvider: FakeProvider = {
  createRouter(context) {
    const notify: Notify = async (webhook) => {
      await sendWebhook(context.functionsUrl, webhook).catch((error: unknown) =>
        console.warn(`The ${webhook.type} webhook was not delivered: ${error}`),
      );
    };
    const modes = new Modes();
    const sellers = new FakeSellers(modes, getReturnUrl(context));
    const orders = new FakeOrders(modes, sellers, notify);
    const subscriptions = new FakeSubscriptions(modes, context.baseUrl, notify);
    return Router()
      .use(json())
      .use(createControlRouter(modes, orders, subscriptions))
      .use(sellers.createRouter())
      .use(subscriptions.createRouter())
      .use('/v1/orders', orders.createRouter())
      .use(sendApiError);
  },
  getEnvironment: (context) => ({
    MERCADO_PAGO_API_URL: context.baseUrl,
    MERCADO_PAGO_AUTHORIZATION_URL: `${context.baseUrl}/authorization`,
    MERCADO_PAGO_CLIENT_ID: CLIENT_ID,
    MERCADO_PAGO_RETURN_URL: getReturnUrl(context),
  }),
  secrets: {
    MERCADO_PAGO_ACCESS_TOKEN: PLATFORM_ACCESS_TOKEN,
    MERCADO_PAGO_CLIENT_SECRET: CLIENT_SECRET,
    MERCADO_PAGO_WEBHOOK_SECRET: POINT_WEBHOOK_SECRET,
    MERCADO_PAGO_SUBSCRIPTION_WEBHOOK_SECRET: SUBSCRIPTION_WEBHOOK_SECRET,
  },
};
