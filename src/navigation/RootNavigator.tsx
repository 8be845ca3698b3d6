import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '@/hooks/appContext';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { StoreNavigator } from './StoreNavigator';

const AuthStack = createNativeStackNavigator();

export function RootNavigator() {
  const memberId = useSession((state) => state.workspace?.member.id);
  if (memberId) return <StoreNavigator key={memberId} />;
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
    </AuthStack.Navigator>
  );
}
