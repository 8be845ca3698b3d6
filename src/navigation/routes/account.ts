import { PinScreen } from '@/screens/account/PinScreen';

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
  SessionEnded: undefined;
  StoreDeleted: undefined;
};

export interface AccountParams extends AuthParams {
  Pin: { locksAfterSaving: boolean } | undefined;
}

export const accountRoutes: RouteTable<Omit<AccountParams, keyof AuthParams>> = {
  Pin: { component: PinScreen },
};
