export * from './cart';
export * from './cartEntry';
export * from './cartPayments';
export * from './likelyTenders';
export * from './lineDescription';
export * from './newProductForm';
export * from './productChoices';
export * from './scaleLabel';
