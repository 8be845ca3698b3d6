import { StyleSheet } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function Chip({ label, isSelected, onPress }: ChipProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor: isSelected ? palette.primary : palette.muted }]}
    >
      <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'secondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
