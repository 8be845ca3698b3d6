import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { PRIMARY_ACTION_HEIGHT, RADIUS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { BUTTON_CONTENT_COLORS, useButtonFillStyles, type ButtonVariant } from './Button';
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
  const fillStyles = useButtonFillStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fillStyles[variant]]}
    >
      <Icon
        name={icon}
        size={24}
        color={variant === 'plain' ? 'default' : BUTTON_CONTENT_COLORS[variant]}
      />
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
  regular: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  large: { width: PRIMARY_ACTION_HEIGHT, height: PRIMARY_ACTION_HEIGHT },
});
