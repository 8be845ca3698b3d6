import {
  formatQuantity,
  getPackageEquivalent,
  type BaseUnit,
  type Product,
} from '@marchante/domain';

import { useTranslation } from '@/i18n/useTranslation';

import { useFormat } from '../useFormat';

export function useStockFormat() {
  const { t } = useTranslation();
  const { formatStock } = useFormat();

  /** `2 cajas + 6`, or undefined when the quantity fills no package. */
  function formatEquivalent(product: Product, quantityMilli: number): string | undefined {
    const equivalent = getPackageEquivalent(product, quantityMilli);
    if (!equivalent) return undefined;
    const { presentation, packageCount, remainderMilli } = equivalent;
    const packages =
      presentation.kind === 'box'
        ? t('inventory.boxes', { count: packageCount })
        : `${packageCount} × ${presentation.label}`;
    return remainderMilli === 0
      ? packages
      : `${packages} + ${formatQuantity(remainderMilli, product.baseUnit)}`;
  }

  return {
    formatEquivalent,
    /** `54 pzas · 2 cajas + 6`. */
    formatStockWithEquivalent: (product: Product, quantityMilli: number) =>
      [formatStock(quantityMilli, product.baseUnit), formatEquivalent(product, quantityMilli)]
        .filter(Boolean)
        .join(' · '),
    /** `+24 pzas` or `−0.750 kg`. */
    formatDelta: (deltaMilli: number, unit: BaseUnit) =>
      `${deltaMilli > 0 ? '+' : ''}${formatStock(deltaMilli, unit)}`,
  };
}
