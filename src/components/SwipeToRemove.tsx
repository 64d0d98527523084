import { useEffect, useRef, type ReactNode } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radius, spacing, StrokeIcon, ThemedText, useScopeDirection, useTheme } from '../design';
import { useTranslate } from '../state';

const ACTION_WIDTH = 112;

interface SwipeToRemoveProps {
  /** The row closes when this changes, because the list recycles rows. */
  recordId: string;
  onRemove: () => Promise<void>;
  children: ReactNode;
}

function RemoveAction({
  progress,
  side,
}: {
  progress: SharedValue<number>;
  side: 'start' | 'end';
}): ReactNode {
  const { colors } = useTheme();
  const translate = useTranslate();
  // At rest the action would show around the row's rounded corners.
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0.01 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <View style={[styles.actionBackground, { backgroundColor: colors.danger, [side]: 0 }]} />
      <StrokeIcon color="onAccent" name="delete" />
      <ThemedText color="onAccent" isCentered maxFontSizeMultiplier={1.2} variant="badge">
        {translate('favorites.remove')}
      </ThemedText>
    </Animated.View>
  );
}

/** Removes its content when swiped towards the start of the line. */
export function SwipeToRemove({ recordId, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const direction = useScopeDirection();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [recordId]);

  // Swipeable lays out its actions for the process's direction, which lags the app's until a restart.
  const processDirection = I18nManager.isRTL ? 'rtl' : 'ltr';
  const renderAction = (progress: SharedValue<number>): ReactNode => (
    <RemoveAction progress={progress} side={direction === processDirection ? 'end' : 'start'} />
  );

  async function handleOpen(): Promise<void> {
    await onRemove();
    // If the write failed, the row is still there.
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      childrenContainerStyle={{ direction }}
      containerStyle={{ direction: processDirection }}
      onSwipeableOpen={handleOpen}
      overshootLeft={false}
      overshootRight={false}
      ref={swipeableRef}
      renderLeftActions={direction === 'rtl' ? renderAction : undefined}
      renderRightActions={direction === 'ltr' ? renderAction : undefined}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    gap: spacing.xs,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    width: ACTION_WIDTH,
  },
  // Wider than the action, so that it continues behind the row's rounded corners.
  actionBackground: {
    borderRadius: radius.bubble,
    bottom: 0,
    position: 'absolute',
    top: 0,
    width: ACTION_WIDTH + 2 * radius.bubble,
  },
});
