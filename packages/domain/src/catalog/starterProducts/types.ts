import type { BaseUnit, TaxRate } from '../../shapes/product';

export type Trade = 'groceries' | 'produce' | 'clothing' | 'hardware';

export type StarterLanguage = 'es' | 'en';

/** A bunch and a pair are pieces with their own label. */
export type StarterUnit = BaseUnit | 'bunch' | 'pair';

export interface StarterOptions {
  /** In place of the category's. */
  taxRate?: TaxRate;
  /** Makes it a model. */
  sizes?: readonly string[];
}

export interface StarterCategory {
  name: Record<StarterLanguage, string>;
  taxRate: TaxRate;
  rows: [spanishName: string, englishName: string, unit: StarterUnit, options?: StarterOptions][];
}
