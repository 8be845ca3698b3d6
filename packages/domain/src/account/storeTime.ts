import { getBusinessDate } from '../core/time';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { ItemHeader } from '../shapes/item';

/** The store's calendar day on which the item was created. */
export function getItemBusinessDate(item: ItemHeader, documents: DocumentReader): string {
  return getBusinessDate({ timestampMs: item.createdAtMs, timezone: getStoreTimezone(documents) });
}

/** The default applies only while the server is still loading the profile. */
export function getStoreTimezone(documents: DocumentReader): string {
  return documents.getDocument('profile', PROFILE_ID)?.timezone ?? 'America/Mexico_City';
}
