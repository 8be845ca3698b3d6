export { checkDueSubscriptions } from './checkDueSubscriptions';
export * from './planCallables';
