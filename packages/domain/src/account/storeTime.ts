import { getBusinessDate, getLocalDateTime } from '../core/time';
import type { DocumentReader } from '../documents/types';
import { PROFILE_ID } from '../shapes/account';
import type { ItemHeader } from '../shapes/item';

/** The store's calendar day on which the item was created. */
export function getItemBusinessDate(item: ItemHeader, documents: DocumentReader): string {
  return getBusinessDate({ timestampMs: item.createdAtMs, timezone: getStoreTimezone(documents) });
}

/** The time at which `businessDate` begins in the store's timezone. */
export function getBusinessDayStartMs(businessDate: string, documents: DocumentReader): number {
  const timezone = getStoreTimezone(documents);
  const getOffsetMs = (timestampMs: number) =>
    Date.parse(`${getLocalDateTime({ timestampMs, timezone })}Z`) - timestampMs;
  const utcStartMs = Date.parse(businessDate);
  // The offset is read again at the first estimate, since daylight saving can change it in between.
  return utcStartMs - getOffsetMs(utcStartMs - getOffsetMs(utcStartMs));
}

/** The default applies only while the server is still loading the profile. */
export function getStoreTimezone(documents: DocumentReader): string {
  return documents.getDocument('profile', PROFILE_ID)?.timezone ?? 'America/Mexico_City';
}
