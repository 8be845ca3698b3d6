export * from './documents';
export * from './stockChanges';

export const inventoryItemTypes = {};

export type InventoryErrorCode = never;
