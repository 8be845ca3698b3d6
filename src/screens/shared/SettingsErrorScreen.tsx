import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { LIGHT_PALETTE, SPACING } from '@/theme/tokens';

/** Tells the developer which setting a build lacks. It renders without the app's providers and fonts. */
export function SettingsErrorScreen({ message }: { message: string }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.screen}>
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: LIGHT_PALETTE.background,
  },
  message: { color: LIGHT_PALETTE.text },
});
