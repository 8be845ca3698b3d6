import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { blockSecondTap } from '../DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Takes a quick second tap too. Only for a control that stays where it is when pressed, such as a key. */
  isRepeatable?: boolean;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({ style, disabled, isRepeatable, onPress, ...props }: TouchableProps) {
  function handlePress(event: GestureResponderEvent): void {
    if (!isRepeatable) blockSecondTap(event);
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
