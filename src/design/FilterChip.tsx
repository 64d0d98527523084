import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from './ThemedText';
import { radius, spacing } from './tokens';
import { TouchTarget } from './TouchTarget';
import { useTheme } from './useTheme';

/**
 * iOS measures a view in a right-to-left horizontal scroll view at the wrong x, so the slightest
 * finger movement would cancel the press. A drag is still cancelled, by the scroll view.
 */
const PRESS_RETENTION_OFFSET = { top: 20, bottom: 30, left: 2000, right: 2000 };

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it, the chip is a plain button. */
  isSelected?: boolean;
}

export function FilterChip({ label, onPress, isSelected }: FilterChipProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.surface;
  const borderColor = isSelected ? colors.accent : colors.border;
  return (
    <TouchTarget
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      role={isSelected === undefined ? 'button' : 'radio'}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        <ThemedText color={isSelected ? 'onAccent' : 'text'} isCentered variant="label">
          {label}
        </ThemedText>
      </View>
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: radius.pill,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
});
