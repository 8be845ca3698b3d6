import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import type { Choice } from './choice';
import { Chip } from '../atoms/Chip';

interface ChipBarProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A filter: one row of chips that scrolls out to the page's edges. */
export function ChipBar<Value>({ choices, value, onChange }: ChipBarProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -6 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
