import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/theme/themes';
import { TYPOGRAPHY, type Palette, type Tone } from '@/theme/tokens';

export type ContentColor = 'default' | 'secondary' | 'primary' | 'onPrimary' | 'inverse' | Tone;

export function getContentColor(palette: Palette, color: ContentColor): string {
  switch (color) {
    case 'default':
      return palette.text;
    case 'secondary':
      return palette.secondaryText;
    case 'inverse':
      return palette.background;
    case 'primary':
    case 'onPrimary':
      return palette[color];
    default:
      return palette.tones[color].text;
  }
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ContentColor;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  align,
  fill,
  style,
  ...props
}: TextProps) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.15 : 1.6}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: getContentColor(palette, color), textAlign: align },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  // Without `minWidth`, a long word such as a payment's reference widens the text past its row.
  fill: { flex: 1, minWidth: 0 },
});
