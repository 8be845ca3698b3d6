import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ConfirmationDialog } from '@/components/organisms/ConfirmationDialog';
import { Toast } from '@/components/organisms/Toast';
import { OverlayHost } from '@/components/templates/OverlayHost';
import { useAppContext } from '@/hooks/appContext';

/** Shows the app's confirmation dialog and toast over `children`, the screens. */
export function FeedbackHost({ children }: { children: ReactNode }) {
  return (
    <>
      <OverlayHost>
        {children}
        <CurrentConfirmation />
      </OverlayHost>
      {/* Outside OverlayHost, it also stays above a sheet that opens later. */}
      <CurrentToast />
      <DoubleTapGuard />
    </>
  );
}

function CurrentConfirmation() {
  const confirmation = useStore(useAppContext().feedbackStore, (state) => state.confirmation);
  return confirmation ? <ConfirmationDialog {...confirmation} /> : null;
}

function CurrentToast() {
  const { toast, hideToast } = useStore(useAppContext().feedbackStore);
  return toast ? <Toast key={toast.id} {...toast} onDismiss={hideToast} /> : null;
}
