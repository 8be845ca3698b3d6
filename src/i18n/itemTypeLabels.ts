import type { ItemType } from '@marchante/domain';
import type { TFunction } from 'i18next';

import { es } from './translations';

const LABELLED_TYPES: Record<ItemType, string> = es.itemTypes;

/** Names an outbox item type, such as `sale.create`, for the user. */
export function getItemTypeLabel(t: TFunction, itemType: string): string {
  return itemType in LABELLED_TYPES
    ? t(`itemTypes.${itemType as ItemType}`)
    : t('sync.unknownItem');
}
