import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import {
  AppContext,
  useAppContext,
  usePreferences,
  useSession,
  WorkspaceContext,
  type AppContextValue,
} from './hooks/appContext';
import { i18n } from './i18n';
import { TranslationProvider } from './i18n/useTranslation';
import { NotificationHost } from './navigation/NotificationHost';
import { OrderLinkHost } from './navigation/OrderLinkHost';
import { RootNavigator } from './navigation/RootNavigator';
import { FeedbackHost } from './screens/shared/FeedbackHost';
import { RecoveryScreen } from './screens/shared/RecoveryScreen';
import type { AppRuntime } from './store/appRuntime';
import { createFeedbackStore } from './store/feedbackStore';
import { FONT_ASSETS } from './theme/fontAssets';
import { THEMES } from './theme/themes';

void SplashScreen.preventAutoHideAsync();

function createAppContext(runtime: AppRuntime): AppContextValue {
  return { ...runtime, feedbackStore: createFeedbackStore() };
}

/** A request reports its own lack of connection, so TanStack Query neither pauses nor retries it. */
function createQueryClient(): QueryClient {
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

export function App({ runtime }: { runtime: AppRuntime }) {
  const [context] = useState(() => createAppContext(runtime));
  const [queryClient] = useState(createQueryClient);

  // Android can destroy the screens and keep the process, whose sync engine keeps running.
  useEffect(
    () => () => {
      context.sessionStore.getState().lockSharedPhone();
      queryClient.clear();
    },
    [context, queryClient],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <TranslationProvider>
            <QueryClientProvider client={queryClient}>
              <AppContext value={context}>
                <ThemedApp />
              </AppContext>
            </QueryClientProvider>
          </TranslationProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Loads fonts, preferences and the stored session. `retry` runs it again after a storage failure. */
function useStartup() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { load } = useAppContext();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    load().then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [status, load]);

  return {
    status: areFontsLoaded || fontError ? status : 'loading',
    retry: () => setStatus('loading'),
  };
}

function ThemedApp() {
  const { status, retry } = useStartup();
  const workspace = useSession((state) => state.workspace);
  const language = usePreferences((state) => state.language);
  const themePreference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme();
  const isDark = (themePreference === 'system' ? systemScheme : themePreference) === 'dark';
  const theme = isDark ? THEMES.dark : THEMES.light;

  useEffect(() => void i18n.changeLanguage(language), [language]);
  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;
  // Sheets render in FeedbackHost's portal, so every context that they use is above it.
  return (
    <WorkspaceContext value={workspace}>
      <NavigationContainer
        theme={theme.navigation}
        documentTitle={{ formatter: () => 'Marchante' }}
      >
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <ErrorBoundary
          fallbackRender={(props) => (
            <PaperProvider theme={theme.paper}>
              <RecoveryScreen {...props} />
            </PaperProvider>
          )}
        >
          <PaperProvider key={workspace?.member.id} theme={theme.paper}>
            <FeedbackHost>
              {status === 'failed' ? (
                <RecoveryScreen resetErrorBoundary={retry} />
              ) : (
                <RootNavigator />
              )}
            </FeedbackHost>
            {workspace && <NotificationHost />}
          </PaperProvider>
        </ErrorBoundary>
        <OrderLinkHost />
      </NavigationContainer>
    </WorkspaceContext>
  );
}
