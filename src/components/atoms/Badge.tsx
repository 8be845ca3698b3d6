import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { createThemedStyles, mapStyles } from '@/theme/themedStyles';
import { RADIUS, SPACING, TONES, type Tone } from '@/theme/tokens';

import { Icon } from './Icon';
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
  const style = [styles.badge, useToneFillStyles()[tone]];
  const content = (
    <>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text
        variant="label"
        color={tone}
        numberOfLines={isSingleLine ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      aria-label={label}
      hitSlop={10}
      onPress={() => onPress()}
      style={[style, styles.pressable]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  pressable: { paddingVertical: 6 },
  label: { flexShrink: 1 },
});

const useToneFillStyles = createThemedStyles(({ tones }) =>
  mapStyles(TONES, (tone) => ({ backgroundColor: tones[tone].fill })),
);
