export * from './documents';

export const purchasingItemTypes = {};

export type PurchasingErrorCode = never;
