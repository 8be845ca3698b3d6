export * from './summaryChanges';
export * from './uncostedSales';
