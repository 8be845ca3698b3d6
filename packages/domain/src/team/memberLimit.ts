import { getInviteStatus } from './inviteCode';
import { PLANS, type Plan } from '../access/plans';
import type { StoreDocument } from '../documents/types';

export interface Team {
  members: readonly StoreDocument<'members'>[];
  invites: readonly StoreDocument<'invites'>[];
}

/** Counts active staff and pending invites for new members. The owner is not counted. */
export function countSeats({ members, invites }: Team, nowMs: number): number {
  const memberIds = new Set(members.map((member) => member.id));
  const activeStaff = members.filter((member) => member.active && member.role !== 'owner');
  const newMemberInvites = invites.filter(
    (invite) => getInviteStatus(invite, nowMs) === 'pending' && !memberIds.has(invite.memberId),
  );
  return activeStaff.length + newMemberInvites.length;
}

export function hasFreeSeat(plan: Plan, seatCount: number): boolean {
  const { memberLimit } = PLANS[plan];
  return memberLimit === null || seatCount < memberLimit;
}
