import { StyleSheet, type TextStyle } from 'react-native';

import { usePalette } from './themes';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './tokens';

/**
 * Returns a hook for styles that depend on the palette. They are created once for each theme, since a style that
 * keeps its identity is neither flattened nor compared again.
 */
export function createThemedStyles<Styles extends Record<string, TextStyle>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  return function useThemedStyles() {
    return usePalette() === DARK_PALETTE ? darkStyles : lightStyles;
  };
}

/** One style for each of `names`. */
export function mapStyles<Name extends string>(
  names: readonly Name[],
  buildStyle: (name: Name) => TextStyle,
): Record<Name, TextStyle> {
  const entries = names.map((name) => [name, buildStyle(name)]);
  return Object.fromEntries(entries) as Record<Name, TextStyle>;
}
