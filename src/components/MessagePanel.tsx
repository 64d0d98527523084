import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  ActionButton,
  maxWidth,
  radius,
  spacing,
  StrokeIcon,
  Surface,
  ThemedText,
  useTheme,
  useWindowClass,
  type ActionButtonProps,
  type ColorName,
  type IconName,
} from '../design';

interface MessagePanelProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  message?: string;
  actions: ActionButtonProps[];
}

function BubbleIllustration({
  icon,
  iconColor,
}: Pick<MessagePanelProps, 'icon' | 'iconColor'>): ReactNode {
  const { colors } = useTheme();
  const lineColor = { backgroundColor: colors.surfaceMuted };
  return (
    <View aria-hidden style={styles.illustration}>
      <Surface color="surfaceMuted" shape="bubble" style={styles.backBubble} />
      <Surface shape="bubble" style={styles.frontBubble}>
        <View style={[styles.line, lineColor]} />
        <View style={[styles.line, styles.shortLine, lineColor]} />
        <View style={styles.icon}>
          <StrokeIcon color={iconColor} isFilled={icon === 'favorite'} name={icon} size={26} />
        </View>
      </Surface>
    </View>
  );
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function MessagePanel({
  icon,
  iconColor,
  title,
  message,
  actions,
}: MessagePanelProps): ReactNode {
  const { isShort, isWide, isNarrow } = useWindowClass();
  const hasRoomForIllustration = !isNarrow && !(isShort && isWide);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.panel}>
        {hasRoomForIllustration && <BubbleIllustration icon={icon} iconColor={iconColor} />}
        <ThemedText
          isCentered
          style={!isNarrow && styles.title}
          variant={message ? 'subheading' : 'reply'}
        >
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText color="textMuted" isCentered variant="body">
            {message}
          </ThemedText>
        )}
        <View style={styles.actions}>
          {actions.map(action => (
            <ActionButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm, maxWidth: '100%', minWidth: 160 },
  backBubble: {
    height: 80,
    position: 'absolute',
    start: 0,
    top: 8,
    transform: [{ rotate: '-7deg' }],
    width: 158,
  },
  container: { flexGrow: 1, justifyContent: 'center' },
  frontBubble: {
    bottom: 0,
    end: 0,
    gap: 9,
    height: 94,
    padding: spacing.lg,
    position: 'absolute',
    width: 168,
  },
  icon: { bottom: 10, end: 14, position: 'absolute' },
  illustration: { height: 134, marginBottom: spacing.sm, width: 190 },
  line: { borderRadius: radius.pill, height: 9 },
  panel: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.md,
    maxWidth: maxWidth.dialog,
    padding: spacing.xxl,
    width: '100%',
  },
  shortLine: { width: '60%' },
  // Narrow enough to split a short sentence into two even lines.
  title: { maxWidth: 232 },
});
