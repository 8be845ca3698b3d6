import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import type { Choice } from './choice';
import { Row } from '../atoms/Stack';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface SegmentedControlProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <Row
      gap="none"
      align="stretch"
      role="radiogroup"
      style={[styles.track, { backgroundColor: palette.muted }]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-label={choice.label}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: palette.raised, borderColor: palette.border },
            ]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'default' : 'secondary'}
              align="center"
            >
              {choice.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xs, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.key,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
