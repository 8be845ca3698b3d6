import { profileUpdate } from './storeProfile';

export * from './callables';
export * from './phoneLetter';
export * from './signUp';
export * from './storeProfile';
export * from './storeTime';

export const accountItemTypes = { 'profile.update': profileUpdate };
