export * from './priceCart';
