import type { DocumentKey } from './types';
import type { ErrorCode } from '../core/errorCodes';

export const MAX_UPLOAD_ITEM_COUNT = 100;
/** Keeps the trigger event well under its 512 KB limit. firestore.rules enforces it too. */
export const MAX_UPLOAD_BYTE_COUNT = 200_000;

/** The only document that a phone writes. */
export interface Upload {
  authorId: string;
  /** A JSON array of Items in sequence order. */
  itemsJson: string;
}

export interface DocumentVersion extends DocumentKey {
  version: number;
  /** The document's `memberId`, which tells a member who reads only their own whether to request it. */
  memberId?: string;
}

export interface ItemOutcome {
  itemId: string;
  /** Null when the item was applied. */
  rejection: ErrorCode | null;
}

/** The items without an outcome start at `failedItemId`, or at a schemaVersion that the server does not know. */
export interface UploadResult {
  outcomes: ItemOutcome[];
  changedDocuments: DocumentVersion[];
  /** The item that failed on the server this time. The phone sends it again. */
  failedItemId?: string;
}
