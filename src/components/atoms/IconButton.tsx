import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';
import { PRIMARY_ACTION_HEIGHT, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { getButtonColors, type ButtonVariant } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'regular' | 'large';
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  disabled,
  isRepeatable,
}: IconButtonProps) {
  const colors = getButtonColors(usePalette(), variant);
  const sideLength = size === 'large' ? PRIMARY_ACTION_HEIGHT : TOUCH_TARGET_SIZE;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[
        styles.button,
        {
          width: sideLength,
          height: sideLength,
          backgroundColor: colors.fill,
          borderColor: colors.border,
        },
      ]}
    >
      <Icon name={icon} size={24} color={variant === 'plain' ? 'default' : colors.content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
