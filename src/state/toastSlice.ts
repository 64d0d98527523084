import type { SliceContext, ToastSlice } from './appState';

export function createToastSlice({ set }: SliceContext): ToastSlice {
  return {
    toast: null,
    showToast: toast => set({ toast }),
    dismissToast: () => set({ toast: null }),
  };
}
