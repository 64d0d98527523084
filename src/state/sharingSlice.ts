import type { SharingSlice, SliceContext } from './appState';

export function createSharingSlice({ get, dependencies }: SliceContext): SharingSlice {
  return {
    copyText: async text => {
      try {
        await dependencies.clipboard.copy(text);
        get().showToast({ kind: 'copied' });
      } catch {
        get().showToast({ kind: 'copyFailed' });
      }
    },

    shareText: async text => {
      try {
        await dependencies.shareSheet.share(text);
      } catch {
        get().showToast({ kind: 'shareFailed' });
      }
    },
  };
}
