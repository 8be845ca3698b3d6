import type { z } from 'zod';

import { accountItemTypes } from '../account';
import { catalogItemTypes } from '../catalog';
import { customerItemTypes } from '../customers';
import type { ItemTypeDefinition } from '../definitions/itemType';
import type { DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import { expenseItemTypes } from '../expenses';
import { inventoryItemTypes } from '../inventory';
import { invoiceItemTypes } from '../invoices';
import { layawayItemTypes } from '../layaways';
import { upgradeItem } from '../migrations/upgrade';
import { pricingItemTypes } from '../pricing';
import { purchasingItemTypes } from '../purchasing';
import { saleItemTypes } from '../sales';
import { getItemType, type Item, type ItemHeader } from '../shapes/item';
import { shiftItemTypes } from '../shifts';
import { storefrontItemTypes } from '../storefront';
import { teamItemTypes } from '../team';
import { terminalItemTypes } from '../terminals';

/** Keyed by `<entity>.<op>`. */
export const ITEM_TYPES = {
  ...accountItemTypes,
  ...catalogItemTypes,
  ...customerItemTypes,
  ...expenseItemTypes,
  ...inventoryItemTypes,
  ...invoiceItemTypes,
  ...layawayItemTypes,
  ...pricingItemTypes,
  ...purchasingItemTypes,
  ...saleItemTypes,
  ...shiftItemTypes,
  ...storefrontItemTypes,
  ...teamItemTypes,
  ...terminalItemTypes,
};

export type ItemType = keyof typeof ITEM_TYPES;
export type ItemPayload<Type extends ItemType> = z.output<
  (typeof ITEM_TYPES)[Type]['payloadSchema']
>;

export function splitItemType(type: ItemType): Pick<ItemHeader, 'entity' | 'op'> {
  const [entity, op] = type.split('.') as [string, ItemHeader['op']];
  return { entity, op };
}

export function isItemOfType<Type extends ItemType>(
  item: Item,
  type: Type,
): item is Item<ItemPayload<Type>> {
  return getItemType(item) === type;
}

export function getItemTypeDefinition(item: ItemHeader): ItemTypeDefinition | undefined {
  const definitions: Record<string, ItemTypeDefinition> = ITEM_TYPES;
  return definitions[getItemType(item)];
}

/** Returns the item in the current format, or undefined when its type is unknown or its payload is malformed. */
export function parseItem(storedItem: Item): Item | undefined {
  try {
    const item = upgradeItem(storedItem);
    const payload = getItemTypeDefinition(item)?.payloadSchema.safeParse(item.payload);
    return payload?.success ? { ...item, payload: payload.data } : undefined;
  } catch {
    // A migration step throws on a malformed payload.
    return undefined;
  }
}

/**
 * What a phone shows for a queued item, whose payload has passed its schema. A return whose sale is not cached
 * has no changes, but its cash has still left the drawer.
 */
export function getDocumentChanges(item: Item, documents: DocumentReader): DocumentChange[] {
  const definition = getItemTypeDefinition(item);
  const changes = definition?.getChanges(item, documents) ?? [];
  return changes.length > 0
    ? changes
    : (definition?.getRetainedEffects?.(item, documents)?.changes ?? []);
}
