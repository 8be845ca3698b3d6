import { useAppContext } from './appContext';

export function useFeedback() {
  const { showToast, hideToast, askConfirmation } = useAppContext().feedbackStore.getState();
  return { showToast, hideToast, askConfirmation };
}
