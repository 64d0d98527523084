import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAppStore, useTranslate, type ToastMessage } from '../state';

const CONFIRMATION_TIMEOUT_MS = 2000;
const ERROR_TIMEOUT_MS = 5000;
const UNDO_TIMEOUT_MS = 7000;
const SCREEN_READER_UNDO_TIMEOUT_MS = 60000;

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

function getTimeout(toast: ToastMessage, isScreenReaderEnabled: boolean): number {
  if (toast.removedFavorite) {
    return isScreenReaderEnabled ? SCREEN_READER_UNDO_TIMEOUT_MS : UNDO_TIMEOUT_MS;
  }
  return toast.kind === 'copied' ? CONFIRMATION_TIMEOUT_MS : ERROR_TIMEOUT_MS;
}

/** Announces each toast and dismisses it after its timeout, whichever screen shows it. */
export function useToastLifecycle(): void {
  const translate = useTranslate();
  const toast = useAppStore(state => state.toast);
  const dismissToast = useAppStore(state => state.dismissToast);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!toast) return undefined;
    const message = translate(`toast.${toast.kind}`);
    AccessibilityInfo.announceForAccessibility(
      toast.removedFavorite ? `${message}. ${translate('toast.undo')}` : message
    );
    const timer = setTimeout(dismissToast, getTimeout(toast, isScreenReaderEnabled));
    return () => clearTimeout(timer);
  }, [dismissToast, isScreenReaderEnabled, toast, translate]);
}
