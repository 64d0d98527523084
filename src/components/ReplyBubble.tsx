import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import {
  LocaleScope,
  spacing,
  Surface,
  ThemedText,
  TOUCH_TARGET,
  useWindowClass,
  type ColorName,
} from '../design';
import { useAppStore, useTranslate } from '../state';

interface ReplyBubbleProps {
  text: string;
  /** The locale of `text`, which may differ from the interface's. */
  localeCode: string;
  color?: ColorName;
  header?: ReactNode;
  /** The start of the bottom row. */
  details: ReactNode;
  /** The end of the bottom row. */
  buttons: ReactNode;
  /** Offers removal as an accessibility action, for a bubble that can be swiped away. */
  onRemove?: () => void;
}

/** A reply in its own language and direction. A long press shares it. */
export function ReplyBubble({
  text,
  localeCode,
  color,
  header,
  details,
  buttons,
  onRemove,
}: ReplyBubbleProps): ReactNode {
  const { isNarrow, isTablet } = useWindowClass();
  const translate = useTranslate();
  const shareText = useAppStore(state => state.shareText);

  const shareAction = { name: 'share', label: translate('reply.share') };
  const removeAction = { name: 'remove', label: translate('favorites.remove') };
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === shareAction.name) shareText(text);
    if (nativeEvent.actionName === removeAction.name) onRemove?.();
  }

  return (
    <Surface color={color} shape="bubble" style={styles.bubble}>
      {header}
      <Pressable
        accessibilityActions={onRemove ? [shareAction, removeAction] : [shareAction]}
        accessibilityLanguage={localeCode}
        accessibilityRole="text"
        onAccessibilityAction={handleAccessibilityAction}
        onLongPress={() => shareText(text)}
        style={({ pressed }) => [styles.text, pressed && styles.textPressed]}
      >
        <LocaleScope localeCode={localeCode}>
          <ThemedText variant={isTablet ? 'replyLarge' : 'reply'}>{text}</ThemedText>
        </LocaleScope>
      </Pressable>
      <View style={isNarrow ? styles.footerStacked : styles.footer}>
        <View style={[styles.details, isNarrow ? styles.detailsStacked : styles.detailsInline]}>
          {details}
        </View>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  bubble: { paddingBottom: 6, paddingHorizontal: spacing.lg },
  buttons: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 2,
    justifyContent: 'flex-end',
    marginEnd: -6,
  },
  details: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
  },
  detailsInline: { flex: 1, paddingVertical: 6 },
  detailsStacked: { marginVertical: spacing.sm },
  footer: { alignItems: 'center', flexDirection: 'row' },
  footerStacked: { paddingBottom: spacing.xs },
  text: { minHeight: TOUCH_TARGET, paddingBottom: 2, paddingTop: 14 },
  textPressed: { opacity: 0.7 },
});
