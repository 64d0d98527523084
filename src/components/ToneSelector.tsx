import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import {
  radius,
  shadow,
  spacing,
  STANDARD_TIMING,
  StrokeIcon,
  ThemedText,
  TouchTarget,
  useScopeDirection,
  useTheme,
  useWindowClass,
} from '../design';
import { useTranslate } from '../state';
import { TONES, type Tone } from '../types';

const INDICATOR_INSET = 3;
/** With a longer label, a third of a phone's width has no room for an icon. */
const MAX_LABEL_LENGTH_WITH_ICON = 9;

interface ToneSelectorProps {
  tone: Tone;
  onSelectTone: (tone: Tone) => void;
  isLocked?: boolean;
}

function SlidingIndicator({
  index,
  isVertical,
}: {
  index: number;
  isVertical: boolean;
}): ReactNode {
  const { colors } = useTheme();
  // Transforms are physical, so a right-to-left row slides the other way.
  const horizontalSign = useScopeDirection() === 'rtl' ? -1 : 1;
  const x = `${isVertical ? 0 : horizontalSign * index * 100}%` as const;
  const y = `${isVertical ? index * 100 : 0}%` as const;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, STANDARD_TIMING) },
      { translateY: withTiming(y, STANDARD_TIMING) },
    ],
  }));
  return (
    <Animated.View
      style={[styles.track, isVertical ? styles.trackVertical : styles.trackHorizontal, slideStyle]}
    >
      <View style={[styles.indicator, { backgroundColor: colors.surfaceSelected }]} />
    </Animated.View>
  );
}

export function ToneSelector({
  tone,
  onSelectTone,
  isLocked = false,
}: ToneSelectorProps): ReactNode {
  const { colors } = useTheme();
  const { isCompact, isNarrow } = useWindowClass();
  const translate = useTranslate();
  const hasShortLabels = TONES.every(
    option => translate(`tone.${option}`).length <= MAX_LABEL_LENGTH_WITH_ICON
  );
  const showsIcons = isNarrow || (hasShortLabels && !isCompact);

  return (
    <View
      aria-label={translate('tone.label')}
      role="radiogroup"
      style={[styles.group, !isNarrow && styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      <SlidingIndicator index={TONES.indexOf(tone)} isVertical={isNarrow} />
      {TONES.map(option => {
        const isSelected = option === tone;
        const color = isSelected ? 'text' : 'textMuted';
        const label = translate(`tone.${option}`);
        return (
          <TouchTarget
            aria-checked={isSelected}
            disabled={isLocked}
            key={option}
            label={label}
            onPress={() => !isSelected && onSelectTone(option)}
            role="radio"
            style={[
              styles.option,
              !isNarrow && styles.optionInRow,
              isLocked && !isSelected && styles.optionLocked,
            ]}
          >
            {showsIcons && (
              <StrokeIcon color={color} name={isLocked && isSelected ? 'lock' : option} size={16} />
            )}
            <ThemedText
              color={color}
              isCentered
              variant={isCompact && !showsIcons ? 'badge' : 'label'}
            >
              {label}
            </ThemedText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.lg },
  indicator: { borderRadius: radius.lg - INDICATOR_INSET, boxShadow: shadow.raised, flex: 1 },
  option: { alignItems: 'center', flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  optionInRow: { flex: 1 },
  optionLocked: { opacity: 0.5 },
  row: { flexDirection: 'row' },
  track: { padding: INDICATOR_INSET, position: 'absolute', start: 0, top: 0 },
  trackHorizontal: { height: '100%', width: `${100 / TONES.length}%` },
  trackVertical: { height: `${100 / TONES.length}%`, width: '100%' },
});
