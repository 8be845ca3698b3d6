import { useAppContext } from './appContext';

export function useFeedback() {
  const { showToast, hideToast, askConfirmation, dismissConfirmation } =
    useAppContext().feedbackStore.getState();
  return { showToast, hideToast, askConfirmation, dismissConfirmation };
}
