import type { OutboxItem } from '../shapes/item';

/**
 * `pending` items can still reach the server, so they block sign-out. `undeliverable` items cannot until
 * the member's access is restored, so they stay in storage and sign-out is allowed.
 */
export type MemberOutboxStatus = 'empty' | 'pending' | 'undeliverable';

/** `items` are the member's own. */
export function getMemberOutboxStatus(
  member: { active: boolean },
  items: readonly Pick<OutboxItem, 'isRejected' | 'lastError'>[],
): MemberOutboxStatus {
  if (items.length === 0) return 'empty';
  const queuedErrors = items.filter((item) => !item.isRejected).map((item) => item.lastError);
  if (queuedErrors.includes('session_expired')) return 'undeliverable';
  if (member.active) return 'pending';
  return queuedErrors.length === 0 || queuedErrors.includes('permission_denied')
    ? 'undeliverable'
    : 'pending';
}
