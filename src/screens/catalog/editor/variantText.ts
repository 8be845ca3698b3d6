import { formatMoney, parseMoney } from '@marchante/domain';
import type { TFunction } from 'i18next';

const MAX_LISTED_COUNT = 3;

/** `22 Negro, 23 Negro, 24 Negro y 2 más`. */
export function formatShortList(t: TFunction, texts: readonly string[]): string {
  const list = texts.slice(0, MAX_LISTED_COUNT).join(', ');
  const otherCount = texts.length - MAX_LISTED_COUNT;
  return otherCount > 0 ? t('catalog.variants.listWithOthers', { list, otherCount }) : list;
}

/** Undefined for a blank or unreadable amount. */
export function formatTypedAmount(text: string | null): string | undefined {
  const cents = parseMoney(text ?? '');
  return cents === undefined ? undefined : formatMoney(cents);
}
