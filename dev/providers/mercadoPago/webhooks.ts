import { createHmac, randomUUID } from 'node:crypto';

import { POINT_WEBHOOK_SECRET, SUBSCRIPTION_WEBHOOK_SECRET } from './settings';

export interface Webhook {
  type: 'order' | 'subscription_preapproval' | 'subscription_authorized_payment';
  data: { id: string; external_reference?: string; status?: string };
}

/** Posts a signed notification to the functions, and resolves with the HTTP status of their response. */
export async function sendWebhook(
  functionsUrl: string,
  { type, data }: Webhook,
  secret = type === 'order' ? POINT_WEBHOOK_SECRET : SUBSCRIPTION_WEBHOOK_SECRET,
): Promise<number> {
  const requestId = randomUUID();
  const timestamp = Math.floor(Date.now() / 1000);
  const digest = createHmac('sha256', secret)
    .update(`id:${data.id.toLowerCase()};request-id:${requestId};ts:${timestamp};`)
    .digest('hex');
  const query = new URLSearchParams({ 'data.id': data.id, type });
  const response = await fetch(`${functionsUrl}/mercadoPagoWebhook?${query}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-request-id': requestId,
      'x-signature': `ts=${timestamp},v1=${digest}`,
    },
    body: JSON.stringify({ type, action: `${type}.${data.status ?? 'updated'}`, data }),
  });
  return response.status;
}

export type Notify = (webhook: Webhook) => Promise<void>;
