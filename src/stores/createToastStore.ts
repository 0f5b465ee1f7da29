import { createStore, type StoreApi } from 'zustand';

interface ToastState {
  toast: { kind: 'success' | 'info' | 'error'; message: string } | null;
  /** Whether the focused screen has a floating button that toasts must clear. */
  isRaised: boolean;
  setIsRaised: (isRaised: boolean) => void;
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  showError: (message: string) => void;
  dismiss: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(set => ({
    toast: null,
    isRaised: false,
    setIsRaised: isRaised => set({ isRaised }),
    showSuccess: message => set({ toast: { kind: 'success', message } }),
    showInfo: message => set({ toast: { kind: 'info', message } }),
    showError: message => set({ toast: { kind: 'error', message } }),
    dismiss: () => set({ toast: null }),
  }));
}
