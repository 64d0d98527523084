import type { ReactNode } from 'react';

import { MessageDialog } from '../design';
import { useAppStore, useTranslate } from '../state';
import { useToastLifecycle } from './useToastLifecycle';

/** The notices that belong to no one screen. */
export function AppNotices(): ReactNode {
  const translate = useTranslate();
  const isCorruptNoticeVisible = useAppStore(state => state.isCorruptNoticeVisible);
  const dismissCorruptNotice = useAppStore(state => state.dismissCorruptNotice);
  useToastLifecycle();

  return (
    <MessageDialog
      dismissLabel={translate('common.ok')}
      isVisible={isCorruptNoticeVisible}
      message={translate('launch.corruptMessage')}
      onDismiss={dismissCorruptNotice}
      title={translate('launch.corruptTitle')}
    />
  );
}
