import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AlternativeList,
  DrawControls,
  ReplyCardList,
  ResultHeading,
  ResultSource,
  ScreenFrame,
  ScreenHeader,
  ScrollPage,
} from '../components';
import { maxWidth, NoticeBanner, spacing, useTheme, useWindowClass } from '../design';
import { isSensitiveMatch } from '../search';
import { useAppStore, useTranslate } from '../state';
import { useScreenNavigation } from './useScreenNavigation';

export function ResultsScreen(): ReactNode {
  const { colors } = useTheme();
  const { isWide, isLandscape, isShort } = useWindowClass();
  const translate = useTranslate();
  const { goBack, openSettings } = useScreenNavigation();
  const result = useAppStore(state => state.result);
  // A language change clears the result just before it removes this screen.
  if (!result) return null;

  const { draw, match } = result;
  const hasTwoColumns = isWide && isLandscape;
  const areControlsPinned = !hasTwoColumns && !isShort;
  const controls = <DrawControls isToneLocked={isSensitiveMatch(match)} />;

  return (
    <ScreenFrame
      footer={
        areControlsPinned && (
          <View style={[styles.footer, { borderTopColor: colors.border }]}>
            <View style={styles.footerContent}>{controls}</View>
          </View>
        )
      }
      header={
        <ScreenHeader onBack={goBack} onOpenSettings={openSettings}>
          <ResultSource result={result} />
        </ScreenHeader>
      }
    >
      <ScrollPage scrollResetKey={draw.id} width={hasTwoColumns ? 'page' : 'column'}>
        <ResultHeading result={result} />
        <View style={hasTwoColumns ? styles.columns : styles.stack}>
          <View style={[styles.stack, hasTwoColumns && styles.cardColumn]}>
            <ReplyCardList draw={draw} />
            {draw.replyIds.length === 0 && (
              <NoticeBanner color="accent" icon="noResults" text={translate('results.noReplies')} />
            )}
          </View>
          <View style={[styles.stack, hasTwoColumns && styles.controlColumn]}>
            {!areControlsPinned && controls}
            <AlternativeList match={match} />
          </View>
        </View>
      </ScrollPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cardColumn: { flex: 1 },
  columns: { flexDirection: 'row', gap: spacing.xl },
  controlColumn: { width: 340 },
  footer: { alignItems: 'center', borderTopWidth: 1 },
  footerContent: {
    maxWidth: maxWidth.column,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    width: '100%',
  },
  stack: { gap: 10 },
});
