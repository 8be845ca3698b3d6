export const storefront = {
  settings: {
    publish: 'Publicar mi tienda',
    isPublished: 'Tienda publicada',
    published: 'Cualquiera con el enlace puede verla',
    unpublished: 'Nadie puede verla por ahora',
    introTitle: 'Tu catálogo, en un enlace',
    introMessage:
      'Tus clientes ven tus precios y te piden por WhatsApp. Nunca ven tus costos ni tus existencias.',
    offline: 'Requiere conexión para publicar o cambiar el número. Sí puedes elegir productos.',
    products: 'Productos publicados',
    productCount: '{{publishedCount}} de {{totalCount}}',
    noProducts: 'Tu tienda se ve vacía. Elige los productos que quieres mostrar.',
    phoneNumber: 'WhatsApp para pedidos',
    phoneNumberMissing: 'Sin número',
    phoneNumberHint: 'Aparece en tu tienda, a la vista de todos.',
    qrCode: 'Código QR de tu tienda',
    share: 'Compartir enlace',
    shareText: 'Mira los productos de {{name}} y pide por WhatsApp: {{url}}',
    delayHint:
      'Cuando se suben tus cambios, los precios y los agotados se actualizan en un minuto.',
  },
  products: {
    publishAll: 'Publicar todos',
    hideAll: 'Ocultar todos',
    publishedCount: 'Publicados: {{publishedCount}} de {{totalCount}}',
    published_one: 'Se publicó {{count}} producto',
    published_other: 'Se publicaron {{count}} productos',
    hidden_one: 'Se ocultó {{count}} producto',
    hidden_other: 'Se ocultaron {{count}} productos',
    soldOut: 'Se ve como agotado',
    emptyTitle: 'Aún no tienes productos',
    emptyMessage: 'Agrégalos en Productos y vuelve para publicarlos.',
  },
  preview: {
    title: 'Vista previa',
    reload: 'Actualizar',
  },
  errors: {},
  itemTypes: {
    'publication.update': 'Productos de la tienda en línea',
  },
};
