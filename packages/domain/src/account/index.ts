import { profileUpdate } from './storeProfile';

export * from './callables';
export * from './documents';
export * from './phoneLetter';
export * from './storeProfile';

export const accountItemTypes = { 'profile.update': profileUpdate };

export type AccountErrorCode =
  | 'wrong_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'store_missing'
  | 'other_store'
  | 'outbox_not_empty';
