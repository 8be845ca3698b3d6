export * from './documents';

export const billingCallables = {};

export type BillingErrorCode = never;
