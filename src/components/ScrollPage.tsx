import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { maxWidth, spacing, useWindowClass } from '../design';

interface ScrollPageProps {
  width?: 'column' | 'page';
  /** The page scrolls to the top whenever this value changes. */
  scrollResetKey?: string;
  children: ReactNode;
}

/** Scrolling content with the screen margins, centred at a readable width on a tablet. */
export function ScrollPage({
  width = 'column',
  scrollResetKey,
  children,
}: ScrollPageProps): ReactNode {
  const { isTablet } = useWindowClass();
  const scrollRef = useRef<ScrollViewInstance>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    scrollRef.current?.scrollTo({ animated: false, y: 0 });
  }, [scrollResetKey]);

  return (
    <ScrollView keyboardDismissMode="on-drag" keyboardShouldPersistTaps="handled" ref={scrollRef}>
      {/* In a right-to-left layout, iOS ignores `alignSelf` on the content container itself. */}
      <View
        style={[styles.content, { maxWidth: maxWidth[width] }, isTablet && styles.contentOnTablet]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    width: '100%',
  },
  contentOnTablet: { paddingTop: spacing.xl },
});
