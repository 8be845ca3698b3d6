import './shared/globalOptions';

export * from './account';
export * from './billing';
export * from './catalog';
export * from './invoices';
export * from './mercadoPago';
export * from './notifications';
export * from './storefront';
export * from './team';
export * from './terminals';
export * from './sync';
