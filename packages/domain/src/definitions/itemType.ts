import { z } from 'zod';

import type { AccessRule } from '../access/accessRule';
import type { ErrorCode } from '../core/errorCodes';
import type { AppError } from '../core/errors';
import type { DocumentChange } from '../documents/changes';
import type { DocumentReader } from '../documents/types';
import type { ReviewReason } from '../shapes/account';
import type { Item } from '../shapes/item';

export interface RetainedEffects {
  changes: DocumentChange[];
  reviewReasons: ReviewReason[];
}

/**
 * The rules of one kind of outbox item. Each function is pure and must accept missing documents: a phone
 * holds only what its member may read, and the server calls them repeatedly while it loads what they read.
 */
export interface ItemTypeDefinition<Payload = unknown> {
  payloadSchema: z.ZodType<Payload>;
  access: AccessRule;
  /**
   * Whether money has changed hands. The server then flags a failed access check instead of rejecting the
   * item, provided that the author's role can hold the permission.
   */
  recordsMoney?(payload: Payload): boolean;
  /** The payload holds the phone's next receipt number, which submitting the item uses up. */
  takesReceiptNumber?: true;
  /**
   * Thousands can be queued, so a launch applies them after its first screen. True only when the next sale
   * needs none of the item's changes.
   */
  isDeferredAtLaunch?(payload: Payload): boolean;
  /** Refuses the action before it happens. Runs only on the phone, before `getRejection`. */
  getPhoneRejection?(item: Item<Payload>, documents: DocumentReader): AppError | undefined;
  /** Runs on the phone before the item is queued, and on the server before it is applied. */
  getRejection?(item: Item<Payload>, documents: DocumentReader): ErrorCode | undefined;
  /**
   * What holds even when the server rejects the item: cash that moved, and documents that later items name.
   * It runs for every rejected attempt and whatever the author's access, and `getChanges` can run after it.
   */
  getRetainedEffects?(item: Item<Payload>, documents: DocumentReader): RetainedEffects | undefined;
  /** Reasons for the owner to review an applied item. Runs on the server. */
  getReviewReasons?(item: Item<Payload>, documents: DocumentReader): ReviewReason[];
  /**
   * Must not depend on whether the item is already applied: a phone can hold some of the changed
   * documents before it receives the outcome.
   */
  getChanges(item: Item<Payload>, documents: DocumentReader): DocumentChange[];
}

export function defineItemType<Payload>(
  definition: ItemTypeDefinition<Payload>,
): ItemTypeDefinition<Payload> {
  return definition;
}
