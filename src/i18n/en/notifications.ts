import type { notifications as spanish } from '../es/notifications';

export const notifications: typeof spanish = {
  errors: {},
  itemTypes: {},
  channel: 'Store alerts',
  blocked: 'This phone blocks notifications from Marchante.',
  allow: 'Allow',
  lowStock: {
    title: 'Running low: {{name}}',
    remaining: 'In stock: {{stock}}.',
    soldOut: 'None left in stock.',
  },
  itemRejected: 'Upload failed: {{item}}',
  memberItemRejected: {
    title: 'A change by {{name}} was not applied',
    body: '{{item}}. Tap to decide what to do.',
  },
  orderReceived: {
    title: 'Order received',
    fromSupplier: 'The goods from {{name}} are now in your stock.',
    withoutSupplier: 'The goods are now in your stock.',
  },
  planPaymentRefused: {
    title: 'The {{plan}} plan could not be charged',
    body: 'Mercado Pago refused the payment. Tap to check it.',
  },
  summaries: {
    planPaymentRefused: '{{total}} plan payments were refused',
    lowStock: '{{total}} products are running low',
    itemRejected: '{{total}} changes failed to upload',
    memberItemRejected: '{{total}} changes by your team were not applied',
    orderReceived: '{{total}} orders received',
    body: 'Tap to see them.',
  },
};
