import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { isRefusal } from './client';
import { platformAccessToken, webhookSecret } from './settings';
import { isSignatureValid } from './signature';
import {
  handlePaymentNotification,
  handleSubscriptionNotification,
} from '../billing/subscriptionNotifications';
import { handleOrderNotification } from '../terminals/orderNotification';
import { terminalSecrets } from '../terminals/sellerAccount';

const querySchema = z.object({
  'data.id': z.string().regex(/^[\w-]{1,64}$/),
  'data.external_reference': z.string().optional(),
  type: z.string().optional(),
});
const bodySchema = z.object({
  type: z.string().optional(),
  data: z.object({ external_reference: z.string().optional() }).optional(),
});

async function handleNotification(query: z.infer<typeof querySchema>, uncheckedBody: unknown) {
  const body = bodySchema.safeParse(uncheckedBody).data;
  const resourceId = query['data.id'];
  switch (query.type ?? body?.type) {
    case 'order':
      return handleOrderNotification(
        resourceId,
        query['data.external_reference'] ?? body?.data?.external_reference ?? '',
      );
    case 'subscription_preapproval':
      return handleSubscriptionNotification(resourceId);
    case 'subscription_authorized_payment':
      return handlePaymentNotification(resourceId);
  }
}

/** No status is taken from a notification: each handler reads its resource from Mercado Pago. */
export const mercadoPagoWebhook = onRequest(
  { secrets: [webhookSecret, platformAccessToken, ...terminalSecrets] },
  async (request, response) => {
    const query = querySchema.safeParse(request.query).data;
    const notification = query && {
      signature: request.get('x-signature'),
      requestId: request.get('x-request-id'),
      resourceId: query['data.id'],
    };
    if (!notification || !isSignatureValid(notification, webhookSecret.value())) {
      response.sendStatus(401);
      return;
    }
    try {
      await handleNotification(query, request.body);
      response.sendStatus(200);
    } catch (error) {
      console.warn(`The notification of ${notification.resourceId} failed`, error);
      // Any answer but 200 makes Mercado Pago send it again.
      response.sendStatus(isRefusal(error, 400, 404) ? 200 : 503);
    }
  },
);
