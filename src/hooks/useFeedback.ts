import { useAppContext } from './appContext';

export function useFeedback() {
  const { showToast, askConfirmation } = useAppContext().feedbackStore.getState();
  return { showToast, askConfirmation };
}
