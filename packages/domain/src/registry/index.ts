export * from './callables';
export * from './itemTypes';
export * from './itemWrites';
export * from './retention';
