import {createStore, type StoreApi} from 'zustand/vanilla';

type Toast = {message: string; tone: 'confirmation' | 'error'};

export type ToastStore = StoreApi<{
  toast: Toast | null;
  showToast: (message: string, tone?: Toast['tone']) => void;
  dismissToast: () => void;
}>;

export function createToastStore(): ToastStore {
  return createStore(set => ({
    toast: null,
    showToast: (message, tone = 'confirmation') =>
      set({toast: {message, tone}}),
    dismissToast: () => set({toast: null}),
  }));
}
