interface PromotionValues {
  quantity: string;
  offer: string;
}

const spanish = {
  description: (storeName: string) => `Mira los productos y precios de ${storeName}.`,
  tagline: 'Elige y pide por WhatsApp',
  search: 'Buscar productos',
  categories: 'Categorías',
  all: 'Todo',
  uncategorized: 'Más productos',
  productCount: (count: number) =>
    `${count.toLocaleString('en-US')} ${count === 1 ? 'producto' : 'productos'}`,
  soldOut: 'Agotado',
  openPrice: 'Precio a consultar',
  from: 'Desde',
  showOffers: (count: number) => `Ver ${count} opciones`,
  back: 'Volver al catálogo',
  promotions: {
    bundle: ({ quantity, offer }: PromotionValues) => `${quantity} por ${offer}`,
    tier: ({ quantity, offer }: PromotionValues) => `${offer} desde ${quantity}`,
    multiBuy: ({ quantity, offer }: PromotionValues) => `${quantity}×${offer}`,
    percentage: ({ offer }: PromotionValues) => `${offer} menos`,
  },
  add: 'Agregar',
  remove: 'Quitar',
  pages: 'Páginas',
  previous: 'Anterior',
  next: 'Siguiente',
  pagePosition: (pageNumber: number, pageCount: number) => `${pageNumber} de ${pageCount}`,
  showAll: 'Ver todos los productos',
  order: 'Pedir por WhatsApp',
  greeting: 'Hola, quiero hacer un pedido:',
  showOrder: 'Ver pedido',
  orderTitle: 'Tu pedido',
  estimatedTotal: 'Total estimado',
  unknownTotal: 'Por confirmar',
  saving: (amount: string) => `Ya descuenta ${amount} de promociones.`,
  excludedOpenPrices: (names: string) => `No incluye lo que tiene precio a consultar: ${names}.`,
  excludedDeposits: 'No incluye el importe de los envases.',
  unavailableOffer: 'Ya no está disponible',
  unavailableLines: (count: number) =>
    count === 1
      ? 'Un producto del pedido ya no está disponible.'
      : `${count} productos del pedido ya no están disponibles.`,
  previousOffer: 'Antes:',
  orderChanged: 'La tienda hizo cambios. Revisa tu pedido antes de enviarlo.',
  orderFull: (limit: number) => `Un pedido lleva hasta ${limit} productos. Envía este y haz otro.`,
  quoteFailed: 'No pudimos revisar los precios. Revisa tu conexión y toca Enviar de nuevo.',
  orderLinkLabel: 'Ver el pedido:',
  sentOrderTitle: 'Pedido',
  openInApp: 'Abrir en Marchante',
  openInAppHint: '¿Atiendes esta tienda? Abre el pedido en tu app para cobrarlo.',
  orderHint: 'La tienda te confirma el total y la entrega por WhatsApp.',
  sendOrder: 'Enviar por WhatsApp',
  clearOrder: 'Vaciar pedido',
  close: 'Cerrar',
  priceNotice: 'Precios en pesos mexicanos, con impuestos incluidos.',
  otherLanguage: { code: 'en' as 'es' | 'en', name: 'English' },
  noResults: {
    title: 'No encontramos ese producto',
    message: 'Prueba con otra palabra o mira todo el catálogo.',
  },
  empty: {
    title: 'Aún no hay productos',
    message: 'La tienda está preparando su catálogo. Vuelve pronto.',
  },
  notFound: {
    title: 'No encontramos esta tienda',
    message: 'Revisa el enlace o pídeselo de nuevo a la tienda. Puede que no esté publicada.',
  },
  invalidOrder: {
    title: 'El enlace del pedido está incompleto',
    message: 'Ábrelo desde el mensaje de WhatsApp, o pide que lo envíen de nuevo.',
  },
  unavailable: {
    title: 'No pudimos abrir la tienda',
    message: 'Inténtalo de nuevo en un momento.',
  },
};

export type Messages = typeof spanish;

const english: Messages = {
  description: (storeName) => `See the products and prices of ${storeName}.`,
  tagline: 'Choose and order by WhatsApp',
  search: 'Search products',
  categories: 'Categories',
  all: 'All',
  uncategorized: 'More products',
  productCount: (count) =>
    `${count.toLocaleString('en-US')} ${count === 1 ? 'product' : 'products'}`,
  soldOut: 'Sold out',
  openPrice: 'Ask for the price',
  from: 'From',
  showOffers: (count) => `Show ${count} options`,
  back: 'Back to the catalog',
  promotions: {
    bundle: ({ quantity, offer }) => `${quantity} for ${offer}`,
    tier: ({ quantity, offer }) => `${offer} from ${quantity}`,
    multiBuy: ({ quantity, offer }) => `${quantity} for ${offer}`,
    percentage: ({ offer }) => `${offer} off`,
  },
  add: 'Add',
  remove: 'Remove',
  pages: 'Pages',
  previous: 'Previous',
  next: 'Next',
  pagePosition: (pageNumber, pageCount) => `${pageNumber} of ${pageCount}`,
  showAll: 'Show all products',
  order: 'Order by WhatsApp',
  greeting: 'Hello, I would like to order:',
  showOrder: 'View order',
  orderTitle: 'Your order',
  estimatedTotal: 'Estimated total',
  unknownTotal: 'To be confirmed',
  saving: (amount) => `Promotions already take off ${amount}.`,
  excludedOpenPrices: (names) => `It leaves out what has no price yet: ${names}.`,
  excludedDeposits: 'It leaves out container deposits.',
  unavailableOffer: 'No longer available',
  unavailableLines: (count) =>
    count === 1
      ? 'One product of the order is no longer available.'
      : `${count} products of the order are no longer available.`,
  previousOffer: 'Before:',
  orderChanged: 'The store made changes. Check your order before you send it.',
  orderFull: (limit) => `An order holds up to ${limit} products. Send this one and start another.`,
  quoteFailed: 'We could not check the prices. Check your connection and tap Send again.',
  orderLinkLabel: 'View the order:',
  sentOrderTitle: 'Order',
  openInApp: 'Open in Marchante',
  openInAppHint: 'Do you work at this store? Open the order in your app to charge it.',
  orderHint: 'The store confirms the total and the delivery by WhatsApp.',
  sendOrder: 'Send by WhatsApp',
  clearOrder: 'Clear order',
  close: 'Close',
  priceNotice: 'Prices are in Mexican pesos and include tax.',
  otherLanguage: { code: 'es', name: 'Español' },
  noResults: {
    title: 'We could not find that product',
    message: 'Try another word, or look through the whole catalog.',
  },
  empty: {
    title: 'No products yet',
    message: 'The store is preparing its catalog. Come back soon.',
  },
  notFound: {
    title: 'We could not find this store',
    message: 'Check the link, or ask the store for it again. It may not be published.',
  },
  invalidOrder: {
    title: 'The order link is incomplete',
    message: 'Open it from the WhatsApp message, or ask for it to be sent again.',
  },
  unavailable: {
    title: 'We could not open the store',
    message: 'Try again in a moment.',
  },
};

export const MESSAGES = { es: spanish, en: english };
