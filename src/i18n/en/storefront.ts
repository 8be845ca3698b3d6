import type { storefront as spanish } from '../es/storefront';

export const storefront: typeof spanish = {
  settings: {
    publish: 'Publish my store',
    isPublished: 'Store published',
    published: 'Anyone with the link can see it',
    unpublished: 'Nobody can see it for now',
    introTitle: 'Your catalog, in one link',
    introMessage:
      'Customers see your prices and order by WhatsApp. They never see your costs or your stock.',
    offline:
      'Publishing or changing the number requires a connection. You can still choose products.',
    products: 'Published products',
    productCount: '{{publishedCount}} of {{totalCount}}',
    noProducts: 'Your store looks empty. Choose the products that you want to show.',
    phoneNumber: 'WhatsApp for orders',
    phoneNumberMissing: 'No number',
    phoneNumberHint: 'Anyone who visits your store can see it.',
    qrCode: "Your store's QR code",
    share: 'Share link',
    shareText: 'See what {{name}} sells and order by WhatsApp: {{url}}',
    delayHint: 'Prices and sold-out marks update within a minute of your changes uploading.',
  },
  products: {
    publishAll: 'Publish all',
    hideAll: 'Hide all',
    publishedCount: 'Published: {{publishedCount}} of {{totalCount}}',
    published_one: '{{count}} product published',
    published_other: '{{count}} products published',
    hidden_one: '{{count}} product hidden',
    hidden_other: '{{count}} products hidden',
    soldOut: 'Shows as sold out',
    emptyTitle: 'No products yet',
    emptyMessage: 'Add them in Products, then come back to publish them.',
  },
  preview: {
    title: 'Preview',
    reload: 'Reload',
  },
  errors: {},
  itemTypes: {
    'publication.update': 'Online store products',
  },
};
