import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ConfirmationDialog } from '@/components/organisms/ConfirmationDialog';
import { useAppContext } from '@/hooks/appContext';
import { RADIUS } from '@/theme/tokens';

const TOAST_DURATION_MS = 4500;

/** Shows the app's toast and confirmation dialog. */
export function FeedbackHost() {
  const { toast, confirmation, hideToast } = useStore(useAppContext().feedbackStore);
  const { top } = useSafeAreaInsets();
  return (
    <>
      {confirmation && <ConfirmationDialog {...confirmation} />}
      {toast && (
        // At the top, the toast covers neither the pinned action nor the keyboard.
        <Portal key={toast.id}>
          <Snackbar
            visible
            duration={TOAST_DURATION_MS}
            action={toast.action}
            onDismiss={hideToast}
            wrapperStyle={[styles.wrapper, { top }]}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: 'auto', paddingBottom: 0 },
  toast: { borderRadius: RADIUS.card },
});
