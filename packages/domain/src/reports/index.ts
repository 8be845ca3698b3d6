export * from './dayComparison';
export * from './daySales';
export * from './losses';
export * from './netResult';
export * from './productResults';
export * from './unsoldStock';
