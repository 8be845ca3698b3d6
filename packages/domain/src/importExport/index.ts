export * from './importColumns';
export * from './importPlan';
export * from './importTable';
export type { SkippedRow, SkipReason } from './skippedRow';
