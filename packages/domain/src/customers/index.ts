export * from './creditChanges';
export * from './documents';
export * from './unitPrice';

export const customerItemTypes = {};

export type CustomerErrorCode = never;
