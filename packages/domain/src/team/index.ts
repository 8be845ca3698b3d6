import { rejectedItemDelete } from './rejectedItems';

export * from './callables';
export * from './inviteCode';
export * from './memberAccess';
export * from './memberChanges';
export * from './memberLimit';
export * from './memberStatus';
export * from './pin';
export * from './rejectedItems';
export * from './signOut';

export const teamItemTypes = { 'rejectedItem.delete': rejectedItemDelete };
