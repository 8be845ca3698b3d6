export * from './incomeEntries';
