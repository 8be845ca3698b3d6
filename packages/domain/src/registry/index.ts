export * from './callables';
export * from './flagSummary';
export * from './itemApproval';
export * from './itemSummary';
export * from './itemTypes';
export * from './itemWrites';
export * from './retention';
