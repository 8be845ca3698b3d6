import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '@/theme/icons';

import { useContentColorStyles, type ContentColor } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/**
 * Decorative: the control around it carries the label. App loads the font before the first screen, so the glyph
 * needs none of the library component's loading state.
 */
export const Icon = memo(function Icon({ name, size = 22, color = 'default' }: IconProps) {
  const colorStyles = useContentColorStyles();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, colorStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(MaterialCommunityIcons.glyphMap[name] as number)}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: MaterialCommunityIcons.getFontFamily() },
});
