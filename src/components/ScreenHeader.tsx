import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, spacing } from '../design';
import { useTranslate } from '../state';

interface ScreenHeaderProps {
  /** Shows the back button. */
  onBack?: () => void;
  /** Shows the settings button. */
  onOpenSettings?: () => void;
  children?: ReactNode;
}

/** Drawn in JavaScript, so that it wraps at large text sizes and mirrors with its `LocaleScope`. */
export function ScreenHeader({ onBack, onOpenSettings, children }: ScreenHeaderProps): ReactNode {
  const translate = useTranslate();
  return (
    <View style={[styles.header, onBack && styles.headerWithBack]}>
      {onBack && (
        <IconButton
          color="text"
          icon="back"
          label={translate('common.back')}
          onPress={onBack}
          size={26}
        />
      )}
      <View style={styles.content}>{children}</View>
      {onOpenSettings && (
        <IconButton icon="settings" label={translate('settings.title')} onPress={onOpenSettings} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: spacing.sm },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 52,
    paddingEnd: 7,
    paddingStart: spacing.screen,
  },
  headerWithBack: { paddingStart: 2 },
});
