export * from './cart';
export * from './lineDescription';

export type CartErrorCode = 'cart_full' | 'held_carts_full' | 'credit_limit_exceeded';
