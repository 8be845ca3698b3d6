export * from './starterProducts';
export type { StarterUnit, Trade } from './types';
