import { onRequest, type Request } from 'firebase-functions/https';
import { z } from 'zod';

import { isRefusal } from './client';
import { platformAccessToken, pointWebhookSecret, subscriptionWebhookSecret } from './settings';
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

/** Returns undefined unless the application that owns the notification's type has signed it. */
function readSignedNotification(request: Request) {
  const query = querySchema.safeParse(request.query).data;
  if (!query) return undefined;
  const body = bodySchema.safeParse(request.body).data;
  const notification = {
    type: query.type ?? body?.type,
    resourceId: query['data.id'],
    externalReference: query['data.external_reference'] ?? body?.data?.external_reference ?? '',
    signature: request.get('x-signature'),
    requestId: request.get('x-request-id'),
  };
  const secret = notification.type === 'order' ? pointWebhookSecret : subscriptionWebhookSecret;
  return isSignatureValid(notification, secret.value()) ? notification : undefined;
}

type Notification = NonNullable<ReturnType<typeof readSignedNotification>>;

async function handleNotification({ type, resourceId, externalReference }: Notification) {
  switch (type) {
    case 'order':
      return handleOrderNotification(resourceId, externalReference);
    case 'subscription_preapproval':
      return handleSubscriptionNotification(resourceId);
    case 'subscription_authorized_payment':
      return handlePaymentNotification(resourceId);
  }
}

/** No status is taken from a notification: each handler reads its resource from Mercado Pago. */
export const mercadoPagoWebhook = onRequest(
  {
    secrets: [
      pointWebhookSecret,
      subscriptionWebhookSecret,
      platformAccessToken,
      ...terminalSecrets,
    ],
  },
  async (request, response) => {
    const notification = readSignedNotification(request);
    if (!notification) {
      response.sendStatus(401);
      return;
    }
    try {
      await handleNotification(notification);
      response.sendStatus(200);
    } catch (error) {
      console.warn(`The notification of ${notification.resourceId} failed`, error);
      // Any status but 200 makes Mercado Pago send it again.
      response.sendStatus(isRefusal(error, 400, 404) ? 200 : 503);
    }
  },
);
