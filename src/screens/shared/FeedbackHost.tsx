import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { ConfirmationDialog } from '@/components/organisms/ConfirmationDialog';
import { Toast } from '@/components/organisms/Toast';
import { OverlayHost } from '@/components/templates/OverlayHost';
import { useSessionStage } from '@/hooks/account/useSessionStage';
import { useAppContext, useSession } from '@/hooks/appContext';

/** A confirmation and a toast's action belong to the workspace that showed them, so no other member can use them. */
function useFeedbackCleanup(): void {
  const { feedbackStore } = useAppContext();
  const isActive = useSessionStage() === 'active';
  const workspace = useSession((state) => state.workspace);

  useEffect(() => {
    if (!isActive) return undefined;
    return () => {
      const { toast, hideToast, dismissConfirmation } = feedbackStore.getState();
      dismissConfirmation();
      if (toast?.action) hideToast();
    };
  }, [feedbackStore, isActive, workspace]);
}

/** Shows the app's confirmation dialog and toast over `children`, the screens. */
export function FeedbackHost({ children }: { children: ReactNode }) {
  useFeedbackCleanup();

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
