export * from './assumptions';
export * from './customerImportPlan';
export * from './importColumns';
export * from './importPlan';
export * from './importTable';
export type { TierRule } from './planWholesale';
export * from './productReversal';
export type { ImportInput } from './RowReader';
export type { SkippedRow, SkipReason } from './skippedRow';
