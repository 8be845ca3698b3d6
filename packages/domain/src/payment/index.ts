export * from './cashRounding';
export * from './nonIncome';
export * from './paymentTotals';
