import { createStore, type StoreApi } from 'zustand';

export interface ToastMessage {
  id: number;
  kind: 'success' | 'error';
  text: string;
}

interface ToastState {
  toast?: ToastMessage;
  showSuccess: (text: string) => void;
  showError: (text: string) => void;
  dismiss: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  let lastId = 0;

  return createStore<ToastState>(set => ({
    showSuccess: text => set({ toast: { id: ++lastId, kind: 'success', text } }),
    showError: text => set({ toast: { id: ++lastId, kind: 'error', text } }),
    dismiss: () => set({ toast: undefined }),
  }));
}
