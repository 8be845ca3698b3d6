export * from './cart';
export * from './cartEntry';
export * from './cartPayments';
export * from './discount';
export * from './likelyTenders';
export * from './lineDescription';
export * from './newProductForm';
export * from './productChoices';
export * from './scaleLabel';

export type CartErrorCode = 'cart_full' | 'held_carts_full' | 'credit_limit_exceeded';
