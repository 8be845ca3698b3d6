export { createStore } from './createStore';
export { deleteAccount } from './deleteAccount';
export { deleteStore, purgeStore } from './deleteStore';
export { getAccountStatus } from './getAccountStatus';
export { getServerTime } from './getServerTime';
export { registerPhone } from './registerPhone';
export { repairClaims } from './repairClaims';
