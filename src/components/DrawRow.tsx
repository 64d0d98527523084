import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  LocaleScope,
  spacing,
  STANDARD_TIMING,
  StrokeIcon,
  Surface,
  TextButton,
  ThemedText,
  TouchTarget,
} from '../design';
import { formatTime } from '../i18n';
import { useAppStore, useTranslate } from '../state';
import type { Draw } from '../storage';
import { ReplyCardList } from './ReplyCardList';

interface DrawRowProps {
  draw: Draw;
  isExpanded: boolean;
  onToggle: (drawId: string) => void;
}

/** Keeps the order of joined texts when their directions differ. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

function ExpandChevron({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '180deg' : '0deg', STANDARD_TIMING) }],
  }));
  return (
    <Animated.View style={rotationStyle}>
      <StrokeIcon name="expand" />
    </Animated.View>
  );
}

export const DrawRow = memo(function DrawRow({
  draw,
  isExpanded,
  onToggle,
}: DrawRowProps): ReactNode {
  const translate = useTranslate();
  const localeCode = useAppStore(state => state.locale.code);
  const deleteDraw = useAppStore(state => state.deleteDraw);

  const situationTitle = draw.situationTitleSnapshot ?? translate('results.general');
  const title =
    draw.query === null ? situationTitle : translate('common.quoted', { text: draw.query });
  const hasOwnTitle = draw.query !== null || draw.situationTitleSnapshot !== null;
  const details = [
    ...(draw.query === null ? [] : [situationTitle]),
    translate(`tone.${draw.tone}`),
    formatTime(draw.createdAt, localeCode),
  ];

  return (
    <Surface>
      <TouchTarget
        aria-expanded={isExpanded}
        label={[title, ...details].join(', ')}
        onPress={() => onToggle(draw.id)}
        style={styles.summary}
      >
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <LocaleScope localeCode={hasOwnTitle ? draw.locale : localeCode}>
              <ThemedText variant="section">{title}</ThemedText>
            </LocaleScope>
            <ThemedText color="textMuted" variant="caption">
              {details.map(isolateDirection).join(' · ')}
            </ThemedText>
          </View>
          <ExpandChevron isExpanded={isExpanded} />
        </View>
        {!isExpanded && (
          <LocaleScope localeCode={draw.locale} style={styles.previews}>
            {draw.textSnapshots.map((text, index) => (
              <ThemedText color="textMuted" key={index} numberOfLines={1} variant="caption">
                {text}
              </ThemedText>
            ))}
          </LocaleScope>
        )}
      </TouchTarget>
      {isExpanded && (
        <View style={styles.cards}>
          <ReplyCardList color="background" draw={draw} />
          <View style={styles.deleteRow}>
            <TextButton
              color="danger"
              icon="delete"
              label={translate('recent.deleteDraw')}
              onPress={() => deleteDraw(draw.id)}
            />
          </View>
        </View>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  deleteRow: { alignItems: 'center', marginTop: -spacing.sm },

  previews: { gap: 2 },
  summary: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  titleRow: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1, gap: 2 },
});
