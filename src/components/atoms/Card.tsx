import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from '@/theme/themes';
import { RADIUS, SPACING } from '@/theme/tokens';

/** A padded surface that spaces its children. */
export function Card({ style, ...props }: ViewProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.surface, borderColor: palette.border },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
