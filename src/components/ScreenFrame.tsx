import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHorizontalInset, useTheme } from '../design';
import { ToastHost } from './ToastHost';

interface ScreenFrameProps {
  header: ReactNode;
  /** Pinned below the content. Toasts appear above it. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A separate component, so that a focus change does not re-render the screen. */
function FocusedToast(): ReactNode {
  return useIsFocused() ? <ToastHost /> : null;
}

/** Keeps a screen clear of the status bar, display cutouts and the keyboard. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useHorizontalInset();
  return (
    // Android draws edge to edge and does not resize the window for the keyboard.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingHorizontal, paddingTop: insets.top },
      ]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        <FocusedToast />
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
