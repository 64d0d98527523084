import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radius,
  spacing,
  StrokeIcon,
  ThemedText,
  TouchTarget,
  useTheme,
  useWindowClass,
} from '../design';
import { useAppStore, useTranslate } from '../state';

interface CopyButtonProps {
  text: string;
  /** The one-based index that distinguishes this button for a screen reader. */
  replyNumber: number;
}

export function CopyButton({ text, replyNumber }: CopyButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact, isNarrow } = useWindowClass();
  // On a small phone the icon's width is needed for the playful hint.
  const showsIcon = isNarrow || !isCompact;
  const translate = useTranslate();
  const copyText = useAppStore(state => state.copyText);
  return (
    <TouchTarget
      label={translate('reply.copyLabel', { number: replyNumber })}
      onPress={() => copyText(text)}
      style={styles.target}
    >
      <View style={[styles.button, { backgroundColor: colors.surfaceMuted }]}>
        {showsIcon && <StrokeIcon color="text" name="copy" size={16} />}
        <ThemedText variant="label">{translate('reply.copy')}</ThemedText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.sm,
    flexDirection: 'row',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: spacing.md,
  },
  target: { flexShrink: 1 },
});
