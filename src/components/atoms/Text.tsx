import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { createThemedStyles, mapStyles } from '@/theme/themedStyles';
import { TONES, TYPOGRAPHY, type Palette } from '@/theme/tokens';

import { joinUnits } from '../joinUnits';

const CONTENT_COLORS = [
  'default',
  'secondary',
  'primary',
  'onPrimary',
  'inverse',
  ...TONES,
] as const;

export type ContentColor = (typeof CONTENT_COLORS)[number];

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

export const useContentColorStyles = createThemedStyles((palette) =>
  mapStyles(CONTENT_COLORS, (color) => ({ color: getContentColor(palette, color) })),
);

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
  children,
  ...props
}: TextProps) {
  const colorStyles = useContentColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'display' ? 1.15 : 1.6}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color],
        align && styles[align],
        fill && styles.fill,
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { fontVariant: ['tabular-nums'] },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  // Without `minWidth`, a long word such as a payment's reference widens the text past its row.
  fill: { flex: 1, minWidth: 0 },
});
