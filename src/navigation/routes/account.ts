import { PinScreen } from '@/screens/auth/PinScreen';
import { AccountDeletionScreen } from '@/screens/settings/AccountDeletionScreen';
import { ReceiptSettingsScreen } from '@/screens/settings/ReceiptSettingsScreen';
import { ScaleSettingsScreen } from '@/screens/settings/ScaleSettingsScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StoreDeletionScreen } from '@/screens/settings/StoreDeletionScreen';
import { StoreDetailsScreen } from '@/screens/settings/StoreDetailsScreen';
import { InviteScreen } from '@/screens/team/InviteScreen';
import { MemberScreen } from '@/screens/team/MemberScreen';
import { NewMemberScreen } from '@/screens/team/NewMemberScreen';
import { ReviewListScreen } from '@/screens/team/ReviewListScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';

import type { RouteTable } from '../routeTable';

/** The routes of RootNavigator, which are shown instead of the store's. */
export type AuthParams = {
  SignIn: undefined;
  /** `unfinishedEmail` names an account whose store was never created. */
  SignUp: { unfinishedEmail: string } | undefined;
  PasswordReset: { email: string };
  Join: undefined;
  Lock: undefined;
  Unlock: { memberId: string };
  RequiredPin: undefined;
  Deactivated: undefined;
};

export interface AccountParams extends AuthParams {
  Team: undefined;
  NewMember: undefined;
  Member: { memberId: string };
  Invite: { inviteId: string };
  ReviewList: undefined;
  Settings: undefined;
  Pin: { locksAfterSaving: boolean } | undefined;
  StoreDetails: undefined;
  ReceiptSettings: undefined;
  ScaleSettings: undefined;
  StoreDeletion: undefined;
  AccountDeletion: undefined;
}

export const accountRoutes: RouteTable<Omit<AccountParams, keyof AuthParams>> = {
  Team: { component: TeamScreen, permission: 'manageStore' },
  NewMember: { component: NewMemberScreen, permission: 'manageStore' },
  Member: { component: MemberScreen, permission: 'manageStore' },
  Invite: { component: InviteScreen, permission: 'manageStore' },
  ReviewList: { component: ReviewListScreen, permission: 'manageStore' },
  Settings: { component: SettingsScreen },
  Pin: { component: PinScreen },
  StoreDetails: { component: StoreDetailsScreen, permission: 'manageStore' },
  ReceiptSettings: { component: ReceiptSettingsScreen, permission: 'manageStore' },
  ScaleSettings: { component: ScaleSettingsScreen, permission: 'manageStore' },
  StoreDeletion: { component: StoreDeletionScreen, permission: 'manageStore' },
  AccountDeletion: { component: AccountDeletionScreen },
};
