import { profileUpdate } from './storeProfile';

export * from '../team';
export * from './callables';
export * from './documents';
export * from './phoneLetter';
export * from './signUp';
export * from './storeProfile';

export const accountItemTypes = { 'profile.update': profileUpdate };

export type AccountErrorCode =
  | 'wrong_credentials'
  | 'email_in_use'
  | 'weak_password'
  | 'recent_sign_in_required'
  | 'store_missing'
  | 'other_store'
  | 'outbox_not_empty'
  | 'invite_not_found'
  | 'invite_expired'
  | 'invite_used'
  | 'invite_for_other_member'
  | 'member_limit_reached'
  | 'owner_not_editable'
  | 'wrong_pin'
  | 'pin_delayed'
  | 'pin_disabled';
