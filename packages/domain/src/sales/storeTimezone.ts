import { PROFILE_ID } from '../account/documents';
import type { DocumentReader } from '../documents/types';

/** The default applies only while the server is still loading the profile. */
export function getStoreTimezone(documents: DocumentReader): string {
  return documents.getDocument('profile', PROFILE_ID)?.timezone ?? 'America/Mexico_City';
}
