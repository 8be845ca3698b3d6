import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';
import {
  COMPACT_MAX_FONT_SCALE,
  PRIMARY_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type Palette,
} from '@/theme/tokens';

import { Icon } from './Icon';
import { getContentColor, Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'inverse' | 'plain';

export function getButtonColors(
  palette: Palette,
  variant: ButtonVariant,
): { fill: string; border: string; content: ContentColor } {
  const dangerFill = palette.tones.danger.fill;
  const colors = {
    primary: { fill: palette.primary, border: palette.primary, content: 'onPrimary' },
    secondary: { fill: palette.surface, border: palette.border, content: 'default' },
    danger: { fill: dangerFill, border: dangerFill, content: 'danger' },
    inverse: { fill: palette.text, border: palette.text, content: 'inverse' },
    plain: { fill: 'transparent', border: 'transparent', content: 'primary' },
  } as const;
  return colors[variant];
}

const SIZES = {
  compact: { text: 'captionStrong', iconSize: 18 },
  regular: { text: 'bodyStrong', iconSize: 20 },
  large: { text: 'button', iconSize: 20 },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  /** The default is `large` for the primary variant, otherwise `regular`. `compact` fits three in a row. */
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shown at the right end, such as the amount to charge. */
  detail?: string;
  isLoading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'primary' ? 'large' : 'regular',
  icon,
  detail,
  isLoading,
  disabled,
  fill,
}: ButtonProps) {
  const palette = usePalette();
  // A disabled primary button often says why, so it turns grey instead of fading.
  const isGrey = variant === 'primary' && disabled && !isLoading;
  const colors = isGrey
    ? ({ fill: palette.border, border: palette.border, content: 'secondary' } as const)
    : getButtonColors(palette, variant);
  return (
    <Touchable
      aria-label={detail ? `${label} ${detail}` : label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        fill && (size === 'compact' ? styles.fillFromLabel : styles.fill),
        isGrey && styles.opaque,
        { backgroundColor: colors.fill, borderColor: colors.border },
      ]}
    >
      {isLoading && (
        <ActivityIndicator size={18} color={getContentColor(palette, colors.content)} />
      )}
      {icon && !isLoading && (
        <Icon name={icon} size={SIZES[size].iconSize} color={colors.content} />
      )}
      <Text
        variant={SIZES[size].text}
        color={colors.content}
        align={detail ? 'left' : 'center'}
        fill={Boolean(detail)}
        style={styles.label}
        {...(size === 'compact' && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="button" color={colors.content}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  compact: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  regular: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  large: {
    gap: SPACING.sm,
    minHeight: PRIMARY_ACTION_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
  fill: { flex: 1 },
  fillFromLabel: { flexGrow: 1, flexShrink: 1 },
  opaque: { opacity: 1 },
  label: { flexShrink: 1 },
});
