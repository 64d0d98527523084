export { selectCatalog, type DrawResult, type ToastMessage } from './appState';
export { createAppStore } from './createAppStore';
export { AppStoreContext, useAppStore, useTranslate } from './useAppStore';
