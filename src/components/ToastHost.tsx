import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import {
  createEntrance,
  shadow,
  spacing,
  StrokeIcon,
  TextButton,
  ThemedText,
  TOUCH_TARGET,
  useTheme,
  type IconName,
} from '../design';
import { useAppStore, useTranslate, type ToastMessage } from '../state';

const TOAST_ICONS: Record<ToastMessage['kind'], IconName | null> = {
  copied: 'success',
  copyFailed: 'error',
  favoriteLimit: 'error',
  favoriteRemoved: null,
  saveFailed: 'error',
  shareFailed: 'error',
};

/** Shows the current toast at the bottom of its parent. `useToastLifecycle` dismisses it. */
export function ToastHost(): ReactNode {
  const { colors } = useTheme();
  const translate = useTranslate();
  const toast = useAppStore(state => state.toast);
  const restoreFavorite = useAppStore(state => state.restoreFavorite);
  if (!toast) return null;

  const { kind, removedFavorite } = toast;
  const icon = TOAST_ICONS[kind];
  return (
    <View style={styles.anchor}>
      <Animated.View
        entering={createEntrance()}
        key={kind}
        style={[
          styles.toast,
          { backgroundColor: colors.text },
          !removedFavorite && styles.toastWithoutAction,
        ]}
      >
        {icon && <StrokeIcon color="background" name={icon} size={16} />}
        <ThemedText color="background" style={styles.message} variant="label">
          {translate(`toast.${kind}`)}
        </ThemedText>
        {removedFavorite && (
          <TextButton
            color="accentInverse"
            label={translate('toast.undo')}
            onPress={() => restoreFavorite(removedFavorite)}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    alignItems: 'center',
    bottom: spacing.lg,
    end: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    start: spacing.lg,
  },
  message: { paddingVertical: spacing.sm },
  toast: {
    alignItems: 'center',
    borderRadius: TOUCH_TARGET / 2,
    boxShadow: shadow.floating,
    flexDirection: 'row',
    gap: 10,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.screen,
  },
  // Taps reach the controls underneath.
  toastWithoutAction: { pointerEvents: 'none' },
});
