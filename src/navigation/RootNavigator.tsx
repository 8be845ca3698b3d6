import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { useSession } from '@/hooks/appContext';
import { useSessionStage, type SessionStage } from '@/hooks/auth/useSessionStage';
import { DeactivatedScreen } from '@/screens/auth/DeactivatedScreen';
import { JoinScreen } from '@/screens/auth/JoinScreen';
import { LockScreen } from '@/screens/auth/LockScreen';
import { PasswordResetScreen } from '@/screens/auth/PasswordResetScreen';
import { RequiredPinScreen } from '@/screens/auth/RequiredPinScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { UnlockScreen } from '@/screens/auth/UnlockScreen';

import type { AuthParams } from './routes/account';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import { StoreNavigator } from './StoreNavigator';

const AuthStack = createNativeStackNavigator();

const ENROLMENT_SCREENS = {
  SignIn: SignInScreen,
  PasswordReset: PasswordResetScreen,
  Join: JoinScreen,
};

/** The first screen of each stage is its initial route. */
const STAGE_SCREENS: Record<
  Exclude<SessionStage, 'active'>,
  Partial<Record<keyof AuthParams, ComponentType>>
> = {
  signedOut: { ...ENROLMENT_SCREENS, SignUp: SignUpScreen },
  locked: { Lock: LockScreen, Unlock: UnlockScreen, ...ENROLMENT_SCREENS },
  pinRequired: { RequiredPin: RequiredPinScreen },
  deactivated: { Deactivated: DeactivatedScreen },
};

export function RootNavigator() {
  const stage = useSessionStage();
  const memberId = useSession((state) => state.session?.activeMemberId);
  if (stage === 'active') return <StoreNavigator key={memberId} />;
  return (
    <AuthStack.Navigator key={stage} screenOptions={STACK_SCREEN_OPTIONS}>
      {Object.entries(STAGE_SCREENS[stage]).map(([name, component]) => (
        <AuthStack.Screen key={name} name={name} component={component} />
      ))}
    </AuthStack.Navigator>
  );
}
