import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { LIGHT_PALETTE, RADIUS, SPACING, TYPOGRAPHY } from '@/theme/tokens';

/** Tells the developer which setting a build lacks. It renders without the app's providers and fonts. */
export function SettingsErrorScreen({ message }: { message: string }) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.screen}>
      <Text role="heading" style={styles.title}>
        This build lacks a setting
      </Text>
      <Text selectable style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: LIGHT_PALETTE.background,
  },
  title: { fontSize: TYPOGRAPHY.title.fontSize, fontWeight: 'bold', color: LIGHT_PALETTE.text },
  message: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    fontSize: TYPOGRAPHY.caption.fontSize,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    color: LIGHT_PALETTE.tones.danger.text,
    backgroundColor: LIGHT_PALETTE.tones.danger.fill,
  },
});
