export * from './accessRule';
export * from './permissions';
export * from './plans';
