import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/theme/tokens';

import { blockSecondTap } from '../DoubleTapGuard';
import { useToastOffset } from '../toastOffset';

const TOAST_DURATION_MS = 4500;

interface ToastProps {
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

/** A short message above the tab bar, the pinned action and the keyboard. */
export function Toast({ message, action, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();
  const bottom = Math.max(useToastOffset(), insets.bottom);
  return (
    <Snackbar
      visible
      duration={TOAST_DURATION_MS}
      action={
        action && {
          label: action.label,
          onPress(event) {
            blockSecondTap(event);
            action.onPress();
          },
        }
      }
      onDismiss={onDismiss}
      maxFontSizeMultiplier={1.6}
      // Without an action it lets touches through, so that a keypad under it stays usable.
      pointerEvents={action ? 'box-none' : 'none'}
      testID="toast"
      wrapperStyle={[styles.wrapper, { paddingBottom: bottom }]}
      style={styles.toast}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { maxWidth: 560, alignSelf: 'center' },
  toast: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
