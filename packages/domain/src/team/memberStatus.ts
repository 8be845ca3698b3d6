import { z } from 'zod';

import { DAY_MS } from '../core/time';
import type { Member } from '../shapes/account';

export const UPLOAD_PERIOD_DAY_COUNT = 30;

/** `uploadOnly` is a deactivated member whose phone can still deliver its queued sales. */
export const memberStatusSchema = z.enum(['active', 'uploadOnly', 'blocked']);
export type MemberStatus = z.infer<typeof memberStatusSchema>;

type StatusFields = Pick<Member, 'active' | 'uploadDeadlineMs'>;

export function getMemberStatus(member: StatusFields, nowMs: number): MemberStatus {
  if (member.active) return 'active';
  return nowMs < (member.uploadDeadlineMs ?? 0) ? 'uploadOnly' : 'blocked';
}

export function buildStatusFields(status: MemberStatus, nowMs: number): StatusFields {
  return {
    active: status === 'active',
    uploadDeadlineMs: status === 'uploadOnly' ? nowMs + UPLOAD_PERIOD_DAY_COUNT * DAY_MS : null,
  };
}
