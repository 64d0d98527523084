import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { LocaleScope, useScopeLocaleCode } from './LocaleScope';
import { Surface } from './Surface';
import { ThemedText } from './ThemedText';
import { maxWidth, radius, shadow, spacing } from './tokens';
import { useTheme } from './useTheme';

interface MessageDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  dismissLabel: string;
  /** Called by the dismiss button and by Android's Back. */
  onDismiss: () => void;
  confirmAction?: ActionButtonProps;
}

export function MessageDialog({
  isVisible,
  title,
  message,
  dismissLabel,
  onDismiss,
  confirmAction,
}: MessageDialogProps): ReactNode {
  const { colors } = useTheme();
  const localeCode = useScopeLocaleCode();
  return (
    <Modal
      animationType="fade"
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onDismiss}
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      transparent
      visible={isVisible}
    >
      {/* A modal is a separate native root, so it needs its own insets and direction. */}
      <SafeAreaProvider style={{ backgroundColor: colors.scrim }}>
        <SafeAreaView style={styles.backdrop}>
          <LocaleScope localeCode={localeCode} style={styles.frame}>
            <Surface style={styles.dialog}>
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                <ThemedText role="heading" variant="subheading">
                  {title}
                </ThemedText>
                <ThemedText color="textMuted" variant="body">
                  {message}
                </ThemedText>
                <View style={styles.actions}>
                  <ActionButton
                    label={dismissLabel}
                    onPress={onDismiss}
                    style={styles.action}
                    variant={confirmAction ? 'secondary' : 'primary'}
                  />
                  {confirmAction && <ActionButton {...confirmAction} style={styles.action} />}
                </View>
              </ScrollView>
            </Surface>
          </LocaleScope>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  backdrop: { alignItems: 'center', flex: 1, justifyContent: 'center', padding: spacing.screen },
  content: { gap: spacing.sm, padding: spacing.screen },
  dialog: { borderRadius: radius.bubble, boxShadow: shadow.floating, flexShrink: 1 },
  frame: { flexShrink: 1, maxWidth: maxWidth.dialog, width: '100%' },
});
