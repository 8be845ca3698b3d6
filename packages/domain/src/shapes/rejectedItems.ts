import type { ErrorCode } from '../core/errorCodes';

/** The latest rejected attempt of one user action, keyed by `getOriginalId`. */
export interface RejectedItem {
  /** The item's author. */
  memberId: string;
  itemType: string;
  /** The item as it arrived, so its payload can be malformed or in an earlier format. */
  itemJson: string;
  rejection: ErrorCode;
  /** Once true, a retry of the item has no effect and its phone deletes it. */
  isSettled: boolean;
  /** Null until `isSettled`. */
  settlement: { type: 'applied' | 'discarded'; settledAtMs: number } | null;
}

export interface RejectedItemDocuments {
  rejectedItems: RejectedItem;
}
