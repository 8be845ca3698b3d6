export * from './callables';
export * from './documents';
export * from './subscription';

export type BillingErrorCode =
  'purchase_refused' | 'purchase_pending' | 'purchase_incomplete' | 'payer_email_refused';
