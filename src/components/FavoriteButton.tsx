import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { duration, STANDARD_TIMING, StrokeIcon, TouchTarget } from '../design';
import { findFavorite } from '../favorites';
import { useAppStore, useTranslate } from '../state';
import type { ReplySnapshot } from '../types';

const PEAK_SCALE = 1.3;

interface FavoriteButtonProps {
  reply: ReplySnapshot;
  /** The one-based index that distinguishes this button for a screen reader. */
  replyNumber: number;
}

export function FavoriteButton({ reply, replyNumber }: FavoriteButtonProps): ReactNode {
  const translate = useTranslate();
  const isSaved = useAppStore(state => findFavorite(state.favorites, reply) !== undefined);
  const toggleFavorite = useAppStore(state => state.toggleFavorite);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The heart scales at once, and fills when the write has succeeded.
  function handlePress(): void {
    scale.set(
      withSequence(
        withTiming(PEAK_SCALE, { duration: duration.fast }),
        withTiming(1, STANDARD_TIMING)
      )
    );
    toggleFavorite(reply);
  }

  return (
    <TouchTarget
      aria-checked={isSaved}
      label={translate('reply.favoriteLabel', { number: replyNumber })}
      onPress={handlePress}
      role="checkbox"
      style={styles.button}
    >
      <Animated.View style={scaleStyle}>
        <StrokeIcon
          color={isSaved ? 'danger' : 'textMuted'}
          isFilled={isSaved}
          name="favorite"
          size={22}
        />
      </Animated.View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
