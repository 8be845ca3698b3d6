import { StyleSheet, View } from 'react-native';

import { PRIMARY_ACTION_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';

import { Button } from '../atoms/Button';
import { ToastClearance } from '../atoms/ToastClearance';

/** A list's add action. It is the last child of a Screen whose layout is `fill`. */
export function FloatingButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <View style={styles.container}>
      <Button icon="plus" label={label} onPress={onPress} />
      <ToastClearance height={PRIMARY_ACTION_HEIGHT + SPACING.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)',
  },
});
