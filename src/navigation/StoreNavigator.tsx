import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useTradeQuestion } from '@/hooks/account/useTradeQuestion';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { AutomaticPrinting } from '@/screens/printing/AutomaticPrinting';

import { GuardedScreen } from './GuardedScreen';
import { SecondaryTab } from './SecondaryTab';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';
import { TabBar } from './TabBar';
import { useMemberRoutes } from './useMemberRoutes';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const TAB_SCREEN_OPTIONS = { headerShown: false };

function TabNavigator() {
  const { tabRoutes, stackRoutes } = useMemberRoutes();
  return (
    <Tabs.Navigator screenOptions={TAB_SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      {tabRoutes.map(([name, route]) => (
        <Tabs.Screen key={name} name={name}>
          {() =>
            name === 'Checkout' ? (
              <GuardedScreen {...route} />
            ) : (
              <SecondaryTab>
                <GuardedScreen {...route} />
              </SecondaryTab>
            )
          }
        </Tabs.Screen>
      ))}
      <Tabs.Screen name="More">
        {() => (
          <SecondaryTab>
            <MoreScreen routes={Object.fromEntries(stackRoutes)} />
          </SecondaryTab>
        )}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

/** The screens of a signed-in member. */
export function StoreNavigator() {
  const { stackRoutes } = useMemberRoutes();
  useTradeQuestion();
  return (
    <>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {stackRoutes.map(([name, route]) => (
          <Stack.Screen key={name} name={name}>
            {() => <GuardedScreen {...route} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      <AutomaticPrinting />
    </>
  );
}
