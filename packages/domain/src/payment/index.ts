export * from './paymentTotals';
