import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { DARK_PALETTE, FONTS, LIGHT_PALETTE, type Palette } from './tokens';

function createTheme(isDark: boolean) {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const paperBase = isDark ? MD3DarkTheme : MD3LightTheme;
  const navigationBase = isDark ? DarkTheme : DefaultTheme;
  const { background, surface, muted, border, text, secondaryText, primary, onPrimary, tones } =
    palette;

  const paper = {
    ...paperBase,
    palette,
    roundness: 3,
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...paperBase.colors,
      primary,
      onPrimary,
      background,
      surface,
      primaryContainer: tones.accent.fill,
      onPrimaryContainer: tones.accent.text,
      onBackground: text,
      onSurface: text,
      surfaceVariant: muted,
      onSurfaceVariant: secondaryText,
      outline: border,
      outlineVariant: border,
      error: tones.danger.text,
      inverseSurface: text,
      inverseOnSurface: background,
      inversePrimary: (isDark ? LIGHT_PALETTE : DARK_PALETTE).primary,
      backdrop: 'rgba(0, 0, 0, 0.5)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
  const navigation = {
    ...navigationBase,
    colors: { ...navigationBase.colors, primary, background, card: surface, text, border },
  };
  return { paper, navigation };
}

export const THEMES = { light: createTheme(false), dark: createTheme(true) };

export function usePalette(): Palette {
  return useTheme<typeof THEMES.light.paper>().palette;
}
