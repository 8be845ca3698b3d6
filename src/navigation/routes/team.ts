import { InviteScreen } from '@/screens/team/InviteScreen';
import { MemberScreen } from '@/screens/team/MemberScreen';
import { NewMemberScreen } from '@/screens/team/NewMemberScreen';
import { RejectedItemsScreen } from '@/screens/team/RejectedItemsScreen';
import { ReviewListScreen } from '@/screens/team/ReviewListScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';

import type { RouteTable } from '../routeTable';

export interface TeamParams {
  Team: undefined;
  NewMember: undefined;
  Member: { memberId: string };
  Invite: { inviteId: string };
  ReviewList: undefined;
  RejectedItems: undefined;
}

export const teamRoutes: RouteTable<TeamParams> = {
  Team: { component: TeamScreen, permission: 'manageStore' },
  NewMember: { component: NewMemberScreen, permission: 'manageStore' },
  Member: { component: MemberScreen, permission: 'manageStore' },
  Invite: { component: InviteScreen, permission: 'manageStore' },
  ReviewList: { component: ReviewListScreen, permission: 'manageStore' },
  RejectedItems: { component: RejectedItemsScreen, permission: 'manageStore' },
};
