export { mercadoPagoReturn } from './mercadoPagoReturn';
export { mercadoPagoWebhook } from './mercadoPagoWebhook';
