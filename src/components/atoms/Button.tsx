import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { createThemedStyles } from '@/theme/themedStyles';
import { usePalette } from '@/theme/themes';
import {
  COMPACT_MAX_FONT_SCALE,
  PRIMARY_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '@/theme/tokens';

import { Icon } from './Icon';
import { getContentColor, Text, type ContentColor } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'inverse' | 'plain';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ContentColor> = {
  primary: 'onPrimary',
  secondary: 'default',
  danger: 'danger',
  inverse: 'inverse',
  plain: 'primary',
};

const getFillStyle = (backgroundColor: string, borderColor = backgroundColor) => ({
  backgroundColor,
  borderColor,
});

export const useButtonFillStyles = createThemedStyles((palette) => ({
  primary: getFillStyle(palette.primary),
  secondary: getFillStyle(palette.surface, palette.border),
  danger: getFillStyle(palette.tones.danger.fill),
  inverse: getFillStyle(palette.text),
  plain: getFillStyle('transparent'),
  grey: { ...getFillStyle(palette.border), opacity: 1 },
}));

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
  const fillStyles = useButtonFillStyles();
  // A disabled primary button often says why, so it turns grey instead of fading.
  const isGrey = variant === 'primary' && disabled && !isLoading;
  const color = isGrey ? 'secondary' : BUTTON_CONTENT_COLORS[variant];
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
        fillStyles[isGrey ? 'grey' : variant],
      ]}
    >
      {isLoading && <ActivityIndicator color={getContentColor(palette, color)} />}
      {icon && !isLoading && <Icon name={icon} size={SIZES[size].iconSize} color={color} />}
      <Text
        variant={SIZES[size].text}
        color={color}
        align={detail ? 'left' : 'center'}
        fill={Boolean(detail)}
        style={styles.label}
        {...(size === 'compact' && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
      >
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="button" color={color}>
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
  label: { flexShrink: 1 },
});
