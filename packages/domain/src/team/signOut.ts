import type { OutboxItem } from '../shapes/item';

/**
 * `pending` items can still reach the server, so they block sign-out. The others allow it, and stay in storage:
 * `undeliverable` items until the member's access is restored, and `rejected` ones for the owner to settle.
 */
export type MemberOutboxStatus = 'empty' | 'pending' | 'undeliverable' | 'rejected';

/** `items` are the member's own. */
export function getMemberOutboxStatus(
  member: { active: boolean; isSessionEnded: boolean },
  items: readonly Pick<OutboxItem, 'isRejected' | 'lastError'>[],
): MemberOutboxStatus {
  if (items.length === 0) return 'empty';
  const queuedErrors = items.filter((item) => !item.isRejected).map((item) => item.lastError);
  if (queuedErrors.length === 0) return 'rejected';
  if (member.isSessionEnded || queuedErrors.includes('session_expired')) return 'undeliverable';
  return !member.active && queuedErrors.includes('permission_denied') ? 'undeliverable' : 'pending';
}
