import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { useSessionStage, type SessionStage } from '@/hooks/account/useSessionStage';
import { useSession } from '@/hooks/appContext';
import { DeactivatedScreen } from '@/screens/account/DeactivatedScreen';
import { JoinScreen } from '@/screens/account/JoinScreen';
import { LoadFailureScreen } from '@/screens/account/LoadFailureScreen';
import { LockScreen } from '@/screens/account/LockScreen';
import { PasswordResetScreen } from '@/screens/account/PasswordResetScreen';
import { RequiredPinScreen } from '@/screens/account/RequiredPinScreen';
import { SessionEndedScreen } from '@/screens/account/SessionEndedScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { SignUpScreen } from '@/screens/account/SignUpScreen';
import { StoreDeletedScreen } from '@/screens/account/StoreDeletedScreen';
import { UnlockScreen } from '@/screens/account/UnlockScreen';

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
  Exclude<SessionStage, 'active' | 'failed'>,
  Partial<Record<keyof AuthParams, ComponentType>>
> = {
  signedOut: { ...ENROLMENT_SCREENS, SignUp: SignUpScreen },
  locked: { Lock: LockScreen, Unlock: UnlockScreen, ...ENROLMENT_SCREENS },
  pinRequired: { RequiredPin: RequiredPinScreen },
  deactivated: { Deactivated: DeactivatedScreen },
  sessionEnded: { SessionEnded: SessionEndedScreen },
  storeDeleted: { StoreDeleted: StoreDeletedScreen },
};

export function RootNavigator() {
  const stage = useSessionStage();
  const memberId = useSession((state) => state.session?.activeMemberId);
  if (stage === 'active') return <StoreNavigator key={memberId} />;
  if (stage === 'failed') return <LoadFailureScreen />;
  return (
    <AuthStack.Navigator key={stage} screenOptions={STACK_SCREEN_OPTIONS}>
      {Object.entries(STAGE_SCREENS[stage]).map(([name, component]) => (
        <AuthStack.Screen key={name} name={name} component={component} />
      ))}
    </AuthStack.Navigator>
  );
}
