import {
  formatQuantity,
  formatQuantityWithUnit,
  isMeasuredUnit,
  type BaseUnit,
} from '@marchante/domain';
import type { TFunction } from 'i18next';

/** `24 pzas` or `9.250 kg`. */
export function formatStock(t: TFunction, milli: number, unit: BaseUnit): string {
  return isMeasuredUnit(unit)
    ? formatQuantityWithUnit(milli, unit)
    : t('common.pieces', { count: Math.abs(milli) / 1000, quantity: formatQuantity(milli, unit) });
}
