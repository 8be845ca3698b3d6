import { createStore } from 'zustand/vanilla';

export interface Toast {
  message: string;
  /** Such as Undo. */
  action?: { label: string; onPress(): void };
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  toast: (Toast & { id: number }) | undefined;
  confirmation: (ConfirmationRequest & { onAnswer(isConfirmed: boolean): void }) | undefined;
  showToast(toast: Toast): void;
  hideToast(): void;
  askConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /** Answers the open confirmation, if any, with false. */
  dismissConfirmation(): void;
}

export type FeedbackStore = ReturnType<typeof createFeedbackStore>;

export function createFeedbackStore() {
  let toastCount = 0;
  return createStore<FeedbackState>((set, get) => ({
    toast: undefined,
    confirmation: undefined,
    showToast: (toast) => set({ toast: { ...toast, id: ++toastCount } }),
    hideToast: () => set({ toast: undefined }),
    dismissConfirmation: () => get().confirmation?.onAnswer(false),

    askConfirmation(request) {
      get().dismissConfirmation();
      return new Promise((resolve) => {
        const onAnswer = (isConfirmed: boolean) => {
          set({ confirmation: undefined });
          resolve(isConfirmed);
        };
        set({ confirmation: { ...request, onAnswer } });
      });
    },
  }));
}
