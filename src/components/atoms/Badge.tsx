import { StyleSheet } from 'react-native';

import type { IconName } from '@/theme/icons';
import { usePalette } from '@/theme/themes';
import { RADIUS, type Tone } from '@/theme/tokens';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Ends a long name in an ellipsis. By default the label wraps. */
  isSingleLine?: boolean;
  /** Makes the badge a small button, with a full-size touch target. */
  onPress?(): void;
}

export function Badge({ label, tone = 'neutral', icon, isSingleLine, onPress }: BadgeProps) {
  const backgroundColor = usePalette().tones[tone].fill;
  const badge = (
    <Row gap="xs" style={[styles.badge, onPress && styles.pressable, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text
        variant="label"
        color={tone}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.shrink}
      >
        {label}
      </Text>
    </Row>
  );
  if (!onPress) return badge;
  return (
    <Touchable aria-label={label} hitSlop={10} onPress={() => onPress()} style={styles.shrink}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill, flexShrink: 1 },
  pressable: { paddingVertical: 6 },
  shrink: { flexShrink: 1 },
});
